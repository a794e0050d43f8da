from enxuto.estimates.schemas import LastRain
from tests.estimates.factories import (
    compute_estimate,
    create_radar_frames,
    create_station_history,
    get_time,
)


def test_rain_older_than_24_hours_is_omitted(session, spot):
    create_station_history(session, rain_by_hour={-10: 5.0})

    assert compute_estimate(session, spot).last_rain is None


def test_showers_under_three_hours_apart_are_one_event(session, spot):
    create_station_history(session, rain_by_hour={4: 9.0, 8: 1.5, 11: 0.7})

    assert compute_estimate(session, spot).last_rain == LastRain(
        amount_mm=2.2, ended_at=get_time(11)
    )


def test_radar_gives_the_end_time_within_the_hour(session, spot):
    create_station_history(session, rain_by_hour={12: 3.0})
    create_radar_frames(session, get_time(11), get_time(11, 20), 8.0)
    create_radar_frames(session, get_time(11, 20), get_time(12), 0.0)

    assert compute_estimate(session, spot).last_rain.ended_at == get_time(11, 20)


def test_ongoing_rain_has_no_end_time(session, spot):
    create_radar_frames(session, get_time(14), get_time(14, 30), 2.0)

    assert compute_estimate(session, spot).last_rain == LastRain(amount_mm=1.0, ended_at=None)


def test_event_that_rounds_to_zero_does_not_hide_earlier_rain(session, spot):
    create_station_history(session, distance_km=10, rain_by_hour={4: 3.0})
    create_radar_frames(session, get_time(12), get_time(12, 5), 0.5)

    assert compute_estimate(session, spot).last_rain.amount_mm == 3.0
