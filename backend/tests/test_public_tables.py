from datetime import timedelta
from unittest.mock import Mock

import pytest

from cloche.models import WaiterCall, get_current_time
from tests import factories
from tests.api import call_waiter, fetch_public_table, send_line


def test_public_table_reveals_nothing_of_the_tab(
    anonymous_client, waiter_client, table, tab, menu_item
):
    send_line(waiter_client, tab, menu_item)

    assert fetch_public_table(anonymous_client, table).json == {
        "restaurantName": "Test Bistro",
        "tableLabel": "T1",
        "isOpen": True,
        "call": None,
        "remainingCooldownSeconds": 0,
    }


def test_public_call_reveals_nothing_of_the_staff(anonymous_client, table, tab):
    factories.create_attended_call(tab)

    call = fetch_public_table(anonymous_client, table).json["call"]

    assert call.keys() == {"status", "request", "elapsedSeconds"}


def test_free_table_is_not_open(anonymous_client, table):
    assert fetch_public_table(anonymous_client, table).json["isOpen"] is False


def test_elapsed_time_and_remaining_cooldown_add_up_to_60_seconds(anonymous_client, table, tab):
    public_table = call_waiter(anonymous_client, table).json

    elapsed_seconds = public_table["call"]["elapsedSeconds"]
    assert elapsed_seconds + public_table["remainingCooldownSeconds"] == pytest.approx(60, abs=5)


def test_attended_call_is_omitted_after_2_minutes(anonymous_client, table, tab):
    factories.create_attended_call(tab, timedelta(seconds=121))

    assert fetch_public_table(anonymous_client, table).json["call"] is None


def test_open_call_takes_precedence_over_attended_call(anonymous_client, table, tab):
    factories.create_call(tab)
    factories.create_attended_call(tab)

    assert fetch_public_table(anonymous_client, table).json["call"]["status"] == "open"


def test_call_of_previous_tab_is_omitted(anonymous_client, table, waiter):
    factories.create_attended_call(factories.create_closed_tab(table, waiter))
    factories.create_tab(table, waiter)

    assert fetch_public_table(anonymous_client, table).json["call"] is None


def test_deleted_table_returns_404(anonymous_client, table):
    factories.update_stored_record(table, deleted_at=get_current_time())

    assert fetch_public_table(anonymous_client, table).status_code == 404


def test_loading_the_page_creates_no_call(anonymous_client, table, tab):
    anonymous_client.get(f"/call/{table.call_token}").close()
    fetch_public_table(anonymous_client, table)

    assert factories.list_records(WaiterCall) == []


def test_unhandled_exception_is_logged_without_token(anonymous_client, caplog, monkeypatch, table):
    monkeypatch.setattr("cloche.routes.public.read_public_table", Mock(side_effect=RuntimeError))

    fetch_public_table(anonymous_client, table)

    assert "RuntimeError" in caplog.text
    assert table.call_token not in caplog.text
