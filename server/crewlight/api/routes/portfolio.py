from uuid import UUID

from fastapi import APIRouter

from crewlight.api.dependencies import CurrentUserId, DatabaseSession
from crewlight.cv.schemas import CvEntryUpdate
from crewlight.cv.service import set_cv_entry_visibility
from crewlight.profiles import gallery, projects
from crewlight.profiles.schemas import (
    GalleryPhotoCreate,
    GalleryPhotoDetail,
    GalleryPhotoUpdate,
    ManualProjectCreate,
    ManualProjectDetail,
    ManualProjectUpdate,
    build_photo_detail,
)

router = APIRouter(tags=["portfolio"])


@router.post("/users/me/photos", status_code=201)
async def create_gallery_photo(
    values: GalleryPhotoCreate, session: DatabaseSession, user_id: CurrentUserId
) -> GalleryPhotoDetail:
    return build_photo_detail(await gallery.create_photo(session, user_id, values))


@router.patch("/users/me/photos/{photo_id}")
async def update_gallery_photo(
    photo_id: UUID, changes: GalleryPhotoUpdate, session: DatabaseSession, user_id: CurrentUserId
) -> GalleryPhotoDetail:
    return build_photo_detail(await gallery.update_photo(session, photo_id, user_id, changes))


@router.delete("/users/me/photos/{photo_id}", status_code=204)
async def delete_gallery_photo(
    photo_id: UUID, session: DatabaseSession, user_id: CurrentUserId
) -> None:
    await gallery.delete_photo(session, photo_id, user_id)


@router.post("/users/me/projects", status_code=201)
async def create_manual_project(
    values: ManualProjectCreate, session: DatabaseSession, user_id: CurrentUserId
) -> ManualProjectDetail:
    project = await projects.create_project(session, user_id, values)
    return ManualProjectDetail.model_validate(project)


@router.patch("/users/me/projects/{project_id}")
async def update_manual_project(
    project_id: UUID, changes: ManualProjectUpdate, session: DatabaseSession, user_id: CurrentUserId
) -> ManualProjectDetail:
    project = await projects.update_project(session, project_id, user_id, changes)
    return ManualProjectDetail.model_validate(project)


@router.delete("/users/me/projects/{project_id}", status_code=204)
async def delete_manual_project(
    project_id: UUID, session: DatabaseSession, user_id: CurrentUserId
) -> None:
    await projects.delete_project(session, project_id, user_id)


@router.patch("/users/me/cv-entries/{entry_id}", status_code=204)
async def update_cv_entry(
    entry_id: UUID, changes: CvEntryUpdate, session: DatabaseSession, user_id: CurrentUserId
) -> None:
    await set_cv_entry_visibility(session, entry_id, user_id, is_hidden=changes.is_hidden)
