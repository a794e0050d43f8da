from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Form, Query, Request, Response, status

from enxuto import errors
from enxuto.dependencies import SessionDependency
from enxuto.guards.inputs import DeviceHashHeader, IdPath
from enxuto.reports.moderation import store_flag
from enxuto.reports.queries import CURSOR_PATTERN, load_report, load_report_page
from enxuto.reports.schemas import ReportForm, ReportPage, ReportResponse
from enxuto.reports.submission import store_report
from enxuto.reports.upload_route import UploadRoute
from enxuto.spots.queries import get_active_spot
from enxuto.translations.background import translate_new_note
from enxuto.translations.models import Language

router = APIRouter(tags=["reports"])
upload_router = APIRouter(tags=["reports"], route_class=UploadRoute)


@upload_router.post(
    "/reports",
    status_code=status.HTTP_201_CREATED,
    responses={
        status.HTTP_200_OK: {"model": ReportResponse, "description": "`id` was already stored."},
        **errors.describe_errors(
            errors.SpotNotFoundError,
            errors.BodyTooLargeError,
            errors.InvalidRequestError,
            errors.PhotoRejectedError,
            errors.ReportTooOldError,
            errors.ReportTooSoonError,
            errors.RateLimitedError,
        ),
    },
)
def create_report(
    form: Annotated[ReportForm, Form(media_type="multipart/form-data")],
    device_hash: DeviceHashHeader,
    request: Request,
    response: Response,
    background_tasks: BackgroundTasks,
    session: SessionDependency,
) -> ReportResponse:
    if not store_report(session, form, device_hash, request.state.received_at):
        response.status_code = status.HTTP_200_OK
    elif form.note:
        background_tasks.add_task(translate_new_note, request.app, form.id)
    return load_report(session, form.id)


@router.get("/spots/{id}/reports", responses=errors.describe_errors(errors.SpotNotFoundError))
def list_spot_reports(
    spot_id: IdPath,
    session: SessionDependency,
    lang: Language | None = None,
    cursor: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
) -> ReportPage:
    """List a spot's reports, newest observation first. `cursor` is a page's `nextCursor`."""
    return load_report_page(session, get_active_spot(session, spot_id).id, lang, cursor)


@router.post(
    "/reports/{id}/flags",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=errors.describe_errors(errors.NotFoundError, errors.RateLimitedError),
)
def flag_report(
    report_id: IdPath, device_hash: DeviceHashHeader, session: SessionDependency
) -> None:
    """Queue a report for the curator. A device's repeated flag counts once."""
    store_flag(session, report_id, device_hash)
