"""Builders of small lab files."""

import io
import json

from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas

from markwell.labs.parsing.files import parse_file
from markwell.results.interpretation import interpret_observation

COLUMN_POSITIONS = (40, 220, 300, 390, 470)


def build_observation(code="2823-3", value=4.2, unit="mmol/L", **elements):
    """Return a FHIR Observation, by default of potassium. An element set to None is omitted."""
    resource = {
        "resourceType": "Observation",
        "status": "final",
        "code": {"coding": [{"system": "http://loinc.org", "code": code}]},
        "effectiveDateTime": "2025-04-23",
        "valueQuantity": {"value": value, "unit": unit},
        **elements,
    }
    return {name: element for name, element in resource.items() if element is not None}


def build_bundle(*resources):
    entries = [{"resource": resource} for resource in resources]
    return json.dumps({"resourceType": "Bundle", "type": "collection", "entry": entries}).encode()


def build_hl7_message(*segments, patient="PID|1||P1||Doe^Jo||19850312", order_number=""):
    header = "MSH|^~\\&|LIS|Harbor Lab|||20250424||ORU^R01|1|P|2.5.1"
    order = f"OBR|1|{order_number}|F100|^Panel|||202504230815-0500"
    return "\r".join((header, patient, order, *segments)).encode()


def build_pdf(*pages, positions=COLUMN_POSITIONS, password=None):
    """Return a PDF. A page is a list of lines, and a line is a string or a tuple of cells."""
    output = io.BytesIO()
    canvas = Canvas(output, pagesize=A4, encrypt=password)
    for lines in pages:
        canvas.setFont("Helvetica", 9)
        for index, line in enumerate(lines):
            cells = (line,) if isinstance(line, str) else line
            for left, cell in zip(positions, cells, strict=False):
                canvas.drawString(left, 800 - 12 * index, cell)
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def draw_pdf(*texts):
    """Return a page of (left, baseline, font size, text) items."""
    output = io.BytesIO()
    canvas = Canvas(output)
    for left, baseline, size, text in texts:
        canvas.setFont("Helvetica", size)
        canvas.drawString(left, baseline, text)
    canvas.save()
    return output.getvalue()


def parse_observations(content):
    content = content.encode() if isinstance(content, str) else content
    return [row.observation for row in parse_file(content).rows]


def parse_values(content):
    """Return the marker code and the reported number of each row."""
    return [
        (interpret_observation(observation).marker_code, observation.value)
        for observation in parse_observations(content)
    ]
