"""Selects each spot's rain for every slot, the five minutes that end at a radar frame's time."""

from datetime import timedelta

import numpy as np

from enxuto.drying.inputs import BoolArray, FloatArray
from enxuto.estimates.sources import WeatherSources
from enxuto.estimates.stations import StationSelector, carry_forward
from enxuto.radar.clutter import CLUTTER_THRESHOLD_MM_H
from enxuto.radar.grid import FRAME_INTERVAL
from enxuto.weather.series import HOUR

SLOTS_PER_HOUR = HOUR // FRAME_INTERVAL

NEAR_STATION_RADIUS_KM = 5.0
FAR_STATION_RADIUS_KM = 15.0

# Gauges log an isolated 0.1 mm on rainless days.
MIN_CONFIRMING_RAIN_MM = 0.2
# Stations lag by up to 95 minutes, so the latest reading is up to two hours before the current one.
STATION_LAG_HOURS = 2

# Frames are published 10 to 20 minutes late. A longer delay is an outage.
MAX_RADAR_LAG = timedelta(minutes=30)


def select_rain_rates(
    sources: WeatherSources, selector: StationSelector, ensemble_rain_mm: FloatArray
) -> FloatArray:
    """Return mm/h with shape (slots, spots). It is NaN without a source and after `sources.now`."""
    readings_mm = sources.stations.variables.precipitation_mm
    radar_mm_h = _extend_latest_frame(sources)
    radar_mm_h[_find_clutter(radar_mm_h, selector, readings_mm)] = 0.0
    near_station_mm = selector.select_nearest(readings_mm, NEAR_STATION_RADIUS_KM)
    far_station_mm = selector.select_nearest(readings_mm, FAR_STATION_RADIUS_KM)

    # In place, because each copy takes 35 MB in a calibration of 500 spots.
    rates_mm_h = _compute_timing_weights(radar_mm_h)
    rates_mm_h *= near_station_mm[:, np.newaxis]
    for fallback in (radar_mm_h, far_station_mm[:, np.newaxis], ensemble_rain_mm[:, np.newaxis]):
        np.copyto(rates_mm_h, fallback, where=np.isnan(rates_mm_h))

    rates_mm_h = rates_mm_h.reshape(-1, len(sources.positions))
    is_future = [time - FRAME_INTERVAL >= sources.now for time in sources.radar.times]
    rates_mm_h[is_future] = np.nan
    return rates_mm_h


def _extend_latest_frame(sources: WeatherSources) -> FloatArray:
    """Repeat the latest frame over the publication delay. The shape is (hours, slots, spots)."""
    rates_mm_h = sources.radar.rates_mm_h.copy()
    frame_indices = np.flatnonzero(~np.isnan(rates_mm_h).all(axis=1))
    if frame_indices.size and sources.now - sources.radar.times[frame_indices[-1]] <= MAX_RADAR_LAG:
        rates_mm_h[frame_indices[-1] :] = rates_mm_h[frame_indices[-1]]
    return rates_mm_h.reshape(-1, SLOTS_PER_HOUR, len(sources.positions))


def _find_clutter(
    radar_mm_h: FloatArray, selector: StationSelector, readings_mm: FloatArray
) -> BoolArray:
    latest_readings_mm = carry_forward(readings_mm.T, STATION_LAG_HOURS).T
    nearby_rain_mm = selector.compute_maximum(latest_readings_mm, FAR_STATION_RADIUS_KM)
    is_confirmed = nearby_rain_mm[:, np.newaxis] >= MIN_CONFIRMING_RAIN_MM
    return (radar_mm_h < CLUTTER_THRESHOLD_MM_H) & ~is_confirmed


def _compute_timing_weights(radar_mm_h: FloatArray) -> FloatArray:
    """Return each slot's rate relative to its hour's mean; 1 if a frame or the rain is absent."""
    mean_mm_h = radar_mm_h.mean(axis=1, keepdims=True)
    weights = np.ones_like(radar_mm_h)
    np.divide(radar_mm_h, mean_mm_h, out=weights, where=mean_mm_h > 0)
    return weights
