"""The coefficients of the drying model that are fitted to measured road wetness."""

from dataclasses import dataclass

from enxuto.drying.inputs import FloatArray


@dataclass(frozen=True)
class EvaporationCoefficients:
    """Fields that are arrays evaluate several candidates in one simulation."""

    evaporation_mm_h_per_kpa: float | FloatArray
    time_constant_h: float | FloatArray
    solar_warming_c_per_w_m2: float | FloatArray
    base_warming_c: float | FloatArray


# The result of `python -m benchmarks.drying_fit`.
FITTED_COEFFICIENTS = EvaporationCoefficients(
    evaporation_mm_h_per_kpa=0.15,
    time_constant_h=3.0,
    solar_warming_c_per_w_m2=0.02,
    base_warming_c=1.25,
)
