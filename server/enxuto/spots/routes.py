from fastapi import APIRouter

from enxuto.dependencies import SessionDependency
from enxuto.spots.queries import list_active_spots
from enxuto.spots.schemas import SpotResponse

router = APIRouter(tags=["spots"])


@router.get("/spots")
def list_spots(session: SessionDependency) -> list[SpotResponse]:
    return [SpotResponse.model_validate(spot) for spot in list_active_spots(session)]
