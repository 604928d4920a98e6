"""The PDF that a FHIR or HL7 v2 report can embed."""

import base64

PDF_SIGNATURE = b"%PDF-"


def decode_pdf(base64_data: str) -> bytes | None:
    """Return the attachment if it is a PDF. A broken one must not block the report's results."""
    try:
        content = base64.b64decode(base64_data)
    except ValueError:
        return None
    return content if content.startswith(PDF_SIGNATURE) else None
