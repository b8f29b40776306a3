from uuid import uuid4

import pytest

from tests import factories


@pytest.fixture(params=["categories", "items", "option-groups"])
def create_record(request, manager_client, menu_item):
    fields = {
        "categories": {},
        "items": {"categoryId": menu_item.category_id, "priceCents": 500},
        "option-groups": {"choices": [{"name": "Glass"}]},
    }[request.param]
    return lambda **body: manager_client.post(f"/menu/{request.param}", json=fields | body)


def list_names(client):
    menu = client.get("/menu").json
    items = [item for category in menu["categories"] for item in category["items"]]
    return [record["name"] for record in [*menu["categories"], *items, *menu["optionGroups"]]]


def test_retry_with_the_same_id_succeeds(create_record):
    record_id = uuid4()
    create_record(id=record_id, name="Wine")

    response = create_record(id=record_id, name="Wine")

    assert response.status_code == 200


def test_retry_with_the_same_id_adds_no_record(manager_client, create_record):
    record_id = uuid4()
    create_record(id=record_id, name="Wine")

    create_record(id=record_id, name="Wine")

    assert list_names(manager_client).count("Wine") == 1


def test_retry_stores_the_edited_values(create_record):
    record_id = create_record(id=uuid4(), name="Wien").json["id"]

    record = create_record(id=record_id, name="Wine").json

    assert (record["id"], record["name"]) == (record_id, "Wine")


def test_each_request_without_an_id_adds_a_record(manager_client, create_record):
    create_record(name="Wine")
    create_record(name="Wine")

    assert list_names(manager_client).count("Wine") == 2


def test_retry_of_an_option_group_adds_no_choice(manager_client):
    body = {"id": uuid4(), "name": "Size", "choices": [{"name": "Glass"}]}
    manager_client.post("/menu/option-groups", json=body)

    group = manager_client.post("/menu/option-groups", json=body).json

    assert [choice["name"] for choice in group["choices"]] == ["Glass"]


def test_retry_does_not_restore_a_deleted_item(manager_client, menu_item):
    body = {"id": uuid4(), "categoryId": menu_item.category_id, "name": "Wine", "priceCents": 500}
    manager_client.post("/menu/items", json=body)
    manager_client.delete(f"/menu/items/{body['id']}")

    assert manager_client.post("/menu/items", json=body).status_code == 404


def test_id_of_another_restaurants_item_returns_404(manager_client, menu_item):
    other_item = factories.create_menu_item(factories.create_restaurant())
    body = {"categoryId": menu_item.category_id, "name": "Wine", "priceCents": 500}

    response = manager_client.post("/menu/items", json=body | {"id": other_item.id})

    assert response.status_code == 404
