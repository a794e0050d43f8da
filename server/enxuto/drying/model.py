"""The heat and water balance of a paved surface. docs/model.md gives the basis of each constant."""

from collections.abc import Iterator

import numpy as np

from enxuto.drying.coefficients import FITTED_COEFFICIENTS, EvaporationCoefficients
from enxuto.drying.inputs import RAIN_FRACTIONS, BoolArray, FloatArray, SpotParameters, Weather
from enxuto.drying.state import SurfaceState
from enxuto.enums import Cover

KMH_PER_M_S = 3.6
WIND_GAIN_PER_M_S = 0.1

FILM_CAPACITY_MM = 0.2
PUDDLE_RETENTION_FRACTION = 0.02
MAX_WATER_DEPTH_MM = 0.5
HEAVY_RAIN_RATE_MM_H = 1.0

DEW_DEPTH_MM = 0.04
DEW_MIN_HUMIDITY_PCT = 97.0
DEW_MAX_SHORTWAVE_W_M2 = 10.0


def simulate_hours(
    state: SurfaceState,
    hourly_weather: Weather,
    spots: SpotParameters,
    coefficients: EvaporationCoefficients = FITTED_COEFFICIENTS,
) -> Iterator[SurfaceState]:
    """Yield the state at the end of each hour along the first axis of `hourly_weather`."""
    for weather in hourly_weather.iterate_steps():
        state = advance_state(state, weather, spots, coefficients=coefficients)
        yield state


def advance_state(
    state: SurfaceState,
    weather: Weather,
    spots: SpotParameters,
    duration_h: float | FloatArray = 1.0,
    coefficients: EvaporationCoefficients = FITTED_COEFFICIENTS,
) -> SurfaceState:
    """Return the state after `duration_h` hours of `weather`.

    `duration_h` is between 0 and 1, because the constants are fitted to hourly steps. An element
    with a duration of 0 keeps its state. The result has the broadcast shape of all arguments, so
    `(member, spot)` weather starts every member from a `(spot,)` state.
    """
    pavement_temperature_c = _advance_pavement_temperature(
        state.pavement_temperature_c, weather, spots, duration_h, coefficients
    )
    evaporation_mm_h = _compute_potential_evaporation_mm_h(
        pavement_temperature_c, weather, spots, coefficients
    )
    depth_mm = _evaporate_water(state.water_depth_mm, evaporation_mm_h * duration_h)
    depth_mm = _add_rain(depth_mm, weather.rain_rate_mm_h * duration_h, spots)
    depth_mm = _add_dew(depth_mm, weather, spots, duration_h)
    is_under_heavy_rain = np.where(
        duration_h > 0, _is_heavy_rain(weather, spots), state.is_under_heavy_rain
    )
    return SurfaceState(depth_mm, pavement_temperature_c, is_under_heavy_rain)


def _advance_pavement_temperature(
    pavement_temperature_c: FloatArray,
    weather: Weather,
    spots: SpotParameters,
    duration_h: float | FloatArray,
    coefficients: EvaporationCoefficients,
) -> FloatArray:
    """Relax the temperature towards its equilibrium with `weather`. NaN starts at equilibrium."""
    shortwave_w_m2 = spots.solar_fraction * weather.shortwave_w_m2
    warming_c = coefficients.base_warming_c + coefficients.solar_warming_c_per_w_m2 * shortwave_w_m2
    equilibrium_c = weather.temperature_c + warming_c
    excess_c = np.where(np.isnan(pavement_temperature_c), 0, pavement_temperature_c - equilibrium_c)
    relaxed_c = equilibrium_c + excess_c * np.exp(-duration_h / coefficients.time_constant_h)
    return np.where(duration_h > 0, relaxed_c, pavement_temperature_c)


def _compute_potential_evaporation_mm_h(
    pavement_temperature_c: FloatArray,
    weather: Weather,
    spots: SpotParameters,
    coefficients: EvaporationCoefficients,
) -> FloatArray:
    """Return the evaporation rate of a fully wet surface, by Dalton's law."""
    saturated_air_kpa = _compute_saturation_pressure_kpa(weather.temperature_c)
    air_kpa = saturated_air_kpa * weather.relative_humidity_pct / 100
    pavement_kpa = _compute_saturation_pressure_kpa(pavement_temperature_c)
    # fmax also gives 0 where the pavement temperature is still NaN.
    deficit_kpa = np.fmax(pavement_kpa - air_kpa, 0.0)
    wind_factor = 1 + WIND_GAIN_PER_M_S / KMH_PER_M_S * weather.wind_speed_kmh
    spot_factor = spots.drying_factor * spots.surface_coefficient
    return coefficients.evaporation_mm_h_per_kpa * spot_factor * wind_factor * deficit_kpa


def _compute_saturation_pressure_kpa(temperature_c: FloatArray) -> FloatArray:
    """Tetens' formula for the saturation vapour pressure over water."""
    return 0.6108 * np.exp(17.27 * temperature_c / (temperature_c + 237.3))


def _evaporate_water(depth_mm: FloatArray, potential_mm: FloatArray) -> FloatArray:
    """Evaporate puddles at the full rate, then the film in proportion to its remaining area."""
    puddle_loss_mm = np.clip(depth_mm - FILM_CAPACITY_MM, 0.0, potential_mm)
    return (depth_mm - puddle_loss_mm) * np.exp((puddle_loss_mm - potential_mm) / FILM_CAPACITY_MM)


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
