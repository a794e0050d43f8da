import numpy as np
import pytest
from PIL import Image

from enxuto.radar.decoding import InvalidFrameError, decode_frame, extract_rates
from enxuto.radar.projection import PixelWindow
from tests.weather.responses import (
    LISBON_BOX,
    RAMP_COLORS,
    build_palette_png,
    draw_frame,
    encode_png,
)


def extract_lisbon_rate(frame):
    return extract_rates(frame, PixelWindow(611, 1249, 612, 1250)).item()


@pytest.mark.parametrize(("rate_mm_h", "color"), RAMP_COLORS.items())
def test_legend_color_has_its_rate(rate_mm_h, color):
    assert extract_lisbon_rate(draw_frame((color, LISBON_BOX))) == pytest.approx(rate_mm_h)


@pytest.mark.parametrize("rain_index", [0, 1])
def test_rate_does_not_depend_on_the_palette_index(rain_index):
    assert extract_lisbon_rate(decode_frame(build_palette_png(rain_index))) == 6.0


def test_ramp_color_under_zero_alpha_is_no_echo():
    assert extract_lisbon_rate(draw_frame(background="#01e90b00")) == 0.0


def test_coastline_is_excluded_from_the_median():
    frame = draw_frame((RAMP_COLORS[6], LISBON_BOX), ("black", (600, 1248, 620, 1251)))

    assert extract_lisbon_rate(frame) == 6.0


@pytest.mark.parametrize("color", ["black", "#123456"])
def test_window_without_a_ramp_color_is_missing(color):
    assert np.isnan(extract_lisbon_rate(draw_frame((color, LISBON_BOX))))


def test_isolated_pixel_does_not_affect_the_median():
    assert extract_lisbon_rate(draw_frame((RAMP_COLORS[20], (611, 1249, 612, 1250)))) == 0.0


def test_frame_of_another_size_is_rejected():
    with pytest.raises(InvalidFrameError, match=r"got \(10, 10\)"):
        decode_frame(encode_png(Image.new("P", (10, 10))))


def test_html_body_is_rejected():
    with pytest.raises(InvalidFrameError, match="not a valid PNG"):
        decode_frame(b"<html></html>")
