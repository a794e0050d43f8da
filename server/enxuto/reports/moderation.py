"""Flags on reports and the curator's decisions about them."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from enxuto.errors import NotFoundError
from enxuto.estimates.service import recompute_estimates
from enxuto.reports.models import Report, ReportFlag
from enxuto.reports.queries import build_report_response, select_translated_reports
from enxuto.reports.schemas import FlaggedReportResponse
from enxuto.spots.models import Spot
from enxuto.translations.models import Language

MAX_FLAGGED_REPORT_COUNT = 100


def _lock_report(session: Session, report_id: UUID) -> Report:
    report = session.get(Report, report_id, with_for_update=True)
    if report is None:
        raise NotFoundError(f"report {report_id} does not exist", field="id")
    return report


def store_flag(session: Session, report_id: UUID, device_hash: str) -> None:
    _lock_report(session, report_id)
    statement = insert(ReportFlag).values(report_id=report_id, device_hash=device_hash)
    session.execute(statement.on_conflict_do_nothing())
    session.commit()


def load_flagged_reports(
    session: Session, language: Language | None
) -> list[FlaggedReportResponse]:
    flags = (
        select(ReportFlag.report_id, func.count().label("flag_count"))
        .group_by(ReportFlag.report_id)
        .subquery()
    )
    query = (
        select_translated_reports(language)
        .add_columns(Spot.name, flags.c.flag_count)
        .join(flags, flags.c.report_id == Report.id)
        .join(Spot, Spot.id == Report.spot_id)
        .order_by(flags.c.flag_count.desc(), Report.observed_at.desc(), Report.id)
        .limit(MAX_FLAGGED_REPORT_COUNT)
    )
    return [
        FlaggedReportResponse(
            **dict(build_report_response(report, translated_note)),
            spot_name=spot_name,
            flag_count=flag_count,
        )
        for report, translated_note, spot_name, flag_count in session.execute(query)
    ]


def delete_flags(session: Session, report_id: UUID) -> None:
    _lock_report(session, report_id)
    session.execute(delete(ReportFlag).where(ReportFlag.report_id == report_id))
    session.commit()


def delete_report(session: Session, report_id: UUID) -> None:
    report = _lock_report(session, report_id)
    session.delete(report)
    recompute_estimates(session, [report.spot_id])
    session.commit()
