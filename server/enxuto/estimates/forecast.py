"""Runs every ensemble member forward from the current state and summarises each hour."""

from collections.abc import Iterator, Sequence
from datetime import datetime

import numpy as np

from enxuto.drying.inputs import FloatArray, IndexArray
from enxuto.drying.model import KMH_PER_M_S, advance_state
from enxuto.drying.state import DRY_INDEX
from enxuto.estimates.current_state import SPOT_STATES, CurrentState
from enxuto.estimates.ensemble import find_nearest_points, select_members
from enxuto.estimates.parameters import build_model_weather, build_spot_parameters, list_positions
from enxuto.estimates.replay import stack_surface_states
from enxuto.estimates.schemas import HourlyForecast
from enxuto.weather.series import HOUR, Ensemble, WeatherVariables, floor_time

ENTRY_COUNT = 48
STATE_PERCENTILE = 70
MIN_MEMBER_RAIN_MM = 0.1


def select_forecast_members(ensemble: Ensemble | None, now: datetime) -> WeatherVariables | None:
    """Return the members from the current hour on, or None if they do not cover every entry."""
    # Providers stamp rain with the end of its hour, so the last entry needs one more value.
    return select_members(ensemble, floor_time(now, HOUR), ENTRY_COUNT + 1)


def compute_forecasts(
    current_states: Sequence[CurrentState], members: WeatherVariables, now: datetime
) -> list[list[HourlyForecast]]:
    """Return the hourly entries for each of `current_states`, none of which may be unknown."""
    hours = [floor_time(now, HOUR) + index * HOUR for index in range(ENTRY_COUNT)]
    point_indices = find_nearest_points(list_positions([state.spot for state in current_states]))
    member_count = members.precipitation_mm.shape[1]

    member_state_indices = np.empty((ENTRY_COUNT, member_count, len(current_states)), dtype=np.int8)
    for index, indices in enumerate(_simulate_members(current_states, members, point_indices, now)):
        minimum_indices = [_get_minimum_index(state, hours[index]) for state in current_states]
        member_state_indices[index] = np.maximum(indices, minimum_indices)
    state_indices = np.percentile(
        member_state_indices, STATE_PERCENTILE, axis=1, method="inverted_cdf"
    )
    # Rounding down keeps a chance just under the percentile from being displayed as 70%.
    dry_percentages = 100 * (member_state_indices == DRY_INDEX).sum(axis=1) // member_count
    weather = _summarize_weather(members)

    return [
        [
            HourlyForecast(
                hour=hour,
                state=SPOT_STATES[state_indices[index, spot_index]],
                dry_chance=dry_percentages[index, spot_index] / 100,
                **{name: values[index, point_index] for name, values in weather.items()},
            )
            for index, hour in enumerate(hours)
        ]
        for spot_index, point_index in enumerate(point_indices)
    ]


def _simulate_members(
    current_states: Sequence[CurrentState],
    members: WeatherVariables,
    point_indices: IndexArray,
    now: datetime,
) -> Iterator[IndexArray]:
    """Yield each entry's state indices, with shape (members, spots); (1, spots) for entry 0."""
    yield np.array([[SPOT_STATES.index(current.state) for current in current_states]])

    parameters = build_spot_parameters([current.spot for current in current_states])
    state = stack_surface_states([current.surface_state for current in current_states])
    duration_h = 1 - (now - floor_time(now, HOUR)) / HOUR
    for index in range(1, ENTRY_COUNT):
        variables = WeatherVariables(*(values[index][:, point_indices] for values in members))
        state = advance_state(state, build_model_weather(variables), parameters, duration_h)
        yield state.compute_state_indices()
        duration_h = 1.0


def _get_minimum_index(current: CurrentState, hour: datetime) -> int:
    """Return the driest state index allowed at `hour`: that of the report, until it expires."""
    is_reported = current.winning_report is not None and hour < current.winning_report.expires_at
    return SPOT_STATES.index(current.state) if is_reported else DRY_INDEX


def _summarize_weather(members: WeatherVariables) -> dict[str, FloatArray]:
    """Return each weather field of HourlyForecast, with shape (hours, points)."""
    rain_mm = members.precipitation_mm[1:]
    return {
        "rain_mm": rain_mm.mean(axis=1).round(2),
        "rain_chance": (rain_mm >= MIN_MEMBER_RAIN_MM).mean(axis=1).round(2),
        "temp_c": members.temperature_c.mean(axis=1).round(1),
        "wind_kmh": (members.wind_speed_m_s.mean(axis=1) * KMH_PER_M_S).round(),
    }
