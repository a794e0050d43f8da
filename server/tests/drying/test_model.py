import numpy as np
import pytest

from enxuto.drying.model import advance_state, simulate_hours
from enxuto.enums import Cover, Surface
from tests.drying.factories import create_spots, create_state, create_weather, list_ground_states


def compute_depth_mm(start_depth_mm, spots=None, duration_h=1.0, **weather):
    state = advance_state(
        create_state(start_depth_mm), create_weather(**weather), spots or create_spots(), duration_h
    )
    return round(state.water_depth_mm.item(), 4)


def compute_puddle_loss_mm(**arguments):
    return round(0.5 - compute_depth_mm(0.5, **arguments), 3)


@pytest.mark.parametrize(
    ("cover", "expected_c"), [(Cover.NO, 26.25), (Cover.PARTIAL, 21.25), (Cover.FULL, 16.25)]
)
def test_pavement_starts_in_equilibrium_with_the_sunlight_that_reaches_it(cover, expected_c):
    state = advance_state(
        create_state(0), create_weather(shortwave_w_m2=500), create_spots(cover=cover)
    )

    assert state.pavement_temperature_c.item() == pytest.approx(expected_c)


def test_pavement_loses_63_percent_of_its_excess_heat_in_three_hours():
    warm_state = create_state(0, pavement_temperature_c=26.25)

    *_, state = simulate_hours(warm_state, create_weather(temperature_c=[15] * 3), create_spots())

    assert state.pavement_temperature_c.item() == pytest.approx(19.93, abs=0.01)


def test_pavement_below_the_dew_point_does_not_dry():
    cold_state = create_state(0.1, pavement_temperature_c=5)

    state = advance_state(cold_state, create_weather(), create_spots())

    assert state.water_depth_mm.item() == 0.1


# The first row: 0.15 mm/kPa x (1.848 kPa at 16.25 °C - 80% of 1.705 kPa at 15 °C).
@pytest.mark.parametrize(
    ("weather", "expected_loss_mm"),
    [
        ({}, 0.073),
        ({"temperature_c": 25}, 0.132),
        ({"relative_humidity_pct": 50}, 0.149),
        ({"wind_speed_kmh": 36}, 0.145),
        ({"shortwave_w_m2": 250}, 0.174),
    ],
)
def test_warmth_dry_air_wind_and_sun_raise_evaporation(weather, expected_loss_mm):
    assert compute_puddle_loss_mm(**weather) == expected_loss_mm


@pytest.mark.parametrize(
    ("surface", "expected_loss_mm"),
    [
        (Surface.CONCRETE, 0.058),
        (Surface.TILE, 0.058),
        (Surface.MIXED, 0.058),
        (Surface.WOOD, 0.043),
    ],
)
def test_other_surfaces_dry_more_slowly_than_asphalt(surface, expected_loss_mm):
    assert compute_puddle_loss_mm(spots=create_spots(surface)) == expected_loss_mm


def test_drying_factor_scales_evaporation():
    assert compute_puddle_loss_mm(spots=create_spots(drying_factors=[2.0])) == 0.145


def test_fractional_step_scales_evaporation():
    assert compute_puddle_loss_mm(duration_h=0.25) == 0.018


@pytest.mark.parametrize(("depth_mm", "expected_mm"), [(0.2, 0.1392), (0.1, 0.0696), (0, 0)])
def test_film_loses_a_constant_fraction_of_its_depth(depth_mm, expected_mm):
    assert compute_depth_mm(depth_mm) == expected_mm


def test_two_half_steps_evaporate_as_much_as_one_whole_step():
    state = create_state(0.22)
    for _ in range(2):
        state = advance_state(state, create_weather(), create_spots(), duration_h=0.5)

    assert round(state.water_depth_mm.item(), 4) == compute_depth_mm(0.22) == 0.1538


def test_film_absorbs_light_rain_entirely():
    assert compute_depth_mm(0, rain_rate_mm_h=0.15) == 0.15


def test_two_percent_of_the_run_off_stays_as_puddles():
    assert compute_depth_mm(0, rain_rate_mm_h=5.2) == 0.3


def test_depth_is_limited_to_half_a_millimeter():
    assert compute_depth_mm(0, rain_rate_mm_h=60) == 0.5


@pytest.mark.parametrize(("cover", "expected_mm"), [(Cover.PARTIAL, 0.15), (Cover.FULL, 0.03)])
def test_cover_scales_the_rain_and_the_film(cover, expected_mm):
    assert compute_depth_mm(0, create_spots(cover=cover), rain_rate_mm_h=5.2) == expected_mm


def test_fractional_step_receives_its_share_of_the_rain_rate():
    assert compute_depth_mm(0, duration_h=0.25, rain_rate_mm_h=0.4) == 0.1


@pytest.mark.parametrize(
    ("humidity_pct", "shortwave_w_m2", "expected_mm"), [(97, 9, 0.04), (96.9, 0, 0), (100, 10, 0)]
)
def test_dew_needs_saturated_air_and_darkness(humidity_pct, shortwave_w_m2, expected_mm):
    depth_mm = compute_depth_mm(
        0, relative_humidity_pct=humidity_pct, shortwave_w_m2=shortwave_w_m2
    )

    assert depth_mm == expected_mm


def test_dew_does_not_accumulate():
    assert compute_depth_mm(0.04, relative_humidity_pct=100) == 0.04


def test_cover_reduces_dew():
    assert compute_depth_mm(0, create_spots(cover=Cover.PARTIAL), relative_humidity_pct=100) == 0.02


def test_fractional_step_scales_dew():
    assert compute_depth_mm(0, duration_h=0.25, relative_humidity_pct=100) == 0.01


@pytest.mark.parametrize(
    ("cover", "rain_rate_mm_h", "expected_state"),
    [
        (Cover.NO, 0.9, "damp"),
        (Cover.NO, 1, "soaked"),
        (Cover.PARTIAL, 1.9, "damp"),
        (Cover.PARTIAL, 2, "soaked"),
        (Cover.FULL, 50, "damp"),
    ],
)
def test_rain_rate_soaks_a_spot_unless_it_is_fully_covered(cover, rain_rate_mm_h, expected_state):
    weather = create_weather(rain_rate_mm_h=rain_rate_mm_h)

    state = advance_state(create_state(0), weather, create_spots(cover=cover), duration_h=0.25)

    assert list_ground_states(state) == [expected_state]


def test_spot_stops_being_soaked_when_heavy_rain_ends():
    states = simulate_hours(create_state(0), create_weather(rain_rate_mm_h=[2, 0]), create_spots())

    assert [list_ground_states(state) for state in states] == [["soaked"], ["damp"]]


def test_each_spot_advances_by_its_own_duration():
    weather = create_weather(rain_rate_mm_h=0.1)

    state = advance_state(create_state(0, 0, 0), weather, create_spots(), np.array([0, 0.5, 1]))

    assert state.water_depth_mm.tolist() == [0, 0.05, 0.1]


def test_every_ensemble_member_starts_from_the_state_of_its_spot():
    weather_by_member = create_weather(rain_rate_mm_h=[[0], [0.1], [5]])

    state = advance_state(create_state(0, 0.4), weather_by_member, create_spots())

    assert state.compute_state_indices().tolist() == [[0, 2], [1, 2], [3, 3]]
