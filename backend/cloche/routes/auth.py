from apiflask import APIBlueprint
from flask import request

from cloche.database import db_session
from cloche.routes.access import get_current_account, require_account
from cloche.schemas.auth import CreateCodeRequest, CreateSessionRequest, SessionResponse
from cloche.schemas.base import OkResponse
from cloche.services import sessions as session_service
from cloche.services import sign_in_codes as code_service
from cloche.services.changes import commit_and_publish_changes, lock_restaurant
from cloche.services.invitations import accept_oldest_invitation
from cloche.services.push_tokens import clear_push_token

blueprint = APIBlueprint("auth", __name__)


@blueprint.post("/auth/codes")
@blueprint.input(CreateCodeRequest, arg_name="body")
@blueprint.output(OkResponse)
@blueprint.doc(security=[{}])
def create_code(body: CreateCodeRequest) -> OkResponse:
    """E-mail a one-time sign-in code."""
    code_service.send_code(body.email, str(request.remote_addr), body.language)
    return OkResponse(ok=True)


@blueprint.post("/auth/sessions")
@blueprint.input(CreateSessionRequest, arg_name="body")
@blueprint.output(SessionResponse)
@blueprint.doc(security=[{}])
def create_session(body: CreateSessionRequest) -> SessionResponse:
    """Exchange a sign-in code for a session token, and accept a pending invitation."""
    code_service.consume_code(body.email, body.code)
    user = session_service.get_or_create_user(body.email)
    token = session_service.create_session(user.id)
    accept_oldest_invitation(user.id, user.email)
    db_session.commit()
    return SessionResponse(token=token)


@blueprint.delete("/auth/sessions/current")
@require_account
@blueprint.output(OkResponse)
def delete_session() -> OkResponse:
    """Sign out: revoke the token, disconnect its sockets and clear the push token."""
    account = get_current_account()
    change_set = None
    if account.member is not None and account.member.has_alerts_enabled:
        lock_restaurant(account.member.restaurant_id)
        change_set = clear_push_token(account.member)
    # Commits both changes, because a revoked token cannot retry the request.
    session_service.delete_session(account.session_id)
    if change_set is not None:
        commit_and_publish_changes(change_set)
    return OkResponse(ok=True)
