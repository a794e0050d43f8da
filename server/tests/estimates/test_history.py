from tests.estimates.factories import create_station_history, get_time, load_history
from tests.weather.factories import create_ensemble


def list_latest_humidities(session, hour_count):
    """The last value is that of the current hour, which ends at 15:00."""
    return load_history(session).hourly.humidity_percent[-hour_count:, 0].tolist()


def test_air_variable_is_the_median_of_the_five_nearest_stations(session):
    for distance_km, humidity in enumerate([100, 100, 90, 88, 86, 10, 10], start=1):
        create_station_history(session, distance_km=distance_km, humidity_percent=humidity)

    assert list_latest_humidities(session, 1) == [90.0]


def test_station_without_the_variable_is_not_one_of_the_five(session):
    for distance_km, humidity in enumerate([None, 100, 90, 88, 86, 80, 10], start=1):
        create_station_history(session, distance_km=distance_km, humidity_percent=humidity)

    assert list_latest_humidities(session, 1) == [88.0]


def test_air_variable_carries_forward_for_three_hours_then_comes_from_the_ensemble(session):
    create_station_history(session, last_hour=10, humidity_percent=80.0)
    create_ensemble(session, get_time(0), humidity_percent=60.0)

    assert list_latest_humidities(session, 5) == [80.0, 80.0, 80.0, 60.0, 60.0]
