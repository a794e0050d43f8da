from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from enxuto.database import Base


class Estimate(Base):
    __tablename__ = "estimates"

    spot_id: Mapped[UUID] = mapped_column(
        ForeignKey("spots.id", ondelete="CASCADE"), primary_key=True
    )
    computed_at: Mapped[datetime]
    # A serialised EstimateResponse.
    response_json: Mapped[str]
