"""Loads the stored weather that a model run or a calibration reads."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from enxuto.geography import Position
from enxuto.radar.queries import RadarSeries, load_radar_series
from enxuto.weather.models import EnsembleForecast
from enxuto.weather.queries import load_ensemble, load_station_series
from enxuto.weather.series import HOUR, Ensemble, StationSeries, floor_time


@dataclass(frozen=True)
class WeatherSources:
    """`stations` and `radar` cover whole hours, from `start` to the end of the hour of `now`."""

    positions: Sequence[Position]
    start: datetime
    now: datetime
    stations: StationSeries
    radar: RadarSeries
    ensemble: Ensemble | None
    ensemble_fetched_at: datetime | None


def load_weather_sources(
    session: Session, positions: Sequence[Position], duration: timedelta, now: datetime
) -> WeatherSources:
    """Load the current hour and the `duration` before it, which is a whole number of hours."""
    current_hour = floor_time(now, HOUR)
    start, end = current_hour - duration, current_hour + HOUR
    return WeatherSources(
        positions=positions,
        start=start,
        now=now,
        stations=load_station_series(session, start, end),
        radar=load_radar_series(session, positions, start, end),
        ensemble=load_ensemble(session),
        ensemble_fetched_at=session.scalar(select(func.max(EnsembleForecast.fetched_at))),
    )
