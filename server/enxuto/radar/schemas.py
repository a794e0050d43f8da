from datetime import datetime

from pydantic import Field

from enxuto.schemas import Schema


class RadarBounds(Schema):
    """The edges of every frame's image, which is in the Web Mercator projection."""

    south: float
    west: float
    north: float
    east: float


class RadarFrameResponse(Schema):
    time: datetime
    url: str = Field(description="The path of the PNG image, relative to the API's origin.")
    has_rain: bool = Field(description="False if the image is fully transparent.")


class RadarFramesResponse(Schema):
    bounds: RadarBounds
    frames: list[RadarFrameResponse] = Field(description="The past hour, oldest first.")
