"""Holds sentences whose wording adds up to medication advice, although no one phrase proves it."""

import re
from collections.abc import Iterator, Sequence
from functools import cache

from pydantic import BaseModel

from markwell.safety.data_files import load_yaml
from markwell.safety.gate_data import load_term_words
from markwell.safety.gate_sentences import Sentence
from markwell.safety.gate_topics import Topic
from markwell.safety.hold_reasons import HoldReason
from markwell.safety.lexicon import is_known_word
from markwell.safety.patterns import Match
from markwell.safety.tokens import SENTENCE_END, TokenizedText

MIN_UNKNOWN_WORD_LENGTH = 4

_NAME_ENDING_PATTERN = re.compile(r"(?:[xzv]|[ia]ne?|ol|[iy]l|ide|one|ate|ium|ra|[vzx]i?[aio])$")


class Scale(BaseModel):
    """One entry of `scales` in cues.yaml, which describes the fields."""

    topics: frozenset[Topic]
    max_neighbour_words: int
    thresholds: dict[int, float]
    points: dict[str, int]


def find_unknown_words(text: TokenizedText) -> Iterator[Match]:
    """Yield cues for each unknown word, or a hold where the word is used like a product name."""
    padded_words = [SENTENCE_END, *text.words, SENTENCE_END]
    for index, word in enumerate(text.words):
        if len(word) < MIN_UNKNOWN_WORD_LENGTH or is_known_word(word):
            continue
        spelling = text.source[slice(*text.get_source_span(index, index + 1))]
        concepts = _classify_unknown_word(spelling, padded_words[index], padded_words[index + 2])
        yield from (Match(concept, index, index + 1) for concept in concepts)


def _classify_unknown_word(spelling: str, previous_word: str, next_word: str) -> list[str]:
    if next_word in load_term_words("word_after_clinical_term"):
        return []
    is_capitalized = spelling.istitle()
    if not is_capitalized and not _NAME_ENDING_PATTERN.search(spelling.lower()):
        return ["unknown_word"]
    has_product_prefix = previous_word in load_term_words("word_before_product")
    if has_product_prefix or next_word in load_term_words("word_after_product"):
        return [HoldReason.MEDICATION]
    if not is_capitalized:
        return ["unknown_word", "name_ending"]
    return ["unknown_word", "capitalized_word" if previous_word == SENTENCE_END else "proper_name"]


def find_accumulated_cues(sentences: Sequence[Sentence]) -> Iterator[Match]:
    """Score each sentence alone, and together with the one before it."""
    for scale in _load_scales():
        for end in range(1, len(sentences) + 1):
            for start in range(max(end - 2, 0), end):
                yield from _score_sentences(scale, sentences, start, end)


def _score_sentences(
    scale: Scale, sentences: Sequence[Sentence], start: int, end: int
) -> list[Match]:
    """Return the cues of sentences[start:end] if they reach the threshold. A repeat counts once."""
    cues = [
        match
        for sentence in sentences[start:end]
        for match in sentence.matches
        if match.concept in scale.points
    ]
    if not cues:
        return []
    score = sum(scale.points[concept] for concept in {cue.concept for cue in cues})
    if score < _compute_threshold(scale, sentences, start, end):
        return []
    return [Match(HoldReason.MEDICATION_WORDING, cue.start, cue.end) for cue in cues]


def _compute_threshold(scale: Scale, sentences: Sequence[Sentence], start: int, end: int) -> float:
    neighbours = [*sentences[max(start - 1, 0) : start], *sentences[end : end + 1]]
    neighbour_count = _count_topic_words(scale, neighbours)
    # The limit keeps a long lifestyle answer from releasing one sentence inside it.
    if end - start == 1:
        neighbour_count = min(neighbour_count, scale.max_neighbour_words)
    word_count = _count_topic_words(scale, sentences[start:end]) + neighbour_count
    return max(points for count, points in scale.thresholds.items() if count <= word_count)


def _count_topic_words(scale: Scale, sentences: Sequence[Sentence]) -> int:
    return sum(
        topic in scale.topics for sentence in sentences for topic in sentence.topics.values()
    )


@cache
def _load_scales() -> list[Scale]:
    return [Scale.model_validate(scale) for scale in load_yaml("gate/cues.yaml")["scales"].values()]
