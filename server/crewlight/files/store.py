"""File contents in an object store, addressed by file id and variant."""

import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager, suppress
from enum import StrEnum
from typing import BinaryIO
from uuid import UUID

from obstore.exceptions import BaseError
from obstore.store import LocalStore, ObjectStore, from_url

from crewlight.core.errors import NotFoundError
from crewlight.files.errors import FileStoreUnavailableError

logger = logging.getLogger(__name__)

DOWNLOAD_CHUNK_BYTES = 256 * 1024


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


class FileStore:
    def __init__(self, url: str) -> None:
        self._store: ObjectStore = (
            LocalStore.from_url(url, mkdir=True) if url.startswith("file:") else from_url(url)
        )

    async def write_variant(
        self, file_id: UUID, variant: FileVariant, content: BinaryIO | bytes
    ) -> None:
        with _translate_store_errors():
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
