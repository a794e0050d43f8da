from datetime import UTC, datetime, timedelta
from uuid import uuid4

from enxuto.estimates.computation import SpotEstimates
from enxuto.estimates.dry_windows import find_dry_windows
from enxuto.estimates.schemas import EstimateResponse, HourlyForecast
from enxuto.weather.series import HOUR, floor_time
from enxuto.widgets.timeline import build_entries

# Thursday, 15:30 in Lisbon.
NOW = datetime(2027, 7, 15, 14, 30, tzinfo=UTC)


def build_estimate(states=("dry",), computed_at=NOW, rain_by_index=None, **overrides):
    """The last of `states` fills the remaining hours. `rain_by_index` holds (mm, chance) pairs."""
    hourly = []
    for index in range(48):
        state = states[min(index, len(states) - 1)]
        rain_mm, rain_chance = (rain_by_index or {}).get(index, (0, 0))
        hourly.append(
            HourlyForecast(
                hour=floor_time(computed_at, HOUR) + index * HOUR,
                state=state,
                dry_chance=0.9 if state == "dry" else 0.1,
                rain_mm=rain_mm,
                rain_chance=rain_chance,
                temp_c=20,
                wind_kmh=10,
            )
        )
    defaults = {
        "spot_id": uuid4(),
        "computed_at": computed_at,
        "state": states[0],
        "source": "model",
        "dry_at": None,
        "dry_windows": find_dry_windows(hourly),
        "hourly": hourly,
        "member_count": 191,
        "reported_at": None,
        "report_expires_at": None,
        "is_reported_closed": False,
        "last_rain": None,
    }
    return EstimateResponse(**defaults | overrides)


def build_reported_estimate(states, reported_at=NOW - timedelta(minutes=13), **overrides):
    return build_estimate(
        states,
        source="report",
        reported_at=reported_at,
        report_expires_at=reported_at + 2 * HOUR,
        **overrides,
    )


def get_condition(modelled, time=None, reported=None, photo=None):
    """Return what a widget that last refreshed at `modelled.computed_at` shows at `time`."""
    entries = build_entries(SpotEstimates(modelled, reported), photo, modelled.computed_at)
    timestamp = (time or modelled.computed_at).timestamp()
    return [entry for entry in entries if entry.starts_at <= timestamp][-1].condition


def format_label(label):
    """Return the label's keys on one line, with a time of day as HH:MM."""
    value = label.value or ""
    if value.startswith("minuteOfDay:"):
        value = "{:02}:{:02}".format(*divmod(int(value.removeprefix("minuteOfDay:")), 60))
    return " ".join(key for key in (label.phrase, label.day, value) if key)
