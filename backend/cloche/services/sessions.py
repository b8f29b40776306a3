import hashlib
import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, delete, select, update
from sqlalchemy.orm import joinedload

from cloche.database import db_session
from cloche.models import Member, SocketConnection, User, UserSession, get_current_time
from cloche.services.sockets import disconnect_sockets, list_socket_ids

SESSION_IDLE_TIMEOUT = timedelta(days=30)
# Limits how often authentication writes to the database.
LAST_USED_RESOLUTION = timedelta(hours=1)

_ACCOUNT_BY_TOKEN_HASH = (
    select(UserSession.id, UserSession.last_used_at, User.id, User.email, Member)
    .join_from(UserSession, User)
    .outerjoin(Member, and_(Member.user_id == User.id, Member.deleted_at.is_(None)))
    .options(joinedload(Member.restaurant))
    .where(UserSession.token_hash == bindparam("token_hash"))
)


@dataclass(frozen=True)
class Account:
    """The authenticated user of a request, with their active membership."""

    session_id: UUID
    user_id: UUID
    email: str
    member: Member | None
    # Flask-Login reads this attribute.
    is_authenticated: bool = True


def get_or_create_user(email: str) -> User:
    user = db_session.scalar(select(User).where(User.email == email))
    if user is None:
        user = User(email=email)
        db_session.add(user)
        db_session.flush()
    return user


def create_session(user_id: UUID) -> str:
    """Return the new session's token. Only its hash is stored."""
    token = secrets.token_urlsafe(32)
    db_session.add(UserSession(user_id=user_id, token_hash=hash_token(token)))
    return token


def authenticate_token(token: str) -> Account | None:
    row = db_session.execute(_ACCOUNT_BY_TOKEN_HASH, {"token_hash": hash_token(token)}).first()
    if row is None:
        return None
    session_id, last_used_at, user_id, email, member = row
    now = get_current_time()
    if now - last_used_at > SESSION_IDLE_TIMEOUT:
        return None
    if now - last_used_at > LAST_USED_RESOLUTION:
        db_session.execute(update(UserSession).filter_by(id=session_id).values(last_used_at=now))
        db_session.commit()
    return Account(session_id, user_id, email, member)


def delete_session(session_id: UUID) -> None:
    """Delete the session, commit, and disconnect its sockets."""
    # The row lock keeps a new socket from registering after the list is read.
    db_session.get(UserSession, session_id, with_for_update=True)
    socket_ids = list_socket_ids(SocketConnection.session_id == session_id)
    db_session.execute(delete(UserSession).filter_by(id=session_id))
    db_session.commit()
    disconnect_sockets(socket_ids)


def delete_expired_sessions() -> None:
    cutoff_time = get_current_time() - SESSION_IDLE_TIMEOUT
    db_session.execute(delete(UserSession).where(UserSession.last_used_at < cutoff_time))


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()
