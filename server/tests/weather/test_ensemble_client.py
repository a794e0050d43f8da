import numpy as np
import pytest
from numpy.testing import assert_array_equal

from enxuto.providers.http import ProviderError
from enxuto.weather.ensemble_client import fetch_ensemble, parse_ensemble
from enxuto.weather.series import HOUR
from tests.weather.responses import NOON, build_ensemble, build_member, encode_json


def parse_variables(hourly, **overrides):
    return parse_ensemble(encode_json(build_ensemble(hourly, **overrides))).variables


def test_request_covers_six_points_five_models_and_five_variables(providers, settings):
    fetch_ensemble(settings.ensemble_api_url)

    assert dict(providers["ensemble"].calls.last.request.url.params) == {
        "latitude": "38.71,38.71,38.74,38.62,38.7,38.55",
        "longitude": "-9.42,-9.3,-9.15,-9.1,-8.97,-8.9",
        "models": "ecmwf_ifs025_ensemble,ecmwf_aifs025_ensemble,dwd_icon_eu_eps,ncep_gefs025,"
        "ukmo_global_ensemble_20km",
        "hourly": "precipitation,temperature_2m,relative_humidity_2m,wind_speed_10m,"
        "shortwave_radiation",
        "past_hours": "24",
        "forecast_hours": "72",
        "wind_speed_unit": "ms",
    }


def test_times_are_utc():
    assert parse_ensemble(encode_json(build_ensemble())).end_times == [NOON, NOON + HOUR]


def test_local_times_are_converted_to_utc():
    ensemble = parse_ensemble(encode_json(build_ensemble(utc_offset_seconds=3600)))

    assert ensemble.end_times == [NOON - HOUR, NOON]


def test_locations_keep_the_request_order():
    locations = [build_ensemble(build_member(precipitation=[mm, 0]))[mm] for mm in range(6)]

    ensemble = parse_ensemble(encode_json(locations))

    assert_array_equal(ensemble.variables.precipitation_mm[:, 0, 0], [0, 1, 2, 3, 4, 5])


@pytest.mark.parametrize(
    ("first_suffix", "second_suffix"),
    [
        ("", "_member01"),
        ("_ncep_gefs025", "_member01_ncep_gefs025"),
        ("_member01_ncep_gefs025", "_member01_icon_eu_eps"),
    ],
)
def test_each_key_suffix_is_one_member(first_suffix, second_suffix):
    hourly = build_member(first_suffix) | build_member(second_suffix, precipitation=[2, 3])

    assert_array_equal(parse_variables(hourly).precipitation_mm[0], [[0, 1.5], [2, 3]])


def test_unrequested_variable_is_ignored():
    hourly = build_member(wind_gusts_10m=[20, 20])

    assert_array_equal(parse_variables(hourly).wind_speed_m_s[0], [[10, 5]])


def test_null_variable_is_filled_from_the_mean_of_the_other_members():
    variables = parse_variables(
        build_member("_dwd_icon_eu_eps", relative_humidity_2m=[None, None])
        | build_member("_ncep_gefs025", relative_humidity_2m=[60, 70])
        | build_member("_member01_ncep_gefs025", relative_humidity_2m=[80, 90]),
        hourly_units={"relative_humidity_2m_dwd_icon_eu_eps": "undefined"},
    )

    assert_array_equal(variables.humidity_percent[0, 0], [70, 80])


def test_member_without_precipitation_is_dropped():
    hourly = build_member(precipitation=[None, None]) | build_member("_member01")

    assert parse_variables(hourly).temperature_c.shape == (6, 1, 2)


def test_member_count_is_the_lowest_among_the_points():
    locations = build_ensemble(build_member() | build_member("_member01"))
    locations[3] = build_ensemble()[3]

    assert parse_ensemble(encode_json(locations)).variables.temperature_c.shape == (6, 1, 2)


def test_hour_that_is_null_in_every_member_stays_missing():
    hourly = build_member(precipitation=[None, 2])

    assert_array_equal(parse_variables(hourly).precipitation_mm[0], [[np.nan, 2]])


def test_negative_precipitation_is_clamped_to_zero():
    hourly = build_member(precipitation=[-0.1, 2])

    assert_array_equal(parse_variables(hourly).precipitation_mm[0], [[0, 2]])


@pytest.mark.parametrize(("unit", "expected_m_s"), [("m/s", 36), ("km/h", 10)])
def test_wind_follows_the_unit_of_the_response(unit, expected_m_s):
    variables = parse_variables(
        build_member(wind_speed_10m=[36, 36]), hourly_units={"wind_speed_10m": unit}
    )

    assert variables.wind_speed_m_s[0, 0, 0] == expected_m_s


@pytest.mark.parametrize(
    ("document", "message"),
    [
        (build_ensemble()[:5], "expected 6 locations, got 5"),
        (build_ensemble()[0], "valid array"),
        ({"error": True, "reason": "Overloaded"}, "valid array"),
        ([{"latitude": float("nan")}], "hourly"),
        (build_ensemble(build_member(precipitation=[1])), "must have 2 values, got 1"),
        (build_ensemble(build_member(precipitation=[None, None])), "no member has precipitation"),
        (build_ensemble(build_member(temperature_2m=[None, None])), "no member has temperature"),
        (build_ensemble(build_member(time=["2027-07-10T12:00"] * 2)), "consecutive hours"),
        (build_ensemble(utc_offset_seconds=1800), "consecutive hours"),
        (build_ensemble()[:5] + build_ensemble(utc_offset_seconds=3600)[5:], "differs between"),
    ],
)
def test_unusable_response_is_an_error(document, message):
    with pytest.raises(ProviderError, match=message):
        parse_ensemble(encode_json(document))
