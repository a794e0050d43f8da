from fastapi import status

from enxuto.admin.guard import create_admin_router
from enxuto.dependencies import SessionDependency
from enxuto.errors import NotFoundError, describe_errors
from enxuto.guards.inputs import IdPath
from enxuto.reports import moderation
from enxuto.reports.schemas import FlaggedReportResponse
from enxuto.translations.models import Language

router = create_admin_router()


@router.get("/flagged-reports")
def list_flagged_reports(
    session: SessionDependency, lang: Language | None = None
) -> list[FlaggedReportResponse]:
    """List the most flagged reports, highest `flagCount` first."""
    return moderation.load_flagged_reports(session, lang)


@router.delete(
    "/reports/{id}/flags",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(NotFoundError),
)
def dismiss_report_flags(report_id: IdPath, session: SessionDependency) -> None:
    moderation.delete_flags(session, report_id)


@router.delete(
    "/reports/{id}",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(NotFoundError),
)
def delete_report(report_id: IdPath, session: SessionDependency) -> None:
    """Delete a report with its photos and translations, and recompute its spot's estimate."""
    moderation.delete_report(session, report_id)
