from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from enxuto.database import Base
from enxuto.enums import Cover, Surface


class SuggestionStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class Suggestion(Base):
    __tablename__ = "suggestions"

    # The app generates the id, which makes a retry idempotent.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    surface: Mapped[Surface]
    covered: Mapped[Cover]
    note: Mapped[str | None]
    status: Mapped[SuggestionStatus] = mapped_column(default=SuggestionStatus.PENDING)
    # The spot that the approval created.
    spot_id: Mapped[UUID | None] = mapped_column(ForeignKey("spots.id", ondelete="CASCADE"))
    device_hash: Mapped[str | None] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=lambda: datetime.now(UTC))
