import pytest
from sqlalchemy import select

from cloche.models import Base, DiningTable, Member, MemberRole, User, get_current_time
from tests import factories
from tests.api import (
    fetch_tab,
    fetch_unprinted_tickets,
    list_event_payloads,
    run_concurrently,
    send_line,
)


def list_tables_containing(text):
    """Return the names of the database tables in which any value contains `text`."""
    with factories.open_session() as session:
        return [
            table.name
            for table in Base.metadata.sorted_tables
            if any(text in str(value) for row in session.execute(select(table)) for value in row)
        ]


def test_deletion_revokes_every_session(create_client, waiter_client, waiter):
    second_client = create_client(factories.create_token(waiter.user_id))

    waiter_client.delete("/me")

    assert second_client.get("/me").status_code == 401


def test_deletion_disconnects_the_socket(waiter_client, waiter_socket):
    waiter_client.delete("/me")

    assert not waiter_socket.is_connected()


def test_deletion_notifies_the_other_phones(connect_socket, manager, waiter_client):
    manager_socket = connect_socket(factories.create_token(manager.user_id))

    waiter_client.delete("/me")

    assert len(list_event_payloads(manager_socket, "restaurant.changed")) == 1


def test_tab_keeps_its_amounts(manager_client, waiter_client, tab, menu_item):
    send_line(waiter_client, tab, menu_item)

    waiter_client.delete("/me")

    assert fetch_tab(manager_client, tab)["totals"]["totalCents"] == 1100


def test_tab_names_its_waiter_as_former_staff(manager_client, waiter_client, tab):
    waiter_client.delete("/me")

    assert fetch_tab(manager_client, tab)["openedByName"] == "Former staff"


def test_deletion_erases_the_name_from_tickets(waiter_client, tab, menu_item):
    send_line(waiter_client, tab, menu_item)

    waiter_client.delete("/me")

    assert list_tables_containing("Leo") == []


def test_tickets_of_other_members_keep_their_name(manager_client, waiter_client, tab, menu_item):
    send_line(manager_client, tab, menu_item)
    send_line(waiter_client, tab, menu_item)

    waiter_client.delete("/me")

    tickets = fetch_unprinted_tickets(manager_client)
    assert [ticket["content"]["waiterName"] for ticket in tickets] == ["Ana", "Former staff"]


def test_deletion_erases_the_name_from_an_earlier_membership(waiter_client, waiter):
    factories.create_member(
        factories.create_restaurant(),
        user_id=waiter.user_id,
        email=waiter.email,
        display_name="Leonardo",
        deleted_at=get_current_time(),
    )

    waiter_client.delete("/me")

    assert list_tables_containing("Leonardo") == []


def test_deletion_erases_the_address_from_codes_and_invitations(create_client, manager_client):
    user = factories.create_user()
    client = create_client(factories.create_token(user.id))
    client.post("/auth/codes", json={"email": user.email})
    manager_client.post("/members", json={"email": user.email, "role": "waiter"})

    client.delete("/me")

    assert list_tables_containing(user.email) == []


@pytest.mark.usefixtures("waiter")
def test_last_manager_with_active_staff_cannot_delete_the_account(manager_client):
    response = manager_client.delete("/me")

    assert (response.status_code, response.json["code"]) == (409, "last_manager")


@pytest.mark.usefixtures("waiter")
def test_one_manager_remains_after_concurrent_deletions(create_client, manager_client, restaurant):
    second_manager = factories.create_member(restaurant, role=MemberRole.MANAGER)
    second_client = create_client(factories.create_token(second_manager.user_id))

    status_codes = run_concurrently(
        lambda: manager_client.delete("/me").status_code,
        lambda: second_client.delete("/me").status_code,
    )

    assert sorted(status_codes) == [200, 409]


def test_sole_member_can_delete_the_account(manager_client):
    manager_client.delete("/me")

    assert factories.list_records(User) == []


def test_deleting_the_sole_member_revokes_the_invitations(manager_client, restaurant):
    factories.create_invitation(restaurant)

    manager_client.delete("/me")

    assert factories.list_records(Member, deleted_at=None) == []


@pytest.mark.usefixtures("table")
def test_deleting_the_sole_member_deletes_the_tables(manager_client):
    manager_client.delete("/me")

    assert factories.list_records(DiningTable, deleted_at=None) == []
