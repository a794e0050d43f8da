"""Builds the entries that keep a widget correct while it cannot refresh."""

from collections.abc import Sequence
from datetime import datetime

from enxuto.estimates.computation import SpotEstimates
from enxuto.estimates.schemas import EstimateResponse, HourlyForecast
from enxuto.weather.series import HOUR, floor_time
from enxuto.widgets import labels
from enxuto.widgets.queries import LatestPhoto
from enxuto.widgets.schemas import (
    WidgetChart,
    WidgetCondition,
    WidgetEntry,
    WidgetLabel,
    WidgetPhrase,
)

CHART_HOUR_COUNT = 24
TICK_INTERVAL_HOURS = 3
# Without a minimum, drizzle would fill the chart like a downpour.
MIN_RAIN_SCALE_MM = 2.0


def build_entries(
    estimates: SpotEstimates | None, photo: LatestPhoto | None, now: datetime
) -> list[WidgetEntry]:
    """Return an entry for `now` and each later change, then the out-of-date entry."""
    if estimates is None:
        return [WidgetEntry(starts_at=int(now.timestamp()), condition=None)]
    end = max(_get_end_time(estimates.modelled), now)
    # Lisbon's UTC offset is a whole number of hours, so the forecast hours include midnight.
    change_times = {
        now,
        *(item.hour for item in estimates.modelled.hourly),
        floor_time(now, HOUR) + HOUR,
        estimates.reported.report_expires_at if estimates.reported else None,
        photo.expires_at if photo else None,
    }
    conditions = {
        int(time.timestamp()): _build_condition(_select_estimate(estimates, time), photo, time)
        for time in sorted(time for time in change_times if time and now <= time < end)
    }
    return [
        *(WidgetEntry(starts_at=start, condition=item) for start, item in conditions.items()),
        WidgetEntry(starts_at=int(end.timestamp()), condition=None),
    ]


def _get_end_time(estimate: EstimateResponse) -> datetime:
    """Return when the forecast stops filling the chart; a state without one lasts an hour."""
    if not estimate.hourly:
        return estimate.computed_at + HOUR
    return estimate.hourly[-CHART_HOUR_COUNT].hour + HOUR


def _select_estimate(estimates: SpotEstimates, time: datetime) -> EstimateResponse:
    reported = estimates.reported
    if reported and reported.report_expires_at and time < reported.report_expires_at:
        return reported
    return estimates.modelled


def _build_condition(
    estimate: EstimateResponse, photo: LatestPhoto | None, time: datetime
) -> WidgetCondition:
    hourly = [item for item in estimate.hourly if time < item.hour + HOUR]
    state = hourly[0].state if hourly else estimate.state
    photo_caption = _build_photo_caption(photo, time)
    return WidgetCondition(
        state=state,
        state_name=labels.build_state_label(state),
        source=labels.build_source_label(estimate, state, time),
        offline_source=labels.build_time_label(
            WidgetPhrase.OFFLINE_SINCE, estimate.computed_at, time
        ),
        outlook=labels.build_outlook(state, hourly, time),
        rain=labels.build_rain_label(estimate, hourly[:CHART_HOUR_COUNT], time),
        rain_total=labels.build_rain_total_label(hourly) if hourly else None,
        photo_caption=photo_caption,
        has_photo=photo_caption.phrase == WidgetPhrase.PHOTO_AT,
        chart=_build_chart(hourly[:CHART_HOUR_COUNT], time) if hourly else None,
    )


def _build_photo_caption(photo: LatestPhoto | None, time: datetime) -> WidgetLabel:
    if photo is None:
        return WidgetLabel(phrase=WidgetPhrase.NO_PHOTO)
    if photo.thumbnail is None or time >= photo.expires_at:
        return WidgetLabel(phrase=WidgetPhrase.PHOTO_EXPIRED)
    return labels.build_time_label(WidgetPhrase.PHOTO_AT, photo.observed_at, time)


def _build_chart(hourly: Sequence[HourlyForecast], time: datetime) -> WidgetChart:
    rain_scale_mm = max(MIN_RAIN_SCALE_MM, *(item.rain_mm for item in hourly))
    return WidgetChart(
        states=[item.state for item in hourly],
        dry_chances=[item.dry_chance for item in hourly],
        rain_chances=[item.rain_chance for item in hourly],
        rain_levels=[round(item.rain_mm / rain_scale_mm, 2) for item in hourly],
        ticks=[labels.build_tick_label(item.hour, time) for item in hourly[::TICK_INTERVAL_HOURS]],
    )
