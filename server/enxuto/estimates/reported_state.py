"""Resolves fresh reports to at most one reported state for each spot."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID

import numpy as np

from enxuto.drying.state import GROUND_STATES, SurfaceState
from enxuto.estimates.conflicts import select_winning_report
from enxuto.estimates.history import WeatherHistory
from enxuto.estimates.parameters import build_spot_parameters
from enxuto.estimates.replay import replay_history, select_surface_state
from enxuto.radar.grid import FRAME_INTERVAL
from enxuto.reports.models import Report, ReportTag
from enxuto.spots.models import Spot
from enxuto.weather.series import list_interval_ends

REPORT_VALIDITY = timedelta(hours=2)


@dataclass(frozen=True)
class ReportedState:
    report: Report
    # The model's state now, replayed from the report's reset.
    surface_state: SurfaceState
    is_closed: bool
    is_superseded: bool

    @property
    def expires_at(self) -> datetime:
        return self.report.observed_at + REPORT_VALIDITY


def resolve_reports(
    spots: Sequence[Spot], fresh_reports: Sequence[Report], history: WeatherHistory, now: datetime
) -> dict[UUID, ReportedState]:
    """Return the reported states by spot id. `fresh_reports` is ordered newest first."""
    if not fresh_reports:
        return {}
    candidates_by_spot_id = defaultdict(list)
    for candidate in _replay_reports(spots, fresh_reports, history, now):
        candidates_by_spot_id[candidate.report.spot_id].append(candidate)
    return {
        spot_id: _select_candidate(candidates)
        for spot_id, candidates in candidates_by_spot_id.items()
    }


def _select_candidate(newest_first: Sequence[ReportedState]) -> ReportedState:
    """Return the state of the winning report, or of the newest one if rain superseded all."""
    newest = newest_first[0]
    states_by_report = {state.report: state for state in newest_first if not state.is_superseded}
    if not states_by_report:
        return newest
    winner = states_by_report[select_winning_report(list(states_by_report))]
    return replace(winner, is_closed=winner.is_closed or newest.is_closed)


def _replay_reports(
    spots: Sequence[Spot], reports: Sequence[Report], history: WeatherHistory, now: datetime
) -> list[ReportedState]:
    """Return the current state that each of `reports` implies, in order."""
    indices_by_spot_id = {spot.id: index for index, spot in enumerate(spots)}
    spot_indices = np.array([indices_by_spot_id[report.spot_id] for report in reports])
    parameters = build_spot_parameters([spots[index] for index in spot_indices])
    state_indices = np.array([GROUND_STATES.index(report.state) for report in reports])
    # Another host's clock can put an observation slightly after `now`.
    offsets = np.array([history.get_offset(min(report.observed_at, now)) for report in reports])

    dry_state = SurfaceState.create_dry(len(reports))
    modelled_state = replay_history(history, spot_indices, parameters, dry_state, 0.0, offsets)
    reset_state = modelled_state.reset_to_reports(state_indices)

    # Every slot since the report is checked, so it stays superseded after the ground dries again.
    # From here on, arrays have shape (checkpoints, reports).
    checkpoints = [*list_interval_ends(now - REPORT_VALIDITY, now, FRAME_INTERVAL), now]
    end_offsets = np.maximum([[history.get_offset(time)] for time in checkpoints], offsets)
    states = replay_history(history, spot_indices, parameters, reset_state, offsets, end_offsets)
    rain_mm = np.diff(history.sum_rain_mm(spot_indices, offsets, end_offsets), axis=0, prepend=0)
    is_wetter_from_rain = (rain_mm > 0) & (states.compute_state_indices() > state_indices)
    return [
        ReportedState(
            report=report,
            surface_state=select_surface_state(states, -1, index),
            is_closed=ReportTag.CLOSED in report.tags,
            is_superseded=bool(is_wetter_from_rain[:, index].any()),
        )
        for index, report in enumerate(reports)
    ]
