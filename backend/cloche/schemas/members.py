from typing import Annotated
from uuid import UUID

from cloche.models import MemberRole, MemberStatus
from cloche.schemas.base import ApiModel, EmailAddress, constrain_name

MAX_DISPLAY_NAME_LENGTH = 40

DisplayName = Annotated[str, constrain_name(MAX_DISPLAY_NAME_LENGTH)]


class MemberResponse(ApiModel):
    id: UUID
    restaurant_id: UUID
    user_id: UUID | None
    email: str
    display_name: str
    role: MemberRole
    status: MemberStatus


class StaffMemberResponse(MemberResponse):
    has_alerts_enabled: bool


class MemberListResponse(ApiModel):
    members: list[StaffMemberResponse]


class InviteMemberRequest(ApiModel):
    email: EmailAddress
    role: MemberRole
    display_name: DisplayName | None = None


class UpdateMemberRequest(ApiModel):
    role: MemberRole


class UpdateProfileRequest(ApiModel):
    display_name: DisplayName


class PushTokenRequest(ApiModel):
    """`token` is the phone's installation ID."""

    token: Annotated[str, constrain_name(200)]
    is_enabled: bool
