import pytest

from cloche.models import TabStatus, get_current_time
from tests import factories
from tests.api import fetch_tab, list_event_payloads, print_check, send_line


@pytest.fixture
def update_restaurant(manager_client, restaurant):
    return lambda **fields: manager_client.patch(f"/restaurants/{restaurant.id}", json=fields)


@pytest.fixture
def tab_with_order(waiter_client, tab, menu_item):
    """An open tab with a subtotal of 1000 and a fee of 10%."""
    send_line(waiter_client, tab, menu_item)
    return tab


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "Chez Ana"),
        ("serviceFeePct", 12.5),
        ("serviceFeePct", 0),
        ("currency", "EUR"),
        ("timeZone", "Europe/Lisbon"),
        ("language", "pt"),
        ("isSetupDismissed", True),
    ],
)
def test_update_changes_only_the_given_field(update_restaurant, waiter_client, field, value):
    previous_settings = waiter_client.get("/me").json["restaurant"]

    update_restaurant(**{field: value})

    assert waiter_client.get("/me").json["restaurant"] == previous_settings | {field: value}


@pytest.mark.parametrize("fee", [-1, 20.01, 1.234, "NaN"])
def test_invalid_fee_returns_422_with_the_field_name(update_restaurant, fee):
    response = update_restaurant(serviceFeePct=fee)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["serviceFeePct"])


def test_update_notifies_the_other_phones(update_restaurant, waiter_socket):
    update_restaurant(name="Chez Ana")

    assert len(list_event_payloads(waiter_socket, "restaurant.changed")) == 1


def test_fee_change_alters_the_total_of_an_open_tab(
    update_restaurant, waiter_client, tab_with_order
):
    update_restaurant(serviceFeePct=15)

    assert fetch_tab(waiter_client, tab_with_order)["totals"]["totalCents"] == 1150


@pytest.mark.usefixtures("tab")
def test_fee_change_publishes_only_occupied_tables(update_restaurant, restaurant, waiter_socket):
    factories.create_table(restaurant, label="Free")

    update_restaurant(serviceFeePct=15)

    [changed_table] = list_event_payloads(waiter_socket, "table.changed")
    assert changed_table["label"] == "T1"


@pytest.mark.usefixtures("tab")
def test_fee_change_increments_the_revision_of_a_table(update_restaurant, table, waiter_socket):
    update_restaurant(serviceFeePct=15)

    [changed_table] = list_event_payloads(waiter_socket, "table.changed")
    assert changed_table["revision"] == table.revision + 1


@pytest.mark.parametrize(("fee", "expected_status"), [(0, "open"), (10, "checkPrinted")])
def test_only_a_different_fee_invalidates_a_printed_check(
    update_restaurant, waiter_client, tab_with_order, fee, expected_status
):
    print_check(waiter_client, tab_with_order)

    update_restaurant(serviceFeePct=fee)

    assert fetch_tab(waiter_client, tab_with_order)["status"] == expected_status


def test_fee_change_does_not_alter_a_closed_tab(update_restaurant, waiter_client, tab_with_order):
    factories.update_stored_record(
        tab_with_order,
        status=TabStatus.CLOSED,
        closed_at=get_current_time(),
        service_fee_pct_snapshot=10,
        total_cents=1100,
    )
    closed_tab = fetch_tab(waiter_client, tab_with_order)

    update_restaurant(serviceFeePct=15)

    assert fetch_tab(waiter_client, tab_with_order) == closed_tab


def test_any_currency_is_accepted_without_stored_prices(update_restaurant):
    assert update_restaurant(currency="JPY").json["currencyDecimals"] == 0


@pytest.mark.usefixtures("menu_item")
def test_currency_with_equal_decimals_is_accepted_with_a_menu(update_restaurant):
    assert update_restaurant(currency="EUR").status_code == 200


@pytest.mark.usefixtures("menu_item")
def test_currency_with_other_decimals_is_rejected_with_a_menu(update_restaurant):
    response = update_restaurant(currency="JPY")

    assert (response.status_code, response.json["code"]) == (422, "currency_decimals_differ")


@pytest.mark.usefixtures("tab_with_order")
def test_currency_with_other_decimals_is_rejected_after_an_order(update_restaurant, menu_item):
    factories.update_stored_record(menu_item, deleted_at=get_current_time())

    assert update_restaurant(currency="JPY").status_code == 422
