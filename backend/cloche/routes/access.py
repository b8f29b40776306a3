"""Authentication and authorization of routes."""

from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import ParamSpec, TypeVar, cast

from flask import Request, request
from flask_login import LoginManager, current_user

from cloche.errors import ApiError, ErrorCode
from cloche.models import Member
from cloche.routes.write_slots import occupy_write_slot
from cloche.services.members import check_manager_role, check_membership, lock_membership
from cloche.services.sessions import Account, authenticate_token

Params = ParamSpec("Params")
ResultT = TypeVar("ResultT")


def create_login_manager() -> LoginManager:
    login_manager = LoginManager()
    # Session protection applies to cookies, which the API does not use.
    login_manager.session_protection = None
    login_manager.request_loader(_load_account)
    return login_manager


def get_current_account() -> Account:
    if not current_user.is_authenticated:
        message = "the bearer token is missing, unknown or expired"
        raise ApiError(HTTPStatus.UNAUTHORIZED, ErrorCode.UNAUTHORIZED, message)
    return cast(Account, current_user)


def get_current_member() -> Member:
    return check_membership(get_current_account().member)


def get_current_manager() -> Member:
    return check_manager_role(get_current_member())


def lock_current_manager() -> Member:
    """Lock the restaurant, and raise a 403 if an earlier write removed or demoted the manager."""
    return check_manager_role(lock_membership(get_current_member()))


def require_account(view: Callable[Params, ResultT]) -> Callable[Params, ResultT]:
    return _guard_view(view, get_current_account)


def require_member(view: Callable[Params, ResultT]) -> Callable[Params, ResultT]:
    return _guard_view(view, get_current_member)


def require_manager(view: Callable[Params, ResultT]) -> Callable[Params, ResultT]:
    return _guard_view(view, get_current_manager)


def _guard_view(
    view: Callable[Params, ResultT], check_access: Callable[[], object]
) -> Callable[Params, ResultT]:
    @wraps(view)
    def call_view(*args: Params.args, **kwargs: Params.kwargs) -> ResultT:
        # Reads the body first, so that a stalled upload holds no connection and no write slot.
        request.get_data()
        check_access()
        member = get_current_account().member
        if member is None or request.method == "GET":
            return view(*args, **kwargs)
        with occupy_write_slot(member.restaurant_id):
            return view(*args, **kwargs)

    return call_view


def _load_account(http_request: Request) -> Account | None:
    authorization = http_request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        return None
    return authenticate_token(authorization.token)
