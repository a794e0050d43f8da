from dataclasses import dataclass
from datetime import datetime
from io import BytesIO
from uuid import UUID

from PIL import Image
from sqlalchemy import select
from sqlalchemy.orm import Session

from enxuto.photos.models import Photo, PhotoFile
from enxuto.photos.schemas import PhotoResponse
from enxuto.reports.models import Report
from enxuto.widgets.schemas import WidgetPhoto


@dataclass(frozen=True)
class LatestPhoto:
    """`thumbnail` is None once the photo has expired."""

    observed_at: datetime
    expires_at: datetime
    thumbnail: WidgetPhoto | None


def find_latest_photo(session: Session, spot_id: UUID, now: datetime) -> LatestPhoto | None:
    """Return the first photo of the spot's newest report that has one."""
    query = (
        select(Photo, Report.observed_at, PhotoFile.thumbnail_jpeg)
        .join_from(Report, Photo)
        .outerjoin(Photo.file)
        .where(Report.spot_id == spot_id, Photo.position == 0)
        .order_by(Report.observed_at.desc(), Report.id.desc())
        .limit(1)
    )
    row = session.execute(query).one_or_none()
    if row is None:
        return None
    photo, observed_at, jpeg = row
    thumbnail = _describe_thumbnail(photo, jpeg) if jpeg and now < photo.expires_at else None
    return LatestPhoto(observed_at, photo.expires_at, thumbnail)


def _describe_thumbnail(photo: Photo, jpeg: bytes) -> WidgetPhoto:
    with Image.open(BytesIO(jpeg)) as image:
        return WidgetPhoto(
            id=photo.id,
            report_id=photo.report_id,
            thumbnail_url=PhotoResponse.model_validate(photo).thumbnail_url,
            aspect_ratio=image.width / image.height,
            expires_at=int(photo.expires_at.timestamp()),
        )
