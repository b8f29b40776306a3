"""A connection to PostgreSQL that is lost during or between requests."""

from contextlib import contextmanager

import pytest
from sqlalchemy import event, text

from cloche.database import create_database_engine
from cloche.models import Member, UserSession
from tests import factories
from tests.api import call_waiter, list_event_payloads, read_mailed_code

TERMINATE_CONNECTION = "SELECT pg_terminate_backend(pg_backend_pid())"


@pytest.fixture
def engine(app):
    return app.extensions["cloche"].engine


@contextmanager
def add_listener(engine, event_name, listener, **options):
    event.listen(engine, event_name, listener, **options)
    try:
        yield
    finally:
        event.remove(engine, event_name, listener)


def terminate_connection_if(engine, predicate):
    """Each statement that satisfies `predicate` terminates its connection instead of running."""

    def replace_statement(_connection, _cursor, statement, parameters, _context, _is_many):
        return (TERMINATE_CONNECTION, {}) if predicate(statement) else (statement, parameters)

    return add_listener(engine, "before_cursor_execute", replace_statement, retval=True)


def terminate_connection_at(engine, statement_prefix):
    return terminate_connection_if(engine, lambda statement: statement.startswith(statement_prefix))


@contextmanager
def terminate_connections_after_commit(engine):
    commits = []
    with (
        add_listener(engine, "commit", commits.append),
        terminate_connection_if(engine, lambda _statement: bool(commits)),
    ):
        yield


def close_connection_before(engine, event_name):
    """psycopg2 raises InterfaceError, not OperationalError, for a connection that is closed."""

    def close_connection(connection, *_arguments):
        connection.connection.driver_connection.close()

    return add_listener(engine, event_name, close_connection)


@pytest.mark.parametrize("event_name", ["before_cursor_execute", "commit"])
def test_closed_connection_returns_503(engine, waiter_client, tab, event_name):
    with close_connection_before(engine, event_name):
        response = waiter_client.patch(f"/tabs/{tab.id}", json={"guests": 4})

    assert (response.status_code, response.json["code"]) == (503, "unavailable")


def test_loss_at_the_final_rollback_does_not_fail_a_read(engine, waiter_client):
    with close_connection_before(engine, "rollback"):
        response = waiter_client.get("/tables")

    assert response.status_code == 200


def test_loss_after_the_commit_still_sends_the_call_push(
    engine, anonymous_client, push_sender, table, tab
):
    with terminate_connections_after_commit(engine):
        call_waiter(anonymous_client, table)

    assert len(push_sender.sent_pushes) == 1


def test_loss_after_the_commit_of_a_call_is_reported_as_unavailable(
    engine, anonymous_client, table, tab
):
    with terminate_connections_after_commit(engine):
        response = call_waiter(anonymous_client, table)

    assert response.json["code"] == "unavailable"


def test_loss_after_the_commit_still_disconnects_a_removed_member(
    engine, manager_client, waiter, waiter_socket
):
    with terminate_connections_after_commit(engine):
        manager_client.delete(f"/members/{waiter.id}")

    assert not waiter_socket.is_connected()


@pytest.mark.usefixtures("waiter_socket")
def test_loss_after_the_commit_does_not_fail_an_account_deletion(engine, waiter_client):
    with terminate_connections_after_commit(engine):
        response = waiter_client.delete("/me")

    assert response.status_code == 200


@pytest.mark.usefixtures("waiter_socket")
def test_loss_after_the_commit_still_publishes_an_account_deletion(
    engine, connect_socket, manager, waiter_client
):
    manager_socket = connect_socket(factories.create_token(manager.user_id))

    with terminate_connections_after_commit(engine):
        waiter_client.delete("/me")

    assert len(list_event_payloads(manager_socket, "restaurant.changed")) == 1


def test_loss_after_the_commit_of_a_sign_out_leaves_no_push_token(engine, waiter_client, waiter):
    factories.update_stored_record(waiter, push_token="device-1")

    with terminate_connections_after_commit(engine):
        waiter_client.delete("/auth/sessions/current")

    assert factories.list_records(Member, push_token="device-1") == []


def test_failed_sign_out_keeps_the_session_for_a_retry(engine, waiter_client, waiter):
    factories.update_stored_record(waiter, push_token="device-1")

    with terminate_connection_at(engine, "UPDATE members"):
        waiter_client.delete("/auth/sessions/current")

    assert len(factories.list_records(UserSession)) == 1


def test_failed_sign_in_keeps_the_code_valid(engine, anonymous_client, mail_sender, restaurant):
    email = factories.create_invitation(restaurant).email
    anonymous_client.post("/auth/codes", json={"email": email})
    body = {"email": email, "code": read_mailed_code(mail_sender)}

    with terminate_connection_at(engine, "UPDATE members"):
        anonymous_client.post("/auth/sessions", json=body)

    assert anonymous_client.post("/auth/sessions", json=body).status_code == 200


@pytest.mark.parametrize("statement_prefix", ["SELECT", "INSERT INTO socket_connections"])
def test_loss_during_authentication_refuses_the_socket(
    engine, connect_socket, waiter, statement_prefix
):
    token = factories.create_token(waiter.user_id)

    with terminate_connection_at(engine, statement_prefix):
        socket = connect_socket(token)

    assert not socket.is_connected()


def test_request_succeeds_after_the_database_dropped_its_connections(waiter_client, database_url):
    other_engine = create_database_engine(database_url)
    with other_engine.connect() as connection:
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
                "WHERE datname = current_database() AND usename = current_user "
                "AND pid <> pg_backend_pid()"
            )
        )
    other_engine.dispose()

    assert waiter_client.get("/tables").status_code == 200
