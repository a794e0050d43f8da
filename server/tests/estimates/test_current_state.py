import pytest

from enxuto.enums import Cover
from enxuto.weather.storage import ReadingRecord, store_readings
from tests.estimates.factories import (
    HUMID_WEATHER,
    SUNNY_WEATHER,
    compute_estimate,
    create_radar_frames,
    create_station_history,
    get_time,
)
from tests.factories import create_spot
from tests.weather.factories import create_ensemble


@pytest.mark.parametrize(
    ("rain_mm", "expected_state"), [(0, "dry"), (2, "damp"), (8, "puddles"), (20, "soaked")]
)
def test_state_follows_past_rain(session, spot, rain_mm, expected_state):
    create_station_history(session, rain_by_hour={12: rain_mm}, **HUMID_WEATHER)

    estimate = compute_estimate(session, spot)

    assert (estimate.state, estimate.source) == (expected_state, "model")


def test_each_spot_uses_its_own_attributes(session):
    spots = [
        create_spot(session, covered=Cover.FULL),
        create_spot(session, drying_factor=0.5),
        create_spot(session, drying_factor=2.0),
    ]
    create_station_history(session, rain_by_hour={11: 2.0})

    assert [compute_estimate(session, spot).state for spot in spots] == ["dry", "damp", "dry"]


def test_spot_is_soaked_during_heavy_rain(session, spot):
    create_station_history(session)
    create_radar_frames(session, get_time(14), get_time(14, 30), 2.0)

    assert compute_estimate(session, spot).state == "soaked"


def test_spot_stops_being_soaked_within_the_hour_in_which_a_shower_ends(session, spot):
    create_station_history(session)
    create_radar_frames(session, get_time(14), get_time(14, 10), 10.0)
    create_radar_frames(session, get_time(14, 10), get_time(14, 20), 0.0)

    assert compute_estimate(session, spot).state == "damp"


def test_dew_makes_a_spot_damp(session, spot):
    create_station_history(session, humidity_percent=98.0)

    assert compute_estimate(session, spot).state == "damp"


@pytest.mark.parametrize(("minute", "expected_state"), [(0, "damp"), (20, "damp"), (25, "dry")])
def test_evaporation_is_scaled_to_the_elapsed_part_of_the_hour(
    session, spot, time_machine, minute, expected_state
):
    time_machine.move_to(get_time(14, minute))
    create_station_history(session, rain_by_hour={14: 0.2}, **SUNNY_WEATHER)
    create_ensemble(session, get_time(0))

    assert compute_estimate(session, spot).state == expected_state


def test_revised_reading_changes_the_next_estimate(session, spot):
    station = create_station_history(session, **HUMID_WEATHER)
    compute_estimate(session, spot)

    store_readings(session, [ReadingRecord(station.id, get_time(11), precipitation_mm=2.0)])

    assert compute_estimate(session, spot).state == "damp"


def test_state_is_unknown_without_any_weather(session, spot):
    estimate = compute_estimate(session, spot)

    assert (estimate.state, estimate.dry_at, estimate.hourly) == ("unknown", None, [])


@pytest.mark.parametrize(("first_hour", "expected_state"), [(9, "dry"), (10, "unknown")])
def test_dry_result_needs_six_hours_of_history(session, spot, first_hour, expected_state):
    create_station_history(session, first_hour=first_hour)

    assert compute_estimate(session, spot).state == expected_state


def test_wet_result_needs_no_minimum_history(session, spot):
    create_station_history(session, first_hour=14, rain_by_hour={14: 0.5})

    assert compute_estimate(session, spot).state == "damp"


def test_history_before_a_long_gap_does_not_support_a_dry_result(session, spot):
    create_station_history(session, rain_by_hour=dict.fromkeys([10, 11, 12, 13]))

    assert compute_estimate(session, spot).state == "unknown"


@pytest.mark.parametrize(
    ("last_hour", "rain_mm", "expected_state"),
    [(12, 0.0, "dry"), (11, 0.0, "unknown"), (12, 0.5, "damp"), (11, 0.5, "unknown")],
)
def test_state_is_unknown_without_a_rain_source_for_three_hours(
    session, spot, last_hour, rain_mm, expected_state
):
    create_station_history(session, last_hour=last_hour, rain_by_hour={last_hour: rain_mm})

    assert compute_estimate(session, spot).state == expected_state


def test_station_without_rain_values_does_not_show_dry(session, spot):
    create_station_history(session, precipitation_mm=None, **SUNNY_WEATHER)

    assert compute_estimate(session, spot).state == "unknown"


def test_spot_does_not_dry_while_its_rain_is_missing(session, spot):
    create_station_history(session, rain_by_hour={12: 0.5, 13: None, 14: None}, **SUNNY_WEATHER)

    assert compute_estimate(session, spot).state == "damp"


def test_spot_barely_dries_while_the_air_variables_are_missing(session, spot):
    create_radar_frames(session, get_time(7), get_time(8), 2.0)
    create_radar_frames(session, get_time(8), get_time(14, 30), 0.0)

    assert compute_estimate(session, spot).state == "damp"


@pytest.mark.parametrize(("hour", "expected_state"), [(22, "dry"), (23, "unknown")])
def test_stale_ensemble_does_not_replace_observations(
    session, spot, time_machine, hour, expected_state
):
    create_ensemble(session, get_time(0))

    time_machine.move_to(get_time(hour))

    assert compute_estimate(session, spot).state == expected_state
