from collections.abc import Callable
from http import HTTPStatus

from flask import Response, request


def create_conditional_response(etag: str, read_json: Callable[[], bytes]) -> Response:
    """Return 304 without calling `read_json` if the client already has the version `etag`."""
    if request.if_none_match.contains_weak(etag):
        response = Response(status=HTTPStatus.NOT_MODIFIED)
    else:
        response = Response(read_json(), mimetype="application/json")
    # Weak, so that it is the same for every content encoding.
    response.set_etag(etag, weak=True)
    # The app has its own cache. The platform's HTTP cache would be shared between accounts.
    response.cache_control.no_store = True
    return response
