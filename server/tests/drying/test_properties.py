from dataclasses import astuple, replace

import numpy as np
from hypothesis import given
from hypothesis import strategies as st
from hypothesis.extra.numpy import arrays

from enxuto.drying.inputs import Weather
from enxuto.drying.model import advance_state, simulate_hours
from enxuto.enums import Cover, Surface
from tests.drying.factories import create_spots, create_state, create_weather

HOUR_COUNT = 24
ROUNDING_TOLERANCE_MM = 1e-12


def build_series_strategy(minimum, maximum):
    return arrays(float, HOUR_COUNT, elements=st.floats(minimum, maximum))


RAIN_SERIES = arrays(
    float, HOUR_COUNT, elements=st.floats(0, 0.5) | st.floats(0, 100), fill=st.just(0.0)
)
WEATHER = st.builds(
    Weather,
    rain_rate_mm_h=RAIN_SERIES,
    temperature_c=build_series_strategy(-10, 45),
    relative_humidity_pct=build_series_strategy(0, 100) | build_series_strategy(90, 100),
    wind_speed_kmh=build_series_strategy(0, 120),
    shortwave_w_m2=build_series_strategy(0, 1100) | build_series_strategy(0, 20),
)
SPOTS = st.builds(
    create_spots, st.sampled_from(Surface), st.sampled_from(Cover), st.tuples(st.floats(0.5, 2))
)


def simulate_states(weather, spots, start_depth_mm=0.0):
    return list(simulate_hours(create_state(start_depth_mm), weather, spots))


def assert_never_drier(states, reference_states):
    for state, reference in zip(states, reference_states, strict=True):
        assert state.water_depth_mm >= reference.water_depth_mm - ROUNDING_TOLERANCE_MM
        assert state.is_under_heavy_rain >= reference.is_under_heavy_rain


@given(WEATHER, SPOTS, st.floats(0, 0.5))
def test_depth_stays_between_zero_and_half_a_millimeter(weather, spots, start_depth_mm):
    states = simulate_states(weather, spots, start_depth_mm)

    assert all(0 <= state.water_depth_mm <= 0.5 for state in states)


@given(WEATHER, SPOTS, RAIN_SERIES)
def test_more_rain_never_dries_sooner(weather, spots, extra_rain_mm_h):
    rainier = replace(weather, rain_rate_mm_h=weather.rain_rate_mm_h + extra_rain_mm_h)

    assert_never_drier(simulate_states(rainier, spots), simulate_states(weather, spots))


@given(WEATHER, SPOTS, st.floats(0, 0.5))
def test_wetter_start_never_dries_sooner(weather, spots, depth_mm):
    assert_never_drier(simulate_states(weather, spots, depth_mm), simulate_states(weather, spots))


@given(WEATHER, SPOTS, build_series_strategy(0, 1))
def test_less_sun_never_dries_sooner(weather, spots, scale):
    darker = replace(weather, shortwave_w_m2=weather.shortwave_w_m2 * scale)

    assert_never_drier(simulate_states(darker, spots), simulate_states(weather, spots))


@given(WEATHER, SPOTS, build_series_strategy(0, 1))
def test_less_wind_never_dries_sooner(weather, spots, scale):
    calmer = replace(weather, wind_speed_kmh=weather.wind_speed_kmh * scale)

    assert_never_drier(simulate_states(calmer, spots), simulate_states(weather, spots))


@given(WEATHER, SPOTS)
def test_lowest_drying_factor_never_dries_sooner(weather, spots):
    slowest = replace(spots, drying_factor=np.array([0.5]))

    assert_never_drier(simulate_states(weather, slowest), simulate_states(weather, spots))


@given(WEATHER, SPOTS)
def test_depth_without_rain_never_exceeds_dew(weather, spots):
    states = simulate_states(replace(weather, rain_rate_mm_h=np.zeros(HOUR_COUNT)), spots)

    assert all(state.water_depth_mm <= 0.04 for state in states)


@given(WEATHER, SPOTS, st.sampled_from([0, 20]))
def test_step_of_zero_duration_changes_nothing(weather, spots, rain_rate_mm_h):
    step_weather = create_weather(rain_rate_mm_h=rain_rate_mm_h, relative_humidity_pct=100)

    for state in [create_state(0.3), *simulate_states(weather, spots)]:
        result = advance_state(state, step_weather, spots, duration_h=0.0)
        np.testing.assert_equal(astuple(result), astuple(state))
