from datetime import datetime, timedelta

import pytest

from cloche.services.closed_tabs import PAGE_SIZE
from tests import factories
from tests.api import close_tab, send_line

DAY = "2027-01-10"
EVENING = datetime.fromisoformat("2027-01-10T20:00Z")


def fetch_page(client, **query):
    return client.get("/history/tabs", query_string=query).json


def list_tab_ids(page):
    return [tab["id"] for tab in page["tabs"]]


def test_default_day_lists_a_tab_that_just_closed(waiter_client, table, waiter):
    factories.create_closed_tab(table, waiter, total_cents=2200)

    [tab] = fetch_page(waiter_client)["tabs"]

    assert (tab["tableLabel"], tab["openedByName"], tab["totalCents"]) == ("T1", "Leo", 2200)


def test_newest_tab_is_first(waiter_client, table, waiter):
    older_tab = factories.create_closed_tab(table, waiter, closed_at=EVENING)
    newer_tab = factories.create_closed_tab(table, waiter, closed_at=EVENING + timedelta(hours=1))

    page = fetch_page(waiter_client, day=DAY)

    assert list_tab_ids(page) == [str(newer_tab.id), str(older_tab.id)]


def test_only_a_tab_with_an_order_has_lines(waiter_client, tab, target_tab, menu_item):
    send_line(waiter_client, tab, menu_item)
    close_tab(waiter_client, tab)
    close_tab(waiter_client, target_tab)

    tabs = fetch_page(waiter_client)["tabs"]

    assert {tab["tableLabel"]: tab["hasLines"] for tab in tabs} == {"T1": True, "T2": False}


def test_open_tab_is_omitted(waiter_client, tab):
    assert fetch_page(waiter_client)["tabs"] == []


def test_tab_with_a_successor_is_omitted(waiter_client, table, waiter, tab):
    factories.create_closed_tab(table, waiter, successor_tab_id=tab.id)

    assert fetch_page(waiter_client)["tabs"] == []


def test_tab_of_another_restaurant_is_omitted(waiter_client):
    restaurant = factories.create_restaurant()
    factories.create_closed_tab(
        factories.create_table(restaurant), factories.create_member(restaurant)
    )

    assert fetch_page(waiter_client)["tabs"] == []


def test_tab_of_a_deleted_table_is_listed(manager_client, table, waiter):
    tab = factories.create_closed_tab(table, waiter)

    manager_client.delete(f"/tables/{table.id}")

    assert list_tab_ids(fetch_page(manager_client)) == [str(tab.id)]


@pytest.mark.parametrize(
    ("closed_at", "expected_day"),
    [
        pytest.param("2027-01-11T01:30-05:00", "2027-01-10", id="01:30"),
        pytest.param("2027-01-11T03:59-05:00", "2027-01-10", id="03:59"),
        pytest.param("2027-01-11T04:00-05:00", "2027-01-11", id="04:00"),
        pytest.param("2027-03-14T01:30-05:00", "2027-03-13", id="01:30 before DST starts"),
        pytest.param("2027-03-14T03:59-04:00", "2027-03-13", id="03:59 after DST starts"),
        pytest.param("2027-03-14T04:00-04:00", "2027-03-14", id="04:00 after DST starts"),
        pytest.param("2027-11-07T01:30-04:00", "2027-11-06", id="01:30 before DST ends"),
        pytest.param("2027-11-07T01:30-05:00", "2027-11-06", id="01:30 after DST ends"),
        pytest.param("2027-11-07T03:59-05:00", "2027-11-06", id="03:59 after DST ends"),
        pytest.param("2027-11-07T04:00-05:00", "2027-11-07", id="04:00 after DST ends"),
    ],
)
def test_tab_counts_for_one_local_business_day(
    waiter_client, restaurant, table, waiter, closed_at, expected_day
):
    factories.update_stored_record(restaurant, time_zone="America/New_York")
    closing_time = datetime.fromisoformat(closed_at)
    factories.create_closed_tab(table, waiter, closed_at=closing_time)

    days = (closing_time.date() + timedelta(days=offset) for offset in (-1, 0, 1))
    pages = [fetch_page(waiter_client, day=day) for day in days]

    assert [page["day"] for page in pages if page["tabs"]] == [expected_day]


def test_pages_list_each_tab_once_when_another_closes_between_them(waiter_client, table, waiter):
    tabs = [
        factories.create_closed_tab(table, waiter, closed_at=EVENING) for _ in range(PAGE_SIZE + 2)
    ]

    first_page = fetch_page(waiter_client, day=DAY)
    factories.create_closed_tab(table, waiter, closed_at=EVENING + timedelta(hours=1))
    second_page = fetch_page(waiter_client, day=DAY, cursor=first_page["nextCursor"])

    listed_ids = list_tab_ids(first_page) + list_tab_ids(second_page)
    assert sorted(listed_ids) == sorted(str(tab.id) for tab in tabs)


def test_full_last_page_has_no_cursor(waiter_client, table, waiter):
    for _ in range(PAGE_SIZE):
        factories.create_closed_tab(table, waiter, closed_at=EVENING)

    assert fetch_page(waiter_client, day=DAY)["nextCursor"] is None


@pytest.mark.parametrize(
    "query", [{"day": "yesterday"}, {"day": "9999-12-31"}, {"day": "0001-01-01"}, {"cursor": "2"}]
)
def test_invalid_query_names_its_parameter(waiter_client, query):
    assert fetch_page(waiter_client, **query)["fieldErrors"].keys() == query.keys()
