"""The past weather at each spot, merged from stations, radar and the ensemble."""

from dataclasses import dataclass
from datetime import datetime
from functools import cached_property

import numpy as np

from enxuto.drying.inputs import BoolArray, FloatArray, IndexArray
from enxuto.estimates.ensemble import compute_ensemble_medians
from enxuto.estimates.rain import SLOTS_PER_HOUR, select_rain_rates
from enxuto.estimates.sources import WeatherSources
from enxuto.estimates.stations import StationSelector, carry_forward, coalesce_arrays
from enxuto.weather.series import HOUR, WeatherVariables

# Two central stations often read 100% humidity together, so a median of three is not robust.
MEDIAN_STATION_COUNT = 5
MAX_GAP_HOURS = 3
MIN_HISTORY_HOURS = 6

# Without any source, assume a calm and humid night, in which the ground barely dries.
DEFAULT_AIR_VALUES = {
    "temperature_c": 10.0,
    "humidity_percent": 95.0,
    "wind_speed_m_s": 0.0,
    "radiation_w_m2": 0.0,
}

# An offset is a time in hours after `WeatherHistory.start`.
Offsets = FloatArray | float


@dataclass(frozen=True)
class WeatherHistory:
    """Offsets passed to a method broadcast against its `spot_indices`."""

    start: datetime
    # Shape (slots, spots); NaN where no source covers the slot.
    rain_rates_mm_h: FloatArray
    # Finite arrays with shape (hours, spots). Precipitation sums the covered slots.
    hourly: WeatherVariables

    def get_offset(self, time: datetime) -> float:
        return (time - self.start) / HOUR

    def sum_rain_mm(self, spot_indices: IndexArray, start: Offsets, end: Offsets) -> FloatArray:
        return _integrate_slots(self._cumulative_rain_mm, spot_indices, start, end)

    def sum_covered_hours(
        self, spot_indices: IndexArray, start: Offsets, end: Offsets
    ) -> FloatArray:
        """Return the time between `start` and `end` that has a rain source."""
        return _integrate_slots(self._cumulative_covered_hours, spot_indices, start, end)

    def has_rain_stopped(self, spot_indices: IndexArray, end: Offsets) -> BoolArray:
        """Return whether a source shows no rain in the slot before `end`."""
        start = end - 1 / SLOTS_PER_HOUR
        is_covered = self.sum_covered_hours(spot_indices, start, end) > 0
        return is_covered & ~(self.sum_rain_mm(spot_indices, start, end) > 0)

    def has_recent_source(self, spot_indices: IndexArray, end: Offsets) -> BoolArray:
        return self.sum_covered_hours(spot_indices, end - MAX_GAP_HOURS, end) > 0

    def has_enough_history(self, spot_indices: IndexArray, end: Offsets) -> BoolArray:
        """Return whether enough of the rain before `end` is known to trust a dry result."""
        start = end - MIN_HISTORY_HOURS - MAX_GAP_HOURS
        is_covered = self.sum_covered_hours(spot_indices, start, end) >= MIN_HISTORY_HOURS
        return is_covered & self.has_recent_source(spot_indices, end)

    @cached_property
    def _cumulative_rain_mm(self) -> FloatArray:
        return _accumulate_slots(np.nan_to_num(self.rain_rates_mm_h))

    @cached_property
    def _cumulative_covered_hours(self) -> FloatArray:
        return _accumulate_slots(~np.isnan(self.rain_rates_mm_h))


def build_weather_history(sources: WeatherSources) -> WeatherHistory:
    selector = StationSelector(sources.positions, sources.stations.positions)
    ensemble_medians = compute_ensemble_medians(sources)
    rain_rates_mm_h = select_rain_rates(sources, selector, ensemble_medians.precipitation_mm)

    rates_by_hour = rain_rates_mm_h.reshape(-1, SLOTS_PER_HOUR, len(sources.positions))
    hourly = {"precipitation_mm": np.nansum(rates_by_hour, axis=1) / SLOTS_PER_HOUR}
    for name, default in DEFAULT_AIR_VALUES.items():
        readings = getattr(sources.stations.variables, name)
        station_medians = selector.compute_median(readings, MEDIAN_STATION_COUNT)
        hourly[name] = coalesce_arrays(
            carry_forward(station_medians, MAX_GAP_HOURS), getattr(ensemble_medians, name), default
        )
    return WeatherHistory(sources.start, rain_rates_mm_h, WeatherVariables(**hourly))


def _accumulate_slots(rates_per_hour: FloatArray | BoolArray) -> FloatArray:
    """Return the integral up to each slot boundary, with shape (slots + 1, spots)."""
    cumulative = np.zeros((len(rates_per_hour) + 1, rates_per_hour.shape[1]))
    np.cumsum(rates_per_hour, axis=0, out=cumulative[1:])
    cumulative /= SLOTS_PER_HOUR
    return cumulative


def _integrate_slots(
    cumulative: FloatArray, spot_indices: IndexArray, start: Offsets, end: Offsets
) -> FloatArray:
    slot_count = len(cumulative) - 1

    def interpolate_total(offsets: Offsets) -> FloatArray:
        slots = np.clip(offsets * SLOTS_PER_HOUR, 0, slot_count)
        indices = np.minimum(slots.astype(np.intp), slot_count - 1)
        lower, upper = cumulative[indices, spot_indices], cumulative[indices + 1, spot_indices]
        return np.asarray(lower + (slots - indices) * (upper - lower))

    # Rounding keeps floating-point error from moving a total across a threshold such as 1 mm.
    return np.round(interpolate_total(end) - interpolate_total(start), 9)
