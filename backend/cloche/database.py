from typing import cast

from flask import g
from sqlalchemy import URL, Engine, create_engine, make_url
from sqlalchemy.orm import Session
from werkzeug.local import LocalProxy

from cloche.dependencies import get_dependencies


def create_database_engine(database_url: str | URL) -> Engine:
    # SQLAlchemy maps a plain postgresql:// URL to psycopg 3.
    url = make_url(database_url).set(drivername="postgresql+psycopg2")
    return create_engine(
        url,
        hide_parameters=True,
        connect_args={"connect_timeout": 5, "options": "-c timezone=UTC -c jit=off"},
    )


def _get_session() -> Session:
    if "db_session" not in g:
        g.db_session = Session(get_dependencies().engine, expire_on_commit=False)
    return cast(Session, g.db_session)


def close_session(_error: BaseException | None = None) -> None:
    if "db_session" in g:
        g.pop("db_session").close()


db_session = cast(Session, LocalProxy(_get_session))
"""The session of the current request, socket event or task."""
