from itertools import combinations

import pytest

from cloche.limits import MAX_TABLE_COUNT
from tests import factories
from tests.api import fetch_tab, fetch_tables, list_event_payloads, open_tab, run_concurrently


def create_batch(client, labels, **fields):
    return client.post("/tables/batch", json={"labels": labels} | fields)


def update_table(client, table, **fields):
    return client.patch(f"/tables/{table.id}", json=fields)


def delete_table(client, table):
    return client.delete(f"/tables/{table.id}")


def has_overlap(first, second):
    return (
        second["x"] - first["w"] < first["x"] < second["x"] + second["w"]
        and second["y"] - first["h"] < first["y"] < second["y"] + second["h"]
    )


def test_new_table_is_free(manager_client):
    response = manager_client.post("/tables", json={"label": "T1"})

    assert response.json["tables"][0]["status"] == "free"


def test_new_table_is_placed_beside_an_existing_one(manager_client, table):
    [new_table] = manager_client.post("/tables", json={"label": "T2"}).json["tables"]

    assert (new_table["x"], new_table["y"]) == (120, 0)


def test_label_is_unique_regardless_of_case(manager_client, table):
    response = manager_client.post("/tables", json={"label": "t1"})

    assert (response.status_code, response.json["code"]) == (422, "label_taken")


def test_new_table_keeps_its_requested_position(manager_client):
    response = manager_client.post("/tables", json={"label": "T1", "x": 35, "y": 70})

    [new_table] = response.json["tables"]
    assert (new_table["x"], new_table["y"]) == (35, 70)


def test_batch_is_placed_without_overlap(manager_client, restaurant):
    factories.create_table(restaurant, x=70, y=90, w=200, h=160)

    create_batch(manager_client, [f"T{number}" for number in range(12)])

    tables = fetch_tables(manager_client)
    assert len(tables) == 13
    assert not any(has_overlap(*pair) for pair in combinations(tables, 2))


def test_batch_uses_the_requested_zone_and_shape(manager_client, restaurant):
    zone = factories.create_zone(restaurant)

    [table] = create_batch(manager_client, ["P1"], zoneId=zone.id, shape="round").json["tables"]

    assert (table["zoneId"], table["shape"]) == (str(zone.id), "round")


@pytest.mark.parametrize(
    ("labels", "expected_code"), [(["T2", "t1"], "label_taken"), (["T2", "t2"], "invalid_input")]
)
def test_batch_with_a_conflicting_label_is_rejected(manager_client, table, labels, expected_code):
    assert create_batch(manager_client, labels).json["code"] == expected_code


@pytest.mark.parametrize("labels", [["T2", "t1"], ["T2", "t2"]])
def test_batch_with_a_conflicting_label_adds_nothing(manager_client, table, labels):
    create_batch(manager_client, labels)

    assert len(fetch_tables(manager_client)) == 1


def test_batch_cannot_exceed_the_table_limit(manager_client, table):
    response = create_batch(manager_client, [str(number) for number in range(MAX_TABLE_COUNT)])

    assert (response.status_code, response.json["code"]) == (422, "limit_exceeded")


def test_update_changes_only_the_given_fields(manager_client, table):
    update_table(manager_client, table, x=240, w=160)

    [stored_table] = fetch_tables(manager_client)
    assert [stored_table[field] for field in ("x", "y", "w", "h")] == [240, 0, 160, 100]


def test_update_reaches_other_phones(manager_client, waiter_socket, table):
    update_table(manager_client, table, shape="round")

    [payload] = list_event_payloads(waiter_socket, "table.changed")
    assert payload["shape"] == "round"


@pytest.mark.parametrize("fields", [{"x": -1}, {"w": 0}, {"label": " "}, {"label": "x" * 11}])
def test_update_rejects_a_value_out_of_range(manager_client, table, fields):
    response = update_table(manager_client, table, **fields)

    assert (response.status_code, response.json["fieldErrors"].keys()) == (422, fields.keys())


def test_rename_rejects_the_label_of_another_table(manager_client, restaurant, table):
    factories.create_table(restaurant, label="T2")

    assert update_table(manager_client, table, label="t2").json["code"] == "label_taken"


def test_rename_can_change_the_case_of_the_label(manager_client, table):
    assert update_table(manager_client, table, label="t1").json["tables"][0]["label"] == "t1"


def test_zone_change_moves_the_table_to_a_free_position(manager_client, restaurant, table):
    zone = factories.create_zone(restaurant)
    factories.create_table(restaurant, zone_id=zone.id)

    [moved_table] = update_table(manager_client, table, zoneId=zone.id).json["tables"]

    assert (moved_table["zoneId"], moved_table["x"], moved_table["y"]) == (str(zone.id), 120, 0)


def test_deleted_table_is_omitted_from_the_snapshot(manager_client, table):
    delete_table(manager_client, table)

    assert fetch_tables(manager_client) == []


def test_deletion_reaches_other_phones(manager_client, waiter_socket, table):
    delete_table(manager_client, table)

    assert len(list_event_payloads(waiter_socket, "restaurant.changed")) == 1


def test_occupied_table_cannot_be_deleted(manager_client, table, tab):
    response = delete_table(manager_client, table)

    assert (response.status_code, response.json["code"]) == (409, "table_occupied")


def test_exactly_one_of_a_concurrent_deletion_and_opening_succeeds(
    manager_client, waiter_client, table
):
    deletion, opening = run_concurrently(
        lambda: delete_table(manager_client, table), lambda: open_tab(waiter_client, table)
    )

    assert (deletion.status_code, opening.status_code) in [(200, 404), (409, 200)]


def test_label_of_a_deleted_table_can_be_used_again(manager_client, table):
    delete_table(manager_client, table)

    assert manager_client.post("/tables", json={"label": "T1"}).status_code == 200


def test_closed_tab_of_a_deleted_table_is_still_readable(manager_client, table, waiter):
    closed_tab = factories.create_closed_tab(table, waiter)

    delete_table(manager_client, table)

    assert fetch_tab(manager_client, closed_tab)["tableLabel"] == "T1"
