"""Runs the provider clients and the model job on recorded IPMA responses."""

from datetime import datetime, timedelta

import pytest

from dev.database import LAUNCH_SPOTS_PATH
from enxuto.spots.csv_import import import_spots
from enxuto.spots.queries import list_active_spots
from enxuto.weather.series import HOUR, list_interval_ends
from enxuto.worker import run_refresh_job
from tests.estimates.factories import find_estimate

# No station readings were recorded on the days of the radar frames.
SYNTHETIC_READING = {"precAcumulada": 0, "temperatura": 19, "humidade": 85, "intensidadeVento": 3}
SYNTHETIC_READINGS = dict.fromkeys(
    ["1200535", "6215360", "1210765", "1210773", "1210766", "1210770"], SYNTHETIC_READING
)


@pytest.fixture
def run_job(session, session_factory, settings, respx_mock, recordings_directory, time_machine):
    """Return a function that runs the job and returns the launch spots' estimates by short name."""
    import_spots(session, LAUNCH_SPOTS_PATH)
    stations = (recordings_directory / "ipma" / "stations.json").read_bytes()
    respx_mock.get("https://stations.test/stations.json").respond(content=stations)

    def run_job_at(now):
        respx_mock.route().respond(503)
        time_machine.move_to(now, tick=False)
        run_refresh_job(session_factory, settings)
        spots = list_active_spots(session)
        return {spot.name_short: find_estimate(session, spot.id) for spot in spots}

    return run_job_at


@pytest.fixture
def replay_observations(run_job, respx_mock, recordings_directory):
    def replay_file(file_time, now):
        content = (recordings_directory / "ipma" / f"observations-{file_time}.json").read_bytes()
        respx_mock.get("https://stations.test/observations.json").respond(content=content)
        return run_job(datetime.fromisoformat(now))

    return replay_file


@pytest.fixture
def replay_radar(run_job, respx_mock, recordings_directory):
    def replay_day(day):
        entries = []
        for path in sorted((recordings_directory / "radar").glob(f"pcr-{day}T*.png")):
            frame_time = datetime.strptime(f"{path.stem}Z", "pcr-%Y-%m-%dT%H%M%z")
            entries.append({"date": f"{frame_time:%Y-%m-%d %H:%M}", "path": path.name})
            respx_mock.get(f"https://radar.test/por/{path.name}").respond(content=path.read_bytes())
        respx_mock.get("https://radar.test/imgs-radar.json").respond(json={"Portugal": entries})

        now = frame_time + timedelta(minutes=10)
        end_times = list_interval_ends(now - 24 * HOUR, now - timedelta(minutes=35), HOUR)
        respx_mock.get("https://stations.test/observations.json").respond(
            json={f"{time:%Y-%m-%dT%H:%M}": SYNTHETIC_READINGS for time in end_times}
        )
        return run_job(now)

    return replay_day


def list_names_in_states(estimates, *states):
    return [name for name, estimate in estimates.items() if estimate.state in states]


def test_rain_of_18_november_2026_wets_all_but_the_covered_spot(replay_observations):
    estimates = replay_observations("2026-11-19T00", now="2026-11-18T19:00Z")

    assert list_names_in_states(estimates, "dry", "unknown") == ["Campolide"]


def test_rain_of_18_november_2026_soaks_central_lisbon(replay_observations):
    estimate = replay_observations("2026-11-19T00", now="2026-11-18T19:00Z")["Figueira"]

    assert estimate.state == "soaked"


def test_central_lisbon_is_still_damp_after_midnight_on_19_november_2026(replay_observations):
    estimate = replay_observations("2026-11-19T00", now="2026-11-19T00:40Z")["Figueira"]

    # The nearest gauge logged 8.2 mm. Others supply 0.5 mm for the hours in which it sent -99.
    assert (estimate.state, estimate.last_rain.amount_mm) == ("damp", 8.7)


def test_all_spots_have_dried_by_the_afternoon_of_19_november_2026(replay_observations):
    estimates = replay_observations("2026-11-19T17", now="2026-11-19T15:40Z")

    assert len(list_names_in_states(estimates, "dry")) == 50


def test_all_spots_are_dry_on_a_july_2022_afternoon(replay_observations):
    estimates = replay_observations("2022-07-28T23", now="2022-07-28T16:40Z")

    assert len(list_names_in_states(estimates, "dry")) == 50


def test_radar_band_of_29_september_2026_wets_the_open_air_spots_under_it(replay_radar):
    estimates = replay_radar("2026-09-29")

    # Campolide is covered, and the band has not yet reached the other two, in the south-east.
    assert sorted(list_names_in_states(estimates, "dry", "unknown")) == [
        "Campolide",
        "Fernão Ferro",
        "Qta. Conde",
    ]


@pytest.mark.parametrize(
    "day",
    [
        pytest.param("2026-09-10", id="clutter"),
        pytest.param("2026-09-18", id="coastline"),
        pytest.param("2026-09-06", id="RGBA frame with a border"),
    ],
)
def test_radar_artefact_wets_no_spot(replay_radar, day):
    estimates = replay_radar(day).values()

    assert [(estimate.state, estimate.last_rain) for estimate in estimates] == [("dry", None)] * 50
