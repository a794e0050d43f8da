from datetime import timedelta

import pytest

from enxuto.enums import Cover, GroundState
from tests.estimates.factories import (
    HUMID_WEATHER,
    SUNNY_WEATHER,
    build_hourly_values,
    compute_estimate,
    create_radar_frames,
    create_station_history,
    find_estimate,
    get_time,
)
from tests.factories import create_report, create_spot
from tests.weather.factories import create_ensemble


def compute_state_and_source(session, spot):
    estimate = compute_estimate(session, spot)
    return estimate.state, estimate.source


@pytest.mark.parametrize("state", GroundState)
def test_fresh_report_sets_the_state(session, spot, state):
    create_station_history(session, rain_by_hour={12: 2.0}, **HUMID_WEATHER)
    create_report(session, spot, state=state)

    assert compute_state_and_source(session, spot) == (state, "report")


def test_fresh_report_sets_the_state_without_any_weather(session, spot):
    create_report(session, spot, state="damp")

    assert compute_state_and_source(session, spot) == ("damp", "report")


def test_report_does_not_affect_other_spots(session, spot):
    create_station_history(session)
    create_report(session, create_spot(session), state="soaked")

    assert compute_state_and_source(session, spot) == ("dry", "model")


def test_report_expires_two_hours_after_its_observation_and_not_its_upload(session, spot):
    create_report(session, spot, observed_at=get_time(12, 31), created_at=get_time(14, 30))

    estimate = compute_estimate(session, spot)

    assert (estimate.reported_at, estimate.report_expires_at) == (
        get_time(12, 31),
        get_time(14, 31),
    )


def test_report_exactly_two_hours_old_does_not_set_the_state(session, spot):
    create_report(session, spot, observed_at=get_time(12, 30))

    assert compute_state_and_source(session, spot) == ("unknown", "model")


def test_acceptance_check_6_stale_soaked_report_leaves_the_modelled_dry_state(session, spot):
    create_station_history(session, **HUMID_WEATHER)
    create_report(session, spot, state="soaked", observed_at=get_time(11, 30))

    assert compute_state_and_source(session, spot) == ("dry", "model")


def test_report_from_a_host_whose_clock_is_ahead_sets_the_state(session, spot):
    create_report(session, spot, state="damp", observed_at=get_time(15, 1))

    assert compute_state_and_source(session, spot) == ("damp", "report")


def test_rain_after_a_dry_report_supersedes_it(session, spot):
    create_report(session, spot, state="dry", observed_at=get_time(13))
    create_station_history(session, rain_by_hour={14: 0.5})

    assert compute_state_and_source(session, spot) == ("damp", "model")


def test_superseded_report_does_not_return_when_the_ground_dries(session, spot):
    create_report(session, spot, state="damp", observed_at=get_time(12, 35))
    create_station_history(session, rain_by_hour={13: 6.0}, **SUNNY_WEATHER)

    assert compute_state_and_source(session, spot) == ("dry", "model")


@pytest.fixture
def spot_after_a_shower(session, spot):
    """A spot that received 1.7 mm of rain from 14:00 to 14:10."""
    create_station_history(session, **HUMID_WEATHER)
    create_radar_frames(session, get_time(14), get_time(14, 10), 10.0)
    create_radar_frames(session, get_time(14, 10), get_time(14, 20), 0.0)
    return spot


def test_shower_does_not_remove_the_puddles_of_a_superseded_report(session, spot_after_a_shower):
    create_report(session, spot_after_a_shower, state="puddles", observed_at=get_time(14))

    assert compute_state_and_source(session, spot_after_a_shower) == ("puddles", "model")


def test_superseded_report_has_no_effect_after_expiry(session, spot_after_a_shower, time_machine):
    create_report(session, spot_after_a_shower, state="puddles", observed_at=get_time(14))
    compute_estimate(session, spot_after_a_shower)

    time_machine.move_to(get_time(16))

    assert find_estimate(session, spot_after_a_shower.id).state == "damp"


def test_shower_does_not_reopen_a_spot_reported_closed(session, spot_after_a_shower):
    create_report(session, spot_after_a_shower, tags=["closed"], observed_at=get_time(14))

    estimate = compute_estimate(session, spot_after_a_shower)

    assert (estimate.is_reported_closed, estimate.report_expires_at) == (True, get_time(16))


def test_rain_that_leaves_the_model_no_wetter_does_not_supersede_the_report(session, spot):
    create_report(session, spot, state="puddles", observed_at=get_time(13))
    create_station_history(session, rain_by_hour={14: 0.5})

    assert compute_state_and_source(session, spot) == ("puddles", "report")


def test_light_rain_does_not_supersede_a_dry_report_at_a_covered_spot(session):
    spot = create_spot(session, covered=Cover.FULL)
    create_report(session, spot, state="dry", observed_at=get_time(13))
    create_station_history(session, rain_by_hour={14: 2.0})

    assert compute_state_and_source(session, spot) == ("dry", "report")


def test_dew_does_not_supersede_a_dry_report(session, spot):
    create_report(session, spot, state="dry", observed_at=get_time(12, 45))
    create_station_history(session, humidity_percent=99.0)

    assert compute_state_and_source(session, spot) == ("dry", "report")


@pytest.mark.parametrize(
    ("age_minutes", "expected"), [(1, ("puddles", "report")), (15, ("soaked", "model"))]
)
def test_heavy_rain_supersedes_a_puddles_report_after_one_millimeter(
    session, spot, age_minutes, expected
):
    create_radar_frames(session, get_time(14), get_time(14, 30), 4.0)
    observed_at = get_time(14, 30) - timedelta(minutes=age_minutes)
    create_report(session, spot, state="puddles", observed_at=observed_at)

    assert compute_state_and_source(session, spot) == expected


@pytest.mark.parametrize(
    ("rate_before_mm_h", "rate_after_mm_h", "expected_source"),
    [(1.0, 0.0, "report"), (0.0, 1.0, "model"), (0.0, 0.0, "model")],
)
def test_radar_timing_decides_whether_rain_in_the_hour_of_a_report_came_after_it(
    session, spot, rate_before_mm_h, rate_after_mm_h, expected_source
):
    create_station_history(session, rain_by_hour={14: 0.5})
    create_radar_frames(session, get_time(13), get_time(13, 40), rate_before_mm_h)
    create_radar_frames(session, get_time(13, 40), get_time(14), rate_after_mm_h)
    create_report(session, spot, state="dry", observed_at=get_time(13, 40))

    assert compute_estimate(session, spot).source == expected_source


def test_overruled_newest_report_does_not_set_the_report_time(session, spot):
    for state, minute in [("soaked", 5), ("soaked", 10), ("dry", 20)]:
        create_report(session, spot, state=state, observed_at=get_time(14, minute))

    estimate = compute_estimate(session, spot)

    assert (estimate.state, estimate.reported_at) == ("soaked", get_time(14, 10))


def test_reports_superseded_by_rain_do_not_overrule_the_newest(session, spot):
    create_radar_frames(session, get_time(14, 10), get_time(14, 30), 0.75)
    for state, minute in [("dry", 5), ("dry", 10), ("puddles", 25)]:
        create_report(session, spot, state=state, observed_at=get_time(14, minute))

    assert compute_state_and_source(session, spot) == ("puddles", "report")


def test_forecast_agrees_with_a_dry_report_at_once(session, spot):
    create_station_history(session, rain_by_hour={12: 8.0}, **HUMID_WEATHER)
    create_ensemble(session, get_time(0), **HUMID_WEATHER)
    create_report(session, spot, state="dry")

    assert {entry.state for entry in compute_estimate(session, spot).hourly} == {"dry"}


@pytest.mark.parametrize(("report_hour", "expected_dry_hour"), [(13, 20), (14, 21)])
def test_report_resets_the_depth_at_its_observation_time(
    session, spot, report_hour, expected_dry_hour
):
    create_ensemble(session, get_time(0))
    create_report(session, spot, state="soaked", observed_at=get_time(report_hour))

    assert compute_estimate(session, spot).dry_at == get_time(expected_dry_hour)


def test_no_hour_before_the_expiry_is_drier_than_the_report(session, spot):
    create_ensemble(session, get_time(0), **SUNNY_WEATHER)
    create_report(session, spot, state="puddles", observed_at=get_time(14))

    hourly = compute_estimate(session, spot).hourly

    assert [(entry.state, entry.dry_chance) for entry in hourly[:3]] == [
        ("puddles", 0.0),
        ("puddles", 0.0),
        ("dry", 1.0),
    ]


def test_hour_before_the_expiry_can_be_wetter_than_the_report(session, spot):
    create_ensemble(session, get_time(0), precipitation_mm=build_hourly_values({16: 3.0}))
    create_report(session, spot, state="dry")

    hourly = compute_estimate(session, spot).hourly

    assert [entry.state for entry in hourly[:3]] == ["dry", "dry", "soaked"]


@pytest.mark.parametrize(
    ("tags_by_hour", "expected"),
    [
        ({14: ["wind", "closed"]}, True),
        ({14: ["wind"]}, False),
        ({12: ["closed"]}, False),
        ({13: ["closed"], 14: []}, False),
    ],
)
def test_spot_is_closed_while_its_newest_fresh_report_has_the_closed_tag(
    session, spot, tags_by_hour, expected
):
    for hour, tags in tags_by_hour.items():
        create_report(session, spot, tags=tags, observed_at=get_time(hour))

    assert compute_estimate(session, spot).is_reported_closed is expected
