"""The water balance of a paved surface. docs/model.md gives the basis of each constant."""

from collections.abc import Iterator

import numpy as np

from enxuto.drying.inputs import RAIN_FRACTIONS, BoolArray, FloatArray, SpotParameters, Weather
from enxuto.drying.state import SurfaceState
from enxuto.enums import Cover

KMH_PER_M_S = 3.6

DEFICIT_EVAPORATION_MM_H_PER_KPA = 0.15
SOLAR_EVAPORATION_MM_H_PER_W_M2 = 0.0003
WIND_GAIN_PER_M_S = 0.1

FILM_CAPACITY_MM = 0.2
PUDDLE_RETENTION_FRACTION = 0.02
MAX_WATER_DEPTH_MM = 0.5
HEAVY_RAIN_RATE_MM_H = 1.0

DEW_DEPTH_MM = 0.04
DEW_MIN_HUMIDITY_PCT = 97.0
DEW_MAX_SHORTWAVE_W_M2 = 10.0


def simulate_hours(
    state: SurfaceState, hourly_weather: Weather, spots: SpotParameters
) -> Iterator[SurfaceState]:
    """Yield the state at the end of each hour along the first axis of `hourly_weather`."""
    for weather in hourly_weather.iterate_steps():
        state = advance_state(state, weather, spots)
        yield state


def advance_state(
    state: SurfaceState,
    weather: Weather,
    spots: SpotParameters,
    duration_h: float | FloatArray = 1.0,
) -> SurfaceState:
    """Return the state after `duration_h` hours of `weather`.

    `duration_h` is between 0 and 1, because the constants are fitted to hourly steps. An element
    with a duration of 0 keeps its state. The result has the broadcast shape of all arguments, so
    `(member, spot)` weather starts every member from a `(spot,)` state.
    """
    evaporation_mm = _compute_evaporation_rate_mm_h(weather, spots) * duration_h
    depth_mm = np.maximum(state.water_depth_mm - evaporation_mm, 0.0)
    depth_mm = _add_rain(depth_mm, weather.rain_rate_mm_h * duration_h, spots)
    depth_mm = _add_dew(depth_mm, weather, spots, duration_h)
    is_under_heavy_rain = np.where(
        duration_h > 0, _is_heavy_rain(weather, spots), state.is_under_heavy_rain
    )
    return SurfaceState(depth_mm, is_under_heavy_rain)


def _compute_saturation_pressure_kpa(temperature_c: FloatArray) -> FloatArray:
    """Tetens' formula for the saturation vapour pressure over water."""
    return 0.6108 * np.exp(17.27 * temperature_c / (temperature_c + 237.3))


def _compute_evaporation_rate_mm_h(weather: Weather, spots: SpotParameters) -> FloatArray:
    saturation_kpa = _compute_saturation_pressure_kpa(weather.temperature_c)
    deficit_kpa = saturation_kpa * (1 - weather.relative_humidity_pct / 100)
    wind_factor = 1 + WIND_GAIN_PER_M_S * weather.wind_speed_kmh / KMH_PER_M_S
    air_rate = DEFICIT_EVAPORATION_MM_H_PER_KPA * wind_factor * deficit_kpa
    solar_rate = SOLAR_EVAPORATION_MM_H_PER_W_M2 * spots.solar_fraction * weather.shortwave_w_m2
    return spots.drying_factor * spots.surface_coefficient * (air_rate + solar_rate)


def _add_rain(depth_mm: FloatArray, rain_mm: FloatArray, spots: SpotParameters) -> FloatArray:
    """Fill the surface film, then retain a fraction of the run-off as puddles."""
    received_mm = spots.rain_fraction * rain_mm
    free_capacity_mm = np.maximum(FILM_CAPACITY_MM * spots.rain_fraction - depth_mm, 0.0)
    absorbed_mm = np.minimum(received_mm, free_capacity_mm)
    retained_mm = PUDDLE_RETENTION_FRACTION * (received_mm - absorbed_mm)
    return np.minimum(depth_mm + absorbed_mm + retained_mm, MAX_WATER_DEPTH_MM)


def _add_dew(
    depth_mm: FloatArray, weather: Weather, spots: SpotParameters, duration_h: float | FloatArray
) -> FloatArray:
    """Raise the depth towards the dew depth, which a dry surface reaches in one hour."""
    is_condensing = (weather.relative_humidity_pct >= DEW_MIN_HUMIDITY_PCT) & (
        weather.shortwave_w_m2 < DEW_MAX_SHORTWAVE_W_M2
    )
    dew_depth_mm = DEW_DEPTH_MM * spots.rain_fraction * is_condensing
    return np.clip(dew_depth_mm, depth_mm, depth_mm + dew_depth_mm * duration_h)


def _is_heavy_rain(weather: Weather, spots: SpotParameters) -> BoolArray:
    is_exposed = spots.rain_fraction > RAIN_FRACTIONS[Cover.FULL]
    return is_exposed & (spots.rain_fraction * weather.rain_rate_mm_h >= HEAVY_RAIN_RATE_MM_H)
