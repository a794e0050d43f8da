from datetime import datetime, timedelta

import pytest

from enxuto.estimates.computation import SpotEstimates
from enxuto.weather.series import HOUR
from enxuto.widgets.timeline import build_entries
from tests.widgets.factories import (
    NOW,
    build_estimate,
    build_reported_estimate,
    format_label,
    get_condition,
)

SECOND = timedelta(seconds=1)


def test_entries_start_now_and_then_at_each_hour():
    entries = build_entries(SpotEstimates(build_estimate(), None), None, NOW)

    offsets_min = [(entry.starts_at - NOW.timestamp()) / 60 for entry in entries]

    assert offsets_min == [0, *range(30, 25 * 60, 60)]


@pytest.mark.parametrize(
    ("time", "expected_outlook", "expected_source"),
    [
        ("2027-07-15T23:59:59+01:00", "dryAt tomorrow 03:00", "updatedAt today 15:30"),
        ("2027-07-16T00:00:00+01:00", "dryAt today 03:00", "updatedAt yesterday 15:30"),
    ],
)
def test_days_roll_over_at_lisbon_midnight_in_july(time, expected_outlook, expected_source):
    condition = get_condition(build_estimate(["damp"] * 12 + ["dry"]), datetime.fromisoformat(time))

    assert format_label(condition.outlook.sentence) == expected_outlook
    assert format_label(condition.source) == expected_source


@pytest.mark.parametrize(
    ("computed_at", "expected_outlook", "expected_ticks"),
    [
        ("2027-03-27T22:10Z", "dryAt tomorrow 04:00", ["now", "value 02:00", "value 05:00"]),
        ("2027-10-30T22:10Z", "dryAt tomorrow 03:00", ["now", "value 01:00", "value 04:00"]),
        ("2027-10-29T22:10Z", "dryAt tomorrow 04:00", ["now", "value 02:00", "value 05:00"]),
    ],
)
def test_times_follow_the_clock_changes(computed_at, expected_outlook, expected_ticks):
    estimate = build_estimate(["damp"] * 5 + ["dry"], datetime.fromisoformat(computed_at))

    condition = get_condition(estimate)

    assert format_label(condition.outlook.sentence) == expected_outlook
    assert [format_label(tick) for tick in condition.chart.ticks[:3]] == expected_ticks


@pytest.mark.parametrize(
    ("states", "expected"),
    [
        (["dry"], ["staysDry", "dryNow", "staysDry"]),
        (["dry", "dry", "damp"], ["dryUntil today 17:00", "dryUntilCaption", "time today 17:00"]),
        (["damp", "dry"], ["dryAt today 16:00", "dryAtCaption", "time today 16:00"]),
        (["damp"] * 40 + ["dry"], ["dryAt saturday 07:00", "dryAtCaption", "time saturday 07:00"]),
        (["soaked"], ["notWithin count:48", "value state:soaked", "notWithin count:48"]),
    ],
)
def test_outlook_describes_the_first_dry_window(states, expected):
    outlook = get_condition(build_estimate(states)).outlook

    assert (
        list(map(format_label, [outlook.sentence, outlook.caption, outlook.headline])) == expected
    )


def test_state_and_outlook_advance_with_the_forecast():
    estimate = build_estimate(["damp", "dry", "puddles", "puddles", "dry"])

    condition = get_condition(estimate, NOW + 2 * HOUR)

    assert condition.state == "puddles"
    assert format_label(condition.outlook.sentence) == "dryAt today 19:00"


@pytest.mark.parametrize(
    ("offset", "expected"),
    [
        (-SECOND, ("soaked", "reportedAt today 15:17")),
        (0 * SECOND, ("dry", "updatedAt today 15:30")),
    ],
)
def test_report_sets_the_state_until_it_expires(offset, expected):
    reported = build_reported_estimate(["soaked"])

    condition = get_condition(build_estimate(), reported.report_expires_at + offset, reported)

    assert (condition.state, format_label(condition.source)) == expected


def test_forecast_state_is_not_attributed_to_the_report():
    reported = build_reported_estimate(["dry", "puddles"])

    condition = get_condition(build_estimate(), NOW + HOUR, reported)

    assert format_label(condition.source) == "updatedAt today 15:30"


def test_closed_report_replaces_the_source():
    reported = build_reported_estimate(["dry"], is_reported_closed=True)

    assert get_condition(build_estimate(), reported=reported).source.phrase == "reportedClosed"


@pytest.mark.parametrize(
    ("rain_by_index", "expected"),
    [
        ({3: (0.01, 0.19), 24: (5, 1)}, "noRain"),
        ({3: (0.1, 0.2)}, "rainPossible"),
        ({3: (0.1, 0.49), 4: (1, 0.5)}, "rainAt today 19:00"),
        ({12: (1, 0.9)}, "rainAt tomorrow 03:00"),
        ({0: (1, 0.9)}, "rainThisHour"),
    ],
)
def test_rain_label_names_the_first_likely_rain_within_24_hours(rain_by_index, expected):
    assert format_label(get_condition(build_estimate(rain_by_index=rain_by_index)).rain) == expected


@pytest.mark.parametrize(("time", "expected"), [(NOW, "rainThisHour"), (NOW + HOUR, "noRain")])
def test_observed_rain_overrides_the_forecast_for_its_hour(time, expected):
    estimate = build_estimate(last_rain={"amountMm": 1, "endedAt": None})

    assert get_condition(estimate, time).rain.phrase == expected


@pytest.mark.parametrize(
    ("rain_mm", "expected"),
    [(0, "0"), (0.34, "0.3"), (7, "7"), (9.96, "10"), (23.4, "23"), (900, "300")],
)
def test_rain_total_covers_12_hours_and_is_a_key_of_the_label_table(rain_mm, expected):
    estimate = build_estimate(rain_by_index={11: (rain_mm, 1), 12: (5, 1)})

    assert get_condition(estimate).rain_total.value == f"rainMm:{expected}"


@pytest.mark.parametrize(("peak_mm", "expected"), [(1, [0.1, 0.5]), (10, [0.02, 1])])
def test_rain_levels_are_relative_to_the_peak_but_at_least_2_mm(peak_mm, expected):
    estimate = build_estimate(rain_by_index={0: (0.2, 1), 1: (peak_mm, 1)})

    assert get_condition(estimate).chart.rain_levels[:2] == expected


def test_last_entry_before_out_of_date_has_a_full_chart():
    assert len(get_condition(build_estimate(), NOW + 24 * HOUR).chart.dry_chances) == 24


def test_timeline_is_out_of_date_after_two_days_offline():
    assert get_condition(build_estimate(), NOW + 48 * HOUR) is None


def test_estimate_that_the_worker_stopped_refreshing_is_out_of_date():
    entries = build_entries(SpotEstimates(build_estimate(), None), None, NOW + 30 * HOUR)

    assert [entry.condition for entry in entries] == [None]


def test_state_without_a_forecast_says_so():
    condition = get_condition(build_estimate(["damp"], hourly=[]))

    assert (condition.state, condition.chart) == ("damp", None)
    assert (condition.outlook.sentence.phrase, condition.rain.phrase) == ("noForecast",) * 2


def test_state_without_a_forecast_is_out_of_date_after_one_hour():
    assert get_condition(build_estimate(hourly=[]), NOW + HOUR) is None
