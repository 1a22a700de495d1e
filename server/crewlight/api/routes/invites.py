from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query, Request
from fastapi.responses import HTMLResponse

from crewlight.api.dependencies import CurrentUserId, DatabaseSession, RequestLanguage
from crewlight.api.pages import PageContent, render_page
from crewlight.core.i18n import LocalizedText
from crewlight.core.links import build_invite_path
from crewlight.core.pagination import Page, PageParams
from crewlight.invites import direct_invites, joining, links
from crewlight.invites.descriptions import describe_shoot
from crewlight.invites.errors import InvalidInviteError
from crewlight.invites.schemas import (
    InvitableShoot,
    InviteAcceptance,
    InviteCreate,
    InviteLink,
    InvitePreview,
)
from crewlight.shoots.queries import get_shoot_detail
from crewlight.shoots.schemas import ShootDetail

router = APIRouter(tags=["invites"])

PAGE_OVERLINE = LocalizedText(en="{name} invites you to join", fr="{name} vous invite à rejoindre")
PAGE_HINT = LocalizedText(
    en="If the app doesn't open, copy this link and paste it in My shoots, under “Join by link”.",
    fr="Si l’app ne s’ouvre pas, copiez ce lien et collez-le dans Mes tournages, sous"
    " « Rejoindre par lien ».",
)
INVALID_PAGE_HINT = LocalizedText(
    en="Ask the person who sent it for a new link.",
    fr="Demandez un nouveau lien à la personne qui vous l’a envoyée.",
)


@router.get("/shoots/{shoot_id}/invite")
async def get_invite_link(
    shoot_id: UUID, session: DatabaseSession, user_id: CurrentUserId
) -> InviteLink | None:
    """Return the shoot's active link, or null if it has none."""
    return await links.find_link(session, shoot_id, user_id)


@router.post("/invites", status_code=201)
async def create_invite_link(
    values: InviteCreate, session: DatabaseSession, user_id: CurrentUserId
) -> InviteLink:
    """Return the shoot's active link, creating it if it has none."""
    return await links.get_or_create_link(session, values.shoot_id, user_id)


@router.get("/invites/{token}")
async def get_invite(token: str, session: DatabaseSession, user_id: CurrentUserId) -> InvitePreview:
    return await joining.get_invite_preview(session, token, user_id)


@router.delete("/invites/{token}", status_code=204)
async def revoke_invite(token: str, session: DatabaseSession, user_id: CurrentUserId) -> None:
    await links.revoke_invite(session, token, user_id)


@router.post("/invites/{token}/join")
async def join_shoot(
    token: str,
    acceptance: Annotated[InviteAcceptance, Body(default_factory=InviteAcceptance)],
    session: DatabaseSession,
    user_id: CurrentUserId,
) -> ShootDetail:
    shoot = await joining.join_shoot(session, token, user_id, acceptance)
    return await get_shoot_detail(session, shoot.id, user_id)


@router.get("/users/{user_id}/invitable-shoots")
async def list_invitable_shoots(
    user_id: UUID,
    params: Annotated[PageParams, Query()],
    session: DatabaseSession,
    owner_id: CurrentUserId,
) -> Page[InvitableShoot]:
    return await direct_invites.list_invitable_shoots(session, owner_id, user_id, params)


@router.post("/users/{user_id}/invites", status_code=204)
async def send_direct_invite(
    user_id: UUID, values: InviteCreate, session: DatabaseSession, owner_id: CurrentUserId
) -> None:
    await direct_invites.send_direct_invite(session, values.shoot_id, owner_id, user_id)


@router.get("/invite/{token}", include_in_schema=False)
async def show_invite_page(
    token: str, request: Request, session: DatabaseSession, language: RequestLanguage
) -> HTMLResponse:
    """Messengers do not make a custom scheme tappable, so a shared link leads here."""
    shoot_and_owner_name = await joining.find_inviting_shoot(session, token)
    if shoot_and_owner_name is None:
        page = PageContent(
            title=InvalidInviteError.message.translate(language),
            paragraphs=[INVALID_PAGE_HINT.translate(language)],
        )
        return render_page(request, language, page, InvalidInviteError.status_code)
    shoot, owner_name = shoot_and_owner_name
    page = PageContent(
        overline=PAGE_OVERLINE.format(name=owner_name).translate(language),
        title=shoot.title,
        paragraphs=[describe_shoot(shoot).translate(language), PAGE_HINT.translate(language)],
        app_path=build_invite_path(token),
    )
    return render_page(request, language, page)
