from collections.abc import Sequence
from itertools import groupby

from enxuto.estimates.schemas import DryWindow, HourlyForecast, SpotState
from enxuto.weather.series import HOUR


def find_dry_windows(hourly: Sequence[HourlyForecast]) -> list[DryWindow]:
    """Return each run of consecutive dry entries."""
    windows = []
    for state, group in groupby(hourly, key=lambda entry: entry.state):
        if state == SpotState.DRY:
            entries = list(group)
            end = None if entries[-1] is hourly[-1] else entries[-1].hour + HOUR
            windows.append(DryWindow(start=entries[0].hour, end=end))
    return windows
