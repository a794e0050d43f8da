"""Separates rain from clutter, which the radar shows on most dry days."""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

CLUTTER_THRESHOLD_MM_H = 0.5

# A pixel is 470 m wide, so a core is a 5 km square and its surroundings reach 25 km.
CORE_RADIUS_PIXELS = 5
SURROUNDINGS_RADIUS_PIXELS = 53


def compute_rain_mask(rates_mm_h: NDArray[np.float32]) -> NDArray[np.bool_]:
    """Mark the pixels that reach the threshold and lie near a core, a square of such pixels.

    Ground clutter north of Lisbon exceeds 10 mm/h, but its patches are narrower than a core.
    """
    is_strong = rates_mm_h >= CLUTTER_THRESHOLD_MM_H
    is_core_center = ~_dilate_mask(~is_strong, CORE_RADIUS_PIXELS)
    return is_strong & _dilate_mask(is_core_center, SURROUNDINGS_RADIUS_PIXELS)


def _dilate_mask(mask: NDArray[np.bool_], radius: int) -> NDArray[np.bool_]:
    dilated = np.pad(mask, radius)
    for axis in (0, 1):
        dilated = np.asarray(sliding_window_view(dilated, 2 * radius + 1, axis).any(axis=-1))
    return dilated
