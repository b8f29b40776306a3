from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from cloche.models.base import Base, get_current_time


class User(Base):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class SignInCode(Base):
    """Rows outlive their code, because the rate limits count them."""

    __tablename__ = "sign_in_codes"
    __table_args__ = (Index(None, "email", "created_at"), Index(None, "ip_address", "created_at"))

    email: Mapped[str]
    ip_address: Mapped[str]
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    is_undelivered: Mapped[bool] = mapped_column(default=False)
    is_used: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class UserSession(Base):
    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)


class SocketConnection(Base):
    """Lets any server process find the sockets to disconnect on sign-out or removal."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(unique=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True
    )
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
