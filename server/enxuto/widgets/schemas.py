"""Times are Unix seconds, because Swift's ISO 8601 decoder rejects fractional seconds."""

from enum import StrEnum
from uuid import UUID

from pydantic import Field

from enxuto.estimates.schemas import SpotState
from enxuto.schemas import Schema


class WidgetPhrase(StrEnum):
    VALUE = "value"
    NOW = "now"
    TIME = "time"
    DRY_NOW = "dryNow"
    DRY_AT = "dryAt"
    DRY_AT_SHORT = "dryAtShort"
    DRY_AT_CAPTION = "dryAtCaption"
    DRY_UNTIL = "dryUntil"
    DRY_UNTIL_CAPTION = "dryUntilCaption"
    STAYS_DRY = "staysDry"
    NOT_WITHIN = "notWithin"
    NO_FORECAST = "noForecast"
    RAIN_THIS_HOUR = "rainThisHour"
    RAIN_AT = "rainAt"
    RAIN_POSSIBLE = "rainPossible"
    NO_RAIN = "noRain"
    RAIN_TOTAL = "rainTotal"
    UPDATED_AT = "updatedAt"
    OFFLINE_SINCE = "offlineSince"
    REPORTED_AT = "reportedAt"
    REPORTED_CLOSED = "reportedClosed"
    PHOTO_AT = "photoAt"
    NO_PHOTO = "noPhoto"
    PHOTO_EXPIRED = "photoExpired"


class WidgetDay(StrEnum):
    """Weekdays come first, in the order of `date.weekday`."""

    MONDAY = "monday"
    TUESDAY = "tuesday"
    WEDNESDAY = "wednesday"
    THURSDAY = "thursday"
    FRIDAY = "friday"
    SATURDAY = "saturday"
    SUNDAY = "sunday"
    YESTERDAY = "yesterday"
    TODAY = "today"
    TOMORROW = "tomorrow"


class WidgetLabel(Schema):
    """Language-neutral keys into the label table that the app builds."""

    phrase: WidgetPhrase
    day: WidgetDay | None = None
    value: str | None = Field(
        default=None, examples=["state:damp", "minuteOfDay:900", "rainMm:7.5", "count:48"]
    )


class WidgetOutlook(Schema):
    sentence: WidgetLabel
    short_sentence: WidgetLabel = Field(description="For the Small and Lock Screen styles.")
    caption: WidgetLabel = Field(description="With `headline`, the sentence split over two lines.")
    headline: WidgetLabel


class WidgetChart(Schema):
    """Each series has 24 hourly values, starting with the entry's hour."""

    states: list[SpotState]
    dry_chances: list[float]
    rain_chances: list[float]
    rain_levels: list[float] = Field(description="Bar heights from 0 to 1.")
    ticks: list[WidgetLabel] = Field(description="The axis label of every third hour.")


class WidgetCondition(Schema):
    state: SpotState
    state_name: WidgetLabel
    source: WidgetLabel
    offline_source: WidgetLabel = Field(description="Replaces `source` after a failed refresh.")
    outlook: WidgetOutlook
    rain: WidgetLabel
    rain_total: WidgetLabel | None
    photo_caption: WidgetLabel
    has_photo: bool
    chart: WidgetChart | None


class WidgetEntry(Schema):
    starts_at: int
    condition: WidgetCondition | None = Field(description="Null in the last entry: out of date.")


class WidgetPhoto(Schema):
    id: UUID
    report_id: UUID
    thumbnail_url: str
    aspect_ratio: float = Field(description="Width divided by height.")
    expires_at: int


class WidgetTimeline(Schema):
    name: str
    name_short: str
    photo: WidgetPhoto | None = Field(description="The latest photo, unless it has expired.")
    entries: list[WidgetEntry] = Field(description="Each applies until the next one starts.")
