from collections.abc import Hashable, Sequence
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, BaseModel, ConfigDict, EmailStr, Field, StringConstraints
from pydantic.alias_generators import to_camel

from cloche.limits import MAX_PRICE_CENTS, MAX_QTY


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON.

    Response fields have no defaults: a default makes a field optional in the generated types.
    """

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class PatchModel(ApiModel):
    """A partial update: an absent or null field keeps its value."""

    def get_changed_fields(self) -> dict[str, Any]:
        return self.model_dump(exclude_none=True)


def constrain_name(max_length: int, min_length: int = 1) -> StringConstraints:
    """Constrain a string to one trimmed line without control characters."""
    return StringConstraints(
        strip_whitespace=True,
        min_length=min_length,
        max_length=max_length,
        pattern=r"^[^\x00-\x1f\x7f]*$",
    )


def constrain_text(max_length: int, min_length: int = 0) -> StringConstraints:
    """Constrain a string to trimmed text without NUL, which PostgreSQL cannot store."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


def check_distinct(value_name: str, values: Sequence[Hashable]) -> None:
    if len(set(values)) != len(values):
        raise ValueError(f"each {value_name} must be distinct")


def _remove_duplicates(ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(ids))


DistinctIds = Annotated[list[UUID], AfterValidator(_remove_duplicates)]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
PriceCents = Annotated[int, Field(strict=True, ge=0, le=MAX_PRICE_CENTS)]
Quantity = Annotated[int, Field(strict=True, ge=1, le=MAX_QTY)]


class OkResponse(ApiModel):
    ok: bool
