"""The token check and the rate limits of the public routes.

A dining room shares one IP address, so no counter spans the tables behind an address. Each server
process counts in its own memory, so an outage of Redis cannot delay or fail a guest's request.
"""

from http import HTTPStatus

from limits import RateLimitItem, RateLimitItemPerMinute

from cloche.dependencies import get_dependencies
from cloche.errors import ApiError, ErrorCode
from cloche.limits import MAX_GUESTS_AT_OPENING
from cloche.models import DiningTable
from cloche.services.public_tables import find_table_by_token

# The guest page polls 20 times a minute.
READ_LIMIT = RateLimitItemPerMinute(30 * MAX_GUESTS_AT_OPENING, namespace="read")
WRITE_LIMIT = RateLimitItemPerMinute(2 * MAX_GUESTS_AT_OPENING, namespace="write")
UNKNOWN_TOKEN_LIMIT = RateLimitItemPerMinute(60, namespace="unknown_token")


def authorize_guest(token: str, ip_address: str, limit: RateLimitItem) -> DiningTable:
    """Return the table of `token`, after counting the request for that table and `ip_address`."""
    table = find_table_by_token(token)
    if table is None:
        _count_request(UNKNOWN_TOKEN_LIMIT, ip_address)
        # NotFoundError would put the token in its message.
        raise ApiError(HTTPStatus.NOT_FOUND, ErrorCode.NOT_FOUND, "token matches no table")
    _count_request(limit, ip_address, str(table.id))
    return table


def _count_request(limit: RateLimitItem, *key_parts: str) -> None:
    if not get_dependencies().rate_limiter.hit(limit, *key_parts):
        message = f"the {limit.namespace} limit of {limit} is exceeded"
        raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, ErrorCode.RATE_LIMITED, message)
