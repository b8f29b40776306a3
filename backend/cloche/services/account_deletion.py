from uuid import UUID

from sqlalchemy import delete, select, update

from cloche.database import db_session
from cloche.models import (
    DiningTable,
    InvitationMail,
    KitchenTicket,
    Language,
    Member,
    MemberStatus,
    SignInCode,
    SocketConnection,
    Tab,
    User,
    get_current_time,
)
from cloche.services.address_locks import lock_account
from cloche.services.changes import ChangeSet, commit_and_publish_changes, lock_restaurant
from cloche.services.members import check_not_last_manager, has_other_active_member
from cloche.services.sessions import Account
from cloche.services.sockets import disconnect_sockets, list_socket_ids

ANONYMOUS_DISPLAY_NAMES = {
    Language.ENGLISH: "Former staff",
    Language.SPANISH: "Antiguo empleado",
    Language.FRENCH: "Ancien employé",
    Language.PORTUGUESE: "Ex-funcionário",
}


def delete_account(account: Account) -> None:
    """Delete the user, and anonymize their memberships and invitations in every restaurant."""
    lock_account(account.email)
    members = db_session.scalars(select(Member).filter_by(email=account.email)).all()
    # A fixed order keeps two deletions that share restaurants from deadlocking.
    restaurant_ids = sorted({member.restaurant_id for member in members})
    restaurants = [lock_restaurant(restaurant_id) for restaurant_id in restaurant_ids]
    for member in members:
        db_session.refresh(member)
        if member.status == MemberStatus.ACTIVE and member.deleted_at is None:
            _prepare_restaurant_for_removal(member)
        _anonymize_member(member)

    socket_ids = list_socket_ids(SocketConnection.member_id.in_(member.id for member in members))
    for model in (InvitationMail, SignInCode, User):
        db_session.execute(delete(model).filter_by(email=account.email))
    db_session.commit()
    disconnect_sockets(socket_ids)
    for restaurant in restaurants:
        commit_and_publish_changes(ChangeSet(restaurant, is_restaurant_changed=True))


def _prepare_restaurant_for_removal(member: Member) -> None:
    if has_other_active_member(member):
        check_not_last_manager(member)
    else:
        _deactivate_restaurant(member.restaurant_id)


def _deactivate_restaurant(restaurant_id: UUID) -> None:
    """Revoke the invitations and QR codes of a restaurant that loses its only member."""
    for model in (Member, DiningTable):
        statement = update(model).filter_by(restaurant_id=restaurant_id, deleted_at=None)
        db_session.execute(statement.values(deleted_at=get_current_time()))


def _anonymize_member(member: Member) -> None:
    member.deleted_at = member.deleted_at or get_current_time()
    member.display_name = ANONYMOUS_DISPLAY_NAMES[member.restaurant.language]
    member.email = ""
    member.push_token = None
    # The condition on tab_id lets the update use an index, which created_by lacks.
    tab_ids = select(Tab.id).filter_by(restaurant_id=member.restaurant_id)
    db_session.execute(
        update(KitchenTicket)
        .where(KitchenTicket.tab_id.in_(tab_ids), KitchenTicket.created_by == member.id)
        .values(content=KitchenTicket.content.concat({"waiter_name": member.display_name}))
    )
