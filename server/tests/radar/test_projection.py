import pytest

from enxuto.geography import Position
from enxuto.radar.projection import locate_corner, locate_pixel


@pytest.mark.parametrize(
    ("position", "expected_pixel"),
    [
        (Position(38.7191, -9.1497), (611, 1249)),
        (Position(38.7090, -9.4854), (549, 1251)),
        (Position(38.5485, -8.8908), (659, 1289)),
    ],
)
def test_positions_are_projected_with_web_mercator(position, expected_pixel):
    assert locate_pixel(position) == expected_pixel


def test_last_corner_is_the_south_east_bound():
    assert locate_corner(1500, 2331) == pytest.approx((34.011513, -4.345465))
