import pytest

from cloche.models import Member, MemberRole, UserSession, get_current_time
from cloche.services.sockets import register_socket
from tests import factories
from tests.api import fetch_tab, list_event_payloads, run_concurrently


@pytest.fixture
def second_manager(restaurant):
    return factories.create_member(restaurant, role=MemberRole.MANAGER)


def remove_member(client, member):
    return client.delete(f"/members/{member.id}")


def demote_member(client, member):
    return client.patch(f"/members/{member.id}", json={"role": "waiter"})


def leave_restaurant(client, _member):
    return client.delete("/me/membership")


def list_member_values(client, field):
    return {
        member["displayName"]: member[field] for member in client.get("/members").json["members"]
    }


def test_list_has_only_current_members_and_invitations(manager_client, restaurant):
    factories.create_invitation(restaurant, display_name="Zoe")
    factories.create_member(restaurant, deleted_at=get_current_time())
    factories.create_member(factories.create_restaurant())

    assert list_member_values(manager_client, "status") == {"Ana": "active", "Zoe": "invited"}


def test_list_shows_who_has_alerts_enabled(manager_client, waiter):
    factories.update_stored_record(waiter, push_token="device-1")

    assert list_member_values(manager_client, "hasAlertsEnabled") == {"Ana": False, "Leo": True}


def test_promoted_waiter_can_use_manager_routes(manager_client, waiter_client, waiter):
    manager_client.patch(f"/members/{waiter.id}", json={"role": "manager"})

    assert waiter_client.get("/members").status_code == 200


@pytest.mark.parametrize("change_member", [demote_member, remove_member])
def test_member_change_notifies_the_other_phones(
    change_member, manager_client, second_manager, waiter_socket
):
    change_member(manager_client, second_manager)

    assert len(list_event_payloads(waiter_socket, "restaurant.changed")) == 1


def test_removed_member_loses_api_access(manager_client, waiter_client, waiter):
    remove_member(manager_client, waiter)

    assert waiter_client.get("/tables").json["code"] == "not_member"


def test_removal_disconnects_the_socket(manager_client, waiter, waiter_socket):
    remove_member(manager_client, waiter)

    assert not waiter_socket.is_connected()


def test_removed_member_cannot_connect_a_socket(manager_client, connect_socket, waiter):
    remove_member(manager_client, waiter)

    assert not connect_socket(factories.create_token(waiter.user_id)).is_connected()


def test_socket_authenticated_before_the_removal_is_not_registered(app, manager_client, waiter):
    factories.create_token(waiter.user_id)
    [session] = factories.list_records(UserSession, user_id=waiter.user_id)

    remove_member(manager_client, waiter)

    with app.app_context():
        assert not register_socket("socket-1", session.id, waiter.id)


def test_tab_keeps_the_name_of_a_removed_member(manager_client, waiter, tab):
    remove_member(manager_client, waiter)

    assert fetch_tab(manager_client, tab)["openedByName"] == "Leo"


def test_leaving_ends_the_membership(waiter_client, waiter):
    leave_restaurant(waiter_client, waiter)

    assert waiter_client.get("/me").json["member"] is None


@pytest.mark.parametrize("change_member", [demote_member, remove_member, leave_restaurant])
def test_last_active_manager_cannot_be_removed_or_demoted(
    change_member, manager_client, manager, restaurant
):
    factories.create_invitation(restaurant, role=MemberRole.MANAGER)

    response = change_member(manager_client, manager)

    assert (response.status_code, response.json["code"]) == (409, "last_manager")


@pytest.mark.parametrize(
    ("change_member", "expected_error_status"),
    [(demote_member, 403), (remove_member, 403), (leave_restaurant, 409)],
)
def test_second_of_two_concurrent_manager_changes_is_refused(
    change_member, expected_error_status, create_client, manager_client, manager, second_manager
):
    second_client = create_client(factories.create_token(second_manager.user_id))

    status_codes = run_concurrently(
        lambda: change_member(manager_client, second_manager).status_code,
        lambda: change_member(second_client, manager).status_code,
    )

    assert sorted(status_codes) == [200, expected_error_status]


@pytest.mark.parametrize("change_member", [demote_member, remove_member, leave_restaurant])
def test_one_manager_remains_after_concurrent_changes(
    change_member, create_client, manager_client, manager, second_manager
):
    second_client = create_client(factories.create_token(second_manager.user_id))

    run_concurrently(
        lambda: change_member(manager_client, second_manager),
        lambda: change_member(second_client, manager),
    )

    assert len(factories.list_records(Member, role=MemberRole.MANAGER, deleted_at=None)) == 1


@pytest.mark.usefixtures("tab")
def test_new_display_name_replaces_the_cached_snapshot(waiter_client):
    headers = {"If-None-Match": waiter_client.get("/tables").headers["ETag"]}

    waiter_client.patch("/me", json={"displayName": " Leon "})

    [table] = waiter_client.get("/tables", headers=headers).json["tables"]
    assert table["tab"]["openedByName"] == "Leon"


@pytest.mark.parametrize("display_name", [" ", "A" * 41, "Leo\nBcc: x@bistro.example"])
def test_invalid_display_name_returns_422(waiter_client, display_name):
    assert waiter_client.patch("/me", json={"displayName": display_name}).status_code == 422
