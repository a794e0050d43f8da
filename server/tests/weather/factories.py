"""Factories that commit stored weather."""

from datetime import UTC, datetime

import numpy as np

from enxuto.radar.grid import GRID_WINDOW, encode_rate_grid
from enxuto.radar.models import RadarFrame, RadarOverlay
from enxuto.weather.models import Station, StationReading
from enxuto.weather.series import ENSEMBLE_POINTS, HOUR, Ensemble, WeatherVariables
from enxuto.weather.storage import store_ensemble

DRY_WEATHER = {
    "precipitation_mm": 0.0,
    "temperature_c": 15.0,
    "humidity_percent": 70.0,
    "wind_speed_m_s": 3.0,
    "radiation_w_m2": 0.0,
}


def create_station(session, **overrides):
    defaults = {
        "id": 1200535,
        "name": "Lisboa (Geofísico)",
        "lat": 38.7191,
        "lon": -9.1497,
        "listed_at": datetime.now(UTC),
    }
    station = Station(**defaults | overrides)
    session.add(station)
    session.commit()
    return station


def create_reading(session, station, end_time, **overrides):
    session.add(StationReading(station_id=station.id, end_time=end_time, **DRY_WEATHER | overrides))
    session.commit()


def create_radar_frame(session, time, rates_mm_h=0.0):
    """`rates_mm_h` is broadcast to the region's grid."""
    rate_grid = encode_rate_grid(np.broadcast_to(rates_mm_h, GRID_WINDOW.shape))
    session.add(RadarFrame(time=time, rate_grid=rate_grid))
    session.commit()


def create_radar_overlay(session, time, png=b"png", has_rain=True):
    create_radar_frame(session, time)
    session.add(RadarOverlay(time=time, png=png, has_rain=has_rain))
    session.commit()


def create_ensemble(session, first_end_time, member_count=10, hour_count=96, **overrides):
    """Each override is broadcast to (points, members, hours)."""
    shape = (len(ENSEMBLE_POINTS), member_count, hour_count)
    values = {
        name: np.broadcast_to(value, shape) for name, value in (DRY_WEATHER | overrides).items()
    }
    end_times = [first_end_time + index * HOUR for index in range(hour_count)]
    store_ensemble(session, Ensemble(end_times, WeatherVariables(**values)), datetime.now(UTC))
    session.commit()
