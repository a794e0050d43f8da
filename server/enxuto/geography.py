"""The service region and distances within it."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Bounds:
    south: float
    west: float
    north: float
    east: float


# The area that the stored stations, radar rain and ensemble points cover.
REGION = Bounds(south=38.40, west=-9.55, north=38.95, east=-8.80)
