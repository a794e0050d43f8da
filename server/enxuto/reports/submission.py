"""Stores a report, its photos, its translation job and the spot's new estimate atomically."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from fastapi import UploadFile
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from enxuto.database import acquire_advisory_lock
from enxuto.errors import PhotoRejectedError, ReportTooOldError, ReportTooSoonError
from enxuto.estimates.service import recompute_estimates
from enxuto.photos.models import PHOTO_LIFETIME, Photo, PhotoFile
from enxuto.photos.processing import InvalidPhotoError, build_photo_file
from enxuto.reports.models import Report
from enxuto.reports.schemas import MAX_AGE_SECONDS, ReportForm
from enxuto.spots.queries import get_active_spot
from enxuto.translations.models import TranslationJob

MIN_REPORT_INTERVAL = timedelta(minutes=10)


def _compute_observation_time(age_seconds: float, received_at: datetime) -> datetime:
    if age_seconds > MAX_AGE_SECONDS:
        raise ReportTooOldError(
            f"ageSeconds must be at most {MAX_AGE_SECONDS}, got {age_seconds:g}", field="ageSeconds"
        )
    return received_at - timedelta(seconds=age_seconds)


def _check_report_interval(
    session: Session, form: ReportForm, device_hash: str, observed_at: datetime
) -> None:
    conflicting_time = session.scalar(
        select(func.max(Report.observed_at)).where(
            Report.spot_id == form.spot_id,
            Report.device_hash == device_hash,
            Report.id != form.id,
            Report.observed_at > observed_at - MIN_REPORT_INTERVAL,
            Report.observed_at < observed_at + MIN_REPORT_INTERVAL,
        )
    )
    if conflicting_time:
        raise ReportTooSoonError(
            f"a device's reports for spotId {form.spot_id} must be observed "
            f"at least {MIN_REPORT_INTERVAL.seconds} seconds apart",
            retry_after=conflicting_time + MIN_REPORT_INTERVAL - observed_at,
        )


def _build_photo_files(uploads: Sequence[UploadFile]) -> list[PhotoFile]:
    photo_files = []
    for index, upload in enumerate(uploads):
        try:
            photo_files.append(build_photo_file(upload.file.read()))
        except InvalidPhotoError as error:
            raise PhotoRejectedError(f"photos[{index}] {error}", field="photos") from error
    return photo_files


def _insert_report(
    session: Session, form: ReportForm, device_hash: str, observed_at: datetime
) -> Report | None:
    """Return the new row, or None if a concurrent request has stored `form.id`."""
    statement = insert(Report).values(
        id=form.id,
        spot_id=form.spot_id,
        state=form.state,
        tags=list(dict.fromkeys(tag.value for tag in form.tags)),
        note=form.note or None,
        note_lang=form.note_lang.value,
        device_hash=device_hash,
        observed_at=observed_at,
    )
    return session.scalar(statement.on_conflict_do_nothing().returning(Report))


def store_report(
    session: Session, form: ReportForm, device_hash: str, received_at: datetime
) -> bool:
    """Commit the report and return True, or return False if `form.id` is already stored."""
    if session.get(Report, form.id):
        return False
    observed_at = _compute_observation_time(form.age_seconds, received_at)
    get_active_spot(session, form.spot_id)
    # Photo processing is slow, so refuse early and return the connection to the pool first.
    _check_report_interval(session, form, device_hash, observed_at)
    session.rollback()
    photo_files = _build_photo_files(form.photos)

    # The lock serialises a device's requests across processes until the transaction ends.
    acquire_advisory_lock(session, f"report-device:{device_hash}")
    report = _insert_report(session, form, device_hash, observed_at)
    if report is None:
        return False
    _check_report_interval(session, form, device_hash, observed_at)
    expires_at = report.created_at + PHOTO_LIFETIME
    session.add_all(
        Photo(report_id=report.id, position=position, expires_at=expires_at, file=photo_file)
        for position, photo_file in enumerate(photo_files)
    )
    if report.note:
        session.add(TranslationJob(report_id=report.id, next_attempt_at=report.created_at))
    recompute_estimates(session, [report.spot_id])
    session.commit()
    return True
