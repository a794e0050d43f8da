"""Reads reports with their photos and translation, in two queries for any number of rows."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, and_, select, tuple_
from sqlalchemy.orm import Session, selectinload

from enxuto.photos.schemas import PhotoResponse
from enxuto.reports.models import Report, ReportTag
from enxuto.reports.schemas import ReportPage, ReportResponse
from enxuto.translations.models import Language, Translation
from enxuto.weather.series import UNIX_EPOCH

PAGE_SIZE = 20

# The last report's observation time in Unix microseconds, then its id. Empty for the first page.
CURSOR_PATTERN = r"^([0-9]{1,17}_[0-9a-f]{32})?$"


def _encode_cursor(report: ReportResponse) -> str:
    return f"{(report.observed_at - UNIX_EPOCH) // timedelta(microseconds=1)}_{report.id.hex}"


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, report_id = cursor.split("_")
    return UNIX_EPOCH + timedelta(microseconds=int(microseconds)), UUID(report_id)


def select_translated_reports(language: Language | None) -> Select[Report, str]:
    is_translation = and_(Translation.report_id == Report.id, Translation.lang == language)
    return (
        select(Report, Translation.text)
        .outerjoin(Translation, is_translation)
        .options(selectinload(Report.photos))
    )


def build_report_response(report: Report, translated_note: str | None) -> ReportResponse:
    return ReportResponse(
        id=report.id,
        spot_id=report.spot_id,
        state=report.state,
        tags=[ReportTag(tag) for tag in report.tags],
        note=report.note,
        note_lang=report.note_lang,
        translated_note=None if translated_note == report.note else translated_note,
        observed_at=report.observed_at,
        created_at=report.created_at,
        photos=[PhotoResponse.model_validate(photo) for photo in report.photos],
    )


def load_report(session: Session, report_id: UUID) -> ReportResponse:
    query = select_translated_reports(language=None).where(Report.id == report_id)
    return build_report_response(*session.execute(query).one())


def load_report_page(
    session: Session, spot_id: UUID, language: Language | None, cursor: str | None
) -> ReportPage:
    query = (
        select_translated_reports(language)
        .where(Report.spot_id == spot_id)
        .order_by(Report.observed_at.desc(), Report.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        query = query.where(tuple_(Report.observed_at, Report.id) < _decode_cursor(cursor))
    rows = session.execute(query).all()
    items = [build_report_response(*row) for row in rows[:PAGE_SIZE]]
    next_cursor = _encode_cursor(items[-1]) if len(rows) > PAGE_SIZE else None
    return ReportPage(items=items, next_cursor=next_cursor)
