from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from enxuto.database import Base


class Provider(StrEnum):
    STATIONS = "stations"
    RADAR = "radar"
    ENSEMBLE = "ensemble"
    TRANSLATION = "translation"


class ProviderStatus(Base):
    __tablename__ = "provider_statuses"

    provider: Mapped[Provider] = mapped_column(primary_key=True)
    last_success_at: Mapped[datetime | None]
    last_error_at: Mapped[datetime | None]
    last_error_message: Mapped[str | None]
    # The earliest time of the next request. It is stored so that it holds across restarts.
    next_poll_at: Mapped[datetime | None]
