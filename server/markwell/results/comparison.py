"""Two draws side by side."""

from datetime import date
from uuid import UUID

from markwell.errors import InvalidFieldsError, NotFoundError
from markwell.profiles.choices import LabUnitSystem
from markwell.results.models import Result
from markwell.results.presentation import group_by_section, present_result
from markwell.results.records import ResultRecord, list_current_records
from markwell.results.schemas import ComparisonRow, ComparisonSection, DrawComparison


def compare_draws(
    user_id: UUID, first: date, second: date, unit_system: LabUnitSystem
) -> DrawComparison:
    """Pair the results of two dates, given in either order."""
    if first == second:
        raise InvalidFieldsError({"second": ["Must differ from first."]})
    earlier_on, later_on = sorted((first, second))
    records = list_current_records(user_id, Result.collected_on.in_((first, second)))
    earlier = _index_by_analyte(records, earlier_on)
    later = _index_by_analyte(records, later_on)
    if not earlier or not later:
        raise NotFoundError("draw")

    earlier_items = {key: present_result(record, unit_system) for key, record in earlier.items()}
    later_items = {
        key: present_result(record, unit_system, earlier.get(key)) for key, record in later.items()
    }
    items = earlier_items | later_items
    rows_by_id = {
        item.id: ComparisonRow(earlier=earlier_items.get(key), later=later_items.get(key))
        for key, item in items.items()
    }
    sections = [
        ComparisonSection(
            code=section.code,
            name=section.name,
            rows=[rows_by_id[item.id] for item in section.results],
        )
        for section in group_by_section(items.values())
    ]
    return DrawComparison(earlier_on=earlier_on, later_on=later_on, sections=sections)


def _index_by_analyte(
    records: list[ResultRecord], collected_on: date
) -> dict[object, ResultRecord]:
    """Keep the day's last result of each analyte."""
    return {
        record.marker_code or (record.name.casefold(), record.specimen): record
        for record in records
        if record.collected_on == collected_on
    }
