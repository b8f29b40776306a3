from tests import factories
from tests.api import build_line, fetch_tables, open_tab, send_round


def test_snapshot_lists_only_the_tables_of_the_restaurant(waiter_client, table):
    factories.create_table(factories.create_restaurant())

    tables = fetch_tables(waiter_client)

    assert [table["label"] for table in tables] == ["T1"]


def test_snapshot_nests_each_line_under_its_own_table(
    waiter_client, restaurant, waiter, tab, menu_item
):
    factories.create_tab(factories.create_table(restaurant, label="T2"), waiter)
    send_round(waiter_client, tab, build_line(menu_item))

    tables = fetch_tables(waiter_client)

    assert [len(table["tab"]["lines"]) for table in tables] == [1, 0]


def test_snapshot_omits_the_call_token(manager_client, table):
    assert table.call_token not in manager_client.get("/tables").text


def test_unchanged_snapshot_returns_304(waiter_client):
    etag = waiter_client.get("/tables").headers["ETag"]

    assert waiter_client.get("/tables", headers={"If-None-Match": etag}).status_code == 304


def test_write_changes_the_etag(waiter_client, table):
    etag = waiter_client.get("/tables").headers["ETag"]

    open_tab(waiter_client, table)

    assert waiter_client.get("/tables", headers={"If-None-Match": etag}).status_code == 200
