"""Selects station readings for spots. Results have shape (hours, spots) and are NaN if missing."""

from collections.abc import Sequence

import numpy as np

from enxuto.drying.inputs import FloatArray
from enxuto.geography import Position, compute_distances_km
from enxuto.median import compute_valid_median


class StationSelector:
    """Each method takes one variable's `readings`, with shape (stations, hours)."""

    def __init__(self, spots: Sequence[Position], stations: Sequence[Position]) -> None:
        distances_km = compute_distances_km(stations, spots)
        # Both have shape (stations, spots), with each spot's nearest station first.
        self._station_indices = np.argsort(distances_km, axis=0, kind="stable")
        self._distances_km = np.sort(distances_km, axis=0)

    def select_nearest(self, readings: FloatArray, radius_km: float) -> FloatArray:
        """Return the reading of the nearest station within `radius_km` that has one."""
        nearest: FloatArray = self._collect_nearest(readings, 1, radius_km)[0]
        return nearest

    def compute_median(self, readings: FloatArray, station_count: int) -> FloatArray:
        """Return the median of the `station_count` nearest stations that have a reading."""
        return compute_valid_median(self._collect_nearest(readings, station_count, np.inf), axis=0)

    def compute_maximum(self, readings: FloatArray, radius_km: float) -> FloatArray:
        """Return the highest reading within `radius_km`."""
        maximum = np.full(self._get_result_shape(readings), np.nan)
        for rank in range(len(readings)):
            maximum = np.fmax(maximum, self._select_by_rank(readings, rank, radius_km))
        return maximum

    def _collect_nearest(self, readings: FloatArray, count: int, radius_km: float) -> FloatArray:
        """Return the `count` nearest valid readings, with shape (count, hours, spots)."""
        shape = self._get_result_shape(readings)
        nearest = np.full((count, *shape), np.nan)
        found_counts = np.zeros(shape, dtype=np.intp)
        for rank in range(len(readings)):
            values = self._select_by_rank(readings, rank, radius_km)
            is_used = ~np.isnan(values) & (found_counts < count)
            nearest[found_counts[is_used], is_used] = values[is_used]
            found_counts += is_used
        return nearest

    def _select_by_rank(self, readings: FloatArray, rank: int, radius_km: float) -> FloatArray:
        values = readings[self._station_indices[rank]].T
        return np.where(self._distances_km[rank] <= radius_km, values, np.nan)

    def _get_result_shape(self, readings: FloatArray) -> tuple[int, int]:
        return readings.shape[1], self._distances_km.shape[1]


def carry_forward(series: FloatArray, hour_count: int) -> FloatArray:
    """Fill each NaN with the latest value at most `hour_count` earlier on the first axis."""
    filled = series.copy()
    for _ in range(hour_count):
        filled[1:] = coalesce_arrays(filled[1:], filled[:-1])
    return filled


def coalesce_arrays(preferred: FloatArray, *fallbacks: FloatArray | float) -> FloatArray:
    """Return, for each element, the first argument's value that is not NaN."""
    for fallback in fallbacks:
        preferred = np.where(np.isnan(preferred), fallback, preferred)
    return preferred
