import numpy as np
import pytest

from enxuto.drying.model import advance_state
from enxuto.drying.state import GROUND_STATES
from tests.drying.factories import create_spots, create_state, create_weather, list_ground_states


def apply_report(state, ground_state):
    return state.reset_to_reports(np.array(GROUND_STATES.index(ground_state)))


@pytest.mark.parametrize(
    ("depths_mm", "expected_state"),
    [
        ((0, 0.03), "dry"),
        ((0.031, 0.25), "damp"),
        ((0.251, 0.4), "puddles"),
        ((0.401, 0.5), "soaked"),
    ],
)
def test_depth_range_maps_to_its_state(depths_mm, expected_state):
    assert list_ground_states(create_state(*depths_mm)) == [expected_state] * 2


@pytest.mark.parametrize(
    ("depth_mm", "ground_state", "expected_mm"),
    [(0.2, "dry", 0), (0, "damp", 0.14), (0, "puddles", 0.32), (0, "soaked", 0.5)],
)
def test_report_that_differs_from_the_model_resets_the_depth(depth_mm, ground_state, expected_mm):
    assert apply_report(create_state(depth_mm), ground_state).water_depth_mm.item() == expected_mm


def test_report_that_agrees_with_the_model_keeps_the_depth():
    assert apply_report(create_state(0.05), "damp").water_depth_mm.item() == 0.05


def test_report_overrides_heavy_rain():
    state = advance_state(create_state(0), create_weather(rain_rate_mm_h=5), create_spots())

    assert list_ground_states(apply_report(state, "damp")) == ["damp"]


def test_report_keeps_the_pavement_temperature():
    state = apply_report(create_state(0, pavement_temperature_c=30), "soaked")

    assert state.pavement_temperature_c.item() == 30
