"""Configuration, read from environment variables. Secrets have no defaults."""

from pydantic import PostgresDsn
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: PostgresDsn


class Settings(DatabaseSettings):
    cors_origins: list[str] = []
