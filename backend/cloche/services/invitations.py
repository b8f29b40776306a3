"""An invitation is a Member whose status is invited."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import delete, select

from cloche.database import db_session
from cloche.errors import ApiError, ConflictError, ErrorCode, check_limit
from cloche.limits import MAX_MEMBER_COUNT
from cloche.models import InvitationMail, Member, MemberStatus, get_current_time
from cloche.schemas.members import InviteMemberRequest
from cloche.services.address_locks import lock_account, lock_invitation_mails
from cloche.services.changes import lock_restaurant
from cloche.services.mail import send_mail
from cloche.services.members import commit_member_change, derive_display_name, find_membership
from cloche.services.rate_limits import check_mail_rate_limits
from cloche.services.records import count_records, select_records

MAX_MAILS_PER_ADDRESS = {timedelta(minutes=15): 3, timedelta(days=1): 10}
MAX_MAILS_PER_RESTAURANT = {timedelta(days=1): 300}


def create_invitation(restaurant_id: UUID, request: InviteMemberRequest) -> Member:
    if db_session.scalar(select_records(Member, restaurant_id).filter_by(email=request.email)):
        message = f"email {request.email} already has a membership or an invitation"
        raise ApiError(
            HTTPStatus.CONFLICT, ErrorCode.ALREADY_ON_STAFF, message, {"email": [message]}
        )
    member_count = count_records(Member, restaurant_id) + 1
    check_limit("email", "member count", member_count, MAX_MEMBER_COUNT)

    invitation = Member(
        restaurant_id=restaurant_id,
        email=request.email,
        display_name=request.display_name or derive_display_name(request.email),
        role=request.role,
        status=MemberStatus.INVITED,
    )
    db_session.add(invitation)
    db_session.flush()
    return invitation


def record_invitation_mail(invitation: Member) -> None:
    """Count one mail for `invitation` against the rate limits, or raise a 429."""
    if not invitation.is_pending:
        message = f"member {invitation.id} has already accepted the invitation"
        raise ConflictError(ErrorCode.ALREADY_ON_STAFF, message)
    email, restaurant_id = invitation.email, invitation.restaurant_id
    lock_invitation_mails(email)
    check_mail_rate_limits(InvitationMail, InvitationMail.email == email, MAX_MAILS_PER_ADDRESS)
    check_mail_rate_limits(
        InvitationMail, InvitationMail.restaurant_id == restaurant_id, MAX_MAILS_PER_RESTAURANT
    )
    db_session.add(InvitationMail(restaurant_id=restaurant_id, email=email))


def send_invitation_mail(invitation_id: UUID, inviter_id: UUID) -> None:
    invitation = db_session.get_one(Member, invitation_id)
    # It may have been accepted or revoked while the task was queued.
    if not invitation.is_pending:
        return
    send_mail(
        invitation.email,
        "invitation",
        invitation.restaurant.language,
        email=invitation.email,
        inviter_name=db_session.get_one(Member, inviter_id).display_name,
        restaurant_name=invitation.restaurant.name,
        role=invitation.role,
    )


def accept_oldest_invitation(user_id: UUID, email: str) -> Member | None:
    """Accept an invitation unless the user has a membership. Return the membership, if any."""
    lock_account(email)
    if member := find_membership(user_id):
        return member

    query = select(Member).filter_by(email=email, deleted_at=None).order_by(Member.created_at)
    invitation = db_session.scalar(query.limit(1))
    if invitation is None:
        return None
    lock_restaurant(invitation.restaurant_id)
    db_session.refresh(invitation)
    if not invitation.is_pending:
        return None

    invitation.user_id = user_id
    invitation.status = MemberStatus.ACTIVE
    commit_member_change(invitation)
    return invitation


def delete_expired_invitation_mails() -> None:
    """Delete the mail records that no rate limit counts any more."""
    cutoff_time = get_current_time() - max(MAX_MAILS_PER_ADDRESS | MAX_MAILS_PER_RESTAURANT)
    db_session.execute(delete(InvitationMail).where(InvitationMail.created_at < cutoff_time))
