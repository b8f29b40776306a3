"""Relays Socket.IO events between server processes through Redis."""

import logging
import time
from collections.abc import Iterator
from queue import Full, Queue
from typing import Any

from pydantic_core import from_json, to_json
from redis import Redis, RedisError
from socketio import PubSubManager, Server

logger = logging.getLogger(__name__)

CHANNEL_NAME = "cloche.events"
REDIS_TIMEOUT_SECONDS = 1
RETRY_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 5
MAX_QUEUED_MESSAGE_COUNT = 1_000


class RedisMessageQueue(PubSubManager):  # type: ignore[misc]  # python-socketio has no types.
    """Unlike socketio.RedisManager, never makes a request wait for Redis."""

    def __init__(self, redis_url: str) -> None:
        super().__init__(channel=CHANNEL_NAME, logger=logger)
        self._redis = Redis.from_url(
            redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
        )
        # As JSON, because the payload models need several times the memory during an outage.
        self._outgoing_messages: Queue[bytes] = Queue(MAX_QUEUED_MESSAGE_COUNT)
        self._is_publisher_started = False

    def _publish(self, message: dict[str, Any]) -> None:
        if not self._is_publisher_started:
            self._is_publisher_started = True
            self.server.start_background_task(self._run_publisher)
        try:
            self._outgoing_messages.put_nowait(to_json(message))
        except Full:
            logger.warning("dropped an event: %d are waiting for Redis", MAX_QUEUED_MESSAGE_COUNT)

    def _run_publisher(self) -> None:
        while True:
            batch = [self._outgoing_messages.get()]
            while not self._outgoing_messages.empty():
                batch.append(self._outgoing_messages.get())
            while not self._send_batch(batch):
                time.sleep(RETRY_DELAY_SECONDS)

    def _send_batch(self, batch: list[bytes]) -> bool:
        try:
            self._redis.publish(CHANNEL_NAME, b"[" + b",".join(batch) + b"]")
        except RedisError as error:
            logger.error("publishing to Redis failed: %s", error)
            return False
        return True

    def _listen(self) -> Iterator[dict[str, Any]]:
        has_missed_messages = False
        while True:
            try:
                for message in self._receive_messages():
                    if message["type"] == "message":
                        yield from from_json(message["data"])
                    elif message["type"] == "subscribe":
                        # A missed message may have been a sign-out. Reconnecting makes each phone
                        # authenticate again and refetch.
                        if has_missed_messages:
                            close_connections(self.server)
                        has_missed_messages = True
            except RedisError as error:
                logger.error("receiving from Redis failed: %s", error)
                has_missed_messages = True
                time.sleep(RETRY_DELAY_SECONDS)

    def _receive_messages(self) -> Iterator[dict[str, Any]]:
        with self._redis.pubsub() as subscription:
            subscription.subscribe(CHANNEL_NAME)
            while True:
                if message := subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS):
                    yield message


def close_connections(server: Server) -> None:
    """Close the WebSocket connections of this process. The phones reconnect by themselves."""
    for connection_id in list(server.eio.sockets):
        server.start_background_task(server.eio.disconnect, connection_id)
