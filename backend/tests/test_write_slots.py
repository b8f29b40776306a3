from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import contextmanager

import pytest

from cloche.models import Restaurant
from tests import factories

# More than the connections of the pool.
WRITE_COUNT = 40


@pytest.fixture
def block_writes(create_client, waiter, tab):
    """Return a context manager in which WRITE_COUNT writes wait for the restaurant's lock."""
    token = factories.create_token(waiter.user_id)

    @contextmanager
    def hold_restaurant_lock():
        with ThreadPoolExecutor(WRITE_COUNT) as executor, factories.open_session.begin() as session:
            session.get(Restaurant, tab.restaurant_id, with_for_update=True)
            writes = [
                executor.submit(create_client(token).patch, f"/tabs/{tab.id}", json={})
                for _ in range(WRITE_COUNT)
            ]
            wait(writes, timeout=1)
            yield writes

    return hold_restaurant_lock


def test_blocked_writes_leave_a_connection_for_another_restaurant(block_writes, foreign_client):
    with block_writes():
        assert foreign_client.get("/tables").status_code == 200


def test_blocked_writes_succeed_after_the_lock_is_released(block_writes):
    with block_writes() as writes:
        pass

    assert {write.result().status_code for write in writes} == {200}
