import pytest

from tests import factories
from tests.api import (
    build_line,
    cancel_line,
    fetch_unprinted_tickets,
    get_changed_tab,
    run_concurrently,
    send_line,
    send_round,
)


@pytest.fixture
def ticket(waiter_client, tab, menu_item):
    return send_round(waiter_client, tab, build_line(menu_item)).json["tickets"][0]


def report_ticket(client, ticket, **report):
    return client.patch(f"/tickets/{ticket['id']}", json=report)


def claim_ticket(client, ticket, device_id):
    return client.post(f"/tickets/{ticket['id']}/claim", json={"deviceId": device_id})


def list_line_names(response):
    return [line["name"] for line in response.json["tickets"][0]["content"]["lines"]]


def test_new_ticket_is_listed_as_unprinted(waiter_client, ticket):
    assert fetch_unprinted_tickets(waiter_client) == [ticket]


def test_ticket_has_only_kitchen_lines(waiter_client, restaurant, tab, menu_item):
    drink = factories.create_menu_item(restaurant, print_to_kitchen=False)

    response = send_round(waiter_client, tab, build_line(drink), build_line(menu_item))

    assert list_line_names(response) == ["Soup"]


def test_ticket_lines_are_in_menu_category_order(waiter_client, restaurant, tab, menu_item):
    desserts = factories.create_category(restaurant, sort=1)
    dessert = factories.create_menu_item(restaurant, desserts, name="Sorbet")

    response = send_round(waiter_client, tab, build_line(dessert), build_line(menu_item))

    assert list_line_names(response) == ["Soup", "Sorbet"]


def test_ticket_includes_the_allergy_note(waiter_client, waiter, table, menu_item):
    tab = factories.create_tab(table, waiter, allergy_note="nuts")

    response = send_round(waiter_client, tab, build_line(menu_item))

    assert response.json["tickets"][0]["content"]["allergyNote"] == "nuts"


def test_round_without_kitchen_lines_leaves_nothing_to_print(waiter_client, restaurant, tab):
    drink = factories.create_menu_item(restaurant, print_to_kitchen=False)

    send_round(waiter_client, tab, build_line(drink))

    assert fetch_unprinted_tickets(waiter_client) == []


def test_round_printed_offline_leaves_nothing_to_print(waiter_client, tab, menu_item):
    send_round(waiter_client, tab, build_line(menu_item), ticketReport={"status": "printed"})

    assert fetch_unprinted_tickets(waiter_client) == []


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


def test_get_ticket_returns_a_printed_ticket(waiter_client, ticket):
    report_ticket(waiter_client, ticket, status="printed")

    response = waiter_client.get(f"/tickets/{ticket['id']}")

    assert (response.json["status"], response.json["content"]) == ("printed", ticket["content"])


def test_claim_assigns_the_ticket_to_the_device(waiter_client, ticket):
    response = claim_ticket(waiter_client, ticket, "phone-1")

    assert response.json["tickets"][0]["printingDeviceId"] == "phone-1"


def test_repeated_claim_changes_nothing(waiter_client, ticket):
    first_response = claim_ticket(waiter_client, ticket, "phone-1")

    assert claim_ticket(waiter_client, ticket, "phone-1").json == first_response.json


def test_one_of_two_concurrent_claims_is_granted(waiter_client, manager_client, ticket):
    responses = run_concurrently(
        lambda: claim_ticket(waiter_client, ticket, "phone-1"),
        lambda: claim_ticket(manager_client, ticket, "phone-2"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize(
    "report",
    [{"status": "printed"}, {"status": "failed"}, {"status": "pending", "isDismissed": True}],
)
def test_ticket_that_is_not_waiting_cannot_be_claimed(waiter_client, ticket, report):
    report_ticket(waiter_client, ticket, **report)

    assert claim_ticket(waiter_client, ticket, "phone-1").json["code"] == "not_claimable"


@pytest.mark.parametrize(
    ("round_status", "expected_status_code"), [("pending", 409), ("failed", 409), ("printed", 200)]
)
def test_cancellation_slip_is_claimable_after_its_round_printed(
    waiter_client, tab, menu_item, round_status, expected_status_code
):
    line = send_line(waiter_client, tab, menu_item)
    slip = cancel_line(waiter_client, line).json["tickets"][0]
    report_ticket(waiter_client, {"id": line["ticketId"]}, status=round_status)

    assert claim_ticket(waiter_client, slip, "phone-1").status_code == expected_status_code


def test_another_device_can_claim_the_retry_of_a_failed_ticket(waiter_client, ticket):
    claim_ticket(waiter_client, ticket, "phone-1")
    report_ticket(waiter_client, ticket, status="failed", attempts=4)

    report_ticket(waiter_client, ticket, status="pending", isRetry=True)

    assert claim_ticket(waiter_client, ticket, "phone-2").status_code == 200


def test_pending_report_keeps_the_claim_of_a_pending_ticket(waiter_client, ticket):
    claim_ticket(waiter_client, ticket, "phone-1")

    report_ticket(waiter_client, ticket, status="pending", failureCause="permissionDenied")

    assert claim_ticket(waiter_client, ticket, "phone-2").status_code == 409
