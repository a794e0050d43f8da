"""Runs the real clients and the real model on the weather stand-in."""

from collections import Counter
from datetime import UTC, datetime, timedelta
from functools import cache

import pytest
from pydantic import HttpUrl

from dev.__main__ import SCENARIO_RESTART_MINUTES
from dev.background_server import serve_in_background
from dev.database import LAUNCH_SPOTS_PATH
from dev.weather.radar import list_frames, render_frame
from dev.weather.reset import WEATHER_SETTINGS, delete_demo_weather
from dev.weather.stand_in import WeatherStandIn
from enxuto.radar.decoding import decode_frame, extract_rates
from enxuto.radar.grid import GRID_WINDOW
from enxuto.spots.csv_import import import_spots
from enxuto.weather.queries import load_ensemble
from enxuto.worker import run_refresh_job
from tests.weather.factories import create_ensemble, create_radar_frame
from tests.weather.responses import NOON


@pytest.fixture(scope="module")
def stand_in():
    return WeatherStandIn()


@pytest.fixture(scope="module")
def demo_settings(settings, stand_in):
    with serve_in_background(stand_in.router) as origin:
        urls = {name.lower(): HttpUrl(origin) for name in WEATHER_SETTINGS}
        yield settings.model_copy(update=urls)


@pytest.fixture
def run_scenario(stand_in, demo_settings, session_factory, session, client, time_machine):
    """Return a function that starts the scenario and returns the launch spots' estimates."""
    import_spots(session, LAUNCH_SPOTS_PATH)

    def compute_estimates(start_time, elapsed_minutes=0):
        time_machine.move_to(start_time, tick=False)
        stand_in.restart_scenario()
        time_machine.shift(timedelta(minutes=elapsed_minutes))
        run_refresh_job(session_factory, demo_settings)
        return client.get("/estimates").json()

    return compute_estimates


@cache
def compute_radar_rates(time_since_start):
    return extract_rates(decode_frame(render_frame(time_since_start)), GRID_WINDOW)


def store_initial_frames(session, start_time):
    """Store the published frames, which are equal for all start times and slow to ingest."""
    file_names = list_frames(start_time)
    for time, file_name in file_names.items():
        if file_name:
            create_radar_frame(session, time, compute_radar_rates(time - max(file_names)))


def assert_states_are_mixed(estimates):
    counts = Counter(estimate["state"] for estimate in estimates)
    assert set(counts) == {"dry", "damp", "puddles", "soaked"}
    assert min(counts["dry"], counts["damp"]) >= 8
    assert len({estimate["dryAt"] for estimate in estimates}) >= 4


@pytest.mark.parametrize("hour", range(24))
def test_states_are_mixed_at_any_start_time(run_scenario, session, hour):
    start_time = datetime(2027, 7, 10, hour, minute=hour * 17 % 60, tzinfo=UTC)
    store_initial_frames(session, start_time)

    assert_states_are_mixed(run_scenario(start_time))


def test_states_are_still_mixed_when_the_restart_is_due(run_scenario):
    assert_states_are_mixed(run_scenario(NOON, SCENARIO_RESTART_MINUTES))


def test_restarted_scenario_keeps_no_data_of_the_previous_one(run_scenario, session_factory):
    expected_estimates = run_scenario(NOON)
    delete_demo_weather(session_factory, WEATHER_SETTINGS)
    run_scenario(NOON - timedelta(hours=1))

    delete_demo_weather(session_factory, WEATHER_SETTINGS)

    assert run_scenario(NOON) == expected_estimates


def test_data_of_a_live_provider_is_not_deleted(session_factory, session):
    create_ensemble(session, NOON)

    delete_demo_weather(session_factory, ["IPMA_STATIONS_URL", "IPMA_RADAR_URL"])

    assert load_ensemble(session) is not None


def test_forecast_uses_191_members(run_scenario):
    assert {estimate["memberCount"] for estimate in run_scenario(NOON)} == {191}


def test_spots_dry_before_a_shower_wets_all_but_the_covered_one(run_scenario):
    estimates = run_scenario(NOON)

    assert [
        sum(estimate["hourly"][index]["state"] == "dry" for estimate in estimates)
        for index in (8, 13)
    ] == [50, 1]
