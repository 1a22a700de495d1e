"""File contents in an object store, addressed by file id and variant."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager, nullcontext, suppress
from datetime import timedelta
from enum import StrEnum
from typing import BinaryIO
from uuid import UUID

from obstore.exceptions import BaseError
from obstore.store import LocalStore, ObjectStore, from_url

from crewlight.core.errors import NotFoundError
from crewlight.files.errors import FileStoreUnavailableError

logger = logging.getLogger(__name__)

DOWNLOAD_CHUNK_BYTES = 256 * 1024
# obstore buffers about 15 MB for each large write.
MAX_CONCURRENT_ORIGINAL_WRITES = 2
# Includes the wait for a write slot. The app abandons an upload that stalls for 30 s.
WRITE_TIMEOUT_SECONDS = 25


class FileVariant(StrEnum):
    ORIGINAL = "original"
    PREVIEW = "preview"
    THUMBNAIL = "thumbnail"


@contextmanager
def _translate_store_errors() -> Iterator[None]:
    try:
        yield
    except FileNotFoundError as error:
        raise NotFoundError from error
    except (BaseError, OSError) as error:
        logger.exception("File store request failed")
        raise FileStoreUnavailableError from error


def _create_object_store(url: str) -> ObjectStore:
    if url.startswith("file:"):
        return LocalStore.from_url(url, mkdir=True)
    # A failure must be reported within the app's request timeout of 10 s.
    return from_url(
        url,
        client_options={
            # The scheme of AWS_ENDPOINT decides. obstore ignores AWS_ALLOW_HTTP here.
            "allow_http": True,
            "connect_timeout": timedelta(seconds=2),
            "read_timeout": timedelta(seconds=6),
            # The default of 30 s includes the body, which streams at the speed of the phone.
            "timeout": timedelta(hours=1),
        },
        retry_config={"max_retries": 2, "retry_timeout": timedelta(seconds=3)},
    )


class FileStore:
    def __init__(self, url: str) -> None:
        self._store = _create_object_store(url)
        self._original_write_slots = asyncio.Semaphore(MAX_CONCURRENT_ORIGINAL_WRITES)

    async def write_variant(
        self, file_id: UUID, variant: FileVariant, content: BinaryIO | bytes
    ) -> None:
        slot = self._original_write_slots if variant is FileVariant.ORIGINAL else nullcontext()
        with _translate_store_errors():
            async with asyncio.timeout(WRITE_TIMEOUT_SECONDS), slot:
                # One part at a time bounds the memory of an upload.
                await self._store.put_async(f"{variant}/{file_id}", content, max_concurrency=1)

    async def read_variant(
        self, file_id: UUID, variant: FileVariant
    ) -> tuple[AsyncIterator[memoryview], int]:
        """Return the content as a stream of chunks, and its size in bytes."""
        with _translate_store_errors():
            result = await self._store.get_async(f"{variant}/{file_id}")
        size_bytes = result.meta["size"]
        return (
            memoryview(chunk) async for chunk in result.stream(DOWNLOAD_CHUNK_BYTES)
        ), size_bytes

    async def delete_variants(self, file_id: UUID) -> None:
        for variant in FileVariant:
            with suppress(FileNotFoundError):
                await self._store.delete_async(f"{variant}/{file_id}")
            if isinstance(self._store, LocalStore) and self._store.prefix:
                # A killed write leaves this staging file, which obstore neither lists nor deletes.
                (self._store.prefix / variant / f"{file_id}#1").unlink(missing_ok=True)
