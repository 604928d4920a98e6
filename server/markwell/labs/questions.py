"""What a parsed row leaves open, and so must be confirmed by the member."""

from enum import StrEnum

from markwell.labs.parsing.report import ParsedRow
from markwell.results.interpretation import Interpretation
from markwell.results.observations import Specimen


class Question(StrEnum):
    AMBIGUOUS_VALUE = "ambiguous_value"
    AMBIGUOUS_DATE = "ambiguous_date"
    MISSING_DATE = "missing_date"
    UNKNOWN_MARKER = "unknown_marker"
    UNKNOWN_UNIT = "unknown_unit"


def list_questions(row: ParsedRow, interpretation: Interpretation) -> list[Question]:
    observation = row.observation
    could_be_blood_marker = observation.text_value is None and observation.specimen in (
        Specimen.BLOOD,
        None,
    )
    is_open = {
        Question.AMBIGUOUS_VALUE: bool(row.value_options),
        Question.AMBIGUOUS_DATE: len(row.date_options) > 1,
        Question.MISSING_DATE: observation.collected_on is None and len(row.date_options) <= 1,
        Question.UNKNOWN_MARKER: interpretation.marker_code is None and could_be_blood_marker,
        Question.UNKNOWN_UNIT: interpretation.has_unknown_unit,
    }
    return [question for question in Question if is_open[question]]
