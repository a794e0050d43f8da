"""Fetches IPMA's radar index and frames."""

from contextlib import suppress
from datetime import UTC, datetime
from http import HTTPStatus

from PIL import Image
from pydantic import (
    BaseModel,
    Field,
    HttpUrl,
    JsonValue,
    NaiveDatetime,
    TypeAdapter,
    ValidationError,
)

from enxuto.providers.http import ProviderStatusError, fetch_body, join_url, parse_json
from enxuto.radar.decoding import InvalidFrameError, decode_frame
from enxuto.radar.grid import FRAME_INTERVAL
from enxuto.weather.series import floor_time


class IndexResponse(BaseModel):
    entries: list[JsonValue] = Field(alias="Portugal")


class IndexEntry(BaseModel):
    date: NaiveDatetime
    # A plain file name, because it becomes part of a URL.
    path: str = Field(pattern=r"^[A-Za-z0-9_.-]{1,100}\.png$")


INDEX_ADAPTER = TypeAdapter(IndexResponse)


def fetch_index(base_url: HttpUrl) -> dict[datetime, str]:
    return parse_index(fetch_body(join_url(base_url, "imgs-radar.json")))


def fetch_frame(base_url: HttpUrl, file_name: str) -> Image.Image:
    try:
        return decode_frame(fetch_body(join_url(base_url, f"por/{file_name}")))
    except ProviderStatusError as error:
        if error.status_code == HTTPStatus.NOT_FOUND:
            raise InvalidFrameError(str(error)) from error
        raise


def parse_index(body: bytes) -> dict[datetime, str]:
    """Return file names by frame time. Unpublished frames, whose path is null, are skipped."""
    file_names = {}
    for raw_entry in parse_json(body, INDEX_ADAPTER).entries:
        with suppress(ValidationError):
            entry = IndexEntry.model_validate(raw_entry)
            file_names[floor_time(entry.date.replace(tzinfo=UTC), FRAME_INTERVAL)] = entry.path
    return file_names
