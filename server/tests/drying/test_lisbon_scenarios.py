import pytest

from benchmarks.drying.scenarios import SCENARIOS, compute_dry_hours
from enxuto.drying.coefficients import FITTED_COEFFICIENTS
from enxuto.drying.model import simulate_hours
from enxuto.enums import Cover, Surface
from tests.drying.factories import create_spots, create_state, create_weather, list_ground_states


@pytest.mark.parametrize("scenario", SCENARIOS, ids=lambda scenario: scenario.name)
def test_dry_time_is_plausible(scenario):
    assert compute_dry_hours(scenario, FITTED_COEFFICIENTS).item() in scenario.plausible_dry_hours


def test_january_downpour_leaves_a_covered_spot_damp_at_worst():
    weather = create_weather(
        rain_rate_mm_h=[20] + [0] * 7, temperature_c=11, relative_humidity_pct=92, wind_speed_kmh=7
    )

    states = simulate_hours(create_state(0), weather, create_spots(Surface.CONCRETE, Cover.FULL))

    assert [list_ground_states(state) for state in states] == [["damp"]] * 5 + [["dry"]] * 3
