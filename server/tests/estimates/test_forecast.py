from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import numpy as np
import pytest

from tests.estimates.factories import (
    HUMID_WEATHER,
    SUNNY_WEATHER,
    build_hourly_values,
    compute_estimate,
    create_station_history,
    get_time,
)
from tests.factories import create_spot
from tests.weather.factories import create_ensemble


def list_states(estimate, entry_count):
    return [entry.state for entry in estimate.hourly[:entry_count]]


def list_windows(estimate):
    return [(window.start, window.end) for window in estimate.dry_windows]


@pytest.mark.parametrize(
    ("lisbon_time", "fold", "expected_first_hour"),
    [
        pytest.param("2027-07-15T00:30", 0, "2027-07-14T23:00Z", id="july"),
        pytest.param("2027-03-28T00:30", 0, "2027-03-28T00:00Z", id="before spring change"),
        pytest.param("2027-03-28T02:30", 0, "2027-03-28T01:00Z", id="after spring change"),
        pytest.param("2027-10-31T01:30", 0, "2027-10-31T00:00Z", id="before autumn change"),
        pytest.param("2027-10-31T01:30", 1, "2027-10-31T01:00Z", id="after autumn change"),
    ],
)
def test_forecast_has_48_consecutive_hours_from_the_current_one(
    session, spot, time_machine, lisbon_time, fold, expected_first_hour
):
    local_time = datetime.fromisoformat(lisbon_time)
    time_machine.move_to(local_time.replace(tzinfo=ZoneInfo("Europe/Lisbon"), fold=fold))
    first_hour = datetime.fromisoformat(expected_first_hour)
    create_ensemble(session, first_hour - timedelta(hours=24))

    hours = [entry.hour.astimezone(UTC) for entry in compute_estimate(session, spot).hourly]

    assert hours == [first_hour + timedelta(hours=index) for index in range(48)]


def test_rain_stamped_17_00_belongs_to_the_entry_for_16_00(session, spot):
    create_ensemble(session, get_time(0), precipitation_mm=build_hourly_values({17: 2.0}))

    hourly = compute_estimate(session, spot).hourly

    assert {entry.hour: entry.rain_mm for entry in hourly if entry.rain_mm} == {get_time(16): 2.0}


def test_entry_describes_the_ground_at_the_top_of_its_hour(session, spot):
    rain_mm = build_hourly_values({17: 2.0})
    create_ensemble(session, get_time(0), precipitation_mm=rain_mm, **SUNNY_WEATHER)

    assert list_states(compute_estimate(session, spot), 5) == ["dry", "dry", "dry", "soaked", "dry"]


def test_rain_is_the_member_mean_and_its_chance_the_share_with_a_tenth_of_a_millimeter(
    session, spot
):
    rain_mm = [[0.0], [0.09], [0.1], [3.81]]
    create_ensemble(session, get_time(0), member_count=4, precipitation_mm=rain_mm)

    entry = compute_estimate(session, spot).hourly[1]

    assert (entry.rain_mm, entry.rain_chance) == (1.0, 0.5)


def test_temperature_is_the_value_at_the_top_of_the_hour(session, spot):
    create_ensemble(session, get_time(0), temperature_c=build_hourly_values({15: 21.5}, 10.0))

    hourly = compute_estimate(session, spot).hourly

    assert [entry.temp_c for entry in hourly[:3]] == [10.0, 21.5, 10.0]


def test_wind_of_10_meters_per_second_is_36_kmh(session, spot):
    create_ensemble(session, get_time(0), wind_speed_m_s=10.0)

    assert compute_estimate(session, spot).hourly[0].wind_kmh == 36.0


def test_spot_uses_its_nearest_ensemble_point(session):
    cascais = create_spot(session, lat=38.70, lon=-9.43)
    setubal = create_spot(session, lat=38.53, lon=-8.88)
    create_ensemble(session, get_time(0), temperature_c=np.arange(10, 16).reshape(6, 1, 1))

    temperatures = [compute_estimate(session, spot).hourly[0].temp_c for spot in (cascais, setubal)]

    assert temperatures == [10.0, 15.0]


@pytest.mark.parametrize(
    ("dry_count", "member_count", "expected"),
    [
        (7, 10, ("dry", 0.7)),
        (6, 10, ("damp", 0.6)),
        (98, 140, ("dry", 0.7)),
        (134, 191, ("dry", 0.7)),
        (133, 191, ("damp", 0.69)),
    ],
)
def test_entry_is_dry_exactly_when_the_dry_chance_is_at_least_70_percent(
    session, spot, dry_count, member_count, expected
):
    rain_mm = [[0.0]] * dry_count + [[0.5]] * (member_count - dry_count)
    create_ensemble(session, get_time(0), member_count, precipitation_mm=rain_mm)

    entry = compute_estimate(session, spot).hourly[1]

    assert (entry.state, entry.dry_chance) == expected


def test_entry_state_is_the_70th_percentile_of_the_members(session, spot):
    rain_mm = [[0.0]] * 6 + [[0.5]] + [[5.0]] * 3
    create_ensemble(session, get_time(0), precipitation_mm=rain_mm)

    assert compute_estimate(session, spot).hourly[1].state == "damp"


def test_member_count_is_the_number_of_stored_members(session, spot):
    create_ensemble(session, get_time(0), member_count=151)

    assert compute_estimate(session, spot).member_count == 151


def test_first_window_of_a_dry_spot_starts_at_the_current_hour(session, spot):
    create_ensemble(session, get_time(0))

    estimate = compute_estimate(session, spot)

    assert (estimate.dry_at, list_windows(estimate)) == (get_time(14), [(get_time(14), None)])


def test_dry_windows_are_the_runs_of_dry_hours(session, spot):
    rain_mm = build_hourly_values({17: 2.0, 18: 0.5, 20: 2.0})
    create_ensemble(session, get_time(0), precipitation_mm=rain_mm, **SUNNY_WEATHER)

    assert list_windows(compute_estimate(session, spot)) == [
        (get_time(14), get_time(17)),
        (get_time(19), get_time(20)),
        (get_time(21), None),
    ]


def test_wet_spot_dries_at_the_next_hour_at_the_earliest(session, spot, time_machine):
    time_machine.move_to(get_time(14))
    create_station_history(session, rain_by_hour={14: 0.5}, **SUNNY_WEATHER)
    create_ensemble(session, get_time(0), **SUNNY_WEATHER)

    estimate = compute_estimate(session, spot)

    assert (estimate.hourly[0].dry_chance, estimate.dry_at) == (0.0, get_time(15))


def test_first_step_covers_only_the_rest_of_the_current_hour(session, spot, time_machine):
    time_machine.move_to(get_time(14, 50))
    create_station_history(session, rain_by_hour={14: 0.5}, **HUMID_WEATHER)
    create_ensemble(session, get_time(0), **SUNNY_WEATHER)

    assert compute_estimate(session, spot).dry_at == get_time(17)


def test_spot_that_stays_wet_has_a_forecast_without_a_dry_time(session, spot):
    create_ensemble(session, get_time(0), precipitation_mm=0.5)

    estimate = compute_estimate(session, spot)

    assert (len(estimate.hourly), estimate.dry_at, estimate.dry_windows) == (48, None, [])


def test_state_is_known_and_forecast_unavailable_without_an_ensemble(session, spot):
    create_station_history(session)

    estimate = compute_estimate(session, spot)

    assert (estimate.state, estimate.hourly, estimate.member_count) == ("dry", [], 0)


@pytest.mark.parametrize(("hour_count", "expected_entry_count"), [(63, 48), (62, 0), (10, 0)])
def test_forecast_is_unavailable_if_the_ensemble_ends_early(
    session, spot, hour_count, expected_entry_count
):
    create_station_history(session)
    create_ensemble(session, get_time(0), hour_count=hour_count)

    assert len(compute_estimate(session, spot).hourly) == expected_entry_count


def test_forecast_is_unavailable_if_no_member_has_the_rain_of_an_hour(session, spot):
    create_ensemble(session, get_time(0), precipitation_mm=build_hourly_values({20: np.nan}))

    assert compute_estimate(session, spot).hourly == []


def test_unknown_state_has_no_forecast_even_with_an_ensemble(session, spot):
    create_ensemble(session, get_time(14))

    estimate = compute_estimate(session, spot)

    assert (estimate.state, estimate.dry_at, estimate.hourly) == ("unknown", None, [])
