"""Recomputes and stores estimates. A writer holds the spot's row lock while it writes."""

from collections.abc import Collection, Sequence
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from enxuto.estimates.computation import compute_estimates
from enxuto.estimates.models import Estimate
from enxuto.estimates.parameters import list_positions
from enxuto.estimates.reported_state import REPORT_VALIDITY
from enxuto.estimates.sources import load_weather_sources
from enxuto.reports.models import Report
from enxuto.spots.models import Spot
from enxuto.spots.queries import list_active_spots

REPLAY_DURATION = timedelta(hours=24)

EstimateRow = dict[str, Any]


def recompute_estimates(session: Session, spot_ids: Collection[UUID]) -> None:
    """Store new estimates for `spot_ids` in the caller's transaction, without committing.

    Locking contract: this flushes the session, then locks the spots' rows in id order until the
    transaction ends, and only then reads its inputs. Concurrent calls for one spot therefore
    run in sequence, and the last one sees every committed report. The lock is FOR NO KEY UPDATE,
    which an UPDATE of the spot also takes and which inserting a report does not conflict with.

    To stay free of deadlocks, call it once with all spot ids, as the last step before the commit
    of a READ COMMITTED transaction that has locked no other spot.
    """
    query = (
        select(Spot)
        .where(Spot.id.in_(spot_ids))
        .order_by(Spot.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    _store_rows(session, _compute_rows(session, session.scalars(query).all()))


def refresh_estimates(session: Session) -> int:
    """Recompute every active spot, commit, and return the number of estimates stored.

    The computation holds no lock, and the write waits for none. It skips a spot that another
    transaction has locked or has recomputed meanwhile, because that one has newer inputs.
    """
    initial_revisions = _load_revisions(session)
    rows = _compute_rows(session, list_active_spots(session))

    lock_query = select(Spot.id).with_for_update(key_share=True, skip_locked=True)
    locked_ids = session.scalars(lock_query).all()
    revisions = _load_revisions(session)
    writable_ids = {
        spot_id
        for spot_id in locked_ids
        if revisions.get(spot_id) == initial_revisions.get(spot_id)
    }
    writable_rows = [row for row in rows if row["spot_id"] in writable_ids]
    _store_rows(session, writable_rows)
    session.commit()
    return len(writable_rows)


def _load_revisions(session: Session) -> dict[UUID, UUID]:
    return dict(session.execute(select(Estimate.spot_id, Estimate.revision)).all())


def _compute_rows(session: Session, spots: Sequence[Spot]) -> list[EstimateRow]:
    if not spots:
        return []
    now = datetime.now(UTC)
    fresh_reports = session.scalars(
        select(Report)
        .where(Report.spot_id.in_([spot.id for spot in spots]))
        .where(Report.observed_at > now - REPORT_VALIDITY)
        .order_by(Report.observed_at.desc(), Report.created_at.desc(), Report.id.desc())
    ).all()
    sources = load_weather_sources(session, list_positions(spots), REPLAY_DURATION, now)
    return [
        {
            "spot_id": estimates.modelled.spot_id,
            "revision": uuid4(),
            "modelled_json": estimates.modelled.model_dump_json(),
            "reported_json": estimates.reported and estimates.reported.model_dump_json(),
            "report_expires_at": estimates.reported and estimates.reported.report_expires_at,
        }
        for estimates in compute_estimates(spots, fresh_reports, sources)
    ]


def _store_rows(session: Session, rows: Sequence[EstimateRow]) -> None:
    if not rows:
        return
    statement = insert(Estimate).execution_options(render_nulls=True)
    updates = {name: statement.excluded[name] for name in rows[0] if name != "spot_id"}
    session.execute(statement.on_conflict_do_update(index_elements=["spot_id"], set_=updates), rows)
