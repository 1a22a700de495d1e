from alembic import context
from sqlalchemy import NullPool, create_engine

from crewlight.core.models import load_metadata
from crewlight.core.settings import DatabaseSettings


def is_managed_name(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's PostgreSQL broker creates."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


with create_engine(DatabaseSettings().sqlalchemy_url, poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection, target_metadata=load_metadata(), include_name=is_managed_name
    )
    with context.begin_transaction():
        context.run_migrations()
