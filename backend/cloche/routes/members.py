from uuid import UUID

from apiflask import APIBlueprint

from cloche.logs import log_failure
from cloche.models import Member
from cloche.routes.access import get_current_member, lock_current_manager, require_manager
from cloche.schemas.members import (
    InviteMemberRequest,
    MemberListResponse,
    MemberResponse,
    UpdateMemberRequest,
)
from cloche.services import invitations as invitation_service
from cloche.services import members as member_service
from cloche.services.records import get_record
from cloche.tasks import deliver_invitation_mail

blueprint = APIBlueprint("members", __name__)


@blueprint.get("/members")
@require_manager
@blueprint.output(MemberListResponse)
def list_members() -> MemberListResponse:
    """List the active members and the pending invitations, ordered by name."""
    members = member_service.list_members(get_current_member().restaurant_id)
    return MemberListResponse(members=members)


@blueprint.post("/members")
@require_manager
@blueprint.input(InviteMemberRequest, arg_name="body")
@blueprint.output(MemberResponse)
def invite_member(body: InviteMemberRequest) -> MemberResponse:
    """Create an invitation and queue its mail."""
    manager = lock_current_manager()
    invitation = invitation_service.create_invitation(manager.restaurant_id, body)
    return _commit_and_queue_mail(invitation, manager)


@blueprint.post("/members/<uuid:member_id>/resend")
@require_manager
@blueprint.output(MemberResponse)
def resend_invitation(member_id: UUID) -> MemberResponse:
    """Queue the mail of a pending invitation again."""
    manager = lock_current_manager()
    return _commit_and_queue_mail(get_record(Member, manager.restaurant_id, member_id), manager)


@blueprint.patch("/members/<uuid:member_id>")
@require_manager
@blueprint.input(UpdateMemberRequest, arg_name="body")
@blueprint.output(MemberResponse)
def update_member(member_id: UUID, body: UpdateMemberRequest) -> MemberResponse:
    """Change the role of a member or an invitation."""
    member = get_record(Member, lock_current_manager().restaurant_id, member_id)
    member_service.change_role(member, body.role)
    member_service.commit_member_change(member)
    return MemberResponse.model_validate(member)


@blueprint.delete("/members/<uuid:member_id>")
@require_manager
@blueprint.output(MemberResponse)
def remove_member(member_id: UUID) -> MemberResponse:
    """Remove a member and disconnect their sockets, or revoke an invitation."""
    member = get_record(Member, lock_current_manager().restaurant_id, member_id)
    member_service.remove_member(member)
    return MemberResponse.model_validate(member)


def _commit_and_queue_mail(invitation: Member, inviter: Member) -> MemberResponse:
    invitation_service.record_invitation_mail(invitation)
    member_service.commit_member_change(invitation)
    with log_failure("queueing an invitation mail"):
        deliver_invitation_mail.delay(invitation.id, inviter.id)
    return MemberResponse.model_validate(invitation)
