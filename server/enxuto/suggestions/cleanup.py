from datetime import datetime

from sqlalchemy import update
from sqlalchemy.orm import Session

from enxuto.reports.cleanup import DEVICE_HASH_RETENTION
from enxuto.suggestions.models import Suggestion


def erase_suggestion_device_hashes(session: Session, now: datetime) -> None:
    """Erase the device hashes whose retention has ended at `now`. The caller commits."""
    session.execute(
        update(Suggestion)
        .where(
            Suggestion.device_hash.is_not(None),
            Suggestion.created_at <= now - DEVICE_HASH_RETENTION,
        )
        .values(device_hash=None)
    )
