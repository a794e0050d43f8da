from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from enxuto.errors import SpotNotFoundError
from enxuto.spots.models import Spot, SpotStatus


def list_active_spots(session: Session) -> Sequence[Spot]:
    query = select(Spot).where(Spot.status == SpotStatus.ACTIVE).order_by(Spot.name, Spot.id)
    return session.scalars(query).all()


def list_all_spots(session: Session) -> Sequence[Spot]:
    return session.scalars(select(Spot).order_by(Spot.name, Spot.id)).all()


def get_active_spot(session: Session, spot_id: UUID) -> Spot:
    spot = session.get(Spot, spot_id)
    if spot is None or spot.status != SpotStatus.ACTIVE:
        raise SpotNotFoundError(f"spotId {spot_id} is not an active spot", field="spotId")
    return spot
