"""Reads stored station readings and ensemble members."""

from datetime import datetime
from io import BytesIO

import numpy as np
from sqlalchemy import select
from sqlalchemy.orm import Session

from enxuto.geography import Position
from enxuto.weather.models import EnsembleForecast, Station, StationReading
from enxuto.weather.series import (
    HOUR,
    Ensemble,
    StationSeries,
    WeatherVariables,
    list_interval_ends,
)


def load_station_series(session: Session, start: datetime, end: datetime) -> StationSeries:
    """Return all stations' readings for each hour that ends after `start` and not after `end`."""
    columns = [getattr(StationReading, name) for name in WeatherVariables._fields]
    readings = session.execute(
        select(StationReading.station_id, StationReading.end_time, *columns).where(
            StationReading.end_time > start, StationReading.end_time <= end
        )
    ).all()
    # Stations are read second, so a concurrent ingestion cannot leave a reading without one.
    stations = session.scalars(select(Station).order_by(Station.id)).all()

    end_times = list_interval_ends(start, end, HOUR)
    station_indices = {station.id: index for index, station in enumerate(stations)}
    hour_indices = {end_time: index for index, end_time in enumerate(end_times)}
    values = np.full((len(columns), len(stations), len(end_times)), np.nan)
    for station_id, end_time, *reading in readings:
        # NumPy converts None to NaN.
        values[:, station_indices[station_id], hour_indices[end_time]] = reading
    positions = [Position(station.lat, station.lon) for station in stations]
    return StationSeries(positions, end_times, WeatherVariables(*values))


def load_ensemble(session: Session) -> Ensemble | None:
    """Return the latest ensemble, however old, or None if none was ever stored."""
    query = select(EnsembleForecast).order_by(EnsembleForecast.fetched_at.desc()).limit(1)
    forecast = session.scalar(query)
    if forecast is None:
        return None
    values = np.load(BytesIO(forecast.values_npy)).astype(np.float64)
    end_times = [forecast.first_end_time + index * HOUR for index in range(values.shape[-1])]
    return Ensemble(end_times, WeatherVariables(*values))
