from datetime import datetime
from uuid import UUID

from enxuto.enums import Cover, Surface
from enxuto.schemas import Schema
from enxuto.spots.models import Area, SpotStatus


class SpotResponse(Schema):
    id: UUID
    name: str
    name_short: str
    lat: float
    lon: float
    area: Area
    surface: Surface
    covered: Cover
    access: str
    status: SpotStatus
    drying_factor: float
    created_at: datetime
