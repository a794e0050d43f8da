from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Path, Response

from enxuto.dependencies import SessionDependency
from enxuto.errors import NotFoundError, describe_errors
from enxuto.radar.overlay import ANIMATION_PERIOD, OVERLAY_BOUNDS
from enxuto.radar.queries import get_overlay, list_overlays
from enxuto.radar.schemas import RadarBounds, RadarFrameResponse, RadarFramesResponse

router = APIRouter(tags=["radar"])


@router.get("/radar/frames")
def list_radar_frames(session: SessionDependency, response: Response) -> RadarFramesResponse:
    response.headers["Cache-Control"] = "public, max-age=60"
    frames = [
        RadarFrameResponse(
            time=overlay.time,
            url=router.url_path_for("get_radar_image", timestamp=int(overlay.time.timestamp())),
            has_rain=overlay.has_rain,
        )
        for overlay in list_overlays(session, datetime.now(UTC) - ANIMATION_PERIOD)
    ]
    return RadarFramesResponse(bounds=RadarBounds.model_validate(OVERLAY_BOUNDS), frames=frames)


@router.get(
    "/radar/frames/{timestamp}.png",
    response_class=Response,
    responses={200: {"content": {"image/png": {}}}, **describe_errors(NotFoundError)},
)
def get_radar_image(
    timestamp: Annotated[int, Path(ge=0, lt=2**32, description="The frame's Unix time.")],
    session: SessionDependency,
) -> Response:
    overlay = get_overlay(session, datetime.fromtimestamp(timestamp, UTC))
    headers = {"Cache-Control": "public, max-age=86400, immutable"}
    return Response(overlay.png, media_type="image/png", headers=headers)
