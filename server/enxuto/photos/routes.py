from datetime import UTC, datetime
from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute, Session

from enxuto.dependencies import SessionDependency
from enxuto.errors import NotFoundError, PhotoExpiredError, describe_errors
from enxuto.guards.inputs import IdPath
from enxuto.photos.models import Photo, PhotoFile

JPEG_MEDIA_TYPE = "image/jpeg"

router = APIRouter(
    tags=["photos"],
    default_response_class=Response,
    responses={
        200: {"content": {JPEG_MEDIA_TYPE: {}}},
        **describe_errors(NotFoundError, PhotoExpiredError),
    },
)


def _create_jpeg_response(
    session: Session, photo_id: UUID, jpeg_column: InstrumentedAttribute[bytes]
) -> Response:
    query = select(Photo.expires_at, jpeg_column).outerjoin(Photo.file).where(Photo.id == photo_id)
    row = session.execute(query).one_or_none()
    if row is None:
        raise NotFoundError(f"photo {photo_id} does not exist", field="id")
    expires_at, jpeg = row
    if jpeg is None or expires_at <= datetime.now(UTC):
        raise PhotoExpiredError(f"photo {photo_id} has expired", field="id")
    # With `max-age`, a phone's HTTP cache would keep the stale file on disk after the expiry.
    return Response(jpeg, media_type=JPEG_MEDIA_TYPE, headers={"Cache-Control": "no-store"})


@router.get("/photos/{id}")
def get_photo(photo_id: IdPath, session: SessionDependency) -> Response:
    return _create_jpeg_response(session, photo_id, PhotoFile.jpeg)


@router.get("/photos/{id}/thumbnail")
def get_photo_thumbnail(photo_id: IdPath, session: SessionDependency) -> Response:
    return _create_jpeg_response(session, photo_id, PhotoFile.thumbnail_jpeg)
