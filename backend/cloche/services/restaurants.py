from cloche.database import db_session
from cloche.errors import ConflictError, ErrorCode
from cloche.models import Language, Member, MemberRole, MemberStatus, Restaurant, Zone
from cloche.schemas.members import MAX_DISPLAY_NAME_LENGTH
from cloche.schemas.restaurants import CreateRestaurantRequest
from cloche.services.sessions import Account

FIRST_ZONE_NAMES = {
    Language.ENGLISH: "Main room",
    Language.SPANISH: "Sala",
    Language.FRENCH: "Salle",
    Language.PORTUGUESE: "Salão",
}


def create_restaurant(account: Account, request: CreateRestaurantRequest) -> Restaurant:
    """Create a restaurant with one zone, and make the user its manager."""
    if account.member is not None:
        message = f"user {account.user_id} already has an active membership"
        raise ConflictError(ErrorCode.ALREADY_MEMBER, message)

    restaurant = Restaurant(**request.model_dump(exclude={"manager_name"}))
    manager = Member(
        restaurant=restaurant,
        user_id=account.user_id,
        email=account.email,
        display_name=request.manager_name or derive_display_name(account.email),
        role=MemberRole.MANAGER,
        status=MemberStatus.ACTIVE,
    )
    db_session.add(manager)
    db_session.flush()
    zone_name = FIRST_ZONE_NAMES[restaurant.language]
    db_session.add(Zone(restaurant_id=restaurant.id, name=zone_name, sort=0))
    return restaurant


def derive_display_name(email: str) -> str:
    return email.partition("@")[0].capitalize()[:MAX_DISPLAY_NAME_LENGTH]
