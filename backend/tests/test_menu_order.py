import pytest

from tests import factories
from tests.menu_files import fetch_items


@pytest.fixture
def items(restaurant):
    category = factories.create_category(restaurant)
    return [
        factories.create_menu_item(restaurant, category, name=name, sort=index)
        for index, name in enumerate("ABC")
    ]


def reorder_items(client, *items):
    path = f"/menu/categories/{items[0].category_id}/item-order"
    return client.put(path, json={"ids": [item.id for item in items]})


def fetch_item_names(client):
    return [item["name"] for item in fetch_items(client)]


def test_categories_take_the_requested_order(manager_client, restaurant):
    starters = factories.create_category(restaurant, name="Starters", sort=0)
    mains = factories.create_category(restaurant, name="Mains", sort=1)

    manager_client.put("/menu/category-order", json={"ids": [mains.id, starters.id]})

    categories = manager_client.get("/menu").json["categories"]
    assert [category["name"] for category in categories] == ["Mains", "Starters"]


def test_items_take_the_requested_order(manager_client, items):
    reorder_items(manager_client, *reversed(items))

    assert fetch_item_names(manager_client) == ["C", "B", "A"]


def test_omitted_items_follow_the_requested_ones(manager_client, items):
    reorder_items(manager_client, items[2])

    assert fetch_item_names(manager_client) == ["C", "A", "B"]


def test_item_deleted_meanwhile_is_ignored(manager_client, items):
    manager_client.delete(f"/menu/items/{items[1].id}")

    reorder_items(manager_client, *reversed(items))

    assert fetch_item_names(manager_client) == ["C", "A"]


def test_item_of_another_restaurant_is_not_found(manager_client, items):
    foreign_item = factories.create_menu_item(factories.create_restaurant())

    assert reorder_items(manager_client, items[0], foreign_item).status_code == 404
