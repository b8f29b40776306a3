import pytest
from sqlalchemy import text

from cloche.app import create_app
from cloche.migrate import migrate_database
from cloche.models import Base, MemberRole
from cloche.settings import Settings
from dev.backend.databases import create_temporary_database
from dev.backend.fakes import RecordingMailSender, RecordingPushSender
from tests import factories
from tests.api import send_line


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def app(database_url):
    settings = Settings(
        database_url=database_url,
        secret_key="test-secret-key-test-secret-key-test",
        public_base_url="https://cloche.example",
        redis_url=None,
        # The factories change records without incrementing the revision.
        snapshot_cache_size=0,
        socket_async_mode="threading",
    )
    app = create_app(settings, RecordingMailSender(), RecordingPushSender())
    factories.open_session.configure(bind=app.extensions["cloche"].engine)
    return app


@pytest.fixture(autouse=True)
def clear_database(app):
    """Tests commit for real, because the concurrency tests need separate connections."""
    statements = (f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables))
    with factories.open_session.begin() as session:
        session.execute(text("; ".join(statements)))


@pytest.fixture(autouse=True)
def mail_sender(app):
    sender = app.extensions["cloche"].mail_sender
    sender.sent_mails.clear()
    sender.is_failing = False
    return sender


@pytest.fixture(autouse=True)
def push_sender(app):
    sender = app.extensions["cloche"].push_sender
    sender.sent_pushes.clear()
    sender.is_failing = False
    return sender


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def create_client(app):
    """Return a function that creates an HTTP client for a session token."""

    def create_authorized_client(token):
        client = app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
        return client

    return create_authorized_client


@pytest.fixture
def connect_socket(app):
    """Return a function that connects a Socket.IO client with a session token."""
    return lambda token: app.extensions["socketio"].test_client(app, auth={"token": token})


@pytest.fixture
def restaurant():
    return factories.create_restaurant()


@pytest.fixture
def manager(restaurant):
    return factories.create_member(restaurant, display_name="Ana", role=MemberRole.MANAGER)


@pytest.fixture
def waiter(restaurant):
    return factories.create_member(restaurant, display_name="Leo")


@pytest.fixture
def manager_client(create_client, manager):
    return create_client(factories.create_token(manager.user_id))


@pytest.fixture
def waiter_client(create_client, waiter):
    return create_client(factories.create_token(waiter.user_id))


@pytest.fixture
def foreign_client(create_client):
    """The client of a manager of another restaurant."""
    member = factories.create_member(factories.create_restaurant(), role=MemberRole.MANAGER)
    return create_client(factories.create_token(member.user_id))


@pytest.fixture
def waiter_socket(connect_socket, waiter):
    return connect_socket(factories.create_token(waiter.user_id))


@pytest.fixture
def table(restaurant):
    return factories.create_table(restaurant, label="T1")


@pytest.fixture
def menu_item(restaurant):
    return factories.create_menu_item(restaurant, name="Soup", price_cents=1000)


@pytest.fixture
def tab(table, waiter):
    return factories.create_tab(table, waiter, guests=3)


@pytest.fixture
def target_table(restaurant):
    return factories.create_table(restaurant, label="T2")


@pytest.fixture
def target_tab(target_table, waiter):
    return factories.create_tab(target_table, waiter, guests=2)


@pytest.fixture
def create_record_ids(create_client):
    """Return a function that creates one record of each type in a restaurant."""

    def create_ids(restaurant):
        member = factories.create_member(restaurant)
        item = factories.create_menu_item(restaurant)
        tab = factories.create_tab(factories.create_table(restaurant), member)
        line = send_line(create_client(factories.create_token(member.user_id)), tab, item)
        return {
            "call_id": factories.create_call(tab).id,
            "category_id": item.category_id,
            "group_id": factories.create_option_group(restaurant).id,
            "item_id": item.id,
            "line_id": line["id"],
            "member_id": member.id,
            "occupied_table_id": tab.table_id,
            "restaurant_id": restaurant.id,
            "tab_id": tab.id,
            "table_id": factories.create_table(restaurant).id,
            "ticket_id": line["ticketId"],
            "zone_id": factories.create_zone(restaurant).id,
        }

    return create_ids
