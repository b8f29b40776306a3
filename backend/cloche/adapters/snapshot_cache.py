"""Lets the phones of a restaurant share one serialized snapshot in this process."""

from collections.abc import Callable
from dataclasses import dataclass, field
from functools import lru_cache
from threading import Lock
from uuid import UUID


@dataclass
class _CacheEntry:
    revision: int | None = None
    snapshot: bytes = b""
    lock: Lock = field(default_factory=Lock)


class SnapshotCache:
    """Keeps one revision for each of the `max_restaurant_count` most recently read restaurants."""

    def __init__(self, max_restaurant_count: int) -> None:
        self._get_entry = lru_cache(max_restaurant_count)(lambda _restaurant_id: _CacheEntry())

    def get_or_read(
        self, restaurant_id: UUID, revision: int, read_snapshot: Callable[[], bytes]
    ) -> bytes:
        entry = self._get_entry(restaurant_id)
        # One event makes all phones refetch at once. The lock lets them wait for the first read.
        with entry.lock:
            if entry.revision != revision:
                entry.snapshot = read_snapshot()
                entry.revision = revision
            return entry.snapshot
