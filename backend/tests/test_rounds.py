from uuid import uuid4

import pytest

from cloche.models import KitchenTicket, TabLine, TabStatus, get_current_time
from tests import factories
from tests.api import (
    build_line,
    fetch_tab,
    get_changed_tab,
    run_concurrently,
    send_line,
    send_round,
)


def test_totals_include_the_fee_and_the_share_per_guest(waiter_client, tab, menu_item):
    response = send_round(waiter_client, tab, build_line(menu_item, qty=2))

    assert get_changed_tab(response)["totals"] == {
        "subtotalCents": 2000,
        "feeCents": 200,
        "totalCents": 2200,
        "perGuestCents": 733,
    }


def test_20_concurrent_rounds_get_20_distinct_numbers(create_client, waiter, tab, menu_item):
    token = factories.create_token(waiter.user_id)

    responses = run_concurrently(
        *[lambda: send_round(create_client(token), tab, build_line(menu_item))] * 20
    )

    round_numbers = [response.json["tickets"][0]["round"] for response in responses]
    assert sorted(round_numbers) == list(range(1, 21))


def test_every_concurrent_replay_of_a_round_succeeds(create_client, waiter, tab, menu_item):
    token = factories.create_token(waiter.user_id)
    line, round_id = build_line(menu_item), uuid4()

    responses = run_concurrently(
        *[lambda: send_round(create_client(token), tab, line, id=round_id)] * 5
    )

    assert {response.status_code for response in responses} == {200}


def test_concurrently_replayed_round_is_stored_once(create_client, waiter, tab, menu_item):
    token = factories.create_token(waiter.user_id)
    line, round_id = build_line(menu_item), uuid4()

    run_concurrently(*[lambda: send_round(create_client(token), tab, line, id=round_id)] * 5)

    assert len(factories.list_records(TabLine)) == len(factories.list_records(KitchenTicket)) == 1


def test_replay_succeeds_after_the_tab_closed(waiter_client, tab, menu_item):
    line, round_id = build_line(menu_item), uuid4()
    send_round(waiter_client, tab, line, id=round_id)

    factories.update_stored_record(
        tab, status=TabStatus.CLOSED, closed_at=get_current_time(), total_cents=1100
    )

    assert send_round(waiter_client, tab, line, id=round_id).status_code == 200


def test_reused_line_id_is_rejected(waiter_client, tab, menu_item):
    line = build_line(menu_item)
    send_round(waiter_client, tab, line)

    assert send_round(waiter_client, tab, line).status_code == 409


def test_round_for_a_closed_tab_returns_table_changed(waiter_client, waiter, table, menu_item):
    closed_tab = factories.create_closed_tab(table, waiter)

    response = send_round(waiter_client, closed_tab, build_line(menu_item))

    assert (response.status_code, response.json["code"]) == (409, "table_changed")


def test_round_follows_the_chain_of_successors(waiter_client, waiter, table, tab, menu_item):
    second_tab = factories.create_closed_tab(table, waiter, successor_tab_id=tab.id)
    first_tab = factories.create_closed_tab(table, waiter, successor_tab_id=second_tab.id)

    send_round(waiter_client, first_tab, build_line(menu_item))

    assert len(fetch_tab(waiter_client, tab)["lines"]) == 1


def test_round_reopens_a_tab_with_a_printed_check(waiter_client, waiter, table, menu_item):
    tab = factories.create_tab(table, waiter, status=TabStatus.CHECK_PRINTED)

    response = send_round(waiter_client, tab, build_line(menu_item))

    assert get_changed_tab(response)["status"] == "open"


def test_line_price_includes_its_options(waiter_client, restaurant, tab, menu_item):
    choice = factories.create_option_choice(
        factories.create_option_group(restaurant), price_cents=250
    )

    line = send_line(waiter_client, tab, menu_item, choiceIds=[choice.id])

    assert line["priceCentsSnapshot"] == 1250


def test_note_with_json_syntax_is_stored_unchanged(waiter_client, tab, menu_item):
    note = 'No "ice" \\ 100% {rare}\n🌶'

    assert send_line(waiter_client, tab, menu_item, note=note)["note"] == note


def test_stored_ticket_equals_the_one_in_the_response(waiter_client, tab, menu_item):
    [ticket] = send_round(waiter_client, tab, build_line(menu_item)).json["tickets"]

    assert waiter_client.get(f"/tickets/{ticket['id']}").json == ticket


def test_custom_item_has_its_own_name_and_price(waiter_client, tab):
    custom_line = {"id": uuid4(), "qty": 1, "customItem": {"name": "Corkage", "priceCents": 1500}}

    [line] = get_changed_tab(send_round(waiter_client, tab, custom_line))["lines"]

    assert (line["nameSnapshot"], line["priceCentsSnapshot"]) == ("Corkage", 1500)


@pytest.mark.parametrize(
    "values", [{"active": False}, {"sold_out": True}, {"deleted_at": get_current_time()}]
)
def test_item_that_became_unavailable_is_accepted(waiter_client, restaurant, tab, values):
    item = factories.create_menu_item(restaurant, **values)

    assert send_round(waiter_client, tab, build_line(item)).status_code == 200


def test_item_of_another_restaurant_returns_404(waiter_client, tab):
    foreign_item = factories.create_menu_item(factories.create_restaurant())

    assert send_round(waiter_client, tab, build_line(foreign_item)).status_code == 404


def test_choice_of_another_restaurant_returns_404(waiter_client, tab, menu_item):
    foreign_group = factories.create_option_group(factories.create_restaurant())
    line = build_line(menu_item, choiceIds=[factories.create_option_choice(foreign_group).id])

    assert send_round(waiter_client, tab, line).status_code == 404


@pytest.mark.parametrize(
    ("field", "value"),
    [("qty", 0), ("qty", 100), ("note", "A" * 121), ("note", "\x00"), ("seat", 0)],
)
def test_invalid_line_returns_422_with_the_field_path(waiter_client, tab, menu_item, field, value):
    response = send_round(waiter_client, tab, build_line(menu_item, **{field: value}))

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [f"lines.0.{field}"])


@pytest.mark.parametrize(
    ("method", "body"),
    [
        ("PATCH", {"priceCents": 1}),
        ("PATCH", {"name": "Broth"}),
        ("PATCH", {"active": False}),
        ("DELETE", None),
    ],
)
def test_menu_change_leaves_sent_lines_unchanged(manager_client, tab, menu_item, method, body):
    expected_line = send_line(manager_client, tab, menu_item)

    response = manager_client.open(f"/menu/items/{menu_item.id}", method=method, json=body)

    assert response.status_code == 200
    assert fetch_tab(manager_client, tab)["lines"] == [expected_line]
