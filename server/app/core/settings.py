"""Settings, read from the environment."""

import re

from pydantic import Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 8
PLACEHOLDER_PATTERN = re.compile("change|example|placeholder|secret", re.IGNORECASE)


class DatabaseSettings(BaseSettings):
    """The settings of processes that sign no tokens: migrations, Celery and commands."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)


class WorkerSettings(DatabaseSettings):
    celery_broker_url: str | None = Field(default=None, repr=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr
    public_url: HttpUrl
    host: str = "127.0.0.1"
    port: int = Field(default=8000, ge=1, le=65535)
    rate_limit_per_minute: int = Field(default=60, ge=1)
    apple_team_id: str | None = None
    android_certificate_fingerprints: list[str] = []
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
            or PLACEHOLDER_PATTERN.search(value)
        ):
            raise ValueError(
                f"SECRET_KEY must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key
