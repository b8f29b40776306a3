"""The production entry: `app` for gunicorn, `celery` for the Celery worker and beat."""

import gc
import sys
from typing import TypeVar

from gunicorn.arbiter import Arbiter
from psycogreen.gevent import patch_psycopg
from pydantic import ValidationError
from pydantic_settings import BaseSettings

from cloche.adapters.mail import SmtpMailSender, SmtpSettings
from cloche.adapters.push import SocketPushSender
from cloche.app import create_app
from cloche.logs import configure_logging
from cloche.settings import ProductionSettings

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def _load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Exit with one line for each missing or invalid environment variable."""
    try:
        return settings_type()
    except ValidationError as validation_error:
        prefix = settings_type.model_config["env_prefix"]
        for error in validation_error.errors():
            variable_name = f"{prefix}{error['loc'][0]}".upper()
            print(f"Environment variable {variable_name}: {error['msg']}", file=sys.stderr)
        # With any other exit status, gunicorn would start the worker again without end.
        sys.exit(Arbiter.WORKER_BOOT_ERROR)


configure_logging()
# Without the wait callback, one query would block every other request of the worker.
patch_psycopg()

app = create_app(
    _load_settings(ProductionSettings),
    SmtpMailSender(_load_settings(SmtpSettings)),
    SocketPushSender(),
)
celery = app.extensions["celery"]
# Keeps the objects of the imported modules out of every later garbage collection.
gc.freeze()
