"""Invariants of an estimate, over seeded random weather with gaps and random reports."""

from uuid import uuid4

import numpy as np
import pytest

from enxuto.enums import Cover, GroundState, Surface
from enxuto.estimates.computation import compute_estimates
from enxuto.estimates.sources import WeatherSources
from enxuto.radar.grid import FRAME_INTERVAL
from enxuto.radar.queries import RadarSeries
from enxuto.reports.models import Report
from enxuto.spots.models import Spot
from enxuto.weather.series import (
    HOUR,
    Ensemble,
    StationSeries,
    WeatherVariables,
    list_interval_ends,
)
from tests.estimates.factories import SPOT_POSITION, get_time


def build_variables(random, shape, missing_share):
    rain_mm = random.exponential(2, shape) * (random.random(shape) < random.uniform(0, 0.2))
    ranges = [(0, 35), (40, 100), (0, 15), (0, 600)]
    values = np.array([rain_mm, *(random.uniform(low, high, shape) for low, high in ranges)])
    return WeatherVariables(*np.where(random.random(values.shape) < missing_share, np.nan, values))


def build_sources(random, spot_count, now):
    start, end = get_time(-10), get_time(15)
    return WeatherSources(
        positions=[SPOT_POSITION] * spot_count,
        start=start,
        now=now,
        stations=StationSeries(
            [SPOT_POSITION],
            list_interval_ends(start, end, HOUR),
            build_variables(random, (1, 25), random.random()),
        ),
        radar=RadarSeries(
            list_interval_ends(start, end, FRAME_INTERVAL),
            build_variables(random, (300, 1), random.random())[0].repeat(spot_count, axis=1),
        ),
        ensemble=Ensemble(
            list_interval_ends(start, start + 96 * HOUR, HOUR),
            build_variables(random, (6, random.integers(1, 192), 96), missing_share=0),
        ),
        ensemble_fetched_at=now,
    )


def compute_random_estimates(seed, spots, reports):
    sources = build_sources(np.random.default_rng(seed), len(spots), get_time(14, 3 * seed))
    return compute_estimates(spots, reports, sources)


@pytest.fixture(scope="module", params=range(20))
def scenario(request):
    random = np.random.default_rng(request.param)
    fields = SPOT_POSITION._asdict() | {"surface": Surface.CONCRETE, "drying_factor": 1.0}
    spots = [Spot(id=uuid4(), covered=cover, **fields) for cover in Cover]
    reports = [
        Report(
            spot_id=random.choice(spots).id,
            state=GroundState(random.choice([state.value for state in GroundState])),
            tags=[],
            observed_at=get_time(14, 3 * request.param - age_minutes),
        )
        for age_minutes in sorted(random.uniform(0, 120, 6))
    ]
    return request.param, spots, reports


@pytest.fixture(scope="module")
def estimates(scenario):
    results = compute_random_estimates(*scenario)
    return [estimate for result in results for estimate in vars(result).values() if estimate]


def test_first_entry_carries_the_current_state(estimates):
    assert all(estimate.hourly[0].state == estimate.state for estimate in estimates)


def test_entry_state_agrees_with_its_dry_chance(estimates):
    entries = [entry for estimate in estimates for entry in estimate.hourly]

    assert all((entry.state == "dry") == (entry.dry_chance >= 0.7) for entry in entries)


def test_dry_time_is_in_the_future_exactly_when_the_spot_is_wet(estimates):
    for estimate in estimates:
        is_future = estimate.dry_at is None or estimate.dry_at > estimate.computed_at
        assert is_future == (estimate.state != "dry")


def test_estimate_of_one_spot_equals_its_estimate_in_a_full_run(scenario):
    seed, spots, reports = scenario
    own_reports = [report for report in reports if report.spot_id == spots[1].id]

    [single_result] = compute_random_estimates(seed, [spots[1]], own_reports)

    assert single_result == compute_random_estimates(seed, spots, reports)[1]
