from datetime import timedelta

import pytest

from crewlight.core.errors import NotFoundError
from crewlight.files.store import FileVariant
from crewlight.tasks.cleanup import delete_expired_rows, delete_orphan_files
from crewlight.tasks.outbox import drain_outbox
from tests.support.database import find_tables_containing
from tests.support.files import upload_file
from tests.support.shoots import create_draft


async def test_unreferenced_file_is_deleted_after_one_day(user, job_context, advance_time):
    file = await upload_file(user)
    advance_time(timedelta(hours=25))

    await delete_orphan_files(job_context)
    await drain_outbox(job_context)

    with pytest.raises(NotFoundError):
        await job_context.file_store.read_variant(file["id"], FileVariant.PREVIEW)


async def test_recent_unreferenced_file_is_kept(user, job_context):
    file = await upload_file(user)

    await delete_orphan_files(job_context)

    assert (await user.get(file["url"])).status_code == 200


async def test_referenced_file_is_kept(user, job_context, advance_time):
    file = await upload_file(user)
    await create_draft(user, cover_file_id=file["id"])
    advance_time(timedelta(hours=25))

    await delete_orphan_files(job_context)

    assert (await user.get(file["url"])).status_code == 200


async def test_unexpired_auth_session_is_kept(user, job_context):
    await delete_expired_rows(job_context)

    assert (await user.get("/users/me")).status_code == 200


async def test_expired_auth_session_is_deleted(app, user, job_context, advance_time):
    advance_time(timedelta(days=61))

    await delete_expired_rows(job_context)

    assert "auth_sessions" not in await find_tables_containing(app, user.id)
