"""Creates and drops the databases of the dev server, the tests and the benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import URL, Connection, make_url, text

from cloche.database import create_database_engine


def create_database_if_missing(database_url: str | URL) -> None:
    url = make_url(database_url)
    with _connect_to_server(url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": url.database}) is None:
            connection.execute(text(f"CREATE DATABASE {_quote_database_name(connection, url)}"))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database on the server of DATABASE_URL, then drop it."""
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql://"))
    url = server_url.set(database=f"cloche_test_{uuid4().hex[:12]}")
    create_database_if_missing(url)
    try:
        yield url.render_as_string(hide_password=False)
    finally:
        with _connect_to_server(url) as connection:
            name = _quote_database_name(connection, url)
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


@contextmanager
def _connect_to_server(url: URL) -> Iterator[Connection]:
    engine = create_database_engine(url.set(database="postgres"))
    try:
        with engine.connect() as connection:
            yield connection.execution_options(isolation_level="AUTOCOMMIT")
    finally:
        engine.dispose()


def _quote_database_name(connection: Connection, url: URL) -> str:
    return connection.dialect.identifier_preparer.quote_identifier(str(url.database))
