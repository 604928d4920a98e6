"""Glyphs that a PDF's fonts do not map to the right character."""

import io

import pytest
from reportlab.pdfgen.canvas import Canvas

from markwell.biomarkers.units import normalize_unit
from tests.support.lab_files import build_pdf, parse_observations, parse_values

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
