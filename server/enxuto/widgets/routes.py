from datetime import UTC, datetime
from uuid import UUID

from fastapi import APIRouter, Request, Response

from enxuto.dependencies import SessionFactoryDependency
from enxuto.errors import SpotNotFoundError, describe_errors
from enxuto.estimates.queries import find_spot_estimates
from enxuto.response_cache import JsonBody
from enxuto.spots.queries import get_active_spot
from enxuto.widgets.queries import find_latest_photo
from enxuto.widgets.schemas import WidgetTimeline
from enxuto.widgets.timeline import build_entries

router = APIRouter(tags=["widgets"])


@router.get(
    "/spots/{id}/widget-timeline",
    response_model=WidgetTimeline,
    responses=describe_errors(SpotNotFoundError),
)
def get_widget_timeline(
    id: UUID, request: Request, session_factory: SessionFactoryDependency
) -> Response:
    with session_factory() as session:
        spot = get_active_spot(session, id)
        estimates = find_spot_estimates(session, id)
        now = datetime.now(UTC)
        photo = find_latest_photo(session, id, now)
    timeline = WidgetTimeline(
        name=spot.name,
        name_short=spot.name_short,
        photo=photo.thumbnail if photo else None,
        entries=build_entries(estimates, photo, now),
    )
    return JsonBody(timeline.model_dump_json().encode()).create_response(request)
