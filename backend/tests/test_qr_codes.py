import pytest

from cloche.models import get_current_time
from tests import factories
from tests.api import call_waiter, fetch_public_table, list_event_payloads


def fetch_qr_codes(client):
    return client.get("/tables/qr-codes").json["qrCodes"]


def replace_qr_code(client, table):
    return client.post(f"/tables/{table.id}/qr-code").json


def test_qr_code_links_to_the_public_base_url(manager_client, table):
    [qr_code] = fetch_qr_codes(manager_client)

    assert qr_code["url"] == f"https://cloche.example/call/{table.call_token}"


def test_qr_codes_are_ordered_by_zone_and_label_number(manager_client, restaurant):
    factories.create_table(restaurant, label="A1", zone_id=factories.create_zone(restaurant).id)
    factories.create_table(restaurant, label="T10")
    factories.create_table(restaurant, label="T2")

    assert [qr_code["label"] for qr_code in fetch_qr_codes(manager_client)] == ["T2", "T10", "A1"]


def test_qr_codes_omit_deleted_tables(manager_client, restaurant):
    factories.create_table(restaurant, deleted_at=get_current_time())

    assert fetch_qr_codes(manager_client) == []


def test_qr_codes_omit_tables_of_another_restaurant(manager_client):
    factories.create_table(factories.create_restaurant())

    assert fetch_qr_codes(manager_client) == []


@pytest.mark.parametrize("send_request", [call_waiter, fetch_public_table])
def test_replaced_token_returns_404(manager_client, anonymous_client, table, tab, send_request):
    replace_qr_code(manager_client, table)

    assert send_request(anonymous_client, table).status_code == 404


def test_new_token_calls_the_same_table(manager_client, anonymous_client, table, tab):
    new_token = replace_qr_code(manager_client, table)["callToken"]

    response = anonymous_client.post("/public/call", json={"token": new_token})

    assert (response.status_code, response.json["tableLabel"]) == (200, "T1")


def test_replacing_a_token_keeps_the_other_tokens(
    manager_client, anonymous_client, restaurant, table
):
    replace_qr_code(manager_client, factories.create_table(restaurant))

    assert fetch_public_table(anonymous_client, table).status_code == 200


def test_replacing_a_token_makes_other_phones_refetch(manager_client, waiter_socket, table):
    replace_qr_code(manager_client, table)

    assert len(list_event_payloads(waiter_socket, "restaurant.changed")) == 1


@pytest.mark.parametrize("changes", [{"label": "Window"}, {"x": 240, "y": 120}], ids=str)
def test_editing_a_table_keeps_its_token(manager_client, table, changes):
    response = manager_client.patch(f"/tables/{table.id}", json=changes)

    [qr_code] = fetch_qr_codes(manager_client)
    assert (response.status_code, qr_code["callToken"]) == (200, table.call_token)
