"""The header row of a CSV file, which locates the cells of the rows under it."""

from dataclasses import dataclass
from functools import cached_property

from markwell.biomarkers.matching import match_by_name
from markwell.labs.parsing.columns import ColumnRole, classify_heading
from markwell.labs.parsing.dates import parse_date
from markwell.labs.parsing.labelled_dates import is_later_date_label

MAX_NAME_COLUMN_COUNT = 12

_UNLABELLED_NAME_ROLES = (None, ColumnRole.IGNORED, ColumnRole.FLAG, ColumnRole.CATEGORY)


@dataclass(frozen=True)
class Header:
    cells: list[str]
    roles: list[ColumnRole | None]
    # The first rows under the header.
    sample_rows: list[list[str]]

    def get_cell(self, row: list[str], *roles: ColumnRole) -> str:
        """Return the first filled cell of `row` under the first of `roles` that has one."""
        for role in roles:
            for cell_role, cell in zip(self.roles, row, strict=False):
                if cell_role is role and cell:
                    return cell
        return ""

    def get_unit(self, row: list[str]) -> str:
        """Return the cell of the first unit column. A later one belongs to another value."""
        cells = (
            cell for role, cell in zip(self.roles, row, strict=False) if role is ColumnRole.UNIT
        )
        return next(cells, "")

    def get_date(self, row: list[str]) -> str:
        """Return the collection date, skipping a column that holds only the time of day."""
        cells = (row[index] for index in self.date_indexes if index < len(row))
        return next(filter(parse_date, cells), "")

    @cached_property
    def date_indexes(self) -> list[int]:
        """The date columns, best first. A report date never replaces a missing collection date."""
        collection_indexes, fallback_indexes = (
            [index for index, cell_role in enumerate(self.roles) if cell_role is role]
            for role in (ColumnRole.COLLECTION_DATE, ColumnRole.FALLBACK_DATE)
        )
        return collection_indexes + [
            index
            for index in fallback_indexes
            if not collection_indexes or not is_later_date_label(self.cells[index])
        ]

    def list_names(self, row: list[str]) -> list[str]:
        """Return the filled name cells of `row`: the test's first, then any such as its panel's."""
        return [row[index] for index in self.name_indexes if index < len(row) and row[index]]

    @cached_property
    def name_indexes(self) -> list[int]:
        """The name columns. The one that names the most markers is first: "Test" can be a panel."""
        indexes = [
            index
            for role in (ColumnRole.NAME, ColumnRole.FALLBACK_NAME)
            for index, cell_role in enumerate(self.roles)
            if cell_role is role
        ][:MAX_NAME_COLUMN_COUNT]
        if not any(map(self._count_markers, indexes)):
            indexes += self._find_unlabelled_name_indexes()
        return sorted(indexes, key=self._count_markers, reverse=True)

    def _find_unlabelled_name_indexes(self) -> list[int]:
        """Return the columns of marker names under a heading such as "Type" or "Lab"."""
        # A title row is narrower than the table, or padded with empty cells.
        is_title = not all(self.cells) or any(
            len(row) > len(self.cells) for row in self.sample_rows
        )
        if is_title or ColumnRole.VALUE not in self.roles:
            return []
        return [
            index
            for index, role in enumerate(self.roles[:MAX_NAME_COLUMN_COUNT])
            if role in _UNLABELLED_NAME_ROLES and self._count_markers(index)
        ]

    def _count_markers(self, index: int) -> int:
        rows = (row for row in self.sample_rows if index < len(row))
        return len({match_by_name(row[index], self.get_unit(row)) for row in rows} - {None})


def build_header(cells: list[str], sample_rows: list[list[str]]) -> Header:
    return Header(cells, [classify_heading(cell) for cell in cells], sample_rows)
