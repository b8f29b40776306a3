import pytest

from cloche.services.guest_access import READ_LIMIT, UNKNOWN_TOKEN_LIMIT, WRITE_LIMIT
from tests import factories
from tests.api import call_waiter, fetch_public_table

UNKNOWN_TABLE_PATH = "/public/tables/unknown"


@pytest.fixture(autouse=True)
def rate_limiter(app):
    limiter = app.extensions["cloche"].rate_limiter
    yield limiter
    limiter.storage.reset()


def exhaust_write_limit(client, table):
    for _ in range(WRITE_LIMIT.amount):
        call_waiter(client, table)


def exhaust_unknown_token_limit(client):
    for _ in range(UNKNOWN_TOKEN_LIMIT.amount):
        client.get(UNKNOWN_TABLE_PATH)


def test_write_past_the_limit_returns_429(anonymous_client, table):
    exhaust_write_limit(anonymous_client, table)

    response = call_waiter(anonymous_client, table)

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")


def test_read_past_the_limit_returns_429(anonymous_client, rate_limiter, table):
    rate_limiter.hit(READ_LIMIT, "127.0.0.1", str(table.id), cost=READ_LIMIT.amount)

    assert fetch_public_table(anonymous_client, table).status_code == 429


def test_unknown_token_past_the_limit_returns_429(anonymous_client):
    exhaust_unknown_token_limit(anonymous_client)

    assert anonymous_client.get(UNKNOWN_TABLE_PATH).status_code == 429


def test_limit_of_one_table_does_not_throttle_another(anonymous_client, restaurant, table, tab):
    exhaust_write_limit(anonymous_client, factories.create_table(restaurant))

    assert call_waiter(anonymous_client, table).status_code == 200


def test_limit_of_one_ip_address_does_not_throttle_another(app, anonymous_client, table):
    other_client = app.test_client()
    other_client.environ_base["REMOTE_ADDR"] = "203.0.113.7"
    exhaust_write_limit(other_client, table)

    assert call_waiter(anonymous_client, table).json["code"] == "not_open"


def test_write_limit_does_not_throttle_reads(anonymous_client, table):
    exhaust_write_limit(anonymous_client, table)

    assert fetch_public_table(anonymous_client, table).status_code == 200


def test_unknown_tokens_do_not_throttle_valid_ones(anonymous_client, table, tab):
    exhaust_unknown_token_limit(anonymous_client)

    assert call_waiter(anonymous_client, table).status_code == 200
