from collections.abc import Sequence
from uuid import UUID

from flask_socketio import disconnect
from sqlalchemy import ColumnElement, delete, select

from cloche.database import db_session
from cloche.logs import log_failure
from cloche.models import Member, SocketConnection


def register_socket(socket_id: str, session_id: UUID, member_id: UUID) -> bool:
    """Return False if the member was removed after the socket's token was authenticated."""
    # The row lock delays a concurrent removal until it can find this socket.
    query = select(Member.id).filter_by(id=member_id, deleted_at=None).with_for_update(read=True)
    if db_session.scalar(query) is None:
        return False
    db_session.add(
        SocketConnection(socket_id=socket_id, session_id=session_id, member_id=member_id)
    )
    db_session.commit()
    return True


def unregister_socket(socket_id: str) -> None:
    db_session.execute(delete(SocketConnection).filter_by(socket_id=socket_id))
    db_session.commit()


def list_socket_ids(condition: ColumnElement[bool]) -> Sequence[str]:
    return db_session.scalars(select(SocketConnection.socket_id).where(condition)).all()


def disconnect_sockets(socket_ids: Sequence[str]) -> None:
    """Disconnect the sockets on whichever server process holds them. Call after the commit."""
    for socket_id in socket_ids:
        with log_failure("disconnecting a socket"):
            disconnect(sid=socket_id, namespace="/")
