"""JSON logs. They name a request's route pattern, never its path, which may hold a call token."""

import json
import logging
import time
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from uuid import uuid4

from flask import Flask, Response, g, has_app_context, request

logger = logging.getLogger(__name__)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            **getattr(record, "fields", {}),
        }
        if has_app_context() and "request_id" in g:
            entry["requestId"] = g.request_id
        if record.exc_info:
            entry["exception"] = self.formatException(record.exc_info)
        return json.dumps(entry)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler])


def register_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_request)


def _start_request() -> None:
    g.request_id = uuid4().hex
    g.request_start_time = time.perf_counter()


def _log_request(response: Response) -> Response:
    response.headers["X-Request-ID"] = g.request_id
    fields = {
        "method": request.method,
        "route": request.url_rule and request.url_rule.rule,
        "status": response.status_code,
        "durationMs": round((time.perf_counter() - g.request_start_time) * 1000, 1),
    }
    logger.info("request", extra={"fields": fields})
    return response


@contextmanager
def log_failure(operation_name: str) -> Iterator[None]:
    """Wrap a step that follows the commit, so that its failure does not fail the request.

    The step must not use `db_session`, which a lost connection leaves unusable until a rollback.
    """
    try:
        yield
    except Exception:
        logger.exception("%s failed after the commit", operation_name)
