"""Corrects typos and chat abbreviations towards the words that the emergency patterns use."""

import re
from collections import defaultdict
from functools import cache, lru_cache
from itertools import chain

from rapidfuzz import process
from rapidfuzz.distance import OSA

from markwell.safety.data_files import load_words
from markwell.safety.drug_names import classify_word
from markwell.safety.emergency_data import load_emergency_directory, load_emergency_file
from markwell.safety.hold_reasons import HoldReason
from markwell.safety.word_frequencies import load_english_words

MIN_FUZZY_LENGTH = 4
MIN_LENGTH_FOR_TWO_EDITS = 9
# Below this rank the frequency list contains many typos.
ENGLISH_WORD_COUNT = 45_000

_REPEATED_LETTER_PATTERN = re.compile(r"([a-z])\1{2,}")


@lru_cache(maxsize=50_000)
def correct_word(word: str) -> str:
    """Return the intended spelling. A medication name becomes "medication", for the patterns."""
    word = _collapse_repeated_letters(word)
    if word in _load_variants():
        return _load_variants()[word]
    if word in _load_pattern_words():
        return word
    # Names come before typos: "advil" is one edit from "anvil".
    if classify_word(word) is HoldReason.MEDICATION:
        return "medication"
    is_english = word in _load_english_ranks() or word in load_words("emergency/correct_words.txt")
    if is_english or len(word) < MIN_FUZZY_LENGTH:
        return word
    correction = _find_correction(word) or word
    return _load_variants().get(correction, correction)


def _collapse_repeated_letters(word: str) -> str:
    """Shorten runs of 3 or more letters to 1 or 2, whichever gives the more frequent word."""
    if len(word) < MIN_FUZZY_LENGTH:
        return word
    candidates = (_REPEATED_LETTER_PATTERN.sub(run, word) for run in (r"\1", r"\1\1"))
    return min(candidates, key=lambda item: _load_english_ranks().get(item, ENGLISH_WORD_COUNT))


def _find_correction(word: str) -> str | None:
    max_edits = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    candidates = _index_corrections().get(word[0], ())
    nearest = process.extractOne(word, candidates, scorer=OSA.distance, score_cutoff=max_edits)
    return nearest[0] if nearest else None


@cache
def _index_corrections() -> dict[str, list[str]]:
    """Group the words that a pattern can match by first letter, which a typo rarely changes.

    Of two equally near words the first is chosen: a word of a term, then the commoner word.
    """
    ranks = _load_english_ranks()
    prefixes = tuple(word[:-1] for word in _load_pattern_words() if word.endswith("*"))
    words = {
        *(word for word in _load_pattern_words() if not word.endswith("*")),
        *(word for word in ranks if word.startswith(prefixes)),
        *(word for word in _load_variants() if len(word) >= MIN_LENGTH_FOR_TWO_EDITS),
    }
    term_words = set(" ".join(load_emergency_directory("terms").values()).split())
    index = defaultdict(list)
    for word in sorted(
        words, key=lambda word: (word not in term_words, ranks.get(word, ENGLISH_WORD_COUNT), word)
    ):
        index[word[0]].append(word)
    return dict(index)


@cache
def _load_pattern_words() -> frozenset[str]:
    sources = [
        *chain.from_iterable(load_emergency_directory("concepts").values()),
        *load_emergency_directory("terms").values(),
        *(reading.get("names", "") for reading in load_emergency_file("readings").values()),
    ]
    return frozenset(re.findall(r"[a-z]+\*?", " ".join(sources)))


@cache
def _load_english_ranks() -> dict[str, int]:
    words = load_english_words()[:ENGLISH_WORD_COUNT]
    return {word.replace("'", ""): rank for rank, word in reversed(list(enumerate(words)))}


@cache
def _load_variants() -> dict[str, str]:
    return {
        variant: word
        for word, variants in load_emergency_file("spellings").items()
        for variant in variants.split()
    }
