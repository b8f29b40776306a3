import pytest

from cloche.models import Member
from tests import factories
from tests.api import list_event_payloads


def put_push_token(client, token, is_enabled=True):
    return client.put("/me/push-token", json={"token": token, "isEnabled": is_enabled})


def get_stored_token(member):
    return factories.list_records(Member, id=member.id)[0].push_token


def test_enabled_phone_registers_its_token(waiter_client, waiter):
    put_push_token(waiter_client, "device-1")

    assert get_stored_token(waiter) == "device-1"


def test_disabled_phone_clears_its_token(waiter_client, waiter):
    put_push_token(waiter_client, "device-1")

    put_push_token(waiter_client, "device-1", is_enabled=False)

    assert get_stored_token(waiter) is None


def test_disabled_phone_keeps_the_token_of_another_phone(waiter_client, waiter):
    put_push_token(waiter_client, "device-1")

    put_push_token(waiter_client, "device-2", is_enabled=False)

    assert get_stored_token(waiter) == "device-1"


def test_sign_out_clears_the_token(waiter_client, waiter):
    put_push_token(waiter_client, "device-1")

    waiter_client.delete("/auth/sessions/current")

    assert get_stored_token(waiter) is None


@pytest.mark.parametrize("second_token", ["device-1", "device-2"])
def test_only_the_first_registration_publishes_an_event(waiter_client, waiter_socket, second_token):
    put_push_token(waiter_client, "device-1")

    put_push_token(waiter_client, second_token)

    assert len(list_event_payloads(waiter_socket, "restaurant.changed")) == 1


@pytest.mark.parametrize("token", ["", "a" * 201, "a\x00"])
def test_invalid_token_is_refused(waiter_client, token):
    assert put_push_token(waiter_client, token).status_code == 422
