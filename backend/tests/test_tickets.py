import pytest

from tests import factories
from tests.api import build_line, get_changed_tab, send_round


@pytest.fixture
def ticket(waiter_client, tab, menu_item):
    return send_round(waiter_client, tab, build_line(menu_item)).json["tickets"][0]


def report_ticket(client, ticket, **report):
    return client.patch(f"/tickets/{ticket['id']}", json=report)


def list_unprinted_tickets(client):
    return client.get("/tables").json["unprintedTickets"]


def list_line_names(response):
    return [line["name"] for line in response.json["tickets"][0]["content"]["lines"]]


def test_new_ticket_is_listed_as_unprinted(waiter_client, ticket):
    assert list_unprinted_tickets(waiter_client) == [ticket]


def test_ticket_has_only_kitchen_lines(waiter_client, restaurant, tab, menu_item):
    drink = factories.create_menu_item(restaurant, print_to_kitchen=False)

    response = send_round(waiter_client, tab, build_line(drink), build_line(menu_item))

    assert list_line_names(response) == ["Soup"]


def test_ticket_lines_are_in_menu_category_order(waiter_client, restaurant, tab, menu_item):
    desserts = factories.create_category(restaurant, sort=1)
    dessert = factories.create_menu_item(restaurant, desserts, name="Sorbet")

    response = send_round(waiter_client, tab, build_line(dessert), build_line(menu_item))

    assert list_line_names(response) == ["Soup", "Sorbet"]


def test_ticket_carries_the_allergy_note(waiter_client, waiter, table, menu_item):
    tab = factories.create_tab(table, waiter, allergy_note="nuts")

    response = send_round(waiter_client, tab, build_line(menu_item))

    assert response.json["tickets"][0]["content"]["allergyNote"] == "nuts"


def test_round_without_kitchen_lines_leaves_nothing_to_print(waiter_client, restaurant, tab):
    drink = factories.create_menu_item(restaurant, print_to_kitchen=False)

    send_round(waiter_client, tab, build_line(drink))

    assert list_unprinted_tickets(waiter_client) == []


def test_round_printed_offline_leaves_nothing_to_print(waiter_client, tab, menu_item):
    send_round(waiter_client, tab, build_line(menu_item), ticketReport={"status": "printed"})

    assert list_unprinted_tickets(waiter_client) == []


def test_report_updates_the_ticket_status_of_the_round(waiter_client, ticket):
    response = report_ticket(waiter_client, ticket, status="failed", attempts=4)

    assert get_changed_tab(response)["rounds"][0]["ticketStatus"] == "failed"


def test_printed_status_is_final(waiter_client, ticket):
    report_ticket(waiter_client, ticket, status="printed")

    response = report_ticket(waiter_client, ticket, status="failed")

    assert response.json["tickets"][0]["status"] == "printed"


def test_dismissal_records_the_member(manager_client, ticket):
    response = report_ticket(manager_client, ticket, status="failed", isDismissed=True)

    assert get_changed_tab(response)["rounds"][0]["ticketDismissedByName"] == "Ana"
