from datetime import timedelta

import numpy as np
from numpy.testing import assert_array_equal

from enxuto.geography import Position
from enxuto.radar.queries import load_radar_series
from tests.weather.factories import create_radar_frame
from tests.weather.responses import NOON

LISBON = Position(38.7191, -9.1497)


def test_absent_frame_is_nan(session):
    create_radar_frame(session, NOON, 6.0)

    series = load_radar_series(session, [LISBON], NOON - timedelta(minutes=10), NOON)

    assert_array_equal(series.rates_mm_h, [[np.nan], [6.0]])


def test_corners_of_the_region_have_a_rate(session):
    create_radar_frame(session, NOON, 6.0)
    corners = [Position(38.40, -9.55), Position(38.95, -8.80)]

    series = load_radar_series(session, corners, NOON - timedelta(minutes=5), NOON)

    assert_array_equal(series.rates_mm_h, [[6.0, 6.0]])


def test_position_outside_the_region_is_nan(session):
    create_radar_frame(session, NOON, 6.0)

    series = load_radar_series(session, [Position(39.0, -9.6)], NOON - timedelta(minutes=5), NOON)

    assert_array_equal(series.rates_mm_h, [[np.nan]])
