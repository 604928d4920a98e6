"""Recognizes the subjects that an output may discuss without a review."""

from enum import StrEnum
from functools import cache, lru_cache

from markwell.biomarkers.catalogue import list_biomarkers
from markwell.safety.data_files import load_yaml
from markwell.safety.tokens import SENTENCE_END, TokenizedText

MIN_MARKER_WORD_LENGTH = 3
MIN_ANSWER_SENTENCE_COUNT = 3
MIN_LIFESTYLE_WORD_COUNT = 2


class Topic(StrEnum):
    FOOD = "food"
    HABIT = "habit"
    LAB = "lab"
    PHYSIOLOGY = "physiology"
    WELLBEING = "wellbeing"
    NEUTRAL = "neutral"


LIFESTYLE_TOPICS = frozenset({Topic.FOOD, Topic.HABIT})


@lru_cache(maxsize=50_000)
def get_topic(word: str) -> Topic | None:
    """Return the topic of a normalized word, in the singular or the plural."""
    topics = _load_topics()
    forms = (word, word.removesuffix("s"), word.removesuffix("es"))
    return next((topics[form] for form in forms if form in topics), None)


def is_lifestyle_answer(text: TokenizedText) -> bool:
    """Return whether `text` has several sentences and names different foods or habits."""
    sentence_indexes = {
        text.get_sentence_index(index)
        for index, word in enumerate(text.words)
        if word != SENTENCE_END
    }
    word_count = sum(get_topic(word) in LIFESTYLE_TOPICS for word in set(text.words))
    return (
        len(sentence_indexes) >= MIN_ANSWER_SENTENCE_COUNT
        and word_count >= MIN_LIFESTYLE_WORD_COUNT
    )


@cache
def list_marker_words() -> frozenset[str]:
    """Return the words of the catalogue's marker names."""
    return frozenset(
        word
        for biomarker in list_biomarkers()
        for word in TokenizedText(f"{biomarker.name} {biomarker.short_name}").words
        if len(word) >= MIN_MARKER_WORD_LENGTH
    )


@cache
def _load_topics() -> dict[str, Topic]:
    listed_topics = {
        word: Topic(topic)
        for topic, groups in load_yaml("gate_topics.yaml").items()
        for words in groups.values()
        for word in words.split()
    }
    return dict.fromkeys(list_marker_words(), Topic.LAB) | listed_topics
