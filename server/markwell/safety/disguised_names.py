"""Finds product names that formatting hides from the tokenizer."""

import re
from collections.abc import Iterator, Sequence
from operator import add

from markwell.safety.drug_names import classify_word, load_names
from markwell.safety.hold_reasons import HoldMatch, HoldReason
from markwell.safety.lexicon import is_common_word
from markwell.safety.tokens import TokenizedText

MIN_JOINED_NAME_LENGTH = 6
MAX_JOINED_WORD_COUNT = 4

# An inline HTML tag or entity, or a hyphen that breaks a word at the end of a line.
_MARKUP_PATTERN = re.compile(
    r"</?(?:[bius]|em|strong|span|mark|code|wbr|su[bp])\b[^<>]{0,60}>|&(?:shy|zwn?j|#8203);"
    r"|(?<=[a-z])-\n(?=[a-z])"
)
_WORD_JOINER = "\u2060"
# A name that is spaced out ("w a r f a r i n") or split by punctuation or digits ("m3t-formin").
_SPLIT_WORD_PATTERN = re.compile(
    r"\b(?:[a-z][\W_]{1,3}){3,30}[a-z]\b"
    r"|\b[a-z0-9]{1,20}(?:[-_./|·•!013457@$]{1,2}[a-z]{1,20}){1,8}",
    re.IGNORECASE,
)
_MEDICATION_EMOJI_PATTERN = re.compile("[💊💉]")
_DIGIT_LETTERS = str.maketrans("013457@$!", "oieastasi")
_LETTER_RUN_PATTERN = re.compile("[a-z]+")


def replace_markup(source: str) -> str:
    """Replace markup with as many invisible characters, so that offsets stay valid."""
    return _MARKUP_PATTERN.sub(lambda match: _WORD_JOINER * len(match[0]), source)


def find_disguised_names(text: TokenizedText) -> Iterator[HoldMatch]:
    for match in _MEDICATION_EMOJI_PATTERN.finditer(text.source):
        yield HoldMatch(*match.span(), HoldReason.MEDICATION)
    yield from _find_split_names(text.source)
    yield from _find_names_across_words(text)


def _find_split_names(source: str) -> Iterator[HoldMatch]:
    for match in _SPLIT_WORD_PATTERN.finditer(source):
        parts = _LETTER_RUN_PATTERN.findall(match[0].lower().translate(_DIGIT_LETTERS))
        if reason := _classify_parts(parts):
            yield HoldMatch(*match.span(), reason)


def _classify_parts(parts: Sequence[str]) -> HoldReason | None:
    word = "".join(parts)
    if len(word) == len(parts):
        # A spaced-out name absorbs a preceding "a" or "I".
        return classify_word(word) or classify_word(word[1:])
    if len(parts) > 1 and all(map(is_common_word, parts)):
        # A hyphenated compound can resemble a name by chance, so it must match exactly.
        return load_names().get(word)
    return classify_word(word)


def _find_names_across_words(text: TokenizedText) -> Iterator[HoldMatch]:
    """Find a name that spaces divide into syllables, such as "met formin"."""
    names = load_names()
    joined_words = text.words
    for word_count in range(2, MAX_JOINED_WORD_COUNT + 1):
        joined_words = list(map(add, joined_words, text.words[word_count - 1 :]))
        if names.keys().isdisjoint(joined_words):
            continue
        for start, word in enumerate(joined_words):
            if word in names and not _is_chance_join(text.words[start : start + word_count]):
                yield HoldMatch(*text.get_source_span(start, start + word_count), names[word])


def _is_chance_join(words: Sequence[str]) -> bool:
    """Two common words often spell a name, as "differ in" does."""
    is_common_pair = len(words) == 2 and all(map(is_common_word, words))
    return is_common_pair or len("".join(words)) < MIN_JOINED_NAME_LENGTH
