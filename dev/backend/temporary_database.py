"""`python -m dev.backend.temporary_database COMMAND...` runs a command on its own database."""

import os
import subprocess
import sys
from contextlib import suppress

from dev.backend.databases import create_temporary_database

if __name__ == "__main__":
    # SIGINT is the normal way to stop a server command.
    with create_temporary_database() as database_url, suppress(KeyboardInterrupt):
        sys.exit(subprocess.call(sys.argv[1:], env=os.environ | {"DATABASE_URL": database_url}))
