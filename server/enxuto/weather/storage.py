"""Writes stations, readings and ensemble members. Each write is repeatable; the caller commits."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import datetime
from io import BytesIO

import numpy as np
from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from enxuto.weather.models import EnsembleForecast, Station, StationReading
from enxuto.weather.series import Ensemble, WeatherVariables


@dataclass(frozen=True)
class StationRecord:
    id: int
    name: str
    lat: float
    lon: float


@dataclass(frozen=True)
class ReadingRecord:
    station_id: int
    end_time: datetime
    precipitation_mm: float | None = None
    temperature_c: float | None = None
    humidity_percent: float | None = None
    wind_speed_m_s: float | None = None
    radiation_w_m2: float | None = None


def store_stations(session: Session, stations: Sequence[StationRecord], now: datetime) -> None:
    statement = insert(Station)
    updates = {name: statement.excluded[name] for name in ("name", "lat", "lon", "listed_at")}
    session.execute(
        statement.on_conflict_do_update(index_elements=[Station.id], set_=updates),
        [asdict(station) | {"listed_at": now} for station in stations],
    )


def store_readings(session: Session, readings: Sequence[ReadingRecord]) -> None:
    """Upsert `readings`. A revised value replaces the stored one; a missing value does not."""
    statement = insert(StationReading).execution_options(render_nulls=True)
    updates = {
        name: func.coalesce(statement.excluded[name], getattr(StationReading, name))
        for name in WeatherVariables._fields
    }
    session.execute(
        statement.on_conflict_do_update(index_elements=["end_time", "station_id"], set_=updates),
        [asdict(reading) for reading in readings],
    )


def store_ensemble(session: Session, ensemble: Ensemble, now: datetime) -> None:
    buffer = BytesIO()
    np.save(buffer, np.array(ensemble.variables, dtype=np.float32))
    session.execute(delete(EnsembleForecast))
    session.execute(
        insert(EnsembleForecast).values(
            fetched_at=now, first_end_time=ensemble.end_times[0], values_npy=buffer.getvalue()
        )
    )
