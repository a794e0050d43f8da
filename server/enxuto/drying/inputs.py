"""Inputs of the drying model.

Spots are the last axis of every array and time is the first axis of a series. Per-spot values
therefore broadcast over a `(time, spot)` history and a `(time, member, spot)` forecast alike.
"""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Self

import numpy as np
from numpy.typing import NDArray

from enxuto.enums import Cover, Surface

FloatArray = NDArray[np.float64]
BoolArray = NDArray[np.bool_]
IndexArray = NDArray[np.intp]

SURFACE_COEFFICIENTS = {
    Surface.ASPHALT: 1.0,
    Surface.CONCRETE: 0.8,
    Surface.TILE: 0.8,
    Surface.MIXED: 0.8,
    Surface.WOOD: 0.6,
}
RAIN_FRACTIONS = {Cover.NO: 1.0, Cover.PARTIAL: 0.5, Cover.FULL: 0.1}
SOLAR_FRACTIONS = {Cover.NO: 1.0, Cover.PARTIAL: 0.5, Cover.FULL: 0.0}


@dataclass(frozen=True)
class Weather:
    """Mean weather of one step or a series of steps, as finite arrays that broadcast together."""

    rain_rate_mm_h: FloatArray
    temperature_c: FloatArray
    relative_humidity_pct: FloatArray
    wind_speed_kmh: FloatArray
    shortwave_w_m2: FloatArray

    def iterate_steps(self) -> Iterator["Weather"]:
        """Yield the weather of each step along the first axis."""
        series = np.broadcast_arrays(
            self.rain_rate_mm_h,
            self.temperature_c,
            self.relative_humidity_pct,
            self.wind_speed_kmh,
            self.shortwave_w_m2,
        )
        for values in zip(*series, strict=True):
            yield Weather(*values)


@dataclass(frozen=True)
class SpotParameters:
    """Model parameters, with one value per spot."""

    surface_coefficient: FloatArray
    rain_fraction: FloatArray
    solar_fraction: FloatArray
    drying_factor: FloatArray

    @classmethod
    def from_attributes(
        cls, surfaces: Sequence[Surface], covers: Sequence[Cover], drying_factors: Sequence[float]
    ) -> Self:
        return cls(
            surface_coefficient=np.array([SURFACE_COEFFICIENTS[surface] for surface in surfaces]),
            rain_fraction=np.array([RAIN_FRACTIONS[cover] for cover in covers]),
            solar_fraction=np.array([SOLAR_FRACTIONS[cover] for cover in covers]),
            drying_factor=np.array(drying_factors, dtype=np.float64),
        )
