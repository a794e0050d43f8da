import pytest

from tests.estimates.factories import (
    create_radar_frames,
    create_station_history,
    get_time,
    load_history,
)
from tests.weather.factories import create_ensemble


def sum_rain_mm(session, start, end):
    history = load_history(session)
    return history.sum_rain_mm(0, history.get_offset(start), history.get_offset(end))


def test_nearest_station_within_5_km_is_preferred_to_other_sources(session):
    create_station_history(session, distance_km=4.9, rain_by_hour={12: 7.0})
    create_station_history(session, distance_km=4.8, rain_by_hour={12: 2.0})
    create_radar_frames(session, get_time(11), get_time(12), 6.0)
    create_ensemble(session, get_time(0), precipitation_mm=9.0)

    assert sum_rain_mm(session, get_time(11), get_time(12)) == 2.0


def test_missing_reading_is_taken_from_the_next_station_and_not_as_zero(session):
    create_station_history(session, distance_km=1, rain_by_hour={12: None})
    create_station_history(session, distance_km=3, rain_by_hour={11: 5.0, 12: 7.0})

    assert sum_rain_mm(session, get_time(10), get_time(12)) == 7.0


def test_radar_is_preferred_to_a_station_beyond_5_km(session):
    create_station_history(session, distance_km=5.1, rain_by_hour={12: 2.0})
    create_radar_frames(session, get_time(11), get_time(12), 4.0)

    assert sum_rain_mm(session, get_time(11), get_time(12)) == 4.0


@pytest.mark.parametrize(("distance_km", "expected_mm"), [(14.9, 2.0), (15.1, 9.0)])
def test_station_within_15_km_is_preferred_to_the_ensemble(session, distance_km, expected_mm):
    create_station_history(session, distance_km=distance_km, rain_by_hour={12: 2.0})
    create_ensemble(session, get_time(0), precipitation_mm=9.0)

    assert sum_rain_mm(session, get_time(11), get_time(12)) == expected_mm


def test_twelve_frames_at_6_mm_per_hour_total_6_mm(session):
    create_radar_frames(session, get_time(11), get_time(12), 6.0)

    assert sum_rain_mm(session, get_time(0), get_time(14, 30)) == 6.0


def test_missing_frames_fall_back_to_the_next_source(session):
    create_station_history(session, distance_km=10, rain_by_hour={12: 2.0})
    create_radar_frames(session, get_time(11), get_time(11, 30), 6.0)

    assert sum_rain_mm(session, get_time(11), get_time(12)) == 4.0


def test_reading_covers_the_hour_before_its_timestamp(session):
    create_station_history(session, rain_by_hour={12: 3.0})

    totals = [sum_rain_mm(session, get_time(hour), get_time(hour + 1)) for hour in (10, 11, 12)]

    assert totals == [0.0, 3.0, 0.0]


def test_station_rain_is_split_by_radar_timing(session):
    create_station_history(session, rain_by_hour={12: 3.0})
    create_radar_frames(session, get_time(11), get_time(11, 15), 8.0)
    create_radar_frames(session, get_time(11, 15), get_time(12), 0.0)

    assert sum_rain_mm(session, get_time(11), get_time(11, 15)) == 3.0


def test_station_rain_is_split_evenly_when_radar_saw_none(session):
    create_station_history(session, rain_by_hour={12: 3.0})
    create_radar_frames(session, get_time(11), get_time(12), 0.0)

    assert sum_rain_mm(session, get_time(11), get_time(11, 15)) == 0.75


def test_radar_covers_the_time_since_the_last_reading(session):
    create_station_history(session, last_hour=13)
    create_radar_frames(session, get_time(12), get_time(14, 30), 2.0)

    assert sum_rain_mm(session, get_time(12), get_time(15)) == 3.0


def test_ensemble_median_covers_the_time_since_the_last_reading_without_radar(session):
    create_station_history(session, last_hour=13)
    create_ensemble(session, get_time(0), member_count=3, precipitation_mm=[[0.0], [2.0], [40.0]])

    assert sum_rain_mm(session, get_time(12), get_time(15)) == 3.0


def test_latest_frame_applies_during_the_publication_delay(session):
    create_radar_frames(session, get_time(14), get_time(14, 10), 6.0)

    assert sum_rain_mm(session, get_time(14), get_time(14, 30)) == 3.0


def test_latest_frame_does_not_apply_during_an_outage(session):
    create_radar_frames(session, get_time(13), get_time(13, 55), 0.0)
    create_ensemble(session, get_time(0), precipitation_mm=2.0)

    assert sum_rain_mm(session, get_time(14), get_time(14, 30)) == 1.0


@pytest.mark.parametrize(("rate_mm_h", "expected_mm"), [(0.49, 0.0), (0.5, 0.25)])
def test_radar_under_half_a_millimeter_per_hour_is_clutter(session, rate_mm_h, expected_mm):
    create_radar_frames(session, get_time(14), get_time(14, 30), rate_mm_h)

    assert sum_rain_mm(session, get_time(14), get_time(14, 30)) == expected_mm


@pytest.mark.parametrize(
    ("distance_km", "rain_by_hour", "expected_mm"),
    [(14, {13: 0.2}, 0.125), (14, {13: 0.1}, 0.0), (16, {13: 0.2}, 0.0), (14, {12: 0.2}, 0.0)],
)
def test_weak_echo_is_rain_only_if_the_latest_reading_of_a_nearby_gauge_confirms_it(
    session, distance_km, rain_by_hour, expected_mm
):
    create_station_history(session, last_hour=13)
    create_station_history(
        session, last_hour=13, distance_km=distance_km, rain_by_hour=rain_by_hour
    )
    create_radar_frames(session, get_time(14), get_time(14, 30), 0.25)

    assert sum_rain_mm(session, get_time(14), get_time(14, 30)) == expected_mm
