"""The revisions and the Socket.IO events of a write."""

from unittest.mock import Mock

from cloche.services import changes
from tests import factories
from tests.api import (
    build_line,
    fetch_table,
    fetch_tables,
    list_event_payloads,
    open_tab,
    send_round,
)


def test_table_changed_event_equals_the_snapshot_record(
    manager_client, waiter_socket, tab, menu_item
):
    send_round(manager_client, tab, build_line(menu_item))

    payloads = list_event_payloads(waiter_socket, "table.changed")

    assert payloads == fetch_tables(manager_client)


def test_changed_records_get_the_revision_of_the_write(waiter_client, tab, menu_item):
    change_set = send_round(waiter_client, tab, build_line(menu_item)).json

    assert [record["revision"] for record in change_set["tables"] + change_set["tickets"]] == [1, 1]


def test_write_keeps_the_revision_of_other_tables(waiter_client, table, target_table):
    open_tab(waiter_client, table)

    assert fetch_table(waiter_client, target_table)["revision"] == 0


def test_revision_completed_event_lists_the_changed_records(manager_client, waiter_socket, table):
    open_tab(manager_client, table)

    assert list_event_payloads(waiter_socket, "revision.completed") == [
        {"revision": 1, "tableIds": [str(table.id)], "ticketIds": []}
    ]


def test_events_do_not_reach_another_restaurant(waiter_client, connect_socket, table):
    foreign_member = factories.create_member(factories.create_restaurant())
    foreign_socket = connect_socket(factories.create_token(foreign_member.user_id))

    open_tab(waiter_client, table)

    assert foreign_socket.get_received() == []


def test_publishing_failure_does_not_fail_the_write(waiter_client, table, monkeypatch):
    monkeypatch.setattr(changes, "emit_event", Mock(side_effect=ConnectionError))

    assert open_tab(waiter_client, table).status_code == 200
