"""The demo weather in the format of Open-Meteo's Ensemble API."""

from datetime import datetime
from typing import Literal

import numpy as np
from pydantic import BaseModel, JsonValue

from dev.weather.scenario import Perturbation, compute_hourly_weather
from enxuto.weather.series import HOUR, floor_time

MEMBER_COUNTS = {
    "ecmwf_ifs025_ensemble": 51,
    "ecmwf_aifs025_ensemble": 51,
    "dwd_icon_eu_eps": 40,
    "ncep_gefs025": 31,
    "ukmo_global_ensemble_20km": 18,
}
# Each API variable's field in WeatherVariables, and its unit.
VARIABLES = {
    "precipitation": ("precipitation_mm", "mm"),
    "temperature_2m": ("temperature_c", "°C"),
    "relative_humidity_2m": ("humidity_percent", "%"),
    "wind_speed_10m": ("wind_speed_m_s", "m/s"),
    "shortwave_radiation": ("radiation_w_m2", "W/m²"),
}
UNAVAILABLE_VARIABLES = {("dwd_icon_eu_eps", "relative_humidity_2m")}


class EnsembleQuery(BaseModel):
    latitude: str
    longitude: str
    models: str
    hourly: str
    past_hours: int
    forecast_hours: int
    wind_speed_unit: Literal["ms"]


def build_ensemble(query: EnsembleQuery, start_time: datetime, now: datetime) -> JsonValue:
    points = zip(query.latitude.split(","), query.longitude.split(","), strict=True)
    return [
        build_location(query, float(lat), float(lon), start_time, now)
        | ({"location_id": index} if index else {})
        for index, (lat, lon) in enumerate(points)
    ]


def build_location(
    query: EnsembleQuery, lat: float, lon: float, start_time: datetime, now: datetime
) -> dict[str, JsonValue]:
    hour_offsets = range(-query.past_hours, query.forecast_hours)
    end_times = [floor_time(now, HOUR) + offset * HOUR for offset in hour_offsets]
    models = query.models.split(",")
    members = [(model, number) for model in models for number in range(MEMBER_COUNTS[model])]
    weather = compute_hourly_weather(
        np.array(lat),
        np.array(lon),
        np.array([(end_time - start_time) / HOUR for end_time in end_times]),
        start_time,
        Perturbation(*np.random.default_rng(seed=1).normal(size=(3, len(members), 1))),
    )

    units: dict[str, JsonValue] = {"time": "iso8601"}
    hourly: dict[str, JsonValue] = {"time": [f"{time:%Y-%m-%dT%H:%M}" for time in end_times]}
    for variable in query.hourly.split(","):
        field, unit = VARIABLES[variable]
        member_values = getattr(weather, field).round(1).tolist()
        for (model, number), values in zip(members, member_values, strict=True):
            key = f"{variable}_member{number:02}_{model}" if number else f"{variable}_{model}"
            is_available = (model, variable) not in UNAVAILABLE_VARIABLES
            units[key] = unit if is_available else "undefined"
            hourly[key] = values if is_available else [None for _ in values]
    return {
        "latitude": lat,
        "longitude": lon,
        "generationtime_ms": 1.0,
        "utc_offset_seconds": 0,
        "timezone": "GMT",
        "timezone_abbreviation": "GMT",
        "elevation": 40.0,
        "hourly_units": units,
        "hourly": hourly,
    }
