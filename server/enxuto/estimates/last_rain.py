"""Finds the latest rain event in a spot's history."""

from datetime import timedelta

import numpy as np

from enxuto.estimates.history import WeatherHistory
from enxuto.estimates.rain import SLOTS_PER_HOUR
from enxuto.estimates.schemas import LastRain
from enxuto.radar.grid import FRAME_INTERVAL

MIN_GAP_BETWEEN_EVENTS = timedelta(hours=3)


def find_last_rain(history: WeatherHistory, spot_index: int) -> LastRain | None:
    """Return the latest event that rounds to at least 0.1 mm."""
    rates_mm_h = history.rain_rates_mm_h[:, spot_index]
    rain_slots = np.flatnonzero(rates_mm_h > 0)
    is_event_end = np.diff(rain_slots) > MIN_GAP_BETWEEN_EVENTS / FRAME_INTERVAL
    for event_slots in reversed(np.split(rain_slots, np.flatnonzero(is_event_end) + 1)):
        amount_mm = round(float(rates_mm_h[event_slots].sum()) / SLOTS_PER_HOUR, 1)
        if amount_mm > 0:
            end_slot = int(event_slots[-1]) + 1
            # Missing data after the event does not show that it ended.
            has_ended = not np.isnan(rates_mm_h[end_slot:]).all()
            ended_at = history.start + end_slot * FRAME_INTERVAL if has_ended else None
            return LastRain(amount_mm=amount_mm, ended_at=ended_at)
    return None
