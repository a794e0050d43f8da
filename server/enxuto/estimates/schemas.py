from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from enxuto.schemas import Schema


class SpotState(StrEnum):
    """A ground state, or unknown when the weather data is insufficient."""

    DRY = "dry"
    DAMP = "damp"
    PUDDLES = "puddles"
    SOAKED = "soaked"
    UNKNOWN = "unknown"


class StateSource(StrEnum):
    REPORT = "report"
    MODEL = "model"


class HourlyForecast(Schema):
    hour: datetime
    state: SpotState = Field(description="The state at `hour`; in entry 0, the state now.")
    dry_chance: float = Field(description="Share of members that are dry, from 0 to 1.")
    rain_mm: float = Field(description="Member mean for the hour that starts at `hour`.")
    rain_chance: float = Field(description="Share of members with at least 0.1 mm in that hour.")
    temp_c: float
    wind_kmh: float


class DryWindow(Schema):
    start: datetime
    end: datetime | None = Field(description="The first wet hour; null if dry to the last entry.")


class LastRain(Schema):
    amount_mm: float
    ended_at: datetime | None = Field(description="Null while it is still raining.")


class EstimateResponse(Schema):
    spot_id: UUID
    computed_at: datetime
    state: SpotState
    source: StateSource
    dry_at: datetime | None = Field(description="Start of the first dry window, if there is one.")
    dry_windows: list[DryWindow]
    hourly: list[HourlyForecast] = Field(
        description="48 entries from the current hour; empty when the forecast is unavailable."
    )
    member_count: int = Field(description="Ensemble members used; 0 without a forecast.")
    reported_at: datetime | None = Field(description="Observation time of the winning report.")
    report_expires_at: datetime | None
    is_reported_closed: bool
    last_rain: LastRain | None = Field(description="The latest rain of the past 24 hours.")
