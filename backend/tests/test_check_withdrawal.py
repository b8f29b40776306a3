import pytest

from tests.api import close_tab, fetch_tab, get_changed_tab, print_check, send_line

DISMISSAL = {"status": "failed", "isDismissed": True}
PRINTED = {"status": "printed"}
UNDO = {"status": "printed", "isUndone": True}


@pytest.fixture(autouse=True)
def line(waiter_client, tab, menu_item):
    return send_line(waiter_client, tab, menu_item, qty=2)


def report_check(client, check_response, report):
    [ticket] = check_response.json["tickets"]
    return client.patch(f"/tickets/{ticket['id']}", json=report)


def test_dismissing_an_unprinted_check_reopens_the_tab(waiter_client, tab):
    response = report_check(waiter_client, print_check(waiter_client, tab), DISMISSAL)

    assert get_changed_tab(response)["status"] == "open"


def test_late_dismissal_of_a_printed_check_changes_nothing(waiter_client, tab):
    check = print_check(waiter_client, tab, ticketReport=PRINTED)

    response = report_check(waiter_client, check, DISMISSAL)

    assert get_changed_tab(response)["status"] == "checkPrinted"


def test_dismissing_an_earlier_check_keeps_the_later_one(waiter_client, tab):
    earlier_check = print_check(waiter_client, tab)
    print_check(waiter_client, tab)

    response = report_check(waiter_client, earlier_check, DISMISSAL)

    assert get_changed_tab(response)["status"] == "checkPrinted"


def test_dismissing_the_check_of_a_closed_tab_leaves_it_closed(waiter_client, tab):
    check = print_check(waiter_client, tab)
    close_tab(waiter_client, tab)

    report_check(waiter_client, check, DISMISSAL)

    assert fetch_tab(waiter_client, tab)["status"] == "closed"


def test_undoing_a_printed_check_reopens_the_tab(waiter_client, tab):
    check = print_check(waiter_client, tab, ticketReport=PRINTED)

    response = report_check(waiter_client, check, UNDO)

    assert get_changed_tab(response)["status"] == "open"


def test_dismissing_a_second_copy_restores_the_printed_check(waiter_client, tab):
    printed_tab = get_changed_tab(print_check(waiter_client, tab, ticketReport=PRINTED))

    response = report_check(waiter_client, print_check(waiter_client, tab), DISMISSAL)

    assert get_changed_tab(response) == printed_tab


def test_copy_by_seat_counts_as_the_same_check(waiter_client, tab):
    print_check(waiter_client, tab, ticketReport=PRINTED, isBySeat=True)

    response = report_check(waiter_client, print_check(waiter_client, tab), DISMISSAL)

    assert get_changed_tab(response)["status"] == "checkPrinted"


def test_unprinted_copy_is_not_restored(waiter_client, tab):
    print_check(waiter_client, tab)

    response = report_check(waiter_client, print_check(waiter_client, tab), DISMISSAL)

    assert get_changed_tab(response)["status"] == "open"


def test_undone_copy_is_not_restored(waiter_client, tab):
    report_check(waiter_client, print_check(waiter_client, tab, ticketReport=PRINTED), UNDO)

    response = report_check(waiter_client, print_check(waiter_client, tab), DISMISSAL)

    assert get_changed_tab(response)["status"] == "open"


def test_check_with_other_lines_is_not_restored(waiter_client, tab, menu_item):
    print_check(waiter_client, tab, ticketReport=PRINTED)
    send_line(waiter_client, tab, menu_item)

    response = report_check(waiter_client, print_check(waiter_client, tab), DISMISSAL)

    assert get_changed_tab(response)["status"] == "open"


def test_check_with_another_guest_count_is_not_restored(waiter_client, tab):
    print_check(waiter_client, tab, ticketReport=PRINTED)
    waiter_client.patch(f"/tabs/{tab.id}", json={"guests": 4})

    response = report_check(waiter_client, print_check(waiter_client, tab), DISMISSAL)

    assert get_changed_tab(response)["status"] == "open"


def test_check_with_another_fee_is_not_restored(manager_client, restaurant, tab):
    print_check(manager_client, tab, ticketReport=PRINTED)
    manager_client.patch(f"/restaurants/{restaurant.id}", json={"serviceFeePct": 15})

    response = report_check(manager_client, print_check(manager_client, tab), DISMISSAL)

    assert get_changed_tab(response)["status"] == "open"
