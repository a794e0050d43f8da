"""Chooses the labels that are true at one point in time."""

from collections.abc import Sequence
from datetime import datetime

from enxuto.estimates.dry_windows import find_dry_windows
from enxuto.estimates.schemas import (
    EstimateResponse,
    HourlyForecast,
    SpotState,
)
from enxuto.geography import LISBON_TIME_ZONE
from enxuto.weather.series import HOUR, floor_time
from enxuto.widgets.schemas import WidgetDay, WidgetLabel, WidgetOutlook, WidgetPhrase

RELATIVE_DAYS = {-1: WidgetDay.YESTERDAY, 0: WidgetDay.TODAY, 1: WidgetDay.TOMORROW}
LIKELY_RAIN_CHANCE = 0.5
POSSIBLE_RAIN_CHANCE = 0.2
RAIN_TOTAL_HOUR_COUNT = 12
# The app's label table has tenths below the first amount, then whole numbers up to the second.
MIN_WHOLE_RAIN_MM = 10
MAX_RAIN_MM = 300


def build_time_label(phrase: WidgetPhrase, time: datetime, now: datetime) -> WidgetLabel:
    local_time = time.astimezone(LISBON_TIME_ZONE)
    day_offset = (local_time.date() - now.astimezone(LISBON_TIME_ZONE).date()).days
    day = RELATIVE_DAYS.get(day_offset) or list(WidgetDay)[local_time.weekday()]
    return WidgetLabel(phrase=phrase, day=day, value=_format_time_value(time))


def build_tick_label(hour: datetime, now: datetime) -> WidgetLabel:
    if hour <= now:
        return WidgetLabel(phrase=WidgetPhrase.NOW)
    return WidgetLabel(phrase=WidgetPhrase.VALUE, value=_format_time_value(hour))


def build_state_label(state: SpotState) -> WidgetLabel:
    return WidgetLabel(phrase=WidgetPhrase.VALUE, value=f"state:{state}")


def build_source_label(estimate: EstimateResponse, state: SpotState, now: datetime) -> WidgetLabel:
    if estimate.is_reported_closed:
        return WidgetLabel(phrase=WidgetPhrase.REPORTED_CLOSED)
    if estimate.reported_at and state == estimate.state:
        return build_time_label(WidgetPhrase.REPORTED_AT, estimate.reported_at, now)
    return build_time_label(WidgetPhrase.UPDATED_AT, estimate.computed_at, now)


def build_outlook(
    state: SpotState, hourly: Sequence[HourlyForecast], now: datetime
) -> WidgetOutlook:
    """Describe the first dry window of `hourly`, which starts with the hour of `now`."""
    if not hourly:
        return _build_untimed_outlook(build_state_label(state), WidgetPhrase.NO_FORECAST)
    dry_windows = find_dry_windows(hourly)
    if not dry_windows:
        return _build_untimed_outlook(
            build_state_label(state), WidgetPhrase.NOT_WITHIN, f"count:{len(hourly)}"
        )
    start, end = dry_windows[0].start, dry_windows[0].end
    if state != SpotState.DRY:
        return WidgetOutlook(
            sentence=build_time_label(WidgetPhrase.DRY_AT, start, now),
            short_sentence=build_time_label(WidgetPhrase.DRY_AT_SHORT, start, now),
            caption=WidgetLabel(phrase=WidgetPhrase.DRY_AT_CAPTION),
            headline=build_time_label(WidgetPhrase.TIME, start, now),
        )
    if end is None:
        caption = WidgetLabel(phrase=WidgetPhrase.DRY_NOW)
        return _build_untimed_outlook(caption, WidgetPhrase.STAYS_DRY)
    sentence = build_time_label(WidgetPhrase.DRY_UNTIL, end, now)
    return WidgetOutlook(
        sentence=sentence,
        short_sentence=sentence,
        caption=WidgetLabel(phrase=WidgetPhrase.DRY_UNTIL_CAPTION),
        headline=build_time_label(WidgetPhrase.TIME, end, now),
    )


def build_rain_label(
    estimate: EstimateResponse, hourly: Sequence[HourlyForecast], now: datetime
) -> WidgetLabel:
    was_raining = estimate.last_rain is not None and estimate.last_rain.ended_at is None
    if was_raining and floor_time(now, HOUR) <= estimate.computed_at:
        return WidgetLabel(phrase=WidgetPhrase.RAIN_THIS_HOUR)
    if not hourly:
        return WidgetLabel(phrase=WidgetPhrase.NO_FORECAST)
    rain_at = next((item.hour for item in hourly if item.rain_chance >= LIKELY_RAIN_CHANCE), None)
    if rain_at is None:
        is_possible = any(item.rain_chance >= POSSIBLE_RAIN_CHANCE for item in hourly)
        return WidgetLabel(
            phrase=WidgetPhrase.RAIN_POSSIBLE if is_possible else WidgetPhrase.NO_RAIN
        )
    if rain_at <= now:
        return WidgetLabel(phrase=WidgetPhrase.RAIN_THIS_HOUR)
    return build_time_label(WidgetPhrase.RAIN_AT, rain_at, now)


def build_rain_total_label(hourly: Sequence[HourlyForecast]) -> WidgetLabel:
    total_mm = min(sum(item.rain_mm for item in hourly[:RAIN_TOTAL_HOUR_COUNT]), MAX_RAIN_MM)
    rounded_mm = round(total_mm, 1 if total_mm < MIN_WHOLE_RAIN_MM else 0)
    return WidgetLabel(phrase=WidgetPhrase.RAIN_TOTAL, value=f"rainMm:{rounded_mm:g}")


def _build_untimed_outlook(
    caption: WidgetLabel, phrase: WidgetPhrase, value: str | None = None
) -> WidgetOutlook:
    label = WidgetLabel(phrase=phrase, value=value)
    return WidgetOutlook(sentence=label, short_sentence=label, caption=caption, headline=label)


def _format_time_value(time: datetime) -> str:
    local_time = time.astimezone(LISBON_TIME_ZONE)
    return f"minuteOfDay:{local_time.hour * 60 + local_time.minute}"
