"""Enumerations that the drying model, the database and the API share."""

from enum import StrEnum


class Surface(StrEnum):
    CONCRETE = "concrete"
    ASPHALT = "asphalt"
    WOOD = "wood"
    TILE = "tile"
    MIXED = "mixed"


class Cover(StrEnum):
    NO = "no"
    PARTIAL = "partial"
    FULL = "full"


class GroundState(StrEnum):
    """A reported or modelled state, ordered from driest to wettest."""

    DRY = "dry"
    DAMP = "damp"
    PUDDLES = "puddles"
    SOAKED = "soaked"
