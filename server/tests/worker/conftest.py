import subprocess
import sys

import pytest

from dev.background_server import serve_in_background
from dev.database import SERVER_DIRECTORY


@pytest.fixture
def command_environment(settings):
    """Environment variables for the test database, and providers that answer 404 to everything."""
    with serve_in_background() as origin:
        yield {
            "DATABASE_URL": settings.database_url,
            "ADMIN_SECRET": settings.admin_secret.get_secret_value(),
            "IPMA_STATIONS_URL": origin,
            "IPMA_RADAR_URL": origin,
            "ENSEMBLE_API_URL": origin,
            "TRANSLATION_API_URL": origin,
        }


@pytest.fixture
def start_command(command_environment, monkeypatch):
    """Return a function that starts `python -m enxuto COMMAND` with its log on a pipe."""
    for name, value in command_environment.items():
        monkeypatch.setenv(name, value)
    processes = []

    def start_process(command):
        arguments = [sys.executable, "-m", "enxuto", command]
        processes.append(
            subprocess.Popen(arguments, cwd=SERVER_DIRECTORY, stderr=subprocess.PIPE, text=True)
        )
        return processes[-1]

    yield start_process
    for process in processes:
        with process:
            process.kill()
