"""Records each provider's last success, last error and next poll. The caller commits."""

from datetime import datetime

from sqlalchemy import or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from enxuto.providers.models import Provider, ProviderStatus

MAX_ERROR_MESSAGE_LENGTH = 300


def _upsert_status(session: Session, provider: Provider, **values: datetime | str) -> None:
    session.execute(
        insert(ProviderStatus)
        .values(provider=provider, **values)
        .on_conflict_do_update(index_elements=[ProviderStatus.provider], set_=values)
    )


def record_success(session: Session, provider: Provider, now: datetime) -> None:
    _upsert_status(session, provider, last_success_at=now)


def record_error(session: Session, provider: Provider, now: datetime, message: str) -> None:
    _upsert_status(
        session, provider, last_error_at=now, last_error_message=message[:MAX_ERROR_MESSAGE_LENGTH]
    )


def schedule_poll(session: Session, provider: Provider, next_poll_at: datetime) -> None:
    _upsert_status(session, provider, next_poll_at=next_poll_at)


def claim_poll(session: Session, provider: Provider, now: datetime, next_poll_at: datetime) -> bool:
    """If a poll is due at `now`, schedule the next one and return True, for one caller only."""
    statement = (
        insert(ProviderStatus)
        .values(provider=provider, next_poll_at=next_poll_at)
        .on_conflict_do_update(
            index_elements=[ProviderStatus.provider],
            set_={"next_poll_at": next_poll_at},
            where=or_(ProviderStatus.next_poll_at.is_(None), ProviderStatus.next_poll_at <= now),
        )
        .returning(ProviderStatus.provider)
    )
    return session.scalar(statement) is not None


def list_provider_statuses(session: Session) -> list[ProviderStatus]:
    """Return one status per provider; all its times are None if it was never called."""
    query = select(ProviderStatus).execution_options(populate_existing=True)
    statuses = {status.provider: status for status in session.scalars(query)}
    return [statuses.get(provider, ProviderStatus(provider=provider)) for provider in Provider]
