from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from enxuto.database import Base


class Estimate(Base):
    """A spot's serialised `EstimateResponse`, without reports and with its fresh ones.

    Storing both lets a report stop applying at `report_expires_at` without a model run.
    """

    __tablename__ = "estimates"

    spot_id: Mapped[UUID] = mapped_column(
        ForeignKey("spots.id", ondelete="CASCADE"), primary_key=True
    )
    # Random for each write. It detects concurrent writes and invalidates cached responses.
    revision: Mapped[UUID]
    modelled_json: Mapped[str]
    reported_json: Mapped[str | None]
    report_expires_at: Mapped[datetime | None]
