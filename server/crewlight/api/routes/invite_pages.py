"""The page behind a shared invite link, because messengers make no custom scheme tappable."""

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from crewlight.api.dependencies import DatabaseSession, RequestLanguage
from crewlight.api.pages import PageContent, render_page
from crewlight.core.i18n import LocalizedText
from crewlight.core.links import build_invite_path
from crewlight.invites import joining
from crewlight.invites.descriptions import describe_shoot
from crewlight.invites.errors import InvalidInviteError

router = APIRouter(include_in_schema=False)

PAGE_OVERLINE = LocalizedText(en="{name} invites you to join", fr="{name} vous invite à rejoindre")
PAGE_HINT = LocalizedText(
    en="If the app doesn't open, copy this link and paste it in My shoots, under “Join by link”.",
    fr="Si l’app ne s’ouvre pas, copiez ce lien et collez-le dans Mes tournages, sous"
    " « Rejoindre par lien ».",
)
INVALID_PAGE_HINT = LocalizedText(
    en="Ask the person who sent it for a new link.",
    fr="Demandez un nouveau lien à la personne qui vous l’a envoyé.",
)


@router.get("/invite/{token}")
async def show_invite_page(
    token: str, request: Request, session: DatabaseSession, language: RequestLanguage
) -> HTMLResponse:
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
        paragraphs=[describe_shoot(shoot).translate(language)],
        hints=[PAGE_HINT.translate(language)],
        app_path=build_invite_path(token),
    )
    return render_page(request, language, page)
