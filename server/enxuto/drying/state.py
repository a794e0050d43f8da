"""The modelled state of the ground, and its mapping to and from the states that users see."""

from dataclasses import dataclass, replace
from typing import Self

import numpy as np

from enxuto.drying.inputs import BoolArray, FloatArray, IndexArray
from enxuto.enums import GroundState

# A "state index" is a position in this tuple, so a larger index is wetter.
GROUND_STATES = tuple(GroundState)
DRY_INDEX = GROUND_STATES.index(GroundState.DRY)
SOAKED_INDEX = GROUND_STATES.index(GroundState.SOAKED)

# Both arrays are indexed by state index. Soaked has no upper bound.
UPPER_DEPTHS_MM = np.array([0.03, 0.25, 0.40])
RESET_DEPTHS_MM = np.array([0.0, 0.14, 0.32, 0.50])


@dataclass(frozen=True)
class SurfaceState:
    """The ground at one instant, for each spot or each ensemble member and spot."""

    water_depth_mm: FloatArray
    # NaN until the first step of weather sets it.
    pavement_temperature_c: FloatArray
    is_under_heavy_rain: BoolArray

    @classmethod
    def create_dry(cls, spot_count: int) -> Self:
        return cls(
            water_depth_mm=np.zeros(spot_count),
            pavement_temperature_c=np.full(spot_count, np.nan),
            is_under_heavy_rain=np.zeros(spot_count, dtype=np.bool_),
        )

    def compute_state_indices(self) -> IndexArray:
        """Return the index into `GROUND_STATES` of each element."""
        indices_by_depth = np.searchsorted(UPPER_DEPTHS_MM, self.water_depth_mm)
        return np.where(self.is_under_heavy_rain, SOAKED_INDEX, indices_by_depth)

    def reset_to_reports(self, state_indices: IndexArray) -> Self:
        """Return a copy that has `state_indices`.

        A spot that is already in its reported state keeps its modelled depth.
        """
        is_reset = state_indices != self.compute_state_indices()
        return replace(
            self,
            water_depth_mm=np.where(is_reset, RESET_DEPTHS_MM[state_indices], self.water_depth_mm),
            is_under_heavy_rain=self.is_under_heavy_rain & ~is_reset,
        )
