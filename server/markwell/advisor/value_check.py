"""Finds statements about the member's results that their records contradict."""

import re
from collections.abc import Iterator, Mapping
from functools import cache

from markwell.advisor.context import MarkerResult, parse_number
from markwell.advisor.vocabulary import list_marker_names
from markwell.biomarkers.catalogue import list_biomarkers
from markwell.biomarkers.units import format_unit
from markwell.results.flags import Flag

_SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?])\s+|\n")
_NUMBER = r"(?<![\w.])\d+(?:,\d{3})*(?:\.\d+)?"
# A number before one of these words is a duration, a count, a date or an amount of food.
_NON_LAB_SUFFIX = re.compile(
    r"(?:\s*(?:to|-|–|or)\s*\d+)?[\s-]*(?:(?:year|month|week|day|hour|minute|time|test|result|draw"
    r"|serving|cup|step|session)s?|h|[ap]m|st|nd|rd|th|k?g|mg|mcg|iu|of your|jan\w*|feb\w*"
    r"|mar|march|apr\w*|may|june?|july?|aug\w*|sep\w*|oct\w*|nov\w*|dec|december)\b",
    re.IGNORECASE,
)
_YEAR_PREFIX = re.compile(r"\b(?:in|since|[A-Z][a-z]{2,8}(?: \d{1,2},)?) \Z")
_PRESENT_TENSE = r"\W*(?:(?:level|result|value)s? )?(?:(?:is|are|of|at|sits|reads|now|currently) )*"
_CLAIMS_LATEST_VALUE = re.compile(
    rf"{_PRESENT_TENSE}(?:(?:low|high|normal|only|still|at|about) )*"
    r"|.*\b(?:fell|rose|dropped|fallen|risen|increased|decreased)\b(?: from \S+(?: \S+)?)? to ",
    re.IGNORECASE,
)
_FLAG_CLAIM = re.compile(
    r"\W*(?:(?:level|result|value)s? )?(?:is|are|looks?) (?:(?:still|now|very|quite|slightly) )?"
    r"(?:(?P<low>low)|(?P<high>high|elevated|raised)|(?P<normal>normal|fine|(?:with)?in range))\b",
    re.IGNORECASE,
)


def find_misstated_markers(text: str, results: Mapping[str, MarkerResult]) -> list[str]:
    """Return the codes of markers that `text` gives a number, unit or flag that is not on record.

    A number belongs to the nearest marker name before it. The check also rejects a correct
    general figure, such as a guideline target, because it cannot tell one from a wrong value.
    """
    return list(
        dict.fromkeys(
            marker_code
            for marker_code, clause, is_named in _split_clauses(re.sub(r"[*_`]", "", text))
            if _is_misstated(clause, results.get(marker_code), is_named)
        )
    )


def find_claimed_values(text: str) -> Iterator[tuple[str, str]]:
    """Yield (marker code, number) for each statement such as "my LDL is 190" in `text`."""
    for marker_code, clause, is_named in _split_clauses(text):
        match = _load_quantity_pattern().search(clause) if is_named else None
        if match is None:
            continue
        prefix = clause[: match.start()]
        is_lab_value = match["unit"] or not _is_other_quantity(match, prefix)
        if is_lab_value and _CLAIMS_LATEST_VALUE.fullmatch(prefix):
            yield marker_code, match["number"]


def find_claimed_flags(text: str) -> Iterator[tuple[str, Flag]]:
    """Yield (marker code, flag) for each statement such as "my LDL is low" in `text`."""
    for marker_code, clause, is_named in _split_clauses(text):
        if is_named and (match := _FLAG_CLAIM.match(clause)):
            yield marker_code, Flag(str(match.lastgroup))


def rounds_to(value: float, number: str) -> bool:
    decimal_count = len(number.partition(".")[2])
    return abs(value - parse_number(number)) <= 0.5 * 10.0**-decimal_count + 1e-9


def _split_clauses(text: str) -> Iterator[tuple[str, str, bool]]:
    """Yield (marker code, the text up to the next name, whether that text follows the name)."""
    codes_by_name, name_pattern = _load_name_pattern()
    marker_code = None
    for sentence in _SENTENCE_BOUNDARY.split(text):
        leading_text, *parts = name_pattern.split(sentence)
        # "12 ng/mL ferritin" names its marker afterwards; "It was 41 ng/mL" names none.
        owner_code = codes_by_name[parts[0].lower()] if parts else marker_code
        if owner_code:
            yield owner_code, leading_text, False
        for name, clause in zip(parts[::2], parts[1::2], strict=True):
            marker_code = codes_by_name[name.lower()]
            yield marker_code, clause, True


def _is_misstated(clause: str, result: MarkerResult | None, is_named: bool) -> bool:
    flag_claim = _FLAG_CLAIM.match(clause) if is_named else None
    if flag_claim and (result is None or result.flag is not Flag(str(flag_claim.lastgroup))):
        return True
    for match in _load_quantity_pattern().finditer(clause):
        prefix, unit = clause[: match.start()], match["unit"]
        if not unit and (not is_named or _is_other_quantity(match, prefix)):
            continue
        if result is None or (unit and unit.lower() != result.unit.lower()):
            return True
        claims_latest = is_named and _CLAIMS_LATEST_VALUE.fullmatch(prefix)
        allowed = [result.latest.value] if claims_latest else _list_recorded_numbers(result)
        if not any(rounds_to(value, match["number"]) for value in allowed):
            return True
    return False


def _is_other_quantity(match: re.Match[str], prefix: str) -> bool:
    is_year = re.fullmatch(r"20\d\d", match["number"]) and _YEAR_PREFIX.search(prefix)
    return bool(is_year or _NON_LAB_SUFFIX.match(match.string, match.end()))


def _list_recorded_numbers(result: MarkerResult) -> list[float]:
    bounds = (bound for bound in (result.low_bound, result.high_bound) if bound is not None)
    return [result.latest.value, *(earlier.value for earlier in result.earlier), *bounds]


@cache
def _load_name_pattern() -> tuple[dict[str, str], re.Pattern[str]]:
    codes_by_name = dict(list_marker_names())
    return codes_by_name, re.compile(rf"(?<!\w)({_join_longest_first(codes_by_name)})(?!\w)", re.I)


@cache
def _load_quantity_pattern() -> re.Pattern[str]:
    units = {
        format_unit(unit.unit) for marker in list_biomarkers() for unit in (marker.us, marker.si)
    }
    alternatives = _join_longest_first(units - {""})
    return re.compile(rf"(?P<number>{_NUMBER})(?:\s*(?P<unit>{alternatives})(?!\w))?", re.I)


def _join_longest_first(literals: Mapping[str, str] | set[str]) -> str:
    return "|".join(map(re.escape, sorted(literals, key=len, reverse=True)))
