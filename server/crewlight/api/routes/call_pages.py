"""The page behind a call mail's link. Only its button confirms, so link scanners cannot."""

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from crewlight.api.dependencies import DatabaseSession, RequestLanguage
from crewlight.api.pages import PageContent, render_page
from crewlight.calls import confirmation
from crewlight.calls.delivery import CALL_PAGE_PATH, CONFIRM_LABEL
from crewlight.calls.messages import CallMessage, build_detail_lines, format_slot_time
from crewlight.calls.slots import compute_slot_digest
from crewlight.calls.state import DayState
from crewlight.core.i18n import Language, LocalizedText, localize_date
from crewlight.core.links import MY_SHOOTS_PATH, build_shoot_path

router = APIRouter(include_in_schema=False)

UNCONFIRMED_TITLE = LocalizedText(en="Your call", fr="Votre convocation")
CONFIRMED_TITLE = LocalizedText(en="Call confirmed", fr="Convocation confirmée")
CANCELLED_TITLE = LocalizedText(en="This call was cancelled", fr="Cette convocation est annulée")
OUTDATED_TITLE = LocalizedText(en="Your call has changed", fr="Votre convocation a changé")
OUTDATED_HINT = LocalizedText(
    en="This link is out of date. Your current call is shown above.",
    fr="Ce lien n’est plus à jour. Votre convocation actuelle figure ci-dessus.",
)
CONFIRM_ELSEWHERE_HINT = LocalizedText(
    en="Confirm it in the app or from the newest email.",
    fr="Confirmez-la dans l’app ou depuis le dernier e-mail.",
)
INVALID_TITLE = LocalizedText(en="This link is no longer valid", fr="Ce lien n’est plus valable")
INVALID_HINT = LocalizedText(
    en="Your upcoming calls are in the app.", fr="Vos prochaines convocations sont dans l’app."
)


def _build_call_page(day: DayState, slot_digest: str, language: Language) -> PageContent:
    [call] = day.calls
    paragraphs = build_detail_lines(day, CallMessage(call.slot, call.previous_slot), language)
    hints = []
    submit_label = None
    if call.slot is None:
        title = CANCELLED_TITLE
    elif compute_slot_digest(call.slot) != slot_digest:
        title = OUTDATED_TITLE
        hints.append(OUTDATED_HINT.translate(language))
        if not call.is_confirmed:
            hints.append(CONFIRM_ELSEWHERE_HINT.translate(language))
    elif call.is_confirmed:
        title = CONFIRMED_TITLE
    else:
        title, submit_label = UNCONFIRMED_TITLE, CONFIRM_LABEL.translate(language)
    return PageContent(
        overline=localize_date(day.date, "EEEE d MMMM").translate(language),
        title=title.translate(language),
        highlight=format_slot_time(call.slot) if call.slot else None,
        paragraphs=paragraphs,
        hints=hints,
        submit_label=submit_label,
        app_path=build_shoot_path(day.shoot.id, "schedule", day.date),
    )


def _render_call_page(
    request: Request, day: DayState | None, slot_digest: str, language: Language
) -> HTMLResponse:
    if day is not None:
        return render_page(request, language, _build_call_page(day, slot_digest, language))
    page = PageContent(
        title=INVALID_TITLE.translate(language),
        paragraphs=[INVALID_HINT.translate(language)],
        app_path=MY_SHOOTS_PATH,
    )
    return render_page(request, language, page, status_code=404)


@router.get(CALL_PAGE_PATH)
async def show_call_page(
    token: str,
    slot_digest: str,
    request: Request,
    session: DatabaseSession,
    language: RequestLanguage,
) -> HTMLResponse:
    day = await confirmation.find_linked_day(session, token)
    return _render_call_page(request, day, slot_digest, language)


@router.post(CALL_PAGE_PATH)
async def submit_call_page(
    token: str,
    slot_digest: str,
    request: Request,
    session: DatabaseSession,
    language: RequestLanguage,
) -> HTMLResponse:
    day = await confirmation.confirm_linked_call(session, token, slot_digest)
    return _render_call_page(request, day, slot_digest, language)
