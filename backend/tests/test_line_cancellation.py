from uuid import uuid4

import pytest

from tests.api import cancel_line, fetch_tab, get_changed_tab, run_concurrently, send_line


@pytest.fixture
def line(waiter_client, tab, menu_item):
    return send_line(waiter_client, tab, menu_item, qty=3)


def test_cancelled_line_records_who_cancelled_it_and_why(manager_client, line):
    [cancelled_line] = get_changed_tab(cancel_line(manager_client, line, reason="Cold"))["lines"]

    assert (cancelled_line["cancelledByName"], cancelled_line["cancelReason"]) == ("Ana", "Cold")


def test_cancelled_quantity_is_excluded_from_the_total(waiter_client, line):
    response = cancel_line(waiter_client, line, qty=1)

    assert get_changed_tab(response)["totals"]["subtotalCents"] == 2000


def test_remainder_of_a_partial_cancellation_keeps_the_line_id(waiter_client, line):
    remainder, _ = get_changed_tab(cancel_line(waiter_client, line, qty=1))["lines"]

    assert remainder == line | {"qty": 2}


def test_replayed_cancellation_cancels_once(waiter_client, tab, line):
    cancellation_id = uuid4()
    cancel_line(waiter_client, line, id=cancellation_id, qty=1)

    cancel_line(waiter_client, line, id=cancellation_id, qty=1)

    assert [line["qty"] for line in fetch_tab(waiter_client, tab)["lines"]] == [2, 1]


def test_one_of_two_concurrent_cancellations_succeeds(waiter_client, manager_client, line):
    responses = run_concurrently(
        lambda: cancel_line(waiter_client, line, qty=1),
        lambda: cancel_line(manager_client, line, qty=1),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_slip_waits_for_the_ticket_of_its_round(waiter_client, line):
    [slip] = cancel_line(waiter_client, line).json["tickets"]

    assert slip["precedingTicketId"] == line["ticketId"]


@pytest.mark.parametrize(("field", "value"), [("reason", "  "), ("qty", 4)])
def test_invalid_cancellation_returns_422_with_the_field_name(waiter_client, line, field, value):
    response = cancel_line(waiter_client, line, **{field: value})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field])
