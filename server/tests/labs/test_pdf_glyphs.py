"""Text layers that differ from what the page shows."""

import io

import pytest
from PIL import Image
from reportlab.lib.pagesizes import A4
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas

from markwell.biomarkers.units import normalize_unit
from markwell.labs.parsing.errors import FailureCause, UnreadableFileError
from markwell.labs.parsing.files import parse_file
from markwell.labs.parsing.pdf_worker import INVISIBLE_RENDER_MODE
from tests.support.lab_files import build_pdf, draw_pdf, parse_observations, parse_values

HEADER = ("Test", "Result", "Units", "Reference range")


def draw_line(*runs):
    """Return a PDF with one line of adjoining (font name, text) runs."""
    output = io.BytesIO()
    canvas = Canvas(output)
    line = canvas.beginText(40, 700)
    for font_name, text in runs:
        line.setFont(font_name, 10)
        line.textOut(text)
    canvas.drawText(line)
    canvas.save()
    return output.getvalue()


def test_micro_sign_of_the_symbol_font_is_not_the_letter_m():
    content = draw_line(("Helvetica", "Iron 80 "), ("Symbol", "μ"), ("Helvetica", "g/dL"))

    assert parse_observations(content)[0].raw_unit == "µg/dL"


def test_unit_with_a_missing_glyph_stays_unknown():
    content = build_pdf([HEADER, ("Iron", "80", "■g/dL", "60-170")])

    assert normalize_unit(parse_observations(content)[0].raw_unit) is None


def test_missing_glyph_in_a_name_is_a_space():
    content = build_pdf([HEADER, ("HDL■Cholesterol", "52", "mg/dL")])

    assert parse_values(content) == [("hdl_cholesterol", 52)]


def test_unmapped_ti_ligature_is_restored():
    content = build_pdf([HEADER, ("Crea(cid:415)nine", "0.9", "mg/dL")])

    assert parse_values(content) == [("creatinine", 0.9)]


@pytest.mark.parametrize(("unit", "expected"), [("10~9/L", "10^9/L"), ("10-9/L", None)])
def test_misprinted_exponent_is_not_a_range(unit, expected):
    content = build_pdf([HEADER, ("Platelets", "210", unit, "150-410")])

    assert parse_observations(content)[0].raw_unit == expected


def draw_over_image(render_mode):
    output = io.BytesIO()
    canvas = Canvas(output)
    canvas.drawImage(ImageReader(Image.new("L", (8, 8), "white")), 0, 0, *A4)
    line = canvas.beginText(40, 700)
    line.setTextRenderMode(render_mode)
    line.textOut("Albumin 4.4 g/dL")
    canvas.drawText(line)
    canvas.save()
    return output.getvalue()


def test_invisible_text_over_an_image_is_a_scan():
    with pytest.raises(UnreadableFileError) as failure:
        parse_values(draw_over_image(INVISIBLE_RENDER_MODE))

    assert failure.value.cause is FailureCause.SCANNED_PDF


@pytest.mark.parametrize("text", ["Sodium 140 mmol/L", ""], ids=["OCR layer", "no text"])
def test_scanned_page_after_a_text_page_is_reported(text):
    output = io.BytesIO()
    canvas = Canvas(output)
    canvas.drawString(40, 700, "Albumin 4.4 g/dL")
    canvas.showPage()
    canvas.drawImage(ImageReader(Image.new("L", (8, 8), "white")), 0, 0, *A4)
    canvas.drawString(40, 700, text, mode=INVISIBLE_RENDER_MODE)
    canvas.save()

    assert parse_file(output.getvalue()).scanned_page_numbers == (2,)


def test_characters_that_draw_a_code_do_not_hide_the_body_text():
    code_lines = [(400, 600 - index, 1, "01" * 20) for index in range(5)]

    content = draw_pdf((40, 700, 9, "Albumin 4.4 g/dL"), *code_lines)

    assert parse_values(content) == [("albumin", 4.4)]


def test_visible_text_over_a_letterhead_is_read():
    assert parse_values(draw_over_image(render_mode=0)) == [("albumin", 4.4)]
