from functools import cache

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: SecretStr

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url.get_secret_value()).set(drivername="postgresql+psycopg")

    @property
    def connection_string(self) -> str:
        url = self.sqlalchemy_url.set(drivername="postgresql")
        return url.render_as_string(hide_password=False)


class Settings(DatabaseSettings):
    """Environment variables of the API and the worker; see docs/deployment.md."""

    jwt_secret: SecretStr = Field(min_length=32)
    public_url: str
    file_store_url: str
    smtp_url: SecretStr
    mail_from: str
    celery_broker_url: SecretStr | None = None
    app_link_prefix: str = "crewlight://"
    password_hash_rounds: int = 12

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")


@cache
def get_settings() -> Settings:
    return Settings()
