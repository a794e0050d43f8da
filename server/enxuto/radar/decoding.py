"""Converts a frame's pixels to rain rates."""

from io import BytesIO

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray
from PIL import Image

from enxuto.median import compute_valid_median
from enxuto.providers.http import ProviderError
from enxuto.radar.palette import convert_to_rates
from enxuto.radar.projection import FRAME_HEIGHT, FRAME_WIDTH, PixelWindow

MEDIAN_SIZE = 5


class InvalidFrameError(ProviderError):
    """One frame is absent or unusable; the provider's other frames may be valid."""


def decode_frame(png: bytes) -> Image.Image:
    try:
        frame = Image.open(BytesIO(png), formats=["PNG"])
        if frame.size != (FRAME_WIDTH, FRAME_HEIGHT):
            raise InvalidFrameError(
                f"frame size must be {(FRAME_WIDTH, FRAME_HEIGHT)}, got {frame.size}"
            )
        frame.load()
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise InvalidFrameError(f"frame is not a valid PNG: {type(error).__name__}") from error
    return frame


def extract_rates(frame: Image.Image, window: PixelWindow) -> NDArray[np.float32]:
    """Return mm/h for each pixel of `window`: the 5 x 5 median, without coastline pixels."""
    margin = MEDIAN_SIZE // 2
    box = (window.left - margin, window.top - margin, window.right + margin, window.bottom + margin)
    rates_mm_h = convert_to_rates(np.asarray(frame.crop(box).convert("RGBA")))
    neighborhoods = sliding_window_view(rates_mm_h, (MEDIAN_SIZE, MEDIAN_SIZE))
    return compute_valid_median(neighborhoods.reshape(*window.shape, -1), axis=-1)
