from typing import Literal

from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres")
    secret_key: SecretStr = Field(min_length=32)
    public_base_url: HttpUrl
    # Without Redis, events stay within one process and Celery tasks run during the request.
    redis_url: str | None = None
    # The number of proxies that append to X-Forwarded-For. With 0, the header is ignored.
    trusted_proxy_count: int = Field(default=0, ge=0)
    # The number of restaurants whose latest snapshot each process keeps in memory.
    snapshot_cache_size: int = Field(default=128, ge=0)
    socket_async_mode: Literal["gevent", "threading"] = "gevent"


class ProductionSettings(Settings):
    redis_url: str = Field(pattern=r"^(rediss?|unix)://")
