"""Turns numbers typed in a message (lab values, vital signs, tablet counts) into findings."""

import math
import re
from collections.abc import Iterator, Sequence

from markwell.biomarkers.catalogue import get_biomarker
from markwell.biomarkers.definitions import Biomarker
from markwell.biomarkers.ranges import is_critical
from markwell.biomarkers.units import convert_to_canonical
from markwell.safety.data_files import load_yaml
from markwell.safety.patterns import Match
from markwell.safety.tokens import NUMBER, TokenizedText

_READING_PREFIX = "reading:"
_UNIT_PATTERN = re.compile(r" ?([a-zµμ]{1,5} ?/ ?[a-zµμ]{1,3}|mmol)\b", re.IGNORECASE)
_NAME_TO_NUMBER = " @link?" * 7 + " # !@other_quantity"


def list_reading_patterns() -> dict[str, list[str]]:
    """Return the patterns of each reading, keyed by concept, for the pattern matcher."""
    return {
        _READING_PREFIX + name: [
            *([reading["names"] + _NAME_TO_NUMBER] if "names" in reading else []),
            *reading.get("patterns", []),
        ]
        for name, reading in load_yaml("emergency_readings.yaml").items()
    }


def classify_readings(text: TokenizedText, matches: Sequence[Match]) -> Iterator[Match]:
    """Yield a finding for each reading in `matches` that is critical or in a listed interval."""
    for match in matches:
        if match.concept.startswith(_READING_PREFIX):
            number_index = text.words.index(NUMBER, match.start, match.end)
            for concept in _classify_reading(text, match.concept, number_index):
                yield Match(concept, match.start, match.end)


def _classify_reading(text: TokenizedText, concept: str, number_index: int) -> Iterator[str]:
    reading = load_yaml("emergency_readings.yaml")[concept.removeprefix(_READING_PREFIX)]
    value = text.parse_number(number_index)
    if not value or math.isinf(value):
        return
    if "marker_code" in reading:
        biomarker = get_biomarker(reading["marker_code"])
        value = _convert_typed_value(biomarker, value, _parse_unit(text, number_index))
        if is_critical(biomarker, value):
            yield "critical_value"
    for interval_concept, low, high in reading.get("intervals", ()):
        if float(low) <= value <= float(high):
            yield interval_concept


def _parse_unit(text: TokenizedText, number_index: int) -> str | None:
    _, number_end = text.get_source_span(number_index, number_index + 1)
    match = _UNIT_PATTERN.match(text.source, number_end)
    if not match:
        return None
    unit = match[1].replace(" ", "").lower()
    return unit if "/" in unit else f"{unit}/l"


def _convert_typed_value(biomarker: Biomarker, value: float, unit: str | None) -> float:
    """Convert to the canonical unit. Without a known `unit`, assume the most plausible one."""
    if unit and (converted := convert_to_canonical(biomarker, value, unit)) is not None:
        return converted
    units = (biomarker.us.unit, biomarker.si.unit, "/uL")
    candidates = filter(None, (convert_to_canonical(biomarker, value, unit) for unit in units))
    reference_range = biomarker.ranges[0]
    bounds = [bound for bound in (reference_range.low, reference_range.high) if bound]
    return min(
        candidates,
        key=lambda candidate: min(abs(math.log(candidate / bound)) for bound in bounds),
        default=value,
    )
