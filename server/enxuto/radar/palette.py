"""The colours of IPMA's radar frames and their rain rates.

In palette.csv, every 16th colour is a class boundary of IPMA's legend. The rates between
boundaries are interpolated linearly.
"""

from pathlib import Path

import numpy as np
from numpy.typing import NDArray

PALETTE_TABLE = np.loadtxt(Path(__file__).with_name("palette.csv"), delimiter=",", skiprows=1)
PALETTE_RGB = PALETTE_TABLE[:, 1:4].astype(np.uint8)
PALETTE_RATES_MM_H = PALETTE_TABLE[:, 4].astype(np.float32)


def _pack_rgb(pixels: NDArray[np.uint8]) -> NDArray[np.int32]:
    channels = pixels.astype(np.int32)
    return channels[..., 0] << 16 | channels[..., 1] << 8 | channels[..., 2]


def convert_to_rates(rgba: NDArray[np.uint8]) -> NDArray[np.float32]:
    """Return mm/h: 0 if transparent, NaN for the black coastline and other unknown colours."""
    rates_by_color = dict(zip(_pack_rgb(PALETTE_RGB), PALETTE_RATES_MM_H, strict=True))
    is_opaque = rgba[..., 3] > 0
    colors, color_indices = np.unique(_pack_rgb(rgba)[is_opaque], return_inverse=True)
    color_rates = np.array([rates_by_color.get(color, np.nan) for color in colors])
    rates_mm_h = np.zeros(is_opaque.shape, dtype=np.float32)
    rates_mm_h[is_opaque] = color_rates[color_indices]
    return rates_mm_h
