"""Builds weather scenarios around a fixed day in July, when Lisbon is one hour ahead of UTC."""

from datetime import UTC, datetime, timedelta

from pydantic import TypeAdapter

from enxuto.estimates.history import build_weather_history
from enxuto.estimates.queries import load_estimates_json
from enxuto.estimates.schemas import EstimateResponse
from enxuto.estimates.service import REPLAY_DURATION, refresh_estimates
from enxuto.estimates.sources import load_weather_sources
from enxuto.geography import Position
from enxuto.radar.grid import FRAME_INTERVAL
from enxuto.weather.series import list_interval_ends
from enxuto.weather.storage import ReadingRecord, store_readings
from tests.weather.factories import DRY_WEATHER, create_radar_frame, create_station

# The position that `create_spot` uses by default.
SPOT_POSITION = Position(38.7215, -9.19002)
KM_PER_DEGREE_OF_LATITUDE = 111.195
ESTIMATES_ADAPTER = TypeAdapter(list[EstimateResponse])

# On concrete that this weather has warmed, any puddle dries within one hour.
SUNNY_WEATHER = {
    "temperature_c": 25.0,
    "humidity_percent": 55.0,
    "wind_speed_m_s": 4.0,
    "radiation_w_m2": 800.0,
}
# A puddle on concrete loses 0.03 mm an hour in this weather.
HUMID_WEATHER = {"temperature_c": 11.0, "humidity_percent": 92.0, "wind_speed_m_s": 2.0}


def get_time(hour, minute=0):
    """Return a UTC time relative to the midnight that starts 15 July 2027."""
    return datetime(2027, 7, 15, tzinfo=UTC) + timedelta(hours=hour, minutes=minute)


def create_station_history(
    session, first_hour=-10, last_hour=14, distance_km=1, rain_by_hour=None, **weather
):
    """Create a station north of the spot, with a reading stamped at each hour of the range."""
    station = create_station(
        session,
        id=round(distance_km * 1000),
        lat=SPOT_POSITION.lat + distance_km / KM_PER_DEGREE_OF_LATITUDE,
        lon=SPOT_POSITION.lon,
    )
    readings = []
    for hour in range(first_hour, last_hour + 1):
        values = DRY_WEATHER | weather
        values["precipitation_mm"] = (rain_by_hour or {}).get(hour, values["precipitation_mm"])
        readings.append(ReadingRecord(station.id, get_time(hour), **values))
    store_readings(session, readings)
    session.commit()
    return station


def create_radar_frames(session, start, end, rate_mm_h):
    """Create the frames after `start` and not after `end`."""
    for time in list_interval_ends(start, end, FRAME_INTERVAL):
        create_radar_frame(session, time, rate_mm_h)


def build_hourly_values(values_by_hour, default=0.0):
    """Return 96 values for an ensemble whose first stamp is `get_time(0)`."""
    return [values_by_hour.get(hour, default) for hour in range(96)]


def find_estimate(session, spot_id):
    """Return the estimate that the API serves now, or None."""
    content = load_estimates_json(session, datetime.now(UTC), [spot_id])
    return next(iter(ESTIMATES_ADAPTER.validate_json(content)), None)


def compute_estimate(session, spot):
    refresh_estimates(session)
    return find_estimate(session, spot.id)


def load_history(session):
    sources = load_weather_sources(session, [SPOT_POSITION], REPLAY_DURATION, datetime.now(UTC))
    return build_weather_history(sources)
