"""Limits how many of one restaurant's writes hold a database connection in this process.

Its writes wait for one row lock. Without the limit, a burst from one restaurant would occupy the
whole connection pool, and every other restaurant would wait too.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from threading import Semaphore
from uuid import UUID
from weakref import WeakValueDictionary

from cloche.database import db_session
from cloche.errors import ApiError, ErrorCode

WRITE_SLOT_COUNT = 3
SLOT_TIMEOUT_SECONDS = 10

_semaphores_by_restaurant_id: WeakValueDictionary[UUID, Semaphore] = WeakValueDictionary()


@contextmanager
def occupy_write_slot(restaurant_id: UUID) -> Iterator[None]:
    semaphore = _semaphores_by_restaurant_id.setdefault(restaurant_id, Semaphore(WRITE_SLOT_COUNT))
    if not semaphore.acquire(blocking=False):
        # Ends the transaction of the authentication query, which returns its connection.
        db_session.commit()
        if not semaphore.acquire(timeout=SLOT_TIMEOUT_SECONDS):
            message = f"the write waited {SLOT_TIMEOUT_SECONDS} s for earlier writes"
            raise ApiError(HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.UNAVAILABLE, message)
    try:
        yield
    finally:
        semaphore.release()
