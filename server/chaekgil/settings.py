"""Configuration from environment variables and an optional server/.env file."""

from pathlib import Path
from typing import Annotated
from urllib.parse import urlsplit

from fastapi import Depends, Request
from pydantic import Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
CONTENT_DIRECTORY = SERVER_DIRECTORY / "content"


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY / ".env",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )

    database_url: str = "postgresql://localhost:5432/chaekgil"
    cors_origins: Annotated[list[str], NoDecode] = Field(default_factory=list)

    valhalla_url: HttpUrl | None = None
    public_base_url: HttpUrl | None = None
    apple_team_id: str | None = Field(default=None, pattern=r"^[0-9A-Z]{10}$")
    android_certificate_fingerprints: Annotated[
        list[Annotated[str, Field(pattern=r"^[0-9A-F]{2}(:[0-9A-F]{2}){31}$")]], NoDecode
    ] = Field(default_factory=list)
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None

    assistant_model_url: HttpUrl | None = None
    assistant_model_name: str = "default"
    assistant_model_api_key: SecretStr | None = None
    # Below the app's 30-second timeout, so that the catalog query can still answer.
    assistant_model_timeout_seconds: float = Field(default=25, gt=0)

    data4library_api_key: SecretStr | None = None
    data4library_url: HttpUrl = HttpUrl("https://data4library.kr/api/")
    data4library_daily_quota: int = Field(default=500, ge=1, le=1_000_000)

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, database_url: str) -> str:
        parts = urlsplit(database_url)
        is_postgresql = parts.scheme in {"postgres", "postgresql", "postgresql+psycopg"}
        if not is_postgresql or parts.port == 0 or not parts.path.strip("/"):
            raise ValueError("expected postgresql://user:password@host:port/database")
        return database_url

    @field_validator("cors_origins", "android_certificate_fingerprints", mode="before")
    @classmethod
    def split_comma_separated(cls, value: object) -> object:
        if isinstance(value, str):
            return [item.strip() for item in value.split(",") if item.strip()]
        return value


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
