"""The commands that run the worker, or one of its jobs once."""

import signal
from threading import Event

import typer

from enxuto import worker
from enxuto.database import (
    connect_to_database,
)
from enxuto.settings import DatabaseSettings, Settings, load_settings

cli = typer.Typer()


@cli.command()
def run_worker() -> None:
    """Run all jobs on their schedule, until SIGINT or SIGTERM."""
    settings = load_settings(Settings)
    scheduler = worker.create_scheduler(connect_to_database(settings.database_url), settings)
    stop_event = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_event.set())
    scheduler.start()
    stop_event.wait()
    scheduler.shutdown()


@cli.command()
def refresh_estimates() -> None:
    """Fetch new weather and recompute every estimate."""
    settings = load_settings(Settings)
    worker.run_refresh_job(connect_to_database(settings.database_url), settings)


@cli.command()
def calibrate_spots() -> None:
    """Refit each spot's drying factor to its reports of the past 30 days."""
    worker.run_calibration_job(connect_to_database(load_settings(DatabaseSettings).database_url))


@cli.command("delete-expired")
def delete_expired_data() -> None:
    """Delete expired photos, reports, device hashes and weather."""
    worker.run_cleanup_job(connect_to_database(load_settings(DatabaseSettings).database_url))
