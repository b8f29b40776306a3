from datetime import datetime

from tests import factories
from tests.api import cancel_line, close_tab, merge_tab, send_line


def fetch_summary(client, **query):
    return client.get("/history/summary", query_string=query).json


def create_tabs_closed_at(table, member, *closing_times):
    for closing_time in closing_times:
        closed_at = datetime.fromisoformat(closing_time)
        factories.create_closed_tab(table, member, closed_at=closed_at, total_cents=100)


def test_day_without_tabs_has_an_empty_summary(manager_client):
    summary = fetch_summary(manager_client)

    assert (summary["totalCents"], summary["hours"], summary["waiters"]) == (0, [], [])


def test_summary_adds_the_stored_totals(manager_client, table, waiter, manager):
    factories.create_closed_tab(table, waiter, guests=3, fee_cents=200, total_cents=2200)
    factories.create_closed_tab(table, manager, guests=2, fee_cents=100, total_cents=1100)

    summary = fetch_summary(manager_client)

    expected = {"tabCount": 2, "guestCount": 5, "feeCents": 300, "totalCents": 3300}
    assert summary.items() >= expected.items()


def test_waiters_are_ordered_by_total(manager_client, table, waiter, manager):
    factories.create_closed_tab(table, manager, total_cents=1500)
    factories.create_closed_tab(table, waiter, total_cents=1000)
    factories.create_closed_tab(table, waiter, total_cents=1000)

    waiters = fetch_summary(manager_client)["waiters"]

    assert [(row["name"], row["totalCents"]) for row in waiters] == [("Leo", 2000), ("Ana", 1500)]


def test_tab_without_an_order_counts(manager_client, tab):
    close_tab(manager_client, tab)

    assert fetch_summary(manager_client)["tabCount"] == 1


def test_guests_of_a_tab_without_an_order_do_not_count(manager_client, tab):
    close_tab(manager_client, tab)

    assert fetch_summary(manager_client)["guestCount"] == 0


def test_guests_who_ordered_only_free_items_count(manager_client, restaurant, tab):
    send_line(manager_client, tab, factories.create_menu_item(restaurant, price_cents=0))
    close_tab(manager_client, tab)

    assert fetch_summary(manager_client)["guestCount"] == tab.guests


def test_merged_tabs_count_as_one(manager_client, tab, target_tab, menu_item):
    send_line(manager_client, tab, menu_item)
    merge_tab(manager_client, tab, target_tab)
    close_tab(manager_client, target_tab)

    assert fetch_summary(manager_client)["tabCount"] == 1


def test_merged_guests_count_once(manager_client, tab, target_tab, menu_item):
    send_line(manager_client, tab, menu_item)
    merge_tab(manager_client, tab, target_tab)
    close_tab(manager_client, target_tab)

    assert fetch_summary(manager_client)["guestCount"] == 5


def test_hours_continue_past_midnight_and_include_empty_ones(manager_client, table, waiter):
    create_tabs_closed_at(
        table, waiter, "2027-01-10T23:05Z", "2027-01-10T23:55Z", "2027-01-11T01:30Z"
    )

    assert fetch_summary(manager_client, day="2027-01-10")["hours"] == [
        {"startsAt": "2027-01-10T23:00:00Z", "totalCents": 200},
        {"startsAt": "2027-01-11T00:00:00Z", "totalCents": 0},
        {"startsAt": "2027-01-11T01:00:00Z", "totalCents": 100},
    ]


def test_repeated_hour_is_listed_twice_when_dst_ends(manager_client, restaurant, table, waiter):
    factories.update_stored_record(restaurant, time_zone="America/New_York")
    create_tabs_closed_at(table, waiter, "2027-11-07T01:30-04:00", "2027-11-07T01:30-05:00")

    hours = fetch_summary(manager_client, day="2027-11-06")["hours"]

    assert [hour["totalCents"] for hour in hours] == [100, 100]


def test_hours_follow_a_time_zone_with_a_half_hour_offset(
    manager_client, restaurant, table, waiter
):
    factories.update_stored_record(restaurant, time_zone="Asia/Kolkata")
    create_tabs_closed_at(table, waiter, "2027-01-10T20:10+05:30")

    [hour] = fetch_summary(manager_client, day="2027-01-10")["hours"]

    assert hour["startsAt"] == "2027-01-10T14:30:00Z"


def test_cancellation_names_its_member_and_reason(manager_client, waiter_client, tab, menu_item):
    line = send_line(manager_client, tab, menu_item, qty=3)
    cancel_line(waiter_client, line, qty=2, reason="Took too long")
    close_tab(waiter_client, tab)

    [cancellation] = fetch_summary(manager_client)["cancellations"]

    expected = {"cancelledByName": "Leo", "cancelReason": "Took too long"}
    assert cancellation.items() >= expected.items()


def test_cancellation_has_the_amount_of_its_quantity(manager_client, waiter_client, tab, menu_item):
    line = send_line(manager_client, tab, menu_item, qty=3)
    cancel_line(waiter_client, line, qty=2, reason="Took too long")
    close_tab(waiter_client, tab)

    [cancellation] = fetch_summary(manager_client)["cancellations"]

    assert cancellation["amountCents"] == 2000


def test_merge_omits_no_cancellation(manager_client, tab, target_tab, menu_item):
    cancel_line(manager_client, send_line(manager_client, tab, menu_item))

    merge_tab(manager_client, tab, target_tab)
    close_tab(manager_client, target_tab)

    assert fetch_summary(manager_client)["cancelledCents"] == 1000
