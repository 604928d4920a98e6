"""Recognizes one word as a medication, supplement or vaccine: by name, stem or misspelling."""

import re
from collections import defaultdict
from functools import cache, lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from markwell.safety.data_files import load_words
from markwell.safety.gate_topics import list_marker_words
from markwell.safety.hold_reasons import HoldReason
from markwell.safety.lexicon import is_common_word, is_known_word

NAME_FILES = {
    "names/generic.txt": HoldReason.MEDICATION,
    "names/brand.txt": HoldReason.MEDICATION,
    "names/class.txt": HoldReason.MEDICATION,
    "names/supplement.txt": HoldReason.SUPPLEMENT,
    "names/vaccine.txt": HoldReason.VACCINE,
}
MIN_STEM_PREFIX_LENGTH = 3
MIN_SOUNDALIKE_LENGTH = 5
MIN_LENGTH_FOR_ONE_EDIT = 6
MIN_LENGTH_FOR_TWO_EDITS = 9
MIN_TYPO_LENGTH = 7
MIN_EMBEDDED_NAME_LENGTH = 7
MAX_NAME_LENGTH = 40

# Applied in order. They merge common misspellings with UK and Spanish spellings.
_SOUND_SUBSTITUTIONS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        ("ph", "f"),
        ("th", "t"),
        ("y", "i"),
        ("c(?=[ei])|^x|z", "s"),
        ("ch|c|qu", "k"),
        (r"(.)\1+", r"\1"),
        ("(?<=[nlmd])[eao]$", ""),
    ]
]


@lru_cache(maxsize=50_000)
def classify_word(word: str) -> HoldReason | None:
    """Return the hold reason for a normalized word, or None if it names no product."""
    names = load_names()
    if word in names:
        return names[word]
    if len(word) > MAX_NAME_LENGTH or word in load_words("names/ordinary_words.txt"):
        return None
    singular = word.removesuffix("s")
    if singular in names:
        return names[singular]
    if is_common_word(word):
        return None
    if _has_generic_stem(singular):
        return HoldReason.MEDICATION
    reason = _classify_misspelling(word)
    if reason is None and singular != word:
        reason = _classify_misspelling(singular)
    if reason or is_known_word(word):
        return reason
    return _classify_typo(word) or _classify_embedded_name(word)


def _has_generic_stem(word: str) -> bool:
    """Spanish adds a vowel to a stem: "-statina", "-prazol", "-sartán", "-dipino"."""
    ending = word[MIN_STEM_PREFIX_LENGTH:]
    root = ending.rstrip("ao")
    return any(form.endswith(_load_stems()) for form in (ending, root, f"{root}e"))


def _classify_embedded_name(word: str) -> HoldReason | None:
    """Find a name that a missing space joined to another word, as in "takemetformin"."""
    lengths = range(MIN_EMBEDDED_NAME_LENGTH, len(word))
    parts = (
        word[start : start + length]
        for length in lengths
        for start in range(len(word) - length + 1)
    )
    return next(filter(None, map(load_names().get, parts)), None)


def _classify_misspelling(word: str) -> HoldReason | None:
    if len(word) < MIN_SOUNDALIKE_LENGTH:
        return None
    sound_key = _build_sound_key(word)
    candidates = _index_sound_keys().get(sound_key[0], {})
    max_edits = (len(sound_key) >= MIN_LENGTH_FOR_ONE_EDIT) + (
        len(sound_key) >= MIN_LENGTH_FOR_TWO_EDITS
    )
    nearest = process.extractOne(
        sound_key, candidates.keys(), scorer=OSA.distance, score_cutoff=max_edits
    )
    return candidates[nearest[0]] if nearest else None


def _classify_typo(word: str) -> HoldReason | None:
    """Find a name one edit away as spelled. Its sound key can differ by more: "ezetimide"."""
    if len(word) < MIN_TYPO_LENGTH:
        return None
    names = load_names()
    nearest = process.extractOne(word, names.keys(), scorer=OSA.distance, score_cutoff=1)
    return names[nearest[0]] if nearest else None


def _build_sound_key(word: str) -> str:
    for pattern, replacement in _SOUND_SUBSTITUTIONS:
        word = pattern.sub(replacement, word)
    return word


@cache
def load_names() -> dict[str, HoldReason]:
    return {name: reason for file, reason in NAME_FILES.items() for name in load_words(file)}


@cache
def _load_stems() -> tuple[str, ...]:
    return tuple(load_words("names/stems.txt"))


@cache
def _index_sound_keys() -> dict[str, dict[str, HoldReason | None]]:
    """Group sound keys by first letter, which a misspelling rarely changes.

    Marker names map to None, so that "cholestrol" is nearer to a marker than to colestipol.
    """
    marker_words = {
        word: None for word in sorted(list_marker_words()) if len(word) >= MIN_LENGTH_FOR_TWO_EDITS
    }
    index: dict[str, dict[str, HoldReason | None]] = defaultdict(dict)
    for name, reason in [*marker_words.items(), *sorted(load_names().items())]:
        if len(name) >= MIN_SOUNDALIKE_LENGTH:
            sound_key = _build_sound_key(name)
            index[sound_key[0]][sound_key] = reason
    return dict(index)
