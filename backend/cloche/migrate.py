"""`python -m cloche.migrate` upgrades the database at DATABASE_URL to the latest schema."""

import os

from alembic import command
from alembic.config import Config
from sqlalchemy import URL


def create_alembic_config(database_url: str | URL) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "cloche:migrations")
    return config


def migrate_database(database_url: str | URL) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


if __name__ == "__main__":
    migrate_database(os.environ["DATABASE_URL"])
