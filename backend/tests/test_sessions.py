from datetime import timedelta

from cloche.models import UserSession, get_current_time
from cloche.tasks import delete_expired_credentials
from tests import factories


def create_idle_token(member, idle_days):
    last_used_at = get_current_time() - timedelta(days=idle_days)
    return factories.create_token(member.user_id, last_used_at=last_used_at)


def test_session_expires_after_30_days_without_use(create_client, waiter):
    client = create_client(create_idle_token(waiter, idle_days=30))

    assert client.get("/me").status_code == 401


def test_use_extends_the_session(create_client, waiter):
    request_time = get_current_time()

    create_client(create_idle_token(waiter, idle_days=29)).get("/me")

    assert factories.list_records(UserSession)[0].last_used_at >= request_time


def test_sign_out_revokes_the_token(waiter_client):
    waiter_client.delete("/auth/sessions/current")

    assert waiter_client.get("/me").status_code == 401


def test_sign_out_disconnects_the_socket(create_client, connect_socket, waiter):
    token = factories.create_token(waiter.user_id)
    socket = connect_socket(token)

    create_client(token).delete("/auth/sessions/current")

    assert not socket.is_connected()


def test_socket_with_unknown_token_is_refused(connect_socket):
    assert not connect_socket("unknown").is_connected()


def test_cleanup_task_deletes_only_expired_sessions(waiter):
    create_idle_token(waiter, idle_days=31)
    create_idle_token(waiter, idle_days=29)

    delete_expired_credentials.delay()

    assert len(factories.list_records(UserSession)) == 1
