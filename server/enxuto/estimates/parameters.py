"""Converts spots and stored weather variables to the drying model's inputs."""

from collections.abc import Sequence

from enxuto.drying.inputs import SpotParameters, Weather
from enxuto.drying.model import KMH_PER_M_S
from enxuto.geography import Position
from enxuto.spots.models import Spot
from enxuto.weather.series import WeatherVariables


def list_positions(spots: Sequence[Spot]) -> list[Position]:
    return [Position(spot.lat, spot.lon) for spot in spots]


def build_spot_parameters(spots: Sequence[Spot]) -> SpotParameters:
    return SpotParameters.from_attributes(
        surfaces=[spot.surface for spot in spots],
        covers=[spot.covered for spot in spots],
        drying_factors=[spot.drying_factor for spot in spots],
    )


def build_model_weather(variables: WeatherVariables) -> Weather:
    return Weather(
        rain_rate_mm_h=variables.precipitation_mm,
        temperature_c=variables.temperature_c,
        relative_humidity_pct=variables.humidity_percent,
        wind_speed_kmh=variables.wind_speed_m_s * KMH_PER_M_S,
        shortwave_w_m2=variables.radiation_w_m2,
    )
