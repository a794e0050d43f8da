from fastapi import APIRouter
from sqlalchemy import select

from enxuto.dependencies import SessionDependency
from enxuto.estimates.models import Estimate
from enxuto.estimates.schemas import EstimateResponse
from enxuto.spots.models import Spot, SpotStatus

router = APIRouter(tags=["estimates"])


@router.get("/estimates")
def list_estimates(session: SessionDependency) -> list[EstimateResponse]:
    query = select(Estimate.response_json).join(Spot).where(Spot.status == SpotStatus.ACTIVE)
    return [EstimateResponse.model_validate_json(row) for row in session.scalars(query)]
