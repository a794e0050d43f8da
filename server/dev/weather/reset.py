"""Deletes stored demo weather, so that the next ingestion loads the scenario afresh."""

from collections.abc import Collection

from sqlalchemy import delete

from enxuto.database import SessionFactory
from enxuto.providers.models import Provider, ProviderStatus
from enxuto.radar.models import RadarFrame
from enxuto.weather.models import EnsembleForecast, Station

# Each weather setting's provider, and the table whose deletion cascades to all of its data.
WEATHER_VARIABLES = {
    "IPMA_STATIONS_URL": (Provider.STATIONS, Station),
    "IPMA_RADAR_URL": (Provider.RADAR, RadarFrame),
    "ENSEMBLE_API_URL": (Provider.ENSEMBLE, EnsembleForecast),
}


def delete_demo_weather(session_factory: SessionFactory, demo_variables: Collection[str]) -> None:
    """Delete the data of the providers in `demo_variables`. A live provider's data stays."""
    with session_factory.begin() as session:
        for variable in demo_variables:
            provider, model = WEATHER_VARIABLES[variable]
            session.execute(delete(model))
            session.execute(delete(ProviderStatus).where(ProviderStatus.provider == provider))
