from datetime import datetime
from uuid import UUID

from pydantic import computed_field

from enxuto.schemas import Schema


class PhotoResponse(Schema):
    """`url` and `thumbnailUrl` are relative to the API origin and answer 410 from `expiresAt`."""

    id: UUID
    expires_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def url(self) -> str:
        return f"/photos/{self.id}"

    @computed_field  # type: ignore[prop-decorator]
    @property
    def thumbnail_url(self) -> str:
        return f"{self.url}/thumbnail"
