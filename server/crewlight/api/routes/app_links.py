from typing import Annotated

from fastapi import APIRouter, Query, Request
from fastapi.responses import HTMLResponse

from crewlight.api.dependencies import RequestLanguage
from crewlight.api.pages import PageContent, render_page
from crewlight.core.i18n import LocalizedText

router = APIRouter(include_in_schema=False)

TITLE = LocalizedText(en="Continue in the app", fr="Continuez dans l’app")
HINT = LocalizedText(
    en="Open this page on the phone where Crewlight is installed.",
    fr="Ouvrez cette page sur le téléphone où Crewlight est installé.",
)


@router.get("/open")
async def show_app_link_page(
    request: Request,
    language: RequestLanguage,
    path: Annotated[str, Query(pattern=r"^/[\w/?=&-]*$", max_length=200)],
) -> HTMLResponse:
    """Mail clients do not make a custom scheme tappable, so mail links here."""
    page = PageContent(
        title=TITLE.translate(language), paragraphs=[HINT.translate(language)], app_path=path
    )
    return render_page(request, language, page)
