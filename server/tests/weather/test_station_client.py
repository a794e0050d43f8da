import pytest

from enxuto.providers.http import ProviderError
from enxuto.weather.series import HOUR
from enxuto.weather.station_client import parse_observations, parse_stations
from enxuto.weather.storage import StationRecord
from tests.weather.responses import (
    NOON,
    NOW,
    STATION_ID,
    build_observations,
    build_station_feature,
    encode_json,
)


def parse_readings(document):
    return parse_observations(encode_json(document), [STATION_ID], NOW)


def test_coordinates_are_longitude_then_latitude():
    stations = parse_stations(encode_json([build_station_feature()]))

    assert stations == [StationRecord(id=1200535, name="Lisboa", lat=38.7191, lon=-9.1497)]


@pytest.mark.parametrize(
    "feature",
    [
        build_station_feature(1, lat=41.15, lon=-8.61),
        build_station_feature(1, lat=None),
        build_station_feature(1, name="\x00"),
        build_station_feature(2**63),
        build_station_feature(),
        None,
    ],
    ids=["porto", "no latitude", "NUL in name", "id overflow", "duplicate", "null"],
)
def test_unusable_feature_is_skipped(feature):
    stations = parse_stations(encode_json([feature, build_station_feature()]))

    assert [station.id for station in stations] == [1200535]


def test_empty_station_list_is_an_error():
    with pytest.raises(ProviderError, match="no station"):
        parse_stations(b"[]")


def test_hour_key_is_the_end_of_the_hour_in_utc():
    [reading] = parse_readings(build_observations("2027-07-10T12:00"))

    assert reading.end_time.isoformat() == "2027-07-10T12:00:00+00:00"


def test_unsorted_hours_are_sorted():
    readings = parse_readings(build_observations() | build_observations("2027-07-10T11:00"))

    assert [reading.end_time for reading in readings] == [NOON - HOUR, NOON]


def test_wind_is_read_in_meters_per_second():
    [reading] = parse_readings(build_observations(intensidadeVento=10.0, intensidadeVentoKM=36.0))

    assert reading.wind_speed_m_s == 10.0


def test_radiation_is_converted_to_watts():
    [reading] = parse_readings(build_observations(radiacao=1800.0))

    assert reading.radiation_w_m2 == 500.0


def test_impossible_radiation_is_missing():
    [reading] = parse_readings(build_observations(radiacao=4828.0))

    assert reading.radiation_w_m2 is None


@pytest.mark.parametrize("value", [-99.0, None, "1.2", False, float("nan"), 10**400])
def test_invalid_rain_is_missing_and_keeps_the_other_values(value):
    [reading] = parse_readings(build_observations(precAcumulada=value))

    assert (reading.precipitation_mm, reading.temperature_c) == (None, 18.0)


def test_sentinel_temperature_is_missing():
    [reading] = parse_readings(build_observations(temperatura=-99.0))

    assert reading.temperature_c is None


@pytest.mark.parametrize("entries", [{"1200535": None}, {}, None])
def test_null_or_absent_station_has_no_reading(entries):
    readings = parse_readings(build_observations() | {"2027-07-10T11:00": entries})

    assert [reading.end_time for reading in readings] == [NOON]


@pytest.mark.parametrize("hour_key", ["2027-07-10T13:00", "2027-07-10T11:30"])
def test_future_or_partial_hour_is_skipped(hour_key):
    readings = parse_readings(build_observations() | build_observations(hour_key))

    assert [reading.end_time for reading in readings] == [NOON]


def test_empty_observations_are_an_error():
    with pytest.raises(ProviderError, match="no reading"):
        parse_readings({})
