from datetime import datetime

from enxuto.providers.models import Provider
from enxuto.schemas import Schema


class ProviderStatusResponse(Schema):
    provider: Provider
    last_success_at: datetime | None
    last_error_at: datetime | None
    last_error_message: str | None
