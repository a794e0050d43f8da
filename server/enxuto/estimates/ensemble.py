"""Selects ensemble values by position and time."""

from collections.abc import Sequence
from datetime import datetime, timedelta

import numpy as np

from enxuto.drying.inputs import IndexArray
from enxuto.estimates.sources import WeatherSources
from enxuto.geography import Position, compute_distances_km
from enxuto.weather.series import ENSEMBLE_POINTS, Ensemble, WeatherVariables

# Two fetch intervals. Without a limit, a forecast would hide a total outage for three days.
MAX_FALLBACK_LEAD_TIME = timedelta(hours=6)


def find_nearest_points(positions: Sequence[Position]) -> IndexArray:
    """Return each position's index into `ENSEMBLE_POINTS`."""
    return np.asarray(compute_distances_km(positions, ENSEMBLE_POINTS).argmin(axis=1))


def compute_ensemble_medians(sources: WeatherSources) -> WeatherVariables:
    """Return the fallback for missing observations, with shape (hours, spots)."""
    end_times = sources.stations.end_times
    medians = np.full((len(WeatherVariables._fields), len(end_times), len(ENSEMBLE_POINTS)), np.nan)
    if sources.ensemble and sources.ensemble_fetched_at:
        last_end_time = sources.ensemble_fetched_at + MAX_FALLBACK_LEAD_TIME
        for index, end_time in enumerate(sources.ensemble.end_times):
            if end_times[0] <= end_time <= min(end_times[-1], last_end_time):
                members = [values[:, :, index] for values in sources.ensemble.variables]
                medians[:, end_times.index(end_time)] = np.median(members, axis=-1)
    return WeatherVariables(*medians[:, :, find_nearest_points(sources.positions)])


def select_members(
    ensemble: Ensemble | None, first_end_time: datetime, hour_count: int
) -> WeatherVariables | None:
    """Return arrays with shape (hour_count, members, points), or None if any value is missing."""
    if ensemble is None or first_end_time not in ensemble.end_times:
        return None
    first_index = ensemble.end_times.index(first_end_time)
    members = WeatherVariables(
        *(values[:, :, first_index : first_index + hour_count].T for values in ensemble.variables)
    )
    is_complete = all(len(values) == hour_count and np.isfinite(values).all() for values in members)
    return members if is_complete else None
