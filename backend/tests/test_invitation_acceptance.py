import pytest

from cloche.models import MemberRole
from tests import factories
from tests.api import list_event_payloads, read_mailed_code, run_concurrently

EMAIL = "zoe@bistro.example"


@pytest.fixture
def invitee_token():
    return factories.create_token(factories.create_user(email=EMAIL).id)


@pytest.fixture
def invitee_client(create_client, invitee_token):
    return create_client(invitee_token)


def test_sign_in_accepts_the_invitation(anonymous_client, create_client, restaurant, mail_sender):
    factories.create_invitation(restaurant, email=EMAIL)
    anonymous_client.post("/auth/codes", json={"email": EMAIL})
    code = read_mailed_code(mail_sender)

    response = anonymous_client.post("/auth/sessions", json={"email": EMAIL, "code": code})

    assert create_client(response.json["token"]).get("/tables").status_code == 200


def test_signed_in_user_accepts_with_the_invited_role(invitee_client, restaurant):
    factories.create_invitation(restaurant, email=EMAIL, role=MemberRole.MANAGER)

    member = invitee_client.get("/me").json["member"]

    assert (member["status"], member["role"]) == ("active", "manager")


def test_acceptance_notifies_the_other_phones(invitee_client, restaurant, waiter_socket):
    factories.create_invitation(restaurant, email=EMAIL)

    invitee_client.get("/me")

    assert len(list_event_payloads(waiter_socket, "restaurant.changed")) == 1


def test_revoked_invitation_is_not_accepted(manager_client, invitee_client, restaurant):
    invitation = factories.create_invitation(restaurant, email=EMAIL)

    manager_client.delete(f"/members/{invitation.id}")

    assert invitee_client.get("/me").json["member"] is None


def test_concurrent_requests_accept_only_the_oldest_invitation(create_client, invitee_token):
    for name in ("First", "Second"):
        factories.create_invitation(factories.create_restaurant(name=name), email=EMAIL)

    def fetch_restaurant_name():
        return create_client(invitee_token).get("/me").json["restaurant"]["name"]

    assert run_concurrently(fetch_restaurant_name, fetch_restaurant_name) == ["First", "First"]


def test_invitation_does_not_move_an_active_member(waiter_client, waiter):
    factories.create_invitation(factories.create_restaurant(name="Other"), email=waiter.email)

    assert waiter_client.get("/me").json["restaurant"]["name"] == "Test Bistro"


def test_pending_invitation_is_accepted_after_leaving(waiter_client, waiter):
    factories.create_invitation(factories.create_restaurant(name="Other"), email=waiter.email)

    waiter_client.delete("/me/membership")

    assert waiter_client.get("/me").json["restaurant"]["name"] == "Other"
