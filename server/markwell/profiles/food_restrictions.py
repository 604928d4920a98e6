"""The food tags that a member's diet, allergies and conditions exclude."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from markwell.data_files import read_yaml_file
from markwell.profiles.choices import Diet
from markwell.profiles.models import Profile

TERMS_PATH = Path(__file__).parent / "data" / "allergy_terms.yaml"

_EXCLUDED_TAGS_BY_DIET: dict[Diet | None, set[str]] = {
    Diet.PESCATARIAN: {"meat"},
    Diet.VEGETARIAN: {"meat", "fish", "shellfish"},
    Diet.VEGAN: {"meat", "fish", "shellfish", "milk", "eggs", "honey"},
}


@dataclass(frozen=True)
class _AllergyTerms:
    ignored_stems: set[str]
    synonym_stems_by_tag: dict[str, set[str]]
    condition_stems_by_tag: dict[str, set[str]]


def collect_excluded_tags(profile: Profile) -> set[str]:
    """Each known word of a free-text answer excludes on its own, which errs towards excluding."""
    condition_stems = extract_stems(profile.conditions or ())
    return {
        *(profile.allergies or ()),
        *_EXCLUDED_TAGS_BY_DIET.get(profile.diet, ()),
        *find_synonym_tags(extract_stems(profile.other_allergies or ())),
        *_match_tags(_load_terms().condition_stems_by_tag, condition_stems),
    }


def find_synonym_tags(stems: set[str]) -> set[str]:
    """Return the tags that `stems` are other names for, such as "milk" for "lactose"."""
    return _match_tags(_load_terms().synonym_stems_by_tag, stems)


def extract_food_stems(allergy: str) -> set[str]:
    """Return the stems of a free-text allergy, without words such as "severe"."""
    return extract_stems([allergy]) - _load_terms().ignored_stems


def extract_stems(phrases: Iterable[str]) -> set[str]:
    """Return the lowercase words, without the endings that differ in the plural."""
    words = re.findall(r"[^\W_]+", " ".join(phrases).casefold())
    return {re.sub(r"(?<=..)(ies|[eiy]?s|[eiy])$", "", word) for word in words}


def _match_tags(stems_by_tag: dict[str, set[str]], stems: set[str]) -> set[str]:
    return {tag for tag, tag_stems in stems_by_tag.items() if tag_stems & stems}


@cache
def _load_terms() -> _AllergyTerms:
    terms = read_yaml_file(TERMS_PATH)
    return _AllergyTerms(
        ignored_stems=extract_stems([terms["ignored"]]),
        synonym_stems_by_tag=_extract_stems_by_tag(terms["synonyms"]),
        condition_stems_by_tag=_extract_stems_by_tag(terms["conditions"]),
    )


def _extract_stems_by_tag(words_by_tag: dict[str, str]) -> dict[str, set[str]]:
    return {tag: extract_stems([words]) for tag, words in words_by_tag.items()}
