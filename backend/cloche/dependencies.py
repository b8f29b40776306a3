"""Typed access to the objects that create_app attaches to the application."""

from dataclasses import dataclass, field
from typing import cast

from flask import current_app
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter, RateLimiter
from sqlalchemy import Engine

from cloche.adapters.mail import MailSender
from cloche.adapters.push import PushSender
from cloche.adapters.snapshot_cache import SnapshotCache
from cloche.settings import Settings


@dataclass(frozen=True)
class Dependencies:
    settings: Settings
    engine: Engine
    mail_sender: MailSender
    push_sender: PushSender
    snapshot_cache: SnapshotCache
    rate_limiter: RateLimiter = field(
        default_factory=lambda: FixedWindowRateLimiter(MemoryStorage())
    )


def get_dependencies() -> Dependencies:
    return cast(Dependencies, current_app.extensions["cloche"])
