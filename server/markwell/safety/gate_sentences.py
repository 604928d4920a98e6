"""Divides a text into sentences, each with its pattern matches and the topics that it mentions."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from functools import cached_property

from markwell.safety.gate_topics import LIFESTYLE_TOPICS, Topic, get_topic
from markwell.safety.patterns import Match
from markwell.safety.tokens import SENTENCE_END, TokenizedText

_SUBSTANCE_CONCEPTS = frozenset({"hormone", "nutrient", "bottled_nutrient"})
# "With breakfast" says when, and "iron" may be the product, so neither shows what a text is about.
_NON_TOPIC_CONCEPTS = _SUBSTANCE_CONCEPTS | {"circumstance", "culinary_herb"}
_PHRASE_TOPICS = {"food_phrase": Topic.FOOD, "habit_phrase": Topic.HABIT, "lab_phrase": Topic.LAB}


@dataclass
class Sentence:
    token_indexes: list[int] = field(default_factory=list)
    matches: list[Match] = field(default_factory=list)
    # Keyed by token index.
    topics: dict[int, Topic] = field(default_factory=dict)

    @cached_property
    def substance_indexes(self) -> set[int]:
        """The token indexes at which a hormone or nutrient starts."""
        return {match.start for match in self.matches if match.concept in _SUBSTANCE_CONCEPTS}

    @cached_property
    def first_lifestyle_index(self) -> int | None:
        """The token index of the first food or habit word."""
        indexes = (index for index, topic in self.topics.items() if topic in LIFESTYLE_TOPICS)
        return next(indexes, None)

    def get_covered_indexes(self, concept: str | None) -> set[int]:
        """Return the token indexes inside the matches of `concept`."""
        return {
            index
            for match in self.matches
            if match.concept == concept
            for index in range(match.start, match.end)
        }

    def has_topic(self, topics: Collection[Topic]) -> bool:
        return any(topic in topics for topic in self.topics.values())


def split_sentences(text: TokenizedText, matches: Sequence[Match]) -> list[Sentence]:
    """Return the sentences that contain a word. A match belongs to the sentence of its start."""
    sentences: dict[int, Sentence] = defaultdict(Sentence)
    sentence_index = 0
    topics = _assign_topics(text, matches)
    for index, (word, topic) in enumerate(zip(text.words, topics, strict=True)):
        if word == SENTENCE_END:
            sentence_index += 1
            continue
        sentence = sentences[sentence_index]
        sentence.token_indexes.append(index)
        if topic:
            sentence.topics[index] = topic
    for match in matches:
        sentences[text.get_sentence_index(match.start)].matches.append(match)
    return list(sentences.values())


def _assign_topics(text: TokenizedText, matches: Sequence[Match]) -> list[Topic | None]:
    """Return each word's topic. A phrase overrides the topics of its single words."""
    topics = list(map(get_topic, text.words))
    for match in matches:
        if match.concept in _NON_TOPIC_CONCEPTS:
            topics[match.start : match.end] = [None] * (match.end - match.start)
    for match in matches:
        if match.concept in _PHRASE_TOPICS:
            topics[match.end - 1] = _PHRASE_TOPICS[match.concept]
    return topics
