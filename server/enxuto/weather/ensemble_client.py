"""Fetches and parses ensemble members from a server that speaks the Open-Meteo protocol."""

import re
from datetime import UTC, datetime, timedelta
from typing import Annotated

import numpy as np
from numpy.typing import NDArray
from pydantic import BaseModel, ConfigDict, Field, HttpUrl, NaiveDatetime, TypeAdapter

from enxuto.drying.model import KMH_PER_M_S
from enxuto.providers.http import ProviderError, fetch_body, join_url, parse_json
from enxuto.weather.series import (
    ENSEMBLE_POINTS,
    HOUR,
    VALID_RANGES,
    Ensemble,
    WeatherVariables,
    floor_time,
)

MODELS = (
    "ecmwf_ifs025_ensemble",
    "ecmwf_aifs025_ensemble",
    "dwd_icon_eu_eps",
    "ncep_gefs025",
    "ukmo_global_ensemble_20km",
)
# In the order of the fields of WeatherVariables.
API_VARIABLES = (
    "precipitation",
    "temperature_2m",
    "relative_humidity_2m",
    "wind_speed_10m",
    "shortwave_radiation",
)
# Past hours are the last fallback for the replay. The horizon does not affect a request's cost.
PAST_HOURS = 24
FORECAST_HOURS = 72
TIMEOUT_SECONDS = 60.0
MAX_BODY_BYTES = 16_000_000

# The suffix, such as `_member01_ncep_gefs025`, identifies a member. Both its parts are optional.
SERIES_KEY_PATTERN = re.compile(f"(?P<variable>{'|'.join(API_VARIABLES)})(?P<suffix>_.+|)")


class HourlySeries(BaseModel):
    model_config = ConfigDict(extra="allow")
    __pydantic_extra__: dict[str, list[float | None]]

    time: list[Annotated[NaiveDatetime, Field(ge="2000-01-01T00:00", le="3000-01-01T00:00")]]


class LocationResponse(BaseModel):
    utc_offset_seconds: int = Field(default=0, gt=-86_400, lt=86_400)
    hourly_units: dict[str, str] = {}
    hourly: HourlySeries


RESPONSE_ADAPTER = TypeAdapter(list[LocationResponse])


def fetch_ensemble(base_url: HttpUrl) -> Ensemble:
    body = fetch_body(
        join_url(base_url, "v1/ensemble"),
        params={
            "latitude": ",".join(str(point.lat) for point in ENSEMBLE_POINTS),
            "longitude": ",".join(str(point.lon) for point in ENSEMBLE_POINTS),
            "models": ",".join(MODELS),
            "hourly": ",".join(API_VARIABLES),
            "past_hours": PAST_HOURS,
            "forecast_hours": FORECAST_HOURS,
            "wind_speed_unit": "ms",
        },
        timeout_seconds=TIMEOUT_SECONDS,
        max_body_bytes=MAX_BODY_BYTES,
    )
    return parse_ensemble(body)


def parse_ensemble(body: bytes) -> Ensemble:
    locations = parse_json(body, RESPONSE_ADAPTER)
    if len(locations) != len(ENSEMBLE_POINTS):
        raise ProviderError(f"expected {len(ENSEMBLE_POINTS)} locations, got {len(locations)}")
    end_times = parse_end_times(locations[0])
    if any(parse_end_times(location) != end_times for location in locations):
        raise ProviderError("hourly.time differs between locations")

    members_by_point = [_parse_members(location) for location in locations]
    member_count = min(members.shape[1] for members in members_by_point)
    values = np.stack([members[:, :member_count] for members in members_by_point], axis=1)
    return Ensemble(end_times, WeatherVariables(*values))


def parse_end_times(location: LocationResponse) -> list[datetime]:
    utc_offset = timedelta(seconds=location.utc_offset_seconds)
    times = [time.replace(tzinfo=UTC) - utc_offset for time in location.hourly.time]
    if times != [floor_time(times[0], HOUR) + index * HOUR for index in range(len(times))]:
        raise ProviderError("hourly.time must list consecutive hours")
    return times


def _parse_members(location: LocationResponse) -> NDArray[np.float64]:
    """Return the members that have precipitation, with shape (variables, members, hours)."""
    members = [member for member in group_by_member(location) if np.isfinite(member[0]).any()]
    if not members:
        raise ProviderError("no member has precipitation")
    values = _fill_from_member_mean(np.stack(members, axis=1))
    for api_variable, variable_values in zip(API_VARIABLES, values, strict=True):
        if np.isnan(variable_values).all():
            raise ProviderError(f"no member has {api_variable}")
    return values


def group_by_member(location: LocationResponse) -> list[NDArray[np.float64]]:
    """Return one (variables, hours) array per member, clamped to VALID_RANGES."""
    shape = (len(API_VARIABLES), len(location.hourly.time))
    members: dict[str, NDArray[np.float64]] = {}
    for key, series in (location.hourly.model_extra or {}).items():
        match = SERIES_KEY_PATTERN.fullmatch(key)
        if match is None:
            continue
        if len(series) != shape[1]:
            raise ProviderError(f"{key!r} must have {shape[1]} values, got {len(series)}")
        values = np.array(series, dtype=np.float64)
        values[np.isinf(values)] = np.nan
        if location.hourly_units.get(key) == "km/h":
            values /= KMH_PER_M_S
        index = API_VARIABLES.index(match["variable"])
        member = members.setdefault(match["suffix"], np.full(shape, np.nan))
        member[index] = values.clip(*VALID_RANGES[WeatherVariables._fields[index]])
    return list(members.values())


def _fill_from_member_mean(values: NDArray[np.float64]) -> NDArray[np.float64]:
    member_mean = np.ma.masked_invalid(values).mean(axis=1, keepdims=True).filled(np.nan)
    return np.where(np.isnan(values), member_mean, values)
