from collections import Counter
from datetime import timedelta

import pytest

from cloche.models import CallStatus, Language, MemberStatus, WaiterCall, get_current_time
from tests import factories
from tests.api import call_waiter, list_event_payloads, run_concurrently


def set_last_push_age(tab, seconds):
    pushed_at = get_current_time() - timedelta(seconds=seconds)
    factories.update_stored_record(tab, last_call_pushed_at=pushed_at)


def call_concurrently(app, table):
    return run_concurrently(*[lambda: call_waiter(app.test_client(), table)] * 20)


def test_call_creates_open_call_on_the_tab(anonymous_client, table, tab):
    call_waiter(anonymous_client, table)

    [call] = factories.list_records(WaiterCall)
    assert (call.table_id, call.tab_id, call.status) == (table.id, tab.id, CallStatus.OPEN)


def test_call_emits_call_opened(anonymous_client, waiter_socket, table, tab):
    call_waiter(anonymous_client, table)

    [call] = list_event_payloads(waiter_socket, "call.opened")
    assert call["tableId"] == str(table.id)


def test_call_emits_table_with_open_call(anonymous_client, waiter_socket, table, tab):
    call_waiter(anonymous_client, table)

    [changed_table] = list_event_payloads(waiter_socket, "table.changed")
    assert changed_table["openCall"]["status"] == "open"


def test_call_pushes_to_active_members_only(
    anonymous_client, push_sender, restaurant, manager, waiter, table, tab
):
    factories.create_member(restaurant, status=MemberStatus.INVITED, user_id=None)
    factories.create_member(restaurant, deleted_at=get_current_time())
    factories.create_member(factories.create_restaurant())

    call_waiter(anonymous_client, table)

    [push] = push_sender.sent_pushes
    assert set(push.member_ids) == {manager.id, waiter.id}


@pytest.mark.parametrize(
    ("language", "expected_title"),
    [
        (Language.ENGLISH, "T1 is calling"),
        (Language.SPANISH, "T1 está llamando"),
        (Language.FRENCH, "T1 appelle"),
        (Language.PORTUGUESE, "T1 está chamando"),
    ],
)
def test_push_uses_restaurant_language(
    anonymous_client, push_sender, restaurant, table, tab, language, expected_title
):
    factories.update_stored_record(restaurant, language=language)

    call_waiter(anonymous_client, table)

    assert push_sender.sent_pushes[0].title == expected_title


def test_push_failure_does_not_fail_the_request(anonymous_client, push_sender, table, tab):
    push_sender.is_failing = True

    response = call_waiter(anonymous_client, table)

    assert response.status_code == 200


def test_push_failure_keeps_the_call(anonymous_client, push_sender, table, tab):
    push_sender.is_failing = True

    call_waiter(anonymous_client, table)

    assert len(factories.list_records(WaiterCall)) == 1


def test_push_failure_is_logged_without_token(anonymous_client, push_sender, caplog, table, tab):
    push_sender.is_failing = True

    call_waiter(anonymous_client, table)

    assert "sending the call push failed" in caplog.text
    assert table.call_token not in caplog.text


def test_call_on_free_table_is_refused(anonymous_client, table):
    response = call_waiter(anonymous_client, table)

    assert (response.status_code, response.json["code"]) == (409, "not_open")


def test_call_on_free_table_creates_no_record(anonymous_client, table):
    call_waiter(anonymous_client, table)

    assert factories.list_records(WaiterCall) == []


@pytest.mark.parametrize("token", ["a" * 32, "", "\x00" * 32, "a" * 10_000], ids=len)
def test_call_with_unknown_token_returns_404(anonymous_client, token):
    response = anonymous_client.post("/public/call", json={"token": token})

    assert response.status_code == 404
    assert response.json == {"code": "not_found", "message": "token matches no table"}


def test_repeat_in_cooldown_is_refused(anonymous_client, table, tab):
    call_waiter(anonymous_client, table)

    response = call_waiter(anonymous_client, table)

    assert (response.status_code, response.json["code"]) == (409, "already_called")


def test_repeat_in_cooldown_sends_no_push(anonymous_client, push_sender, table, tab):
    call_waiter(anonymous_client, table)

    call_waiter(anonymous_client, table)

    assert len(push_sender.sent_pushes) == 1


def test_cooldown_continues_after_call_is_attended(anonymous_client, table, tab):
    factories.create_attended_call(tab)
    set_last_push_age(tab, seconds=30)

    assert call_waiter(anonymous_client, table).json["code"] == "already_called"


def test_cooldown_ends_with_the_tab(anonymous_client, table, waiter):
    factories.create_closed_tab(table, waiter, last_call_pushed_at=get_current_time())
    factories.create_tab(table, waiter)

    assert call_waiter(anonymous_client, table).status_code == 200


def test_repeat_after_cooldown_pushes_the_open_call_again(
    anonymous_client, push_sender, table, tab
):
    call_waiter(anonymous_client, table)
    set_last_push_age(tab, seconds=60)

    call_waiter(anonymous_client, table)

    assert len(push_sender.sent_pushes) == 2


def test_repeat_after_cooldown_is_accepted(anonymous_client, table, tab):
    factories.create_call(tab)
    set_last_push_age(tab, seconds=60)

    response = call_waiter(anonymous_client, table)

    assert response.status_code == 200


def test_repeat_after_cooldown_creates_no_second_record(anonymous_client, table, tab):
    factories.create_call(tab)
    set_last_push_age(tab, seconds=60)

    call_waiter(anonymous_client, table)

    assert len(factories.list_records(WaiterCall)) == 1


def test_repeat_after_cooldown_publishes_its_count(anonymous_client, waiter_socket, table, tab):
    factories.create_call(tab)
    set_last_push_age(tab, seconds=60)

    call_waiter(anonymous_client, table)

    [changed_table] = list_event_payloads(waiter_socket, "table.changed")
    assert changed_table["openCall"]["repeatCount"] == 1


def test_repeat_after_cooldown_restarts_the_cooldown(anonymous_client, table, tab):
    factories.create_call(tab)
    set_last_push_age(tab, seconds=60)
    call_waiter(anonymous_client, table)

    assert call_waiter(anonymous_client, table).json["code"] == "already_called"


def test_call_after_attended_call_creates_second_record(anonymous_client, table, tab):
    factories.create_attended_call(tab)
    set_last_push_age(tab, seconds=60)

    call_waiter(anonymous_client, table)

    assert len(factories.list_records(WaiterCall)) == 2


def test_20_simultaneous_calls_create_one_record(app, table, tab):
    call_concurrently(app, table)

    assert len(factories.list_records(WaiterCall)) == 1


def test_20_simultaneous_calls_send_one_push(app, push_sender, table, tab):
    call_concurrently(app, table)

    assert len(push_sender.sent_pushes) == 1


def test_one_of_20_simultaneous_calls_is_accepted(app, table, tab):
    responses = call_concurrently(app, table)

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 19}
