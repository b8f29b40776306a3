"""Locks on an e-mail address, held until the commit.

To rule out deadlocks, acquire in this order: lock_account, lock_restaurant, lock_invitation_mails.
"""

from sqlalchemy import func, select

from cloche.database import db_session


def lock_account(email: str) -> None:
    """Serialize the sign-ins, the new memberships and the account deletion of `email`."""
    _acquire_advisory_lock(f"account:{email}")


def lock_invitation_mails(email: str) -> None:
    """Serialize all restaurants' invitations to `email`, so that they cannot exceed its limits."""
    _acquire_advisory_lock(f"invitation_mails:{email}")


def _acquire_advisory_lock(key: str) -> None:
    db_session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
