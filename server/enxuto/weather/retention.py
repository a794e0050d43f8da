"""Deletes weather that neither the replay nor the calibration needs."""

from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from enxuto.radar.models import RadarFrame, RadarOverlay
from enxuto.weather.models import StationReading

WEATHER_RETENTION = timedelta(days=30)
# Longer than the hour that the API lists, so that a list held by the app stays valid.
OVERLAY_RETENTION = timedelta(hours=3)


def delete_expired_weather(session: Session, now: datetime) -> None:
    """The caller commits."""
    session.execute(delete(StationReading).where(StationReading.end_time < now - WEATHER_RETENTION))
    session.execute(delete(RadarOverlay).where(RadarOverlay.time < now - OVERLAY_RETENTION))
    session.execute(delete(RadarFrame).where(RadarFrame.time < now - WEATHER_RETENTION))
