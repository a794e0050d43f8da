from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from enxuto.database import Base


class Station(Base):
    __tablename__ = "stations"

    # IPMA's `idEstacao`.
    id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    name: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    # When stations.json last included the station.
    listed_at: Mapped[datetime]


class StationReading(Base):
    """A station's values for the hour that ends at `end_time`. NULL is a missing value."""

    __tablename__ = "station_readings"

    end_time: Mapped[datetime] = mapped_column(primary_key=True)
    station_id: Mapped[int] = mapped_column(
        ForeignKey("stations.id", ondelete="CASCADE"), primary_key=True
    )
    precipitation_mm: Mapped[float | None]
    temperature_c: Mapped[float | None]
    humidity_percent: Mapped[float | None]
    wind_speed_m_s: Mapped[float | None]
    radiation_w_m2: Mapped[float | None]


class EnsembleForecast(Base):
    """The members of one ensemble request. A new row replaces the previous one."""

    __tablename__ = "ensemble_forecasts"

    fetched_at: Mapped[datetime] = mapped_column(primary_key=True)
    first_end_time: Mapped[datetime]
    # A float32 array in the .npy format, with shape (variables, points, members, hours).
    values_npy: Mapped[bytes]
