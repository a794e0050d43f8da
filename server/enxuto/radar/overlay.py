"""Renders a frame as the map's overlay: a blue ramp without coastline or clutter."""

from dataclasses import dataclass
from datetime import timedelta
from io import BytesIO

import numpy as np
from PIL import Image

from enxuto.geography import Bounds
from enxuto.radar.clutter import CLUTTER_THRESHOLD_MM_H, compute_rain_mask
from enxuto.radar.decoding import extract_rates
from enxuto.radar.projection import compute_bounds, compute_window

# The region as a portrait screen shows it, and the sea to its west, where most rain comes from.
OVERLAY_WINDOW = compute_window(Bounds(south=38.1, west=-10.2, north=39.3, east=-8.65))
OVERLAY_BOUNDS = compute_bounds(OVERLAY_WINDOW)

ANIMATION_PERIOD = timedelta(hours=1)

# The lowest rate of each class in mm/h, and its RGBA colour.
COLOR_RAMP = {
    CLUTTER_THRESHOLD_MM_H: "2B6CC466",
    1.0: "3F8AE085",
    2.0: "5AB0FF99",
    4.0: "86C4FFAD",
    8.0: "B8D4FFC2",
    16.0: "F0E1FFD6",
}
TRANSPARENT = "2B6CC400"


@dataclass(frozen=True)
class OverlayImage:
    png: bytes
    has_rain: bool


def render_overlay(frame: Image.Image) -> OverlayImage:
    rates_mm_h = extract_rates(frame, OVERLAY_WINDOW)
    rates_mm_h[~compute_rain_mask(rates_mm_h)] = 0
    class_indices = np.digitize(rates_mm_h, list(COLOR_RAMP)).astype(np.uint8)
    image = Image.fromarray(class_indices)
    image.putpalette(bytes.fromhex("".join([TRANSPARENT, *COLOR_RAMP.values()])), "RGBA")
    buffer = BytesIO()
    image.save(buffer, "PNG")
    return OverlayImage(buffer.getvalue(), has_rain=bool(class_indices.any()))
