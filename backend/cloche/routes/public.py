"""Routes for guests, who have no account: the call token is their only credential."""

from apiflask import APIBlueprint
from flask import Response, current_app, request

from cloche.schemas.public import CallWaiterRequest, PublicTableResponse, UpdateCallRequest
from cloche.services import guest_calls as guest_call_service
from cloche.services.guest_access import READ_LIMIT, WRITE_LIMIT, authorize_guest
from cloche.services.public_tables import read_public_table

SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'; "
        "require-trusted-types-for 'script'"
    ),
    # The page's URL contains the token.
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}

blueprint = APIBlueprint("public", __name__)


@blueprint.after_request
def add_security_headers(response: Response) -> Response:
    response.headers.update(SECURITY_HEADERS)
    return response


@blueprint.get("/call/<token>")
@blueprint.doc(hide=True)
def get_guest_page(token: str) -> Response:
    """Return the same page for every token. Its script reads the token from the URL."""
    return current_app.send_static_file("call.html")


@blueprint.get("/public/tables/<token>")
@blueprint.output(PublicTableResponse)
@blueprint.doc(security=[{}])
def get_public_table(token: str) -> PublicTableResponse:
    """Return the restaurant name, the table label and the state of the table's call."""
    return read_public_table(authorize_guest(token, str(request.remote_addr), READ_LIMIT))


@blueprint.post("/public/call")
@blueprint.input(CallWaiterRequest, arg_name="body")
@blueprint.output(PublicTableResponse)
@blueprint.doc(security=[{}])
def call_waiter(body: CallWaiterRequest) -> PublicTableResponse:
    """Call a waiter. 409 is `not_open` for a free table and `already_called` in the cooldown."""
    table = authorize_guest(body.token, str(request.remote_addr), WRITE_LIMIT)
    guest_call_service.call_waiter(table)
    return read_public_table(table)


@blueprint.patch("/public/call")
@blueprint.input(UpdateCallRequest, arg_name="body")
@blueprint.output(PublicTableResponse)
@blueprint.doc(security=[{}])
def update_call(body: UpdateCallRequest) -> PublicTableResponse:
    """Set the preset request of the open call, without a second push."""
    table = authorize_guest(body.token, str(request.remote_addr), WRITE_LIMIT)
    guest_call_service.set_guest_request(table, body.request)
    return read_public_table(table)
