"""Computes estimates from loaded spots, reports and weather, without database access."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from enxuto.estimates.current_state import CurrentState, compute_modelled_states
from enxuto.estimates.dry_windows import find_dry_windows
from enxuto.estimates.forecast import compute_forecasts, select_forecast_members
from enxuto.estimates.history import build_weather_history
from enxuto.estimates.reported_state import resolve_reports
from enxuto.estimates.schemas import EstimateResponse, HourlyForecast, SpotState, StateSource
from enxuto.estimates.sources import WeatherSources
from enxuto.reports.models import Report
from enxuto.spots.models import Spot


@dataclass(frozen=True)
class SpotEstimates:
    """`reported` applies until its report expires, and `modelled` from then on."""

    modelled: EstimateResponse
    reported: EstimateResponse | None


def compute_estimates(
    spots: Sequence[Spot], fresh_reports: Sequence[Report], sources: WeatherSources
) -> list[SpotEstimates]:
    """Return the estimates of `spots`, in order. `fresh_reports` is ordered newest first."""
    history = build_weather_history(sources)
    modelled_states = compute_modelled_states(spots, history, sources.now)
    reported_by_spot_id = resolve_reports(spots, fresh_reports, history, sources.now)
    reported_states = [
        current.apply_report(reported_by_spot_id[current.spot.id])
        for current in modelled_states
        if current.spot.id in reported_by_spot_id
    ]
    modelled = _build_responses(modelled_states, sources)
    reported = _build_responses(reported_states, sources)
    return [SpotEstimates(modelled[spot.id], reported.get(spot.id)) for spot in spots]


def _build_responses(
    current_states: Sequence[CurrentState], sources: WeatherSources
) -> dict[UUID, EstimateResponse]:
    responses = {
        current.spot.id: _build_response(current, sources, hourly=[], member_count=0)
        for current in current_states
    }
    # An unknown state has no depth to start from, so it gets no forecast.
    known_states = [current for current in current_states if current.state != SpotState.UNKNOWN]
    members = select_forecast_members(sources.ensemble, sources.now)
    if members is not None and known_states:
        member_count = members.precipitation_mm.shape[1]
        forecasts = compute_forecasts(known_states, members, sources.now)
        for current, hourly in zip(known_states, forecasts, strict=True):
            responses[current.spot.id] = _build_response(current, sources, hourly, member_count)
    return responses


def _build_response(
    current: CurrentState, sources: WeatherSources, hourly: list[HourlyForecast], member_count: int
) -> EstimateResponse:
    dry_windows = find_dry_windows(hourly)
    reported, winner = current.reported, current.winning_report
    return EstimateResponse(
        spot_id=current.spot.id,
        computed_at=sources.now,
        state=current.state,
        source=StateSource.REPORT if winner else StateSource.MODEL,
        dry_at=dry_windows[0].start if dry_windows else None,
        dry_windows=dry_windows,
        hourly=hourly,
        member_count=member_count,
        reported_at=winner.report.observed_at if winner else None,
        report_expires_at=reported.expires_at if reported else None,
        is_reported_closed=reported.is_closed if reported else False,
        last_rain=current.last_rain,
    )
