import errno
from unittest.mock import patch

import pytest
from sqlalchemy import select

from crewlight.core.errors import NotFoundError
from crewlight.files.models import StoredFile
from crewlight.files.service import INCOMPLETE_UPLOAD_LIFETIME
from crewlight.files.store import FileStore, FileVariant
from crewlight.tasks.outbox import drain_outbox
from tests.support.files import encode_image, post_file, upload_file


@pytest.fixture
def failing_store_directory(app, tmp_path):
    """The directory of a store that writes an image's preview, then fails on its thumbnail."""
    (tmp_path / FileVariant.THUMBNAIL).touch()
    working_store = app.state.file_store
    app.state.file_store = FileStore(tmp_path.as_uri())
    yield tmp_path
    app.state.file_store = working_store


@pytest.mark.usefixtures("failing_store_directory")
async def test_store_failure_is_reported_with_its_cause(user):
    response = await post_file(user, encode_image())

    assert (response.status_code, response.json()["code"]) == (503, "file_store_unavailable")


@pytest.mark.usefixtures("failing_store_directory")
async def test_failed_upload_creates_no_row(app, user):
    await post_file(user, encode_image())

    async with app.state.session_factory() as session:
        assert await session.scalar(select(StoredFile)) is None


async def test_bytes_of_failed_upload_are_deleted(
    failing_store_directory, user, job_context, advance_time
):
    await post_file(user, encode_image())
    [preview_path] = (failing_store_directory / FileVariant.PREVIEW).iterdir()
    advance_time(INCOMPLETE_UPLOAD_LIFETIME)

    await drain_outbox(job_context)

    assert not preview_path.exists()


async def test_bytes_of_completed_upload_are_kept(user, job_context, advance_time):
    file = await upload_file(user)
    advance_time(INCOMPLETE_UPLOAD_LIFETIME)

    await drain_outbox(job_context)

    assert (await user.get(file["url"])).status_code == 200


async def test_full_temporary_directory_is_reported_as_store_failure(user):
    with patch("tempfile.TemporaryFile", side_effect=OSError(errno.ENOSPC, "No space left")):
        response = await post_file(user, bytes(2 * 1024**2))

    assert response.json()["code"] == "file_store_unavailable"


async def test_store_requests_hold_no_database_connection(app, user, monkeypatch):
    file = await upload_file(user)
    connection_counts = []

    async def record_connection_count(*_arguments):
        connection_counts.append(app.state.session_factory.kw["bind"].pool.checkedout())
        raise NotFoundError

    monkeypatch.setattr(app.state.file_store, "read_variant", record_connection_count)
    monkeypatch.setattr(app.state.file_store, "write_variant", record_connection_count)

    await user.get(file["url"])
    await post_file(user, encode_image())

    assert connection_counts == [0, 0]
