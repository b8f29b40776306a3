"""The limits on members and uploads are tested beside their features."""

from uuid import uuid4

import pytest
from sqlalchemy import insert

from cloche.models import DiningTable, MenuItem
from tests.api import build_line, send_round
from tests.factories import open_session


def insert_copies(model, record, overrides):
    values = record.get_column_values()
    with open_session.begin() as session:
        session.execute(insert(model), [values | {"id": uuid4()} | row for row in overrides])


def send_lines(client, tab, menu_item, line_count):
    return send_round(client, tab, *(build_line(menu_item) for _ in range(line_count)))


def test_restaurant_has_at_most_500_tables(manager_client, table):
    overrides = [{"label": f"C{index}", "call_token": str(index)} for index in range(498)]
    insert_copies(DiningTable, table, overrides)

    responses = [manager_client.post("/tables", json={"label": label}) for label in "AB"]

    assert [response.json.get("code") for response in responses] == [None, "limit_exceeded"]


def test_menu_has_at_most_5000_items(manager_client, menu_item):
    insert_copies(MenuItem, menu_item, [{"name": str(index)} for index in range(4998)])
    body = {"categoryId": menu_item.category_id, "priceCents": 100}

    responses = [manager_client.post("/menu/items", json=body | {"name": name}) for name in "AB"]

    assert [response.json.get("code") for response in responses] == [None, "limit_exceeded"]


@pytest.mark.parametrize(("line_count", "expected_status"), [(0, 422), (200, 200), (201, 422)])
def test_round_has_1_to_200_lines(waiter_client, tab, menu_item, line_count, expected_status):
    assert send_lines(waiter_client, tab, menu_item, line_count).status_code == expected_status


def test_tab_has_at_most_2000_lines(waiter_client, tab, menu_item):
    responses = [send_lines(waiter_client, tab, menu_item, count) for count in [200] * 10 + [1]]

    assert [response.json.get("code") for response in responses[-2:]] == [None, "limit_exceeded"]


@pytest.mark.parametrize(
    ("price_cents", "expected_status"), [(100_000_000, 200), (100_000_001, 422), (-1, 422)]
)
def test_price_is_at_most_100_million_cents(
    manager_client, menu_item, price_cents, expected_status
):
    response = manager_client.patch(f"/menu/items/{menu_item.id}", json={"priceCents": price_cents})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(256 * 1024, 200), (256 * 1024 + 1, 413)]
)
def test_json_body_is_at_most_256_kib(waiter_client, tab, byte_count, expected_status):
    response = waiter_client.patch(f"/tabs/{tab.id}", data="{}".ljust(byte_count))

    assert response.status_code == expected_status
