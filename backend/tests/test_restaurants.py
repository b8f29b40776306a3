import pytest

from tests import factories
from tests.api import fetch_tables


@pytest.fixture
def new_user_client(create_client):
    return create_client(factories.create_token(factories.create_user().id))


def test_new_restaurant_has_no_tables(new_user_client):
    new_user_client.post("/restaurants", json={"name": "Test Bistro"})

    assert fetch_tables(new_user_client) == []


def test_creator_becomes_the_manager(new_user_client):
    new_user_client.post("/restaurants", json={"name": "Test Bistro"})

    assert new_user_client.get("/me").json["member"]["role"] == "manager"


def test_restaurant_reports_the_decimals_of_its_currency(new_user_client):
    response = new_user_client.post("/restaurants", json={"name": "Izakaya", "currency": "JPY"})

    assert response.json["currencyDecimals"] == 0


def test_member_cannot_create_a_second_restaurant(waiter_client):
    response = waiter_client.post("/restaurants", json={"name": "Second"})

    assert (response.status_code, response.json["code"]) == (409, "already_member")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " A "),
        ("name", "A" * 61),
        ("name", "A\x00B"),
        ("serviceFeePct", 20.01),
        ("serviceFeePct", 1.234),
        ("currency", "ZZZ"),
        ("timeZone", "Mars/Olympus"),
    ],
)
def test_invalid_value_returns_422_with_the_field_name(new_user_client, field, value):
    response = new_user_client.post("/restaurants", json={"name": "Test Bistro", field: value})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field])
