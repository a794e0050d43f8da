from dataclasses import replace

import numpy as np
import pytest

from enxuto.drying.calibration import DrynessObservations, fit_drying_factors
from enxuto.drying.model import simulate_hours
from enxuto.drying.state import DRY_INDEX, SurfaceState
from tests.drying.factories import create_spots, create_weather

# 30 days with a shower every second day. A factor of 1 dries each one in 5 to 12 hours.
HOUR_INDICES = np.arange(30 * 24)
WEATHER = create_weather(
    rain_rate_mm_h=np.where(HOUR_INDICES % 48 == 0, 2, 0)[:, np.newaxis],
    relative_humidity_pct=np.linspace(75, 94, len(HOUR_INDICES))[:, np.newaxis],
)


def simulate_reports(*drying_factors):
    """Return a true report for each spot in every third hour."""
    spots = create_spots(drying_factors=drying_factors)
    states = simulate_hours(SurfaceState.create_dry(len(drying_factors)), WEATHER, spots)
    is_dry = np.array([state.compute_state_indices() == DRY_INDEX for state in states])
    hour_indices, spot_indices = np.indices(is_dry.shape)[:, ::3].reshape(2, -1)
    return DrynessObservations(hour_indices, spot_indices, is_dry[hour_indices, spot_indices])


def create_reports(hour_indices, is_dry):
    indices = np.array(hour_indices, dtype=int)
    return DrynessObservations(indices, np.zeros_like(indices), np.full(len(indices), is_dry))


def fit_single_factor(reports):
    return fit_drying_factors(WEATHER, create_spots(), reports).item()


def test_each_spot_moves_to_the_factor_of_its_own_reports():
    spots = create_spots(drying_factors=[1, 1, 1])

    factors = fit_drying_factors(WEATHER, spots, simulate_reports(0.66, 1.0, 1.52))

    assert factors.round(2).tolist() == [0.66, 1.0, 1.52]


@pytest.mark.parametrize(("true_factor", "expected_factor"), [(0.1, 0.5), (10, 2.0)])
def test_factor_stays_between_half_and_two(true_factor, expected_factor):
    assert fit_single_factor(simulate_reports(true_factor)) == expected_factor


def test_factor_returns_to_one_without_reports():
    spots = create_spots(drying_factors=[1.7])

    assert fit_drying_factors(WEATHER, spots, create_reports([], is_dry=True)).tolist() == [1.0]


def test_single_report_cannot_justify_an_extreme_factor():
    assert fit_single_factor(create_reports([8], is_dry=False)) == 1.0


def test_reports_that_no_factor_explains_have_no_effect():
    assert fit_single_factor(create_reports(range(24, 48), is_dry=False)) == 1.0


def test_factor_resists_four_days_of_false_dry_reports():
    reports = simulate_reports(0.66)
    is_false = reports.hour_indices >= 26 * 24

    factor = fit_single_factor(replace(reports, is_dry=reports.is_dry | is_false))

    assert factor == pytest.approx(0.66, rel=0.08)


def test_factor_resists_15_percent_of_random_false_reports():
    reports = simulate_reports(0.66)
    is_false = np.random.default_rng(seed=1).random(len(reports.is_dry)) < 0.15

    factor = fit_single_factor(replace(reports, is_dry=reports.is_dry ^ is_false))

    assert factor == pytest.approx(0.66, rel=0.08)
