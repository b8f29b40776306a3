import logging
from typing import cast

from flask import g
from pydantic_core import from_json
from sqlalchemy import URL, Engine, create_engine, event, make_url
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.orm import Session
from werkzeug.local import LocalProxy

from cloche.dependencies import get_dependencies

logger = logging.getLogger(__name__)

CONNECTION_TIMEOUT_SECONDS = 5
SESSION_PARAMETERS = {
    "timezone": "UTC",
    # Shorter than the app's request timeout. It also bounds the wait for a lock.
    "statement_timeout": "10s",
    # Releases a restaurant's lock if its holder stalls.
    "idle_in_transaction_session_timeout": "30s",
    # Compiling the snapshot query of a large map takes longer than running it.
    "jit": "off",
}


def create_database_engine(database_url: str | URL) -> Engine:
    # SQLAlchemy maps a plain postgresql:// URL to psycopg 3.
    url = make_url(database_url).set(drivername="postgresql+psycopg2")
    options = " ".join(f"-c {name}={value}" for name, value in SESSION_PARAMETERS.items())
    engine = create_engine(
        url,
        hide_parameters=True,
        json_deserializer=from_json,
        pool_pre_ping=True,
        pool_size=10,
        max_overflow=10,
        pool_timeout=CONNECTION_TIMEOUT_SECONDS,
        connect_args={
            "connect_timeout": CONNECTION_TIMEOUT_SECONDS,
            "tcp_user_timeout": CONNECTION_TIMEOUT_SECONDS * 1000,
            "keepalives_idle": CONNECTION_TIMEOUT_SECONDS,
            "options": options,
        },
    )
    event.listen(engine, "handle_error", _convert_disconnect_error)
    return engine


def _convert_disconnect_error(context: ExceptionContext) -> OperationalError | None:
    """Report every lost connection as OperationalError. psycopg2 also uses other classes."""
    if context.is_disconnect and isinstance(context.sqlalchemy_exception, DBAPIError):
        return OperationalError(None, None, context.original_exception, connection_invalidated=True)
    return None


def _get_session() -> Session:
    if "db_session" not in g:
        g.db_session = Session(get_dependencies().engine, expire_on_commit=False)
    return cast(Session, g.db_session)


def close_session(_error: BaseException | None = None) -> None:
    if "db_session" not in g:
        return
    try:
        g.pop("db_session").close()
    except OperationalError as error:
        # PostgreSQL rolls back the transaction of a lost connection, so the response is valid.
        logger.warning("the final rollback failed: %s", error.args[0])


db_session = cast(Session, LocalProxy(_get_session))
"""The session of the current request, socket event or task."""
