"""The branded HTML page behind every link that is shared or mailed."""

from collections.abc import Sequence
from dataclasses import dataclass

from fastapi import Request
from fastapi.responses import HTMLResponse

from crewlight.core.i18n import Language, LocalizedText
from crewlight.core.templates import render_template

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; img-src 'self';"
        " form-action 'self'; frame-ancestors 'none'"
    ),
    # Page URLs contain tokens.
    "Referrer-Policy": "no-referrer",
}


@dataclass(frozen=True)
class AppLink:
    """A button that opens the app at `url_prefix` plus the path of a screen."""

    label: LocalizedText
    url_prefix: str


@dataclass(frozen=True)
class PageContent:
    """Plain text, already translated; the template escapes it."""

    title: str
    overline: str | None = None
    highlight: str | None = None
    paragraphs: Sequence[str] = ()
    # Instructions, shown smaller than the paragraphs.
    hints: Sequence[str] = ()
    # Adds a button that posts to the page's own URL.
    submit_label: str | None = None
    # Adds the buttons that open this screen in the app; see core/links.py.
    app_path: str | None = None


def render_page(
    request: Request, language: Language, page: PageContent, status_code: int = 200
) -> HTMLResponse:
    app_links: Sequence[AppLink] = request.app.state.app_links
    links = [
        (link.label.translate(language), link.url_prefix + page.app_path.lstrip("/"))
        for link in app_links
        if page.app_path
    ]
    html = render_template("page.html", language=language, page=page, links=links)
    return HTMLResponse(html, status_code, PAGE_HEADERS)
