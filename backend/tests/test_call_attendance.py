from datetime import timedelta

import pytest

from cloche.models import CallStatus, WaiterCall
from tests import factories
from tests.api import list_event_payloads, run_concurrently


@pytest.fixture
def call(tab):
    return factories.create_call(tab)


def attend_call(client, call):
    return client.post(f"/calls/{call.id}/attend")


def fetch_attended_calls(client):
    return client.get("/calls/attended").json["calls"]


def test_attend_records_the_member(waiter_client, waiter, call):
    attend_call(waiter_client, call)

    [stored_call] = factories.list_records(WaiterCall)
    assert (stored_call.status, stored_call.attended_by) == (CallStatus.ATTENDED, waiter.id)


def test_attend_returns_the_table_without_its_call(waiter_client, call):
    response = attend_call(waiter_client, call)

    assert response.json["tables"][0]["openCall"] is None


def test_attend_clears_the_call_on_other_phones(manager_client, waiter_socket, call):
    attend_call(manager_client, call)

    [table] = list_event_payloads(waiter_socket, "table.changed")
    assert table["openCall"] is None


def test_retry_by_the_same_member_returns_the_same_response(waiter_client, call):
    first_response = attend_call(waiter_client, call)

    second_response = attend_call(waiter_client, call)

    assert (second_response.status_code, second_response.json) == (200, first_response.json)


def test_retry_leaves_a_newer_call_open(waiter_client, tab, call):
    attend_call(waiter_client, call)
    newer_call = factories.create_call(tab)

    response = attend_call(waiter_client, call)

    assert response.json["tables"][0]["openCall"]["id"] == str(newer_call.id)


def test_second_member_gets_already_attended(waiter_client, manager_client, call):
    attend_call(waiter_client, call)

    response = attend_call(manager_client, call)

    assert (response.status_code, response.json["code"]) == (409, "already_attended")


def test_conflict_names_the_attending_member(waiter_client, manager_client, call):
    attend_call(waiter_client, call)

    assert attend_call(manager_client, call).json["message"].endswith("Leo")


def test_only_one_of_two_concurrent_members_attends(waiter_client, manager_client, call):
    responses = run_concurrently(
        lambda: attend_call(waiter_client, call), lambda: attend_call(manager_client, call)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_attended_call_names_its_table_and_member(waiter_client, manager_client, call):
    attend_call(waiter_client, call)

    [attended_call] = fetch_attended_calls(manager_client)

    assert (attended_call["tableLabel"], attended_call["attendedByName"]) == ("T1", "Leo")


def test_attended_calls_are_newest_first(waiter_client, waiter, tab):
    older_call = factories.create_attended_call(tab, timedelta(minutes=59), attended_by=waiter.id)
    newer_call = factories.create_attended_call(tab, timedelta(minutes=1), attended_by=waiter.id)

    calls = fetch_attended_calls(waiter_client)

    assert [call["id"] for call in calls] == [str(newer_call.id), str(older_call.id)]


def test_attended_calls_exclude_those_older_than_an_hour(waiter_client, waiter, tab):
    factories.create_attended_call(tab, timedelta(minutes=61), attended_by=waiter.id)

    assert fetch_attended_calls(waiter_client) == []


def test_attended_calls_exclude_open_ones(waiter_client, call):
    assert fetch_attended_calls(waiter_client) == []


def test_attended_calls_exclude_other_restaurants(foreign_client, waiter, tab):
    factories.create_attended_call(tab, timedelta(minutes=1), attended_by=waiter.id)

    assert fetch_attended_calls(foreign_client) == []
