"""Finds mentions of the products on the member's own medication list."""

from collections.abc import Iterator, Sequence
from functools import lru_cache
from itertools import takewhile

from rapidfuzz.distance import OSA

from markwell.safety.drug_names import MIN_LENGTH_FOR_ONE_EDIT
from markwell.safety.gate_data import load_term_words
from markwell.safety.gate_sentences import Sentence
from markwell.safety.gate_topics import Topic
from markwell.safety.hold_reasons import HoldReason
from markwell.safety.patterns import Match
from markwell.safety.tokens import TokenizedText

MIN_NAME_LENGTH = 3

_EXPLAINING_TOPICS = frozenset({Topic.LAB, Topic.PHYSIOLOGY, Topic.FOOD})


def find_member_medications(
    text: TokenizedText, entries: Sequence[str], sentences: Sequence[Sentence]
) -> Iterator[Match]:
    """Yield each mention of an entry's name.

    A name that is also a biomarker or a food (iron, insulin) is skipped in a sentence about a
    measurement, the body or food.
    """
    names = {name for entry in entries if (name := _parse_name(entry))}
    if not names:
        return
    ambiguous_indexes = {
        index
        for sentence in sentences
        if sentence.has_topic(_EXPLAINING_TOPICS)
        for index in (*sentence.topics, *sentence.substance_indexes)
    }
    for name in names:
        for index, word in enumerate(text.words):
            # The first letter is compared here because most words fail on it.
            if word[0] != name[0][0] or index in ambiguous_indexes:
                continue
            if _is_name_at(text, index, name):
                yield Match(HoldReason.MEMBER_MEDICATION, index, index + len(name))


def _is_name_at(text: TokenizedText, index: int, name: tuple[str, ...]) -> bool:
    max_edits = int(len(name[0]) >= MIN_LENGTH_FOR_ONE_EDIT)
    return (
        OSA.distance(text.words[index], name[0], score_cutoff=max_edits) <= max_edits
        and tuple(text.words[index + 1 : index + len(name)]) == name[1:]
    )


@lru_cache(maxsize=5_000)
def _parse_name(entry: str) -> tuple[str, ...]:
    """Return the words before the strength or schedule: ("zentrava",) for "Zentrava XR 5 mg"."""
    non_name_words = load_term_words("non_name_word")

    def is_name_word(word: str) -> bool:
        return word.isalpha() and word not in non_name_words

    words = TokenizedText(entry).words
    start = next((index for index, word in enumerate(words) if is_name_word(word)), len(words))
    name = tuple(takewhile(is_name_word, words[start:]))
    return name if len("".join(name)) >= MIN_NAME_LENGTH else ()
