"""How long each kind of data is stored, and the cleanup that enforces it."""

from datetime import datetime, timedelta

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from enxuto.photos.models import Photo, PhotoFile
from enxuto.radar.models import RadarFrame, RadarOverlay
from enxuto.reports.models import Report, ReportFlag
from enxuto.suggestions.models import Suggestion
from enxuto.weather.models import StationReading

REPORT_RETENTION = timedelta(days=30)
# A queued report can arrive 24 h after its observation and is still checked against the interval.
DEVICE_HASH_RETENTION = timedelta(hours=25)
WEATHER_RETENTION = timedelta(days=30)
# Longer than the hour that the API lists, so that a list held by the app stays valid.
OVERLAY_RETENTION = timedelta(hours=3)


def delete_expired_data(session: Session, now: datetime) -> None:
    """Delete the data whose retention has ended at `now`, and commit."""
    for statement in (
        delete(Report).where(Report.observed_at <= now - REPORT_RETENTION),
        delete(PhotoFile).where(PhotoFile.photo_id == Photo.id, Photo.expires_at <= now),
        delete(StationReading).where(StationReading.end_time < now - WEATHER_RETENTION),
        delete(RadarOverlay).where(RadarOverlay.time < now - OVERLAY_RETENTION),
        delete(RadarFrame).where(RadarFrame.time < now - WEATHER_RETENTION),
    ):
        session.execute(statement)
    _erase_device_hashes(session, now)
    session.commit()


def _erase_device_hashes(session: Session, now: datetime) -> None:
    for model, timestamp in (
        (Report, Report.observed_at),
        (ReportFlag, ReportFlag.created_at),
        (Suggestion, Suggestion.created_at),
    ):
        session.execute(
            update(model)
            .where(model.device_hash.is_not(None), timestamp <= now - DEVICE_HASH_RETENTION)
            .values(device_hash=None)
        )
