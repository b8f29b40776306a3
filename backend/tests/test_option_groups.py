import pytest

from tests import factories
from tests.api import fetch_tab, send_line


@pytest.fixture
def group(restaurant):
    return factories.create_option_group(restaurant)


def replace_choices(client, group, choices):
    return client.put(
        f"/menu/option-groups/{group.id}", json={"name": "Extras", "choices": choices}
    )


def test_new_group_appears_in_the_menu(manager_client):
    body = {"name": "Size", "isRequired": True, "choices": [{"name": "Bottle", "priceCents": 2400}]}

    group = manager_client.post("/menu/option-groups", json=body).json

    assert manager_client.get("/menu").json["optionGroups"] == [group]


def test_renamed_choice_keeps_its_id(manager_client, group):
    choice = {"id": str(factories.create_option_choice(group).id), "name": "Egg", "priceCents": 300}

    assert replace_choices(manager_client, group, [choice]).json["choices"] == [choice]


def test_omitted_choice_is_removed_from_the_group(manager_client, group):
    factories.create_option_choice(group)

    response = replace_choices(manager_client, group, [{"name": "Bacon"}])

    assert [choice["name"] for choice in response.json["choices"]] == ["Bacon"]


def test_changed_choice_leaves_sent_lines_unchanged(manager_client, group, tab, menu_item):
    choice = factories.create_option_choice(group)
    expected_line = send_line(manager_client, tab, menu_item, choiceIds=[choice.id])

    replace_choices(manager_client, group, [{"id": choice.id, "name": "Egg", "priceCents": 1}])

    assert fetch_tab(manager_client, tab)["lines"] == [expected_line]


def test_deleted_group_is_detached_from_its_items(manager_client, restaurant, group):
    factories.create_menu_item(restaurant, option_group_ids=[group.id])

    manager_client.delete(f"/menu/option-groups/{group.id}")

    [category] = manager_client.get("/menu").json["categories"]
    assert category["items"][0]["optionGroupIds"] == []


def test_item_cannot_use_a_group_of_another_restaurant(manager_client, menu_item):
    body = {"optionGroupIds": [factories.create_option_group(factories.create_restaurant()).id]}

    assert manager_client.patch(f"/menu/items/{menu_item.id}", json=body).status_code == 404
