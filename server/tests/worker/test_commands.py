import os
import signal
import subprocess
import sys
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from dev.database import (
    SERVER_DIRECTORY,
    create_database_if_missing,
    drop_database,
    get_database_url,
)
from enxuto.__main__ import cli
from enxuto.radar.models import RadarFrame
from enxuto.reports.models import Report
from enxuto.spots.models import Spot
from enxuto.suggestions.models import Suggestion
from tests.estimates.factories import find_estimate
from tests.factories import create_report, create_spot, create_suggestion
from tests.weather.factories import create_radar_frame
from tests.worker.polling import wait_until


@pytest.fixture
def run_command(command_environment):
    def invoke_command(command, **overrides):
        environment = command_environment | overrides
        return CliRunner().invoke(cli, command, env=environment, catch_exceptions=False)

    return invoke_command


@pytest.fixture(scope="module")
def unmigrated_database_url(engine):
    database_name = f"{engine.url.database}_unmigrated"
    create_database_if_missing(database_name)
    yield get_database_url(database_name)
    drop_database(database_name)


@pytest.mark.parametrize(
    "command",
    ["run-worker", "refresh-estimates", "calibrate-spots", "delete-expired", "import-spots a.csv"],
)
def test_command_asks_for_missing_migrations(run_command, unmigrated_database_url, command):
    result = run_command(command, DATABASE_URL=unmigrated_database_url)

    [line] = result.output.splitlines()
    assert result.exit_code == 1
    assert line.endswith(": run `alembic upgrade head`.")


def test_api_with_several_processes_stops_on_an_invalid_setting(command_environment):
    command = "-m uvicorn enxuto.main:create_app --factory --workers 2 --port 0"

    result = subprocess.run(
        [sys.executable, *command.split()],
        cwd=SERVER_DIRECTORY,
        env=os.environ | command_environment | {"ADMIN_SECRET": "short"},
        capture_output=True,
        text=True,
        timeout=60,
    )

    assert "\nADMIN_SECRET is invalid: " in result.stderr


def test_refresh_estimates_stores_an_estimate(session, run_command):
    spot = create_spot(session)
    create_report(session, spot, state="damp")

    run_command("refresh-estimates")

    assert find_estimate(session, spot.id).state == "damp"


def test_calibrate_spots_stores_the_fitted_factor(session, run_command):
    create_spot(session, drying_factor=1.7)

    run_command("calibrate-spots")

    assert session.scalar(select(Spot.drying_factor)) == 1.0


@pytest.mark.parametrize("column", [Report.id, RadarFrame.time, Suggestion.device_hash], ids=str)
def test_delete_expired_commits_each_kind_of_cleanup(session, run_command, column):
    expired_time = datetime.now(UTC) - timedelta(days=31)
    create_report(session, create_spot(session), observed_at=expired_time)
    create_radar_frame(session, expired_time)
    create_suggestion(session, created_at=expired_time)

    run_command("delete-expired")

    assert session.scalar(select(column)) is None


@pytest.mark.parametrize("command", ["refresh-estimates", "calibrate-spots", "delete-expired"])
def test_job_succeeds_on_an_empty_database(session, run_command, command):
    assert run_command(command).exit_code == 0


@pytest.mark.parametrize("command", ["calibrate-spots", "delete-expired"])
def test_database_job_needs_no_other_setting(session, run_command, command):
    assert run_command(command, ADMIN_SECRET=None, ENSEMBLE_API_URL=None).exit_code == 0


@pytest.mark.parametrize("signal_number", [signal.SIGINT, signal.SIGTERM])
def test_running_worker_exits_cleanly_on_a_signal(session, start_command, signal_number):
    spot = create_spot(session)
    process = start_command("run-worker")
    wait_until(lambda: find_estimate(session, spot.id))

    process.send_signal(signal_number)

    assert process.wait() == 0
