"""Fetches and parses IPMA's station list and hourly observations."""

from collections.abc import Collection
from contextlib import suppress
from datetime import UTC, datetime

from pydantic import (
    AliasPath,
    BaseModel,
    Field,
    HttpUrl,
    JsonValue,
    NaiveDatetime,
    TypeAdapter,
    ValidationError,
)

from enxuto.geography import REGION, Bounds, Position
from enxuto.providers.http import ProviderError, fetch_body, join_url, parse_json
from enxuto.weather.series import HOUR, VALID_RANGES, floor_time
from enxuto.weather.storage import ReadingRecord, StationRecord

# At least 17 km, so that a spot on the region's edge has every station that can serve it.
MARGIN_DEGREES = 0.2
STATION_BOUNDS = Bounds(
    south=REGION.south - MARGIN_DEGREES,
    west=REGION.west - MARGIN_DEGREES,
    north=REGION.north + MARGIN_DEGREES,
    east=REGION.east + MARGIN_DEGREES,
)

# Each variable's field in a reading, and the divisor that converts it to the variable's unit.
READING_FIELDS = {
    "precipitation_mm": ("precAcumulada", 1.0),
    "temperature_c": ("temperatura", 1.0),
    "humidity_percent": ("humidade", 1.0),
    "wind_speed_m_s": ("intensidadeVento", 1.0),
    "radiation_w_m2": ("radiacao", 3.6),  # kJ/m² in one hour
}


class StationFeature(BaseModel):
    id: int = Field(validation_alias=AliasPath("properties", "idEstacao"), ge=0, lt=2**63)
    # PostgreSQL text cannot hold NUL.
    name: str = Field(
        validation_alias=AliasPath("properties", "localEstacao"), pattern=r"^[^\x00]*$"
    )
    lon: float = Field(validation_alias=AliasPath("geometry", "coordinates", 0))
    lat: float = Field(validation_alias=AliasPath("geometry", "coordinates", 1))


STATIONS_ADAPTER = TypeAdapter(list[JsonValue])
OBSERVATIONS_ADAPTER = TypeAdapter(dict[NaiveDatetime, dict[str, JsonValue] | None])


def fetch_stations(base_url: HttpUrl) -> list[StationRecord]:
    return parse_stations(fetch_body(join_url(base_url, "stations.json")))


def fetch_observations(
    base_url: HttpUrl, station_ids: Collection[int], now: datetime
) -> list[ReadingRecord]:
    return parse_observations(fetch_body(join_url(base_url, "observations.json")), station_ids, now)


def parse_stations(body: bytes) -> list[StationRecord]:
    """Return the stations in and around the region. A malformed feature is skipped."""
    stations = {}
    for entry in parse_json(body, STATIONS_ADAPTER):
        with suppress(ValidationError):
            feature = StationFeature.model_validate(entry)
            if STATION_BOUNDS.contains(Position(feature.lat, feature.lon)):
                stations[feature.id] = StationRecord(**feature.model_dump())
    if not stations:
        raise ProviderError("stations.json lists no station in the region")
    return list(stations.values())


def parse_observations(
    body: bytes, station_ids: Collection[int], now: datetime
) -> list[ReadingRecord]:
    """Return the readings of `station_ids` for whole hours up to `now`, oldest first."""
    readings = []
    for naive_time, entries in sorted(parse_json(body, OBSERVATIONS_ADAPTER).items()):
        end_time = naive_time.replace(tzinfo=UTC)
        if not entries or end_time > now or end_time != floor_time(end_time, HOUR):
            continue
        for station_id in sorted(station_ids):
            entry = entries.get(str(station_id))
            if isinstance(entry, dict):
                values = {variable: _parse_value(entry, variable) for variable in READING_FIELDS}
                readings.append(ReadingRecord(station_id, end_time, **values))
    if not readings:
        raise ProviderError("observations.json has no reading for the region's stations")
    return readings


def _parse_value(entry: dict[str, JsonValue], variable: str) -> float | None:
    """Return None for an absent or implausible value, which includes IPMA's sentinel -99."""
    field, divisor = READING_FIELDS[variable]
    minimum, maximum = VALID_RANGES[variable]
    value = entry.get(field)
    if isinstance(value, bool) or not isinstance(value, int | float):
        return None
    return value / divisor if minimum * divisor <= value <= maximum * divisor else None
