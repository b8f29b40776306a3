from uuid import uuid4

import pytest

from tests.api import (
    cancel_line,
    close_tab,
    fetch_expected_tab,
    fetch_tab,
    get_changed_tab,
    print_check,
    send_line,
)


@pytest.fixture
def line(waiter_client, tab, menu_item):
    return send_line(waiter_client, tab, menu_item, qty=2)


def test_check_sets_the_table_to_check_printed(waiter_client, tab, line):
    assert print_check(waiter_client, tab).json["tables"][0]["status"] == "checkPrinted"


def test_check_without_a_sent_line_returns_422(waiter_client, tab, line):
    cancel_line(waiter_client, line)

    assert print_check(waiter_client, tab).status_code == 422


def test_check_ticket_omits_cancelled_quantities(waiter_client, tab, line):
    cancel_line(waiter_client, line, qty=1)

    [ticket] = print_check(waiter_client, tab).json["tickets"]

    assert [ticket_line["qty"] for ticket_line in ticket["content"]["lines"]] == [1]


def test_check_ticket_stores_the_restaurant_details(waiter_client, tab, line):
    [ticket] = print_check(waiter_client, tab, isBySeat=True).json["tickets"]

    expected_details = {"restaurantName": "Test Bistro", "serviceFeePct": 10, "isBySeat": True}
    assert ticket["content"]["check"] == expected_details


def test_round_after_the_check_reopens_the_tab(waiter_client, tab, menu_item, line):
    print_check(waiter_client, tab)

    send_line(waiter_client, tab, menu_item)

    assert fetch_tab(waiter_client, tab)["status"] == "open"


def test_check_conflicts_with_an_earlier_round(waiter_client, tab, menu_item, line):
    expected_tab = fetch_expected_tab(waiter_client, tab)
    send_line(waiter_client, tab, menu_item)

    assert print_check(waiter_client, tab, expectedTab=expected_tab).json["code"] == "table_changed"


def test_check_of_a_closed_tab_returns_table_changed(waiter_client, tab, line):
    close_tab(waiter_client, tab)

    assert print_check(waiter_client, tab).json["code"] == "table_changed"


def test_replayed_check_leaves_a_reopened_tab_open(waiter_client, tab, menu_item, line):
    check_id = uuid4()
    print_check(waiter_client, tab, id=check_id)
    send_line(waiter_client, tab, menu_item)

    response = print_check(waiter_client, tab, id=check_id)

    assert get_changed_tab(response)["status"] == "open"
