from uuid import UUID

from pydantic import MISSING
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.errors import NotFoundError
from crewlight.core.idempotency import is_retried_create
from crewlight.files.models import FilePurpose
from crewlight.files.service import delete_unused_image, require_own_file
from crewlight.profiles.errors import PhotoLimitError
from crewlight.profiles.models import GalleryPhoto
from crewlight.profiles.schemas import MAX_PHOTOS_PER_USER, GalleryPhotoCreate, GalleryPhotoUpdate
from crewlight.users.service import lock_user


async def list_photos(session: AsyncSession, user_id: UUID) -> list[GalleryPhoto]:
    statement = select(GalleryPhoto).filter_by(user_id=user_id).order_by(GalleryPhoto.sort_index)
    return list(await session.scalars(statement))


def _require_photo(photos: list[GalleryPhoto], photo_id: UUID) -> GalleryPhoto:
    for photo in photos:
        if photo.id == photo_id:
            return photo
    raise NotFoundError


def _assign_sort_indexes(photos: list[GalleryPhoto]) -> None:
    for index, photo in enumerate(photos):
        photo.sort_index = index


async def create_photo(
    session: AsyncSession, user_id: UUID, values: GalleryPhotoCreate
) -> GalleryPhoto:
    ownership = GalleryPhoto.user_id == user_id
    if await is_retried_create(session, GalleryPhoto.id, values.id, ownership=ownership):
        return await session.get_one(GalleryPhoto, values.id)
    await lock_user(session, user_id)
    await require_own_file(session, values.file_id, user_id, FilePurpose.IMAGE)
    photo_count = len(await list_photos(session, user_id))
    if photo_count >= MAX_PHOTOS_PER_USER:
        raise PhotoLimitError(max_count=MAX_PHOTOS_PER_USER)
    photo = GalleryPhoto(user_id=user_id, sort_index=photo_count, **values.model_dump())
    session.add(photo)
    return photo


async def update_photo(
    session: AsyncSession, photo_id: UUID, user_id: UUID, changes: GalleryPhotoUpdate
) -> GalleryPhoto:
    """Apply `changes`. A new `sort_index` shifts the photos in between; past the end is last."""
    await lock_user(session, user_id)
    photos = await list_photos(session, user_id)
    photo = _require_photo(photos, photo_id)
    if "caption" in changes.model_fields_set:
        photo.caption = changes.caption
    if changes.sort_index is not MISSING:
        photos.remove(photo)
        photos.insert(changes.sort_index, photo)
        _assign_sort_indexes(photos)
    return photo


async def delete_photo(session: AsyncSession, photo_id: UUID, user_id: UUID) -> None:
    await lock_user(session, user_id)
    photos = await list_photos(session, user_id)
    photo = _require_photo(photos, photo_id)
    photos.remove(photo)
    _assign_sort_indexes(photos)
    await session.delete(photo)
    await delete_unused_image(session, photo.file_id)
