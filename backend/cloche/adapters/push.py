from collections.abc import Sequence
from typing import TYPE_CHECKING, Protocol
from uuid import UUID

from pydantic import BaseModel

from cloche.adapters.sockets import emit_event, get_member_room

if TYPE_CHECKING:
    from cloche.models import Member


class PushMessage(BaseModel):
    title: str
    body: str


class PushSender(Protocol):
    def send(self, member_ids: Sequence[UUID], title: str, body: str) -> None: ...

    def register_token(self, member: "Member", token: str | None) -> None: ...


class SocketPushSender:
    """Emits to each member's Socket.IO room. The phone raises a local notification."""

    def send(self, member_ids: Sequence[UUID], title: str, body: str) -> None:
        for member_id in member_ids:
            emit_event("push", PushMessage(title=title, body=body), get_member_room(member_id))

    def register_token(self, member: "Member", token: str | None) -> None:
        member.push_token = token
