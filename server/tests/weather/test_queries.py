import numpy as np
from numpy.testing import assert_array_equal

from enxuto.weather.queries import load_ensemble, load_station_series
from enxuto.weather.series import HOUR
from tests.weather.factories import create_ensemble, create_reading, create_station
from tests.weather.responses import NOON


def test_null_value_and_absent_hour_are_nan(session):
    station = create_station(session)
    create_reading(session, station, NOON - 2 * HOUR, precipitation_mm=1.5)
    create_reading(session, station, NOON, precipitation_mm=None)

    series = load_station_series(session, NOON - 3 * HOUR, NOON)

    assert_array_equal(series.variables.precipitation_mm, [[1.5, np.nan, np.nan]])


def test_station_series_excludes_start_and_includes_end(session):
    series = load_station_series(session, NOON - 2 * HOUR, NOON)

    assert series.end_times == [NOON - HOUR, NOON]


def test_ensemble_is_none_before_the_first_fetch(session):
    assert load_ensemble(session) is None


def test_new_ensemble_replaces_the_previous_one(session):
    create_ensemble(session, NOON - 3 * HOUR)
    create_ensemble(session, NOON, member_count=3, hour_count=2)

    ensemble = load_ensemble(session)

    assert ensemble.end_times == [NOON, NOON + HOUR]
    assert ensemble.variables.precipitation_mm.shape == (6, 3, 2)
