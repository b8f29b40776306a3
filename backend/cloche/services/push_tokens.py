from cloche.dependencies import get_dependencies
from cloche.models import Member
from cloche.schemas.members import PushTokenRequest
from cloche.services.changes import ChangeSet


def update_push_token(member: Member, request: PushTokenRequest) -> ChangeSet:
    if request.is_enabled:
        return _register_token(member, request.token)
    # A phone that denies notifications must not unregister the member's other phone.
    if request.token != member.push_token:
        return ChangeSet(member.restaurant, is_replay=True)
    return clear_push_token(member)


def clear_push_token(member: Member) -> ChangeSet:
    return _register_token(member, None)


def _register_token(member: Member, token: str | None) -> ChangeSet:
    if token == member.push_token:
        return ChangeSet(member.restaurant, is_replay=True)
    # Staff shows only whether a token exists. Phones register again on `restaurant.changed`, so
    # publishing a replacement would make two phones of one member replace each other forever.
    is_presence_changed = token is None or member.push_token is None
    get_dependencies().push_sender.register_token(member, token)
    return ChangeSet(member.restaurant, is_restaurant_changed=is_presence_changed)
