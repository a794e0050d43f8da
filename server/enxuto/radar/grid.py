"""The stored form of a frame: mm/h for each pixel of the region, as compressed float16."""

import zlib
from datetime import timedelta
from functools import lru_cache

import numpy as np
from numpy.typing import NDArray

from enxuto.geography import REGION
from enxuto.radar.projection import compute_window

FRAME_INTERVAL = timedelta(minutes=5)

# Stored grids have this window's shape, so a change to REGION needs a migration.
GRID_WINDOW = compute_window(REGION)
GRID_DTYPE = np.dtype("<f2")
# Every estimate replays the latest 300 frames. This many decoded grids take 12 MB.
CACHED_GRID_COUNT = 320


def encode_rate_grid(rates_mm_h: NDArray[np.floating]) -> bytes:
    return zlib.compress(rates_mm_h.astype(GRID_DTYPE).tobytes())


@lru_cache(maxsize=CACHED_GRID_COUNT)
def decode_rate_grid(rate_grid: bytes) -> NDArray[np.float16]:
    """Return a read-only array with the shape of GRID_WINDOW."""
    return np.frombuffer(zlib.decompress(rate_grid), GRID_DTYPE).reshape(GRID_WINDOW.shape)
