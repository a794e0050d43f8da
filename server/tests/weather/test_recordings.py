"""Runs the clients on responses recorded from the real providers."""

import gzip
import json
from datetime import UTC, datetime

import numpy as np
import pytest
from numpy.testing import assert_array_equal

from enxuto.geography import Position
from enxuto.providers.http import ProviderError
from enxuto.radar.models import RadarOverlay
from enxuto.radar.queries import load_radar_series
from enxuto.weather.ensemble_client import (
    LocationResponse,
    group_by_member,
    parse_end_times,
    parse_ensemble,
)
from enxuto.weather.ingestion import ingest_weather
from enxuto.weather.queries import load_station_series
from enxuto.weather.series import HOUR

LISBON = Position(38.7191, -9.1497)


@pytest.fixture
def ingest_frame(providers, recordings_directory, session_factory, settings, time_machine):
    """Return a function that ingests one recorded frame and returns its time."""

    def run_ingestion(file_name):
        time = datetime.strptime(file_name, "pcr-%Y-%m-%dT%H%M.png").replace(tzinfo=UTC)
        entry = {"date": f"{time:%Y-%m-%d %H:%M}", "path": file_name}
        providers["radar"].respond(json={"Portugal": [entry]})
        providers["frame"].respond(
            content=(recordings_directory / "radar" / file_name).read_bytes()
        )
        time_machine.move_to(time)
        ingest_weather(session_factory, settings)
        return time

    return run_ingestion


@pytest.mark.parametrize(
    ("hour", "expected_mm"),
    [("2026-11-19T00", [np.nan] * 17 + [5.1, 2.5, 0.6, 0, 0, 0, 0]), ("2022-07-28T23", [0] * 24)],
)
def test_hourly_rain_in_central_lisbon(
    providers, recordings_directory, session_factory, session, settings, hour, expected_mm
):
    directory = recordings_directory / "ipma"
    providers["station_list"].respond(content=(directory / "stations.json").read_bytes())
    providers["stations"].respond(content=(directory / f"observations-{hour}.json").read_bytes())
    end = datetime.fromisoformat(f"{hour}:00Z")

    ingest_weather(session_factory, settings)

    series = load_station_series(session, end - 24 * HOUR, end)
    index = np.abs(np.subtract(series.positions, LISBON)).sum(axis=1).argmin()
    assert_array_equal(series.variables.precipitation_mm[index], expected_mm)


@pytest.mark.parametrize(
    ("file_name", "expected_mm_h"),
    [
        ("pcr-2026-09-29T1835.png", 1.375),
        ("pcr-2026-09-06T2240.png", 0.0),
        ("pcr-2026-09-18T1005.png", 0.0),
    ],
    ids=["rain band", "RGBA frame", "coastline only"],
)
def test_radar_rate_in_central_lisbon(ingest_frame, session, file_name, expected_mm_h):
    time = ingest_frame(file_name)

    assert load_radar_series(session, [LISBON], time - HOUR, time).rates_mm_h[-1] == expected_mm_h


@pytest.mark.parametrize(
    ("file_name", "has_rain"),
    [
        ("pcr-2026-09-29T1835.png", True),
        ("pcr-2026-09-10T0435.png", False),
        ("pcr-2026-09-18T1005.png", False),
    ],
    ids=["rain band", "clutter", "coastline only"],
)
def test_overlay_shows_only_rain(ingest_frame, session, file_name, has_rain):
    time = ingest_frame(file_name)

    assert session.get(RadarOverlay, time).has_rain == has_rain


def load_location(recordings_directory, file_name):
    body = (recordings_directory / "open-meteo" / file_name).read_bytes()
    return LocationResponse.model_validate_json(body)


@pytest.mark.parametrize(
    ("file_name", "member_count"),
    [
        ("ensemble-three-models-precipitation.json", 122),
        ("ensemble-two-models.json", 91),
        ("ensemble-one-model.json", 21),
        ("ensemble-one-model-rain.json", 51),
        ("forecast-models-one-covering.json", 1),
    ],
)
def test_ensemble_keys_are_grouped_into_members(recordings_directory, file_name, member_count):
    assert len(group_by_member(load_location(recordings_directory, file_name))) == member_count


def test_local_ensemble_times_are_converted_to_utc(recordings_directory):
    location = load_location(recordings_directory, "ensemble-three-models-precipitation.json")

    assert parse_end_times(location)[0] == datetime(2026, 11, 10, 3, tzinfo=UTC)


def test_locations_without_humidity_are_rejected(recordings_directory):
    path = recordings_directory / "open-meteo" / "ensemble-multi-location-ukmo.json.gz"
    locations = json.loads(gzip.decompress(path.read_bytes()))[:6]

    with pytest.raises(ProviderError, match="no member has relative_humidity_2m"):
        parse_ensemble(json.dumps(locations).encode())


def test_body_with_a_bare_nan_is_rejected(recordings_directory):
    with pytest.raises(ProviderError, match="Invalid JSON"):
        parse_ensemble((recordings_directory / "open-meteo" / "invalid-json-nan.txt").read_bytes())
