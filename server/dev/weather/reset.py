"""Deletes stored demo weather, so that the next ingestion loads the scenario afresh."""

from collections.abc import Collection

from sqlalchemy import delete

from enxuto.database import SessionFactory
from enxuto.providers.models import Provider, ProviderStatus
from enxuto.radar.models import RadarFrame
from enxuto.weather.models import EnsembleForecast, Station

# Each weather setting's provider, and the table whose deletion cascades to all of its data.
WEATHER_SETTINGS = {
    "IPMA_STATIONS_URL": (Provider.STATIONS, Station),
    "IPMA_RADAR_URL": (Provider.RADAR, RadarFrame),
    "ENSEMBLE_API_URL": (Provider.ENSEMBLE, EnsembleForecast),
}


def delete_demo_weather(
    session_factory: SessionFactory, demo_setting_names: Collection[str]
) -> None:
    """Delete the data of the providers in `demo_setting_names`. A live provider's data stays."""
    with session_factory.begin() as session:
        for name in demo_setting_names:
            provider, model = WEATHER_SETTINGS[name]
            session.execute(delete(model))
            session.execute(delete(ProviderStatus).where(ProviderStatus.provider == provider))
