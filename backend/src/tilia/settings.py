"""Configuration, read from environment variables. Secrets have no defaults."""

from pathlib import Path
from typing import Annotated, Literal

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import (
    Base64Bytes,
    Field,
    HttpUrl,
    NameEmail,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern="^postgres(ql)?://", repr=False)
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    encryption_key: Base64Bytes = Field(repr=False)
    encryption_fallback_key: Base64Bytes | None = Field(None, repr=False)
    jwt_secret: SecretStr = Field(min_length=32)
    backoffice_api_key: SecretStr = Field(min_length=16)
    backoffice_fallback_api_key: SecretStr | None = Field(None, min_length=16)
    metrics_api_key: SecretStr | None = Field(None, min_length=16)
    storage_directory: Path
    public_url: HttpUrl
    cors_origins: list[str] = []
    transfer_idle_timeout_seconds: PositiveFloat = 60

    throttle_identifier_limit: PositiveInt = 10
    throttle_address_limit: PositiveInt = 100
    throttle_window_seconds: PositiveInt = 900

    smtp_host: str
    smtp_port: int = Field(587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: NameEmail

    partner_url: HttpUrl
    partner_api_key: SecretStr
    partner_timeout_seconds: PositiveFloat = 8
    partner_poll_interval_seconds: PositiveFloat = 3
    partner_slow_poll_interval_seconds: PositiveFloat = 300

    event_heartbeat_interval_seconds: PositiveFloat = 20
    outbox_interval_seconds: PositiveFloat = 5
    cleanup_interval_seconds: PositiveFloat = 600

    @field_validator("encryption_key", "encryption_fallback_key")
    @classmethod
    def check_key_length(cls, key: bytes | None) -> bytes | None:
        if key is not None and len(key) != 32:
            raise ValueError(f"must encode 32 bytes, but encodes {len(key)}")
        return key


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
