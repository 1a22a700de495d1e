from datetime import timedelta

from sqlalchemy import delete, func, select, text

from crewlight.auth.models import AttemptCounter, AuthSession
from crewlight.core.clock import get_current_time
from crewlight.files.models import StoredFile
from crewlight.files.references import is_unreferenced
from crewlight.files.service import delete_files
from crewlight.tasks.context import JobContext

ORPHAN_FILE_LIFETIME = timedelta(days=1)


async def delete_orphan_files(context: JobContext) -> None:
    is_expired = StoredFile.created_at < get_current_time() - ORPHAN_FILE_LIFETIME
    async with context.session_factory.begin() as session:
        await delete_files(session, is_expired & is_unreferenced())


async def delete_expired_rows(context: JobContext) -> None:
    async with context.session_factory.begin() as session:
        for model in (AuthSession, AttemptCounter):
            await session.execute(delete(model).where(model.expires_at < get_current_time()))
        # Celery's PostgreSQL broker keeps consumed messages. Other brokers have no such table.
        if await session.scalar(select(func.to_regclass("kombu_message"))):
            await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
