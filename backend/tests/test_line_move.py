from uuid import uuid4

import pytest

from tests import factories
from tests.api import (
    cancel_line,
    fetch_expected_tab,
    fetch_tab,
    fetch_table,
    move_lines,
    move_tab,
    print_check,
    send_line,
)


@pytest.fixture
def line(waiter_client, tab, menu_item):
    return send_line(waiter_client, tab, menu_item, qty=3, seat=1, note="No salt")


def test_line_move_updates_both_totals(waiter_client, tab, target_tab, line):
    response = move_lines(waiter_client, tab, target_tab, line | {"qty": 1})

    totals = [table["tab"]["totals"]["totalCents"] for table in response.json["tables"]]
    assert totals == [2200, 1100]


def test_moved_line_loses_only_its_seat(waiter_client, tab, target_tab, menu_item, line):
    factories.update_stored_record(menu_item, name="Broth", price_cents=9900)

    move_lines(waiter_client, tab, target_tab, line)

    assert fetch_tab(waiter_client, target_tab)["lines"] == [line | {"seat": None}]


def test_remainder_of_a_split_line_keeps_its_id_and_seat(waiter_client, tab, target_tab, line):
    move_lines(waiter_client, tab, target_tab, line | {"qty": 1})

    assert fetch_tab(waiter_client, tab)["lines"] == [line | {"qty": 2}]


def test_moved_slip_lists_the_moved_quantity(waiter_client, tab, target_tab, line):
    [slip] = move_lines(waiter_client, tab, target_tab, line | {"qty": 2}).json["tickets"]

    assert [slip_line["qty"] for slip_line in slip["content"]["lines"]] == [2]


def test_line_move_is_logged_on_both_tabs(waiter_client, tab, target_tab, line):
    response = move_lines(waiter_client, tab, target_tab, line | {"qty": 1})

    kinds = [table["tab"]["transfers"][0]["kind"] for table in response.json["tables"]]
    assert kinds == ["lines", "lines"]


def test_line_move_puts_the_allergy_note_on_both_tabs(waiter_client, tab, target_tab, line):
    factories.update_stored_record(tab, allergy_note="nuts")

    response = move_lines(waiter_client, tab, target_tab, line | {"qty": 1})

    assert [table["tab"]["allergyNote"] for table in response.json["tables"]] == ["nuts", "nuts"]


def test_line_move_reopens_a_source_with_a_printed_check(waiter_client, tab, target_tab, line):
    print_check(waiter_client, tab)

    move_lines(waiter_client, tab, target_tab, line | {"qty": 1})

    assert fetch_tab(waiter_client, tab)["status"] == "open"


def test_source_with_only_cancelled_lines_left_is_freed(
    waiter_client, table, tab, target_tab, line
):
    cancel_line(waiter_client, line, qty=1)

    move_lines(waiter_client, tab, target_tab, line | {"qty": 2})

    assert fetch_table(waiter_client, table)["status"] == "free"


def test_cancellations_of_an_emptied_source_move_too(waiter_client, tab, target_tab, line):
    cancel_line(waiter_client, line, qty=1)

    move_lines(waiter_client, tab, target_tab, line | {"qty": 2})

    target_lines = fetch_tab(waiter_client, target_tab)["lines"]
    assert [target_line["status"] for target_line in target_lines] == ["sent", "cancelled"]


def test_call_stays_while_the_source_has_lines(waiter_client, table, tab, target_tab, line):
    call = factories.create_call(tab)

    move_lines(waiter_client, tab, target_tab, line | {"qty": 1})

    assert fetch_table(waiter_client, table)["openCall"]["id"] == str(call.id)


def test_replayed_line_move_succeeds(waiter_client, tab, target_tab, line):
    fields = {"id": uuid4(), "expectedTab": fetch_expected_tab(waiter_client, tab)}
    move_lines(waiter_client, tab, target_tab, line | {"qty": 1}, **fields)

    response = move_lines(waiter_client, tab, target_tab, line | {"qty": 1}, **fields)

    assert response.status_code == 200


def test_replayed_line_move_changes_nothing(waiter_client, tab, target_tab, line):
    fields = {"id": uuid4(), "expectedTab": fetch_expected_tab(waiter_client, tab)}
    move_lines(waiter_client, tab, target_tab, line | {"qty": 1}, **fields)
    expected_snapshot = waiter_client.get("/tables").json

    move_lines(waiter_client, tab, target_tab, line | {"qty": 1}, **fields)

    assert waiter_client.get("/tables").json == expected_snapshot


def test_line_of_another_tab_returns_table_changed(waiter_client, tab, target_tab, menu_item):
    other_line = send_line(waiter_client, target_tab, menu_item)

    assert move_lines(waiter_client, tab, target_tab, other_line).json["code"] == "table_changed"


@pytest.mark.parametrize("quantities", [[], [0], [4], [1, 1]])
def test_invalid_selection_returns_422(waiter_client, tab, target_tab, line, quantities):
    lines = [line | {"qty": qty} for qty in quantities]

    assert move_lines(waiter_client, tab, target_tab, *lines).status_code == 422


def test_selection_for_a_free_table_returns_422(waiter_client, tab, target_table, line):
    response = move_tab(waiter_client, tab, target_table, lines=[{"id": line["id"], "qty": 1}])

    assert response.status_code == 422
