"""Celery tasks. Each runs in an application context."""

from datetime import timedelta
from uuid import UUID

from celery import Celery, Task, shared_task
from flask import Flask
from sqlalchemy.exc import OperationalError

from cloche.adapters.mail import MailDeliveryError
from cloche.adapters.message_queue import REDIS_TIMEOUT_SECONDS
from cloche.database import db_session
from cloche.services.invitations import delete_expired_invitation_mails, send_invitation_mail
from cloche.services.sessions import delete_expired_sessions
from cloche.services.sign_in_codes import delete_expired_codes
from cloche.settings import Settings


def create_celery(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery("cloche", task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url or "memory://",
        task_always_eager=settings.redis_url is None,
        task_ignore_result=True,
        # A request that queues a task must not wait for a Redis that is down or frozen.
        task_publish_retry=False,
        broker_connection_timeout=REDIS_TIMEOUT_SECONDS,
        broker_transport_options={
            "max_retries": 0,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        broker_connection_max_retries=None,
        worker_hijack_root_logger=False,
        beat_schedule={
            "delete-expired-credentials": {
                "task": "cloche.tasks.delete_expired_credentials",
                "schedule": timedelta(hours=1),
            }
        },
    )
    celery.set_default()
    return celery


@shared_task
def delete_expired_credentials() -> None:
    delete_expired_codes()
    delete_expired_invitation_mails()
    delete_expired_sessions()
    db_session.commit()


# The delay doubles from 30 s up to Celery's maximum of 10 minutes, with jitter.
@shared_task(autoretry_for=(MailDeliveryError, OperationalError), max_retries=8, retry_backoff=30)
def deliver_invitation_mail(invitation_id: UUID, inviter_id: UUID) -> None:
    send_invitation_mail(invitation_id, inviter_id)
