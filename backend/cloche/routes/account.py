from apiflask import APIBlueprint

from cloche.routes.access import get_current_account, require_account
from cloche.schemas.auth import AccountResponse, UserResponse

blueprint = APIBlueprint("account", __name__)


@blueprint.get("/me")
@require_account
@blueprint.output(AccountResponse)
def get_account() -> AccountResponse:
    """Return the signed-in user with their membership and restaurant, if any."""
    account = get_current_account()
    return AccountResponse(
        user=UserResponse(id=account.user_id, email=account.email),
        member=account.member,
        restaurant=account.member.restaurant if account.member else None,
    )
