import pytest

from cloche.limits import MAX_ZONE_COUNT
from tests import factories
from tests.api import list_event_payloads, run_concurrently


@pytest.fixture
def zone(restaurant):
    return factories.create_zone(restaurant, name="Terrace")


def fetch_zone_names(client):
    return [zone["name"] for zone in client.get("/tables").json["zones"]]


def test_new_zone_is_listed_last(manager_client, zone):
    manager_client.post("/zones", json={"name": "Bar"})

    assert fetch_zone_names(manager_client) == ["Main room", "Terrace", "Bar"]


def test_new_zone_reaches_other_phones(manager_client, waiter_socket):
    manager_client.post("/zones", json={"name": "Bar"})

    assert len(list_event_payloads(waiter_socket, "restaurant.changed")) == 1


def test_zone_name_is_unique_regardless_of_case(manager_client, zone):
    response = manager_client.post("/zones", json={"name": "terrace"})

    assert (response.status_code, response.json["code"]) == (422, "zone_name_taken")


def test_zone_count_is_limited(manager_client, restaurant):
    for sort in range(1, MAX_ZONE_COUNT):
        factories.create_zone(restaurant, name=f"Zone {sort}", sort=sort)

    assert manager_client.post("/zones", json={"name": "Bar"}).json["code"] == "limit_exceeded"


def test_rename_can_change_the_case_of_the_name(manager_client, zone):
    manager_client.patch(f"/zones/{zone.id}", json={"name": "TERRACE"})

    assert fetch_zone_names(manager_client) == ["Main room", "TERRACE"]


def test_deleted_zone_is_omitted_from_the_snapshot(manager_client, zone):
    manager_client.delete(f"/zones/{zone.id}")

    assert fetch_zone_names(manager_client) == ["Main room"]


def test_tables_of_a_deleted_zone_move_to_a_free_position_in_the_first_zone(
    manager_client, restaurant, table, zone
):
    factories.create_table(restaurant, zone_id=zone.id)

    [moved_table] = manager_client.delete(f"/zones/{zone.id}").json["tables"]

    assert (moved_table["zoneId"], moved_table["x"]) == (str(table.zone_id), 120)


def test_only_zone_cannot_be_deleted(manager_client, table):
    response = manager_client.delete(f"/zones/{table.zone_id}")

    assert (response.status_code, response.json["code"]) == (409, "last_zone")


def test_concurrent_deletions_leave_one_zone(manager_client, create_client, manager, table, zone):
    second_client = create_client(factories.create_token(manager.user_id))

    run_concurrently(
        lambda: manager_client.delete(f"/zones/{zone.id}"),
        lambda: second_client.delete(f"/zones/{table.zone_id}"),
    )

    assert len(fetch_zone_names(manager_client)) == 1
