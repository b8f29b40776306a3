"""Socket.IO handlers. Phones only listen; every write is an HTTP request."""

import logging

from flask import current_app, request
from flask_socketio import SocketIO, join_room

from cloche.adapters.sockets import get_member_room, get_restaurant_room
from cloche.services.sessions import authenticate_token
from cloche.services.sockets import register_socket, unregister_socket

logger = logging.getLogger(__name__)


def register_socket_handlers(socket_server: SocketIO) -> None:
    socket_server.on_event("connect", _handle_connect)
    socket_server.on_event("disconnect", _handle_disconnect)
    socket_server.on_error_default(_handle_error)


def _handle_connect(auth: object = None) -> bool:
    """Return False to refuse the connection."""
    token = auth.get("token") if isinstance(auth, dict) else None
    account = authenticate_token(token) if isinstance(token, str) else None
    if account is None or account.member is None:
        return False
    if not register_socket(_get_socket_id(), account.session_id, account.member.id):
        return False
    join_room(get_restaurant_room(account.member.restaurant_id))
    join_room(get_member_room(account.member.id))
    return True


def _handle_disconnect(_reason: str) -> None:
    # disconnect_sockets calls this handler during a request. A new context has its own
    # `db_session`, so that a failure here does not leave the request's session unusable.
    with current_app.app_context():
        unregister_socket(_get_socket_id())


def _handle_error(error: BaseException) -> bool:
    """Return False, so that a connection whose authentication raised is refused."""
    logger.error("a socket handler raised an exception", exc_info=error)
    return False


def _get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]  # Flask-SocketIO adds the attribute.
