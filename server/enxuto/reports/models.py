from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from enxuto.database import Base
from enxuto.enums import GroundState
from enxuto.photos.models import Photo


class ReportTag(StrEnum):
    WIND = "wind"
    LEAVES = "leaves"
    CROWDED = "crowded"
    WET_PATCHES = "wetPatches"
    SAND = "sand"
    CLOSED = "closed"


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (Index("ix_reports_spot_id_observed_at", "spot_id", "observed_at", "id"),)

    # The app generates the id, which makes a repeated upload idempotent.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    spot_id: Mapped[UUID] = mapped_column(ForeignKey("spots.id", ondelete="CASCADE"))
    state: Mapped[GroundState]
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    note: Mapped[str | None]
    note_lang: Mapped[str]
    device_hash: Mapped[str | None]
    observed_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=lambda: datetime.now(UTC))

    photos: Mapped[list[Photo]] = relationship(
        order_by=Photo.position, lazy="raise", passive_deletes="all"
    )


class ReportFlag(Base):
    __tablename__ = "report_flags"
    __table_args__ = (UniqueConstraint("report_id", "device_hash"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id", ondelete="CASCADE"))
    device_hash: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=lambda: datetime.now(UTC))
