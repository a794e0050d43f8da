from io import BytesIO

import pytest
from PIL import Image

from enxuto.radar.overlay import OVERLAY_WINDOW, render_overlay
from tests.weather.responses import LISBON_BOX, RAMP_COLORS, draw_frame

COASTLINE = ("black", (500, 1249, 700, 1250))
SMALL_BOX = (607, 1245, 615, 1253)


def render_lisbon_pixel(*rectangles):
    image = Image.open(BytesIO(render_overlay(draw_frame(*rectangles)).png)).convert("RGBA")
    return bytes(image.getpixel((611 - OVERLAY_WINDOW.left, 1249 - OVERLAY_WINDOW.top))).hex()


@pytest.mark.parametrize(
    ("rate_mm_h", "expected_rgba"), [(0.5, "2b6cc466"), (2, "5ab0ff99"), (20, "f0e1ffd6")]
)
def test_rain_is_recolored_to_the_translucent_blue_ramp(rate_mm_h, expected_rgba):
    assert render_lisbon_pixel((RAMP_COLORS[rate_mm_h], LISBON_BOX)) == expected_rgba


def test_pixel_without_echo_is_transparent():
    assert render_lisbon_pixel().endswith("00")


def test_coastline_leaves_no_gap_in_rain():
    assert render_lisbon_pixel((RAMP_COLORS[2], LISBON_BOX), COASTLINE) == "5ab0ff99"


def test_small_echo_near_a_rain_area_is_kept():
    rain_area = (RAMP_COLORS[2], (560, 1230, 590, 1260))

    assert render_lisbon_pixel(rain_area, (RAMP_COLORS[2], SMALL_BOX)) == "5ab0ff99"


def test_rain_over_the_sea_to_the_west_counts_as_rain():
    assert render_overlay(draw_frame((RAMP_COLORS[2], (430, 1230, 460, 1260)))).has_rain


@pytest.mark.parametrize(
    "rectangle",
    [
        COASTLINE,
        (RAMP_COLORS[0.1], LISBON_BOX),
        (RAMP_COLORS[20], SMALL_BOX),
        (RAMP_COLORS[20], (680, 630, 740, 690)),
    ],
    ids=["coastline", "weak echo", "small isolated echo", "rain over Porto"],
)
def test_frame_has_no_rain(rectangle):
    assert not render_overlay(draw_frame(rectangle)).has_rain
