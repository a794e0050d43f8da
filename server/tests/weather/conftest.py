from datetime import timedelta

import pytest

from enxuto.weather.ingestion import ingest_weather
from tests.weather.responses import (
    NOW,
    build_ensemble,
    build_observations,
    build_palette_png,
    build_radar_index,
    build_station_feature,
)


@pytest.fixture
def providers(respx_mock, time_machine):
    """Freeze the clock at NOW and mock three healthy providers. Index the result by route name."""
    time_machine.move_to(NOW, tick=False)
    for name, url, document in [
        ("station_list", "https://stations.test/stations.json", [build_station_feature()]),
        ("stations", "https://stations.test/observations.json", build_observations()),
        ("radar", "https://radar.test/imgs-radar.json", build_radar_index("12:25")),
        ("ensemble", "https://ensemble.test/v1/ensemble", build_ensemble()),
    ]:
        respx_mock.get(url, name=name).respond(json=document)
    frame_route = respx_mock.get(url__startswith="https://radar.test/por/", name="frame")
    frame_route.respond(content=build_palette_png())
    return respx_mock


@pytest.fixture
def run_ingestion_after(providers, session_factory, settings, time_machine):
    """Return a function that runs the ingestion `minutes` after NOW."""

    def run_ingestion(minutes):
        time_machine.move_to(NOW + timedelta(minutes=minutes), tick=False)
        ingest_weather(session_factory, settings)

    return run_ingestion
