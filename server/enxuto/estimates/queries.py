"""Reads the stored estimates of active spots, as they apply at a given time."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, case, func, select
from sqlalchemy.orm import Session

from enxuto.estimates.computation import SpotEstimates
from enxuto.estimates.models import Estimate
from enxuto.estimates.schemas import EstimateResponse
from enxuto.response_cache import aggregate_version
from enxuto.spots.models import Spot, SpotStatus

IS_REPORT_FRESH = Estimate.report_expires_at > bindparam("now")

JSON_QUERY = (
    select(case((IS_REPORT_FRESH, Estimate.reported_json), else_=Estimate.modelled_json))
    .join_from(Estimate, Spot)
    .where(Spot.status == SpotStatus.ACTIVE)
)
VERSION_QUERY = JSON_QUERY.with_only_columns(
    aggregate_version(func.concat(Estimate.revision, IS_REPORT_FRESH), order_by=Estimate.spot_id)
)


def load_estimates_version(session: Session, now: datetime) -> str:
    """Return a value that changes whenever the result of `load_estimates_json` does."""
    return session.scalars(VERSION_QUERY, {"now": now}).one()


def load_estimates_json(session: Session, now: datetime, spot_ids: Collection[UUID] = ()) -> bytes:
    """Return a JSON array of the estimates of `spot_ids`, or of all spots if it is empty."""
    # Neighbouring spots share their weather values, so this order compresses best.
    query = JSON_QUERY.order_by(Spot.area, Spot.lon, Spot.id)
    if spot_ids:
        query = query.where(Spot.id.in_(spot_ids))
    return f"[{','.join(session.scalars(query, {'now': now}))}]".encode()


def find_spot_estimates(session: Session, spot_id: UUID) -> SpotEstimates | None:
    """Return the spot's estimates with and without its report, or None if it has none yet."""
    row = session.get(Estimate, spot_id)
    if row is None:
        return None
    parse_estimate = EstimateResponse.model_validate_json
    return SpotEstimates(
        modelled=parse_estimate(row.modelled_json),
        reported=parse_estimate(row.reported_json) if row.reported_json else None,
    )
