from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from enxuto.database import Base
from enxuto.enums import Cover, Surface


class Area(StrEnum):
    CITY = "city"
    COAST = "coast"
    SOUTH_BANK = "southBank"


class SpotStatus(StrEnum):
    """Only active spots are public. The curator hides a spot by setting it to rejected."""

    ACTIVE = "active"
    PENDING = "pending"
    REJECTED = "rejected"


class Spot(Base):
    __tablename__ = "spots"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    name_short: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    area: Mapped[Area]
    surface: Mapped[Surface]
    covered: Mapped[Cover]
    access: Mapped[str]
    status: Mapped[SpotStatus] = mapped_column(default=SpotStatus.ACTIVE)
    drying_factor: Mapped[float] = mapped_column(default=1.0)
    created_at: Mapped[datetime] = mapped_column(default=lambda: datetime.now(UTC))


class SpotImportKey(Base):
    """The name and position of an imported row, which identify its spot after any edit."""

    __tablename__ = "spot_import_keys"

    name: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float] = mapped_column(primary_key=True)
    lon: Mapped[float] = mapped_column(primary_key=True)
    spot_id: Mapped[UUID] = mapped_column(ForeignKey("spots.id", ondelete="CASCADE"))
