from apiflask import APIFlask
from flask_socketio import SocketIO

from cloche.adapters.mail import MailSender
from cloche.adapters.push import PushSender
from cloche.database import close_session, create_database_engine
from cloche.dependencies import Dependencies
from cloche.limits import MAX_JSON_BODY_BYTES
from cloche.routes.access import create_login_manager
from cloche.routes.blueprints import BLUEPRINTS
from cloche.routes.error_handlers import register_error_handlers
from cloche.routes.sockets import register_socket_handlers
from cloche.settings import Settings
from cloche.tasks import create_celery

# The default heartbeat leaves a dead connection undetected for 45 s.
SOCKET_HEARTBEAT_SECONDS = 4


def create_app(settings: Settings, mail_sender: MailSender, push_sender: PushSender) -> APIFlask:
    app = create_api()
    app.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BODY_BYTES
    engine = create_database_engine(settings.database_url)
    app.extensions["cloche"] = Dependencies(settings, engine, mail_sender, push_sender)
    app.extensions["celery"] = create_celery(app, settings)
    app.teardown_appcontext(close_session)
    create_login_manager().init_app(app, add_context_processor=False)
    register_error_handlers(app)
    register_socket_handlers(_create_socket_server(app, settings))
    return app


def create_api() -> APIFlask:
    """Create an application with routes only, which is enough to generate the OpenAPI file."""
    app = APIFlask("cloche", title="Cloche API", version="1", spec_path=None, docs_path=None)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app


def _create_socket_server(app: APIFlask, settings: Settings) -> SocketIO:
    return SocketIO(
        app,
        async_mode=settings.socket_async_mode,
        message_queue=settings.redis_url,
        # Without long polling, several workers need no sticky sessions.
        transports=["websocket"],  # type: ignore[call-arg]  # The stubs omit this option.
        # Disables the Origin check: a socket authenticates with a token, never with a cookie.
        cors_allowed_origins=[],
        ping_interval=SOCKET_HEARTBEAT_SECONDS,
        ping_timeout=SOCKET_HEARTBEAT_SECONDS,
    )
