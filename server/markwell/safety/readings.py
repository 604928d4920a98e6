"""Turns numbers typed in a message (lab values, vital signs, tablet counts) into findings."""

import math
import re
from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from functools import cache
from typing import Any

from markwell.biomarkers.catalogue import get_biomarker, list_biomarkers
from markwell.biomarkers.definitions import Biomarker
from markwell.biomarkers.ranges import is_critical
from markwell.biomarkers.units import convert_to_canonical
from markwell.safety.emergency_data import load_emergency_file, load_term
from markwell.safety.patterns import Match, remove_masked_matches
from markwell.safety.spelling import correct_word
from markwell.safety.tokens import NUMBER, SENTENCE_END, TokenizedText

# A name is at most this many tokens before its value.
MAX_NAME_DISTANCE = 8
# The noun that a bare count refers to is at most this many tokens before it.
MAX_ANTECEDENT_DISTANCE = 25
# Shorter names, such as "K" and "Mg", are also words or units.
MIN_MARKER_NAME_LENGTH = 3
# A name that starts fewer tokens after another is part of it, as in "ionized calcium".
MIN_OTHER_NAME_OFFSET = 2

# Concept prefixes. They say which number of the match is the reading.
_FIRST_NUMBER = "first_number"
_LAST_NUMBER = "last_number"

# A word, or the value of a number, so that "CA 125" differs from "Ca 15".
_TokenKey = str | float

_UNIT_PATTERN = re.compile(r" {0,20}([a-zµμ]{1,5} ?/ ?[a-zµμ]{1,3}|mmol)\b", re.IGNORECASE)
_LETTER_AND_DIGIT_PATTERN = re.compile(r"[a-z]\d", re.IGNORECASE)
_LINKS = " @reading_link?" * 7
_VALUE = " # !@other_quantity"
# Each follows a reading's name: "is 6.8", "on the new report is 6.8", "was 4.4 and now 6.8",
# "rose from 4.4 to 6.8".
_NAME_SUFFIXES = (
    f"{_LINKS}{_VALUE}",
    f" @reading_aside ~7 @reading_verb{_VALUE}",
    f"{_LINKS} # ~12 @reading_update{_LINKS}{_VALUE}",
    f" @reading_link? @reading_link? @reading_change up|down? from # ~3 to{_VALUE}",
)


def list_reading_patterns() -> dict[str, list[str]]:
    """Return the patterns of each reading, keyed by concept, for the pattern matcher."""
    patterns = {}
    for name, reading in load_emergency_file("readings").items():
        prefix = _LAST_NUMBER if reading.get("number") == "last" else _FIRST_NUMBER
        patterns[f"{prefix}:{name}"] = reading.get("patterns", [])
        if names := reading.get("names"):
            patterns[f"{_LAST_NUMBER}:{name}"] = [
                *(names + suffix for suffix in _NAME_SUFFIXES),
                f"# for|on my|the? {names}",
            ]
    return patterns


def classify_readings(text: TokenizedText, matches: Sequence[Match]) -> Iterator[Match]:
    """Yield a finding for each reading in `matches` that is critical or in a listed interval."""
    number_matches = [
        match for match in matches if match.concept.startswith((_FIRST_NUMBER, _LAST_NUMBER))
    ]
    marker_codes = _index_named_markers(text) if number_matches else {}
    # The longest match at a name has the latest value: "was 6.8, now 4.4".
    longest_matches = {
        (match.concept, match.start): match
        for match in sorted(number_matches, key=lambda match: match.end)
        if not _spans_other_name(text, match, marker_codes)
    }
    excluded_indexes = {
        match.end - 1
        for match in remove_masked_matches(matches, "fluid_symptom")
        if match.concept in ("fluid_result", "other_measurement")
    }
    # Of "was 6.8, now 4.4", the first number is not read on its own either.
    superseded_indexes = {
        index
        for match in longest_matches.values()
        if not load_term("reading_update").isdisjoint(text.words[match.start : match.end])
        for index in _list_number_indexes(text, match)[:-1]
    }
    for match in longest_matches.values():
        prefix, _, name = match.concept.partition(":")
        indexes = _list_number_indexes(text, match)
        number_index = indexes[0] if prefix == _FIRST_NUMBER else indexes[-1]
        if number_index in marker_codes or number_index in excluded_indexes:
            continue
        reading = _select_reading(name, marker_codes.get(match.start))
        if reading is None or not _meets_conditions(text, reading, indexes):
            continue
        if "antecedent" in reading and (
            number_index in superseded_indexes
            or not _has_antecedent(text, indexes[0], reading, marker_codes)
        ):
            continue
        for concept in _classify_reading(text, reading, number_index):
            yield Match(concept, match.start, match.end)


def _spans_other_name(text: TokenizedText, match: Match, marker_codes: Mapping[int, str]) -> bool:
    """Return whether a later name owns the last number: "fever and my pulse is 104"."""
    if not match.concept.startswith(_LAST_NUMBER):
        return False
    own_codes = (None, marker_codes.get(match.start))
    return any(
        marker_codes.get(index) not in own_codes
        or (index not in marker_codes and text.words[index] in _load_quantity_names())
        for index in range(match.start + MIN_OTHER_NAME_OFFSET, match.end - 1)
        if text.words[index + 1] not in ("and", ",")
    )


@cache
def _load_quantity_names() -> frozenset[str]:
    terms = ("glucose_name", "pressure_name", "pulse_name", "temperature_name")
    return _load_other_marker_names().union(*map(load_term, terms))


def _list_number_indexes(text: TokenizedText, match: Match) -> list[int]:
    return [index for index in range(match.start, match.end) if text.words[index] == NUMBER]


def _meets_conditions(
    text: TokenizedText, reading: Mapping[str, Any], number_indexes: Sequence[int]
) -> bool:
    """Return whether the numbers of a match satisfy the local conditions of `reading`."""
    first_index = number_indexes[0]
    return (
        ("unnamed" not in reading or _is_unnamed_value(text, first_index))
        and ("not_after" not in reading or not _follows_term(text, first_index, reading))
        and ("ratio" not in reading or _has_ratio(text, number_indexes, reading))
        and ("marker_code" not in reading or not _is_name_suffix(text, number_indexes[-1]))
    )


def _follows_term(text: TokenizedText, number_index: int, reading: Mapping[str, Any]) -> bool:
    """Return whether the one or two words before the number are in the `not_after` term."""
    words = text.words[max(number_index - 2, 0) : number_index]
    return not load_term(reading["not_after"]).isdisjoint([*words[-1:], "_".join(words)])


def _has_ratio(
    text: TokenizedText, number_indexes: Sequence[int], reading: Mapping[str, Any]
) -> bool:
    """Return whether the first number divided by the last is in the `ratio` interval."""
    first, last = text.parse_number(number_indexes[0]), text.parse_number(number_indexes[-1])
    return bool(first and last and _is_in_interval(first / last, reading["ratio"]))


def _is_name_suffix(text: TokenizedText, number_index: int) -> bool:
    """Return whether the number is one digit attached to one letter, as in "K2"."""
    start, end = text.get_source_span(max(number_index - 1, 0), number_index + 1)
    return _LETTER_AND_DIGIT_PATTERN.fullmatch(text.source, start, end) is not None


def _index_named_markers(text: TokenizedText) -> dict[int, str]:
    """Map each token index in a biomarker name of several tokens to the longest name's code."""
    keys = _list_token_keys(text)
    names = [
        (range(start, start + len(name_keys)), marker_code)
        for start, key in enumerate(keys)
        for name_keys, marker_code in _load_marker_names().get(key, ())
        if keys[start : start + len(name_keys)] == name_keys
    ]
    names.sort(key=lambda name: len(name[0]))
    return {index: marker_code for indexes, marker_code in names for index in indexes}


@cache
def _load_marker_names() -> dict[_TokenKey, list[tuple[list[_TokenKey], str]]]:
    """Map a first token to the tokens and the biomarker code of each name that it starts."""
    index = defaultdict(list)
    for biomarker in list_biomarkers():
        for name in (biomarker.name, biomarker.short_name, *biomarker.aliases):
            keys = _list_token_keys(TokenizedText(name, correct_word))
            if len(keys) > 1:
                index[keys[0]].append((keys, biomarker.code))
    return dict(index)


def _list_token_keys(text: TokenizedText) -> list[_TokenKey]:
    return [text.parse_number(index) or word for index, word in enumerate(text.words)]


def _select_reading(name: str, marker_code: str | None) -> Mapping[str, Any] | None:
    """Return the reading of `marker_code`, the biomarker whose longer name contains `name`.

    "calcium" in "ionized calcium" selects ionized calcium. The result is None if that biomarker
    has no reading, as for "hemoglobin" in "mean cell hemoglobin".
    """
    readings: dict[str, Mapping[str, Any]] = load_emergency_file("readings")
    if marker_code is None or "marker_code" not in readings[name]:
        return readings[name]
    candidates = (readings[name], *readings.values())
    return next((item for item in candidates if item.get("marker_code") == marker_code), None)


def _is_unnamed_value(text: TokenizedText, number_index: int) -> bool:
    """Return whether neither the words before the number nor the message name another quantity."""
    words = reversed(text.words[max(number_index - MAX_NAME_DISTANCE, 0) : number_index])
    subject = next((word for word in words if word not in load_term("reading_link")), None)
    has_name = subject not in (None, SENTENCE_END, *load_term("unnamed_reading_subject"))
    return not has_name and _load_other_marker_names().isdisjoint(text.words)


def _has_antecedent(
    text: TokenizedText,
    number_index: int,
    reading: Mapping[str, Any],
    marker_codes: Mapping[int, str],
) -> bool:
    """Return whether the last quantity named before the number is in the `antecedent` term."""
    for index in reversed(range(max(number_index - MAX_ANTECEDENT_DISTANCE, 0), number_index)):
        word = text.words[index]
        if word in load_term(reading["antecedent"]):
            return True
        if word in load_term("measured_quantity") or word in _load_other_marker_names():
            return False
        if index in marker_codes:
            return False
    return False


@cache
def _load_other_marker_names() -> frozenset[str]:
    """Return the one-word names of the biomarkers that a glucose meter does not measure."""
    names = {
        name.lower()
        for biomarker in list_biomarkers()
        for name in (biomarker.name, biomarker.short_name, *biomarker.aliases)
        if len(name) >= MIN_MARKER_NAME_LENGTH and name.isalpha()
    }
    return frozenset(names - load_term("unnamed_reading_subject"))


def _classify_reading(
    text: TokenizedText, reading: Mapping[str, Any], number_index: int
) -> Iterator[str]:
    value = text.parse_number(number_index)
    unit = _parse_unit(text, number_index)
    if "units" in reading and unit not in (None, *reading["units"]):
        return
    biomarker = get_biomarker(reading["marker_code"]) if "marker_code" in reading else None
    if value and biomarker:
        candidates = _convert_typed_value(biomarker, value, unit)
        scale = reading.get("decimal_scale")
        if scale and not unit and not value.is_integer() and value < float(scale["below"]):
            candidates.append(value * float(scale["factor"]))
        value = _select_plausible_value(biomarker, candidates, reading["possible"])
    if not value:
        return
    intervals = reading.get("intervals", ())
    concepts = [concept for concept, *interval in intervals if _is_in_interval(value, interval)]
    if biomarker and is_critical(biomarker, value) and "gradual_critical_value" not in concepts:
        yield "critical_value"
    yield from concepts


def _is_in_interval(value: float, interval: Sequence[str]) -> bool:
    low, high = map(float, interval)
    return low <= value <= high


def _parse_unit(text: TokenizedText, number_index: int) -> str | None:
    _, number_end = text.get_source_span(number_index, number_index + 1)
    match = _UNIT_PATTERN.match(text.source, number_end)
    if not match:
        return None
    unit = match[1].replace(" ", "").lower()
    return unit if "/" in unit else f"{unit}/l"


def _convert_typed_value(biomarker: Biomarker, value: float, unit: str | None) -> list[float]:
    """Convert to the canonical unit: from `unit` if it is known, or else from each usual unit."""
    if unit and (converted := convert_to_canonical(biomarker, value, unit)) is not None:
        return [converted]
    units = (biomarker.us.unit, biomarker.si.unit, "/uL")
    return list(filter(None, (convert_to_canonical(biomarker, value, unit) for unit in units)))


def _select_plausible_value(
    biomarker: Biomarker, candidates: Sequence[float], possible_interval: Sequence[str]
) -> float | None:
    """Return the possible candidate nearest to the reference range, or the first without one."""
    bounds = [bound for item in biomarker.ranges[:1] for bound in (item.low, item.high) if bound]
    return min(
        (candidate for candidate in candidates if _is_in_interval(candidate, possible_interval)),
        key=lambda value: min((abs(math.log(value / bound)) for bound in bounds), default=0),
        default=None,
    )
