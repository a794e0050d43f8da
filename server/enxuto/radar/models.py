from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from enxuto.database import Base


class RadarFrame(Base):
    """The rain rate over the region at `time`, for the drying model."""

    __tablename__ = "radar_frames"

    time: Mapped[datetime] = mapped_column(primary_key=True)
    # The output of `encode_rate_grid`.
    rate_grid: Mapped[bytes]


class RadarOverlay(Base):
    """A frame's image for the map."""

    __tablename__ = "radar_overlays"

    time: Mapped[datetime] = mapped_column(
        ForeignKey("radar_frames.time", ondelete="CASCADE"), primary_key=True
    )
    png: Mapped[bytes]
    has_rain: Mapped[bool]
