"""Routes for guests, who have no account: the call token is their only credential."""

from apiflask import APIBlueprint

from cloche.schemas.public import CallWaiterRequest, PublicTableResponse, UpdateCallRequest
from cloche.services import guest_calls as guest_call_service
from cloche.services.public_tables import get_table_by_token, read_public_table

blueprint = APIBlueprint("public", __name__)


@blueprint.get("/public/tables/<token>")
@blueprint.output(PublicTableResponse)
@blueprint.doc(security=[{}])
def get_public_table(token: str) -> PublicTableResponse:
    """Return the restaurant name, the table label and the state of the table's call."""
    return read_public_table(get_table_by_token(token))


@blueprint.post("/public/call")
@blueprint.input(CallWaiterRequest, arg_name="body")
@blueprint.output(PublicTableResponse)
@blueprint.doc(security=[{}])
def call_waiter(body: CallWaiterRequest) -> PublicTableResponse:
    """Call a waiter. 409 is `not_open` for a free table and `already_called` in the cooldown."""
    table = get_table_by_token(body.token)
    guest_call_service.call_waiter(table)
    return read_public_table(table)


@blueprint.patch("/public/call")
@blueprint.input(UpdateCallRequest, arg_name="body")
@blueprint.output(PublicTableResponse)
@blueprint.doc(security=[{}])
def update_call(body: UpdateCallRequest) -> PublicTableResponse:
    """Set the preset request of the open call, without a second push."""
    table = get_table_by_token(body.token)
    guest_call_service.set_guest_request(table, body.request)
    return read_public_table(table)
