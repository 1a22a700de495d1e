"""The crew list as an XLSX workbook."""

from collections.abc import Sequence
from io import BytesIO
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from xlsxwriter import Workbook  # type: ignore[import-untyped]  # It ships no type information.

from crewlight.core.concurrency import run_cpu_bound
from crewlight.core.exports import ExportedFile
from crewlight.core.i18n import Language, LocalizedText
from crewlight.crew.queries import list_crew
from crewlight.crew.schemas import CrewMember
from crewlight.shoots.permissions import require_editor

XLSX_MIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
# Excel's Text format, which keeps a cell as text when someone edits it.
TEXT_NUMBER_FORMAT = "@"

FILE_NAME = LocalizedText(en="{shoot} - Crew list.xlsx", fr="{shoot} - Liste technique.xlsx")
WORKSHEET_NAME = LocalizedText(en="Crew", fr="Équipe")
COLUMN_HEADERS = [
    LocalizedText(en="Department", fr="Département"),
    LocalizedText(en="Role", fr="Poste"),
    LocalizedText(en="Name", fr="Nom"),
    LocalizedText(en="Phone", fr="Téléphone"),
    LocalizedText(en="Email", fr="E-mail"),
]


def _render_workbook(crew: Sequence[CrewMember], language: Language) -> bytes:
    output = BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        worksheet = workbook.add_worksheet(WORKSHEET_NAME.translate(language))
        header_format = workbook.add_format(
            {"bold": True, "font_color": "#FFFFFF", "bg_color": "#141A2E"}
        )
        text_format = workbook.add_format({"num_format": TEXT_NUMBER_FORMAT})
        headers = [header.translate(language) for header in COLUMN_HEADERS]
        worksheet.write_row(0, 0, headers, header_format)
        for row_index, member in enumerate(crew, start=1):
            values = [
                member.department_label,
                member.role_label,
                member.display_name,
                member.formatted_phone or "",
                member.email,
            ]
            for column_index, value in enumerate(values):
                # write_row would store a value that starts with "=" or "{=" as a formula.
                worksheet.write_string(row_index, column_index, value, text_format)
        worksheet.autofilter(0, 0, len(crew), len(headers) - 1)
        worksheet.autofit()
        worksheet.freeze_panes(1, 0)
        worksheet.set_landscape()
        worksheet.fit_to_pages(1, 0)
        worksheet.repeat_rows(0)
    return output.getvalue()


async def export_crew(
    session: AsyncSession, shoot_id: UUID, user_id: UUID, language: Language
) -> ExportedFile:
    shoot = await require_editor(session, shoot_id, user_id)
    crew = await list_crew(session, shoot, language)
    return ExportedFile(
        name=FILE_NAME.format(shoot=shoot.title).translate(language),
        mime=XLSX_MIME,
        content=await run_cpu_bound(_render_workbook, crew, language),
    )
