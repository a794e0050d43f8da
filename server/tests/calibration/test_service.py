import pytest

from enxuto.calibration.service import calibrate_spots
from tests.estimates.factories import HUMID_WEATHER, create_station_history, get_time
from tests.factories import create_report, create_spot

# Each shower leaves 0.175 mm of water. They end two days apart, over the 28 days before the test.
SHOWER_HOURS = range(-28 * 24, 0, 48)
# The hours that concrete needs in HUMID_WEATHER to dry from 0.175 mm, with a drying factor of 1.
DRYING_HOURS = 11.2


@pytest.fixture(autouse=True)
def create_showers(session, time_machine):
    time_machine.move_to(get_time(3, 30), tick=False)
    rain_by_hour = dict.fromkeys([*SHOWER_HOURS, -31 * 24], 0.175) | dict.fromkeys(range(-20, -2))
    create_station_history(session, -32 * 24, 3, rain_by_hour=rain_by_hour, **HUMID_WEATHER)


def create_simulated_reports(session, spot, drying_factor):
    """Report the spot three times after each shower, as if it dried with `drying_factor`."""
    for index, shower_hour in enumerate(SHOWER_HOURS):
        for delay_hours in (2 + index % 7, 9 + index % 7, 16 + index % 7):
            state = "dry" if delay_hours >= DRYING_HOURS / drying_factor else "damp"
            observed_at = get_time(shower_hour + delay_hours, minute=-10)
            create_report(session, spot, state=state, observed_at=observed_at)


def compute_drying_factor(session, spot):
    calibrate_spots(session)
    session.refresh(spot)
    return spot.drying_factor


@pytest.mark.parametrize("drying_factor", [0.66, 1.0, 1.52])
def test_factor_moves_to_that_of_the_simulated_reports(session, drying_factor):
    spot = create_spot(session)
    create_simulated_reports(session, spot, drying_factor)

    assert compute_drying_factor(session, spot) == pytest.approx(drying_factor, rel=0.08)


@pytest.mark.parametrize(("drying_factor", "expected"), [(0.1, 0.5), (10.0, 2.0)])
def test_factor_stays_between_half_and_two(session, drying_factor, expected):
    spot = create_spot(session)
    create_simulated_reports(session, spot, drying_factor)

    assert compute_drying_factor(session, spot) == expected


def test_spot_without_reports_returns_to_a_factor_of_one(session):
    spot = create_spot(session, drying_factor=1.7)
    create_simulated_reports(session, create_spot(session), 0.5)

    assert compute_drying_factor(session, spot) == 1.0


def test_burst_of_false_reports_does_not_move_a_fitted_factor(session):
    spot = create_spot(session)
    create_simulated_reports(session, spot, 0.66)
    for minute in range(120):
        create_report(session, spot, state="dry", observed_at=get_time(SHOWER_HOURS[0] + 6, minute))

    assert compute_drying_factor(session, spot) == pytest.approx(0.66, rel=0.08)


def test_burst_within_one_hour_counts_as_one_report(session):
    spot = create_spot(session)
    for minute in range(-29, 30):
        create_report(session, spot, state="dry", observed_at=get_time(SHOWER_HOURS[0] + 6, minute))

    assert compute_drying_factor(session, spot) == 1.0


@pytest.mark.parametrize(
    ("states", "expected"),
    [(["dry", "dry", "damp"], 1.15), (["damp", "dry"], 1.0), (["soaked", "damp", "dry"], 1.0)],
)
def test_hour_counts_as_dry_only_if_most_of_its_reports_are(session, states, expected):
    spot = create_spot(session)
    for minute, state in enumerate(states):
        observed_at = get_time(SHOWER_HOURS[0] + 10, minute)
        create_report(session, spot, state=state, observed_at=observed_at)

    assert round(compute_drying_factor(session, spot), 2) == expected


def test_report_older_than_30_days_is_ignored(session):
    spot = create_spot(session)
    create_report(session, spot, state="dry", observed_at=get_time(-31 * 24 + 10))

    assert compute_drying_factor(session, spot) == 1.0


def test_report_during_a_weather_outage_is_ignored(session):
    spot = create_spot(session)
    # The only reading of the outage is a shower at its start.
    create_station_history(session, -20, -20, distance_km=2, precipitation_mm=0.2, **HUMID_WEATHER)
    for hour in range(-8, -3):
        create_report(session, spot, state="soaked", observed_at=get_time(hour))

    assert compute_drying_factor(session, spot) == 1.0


def test_calibration_without_spots_changes_nothing(session):
    assert calibrate_spots(session) == 0
