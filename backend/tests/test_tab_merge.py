from datetime import timedelta

import pytest

from cloche.models import CallStatus, Tab, WaiterCall, get_current_time
from tests import factories
from tests.api import (
    build_line,
    cancel_line,
    close_tab,
    fetch_expected_tab,
    fetch_tab,
    fetch_tables,
    fetch_unprinted_tickets,
    get_changed_tab,
    merge_tab,
    print_check,
    run_concurrently,
    send_line,
    send_round,
)


def test_merge_adds_the_guest_counts_past_the_opening_limit(waiter_client, tab, target_tab):
    factories.update_stored_record(target_tab, guests=30)

    merge_tab(waiter_client, tab, target_tab)

    assert fetch_tab(waiter_client, target_tab)["guests"] == 33


def test_merge_closes_the_source_with_a_successor(waiter_client, tab, target_tab, menu_item):
    send_line(waiter_client, tab, menu_item)

    merge_tab(waiter_client, tab, target_tab)

    assert fetch_tab(waiter_client, tab)["successorTabId"] == str(target_tab.id)


def test_merged_source_stores_a_total_of_zero(waiter_client, tab, target_tab, menu_item):
    send_line(waiter_client, tab, menu_item)

    merge_tab(waiter_client, tab, target_tab)

    assert fetch_tab(waiter_client, tab)["totalCents"] == 0


def test_merged_lines_arrive_as_rounds_with_their_origin(waiter_client, tab, target_tab, menu_item):
    for ordering_tab in (tab, tab, target_tab):
        send_line(waiter_client, ordering_tab, menu_item)

    merge_tab(waiter_client, tab, target_tab)

    rounds = fetch_tab(waiter_client, target_tab)["rounds"]
    origins = [(tab_round["number"], tab_round["originLabel"]) for tab_round in rounds]
    assert origins == [(1, None), (2, "T1"), (3, "T1")]


def test_merge_keeps_the_order_of_the_lines(waiter_client, tab, target_tab, menu_item):
    send_round(waiter_client, tab, *(build_line(menu_item, qty=qty) for qty in (1, 2, 3)))

    merge_tab(waiter_client, tab, target_tab)

    assert [line["qty"] for line in fetch_tab(waiter_client, target_tab)["lines"]] == [1, 2, 3]


@pytest.mark.parametrize(("target_seat", "expected_seat"), [(None, 3), (1, 3), (4, 5)])
def test_merge_numbers_seats_after_those_of_the_target(
    waiter_client, tab, target_tab, menu_item, target_seat, expected_seat
):
    send_line(waiter_client, target_tab, menu_item, seat=target_seat)
    send_line(waiter_client, tab, menu_item, seat=1)

    merge_tab(waiter_client, tab, target_tab)

    assert fetch_tab(waiter_client, target_tab)["lines"][-1]["seat"] == expected_seat


def test_merge_keeps_the_cancellations(waiter_client, tab, target_tab, menu_item):
    cancel_line(waiter_client, send_line(waiter_client, tab, menu_item), reason="Cold")

    merge_tab(waiter_client, tab, target_tab)

    [line] = fetch_tab(waiter_client, target_tab)["lines"]
    assert line["cancelReason"] == "Cold"


def test_merge_joins_the_allergy_notes(waiter_client, tab, target_tab):
    factories.update_stored_record(tab, allergy_note="gluten")
    factories.update_stored_record(target_tab, allergy_note="nuts")

    merge_tab(waiter_client, tab, target_tab)

    assert fetch_tab(waiter_client, target_tab)["allergyNote"] == "nuts; gluten"


def test_merge_reopens_a_target_with_a_printed_check(waiter_client, tab, target_tab, menu_item):
    send_line(waiter_client, target_tab, menu_item)
    print_check(waiter_client, target_tab)

    merge_tab(waiter_client, tab, target_tab)

    assert fetch_tab(waiter_client, target_tab)["status"] == "open"


def test_merge_prints_no_round_ticket(waiter_client, tab, target_tab, menu_item):
    send_round(waiter_client, tab, build_line(menu_item), ticketReport={"status": "printed"})

    merge_tab(waiter_client, tab, target_tab)

    tickets = fetch_unprinted_tickets(waiter_client)
    assert [ticket["kind"] for ticket in tickets] == ["transfer"]


def test_merge_reassigns_a_failed_ticket_to_the_target(waiter_client, tab, target_tab, menu_item):
    send_round(waiter_client, tab, build_line(menu_item), ticketReport={"status": "failed"})

    response = merge_tab(waiter_client, tab, target_tab)

    [ticket] = [ticket for ticket in response.json["tickets"] if ticket["kind"] == "round"]
    assert (ticket["status"], ticket["tabId"]) == ("failed", str(target_tab.id))


@pytest.mark.parametrize("is_source_older", [True, False])
def test_older_of_two_calls_stays_open(waiter_client, tab, target_tab, is_source_older):
    first_tab, second_tab = (tab, target_tab) if is_source_older else (target_tab, tab)
    older_call = factories.create_call(first_tab)
    factories.create_call(second_tab)

    merge_tab(waiter_client, tab, target_tab)

    [open_call] = factories.list_records(WaiterCall, status=CallStatus.OPEN)
    assert (open_call.id, open_call.table_id) == (older_call.id, target_tab.table_id)


def test_merge_keeps_the_later_call_cooldown(waiter_client, tab, target_tab):
    pushed_at = get_current_time()
    factories.update_stored_record(tab, last_call_pushed_at=pushed_at)
    factories.update_stored_record(target_tab, last_call_pushed_at=pushed_at - timedelta(hours=1))

    merge_tab(waiter_client, tab, target_tab)

    [stored_tab] = factories.list_records(Tab, id=target_tab.id)
    assert stored_tab.last_call_pushed_at == pushed_at


def test_late_round_follows_a_chain_of_merges(
    waiter_client, restaurant, waiter, tab, target_tab, menu_item
):
    last_tab = factories.create_tab(factories.create_table(restaurant), waiter)
    merge_tab(waiter_client, tab, target_tab)
    merge_tab(waiter_client, target_tab, last_tab)

    response = send_round(waiter_client, tab, build_line(menu_item))

    assert get_changed_tab(response)["id"] == str(last_tab.id)


def test_late_round_of_a_merged_tab_loses_its_seats(waiter_client, tab, target_tab, menu_item):
    merge_tab(waiter_client, tab, target_tab)

    assert send_line(waiter_client, tab, menu_item, seat=1)["seat"] is None


def test_merge_conflicts_if_the_target_has_another_tab(
    waiter_client, waiter, tab, target_tab, target_table
):
    close_tab(waiter_client, target_tab)
    factories.create_tab(target_table, waiter)

    assert merge_tab(waiter_client, tab, target_tab).json["code"] == "table_changed"


def test_concurrent_opposite_merges_lose_no_line(
    waiter_client, manager_client, tab, target_tab, menu_item
):
    line_ids = {send_line(waiter_client, source, menu_item)["id"] for source in (tab, target_tab)}
    expected_source = fetch_expected_tab(waiter_client, tab)
    expected_target = fetch_expected_tab(waiter_client, target_tab)

    run_concurrently(
        lambda: merge_tab(waiter_client, tab, target_tab, expectedTab=expected_source),
        lambda: merge_tab(manager_client, target_tab, tab, expectedTab=expected_target),
    )

    [remaining_tab] = [table["tab"] for table in fetch_tables(waiter_client) if table["tab"]]
    assert {line["id"] for line in remaining_tab["lines"]} == line_ids


def test_merge_past_the_line_limit_is_rejected(
    waiter_client, tab, target_tab, menu_item, monkeypatch
):
    monkeypatch.setattr("cloche.services.rounds.MAX_LINES_PER_TAB", 1)
    send_line(waiter_client, tab, menu_item, seat=1)
    send_line(waiter_client, target_tab, menu_item)

    response = merge_tab(waiter_client, tab, target_tab)

    assert response.json["code"] == "limit_exceeded"


def test_merge_past_the_line_limit_changes_nothing(
    waiter_client, tab, target_tab, menu_item, monkeypatch
):
    monkeypatch.setattr("cloche.services.rounds.MAX_LINES_PER_TAB", 1)
    send_line(waiter_client, tab, menu_item, seat=1)
    send_line(waiter_client, target_tab, menu_item)
    expected_snapshot = waiter_client.get("/tables").json

    merge_tab(waiter_client, tab, target_tab)

    assert waiter_client.get("/tables").json == expected_snapshot
