from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from cloche.models import Language
from cloche.schemas.base import ApiModel, EmailAddress
from cloche.schemas.members import MemberResponse
from cloche.schemas.restaurants import RestaurantResponse


class CreateCodeRequest(ApiModel):
    email: EmailAddress
    # The mail's language for an address that belongs to no restaurant.
    language: Language = Language.ENGLISH


class CreateSessionRequest(ApiModel):
    email: EmailAddress
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class SessionResponse(ApiModel):
    token: str


class UserResponse(ApiModel):
    id: UUID
    email: str


class AccountResponse(ApiModel):
    user: UserResponse
    member: MemberResponse | None
    restaurant: RestaurantResponse | None
