from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from enxuto.database import Base

PHOTO_LIFETIME = timedelta(hours=24)


class PhotoFile(Base):
    """The image data, in a table of its own so that cleanup and backups can drop it alone."""

    __tablename__ = "photo_files"

    photo_id: Mapped[UUID] = mapped_column(
        ForeignKey("photos.id", ondelete="CASCADE"), primary_key=True
    )
    jpeg: Mapped[bytes]
    thumbnail_jpeg: Mapped[bytes]


class Photo(Base):
    """A report's photo slot, which remains after its file has expired."""

    __tablename__ = "photos"
    __table_args__ = (UniqueConstraint("report_id", "position"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id", ondelete="CASCADE"))
    position: Mapped[int]
    expires_at: Mapped[datetime]

    file: Mapped[PhotoFile | None] = relationship(lazy="raise", passive_deletes="all")
