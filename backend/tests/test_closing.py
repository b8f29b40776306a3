from uuid import uuid4

from cloche.models import CallStatus, WaiterCall
from tests import factories
from tests.api import (
    build_line,
    close_tab,
    fetch_expected_tab,
    fetch_tab,
    fetch_unprinted_tickets,
    get_changed_tab,
    merge_tab,
    move_tab,
    send_line,
    send_round,
)


def test_closing_an_empty_tab_frees_the_table(waiter_client, tab):
    assert close_tab(waiter_client, tab).json["tables"][0]["status"] == "free"


def test_closing_stores_the_total(waiter_client, tab, menu_item):
    send_line(waiter_client, tab, menu_item, qty=2)

    close_tab(waiter_client, tab)

    closed_tab = fetch_tab(waiter_client, tab)
    assert (closed_tab["status"], closed_tab["totalCents"]) == ("closed", 2200)


def test_closing_attends_the_open_call(waiter_client, waiter, tab):
    factories.create_call(tab)

    close_tab(waiter_client, tab)

    [call] = factories.list_records(WaiterCall)
    assert (call.status, call.attended_by) == (CallStatus.ATTENDED, waiter.id)


def test_failed_ticket_outlives_its_tab(waiter_client, tab, menu_item):
    send_round(waiter_client, tab, build_line(menu_item), ticketReport={"status": "failed"})

    close_tab(waiter_client, tab)

    [ticket] = fetch_unprinted_tickets(waiter_client)
    assert ticket["status"] == "failed"


def test_closing_conflicts_with_an_earlier_round(waiter_client, manager_client, tab, menu_item):
    expected_tab = fetch_expected_tab(waiter_client, tab)
    send_line(manager_client, tab, menu_item)

    response = close_tab(waiter_client, tab, expectedTab=expected_tab)

    assert (response.status_code, response.json["code"]) == (409, "table_changed")


def test_closing_conflicts_with_an_earlier_round_without_a_price(waiter_client, restaurant, tab):
    expected_tab = fetch_expected_tab(waiter_client, tab)
    send_line(waiter_client, tab, factories.create_menu_item(restaurant, price_cents=0))

    assert close_tab(waiter_client, tab, expectedTab=expected_tab).status_code == 409


def test_closing_conflicts_with_an_earlier_move(waiter_client, tab, target_table):
    expected_tab = fetch_expected_tab(waiter_client, tab)
    move_tab(waiter_client, tab, target_table)

    assert close_tab(waiter_client, tab, expectedTab=expected_tab).status_code == 409


def test_closing_a_merged_tab_leaves_its_successor_open(waiter_client, tab, target_tab):
    merge_tab(waiter_client, tab, target_tab)

    close_tab(waiter_client, tab)

    assert fetch_tab(waiter_client, target_tab)["status"] == "open"


def test_second_closing_returns_table_changed(waiter_client, manager_client, tab):
    close_tab(manager_client, tab)

    assert close_tab(waiter_client, tab).json["code"] == "table_changed"


def test_replayed_closing_leaves_the_next_tab_open(waiter_client, waiter, table, tab):
    close_id = uuid4()
    close_tab(waiter_client, tab, id=close_id)
    next_tab = factories.create_tab(table, waiter)

    response = close_tab(waiter_client, tab, id=close_id)

    assert get_changed_tab(response)["id"] == str(next_tab.id)


def test_changing_the_fee_alters_no_closed_tab(waiter_client, restaurant, tab, menu_item):
    send_line(waiter_client, tab, menu_item)
    close_tab(waiter_client, tab)
    expected_tab = fetch_tab(waiter_client, tab)

    factories.update_stored_record(restaurant, service_fee_pct=20)

    assert fetch_tab(waiter_client, tab) == expected_tab


def test_renaming_the_table_alters_no_closed_tab(waiter_client, table, tab):
    close_tab(waiter_client, tab)

    factories.update_stored_record(table, label="Bar")

    assert fetch_tab(waiter_client, tab)["tableLabel"] == "T1"
