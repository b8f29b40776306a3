from datetime import timedelta

from cloche.models import TabLine, get_current_time
from tests import factories
from tests.api import list_event_payloads, send_line
from tests.menu_files import fetch_items


def test_new_item_appears_in_its_new_category(manager_client):
    category = manager_client.post("/menu/categories", json={"name": "Starters"}).json
    body = {"categoryId": category["id"], "name": "Soup", "priceCents": 1000}

    item = manager_client.post("/menu/items", json=body).json

    assert manager_client.get("/menu").json["categories"] == [category | {"items": [item]}]


def test_deleted_item_is_omitted_from_the_menu(manager_client, menu_item):
    manager_client.delete(f"/menu/items/{menu_item.id}")

    assert fetch_items(manager_client) == []


def test_deleting_a_category_deletes_its_items(manager_client, menu_item):
    manager_client.delete(f"/menu/categories/{menu_item.category_id}")

    assert manager_client.patch(f"/menu/items/{menu_item.id}", json={}).status_code == 404


def test_waiter_marks_an_item_sold_out(waiter_client, menu_item):
    waiter_client.put(f"/menu/items/{menu_item.id}/availability", json={"soldOut": True})

    assert fetch_items(waiter_client)[0]["soldOut"] is True


def test_menu_write_emits_menu_changed(manager_client, waiter_socket, menu_item):
    manager_client.put(f"/menu/items/{menu_item.id}/availability", json={"soldOut": True})

    assert list_event_payloads(waiter_socket, "menu.changed") == [{"revision": 1}]


def test_menu_write_changes_the_etag(manager_client, menu_item):
    etag = manager_client.get("/menu").headers["ETag"]

    manager_client.patch(f"/menu/items/{menu_item.id}", json={"priceCents": 1100})

    assert manager_client.get("/menu", headers={"If-None-Match": etag}).status_code == 200


def test_item_lists_its_distinct_notes_newest_first(waiter_client, tab, menu_item):
    for note in ["No croutons", "Extra hot", "Extra hot"]:
        send_line(waiter_client, tab, menu_item, note=note)

    assert fetch_items(waiter_client)[0]["recentNotes"] == ["Extra hot", "No croutons"]


def test_popular_items_are_ranked_by_quantity(waiter_client, restaurant, tab, menu_item):
    most_ordered_item = factories.create_menu_item(restaurant)
    send_line(waiter_client, tab, menu_item, qty=1)
    send_line(waiter_client, tab, most_ordered_item, qty=5)
    for line in factories.list_records(TabLine):
        factories.update_stored_record(line, created_at=get_current_time() - timedelta(days=2))

    popular_item_ids = waiter_client.get("/menu").json["popularItemIds"]

    assert popular_item_ids == [str(most_ordered_item.id), str(menu_item.id)]


def test_popular_items_ignore_the_current_business_day(waiter_client, tab, menu_item):
    send_line(waiter_client, tab, menu_item)

    assert waiter_client.get("/menu").json["popularItemIds"] == []
