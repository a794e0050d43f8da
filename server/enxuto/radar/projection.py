"""The Web Mercator pixel grid of IPMA's radar frames."""

import math
from dataclasses import dataclass

from enxuto.geography import Bounds, Position

FRAME_BOUNDS = Bounds(south=34.011513, west=-12.454795, north=43.792862, east=-4.345465)
FRAME_WIDTH = 1500
FRAME_HEIGHT = 2331


def _project_latitude(lat: float) -> float:
    return math.asinh(math.tan(math.radians(lat)))


NORTH_Y = _project_latitude(FRAME_BOUNDS.north)
Y_PER_ROW = (NORTH_Y - _project_latitude(FRAME_BOUNDS.south)) / FRAME_HEIGHT
DEGREES_PER_COLUMN = (FRAME_BOUNDS.east - FRAME_BOUNDS.west) / FRAME_WIDTH


@dataclass(frozen=True)
class PixelWindow:
    """A rectangle of a frame. `right` and `bottom` are exclusive."""

    left: int
    top: int
    right: int
    bottom: int

    @property
    def shape(self) -> tuple[int, int]:
        return self.bottom - self.top, self.right - self.left


def locate_pixel(position: Position) -> tuple[int, int]:
    """Return the column and row of the pixel that contains `position`."""
    column = (position.lon - FRAME_BOUNDS.west) / DEGREES_PER_COLUMN
    row = (NORTH_Y - _project_latitude(position.lat)) / Y_PER_ROW
    return math.floor(column), math.floor(row)


def locate_corner(column: int, row: int) -> Position:
    """Return the position of a pixel's north-west corner."""
    lat = math.degrees(math.atan(math.sinh(NORTH_Y - row * Y_PER_ROW)))
    return Position(lat, FRAME_BOUNDS.west + column * DEGREES_PER_COLUMN)


def compute_window(bounds: Bounds) -> PixelWindow:
    """Return the smallest window that covers `bounds`."""
    left, top = locate_pixel(Position(bounds.north, bounds.west))
    last_column, last_row = locate_pixel(Position(bounds.south, bounds.east))
    return PixelWindow(left, top, last_column + 1, last_row + 1)


def compute_bounds(window: PixelWindow) -> Bounds:
    north, west = locate_corner(window.left, window.top)
    south, east = locate_corner(window.right, window.bottom)
    return Bounds(south=south, west=west, north=north, east=east)
