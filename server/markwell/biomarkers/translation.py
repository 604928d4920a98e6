"""Translates the words of a lab report to English, with the glossaries in `data/languages/`."""

import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache, lru_cache

from markwell.biomarkers.catalogue import DATA_DIRECTORY
from markwell.biomarkers.definitions import LanguageFile
from markwell.biomarkers.name_keys import normalize_text, remove_plural_suffix
from markwell.data_files import read_yaml_file

LANGUAGE_DIRECTORY = DATA_DIRECTORY / "languages"

# Chinese and Japanese have no spaces, so each of their characters is a token.
_IDEOGRAPHS = "\u3040-\u30ff\u3400-\u9fff"
# Unicode classes the Ukrainian apostrophe (U+02BC) as a letter.
_LETTER = rf"[^\W\d_\u02bc{_IDEOGRAPHS}]"
_TOKEN = re.compile(rf"[{_IDEOGRAPHS}]|{_LETTER}+|\d+")
_ABBREVIATION_DOT = re.compile(rf"(?<=\b{_LETTER})\.(?={_LETTER}\b)")
# Greek and Cyrillic reports type Latin abbreviations, such as T4 and B12, in their own letters.
_HOMOGLYPHS = str.maketrans(
    "ΑΒΕΖΗΙΚΜΝΟΡΤΥΧοχАВЕКМНОРСТХІаеорсхі",
    "ABEZHIKMNOPTYXoxABEKMHOPCTXIaeopcxi",
)


@dataclass(frozen=True)
class Glossary:
    """English by phrase key. A proper prefix of a key that is no phrase itself maps to None."""

    terms: dict[str, str | None]
    units: dict[str, str | None]


@lru_cache(maxsize=1024)
def translate_text(text: str) -> str:
    """Return a test name, heading or specimen in English. Unknown words and punctuation remain."""
    return _replace_phrases(text, _load_glossary().terms)


def translate_unit(unit: str) -> str:
    """Return `unit` with its words in English, such as "mm / h" for "mm/saat"."""
    return _replace_phrases(unit, _load_glossary().units)


def build_phrase_key(phrase: str) -> str:
    return " ".join(map(_normalize_token, _TOKEN.findall(_prepare_text(phrase))))


def iterate_language_files() -> Iterator[LanguageFile]:
    for path in sorted(LANGUAGE_DIRECTORY.glob("*.yaml")):
        yield LanguageFile.model_validate(read_yaml_file(path))


def _replace_phrases(text: str, translations: dict[str, str | None]) -> str:
    text = _prepare_text(text)
    tokens = list(_TOKEN.finditer(text))
    keys = [_normalize_token(token[0]) for token in tokens]
    parts = []
    index = offset = 0
    while index < len(tokens):
        parts.append(text[offset : tokens[index].start()])
        english, end_index = _find_longest_phrase(keys, index, translations)
        parts.append(_replace_homoglyphs(tokens[index][0]) if english is None else f" {english} ")
        index, offset = end_index, tokens[end_index - 1].end()
    return " ".join("".join([*parts, text[offset:]]).split())


def _find_longest_phrase(
    keys: list[str], start_index: int, translations: dict[str, str | None]
) -> tuple[str | None, int]:
    """Return the translation of the phrase at `start_index`, if any, and the index after it."""
    longest_phrase: tuple[str | None, int] = (None, start_index + 1)
    for end_index in range(start_index + 1, len(keys) + 1):
        phrase_key = " ".join(keys[start_index:end_index])
        if phrase_key not in translations:
            break
        if translations[phrase_key] is not None:
            longest_phrase = (translations[phrase_key], end_index)
    return longest_phrase


def _replace_homoglyphs(token: str) -> str:
    latin_token = token.translate(_HOMOGLYPHS)
    return latin_token if latin_token.isascii() else token


def _prepare_text(text: str) -> str:
    return _ABBREVIATION_DOT.sub("", unicodedata.normalize("NFKC", text))


def _normalize_token(token: str) -> str:
    return remove_plural_suffix(normalize_text(token))


@cache
def _load_glossary() -> Glossary:
    glossary = Glossary(terms={}, units={})
    for language in iterate_language_files():
        _add_phrases(glossary.terms, {**language.terms, "": language.ignored_words})
        _add_phrases(glossary.units, language.units)
    return glossary


def _add_phrases(
    translations: dict[str, str | None], phrases_by_english: dict[str, tuple[str, ...]]
) -> None:
    for english, phrases in phrases_by_english.items():
        for key in map(build_phrase_key, phrases):
            translations[key] = english
            while key := key.rpartition(" ")[0]:
                translations.setdefault(key, None)
