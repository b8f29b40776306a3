from typing import Literal

from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    database_url: str
    secret_key: SecretStr = Field(min_length=32)
    public_base_url: HttpUrl
    # Without Redis, events stay within one process and Celery tasks run during the request.
    redis_url: str | None = None
    socket_async_mode: Literal["gevent", "threading"] = "gevent"
