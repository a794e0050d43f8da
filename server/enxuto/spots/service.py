"""Creates and edits spots."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from enxuto.errors import SpotNotFoundError
from enxuto.spots.models import Spot
from enxuto.spots.schemas import SpotCreateRequest, SpotFields


def insert_spots(session: Session, fields_by_id: Mapping[UUID, SpotFields]) -> Sequence[Spot]:
    """Insert and return the spots whose id is new. The caller commits."""
    if not fields_by_id:
        return []
    return session.scalars(
        insert(Spot).on_conflict_do_nothing().returning(Spot),
        [dict(fields) | {"id": spot_id} for spot_id, fields in fields_by_id.items()],
    ).all()


def create_spot(session: Session, request: SpotCreateRequest) -> tuple[Spot, bool]:
    """Return the spot and whether it is new. A retry may carry corrections, so it is an update."""
    new_spots = insert_spots(session, {request.id: request})
    if not new_spots:
        return update_spot(session, request.id, request), False
    session.commit()
    return new_spots[0], True


def update_spot(session: Session, spot_id: UUID, fields: SpotFields) -> Spot:
    spot = session.get(Spot, spot_id, with_for_update={"key_share": True})
    if spot is None:
        raise SpotNotFoundError(f"id {spot_id} is not a spot", field="id")
    for name, value in fields:
        setattr(spot, name, value)
    session.commit()
    return spot
