"""The production entry point in a subprocess, for behaviour that needs a real connection."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager

import httpx

from dev.database import SERVER_DIRECTORY

TIMEOUT_SECONDS = 60


@contextmanager
def run_live_server(settings, log_path):
    """Yield a client of a Uvicorn process. On exit, it has finished all requests and its log."""
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "ADMIN_SECRET": settings.admin_secret.get_secret_value(),
        "ENSEMBLE_API_URL": str(settings.ensemble_api_url),
        "TRANSLATION_API_URL": "",
    }
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log_file:
        command = f"-m uvicorn enxuto.main:create_app --factory --fd {listener.fileno()}"
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [sys.executable, *command.split()],
            cwd=SERVER_DIRECTORY,
            env=environment,
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=log_file,
        )
    try:
        with httpx.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
            client.get("/health")
            yield client
    finally:
        process.terminate()
        process.wait(TIMEOUT_SECONDS)
