"""Reads an hourly weather series from a CSV file."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from itertools import pairwise
from pathlib import Path

import numpy as np
from pydantic import BaseModel, ConfigDict, Field

from enxuto.csv_table import CsvError, CsvRow, format_cell_error, read_csv_table
from enxuto.drying.inputs import FloatArray, Weather


class WeatherRecord(BaseModel):
    """The weather of the hour that ends at `time`. None is a missing value."""

    model_config = ConfigDict(allow_inf_nan=False)

    # Kept as text, so that output rows can be joined to the input on this column.
    time: str
    precipitation_mm: float | None = Field(ge=0, le=400)
    temperature_c: float | None = Field(ge=-60, le=60)
    relative_humidity_pct: float | None = Field(ge=0, le=100)
    wind_speed_kmh: float | None = Field(ge=0, le=400)
    shortwave_w_m2: float | None = Field(ge=0, le=1500)


def read_weather_records(path: Path) -> list[WeatherRecord]:
    """Return the rows of `path`, or raise CsvError unless they are valid, consecutive hours."""
    rows = read_csv_table(path, WeatherRecord)
    times = [_parse_time(row) for row in rows]
    for row, (previous_time, time) in zip(rows[1:], pairwise(times), strict=True):
        expected_time = previous_time + timedelta(hours=1)
        if time != expected_time:
            message = (
                f"rows must be consecutive hours: expected {expected_time.isoformat()},"
                f" got {row.record.time!r}"
            )
            raise CsvError(format_cell_error(row.number, "time", message))
    return [row.record for row in rows]


def build_hourly_weather(records: Sequence[WeatherRecord]) -> Weather:
    """Return a `(time,)` series. Missing precipitation is 0, and other gaps are interpolated."""
    return Weather(
        rain_rate_mm_h=np.nan_to_num(_get_column(records, "precipitation_mm")),
        temperature_c=_interpolate_gaps(_get_column(records, "temperature_c")),
        relative_humidity_pct=_interpolate_gaps(_get_column(records, "relative_humidity_pct")),
        wind_speed_kmh=_interpolate_gaps(_get_column(records, "wind_speed_kmh")),
        shortwave_w_m2=_interpolate_gaps(_get_column(records, "shortwave_w_m2")),
    )


def _parse_time(row: CsvRow[WeatherRecord]) -> datetime:
    """Parse an ISO 8601 time. A time without an offset is UTC."""
    try:
        time = datetime.fromisoformat(row.record.time)
    except ValueError:
        message = f"expected an ISO 8601 time such as 2027-01-31T15:00Z, got {row.record.time!r}"
        raise CsvError(format_cell_error(row.number, "time", message)) from None
    return time if time.tzinfo else time.replace(tzinfo=UTC)


def _get_column(records: Sequence[WeatherRecord], column: str) -> FloatArray:
    """Return the values of `column`, with NaN for each missing one."""
    values = np.array([getattr(record, column) for record in records], dtype=np.float64)
    if np.isnan(values).all():
        raise CsvError(f"column {column}: every cell is empty")
    return values


def _interpolate_gaps(values: FloatArray) -> FloatArray:
    known_indices = np.flatnonzero(~np.isnan(values))
    return np.interp(np.arange(len(values)), known_indices, values[known_indices])
