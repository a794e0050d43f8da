"""The background jobs and their schedule."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from enum import StrEnum

from apscheduler.schedulers.background import BackgroundScheduler

from enxuto.calibration.service import calibrate_spots
from enxuto.database import SessionFactory, acquire_advisory_lock
from enxuto.estimates.service import refresh_estimates
from enxuto.geography import LISBON_TIME_ZONE
from enxuto.retention import delete_expired_data
from enxuto.settings import Settings
from enxuto.translations.jobs import retry_translations
from enxuto.weather.ingestion import ingest_weather

logger = logging.getLogger(__name__)


class JobLock(StrEnum):
    """Keys of PostgreSQL advisory locks."""

    REFRESH = "job:refresh"
    CLEANUP = "job:cleanup"
    CALIBRATION = "job:calibration"


@contextmanager
def hold_job_lock(session_factory: SessionFactory, lock: JobLock) -> Iterator[None]:
    """Wait until no other process runs the job. PostgreSQL releases the lock of a killed one."""
    with session_factory() as session:
        acquire_advisory_lock(session, lock.value)
        yield


def run_refresh_job(session_factory: SessionFactory, settings: Settings) -> None:
    with hold_job_lock(session_factory, JobLock.REFRESH), session_factory() as session:
        try:
            ingest_weather(session_factory, settings)
        finally:
            # Estimates must become unknown if ingestion keeps failing, whatever the exception.
            logger.info("Refreshed %d estimates", refresh_estimates(session))


def run_cleanup_job(session_factory: SessionFactory) -> None:
    with hold_job_lock(session_factory, JobLock.CLEANUP), session_factory() as session:
        delete_expired_data(session, datetime.now(UTC))
        logger.info("Deleted expired data")


def run_calibration_job(session_factory: SessionFactory) -> None:
    with hold_job_lock(session_factory, JobLock.CALIBRATION), session_factory() as session:
        logger.info("Changed %d drying factors", calibrate_spots(session))


def create_scheduler(session_factory: SessionFactory, settings: Settings) -> BackgroundScheduler:
    """Return a scheduler whose interval jobs also run as soon as the caller starts it."""
    scheduler = BackgroundScheduler(
        timezone=LISBON_TIME_ZONE,
        # An overdue job runs once, however late. By default it is skipped after one second.
        job_defaults={"coalesce": True, "misfire_grace_time": None},
    )
    now = datetime.now(UTC)
    scheduler.add_job(
        run_refresh_job, "interval", [session_factory, settings], minutes=5, next_run_time=now
    )
    scheduler.add_job(run_cleanup_job, "interval", [session_factory], minutes=15, next_run_time=now)
    scheduler.add_job(
        retry_translations, "interval", [session_factory, settings], seconds=15, next_run_time=now
    )
    # Clock changes skip or repeat the hour from 01:00, so 03:30 occurs exactly once a day.
    scheduler.add_job(run_calibration_job, "cron", [session_factory], hour=3, minute=30)
    return scheduler
