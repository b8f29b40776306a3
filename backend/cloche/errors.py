from enum import StrEnum, auto
from http import HTTPStatus


class ErrorCode(StrEnum):
    """The app maps each code to a translated sentence."""

    ALREADY_ATTENDED = auto()
    ALREADY_CALLED = auto()
    ALREADY_MEMBER = auto()
    ALREADY_ON_STAFF = auto()
    BAD_REQUEST = auto()
    BODY_TOO_LARGE = auto()
    CURRENCY_DECIMALS_DIFFER = auto()
    DUPLICATE = auto()
    FILE_TOO_LARGE = auto()
    FORBIDDEN = auto()
    INTERNAL_ERROR = auto()
    INVALID_CODE = auto()
    INVALID_INPUT = auto()
    LABEL_TAKEN = auto()
    LAST_ZONE = auto()
    LAST_MANAGER = auto()
    LIMIT_EXCEEDED = auto()
    MAIL_FAILED = auto()
    MISSING_COLUMNS = auto()
    NOT_CLAIMABLE = auto()
    NOT_FOUND = auto()
    NOT_MEMBER = auto()
    NOT_OPEN = auto()
    RATE_LIMITED = auto()
    TABLE_CHANGED = auto()
    TABLE_OCCUPIED = auto()
    UNAUTHORIZED = auto()
    UNAVAILABLE = auto()
    UNREADABLE_FILE = auto()
    ZONE_NAME_TAKEN = auto()


class ApiError(Exception):
    def __init__(
        self,
        status: int,
        code: ErrorCode,
        message: str,
        field_errors: dict[str, list[str]] | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.field_errors = field_errors


class NotFoundError(ApiError):
    def __init__(self, record_type: str, record_id: object) -> None:
        message = f"{record_type} {record_id} does not exist"
        super().__init__(HTTPStatus.NOT_FOUND, ErrorCode.NOT_FOUND, message)


class ConflictError(ApiError):
    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(HTTPStatus.CONFLICT, code, message)


class TableChangedError(ConflictError):
    """The write conflicts with an earlier one in server order."""

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.TABLE_CHANGED, message)


class FieldError(ApiError):
    """`field` is the camelCase name of a request field."""

    def __init__(self, field: str, message: str, code: ErrorCode = ErrorCode.INVALID_INPUT) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, code, message, {field: [message]})


def check_limit(field: str, count_name: str, count: int, max_count: int) -> None:
    if count > max_count:
        message = f"{count_name} must be at most {max_count}, got {count}"
        raise FieldError(field, message, ErrorCode.LIMIT_EXCEEDED)
