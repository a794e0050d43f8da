"""Creates and edits spots, and stores their estimates in the same transaction."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from enxuto.errors import SpotNotFoundError
from enxuto.estimates.service import recompute_estimates
from enxuto.spots.models import Spot, SpotStatus
from enxuto.spots.schemas import SpotCreateRequest, SpotFields

# A change of these fields invalidates the estimate. That of a hidden spot is never refreshed.
ESTIMATE_INPUT_FIELDS = {"lat", "lon", "surface", "covered", "status"}


def insert_spots(session: Session, fields_by_id: Mapping[UUID, SpotFields]) -> Sequence[Spot]:
    """Insert and return the spots whose id is new. The caller commits."""
    if not fields_by_id:
        return []
    spots = session.scalars(
        insert(Spot).on_conflict_do_nothing().returning(Spot),
        [dict(fields) | {"id": spot_id} for spot_id, fields in fields_by_id.items()],
    ).all()
    recompute_estimates(session, [spot.id for spot in spots])
    return spots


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
    changes = {name: value for name, value in fields if getattr(spot, name) != value}
    for name, value in changes.items():
        setattr(spot, name, value)
    if spot.status == SpotStatus.ACTIVE and changes.keys() & ESTIMATE_INPUT_FIELDS:
        recompute_estimates(session, [spot.id])
    session.commit()
    return spot
