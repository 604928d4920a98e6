"""Tables that a page prints side by side."""

from bisect import bisect
from collections.abc import Iterator

from markwell.labs.parsing.pdf_headers import is_name_heading, read_header
from markwell.labs.parsing.pdf_lines import Line


def stack_tables(pages: list[list[Line]]) -> Iterator[list[Line]]:
    """Yield each page with its side-by-side tables rearranged one below another."""
    header: Line = []
    for page in pages:
        stacked_lines: list[Line] = []
        # The tables of the previous page continue until another header spans them.
        section = [header] if header else []
        for line in page:
            if _find_boundaries(line) or _is_spanning_header(line, header):
                stacked_lines += _stack_section(section, header)
                section, header = [], line if _find_boundaries(line) else []
            section.append(line)
        yield stacked_lines + _stack_section(section, header)


def _find_boundaries(line: Line) -> list[float]:
    """Return the left edge of each table after the first, if `line` repeats its name heading."""
    repeats = [cell for cell in line[2:] if cell.text == line[0].text]
    if not repeats or not is_name_heading(line[0]):
        return []
    return [cell.left - cell.height for cell in repeats]


def _is_spanning_header(line: Line, header: Line) -> bool:
    boundaries = _find_boundaries(header)
    is_spanning = any(line[0].left < boundary <= line[-1].left for boundary in boundaries)
    return is_spanning and read_header(line) is not None


def _stack_section(lines: list[Line], header: Line) -> list[Line]:
    boundaries = _find_boundaries(header)
    parts = (
        [cell for cell in line if bisect(boundaries, cell.left) == table_index]
        for table_index in range(len(boundaries) + 1)
        for line in lines
    )
    return [part for part in parts if part]
