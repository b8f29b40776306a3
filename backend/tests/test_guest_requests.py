"""The preset request that a guest adds to an open call."""

import pytest

from tests import factories
from tests.api import list_event_payloads


def set_request(client, table, guest_request):
    return client.patch("/public/call", json={"token": table.call_token, "request": guest_request})


def test_request_reaches_the_waiters(anonymous_client, waiter_socket, table, tab):
    factories.create_call(tab)

    set_request(anonymous_client, table, "water")

    [changed_table] = list_event_payloads(waiter_socket, "table.changed")
    assert changed_table["openCall"]["request"] == "water"


def test_request_sends_no_push(anonymous_client, push_sender, table, tab):
    factories.create_call(tab)

    set_request(anonymous_client, table, "check")

    assert push_sender.sent_pushes == []


@pytest.mark.parametrize("guest_request", ["menu", None])
def test_request_replaces_the_previous_one(anonymous_client, table, tab, guest_request):
    factories.create_call(tab, request="water")

    response = set_request(anonymous_client, table, guest_request)

    assert response.json["call"]["request"] == guest_request


def test_request_without_open_call_is_refused(anonymous_client, table, tab):
    response = set_request(anonymous_client, table, "water")

    assert (response.status_code, response.json["code"]) == (409, "table_changed")


def test_request_must_be_a_preset(anonymous_client, table, tab):
    factories.create_call(tab)

    assert set_request(anonymous_client, table, "champagne").status_code == 422
