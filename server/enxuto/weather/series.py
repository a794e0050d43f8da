"""Hourly weather as NumPy arrays. NaN is a missing value."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from enxuto.geography import Position

HOUR = timedelta(hours=1)
UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)

ENSEMBLE_POINTS = (
    Position(38.71, -9.42),
    Position(38.71, -9.30),
    Position(38.74, -9.15),
    Position(38.62, -9.10),
    Position(38.70, -8.97),
    Position(38.55, -8.90),
)

# The lowest and highest physically plausible hourly value of each variable.
VALID_RANGES = {
    "precipitation_mm": (0.0, 200.0),
    "temperature_c": (-30.0, 55.0),
    "humidity_percent": (1.0, 100.0),
    "wind_speed_m_s": (0.0, 75.0),
    "radiation_w_m2": (0.0, 1200.0),
}


class WeatherVariables(NamedTuple):
    """Arrays of one shape, whose last axis is the hour."""

    precipitation_mm: NDArray[np.float64]
    temperature_c: NDArray[np.float64]
    humidity_percent: NDArray[np.float64]
    wind_speed_m_s: NDArray[np.float64]
    radiation_w_m2: NDArray[np.float64]


@dataclass(frozen=True)
class StationSeries:
    """`variables` have shape (stations, hours); index i covers the hour before `end_times[i]`."""

    positions: list[Position]
    end_times: list[datetime]
    variables: WeatherVariables


@dataclass(frozen=True)
class Ensemble:
    """`variables` have shape (ENSEMBLE_POINTS, members, hours), for consecutive hours.

    Precipitation and radiation at index i cover the hour before `end_times[i]`; the other
    variables are the values at that instant. A value is NaN only if it is NaN in every member.
    """

    end_times: list[datetime]
    variables: WeatherVariables


def floor_time(time: datetime, interval: timedelta) -> datetime:
    return UNIX_EPOCH + (time - UNIX_EPOCH) // interval * interval


def list_interval_ends(start: datetime, end: datetime, interval: timedelta) -> list[datetime]:
    """Return the multiples of `interval` that are after `start` and not after `end`."""
    first_end = floor_time(start, interval) + interval
    return [first_end + index * interval for index in range((end - first_end) // interval + 1)]
