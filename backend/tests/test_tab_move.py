from uuid import uuid4

from cloche.models import Tab
from tests import factories
from tests.api import (
    build_line,
    close_tab,
    fetch_expected_tab,
    fetch_tab,
    fetch_table,
    fetch_unprinted_tickets,
    get_changed_tab,
    list_event_payloads,
    move_tab,
    run_concurrently,
    send_line,
    send_round,
)


def test_move_frees_the_source_and_occupies_the_target(waiter_client, tab, target_table):
    response = move_tab(waiter_client, tab, target_table)

    statuses = {table["label"]: table["status"] for table in response.json["tables"]}
    assert statuses == {"T1": "free", "T2": "occupied"}


def test_move_changes_only_the_table_of_the_tab(waiter_client, tab, target_table, menu_item):
    factories.update_stored_record(tab, allergy_note="nuts")
    send_line(waiter_client, tab, menu_item, seat=2)
    tab_before = fetch_tab(waiter_client, tab)

    move_tab(waiter_client, tab, target_table)

    tab_after = fetch_table(waiter_client, target_table)["tab"]
    changed_fields = {field for field in tab_before if tab_before[field] != tab_after[field]}
    assert changed_fields == {"tableId", "tableLabel", "transfers"}


def test_move_writes_a_log_entry(waiter_client, tab, target_table, menu_item):
    line = send_line(waiter_client, tab, menu_item)

    move_tab(waiter_client, tab, target_table)

    [entry] = fetch_tab(waiter_client, tab)["transfers"]
    fields = ("kind", "fromTableLabel", "toTableLabel", "byName", "lineIds")
    assert [entry[field] for field in fields] == ["move", "T1", "T2", "Leo", [line["id"]]]


def test_move_with_kitchen_lines_queues_a_slip(waiter_client, tab, target_table, menu_item):
    send_line(waiter_client, tab, menu_item)

    [slip] = move_tab(waiter_client, tab, target_table).json["tickets"]

    assert (slip["kind"], slip["status"]) == ("transfer", "pending")


def test_moved_slip_names_both_tables(waiter_client, tab, target_table, menu_item):
    send_line(waiter_client, tab, menu_item)

    [slip] = move_tab(waiter_client, tab, target_table).json["tickets"]

    assert (slip["content"]["fromTableLabel"], slip["content"]["tableLabel"]) == ("T1", "T2")


def test_move_without_kitchen_lines_prints_nothing(waiter_client, restaurant, tab, target_table):
    send_line(waiter_client, tab, factories.create_menu_item(restaurant, print_to_kitchen=False))

    move_tab(waiter_client, tab, target_table)

    assert fetch_unprinted_tickets(waiter_client) == []


def test_move_publishes_both_tables(waiter_client, waiter_socket, tab, target_table):
    move_tab(waiter_client, tab, target_table)

    tables = list_event_payloads(waiter_socket, "table.changed")
    assert {table["label"] for table in tables} == {"T1", "T2"}


def test_open_call_follows_the_moved_tab(waiter_client, tab, target_table):
    call = factories.create_call(tab)

    move_tab(waiter_client, tab, target_table)

    assert fetch_table(waiter_client, target_table)["openCall"]["id"] == str(call.id)


def test_late_round_reaches_the_moved_tab(waiter_client, tab, target_table, menu_item):
    move_tab(waiter_client, tab, target_table)

    response = send_round(waiter_client, tab, build_line(menu_item))

    assert get_changed_tab(response)["tableLabel"] == "T2"


def test_source_table_as_target_returns_422(waiter_client, tab, table):
    response = move_tab(waiter_client, tab, table)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["toTableId"])


def test_target_table_of_another_restaurant_returns_404(waiter_client, tab):
    foreign_table = factories.create_table(factories.create_restaurant())

    assert move_tab(waiter_client, tab, foreign_table).status_code == 404


def test_move_conflicts_with_an_earlier_round(waiter_client, tab, target_table, menu_item):
    expected_tab = fetch_expected_tab(waiter_client, tab)
    send_line(waiter_client, tab, menu_item)

    response = move_tab(waiter_client, tab, target_table, expectedTab=expected_tab)

    assert (response.status_code, response.json["code"]) == (409, "table_changed")


def test_one_of_two_concurrent_moves_to_a_table_succeeds(
    waiter_client, manager_client, restaurant, manager, tab, target_table
):
    other_tab = factories.create_tab(factories.create_table(restaurant), manager)

    responses = run_concurrently(
        lambda: move_tab(waiter_client, tab, target_table),
        lambda: move_tab(manager_client, other_tab, target_table),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_two_tabs_moved_to_the_same_free_table_do_not_merge(
    waiter_client, manager_client, restaurant, manager, tab, target_table
):
    other_tab = factories.create_tab(factories.create_table(restaurant), manager)

    run_concurrently(
        lambda: move_tab(waiter_client, tab, target_table),
        lambda: move_tab(manager_client, other_tab, target_table),
    )

    assert len(factories.list_records(Tab, closed_at=None)) == 2


def test_replayed_move_returns_the_first_response(waiter_client, tab, target_table):
    fields = {"id": uuid4(), "expectedTab": fetch_expected_tab(waiter_client, tab)}
    first_response = move_tab(waiter_client, tab, target_table, **fields)

    assert move_tab(waiter_client, tab, target_table, **fields).json == first_response.json


def test_replayed_move_succeeds_after_the_tab_closed(waiter_client, tab, target_table):
    fields = {"id": uuid4(), "expectedTab": fetch_expected_tab(waiter_client, tab)}
    move_tab(waiter_client, tab, target_table, **fields)
    close_tab(waiter_client, tab)

    assert move_tab(waiter_client, tab, target_table, **fields).status_code == 200
