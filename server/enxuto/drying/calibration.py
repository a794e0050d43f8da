"""Fits each spot's drying factor to reports of whether it was dry."""

from dataclasses import dataclass, replace

import numpy as np

from enxuto.drying.inputs import BoolArray, FloatArray, IndexArray, SpotParameters, Weather
from enxuto.drying.model import simulate_hours
from enxuto.drying.state import DRY_INDEX, SurfaceState

# 21 factors spaced geometrically from 0.5 to 2.0.
CANDIDATE_FACTORS = np.logspace(-1, 1, num=21, base=2)

# Halving or doubling the factor costs as much as this number of mismatched reports.
PRIOR_WEIGHT = 2.0


@dataclass(frozen=True)
class DrynessObservations:
    """Reports as parallel arrays, with at most one report per spot and hour.

    A report is compared with the model at the end of the hour that `hour_indices` selects.
    """

    hour_indices: IndexArray
    spot_indices: IndexArray
    is_dry: BoolArray


def fit_drying_factors(
    hourly_weather: Weather, spots: SpotParameters, observations: DrynessObservations
) -> FloatArray:
    """Return the candidate factor with the lowest cost for each spot, or 1 without reports.

    `hourly_weather` has the shape `(time, spot)` and is replayed from a dry surface without
    report resets. The current `spots.drying_factor` does not affect the result.
    """
    spot_count = len(spots.drying_factor)
    candidates = replace(spots, drying_factor=CANDIDATE_FACTORS[:, np.newaxis])
    costs = np.tile(PRIOR_WEIGHT * np.log2(candidates.drying_factor) ** 2, spot_count)

    states = simulate_hours(SurfaceState.create_dry(spot_count), hourly_weather, candidates)
    for hour_index, state in enumerate(states):
        is_in_hour = observations.hour_indices == hour_index
        spot_indices = observations.spot_indices[is_in_hour]
        is_modelled_dry = state.compute_state_indices()[:, spot_indices] == DRY_INDEX
        costs[:, spot_indices] += is_modelled_dry != observations.is_dry[is_in_hour]

    best_indices: IndexArray = np.argmin(costs, axis=0)
    return CANDIDATE_FACTORS[best_indices]
