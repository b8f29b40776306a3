from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from cloche.models import TabStatus, get_current_time
from tests import factories
from tests.api import get_changed_tab, open_tab, run_concurrently


def test_opened_table_is_occupied(waiter_client, table):
    assert open_tab(waiter_client, table).json["tables"][0]["status"] == "occupied"


def test_new_tab_has_a_total_of_zero(waiter_client, table):
    assert get_changed_tab(open_tab(waiter_client, table))["totals"]["totalCents"] == 0


def test_one_of_two_concurrent_openings_succeeds(waiter_client, manager_client, table):
    responses = run_concurrently(
        lambda: open_tab(waiter_client, table), lambda: open_tab(manager_client, table)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_opening_an_occupied_table_returns_table_changed(waiter_client, table, tab):
    assert open_tab(waiter_client, table).json["code"] == "table_changed"


def test_replayed_opening_changes_nothing(waiter_client, table):
    tab_id = uuid4()
    open_tab(waiter_client, table, id=tab_id)
    expected_snapshot = waiter_client.get("/tables").json

    open_tab(waiter_client, table, id=tab_id)

    assert waiter_client.get("/tables").json == expected_snapshot


def test_replayed_opening_does_not_reopen_a_closed_tab(waiter_client, waiter, table):
    closed_tab = factories.create_closed_tab(table, waiter)

    response = open_tab(waiter_client, table, id=closed_tab.id)

    assert response.json["tables"][0]["status"] == "free"


def test_tab_opened_offline_keeps_its_opening_time(waiter_client, table):
    opened_at = get_current_time() - timedelta(minutes=30)

    response = open_tab(waiter_client, table, occurredAt=opened_at.isoformat())

    assert datetime.fromisoformat(get_changed_tab(response)["openedAt"]) == opened_at


def test_opening_time_in_the_future_is_clamped(waiter_client, table):
    response = open_tab(waiter_client, table, occurredAt="2999-01-01T00:00:00Z")

    assert datetime.fromisoformat(get_changed_tab(response)["openedAt"]) <= get_current_time()


@pytest.mark.parametrize(
    ("field", "value"), [("guests", 0), ("guests", 31), ("guests", "3"), ("customerName", "A" * 41)]
)
def test_invalid_opening_returns_422_with_the_field_name(waiter_client, table, field, value):
    response = open_tab(waiter_client, table, **{field: value})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field])


@pytest.mark.parametrize(
    ("field", "value"), [("guests", 5), ("customerName", "Moreau"), ("allergyNote", "nuts")]
)
def test_update_changes_the_field(waiter_client, tab, field, value):
    response = waiter_client.patch(f"/tabs/{tab.id}", json={field: value})

    assert get_changed_tab(response)[field] == value


def test_empty_allergy_note_removes_it(waiter_client, waiter, table):
    tab = factories.create_tab(table, waiter, allergy_note="nuts")

    response = waiter_client.patch(f"/tabs/{tab.id}", json={"allergyNote": ""})

    assert get_changed_tab(response)["allergyNote"] is None


@pytest.mark.parametrize(("seen_note", "expected_note"), [("nuts", "gluten"), ("", "nuts; gluten")])
def test_allergy_note_replaces_only_the_note_that_the_waiter_saw(
    waiter_client, waiter, table, seen_note, expected_note
):
    tab = factories.create_tab(table, waiter, allergy_note="nuts")
    body = {"allergyNote": "gluten", "expectedAllergyNote": seen_note}

    response = waiter_client.patch(f"/tabs/{tab.id}", json=body)

    assert get_changed_tab(response)["allergyNote"] == expected_note


def test_changing_guests_reopens_a_tab_with_a_printed_check(waiter_client, waiter, table):
    tab = factories.create_tab(table, waiter, status=TabStatus.CHECK_PRINTED)

    response = waiter_client.patch(f"/tabs/{tab.id}", json={"guests": 5})

    assert get_changed_tab(response)["status"] == "open"


def test_late_allergy_note_joins_that_of_the_successor(waiter_client, waiter, table):
    successor = factories.create_tab(table, waiter, allergy_note="nuts")
    merged_tab = factories.create_closed_tab(table, waiter, successor_tab_id=successor.id)

    response = waiter_client.patch(f"/tabs/{merged_tab.id}", json={"allergyNote": "gluten"})

    assert get_changed_tab(response)["allergyNote"] == "nuts; gluten"
