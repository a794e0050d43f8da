from datetime import datetime, timedelta

from sqlalchemy import update
from sqlalchemy.orm import Session

from enxuto.suggestions.models import Suggestion

DEVICE_HASH_RETENTION = timedelta(hours=25)


def erase_suggestion_device_hashes(session: Session, now: datetime) -> None:
    session.execute(
        update(Suggestion)
        .where(
            Suggestion.device_hash.is_not(None),
            Suggestion.created_at <= now - DEVICE_HASH_RETENTION,
        )
        .values(device_hash=None)
    )
    session.commit()
