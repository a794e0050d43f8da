from dataclasses import replace

import numpy as np

from enxuto.drying.inputs import SpotParameters, Weather
from enxuto.drying.state import GROUND_STATES, SurfaceState
from enxuto.enums import Cover, Surface

MILD_NIGHT = {
    "rain_rate_mm_h": 0,
    "temperature_c": 15,
    "relative_humidity_pct": 80,
    "wind_speed_kmh": 0,
    "shortwave_w_m2": 0,
}


def create_weather(**overrides):
    values = MILD_NIGHT | overrides
    return Weather(**{name: np.array(value, dtype=float) for name, value in values.items()})


def create_spots(surface=Surface.ASPHALT, cover=Cover.NO, drying_factors=(1.0,)):
    spot_count = len(drying_factors)
    return SpotParameters.from_attributes(
        [surface] * spot_count, [cover] * spot_count, drying_factors
    )


def create_state(*depths_mm, pavement_temperature_c=np.nan):
    return replace(
        SurfaceState.create_dry(len(depths_mm)),
        water_depth_mm=np.array(depths_mm, dtype=float),
        pavement_temperature_c=np.full(len(depths_mm), pavement_temperature_c, dtype=float),
    )


def list_ground_states(state):
    return [GROUND_STATES[index] for index in state.compute_state_indices()]
