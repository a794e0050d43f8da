"""Runs the drying model over past weather."""

import math
from collections.abc import Sequence
from dataclasses import replace

import numpy as np

from enxuto.drying.inputs import IndexArray, SpotParameters
from enxuto.drying.model import HEAVY_RAIN_RATE_MM_H, advance_state
from enxuto.drying.state import SurfaceState
from enxuto.estimates.history import Offsets, WeatherHistory
from enxuto.estimates.parameters import build_model_weather
from enxuto.weather.series import WeatherVariables

# One hour of heavy rain. On its rate alone, heavy rain would supersede a report within a second.
MIN_SOAKING_RAIN_MM = HEAVY_RAIN_RATE_MM_H


def replay_history(
    history: WeatherHistory,
    spot_indices: IndexArray,
    parameters: SpotParameters,
    state: SurfaceState,
    start: Offsets,
    end: Offsets,
) -> SurfaceState:
    """Advance `state` from offset `start` to `end`, in one step for each clock hour.

    `parameters` and `state` have one element for each of `spot_indices`. Time without a rain
    source is skipped, so the ground does not dry while it may have been raining.
    """
    for hour_index in range(math.floor(np.min(start)), math.ceil(np.max(end))):
        step_start = np.clip(start, hour_index, hour_index + 1)
        step_end = np.clip(end, hour_index, hour_index + 1)
        duration_h = history.sum_covered_hours(spot_indices, step_start, step_end)
        rain_mm = history.sum_rain_mm(spot_indices, step_start, step_end)
        variables = WeatherVariables(
            *(values[hour_index, spot_indices] for values in history.hourly)
        )
        weather = replace(
            build_model_weather(variables),
            rain_rate_mm_h=rain_mm / np.where(duration_h > 0, duration_h, 1.0),
        )
        state = advance_state(state, weather, parameters, duration_h)

    received_mm = parameters.rain_fraction * history.sum_rain_mm(spot_indices, start, end)
    is_soaked = state.is_under_heavy_rain & (received_mm >= MIN_SOAKING_RAIN_MM)
    # The last step's mean rate alone would keep a shower's spots soaked until the hour ends.
    is_soaked &= ~history.has_rain_stopped(spot_indices, end)
    return replace(state, is_under_heavy_rain=is_soaked)


def select_surface_state(state: SurfaceState, *index: int) -> SurfaceState:
    """Return the single element of `state` at `index`."""
    return SurfaceState(*(values[index] for values in np.broadcast_arrays(*vars(state).values())))


def stack_surface_states(states: Sequence[SurfaceState]) -> SurfaceState:
    """Join results of `select_surface_state` along a new spot axis."""
    fields = zip(*(vars(state).values() for state in states), strict=True)
    return SurfaceState(*(np.array(values) for values in fields))
