"""Typed settings, read from environment variables."""

import re
from typing import TypeVar

from pydantic import Field, HttpUrl, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

IPMA_STATIONS_URL = "https://api.ipma.pt/open-data/observation/meteorology/stations/"
IPMA_RADAR_URL = "https://www.ipma.pt/resources.www/transf/radar/"


class DatabaseSettings(BaseSettings):
    """The settings of commands that only access the database."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(
        repr=False,
        description="a percent-encoded URL such as postgresql://user:password@host:5432/enxuto",
    )

    @field_validator("database_url")
    @classmethod
    def validate_url(cls, database_url: str) -> str:
        if not database_url.startswith(("postgresql://", "postgres://", "postgresql+psycopg://")):
            raise ValueError("database_url must use the postgresql scheme")
        # `make_url` raises ValueError for a port that is not a number.
        if "@" in (make_url(database_url).host or ""):
            raise ValueError("database_url must encode an @ in its password as %40")
        return database_url


class Settings(DatabaseSettings):
    admin_secret: SecretStr = Field(
        min_length=32, description="a random string of at least 32 ASCII characters without spaces"
    )
    ipma_stations_url: HttpUrl = Field(
        default=HttpUrl(IPMA_STATIONS_URL),
        description="the URL of the directory that holds stations.json and observations.json",
    )
    ipma_radar_url: HttpUrl = Field(
        default=HttpUrl(IPMA_RADAR_URL),
        description="the URL of the directory that holds imgs-radar.json and por/",
    )
    ensemble_api_url: HttpUrl = Field(description="the origin of a server that serves /v1/ensemble")
    translation_api_url: HttpUrl | None = Field(
        default=None, description="the origin of a LibreTranslate server"
    )

    @field_validator("admin_secret")
    @classmethod
    def validate_characters(cls, admin_secret: SecretStr) -> SecretStr:
        # Android's HTTP client refuses non-ASCII header values, and the app trims the input.
        if not re.fullmatch(r"[!-~]+", admin_secret.get_secret_value()):
            raise ValueError("admin_secret must consist of visible ASCII characters")
        return admin_secret


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with one line that names each fix."""
    try:
        return settings_class()
    except ValidationError as error:
        instructions = []
        for issue in error.errors():
            name = str(issue["loc"][0])
            problem = "not set" if issue["type"] == "missing" else "invalid"
            description = settings_class.model_fields[name].description
            instructions.append(f"{name.upper()} is {problem}: set it to {description}.")
        raise SystemExit(" ".join(instructions)) from None
