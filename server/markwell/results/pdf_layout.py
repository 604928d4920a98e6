"""The page frame, text styles and tables of Markwell's PDFs."""

from collections.abc import Sequence
from functools import cache
from io import BytesIO
from pathlib import Path
from threading import Lock
from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import LETTER
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Paragraph, SimpleDocTemplate, Table

# The standard PDF fonts lack "≥" and the superscripts in units.
FONT_DIRECTORY = Path(__file__).parent / "data" / "fonts"
REGULAR_FONT = "Inter-Regular"
BOLD_FONT = "Inter-SemiBold"

MARGIN = 44
# A longer text can make a row taller than a page. Only then may a row be split across pages.
MAX_UNSPLIT_TEXT_LENGTH = 150
FRAME_PADDING = 6
CONTENT_WIDTH = LETTER[0] - 2 * (MARGIN + FRAME_PADDING)
FOOTER_TEXT = (
    "Markwell gives health information and wellness support. It does not replace medical care."
)

BRAND_COLOR = HexColor("#0F766E")
MUTED_COLOR = HexColor("#5B6472")
BORDER_COLOR = HexColor("#E5E7EB")

BODY = ParagraphStyle(
    "body", fontName=REGULAR_FONT, fontSize=9, leading=12, textColor=HexColor("#111827")
)
MUTED = ParagraphStyle("muted", BODY, textColor=MUTED_COLOR)
STRONG = ParagraphStyle("strong", BODY, fontName=BOLD_FONT)
WARNING = ParagraphStyle("warning", STRONG, textColor=HexColor("#B45309"))
DANGER = ParagraphStyle("danger", STRONG, textColor=HexColor("#B91C1C"))
BRAND = ParagraphStyle("brand", STRONG, fontSize=11, textColor=BRAND_COLOR, spaceAfter=6)
TITLE = ParagraphStyle("title", STRONG, fontSize=20, leading=26, spaceAfter=2)
HEADING = ParagraphStyle(
    "heading", STRONG, fontSize=11, leading=14, spaceBefore=14, spaceAfter=2, keepWithNext=True
)
COLUMN_HEADING = ParagraphStyle("column_heading", MUTED, fontSize=8)

# A registered TTFont has one read position, which concurrent documents would share.
_FONT_LOCK = Lock()


def build_text(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    """Return `text` as a paragraph, escaped so that it is never parsed as markup."""
    _register_fonts()
    return Paragraph(escape(text), style)


def build_table(
    column_shares: dict[str, float], rows: Sequence[Sequence[Flowable | list[Flowable]]]
) -> Table:
    """Return a full-width table. `column_shares` maps each heading to its share of the width."""
    has_long_text = any(
        isinstance(cell, Paragraph) and len(cell.text) > MAX_UNSPLIT_TEXT_LENGTH
        for row in rows
        for cell in row
    )
    return Table(
        [[build_text(heading, COLUMN_HEADING) for heading in column_shares], *map(list, rows)],
        colWidths=[share * CONTENT_WIDTH for share in column_shares.values()],
        repeatRows=1,
        splitInRow=has_long_text,
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (0, -1), 0),
            ("LINEBELOW", (0, 0), (-1, -1), 0.5, BORDER_COLOR),
        ],
    )


def render_document(title: str, content: Sequence[Flowable]) -> bytes:
    output = BytesIO()
    document = SimpleDocTemplate(
        output,
        pagesize=LETTER,
        title=title,
        author="Markwell",
        leftMargin=MARGIN,
        rightMargin=MARGIN,
        topMargin=MARGIN,
        bottomMargin=MARGIN + 8,
    )
    story = [build_text("Markwell", BRAND), build_text(title, TITLE), *content]
    with _FONT_LOCK:
        document.build(story, onFirstPage=_draw_footer, onLaterPages=_draw_footer)
    return output.getvalue()


@cache
def _register_fonts() -> None:
    for name in (REGULAR_FONT, BOLD_FONT):
        registerFont(TTFont(name, FONT_DIRECTORY / f"{name}.ttf"))


def _draw_footer(canvas: Canvas, _document: BaseDocTemplate) -> None:
    left = MARGIN + FRAME_PADDING
    canvas.saveState()
    canvas.setFont(REGULAR_FONT, 7.5)
    canvas.setFillColor(MUTED_COLOR)
    canvas.drawString(left, MARGIN - 12, FOOTER_TEXT)
    canvas.drawRightString(left + CONTENT_WIDTH, MARGIN - 12, f"Page {canvas.getPageNumber()}")
    canvas.restoreState()
