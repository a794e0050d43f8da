from datetime import timedelta

from sqlalchemy import select

from enxuto.radar.models import RadarFrame, RadarOverlay
from enxuto.retention import delete_expired_data
from enxuto.weather.models import StationReading
from enxuto.weather.series import HOUR
from tests.weather.factories import (
    create_radar_frame,
    create_radar_overlay,
    create_reading,
    create_station,
)
from tests.weather.responses import NOON


def test_readings_are_kept_for_30_days(session):
    station = create_station(session)
    create_reading(session, station, NOON - HOUR)
    create_reading(session, station, NOON)

    delete_expired_data(session, NOON + timedelta(days=30))

    assert session.scalars(select(StationReading.end_time)).all() == [NOON]


def test_radar_rain_is_kept_for_30_days(session):
    create_radar_frame(session, NOON - HOUR)
    create_radar_frame(session, NOON)

    delete_expired_data(session, NOON + timedelta(days=30))

    assert session.scalars(select(RadarFrame.time)).all() == [NOON]


def test_overlays_are_kept_for_3_hours(session):
    create_radar_overlay(session, NOON - HOUR)
    create_radar_overlay(session, NOON)

    delete_expired_data(session, NOON + 3 * HOUR)

    assert session.scalars(select(RadarOverlay.time)).all() == [NOON]
