from cloche.errors import ErrorCode
from cloche.schemas.base import ApiModel


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    field_errors: dict[str, list[str]] | None = None
