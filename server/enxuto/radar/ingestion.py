"""Downloads the radar frames that are not yet stored."""

import logging
from datetime import UTC, datetime, timedelta

from pydantic import HttpUrl
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from enxuto.providers.http import ProviderError
from enxuto.radar.client import fetch_frame, fetch_index
from enxuto.radar.decoding import InvalidFrameError
from enxuto.radar.models import RadarFrame
from enxuto.radar.overlay import ANIMATION_PERIOD
from enxuto.radar.storage import store_frame, store_overlay

logger = logging.getLogger(__name__)

# Estimates wait for ingestion, so a slow backfill is spread over several runs.
MAX_RUN_DURATION = timedelta(seconds=60)


def ingest_radar(session: Session, base_url: HttpUrl, now: datetime) -> datetime:
    """Store missing frames, newest first, committing each. Return the time of the next poll."""
    file_names = fetch_index(base_url)
    failure_reason = "imgs-radar.json lists none"
    for time in _list_missing_times(session, {time for time in file_names if time <= now}):
        if datetime.now(UTC) - now > MAX_RUN_DURATION:
            break
        try:
            frame = fetch_frame(base_url, file_names[time])
        except InvalidFrameError as error:
            logger.warning("Skipping radar frame %s: %s", file_names[time], error)
            failure_reason = str(error)
            continue
        store_frame(session, time, frame)
        if now - time <= ANIMATION_PERIOD:
            store_overlay(session, time, frame)
        session.commit()

    newest_time = session.scalar(select(func.max(RadarFrame.time)))
    if newest_time is None or now - newest_time > ANIMATION_PERIOD:
        raise ProviderError(f"no frame within {ANIMATION_PERIOD}: {failure_reason}")
    return now


def _list_missing_times(session: Session, times: set[datetime]) -> list[datetime]:
    """Return those of `times` that have no stored frame, newest first."""
    if not times:
        return []
    stored_times = session.scalars(select(RadarFrame.time).where(RadarFrame.time >= min(times)))
    return sorted(times.difference(stored_times), reverse=True)
