"""Polls each weather provider that is due and stores its data."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus

from pydantic import HttpUrl
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from enxuto.database import SessionFactory
from enxuto.providers.http import ProviderConnectError, ProviderError, ProviderStatusError
from enxuto.providers.models import Provider
from enxuto.providers.status import claim_poll, record_error, record_success, schedule_poll
from enxuto.radar.ingestion import ingest_radar
from enxuto.settings import Settings
from enxuto.weather.ensemble_client import fetch_ensemble
from enxuto.weather.models import Station
from enxuto.weather.series import HOUR
from enxuto.weather.station_client import fetch_observations, fetch_stations
from enxuto.weather.storage import store_ensemble, store_readings, store_stations

logger = logging.getLogger(__name__)

STATION_LIST_INTERVAL = timedelta(days=1)
# IPMA publishes an hour's readings about 35 minutes after the hour ends.
MIN_PUBLICATION_DELAY = timedelta(minutes=30)
MAX_RAIN_READING_AGE = timedelta(hours=3)

ENSEMBLE_INTERVAL = timedelta(hours=3)
# A truncated or timed-out response still costs 573 units. At most 16 such requests a day cost
# 9,168 units, within Open-Meteo's limits of 10,000 a day and 300,000 a month.
ENSEMBLE_RETRY_DELAY = timedelta(minutes=90)

DEFAULT_RATE_LIMIT_DELAY = timedelta(minutes=15)


@dataclass(frozen=True)
class Source:
    provider: Provider
    base_url: HttpUrl
    # Stores the provider's new data and returns the time of the next poll.
    ingest: Callable[[Session, HttpUrl, datetime], datetime]
    # The delay after a failed request that the provider may have charged for.
    retry_delay: timedelta = timedelta(0)


def ingest_weather(session_factory: SessionFactory, settings: Settings) -> None:
    """Poll every provider that is due, and commit. A ProviderError is recorded, not raised."""
    for source in (
        Source(Provider.STATIONS, settings.ipma_stations_url, _ingest_stations),
        Source(
            Provider.ENSEMBLE, settings.ensemble_api_url, _ingest_ensemble, ENSEMBLE_RETRY_DELAY
        ),
        Source(Provider.RADAR, settings.ipma_radar_url, ingest_radar),
    ):
        with session_factory() as session:
            _poll_source(session, source, datetime.now(UTC))


def _poll_source(session: Session, source: Source, now: datetime) -> None:
    # The claim is committed first, so the retry delay also holds if this process is killed.
    is_due = claim_poll(session, source.provider, now, now + source.retry_delay)
    session.commit()
    if not is_due:
        return
    try:
        next_poll_at = source.ingest(session, source.base_url, now)
    except ProviderError as error:
        logger.warning("Provider %s failed: %s", source.provider, error)
        record_error(session, source.provider, now, str(error))
        next_poll_at = now + _compute_retry_delay(source, error)
    else:
        record_success(session, source.provider, now)
    schedule_poll(session, source.provider, next_poll_at)
    session.commit()


def _compute_retry_delay(source: Source, error: ProviderError) -> timedelta:
    match error:
        case ProviderStatusError(status_code=HTTPStatus.TOO_MANY_REQUESTS):
            return error.retry_after or DEFAULT_RATE_LIMIT_DELAY
        case ProviderStatusError():
            return error.retry_after
        case ProviderConnectError():
            return timedelta(0)
        case _:
            return source.retry_delay


def _ingest_stations(session: Session, base_url: HttpUrl, now: datetime) -> datetime:
    _update_station_list(session, base_url, now)
    station_ids = session.scalars(select(Station.id)).all()
    session.commit()

    readings = fetch_observations(base_url, station_ids, now)
    store_readings(session, readings)
    rain_times = [reading.end_time for reading in readings if reading.precipitation_mm is not None]
    if not rain_times or now - max(rain_times) > MAX_RAIN_READING_AGE:
        raise ProviderError(f"observations.json has no rain value within {MAX_RAIN_READING_AGE}")
    return max(rain_times) + HOUR + MIN_PUBLICATION_DELAY


def _update_station_list(session: Session, base_url: HttpUrl, now: datetime) -> None:
    """Fetch the list once a day. If that fails, the stored list stays in use."""
    listed_at = session.scalar(select(func.max(Station.listed_at)))
    if listed_at is not None and now - listed_at < STATION_LIST_INTERVAL:
        return
    try:
        store_stations(session, fetch_stations(base_url), now)
    except ProviderError as error:
        if listed_at is None:
            raise
        logger.warning("Keeping the stored station list: %s", error)


def _ingest_ensemble(session: Session, base_url: HttpUrl, now: datetime) -> datetime:
    store_ensemble(session, fetch_ensemble(base_url), now)
    return now + ENSEMBLE_INTERVAL
