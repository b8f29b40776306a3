from apiflask import APIFlask
from flask_compress import Compress
from flask_socketio import SocketIO
from werkzeug.middleware.proxy_fix import ProxyFix

from cloche.adapters.mail import MailSender
from cloche.adapters.message_queue import RedisMessageQueue
from cloche.adapters.push import PushSender
from cloche.adapters.snapshot_cache import SnapshotCache
from cloche.adapters.sockets import JsonOnlyPacket, disable_websocket_compression
from cloche.database import close_session, create_database_engine
from cloche.dependencies import Dependencies
from cloche.json_provider import PydanticJsonProvider
from cloche.limits import MAX_JSON_BODY_BYTES
from cloche.logs import register_request_logging
from cloche.routes.access import create_login_manager
from cloche.routes.blueprints import BLUEPRINTS
from cloche.routes.error_handlers import register_error_handlers
from cloche.routes.sockets import register_socket_handlers
from cloche.settings import Settings
from cloche.tasks import create_celery

# The default heartbeat leaves a dead connection undetected for 45 s.
SOCKET_HEARTBEAT_SECONDS = 4
# A phone sends only its token and heartbeats.
MAX_SOCKET_MESSAGE_BYTES = 4096


def create_app(settings: Settings, mail_sender: MailSender, push_sender: PushSender) -> APIFlask:
    app = create_api()
    _configure_http(app, settings)
    engine = create_database_engine(settings.database_url)
    app.extensions["cloche"] = Dependencies(
        settings, engine, mail_sender, push_sender, SnapshotCache(settings.snapshot_cache_size)
    )
    app.extensions["celery"] = create_celery(app, settings)
    app.teardown_appcontext(close_session)
    create_login_manager().init_app(app, add_context_processor=False)
    register_error_handlers(app)
    register_socket_handlers(_create_socket_server(app, settings))
    app.wsgi_app = disable_websocket_compression(app.wsgi_app)  # type: ignore[assignment]
    return app


def create_api() -> APIFlask:
    """Create an application with routes only, which is enough to generate the OpenAPI file."""
    app = APIFlask("cloche", title="Cloche API", version="1", spec_path=None, docs_path=None)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app


def _configure_http(app: APIFlask, settings: Settings) -> None:
    app.config.update(MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES, COMPRESS_LEVEL=1, COMPRESS_BR_LEVEL=1)
    app.json = PydanticJsonProvider(app)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )
    register_request_logging(app)
    Compress(app)


def _create_socket_server(app: APIFlask, settings: Settings) -> SocketIO:
    return SocketIO(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        json=app.json,
        serializer=JsonOnlyPacket,
        async_mode=settings.socket_async_mode,
        client_manager=RedisMessageQueue(settings.redis_url) if settings.redis_url else None,
        # Without long polling, several workers need no sticky sessions.
        transports=["websocket"],
        # Disables the Origin check: a socket authenticates with a token, never with a cookie.
        cors_allowed_origins=[],
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
        ping_interval=SOCKET_HEARTBEAT_SECONDS,
        ping_timeout=SOCKET_HEARTBEAT_SECONDS,
    )
