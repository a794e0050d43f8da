"""Retention of reports, photo files and device hashes."""

from datetime import datetime, timedelta

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from enxuto.photos.models import Photo, PhotoFile
from enxuto.reports.models import Report, ReportFlag

REPORT_RETENTION = timedelta(days=30)
# A queued report can arrive 24 h after its observation and is still checked against the interval.
DEVICE_HASH_RETENTION = timedelta(hours=25)


def delete_expired_report_data(session: Session, now: datetime) -> None:
    """Delete the data whose retention has ended at `now`. The caller commits."""
    session.execute(delete(Report).where(Report.observed_at <= now - REPORT_RETENTION))
    for model, timestamp in ((Report, Report.observed_at), (ReportFlag, ReportFlag.created_at)):
        session.execute(
            update(model)
            .where(model.device_hash.is_not(None), timestamp <= now - DEVICE_HASH_RETENTION)
            .values(device_hash=None)
        )
    session.execute(
        delete(PhotoFile).where(PhotoFile.photo_id == Photo.id, Photo.expires_at <= now)
    )
