import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import LiteralString
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql

from crewlight.core.settings import DatabaseSettings, get_settings
from dev.environment import SERVER_DIRECTORY

ALEMBIC_CONFIG = Config(SERVER_DIRECTORY / "alembic.ini")


def _connect_to_server() -> psycopg.Connection:
    url = DatabaseSettings().sqlalchemy_url.set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
    )


def _execute_database_command(template: LiteralString, database_name: str) -> None:
    with _connect_to_server() as connection:
        connection.execute(sql.SQL(template).format(sql.Identifier(database_name)))


def prepare_database() -> None:
    """Create the database of DATABASE_URL if it is missing, and migrate it."""
    name = DatabaseSettings().sqlalchemy_url.database
    with _connect_to_server() as connection:
        matches = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name])
        if name and matches.rowcount == 0:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    command.upgrade(ALEMBIC_CONFIG, "head")


@contextmanager
def use_temporary_storage() -> Iterator[None]:
    """Point the settings at a new, migrated database and an empty file store; drop both on exit."""
    name = f"crewlight_test_{uuid4().hex[:12]}"
    url = DatabaseSettings().sqlalchemy_url.set(database=name)
    with TemporaryDirectory() as file_directory:
        os.environ["DATABASE_URL"] = url.render_as_string(hide_password=False)
        os.environ["FILE_STORE_URL"] = Path(file_directory).as_uri()
        get_settings.cache_clear()
        try:
            prepare_database()
            # The data is disposable, so a commit need not wait for the disk.
            _execute_database_command("ALTER DATABASE {} SET synchronous_commit = off", name)
            yield
        finally:
            _execute_database_command("DROP DATABASE IF EXISTS {} WITH (FORCE)", name)
