"""The state of each spot now, from which its forecast starts."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from typing import Self

import numpy as np

from enxuto.drying.state import DRY_INDEX, GROUND_STATES, SurfaceState
from enxuto.estimates.history import WeatherHistory
from enxuto.estimates.last_rain import find_last_rain
from enxuto.estimates.parameters import build_spot_parameters
from enxuto.estimates.replay import replay_history, select_surface_state
from enxuto.estimates.reported_state import ReportedState
from enxuto.estimates.schemas import LastRain, SpotState
from enxuto.spots.models import Spot

# Indexed by the drying model's state index.
SPOT_STATES = tuple(SpotState(state) for state in GROUND_STATES)


@dataclass(frozen=True)
class CurrentState:
    spot: Spot
    state: SpotState
    surface_state: SurfaceState
    last_rain: LastRain | None
    reported: ReportedState | None = None

    @property
    def winning_report(self) -> ReportedState | None:
        return None if self.reported is None or self.reported.is_superseded else self.reported

    def apply_report(self, reported: ReportedState) -> Self:
        state, surface_state = SpotState(reported.report.state), reported.surface_state
        if reported.is_superseded:
            # The reported water remains. Otherwise a shower would turn puddles into damp ground.
            depth_mm = np.maximum(self.surface_state.water_depth_mm, surface_state.water_depth_mm)
            surface_state = replace(self.surface_state, water_depth_mm=depth_mm)
            is_known = self.state != SpotState.UNKNOWN
            state = SPOT_STATES[surface_state.compute_state_indices()] if is_known else self.state
        return replace(self, state=state, surface_state=surface_state, reported=reported)


def compute_modelled_states(
    spots: Sequence[Spot], history: WeatherHistory, now: datetime
) -> list[CurrentState]:
    """Replay all of `history` from a dry surface, without reports."""
    spot_indices = np.arange(len(spots))
    offset = history.get_offset(now)
    dry_state = SurfaceState.create_dry(len(spots))
    parameters = build_spot_parameters(spots)
    surface_state = replay_history(history, spot_indices, parameters, dry_state, 0.0, offset)
    state_indices = surface_state.compute_state_indices()
    is_known = np.where(
        state_indices == DRY_INDEX,
        history.has_enough_history(spot_indices, offset),
        history.has_recent_source(spot_indices, offset),
    )
    return [
        CurrentState(
            spot=spot,
            state=SPOT_STATES[state_indices[index]] if is_known[index] else SpotState.UNKNOWN,
            surface_state=select_surface_state(surface_state, index),
            last_rain=find_last_rain(history, index) if is_known[index] else None,
        )
        for index, spot in enumerate(spots)
    ]
