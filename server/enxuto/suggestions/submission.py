"""Stores suggestions, within the rate limits."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from enxuto.database import acquire_advisory_lock
from enxuto.errors import RateLimitedError
from enxuto.guards.rate_limit import RateLimiter
from enxuto.suggestions.models import Suggestion, SuggestionStatus
from enxuto.suggestions.schemas import SuggestionRequest

MAX_SUGGESTIONS_PER_DEVICE = 10
DEVICE_WINDOW = timedelta(hours=24)
# A client can change its device hash at will, so the address has a limit too.
MAX_SUGGESTIONS_PER_ADDRESS = 60
ADDRESS_WINDOW = timedelta(hours=1)


def create_suggestion_limiter() -> RateLimiter:
    return RateLimiter(MAX_SUGGESTIONS_PER_ADDRESS, ADDRESS_WINDOW)


def submit_suggestion(
    session: Session,
    request: SuggestionRequest,
    device_hash: str,
    address_key: str,
    address_limiter: RateLimiter,
) -> tuple[Suggestion, bool]:
    """Return the suggestion and whether it is new.

    A retry is exempt from the limits. It may carry corrections, so it updates a pending suggestion.
    """
    # Concurrent requests with the same device hash or id wait here until the first commits.
    acquire_advisory_lock(session, f"suggestion-device:{device_hash}")
    acquire_advisory_lock(session, f"suggestion:{request.id}")

    suggestion = session.get(Suggestion, request.id, with_for_update=True)
    is_new = suggestion is None
    if suggestion is None:
        _check_device_limit(session, device_hash)
        address_limiter.count_event(address_key)
        suggestion = Suggestion(device_hash=device_hash, status=SuggestionStatus.PENDING)
        session.add(suggestion)
    if suggestion.status == SuggestionStatus.PENDING:
        for name, value in request:
            setattr(suggestion, name, value)
        suggestion.note = request.note or None
    session.commit()
    return suggestion, is_new


def _check_device_limit(session: Session, device_hash: str) -> None:
    window_start = datetime.now(UTC) - DEVICE_WINDOW
    creation_times = session.scalars(
        select(Suggestion.created_at).where(
            Suggestion.device_hash == device_hash, Suggestion.created_at > window_start
        )
    ).all()
    if len(creation_times) >= MAX_SUGGESTIONS_PER_DEVICE:
        raise RateLimitedError(
            f"at most {MAX_SUGGESTIONS_PER_DEVICE} suggestions per device are allowed "
            f"in {DEVICE_WINDOW // timedelta(hours=1)} hours",
            retry_after=min(creation_times) - window_start,
        )
