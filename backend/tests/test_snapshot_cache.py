import time
from dataclasses import replace
from unittest.mock import Mock
from uuid import uuid4

import pytest

from cloche.adapters.snapshot_cache import SnapshotCache
from tests import factories
from tests.api import fetch_table, fetch_tables, open_tab, run_concurrently


@pytest.fixture(autouse=True)
def snapshot_cache(app, monkeypatch):
    cache = SnapshotCache(max_restaurant_count=2)
    dependencies = replace(app.extensions["cloche"], snapshot_cache=cache)
    monkeypatch.setitem(app.extensions, "cloche", dependencies)
    return cache


def test_members_share_the_snapshot_of_one_revision(manager_client, waiter_client, table):
    fetch_table(manager_client, table)

    factories.update_stored_record(table, label="Changed")

    assert fetch_table(waiter_client, table)["label"] == "T1"


def test_write_invalidates_the_snapshot(waiter_client, table):
    fetch_table(waiter_client, table)

    open_tab(waiter_client, table)

    assert fetch_table(waiter_client, table)["status"] == "occupied"


def test_new_display_name_invalidates_the_snapshot(waiter_client, table, tab):
    fetch_table(waiter_client, table)

    waiter_client.patch("/me", json={"displayName": "Leon"})

    assert fetch_table(waiter_client, table)["tab"]["openedByName"] == "Leon"


def test_restaurants_with_equal_revisions_share_no_snapshot(waiter_client, foreign_client, table):
    fetch_table(waiter_client, table)

    assert fetch_tables(foreign_client) == []


def test_concurrent_requests_read_the_snapshot_once(snapshot_cache):
    restaurant_id = uuid4()
    read_snapshot = Mock(side_effect=lambda: time.sleep(0.05))

    run_concurrently(*[lambda: snapshot_cache.get_or_read(restaurant_id, 1, read_snapshot)] * 5)

    assert read_snapshot.call_count == 1


def test_least_recently_read_restaurant_is_evicted(snapshot_cache):
    first_id, second_id, third_id = uuid4(), uuid4(), uuid4()

    for restaurant_id in [first_id, second_id, first_id, third_id]:
        snapshot_cache.get_or_read(restaurant_id, 1, lambda: b"cached")

    assert snapshot_cache.get_or_read(second_id, 1, lambda: b"read again") == b"read again"
