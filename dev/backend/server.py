import logging
import os
import socket
import sys
from contextlib import suppress

from flask import Flask, Response
from sqlalchemy.exc import ArgumentError, DBAPIError

from cloche.app import create_app
from cloche.migrate import migrate_database
from cloche.settings import Settings
from dev.backend.databases import create_database_if_missing
from dev.backend.demo_restaurant import DEMO_EMAIL_DOMAIN, has_restaurants, seed_demo_restaurant
from dev.backend.fakes import RecordingMailSender, RecordingPushSender
from dev.backend.routes import create_dev_blueprint

DEV_SECRET_KEY = "dev-only-secret-key-dev-only-secret-key"


def run_server() -> None:
    logging.basicConfig(format="%(message)s", stream=sys.stdout)
    logging.getLogger("dev").setLevel(logging.INFO)
    host = os.environ.get("HOST", "0.0.0.0")
    port = int(os.environ.get("PORT", "8000"))
    # A phone on the same network resolves the .local name through mDNS.
    public_host = f"{socket.gethostname().partition('.')[0]}.local" if host == "0.0.0.0" else host
    settings = Settings(
        database_url=os.environ.get("DATABASE_URL", "postgresql:///cloche_dev"),
        public_base_url=os.environ.get("PUBLIC_BASE_URL", f"http://{public_host}:{port}"),
        secret_key=DEV_SECRET_KEY,
        redis_url=None,
    )
    _prepare_database(settings.database_url)

    app = _create_dev_app(settings)
    with app.app_context():
        if not has_restaurants():
            seed_demo_restaurant(DEMO_EMAIL_DOMAIN)
    print(f"Cloche dev server: http://{host}:{port}", flush=True)
    with suppress(KeyboardInterrupt):
        app.extensions["socketio"].run(app, host=host, port=port)


def _prepare_database(database_url: str) -> None:
    try:
        create_database_if_missing(database_url)
    except (ArgumentError, DBAPIError) as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot open the PostgreSQL database at DATABASE_URL: {cause}")
    migrate_database(database_url)


def _create_dev_app(settings: Settings) -> Flask:
    mail_sender = RecordingMailSender()
    push_sender = RecordingPushSender()
    app = create_app(settings, mail_sender, push_sender)
    app.register_blueprint(create_dev_blueprint(mail_sender, push_sender))
    app.after_request(_add_cors_headers)
    return app


def _add_cors_headers(response: Response) -> Response:
    """The browser preview is served from another port."""
    response.access_control_allow_origin = "*"
    response.headers["Access-Control-Allow-Methods"] = "*"
    response.headers["Access-Control-Allow-Headers"] = "Authorization, *"
    response.headers["Access-Control-Expose-Headers"] = "*"
    response.access_control_max_age = 600
    return response
