"""Socket.IO rooms and event delivery."""

from collections.abc import Iterable
from typing import cast
from uuid import UUID
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import current_app
from flask_socketio import SocketIO
from pydantic import BaseModel
from socketio.packet import Packet


class JsonOnlyPacket(Packet):  # type: ignore[misc]  # python-socketio has no types.
    """Skips the search of every payload for bytes, which takes longer than encoding it."""

    uses_binary_events = False


def get_socket_server() -> SocketIO:
    return cast(SocketIO, current_app.extensions["socketio"])


def get_restaurant_room(restaurant_id: UUID) -> str:
    return f"restaurant:{restaurant_id}"


def get_member_room(member_id: UUID) -> str:
    return f"member:{member_id}"


def emit_event(event_name: str, payload: BaseModel, room: str) -> None:
    """The socket server's `json` option, PydanticJsonProvider, serializes `payload`."""
    get_socket_server().emit(event_name, payload, to=room)


def disable_websocket_compression(wsgi_app: WSGIApplication) -> WSGIApplication:
    """Hide the client's offer: simple-websocket would keep a zlib context for every socket."""

    def call_app(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return call_app
