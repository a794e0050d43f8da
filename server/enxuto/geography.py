"""The service region and distances within it."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple
from zoneinfo import ZoneInfo

import numpy as np
from numpy.typing import NDArray

EARTH_RADIUS_KM = 6371.0
LISBON_TIME_ZONE = ZoneInfo("Europe/Lisbon")


class Position(NamedTuple):
    lat: float
    lon: float


@dataclass(frozen=True)
class Bounds:
    south: float
    west: float
    north: float
    east: float

    def contains(self, position: Position) -> bool:
        return self.south <= position.lat <= self.north and self.west <= position.lon <= self.east


# The area that the stored stations, radar rain and ensemble points cover.
REGION = Bounds(south=38.40, west=-9.55, north=38.95, east=-8.80)


def compute_distances_km(
    origins: Sequence[Position], destinations: Sequence[Position]
) -> NDArray[np.float64]:
    """Return the haversine distances, with shape (origins, destinations)."""
    origin_lat, origin_lon = np.radians(origins).reshape(-1, 2).T[:, :, np.newaxis]
    destination_lat, destination_lon = np.radians(destinations).reshape(-1, 2).T
    lat_term = np.sin((destination_lat - origin_lat) / 2) ** 2
    lon_term = np.sin((destination_lon - origin_lon) / 2) ** 2
    haversine = lat_term + np.cos(origin_lat) * np.cos(destination_lat) * lon_term
    return np.asarray(2 * EARTH_RADIUS_KM * np.arcsin(np.sqrt(haversine)))
