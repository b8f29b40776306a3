"""`gunicorn --config python:cloche.gunicorn_config` runs the production entry.

Do not preload the app: forked workers would share one message queue ID and drop each other's
events.
"""

import os
import time
from typing import TYPE_CHECKING

if TYPE_CHECKING:
    from gunicorn.workers.base import Worker

wsgi_app = "cloche.wsgi:app"
worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_connections = 4_000
# Longer than the proxy keeps an idle connection, and shorter than graceful_timeout.
keepalive = 5
graceful_timeout = 20
control_socket_disable = True

SHUTDOWN_POLL_INTERVAL_SECONDS = 0.5


def post_worker_init(worker: "Worker") -> None:
    """Close the WebSockets at shutdown, which would otherwise last until graceful_timeout."""
    # The worker must patch the standard library for gevent before this import.
    from cloche.adapters.message_queue import close_connections

    server = worker.wsgi.extensions["socketio"].server

    def close_connections_at_shutdown() -> None:
        while True:
            time.sleep(SHUTDOWN_POLL_INTERVAL_SECONDS)
            if not worker.alive:
                close_connections(server)

    server.start_background_task(close_connections_at_shutdown)
