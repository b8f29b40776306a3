"""Socket.IO rooms and event delivery."""

from typing import cast
from uuid import UUID

from flask import current_app
from flask_socketio import SocketIO
from pydantic import BaseModel


def get_socket_server() -> SocketIO:
    return cast(SocketIO, current_app.extensions["socketio"])


def get_restaurant_room(restaurant_id: UUID) -> str:
    return f"restaurant:{restaurant_id}"


def get_member_room(member_id: UUID) -> str:
    return f"member:{member_id}"


def emit_event(event_name: str, payload: BaseModel, room: str) -> None:
    get_socket_server().emit(event_name, payload.model_dump(mode="json", by_alias=True), to=room)
