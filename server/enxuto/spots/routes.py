from fastapi import APIRouter, Request, Response, status

from enxuto.admin.guard import create_admin_router
from enxuto.dependencies import SessionDependency, SessionFactoryDependency
from enxuto.errors import SpotNotFoundError, describe_errors
from enxuto.guards.inputs import IdPath
from enxuto.response_cache import ResponseCache
from enxuto.spots import service
from enxuto.spots.queries import list_all_spots, load_spots_json, load_spots_version
from enxuto.spots.schemas import SpotCreateRequest, SpotResponse, SpotUpdateRequest

router = APIRouter(tags=["spots"])
admin_router = create_admin_router()


@router.get("/spots", response_model=list[SpotResponse])
async def list_spots(request: Request, session_factory: SessionFactoryDependency) -> Response:
    cache: ResponseCache = request.app.state.spots_cache
    body = await cache.load_body(session_factory, load_spots_version, load_spots_json)
    return body.create_response(request)


@admin_router.get("/spots")
def list_admin_spots(session: SessionDependency) -> list[SpotResponse]:
    """List every spot by name, including hidden ones."""
    return [SpotResponse.model_validate(spot) for spot in list_all_spots(session)]


@admin_router.post(
    "/spots",
    status_code=status.HTTP_201_CREATED,
    responses={status.HTTP_200_OK: {"model": SpotResponse, "description": "Repeated id"}},
)
def create_spot(
    body: SpotCreateRequest, response: Response, session: SessionDependency
) -> SpotResponse:
    """Create an active spot. A repeated `id` updates that spot's fields."""
    spot, is_new = service.create_spot(session, body)
    if not is_new:
        response.status_code = status.HTTP_200_OK
    return SpotResponse.model_validate(spot)


@admin_router.put("/spots/{id}", responses=describe_errors(SpotNotFoundError))
def update_spot(
    spot_id: IdPath, body: SpotUpdateRequest, session: SessionDependency
) -> SpotResponse:
    """Edit a spot. The status `rejected` hides it and `active` restores it."""
    return SpotResponse.model_validate(service.update_spot(session, spot_id, body))
