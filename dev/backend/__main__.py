"""The dev entry: `npm run dev:server`."""

from gevent import monkey

# Must run before any other module imports socket, ssl or threading.
monkey.patch_all()

from psycogreen.gevent import patch_psycopg  # noqa: E402

from dev.backend.server import run_server  # noqa: E402

patch_psycopg()
run_server()
