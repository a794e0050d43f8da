from collections.abc import Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Text, func, select
from sqlalchemy.orm import Session

from enxuto.errors import SpotNotFoundError
from enxuto.response_cache import aggregate_version
from enxuto.spots.models import Spot, SpotStatus
from enxuto.spots.schemas import SpotResponse


def list_active_spots(session: Session) -> Sequence[Spot]:
    query = select(Spot).where(Spot.status == SpotStatus.ACTIVE).order_by(Spot.name, Spot.id)
    return session.scalars(query).all()


def load_spots_version(session: Session) -> str:
    """Return a value that changes whenever the result of `load_spots_json` does."""
    row_text = func.row(*Spot.__table__.columns).cast(Text)
    return session.scalars(select(aggregate_version(row_text, order_by=Spot.id))).one()


def load_spots_json(session: Session) -> bytes:
    adapter = TypeAdapter(list[SpotResponse])
    return adapter.dump_json(adapter.validate_python(list_active_spots(session)))


def list_all_spots(session: Session) -> Sequence[Spot]:
    return session.scalars(select(Spot).order_by(Spot.name, Spot.id)).all()


def get_active_spot(session: Session, spot_id: UUID) -> Spot:
    spot = session.get(Spot, spot_id)
    if spot is None or spot.status != SpotStatus.ACTIVE:
        raise SpotNotFoundError(f"spotId {spot_id} is not an active spot", field="spotId")
    return spot
