"""Runs `python -m dev` as a subprocess."""

import json
import os
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager, suppress

import httpx
import pytest
from sqlalchemy import func, select

from dev.__main__ import ADMIN_SECRET_PATH, open_listener, prepare_database, set_default_variables
from dev.database import SERVER_DIRECTORY, drop_database, get_database_url
from dev.weather.reset import WEATHER_SETTINGS
from enxuto.database import create_database_engine
from enxuto.weather.models import EnsembleForecast

DEFAULTED_VARIABLES = [*WEATHER_SETTINGS, "TRANSLATION_API_URL", "ADMIN_SECRET"]


@contextmanager
def start_dev_server(*arguments, **variables):
    """Yield the process and the API's origin."""
    environment = os.environ | dict.fromkeys(DEFAULTED_VARIABLES, "") | {"API_PORT": "0"}
    with subprocess.Popen(
        [sys.executable, "-m", "dev", *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment | variables,
        stdout=subprocess.PIPE,
        text=True,
    ) as process:
        try:
            api_line = next(line for line in process.stdout if line.startswith("API: "))
            yield process, api_line.split()[1]
        finally:
            process.kill()


@pytest.fixture(scope="module")
def api_client():
    database_name = f"enxuto_test_e2e_{os.getpid()}"
    with (
        start_dev_server("--test-database", database_name) as (_, origin),
        httpx.Client(base_url=origin, timeout=30) as client,
    ):
        yield client
    drop_database(database_name)


@pytest.fixture
def missing_database_url():
    database_name = f"enxuto_test_dev_{os.getpid()}"
    yield get_database_url(database_name)
    drop_database(database_name)


def test_estimates_exist_as_soon_as_the_api_answers(api_client):
    assert len(api_client.get("/estimates").json()) == 50


def test_development_admin_secret_is_accepted(api_client):
    secret = json.loads(ADMIN_SECRET_PATH.read_text())["adminSecret"]

    response = api_client.get("/admin/suggestions", headers={"Authorization": f"Bearer {secret}"})

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:8081", True), ("http://localhost.test", False)]
)
def test_cors_allows_only_local_origins(api_client, origin, is_allowed):
    response = api_client.get("/spots", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed


def test_cors_exposes_the_headers_that_the_app_reads(api_client):
    response = api_client.get("/spots", headers={"Origin": "http://127.0.0.1:8081"})

    assert response.headers["Access-Control-Expose-Headers"] == "ETag, Retry-After"


def test_sigterm_stops_the_api_worker_and_stand_ins(missing_database_url):
    with start_dev_server(DATABASE_URL=missing_database_url) as (process, origin):
        httpx.get(f"{origin}/health", timeout=30).raise_for_status()

        process.send_signal(signal.SIGTERM)

        assert process.wait(timeout=30) == 0


def test_repeated_sigint_does_not_abort_the_deletion_of_demo_weather(missing_database_url):
    with start_dev_server(DATABASE_URL=missing_database_url) as (process, origin):
        httpx.get(f"{origin}/health", timeout=30).raise_for_status()

        while process.poll() is None:
            process.send_signal(signal.SIGINT)
            with suppress(subprocess.TimeoutExpired):
                process.wait(timeout=0.002)

    engine = create_database_engine(missing_database_url)
    with engine.connect() as connection:
        row_count = connection.scalar(select(func.count()).select_from(EnsembleForecast))
    engine.dispose()
    assert row_count == 0


def test_variable_that_is_set_is_not_pointed_at_the_stand_in(monkeypatch):
    for name in DEFAULTED_VARIABLES:
        monkeypatch.setenv(name, "")
    monkeypatch.setenv("IPMA_RADAR_URL", "https://radar.test/")

    set_default_variables("https://stand-in.test")

    assert os.environ["IPMA_RADAR_URL"] == "https://radar.test/"


def test_port_in_use_exits_with_one_line():
    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        pytest.raises(SystemExit, match=r"\ACannot listen on [^\n]+API_PORT[^\n]+\Z"),
    ):
        open_listener(*listener.getsockname())


def test_development_database_is_refused_as_the_test_database(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", get_database_url("enxuto_test_protected"))

    with pytest.raises(SystemExit, match="would drop enxuto_test_protected"):
        prepare_database("enxuto_test_protected", should_import_spots=False)
