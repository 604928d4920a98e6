"""Corrects typos and chat abbreviations in the words that emergency patterns depend on."""

from functools import cache, lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from markwell.safety.data_files import load_yaml
from markwell.safety.drug_names import classify_word
from markwell.safety.hold_reasons import HoldReason

MIN_FUZZY_LENGTH = 5
MIN_LENGTH_FOR_TWO_EDITS = 9


@lru_cache(maxsize=50_000)
def correct_word(word: str) -> str:
    """Return the intended spelling. A medication name becomes "medication", for the patterns."""
    if word in _load_variants():
        return _load_variants()[word]
    if len(word) < MIN_FUZZY_LENGTH or word in _load_word_set("unchanged_words"):
        return word
    max_edits = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    keywords = sorted(keyword for keyword in _load_word_set("keywords") if keyword[0] == word[0])
    if nearest := process.extractOne(word, keywords, scorer=OSA.distance, score_cutoff=max_edits):
        return nearest[0]
    return "medication" if classify_word(word) is HoldReason.MEDICATION else word


@cache
def _load_variants() -> dict[str, str]:
    variants_by_word = load_yaml("emergency_spellings.yaml")["variants"]
    return {
        variant: word for word, variants in variants_by_word.items() for variant in variants.split()
    }


@cache
def _load_word_set(name: str) -> frozenset[str]:
    return frozenset(load_yaml("emergency_spellings.yaml")[name].split())
