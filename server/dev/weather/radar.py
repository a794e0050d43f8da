"""The demo weather in the formats of IPMA's radar index and frames."""

from datetime import datetime, timedelta
from functools import lru_cache
from io import BytesIO

import numpy as np
from PIL import Image, ImageDraw
from pydantic import JsonValue

from dev.weather.scenario import compute_rain_rate_mm_h
from enxuto.geography import Bounds, Position
from enxuto.radar.grid import FRAME_INTERVAL
from enxuto.radar.palette import PALETTE_RATES_MM_H, PALETTE_RGB
from enxuto.radar.projection import (
    FRAME_HEIGHT,
    FRAME_WIDTH,
    compute_window,
    locate_corner,
    locate_pixel,
)
from enxuto.weather.series import HOUR, floor_time

PUBLICATION_DELAY = timedelta(minutes=10)
INDEX_ENTRY_COUNT = 37
ECHO_WINDOW = compute_window(Bounds(south=38.05, west=-10.25, north=39.35, east=-8.6))

# Palette index 0 is transparent, the ramp follows, and the last index is the black coastline.
FRAME_PALETTE = bytes(3) + PALETTE_RGB.tobytes() + bytes(3)
COASTLINE_INDEX = len(PALETTE_RGB) + 1
COASTLINE = (
    Position(38.78, -9.50),
    Position(38.69, -9.42),
    Position(38.68, -9.32),
    Position(38.71, -9.13),
    Position(38.79, -9.09),
)


def list_frames(now: datetime) -> dict[datetime, str | None]:
    """Return file names by time, newest first. An unpublished frame has None."""
    newest_time = floor_time(now, FRAME_INTERVAL)
    times = [newest_time - index * FRAME_INTERVAL for index in range(INDEX_ENTRY_COUNT)]
    return {
        time: f"pcr-{time:%Y-%m-%dT%H%M}.png" if now - time >= PUBLICATION_DELAY else None
        for time in times
    }


def build_index(now: datetime) -> JsonValue:
    return {
        "Portugal": [
            {"date": f"{time:%Y-%m-%d %H:%M}", "path": file_name}
            for time, file_name in list_frames(now).items()
        ]
    }


@lru_cache(maxsize=128)
def render_frame(time_since_start: timedelta) -> bytes:
    window = ECHO_WINDOW
    rates_mm_h = compute_rain_rate_mm_h(
        np.array([[locate_corner(0, row).lat] for row in range(window.top, window.bottom)]),
        np.array([locate_corner(column, 0).lon for column in range(window.left, window.right)]),
        np.array(time_since_start / HOUR),
    )
    echoes = Image.fromarray(np.digitize(rates_mm_h, PALETTE_RATES_MM_H).astype(np.uint8))
    frame = Image.new("L", (FRAME_WIDTH, FRAME_HEIGHT))
    frame.paste(echoes, (window.left, window.top))
    ImageDraw.Draw(frame).line([locate_pixel(point) for point in COASTLINE], COASTLINE_INDEX)
    frame.putpalette(FRAME_PALETTE)
    buffer = BytesIO()
    frame.save(buffer, "PNG", transparency=0, compress_level=1)
    return buffer.getvalue()
