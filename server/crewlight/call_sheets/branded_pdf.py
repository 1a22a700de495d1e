"""An A4 document with Crewlight's fonts and colours. Lengths are in millimetres."""

from collections.abc import Iterable, Sequence
from pathlib import Path
from typing import cast

from anyascii import anyascii
from fpdf import FPDF, FontFace
from fpdf.enums import Align, MethodReturnValue, XPos, YPos
from fpdf.fonts import TTFFont

from crewlight.call_sheets import styles

FONT_DIRECTORY = Path(__file__).parents[1] / "static" / "fonts"

MARGIN = 14
CELL_PADDING = 2
MAX_CELL_LINES = 58
# Input normalization removes U+200B, so unlike the default "{nb}" no user text can contain this.
PAGE_COUNT_ALIAS = "0\u200b0"

Cell = tuple[str, FontFace]


class BrandedPdf(FPDF):
    def __init__(self, running_title: str, footer_text: str) -> None:
        super().__init__(format="A4")
        self._running_title = running_title
        self._footer_text = footer_text
        self.add_font("Archivo", "B", fname=FONT_DIRECTORY / "Archivo_800ExtraBold.ttf")
        self.add_font("Inter", fname=FONT_DIRECTORY / "Inter_400Regular.ttf")
        self.add_font("Inter", "B", fname=FONT_DIRECTORY / "Inter_600SemiBold.ttf")
        # Archivo has no Greek or Cyrillic.
        self.set_fallback_fonts(["Inter"])
        fallback_font = self.fonts["inter"]
        assert isinstance(fallback_font, TTFFont)
        self._supported_code_points = {ord("\n"), *fallback_font.cmap}
        self.alias_nb_pages(PAGE_COUNT_ALIAS)
        self.set_title(running_title)
        self.set_creator("Crewlight")
        self.set_margins(MARGIN, MARGIN)
        self.set_auto_page_break(True, margin=MARGIN + 4)
        self.c_margin = 0
        self.set_font("Inter")

    def normalize_text(self, text: str) -> str:
        """Transliterate the characters for which the fonts have no glyph."""
        return "".join(
            character if ord(character) in self._supported_code_points else anyascii(character)
            for character in text.expandtabs(1)
        )

    def header(self) -> None:
        if self.page_no() > 1:
            self.write_paragraph(self._running_title, styles.CAPTION)
            self.ln(4)

    def footer(self) -> None:
        self.set_y(-MARGIN)
        with self.use_font_face(styles.CAPTION):
            self.cell(self.epw - 20, text=self._footer_text)
            self.cell(20, text=f"{self.page_no()} / {PAGE_COUNT_ALIAS}", align=Align.R)

    def write_paragraph(
        self, text: str, style: FontFace, width: float = 0, align: Align = Align.L
    ) -> None:
        """Write wrapped `text` and move below it. A `width` of 0 extends to the right margin."""
        with self.use_font_face(style):
            line_height = self.font_size + 1.4
            self.multi_cell(width, line_height, text, align=align, new_x=XPos.LEFT, new_y=YPos.NEXT)

    def write_heading(self, text: str) -> None:
        self.ln(7)
        # The height of the heading and a few table rows, which must share its page.
        if self.will_page_break(35):
            self.add_page()
        self.write_paragraph(text, styles.HEADING)
        self.ln(2)

    def _truncate_to_page(self, text: str, style: FontFace, column_width: float) -> str:
        """Cut `text` if transliteration makes it taller than a page, which a row cannot span."""
        if self.normalize_text(text) == text:
            return text
        text_width = column_width - 2 * CELL_PADDING
        with self.use_font_face(style):
            # The return type of multi_cell is a union over every value of `output`.
            lines = cast(
                list[str],
                self.multi_cell(
                    text_width, text=text, dry_run=True, output=MethodReturnValue.LINES
                ),
            )
        return text if len(lines) <= MAX_CELL_LINES else "\n".join([*lines[:MAX_CELL_LINES], "…"])

    def write_table(
        self,
        column_widths: Sequence[float],
        rows: Iterable[Sequence[Cell]],
        headings: Sequence[str] = (),
    ) -> None:
        """`column_widths` add up to the content width. `headings` repeat on every page."""
        self.set_draw_color(styles.OUTLINE_COLOR)
        with self.table(
            col_widths=column_widths,
            borders_layout="HORIZONTAL_LINES",
            first_row_as_headings=bool(headings),
            headings_style=styles.TABLE_HEADING,
            line_height=4,
            padding=(1.1, CELL_PADDING),
            text_align="LEFT",
            v_align="TOP",
        ) as table:
            if headings:
                table.row([heading.upper() for heading in headings])
            for cells in rows:
                row = table.row()
                for (text, style), width in zip(cells, column_widths, strict=True):
                    row.cell(self._truncate_to_page(text, style, width), style=style)

    def draw_slate_stripe(self) -> None:
        """Draw the call card's clapperboard stripe across the page, and move below it."""
        left, top, height, bar_width, slant = self.x, self.y, 4, 7, 2.5
        with self.local_context(), self.rect_clip(left, top, self.epw, height):
            self.set_fill_color(styles.CONTENT_COLOR)
            self.rect(left, top, self.epw, height, style="F")
            self.set_fill_color(styles.ACCENT_COLOR)
            for x in range(int(left), int(self.w), 2 * bar_width):
                top_edge = [(x + slant, top), (x + slant + bar_width, top)]
                bottom_edge = [(x + bar_width, top + height), (x, top + height)]
                self.polygon([*top_edge, *bottom_edge], style="F")
        self.ln(height)
