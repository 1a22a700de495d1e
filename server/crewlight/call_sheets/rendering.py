from fpdf.enums import Align

from crewlight.call_sheets import labels, styles
from crewlight.call_sheets.branded_pdf import BrandedPdf, Cell
from crewlight.call_sheets.content import CallSheet, describe_audience
from crewlight.core.i18n import localize_date
from crewlight.crew.schemas import CrewMember
from crewlight.schedule.call_resolution import (
    find_general_call,
    find_member_call,
    format_call_time,
    localize_shoot_day,
)
from crewlight.schedule.schemas import ScheduleEntryDetail, format_time

GENERAL_CALL_WIDTH = 66
MAX_NOTE_LINES = 20


def _compact_note(note: str) -> str:
    """Bound the height of `note`, because a table row cannot span pages."""
    lines = [line for line in note.splitlines() if line.strip()]
    return ("\n" if len(lines) <= MAX_NOTE_LINES else " · ").join(lines)


def _describe_day(sheet: CallSheet) -> str:
    date_text = localize_date(sheet.date, "EEEE d MMMM y").translate(sheet.language)
    parts = [date_text[0].upper() + date_text[1:]]
    if sheet.shoot_day:
        parts.append(localize_shoot_day(sheet.shoot_day).translate(sheet.language))
    return " · ".join(parts)


def _write_general_call(pdf: BrandedPdf, sheet: CallSheet) -> None:
    paragraphs = [(labels.GENERAL_CALL.translate(sheet.language).upper(), styles.OVERLINE)]
    if call := find_general_call(sheet.entries):
        paragraphs.append((format_call_time(call.call_time, call.is_next_day), styles.TIME))
        paragraphs.append((call.location or "", styles.STRONG))
    else:
        paragraphs.append((labels.NO_GENERAL_CALL.translate(sheet.language), styles.SUBTITLE))
    for text, style in paragraphs:
        pdf.write_paragraph(text, style, align=Align.R)


def _write_title_block(pdf: BrandedPdf, sheet: CallSheet) -> None:
    pdf.draw_slate_stripe()
    pdf.ln(6)
    top, title_width = pdf.y, pdf.epw - GENERAL_CALL_WIDTH
    pdf.write_paragraph(labels.CALL_SHEET.translate(sheet.language).upper(), styles.OVERLINE)
    pdf.write_paragraph(sheet.shoot.title, styles.TITLE, title_width)
    pdf.write_paragraph(_describe_day(sheet), styles.SUBTITLE, title_width)
    pdf.write_paragraph(sheet.shoot.location_city, styles.MUTED, title_width)
    title_bottom = pdf.y
    pdf.set_xy(pdf.l_margin + title_width + 4, top)
    _write_general_call(pdf, sheet)
    pdf.set_y(max(title_bottom, pdf.y))


def _write_safety_notes(pdf: BrandedPdf, sheet: CallSheet) -> None:
    notes = [
        (labels.SAFETY_NOTE, sheet.shoot.safety_note),
        (labels.NEAREST_HOSPITAL, sheet.shoot.nearest_hospital),
    ]
    rows = [
        [
            (label.translate(sheet.language), styles.HIGHLIGHTED_STRONG),
            (_compact_note(note), styles.HIGHLIGHTED),
        ]
        for label, note in notes
        if note
    ]
    if rows:
        pdf.ln(6)
        pdf.write_table([40, 142], rows)


def _build_entry_row(sheet: CallSheet, entry: ScheduleEntryDetail) -> list[Cell]:
    time_text = format_call_time(entry.call_time, entry.is_next_day) if entry.call_time else "–"
    return [
        (time_text, styles.STRONG),
        (entry.location or "", styles.STRONG),
        (describe_audience(sheet, entry), styles.MUTED),
        (_compact_note(entry.note or ""), styles.BODY),
    ]


def _write_schedule(pdf: BrandedPdf, sheet: CallSheet) -> None:
    pdf.write_heading(labels.SCHEDULE.translate(sheet.language))
    headings = [labels.TIME, labels.LOCATION, labels.AUDIENCE, labels.NOTE]
    pdf.write_table(
        [19, 55, 35, 73],
        [_build_entry_row(sheet, entry) for entry in sheet.entries],
        [heading.translate(sheet.language) for heading in headings],
    )


def _build_call_cell(sheet: CallSheet, member: CrewMember) -> Cell:
    call = find_member_call(sheet.entries, member.id)
    if call is None:
        return labels.NO_CALL.translate(sheet.language), styles.MUTED
    is_general_call = call == find_general_call(sheet.entries)
    style = styles.STRONG if is_general_call else styles.HIGHLIGHTED_STRONG
    return format_call_time(call.call_time, call.is_next_day), style


def _build_member_row(sheet: CallSheet, member: CrewMember) -> list[Cell]:
    return [
        (member.display_name, styles.STRONG),
        (member.role_label, styles.MUTED),
        (member.formatted_phone or "", styles.BODY),
        (member.email, styles.BODY),
        _build_call_cell(sheet, member),
    ]


def _write_crew(pdf: BrandedPdf, sheet: CallSheet) -> None:
    member_count = sum(len(members) for members in sheet.departments.values())
    pdf.write_heading(labels.CREW.format(member_count=member_count).translate(sheet.language))
    headings = [labels.ROLE, labels.PHONE, labels.EMAIL, labels.CALL]
    for department_label, members in sheet.departments.items():
        pdf.write_table(
            [41, 44, 31, 47, 19],
            [_build_member_row(sheet, member) for member in members],
            [department_label, *(heading.translate(sheet.language) for heading in headings)],
        )


def render_call_sheet(sheet: CallSheet) -> bytes:
    footer = labels.FOOTER.format(
        date=localize_date(sheet.issued_at.date(), "d MMMM y"),
        time=format_time(sheet.issued_at.time()),
    )
    pdf = BrandedPdf(
        running_title=f"{sheet.shoot.title} · {_describe_day(sheet)}",
        footer_text=footer.translate(sheet.language),
    )
    pdf.set_lang(sheet.language)
    pdf.add_page()
    _write_title_block(pdf, sheet)
    _write_safety_notes(pdf, sheet)
    _write_schedule(pdf, sheet)
    _write_crew(pdf, sheet)
    return bytes(pdf.output())
