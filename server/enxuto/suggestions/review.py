"""The curator's review queue. A review is final, and repeating it changes nothing."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from enxuto.errors import NotFoundError, SuggestionAlreadyReviewedError
from enxuto.spots.models import Spot
from enxuto.spots.schemas import SpotFields
from enxuto.spots.service import insert_spots
from enxuto.suggestions.models import Suggestion, SuggestionStatus

MAX_LISTED_SUGGESTION_COUNT = 200


def list_pending_suggestions(session: Session) -> Sequence[Suggestion]:
    return session.scalars(
        select(Suggestion)
        .where(Suggestion.status == SuggestionStatus.PENDING)
        .order_by(Suggestion.created_at, Suggestion.id)
        .limit(MAX_LISTED_SUGGESTION_COUNT)
    ).all()


def approve_suggestion(session: Session, suggestion_id: UUID, fields: SpotFields) -> Spot:
    suggestion = _set_review_status(session, suggestion_id, SuggestionStatus.APPROVED)
    if suggestion.spot_id is not None:
        return session.get_one(Spot, suggestion.spot_id)
    [spot] = insert_spots(session, {uuid4(): fields})
    suggestion.spot_id = spot.id
    session.commit()
    return spot


def reject_suggestion(session: Session, suggestion_id: UUID) -> None:
    _set_review_status(session, suggestion_id, SuggestionStatus.REJECTED)
    session.commit()


def _set_review_status(
    session: Session, suggestion_id: UUID, status: SuggestionStatus
) -> Suggestion:
    """Set `status` under a row lock, which serialises concurrent reviews."""
    suggestion = session.get(Suggestion, suggestion_id, with_for_update=True)
    if suggestion is None:
        raise NotFoundError(f"id {suggestion_id} is not a suggestion", field="id")
    if suggestion.status not in (SuggestionStatus.PENDING, status):
        raise SuggestionAlreadyReviewedError(
            f"suggestion {suggestion_id} is already {suggestion.status}", field="id"
        )
    suggestion.status = status
    return suggestion
