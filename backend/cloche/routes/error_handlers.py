"""Converts every failure to the one error shape, ErrorResponse."""

import logging
from http import HTTPStatus

from apiflask import APIFlask, HTTPError
from flask.typing import ResponseReturnValue
from psycopg2.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from cloche.errors import ApiError, ErrorCode
from cloche.schemas.errors import ErrorResponse

logger = logging.getLogger(__name__)

ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
    HTTPStatus.TOO_MANY_REQUESTS: ErrorCode.RATE_LIMITED,
}


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(HTTPError, _handle_validation_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(IntegrityError, _handle_integrity_error)
    app.register_error_handler(OperationalError, _handle_database_outage)
    app.register_error_handler(PoolTimeoutError, _handle_database_outage)
    app.register_error_handler(Exception, _handle_unexpected_error)


def _handle_api_error(error: ApiError) -> ResponseReturnValue:
    body = ErrorResponse(code=error.code, message=error.message, field_errors=error.field_errors)
    return body.model_dump(mode="json", by_alias=True, exclude_none=True), error.status


def _handle_validation_error(error: HTTPError) -> ResponseReturnValue:
    # APIFlask groups the messages by their one location, such as "json" or "query".
    [field_errors] = error.detail.values()
    message = "; ".join(f"{field}: {messages[0]}" for field, messages in field_errors.items())
    return _handle_api_error(
        ApiError(error.status_code, ErrorCode.INVALID_INPUT, message, field_errors)
    )


def _handle_http_exception(error: HTTPException) -> ResponseReturnValue:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    code = ERROR_CODES_BY_STATUS.get(status, ErrorCode.BAD_REQUEST)
    return _handle_api_error(ApiError(status, code, error.description or error.name))


def _handle_integrity_error(error: IntegrityError) -> ResponseReturnValue:
    if not isinstance(error.orig, UniqueViolation):
        return _handle_unexpected_error(error)
    message = f"the write violates the unique constraint {error.orig.diag.constraint_name}"
    return _handle_api_error(ApiError(HTTPStatus.CONFLICT, ErrorCode.DUPLICATE, message))


def _handle_database_outage(error: OperationalError | PoolTimeoutError) -> ResponseReturnValue:
    logger.error("the database is unavailable: %s", error.args[0])
    return _handle_api_error(
        ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.UNAVAILABLE, "the database is unavailable"
        )
    )


def _handle_unexpected_error(error: Exception) -> ResponseReturnValue:
    # Flask's own handler would log the path, which may hold a call token.
    logger.error("the request raised an unexpected exception", exc_info=error)
    message = "unexpected error; X-Request-ID identifies it in the server's log"
    return _handle_api_error(
        ApiError(HTTPStatus.INTERNAL_SERVER_ERROR, ErrorCode.INTERNAL_ERROR, message)
    )
