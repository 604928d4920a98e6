"""Writes rows as JSON and as CSV, one row at a time."""

import csv
from collections.abc import Iterable, Sequence
from io import TextIOWrapper
from typing import IO

from pydantic_core import to_json, to_jsonable_python

# The characters that OWASP lists for CSV injection, with their full-width forms.
FORMULA_PREFIXES = tuple("=+-@＝＋－＠")
CONTROL_PREFIXES = tuple("\t\r\n")

Rows = Iterable[Sequence[object]]


def write_json(file: IO[bytes], keys: Sequence[str], rows: Rows) -> None:
    file.write(b"[")
    for index, row in enumerate(rows):
        file.write(b",\n" if index else b"\n")
        file.write(to_json(dict(zip(keys, row, strict=True)), indent=2))
    file.write(b"\n]\n")


def write_csv(file: IO[bytes], keys: Sequence[str], rows: Rows) -> None:
    """Write the CSV and close `file`. Excel needs the byte order mark to decode UTF-8."""
    with TextIOWrapper(file, encoding="utf-8-sig", newline="") as text_file:
        writer = csv.writer(text_file)
        writer.writerow(keys)
        writer.writerows(map(format_cell, row) for row in rows)


def format_cell(value: object) -> str:
    """Return text with formulas escaped, "" for None, and any other value as JSON."""
    if value is None:
        return ""
    json_value = to_jsonable_python(value)
    if not isinstance(json_value, str):
        return to_json(json_value).decode()
    is_formula = json_value.lstrip().startswith(FORMULA_PREFIXES)
    return f"'{json_value}" if is_formula or json_value.startswith(CONTROL_PREFIXES) else json_value
