"""Selects the topics and markers that a message asks about, from those that it mentions."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from markwell.advisor.knowledge import Topic, TopicKind
from markwell.advisor.phrases import KeywordMatch
from markwell.advisor.sentences import Sentence
from markwell.advisor.vocabulary import MarkerGroup, Subject

SubjectMatch = KeywordMatch[Subject | None]

_DENIAL = re.compile(
    r"\b(?:no|not|without|(?:not|dont|havent) (?:feel|feeling|felt|have|had|get|been))"
    r"(?: (?:a|any|really|particularly))?$"
)
_AVERSION = re.compile(
    r"(?:^i quit|\b(?:dont (?:like|eat|drink)|cant have|hate|dislike|allergic to|gave up|without))$"
)
# Having none of these is the complaint, so "no energy" denies nothing.
_DESIRABLE_WORDS = frozenset(
    {
        "energy",
        "libido",
        "sex",
        "concentration",
        "concentrate",
        "immunity",
        "sense",
        "bowel",
        "erection",
        "swallowing",
    }
)


@dataclass(frozen=True)
class Mention:
    subject: Subject
    word_count: int
    is_in_question: bool


def list_mentions(sentence: Sentence, matches: Sequence[SubjectMatch]) -> Iterator[Mention]:
    """Yield `matches`, except denied symptoms, avoided foods and parts of a longer match."""
    for match in matches:
        is_contained = any(_is_part_of(match, other) for other in matches)
        if match.value and not is_contained and not _is_denied(sentence, match):
            yield Mention(match.value, len(match.token_indexes), sentence.is_question)


def select_marker_groups(mentions: Sequence[Mention]) -> tuple[MarkerGroup, ...]:
    groups = (item.subject for item in mentions if isinstance(item.subject, MarkerGroup))
    return tuple(dict.fromkeys(groups))


def rank_topics(
    mentions: Sequence[Mention], is_long_message: bool, mentions_all_results: bool
) -> list[Topic]:
    """Order topics: symptoms first, specific before broad, then by words matched, then by kind."""
    foreground = [mention for mention in mentions if not _is_background(mention)]
    has_symptom = any(_is_symptom(mention.subject) for mention in mentions)
    if has_symptom or (is_long_message and (foreground or mentions_all_results)):
        mentions = foreground
    kinds = list(TopicKind)
    candidates = [(m.subject, m.word_count) for m in mentions if isinstance(m.subject, Topic)]
    candidates.sort(
        key=lambda item: (
            not _is_symptom(item[0]),
            item[0].is_broad,
            # Members lead with their main symptom, so symptoms keep the order of the text.
            0 if _is_symptom(item[0]) else -item[1],
            kinds.index(item[0].kind),
        )
    )
    return list({topic.id: topic for topic, _ in candidates}.values())


def _is_symptom(subject: Subject | None) -> bool:
    return isinstance(subject, Topic) and subject.kind is TopicKind.SYMPTOM


def _is_part_of(match: SubjectMatch, other: SubjectMatch) -> bool:
    """A marker stays named inside a topic, unless that is a symptom, as in "my heart races"."""
    if not isinstance(other.value, Topic) or not match.token_indexes < other.token_indexes:
        return False
    if isinstance(match.value, Topic):
        return not (other.value.is_broad and _is_symptom(match.value))
    return _is_symptom(other.value)


def _is_background(mention: Mention) -> bool:
    """Whether `mention` may only set the scene, as "I run twice a week" does before a question."""
    topic = mention.subject
    is_general = isinstance(topic, Topic) and topic.kind in (TopicKind.GENERAL, TopicKind.APP)
    is_always_relevant = isinstance(topic, Topic) and topic.is_always_relevant
    return is_general and not is_always_relevant and not mention.is_in_question


def _is_denied(sentence: Sentence, match: SubjectMatch) -> bool:
    start = min(match.token_indexes)
    preceding_text = " ".join(sentence.tokens[:start])
    if _is_symptom(match.value):
        return sentence.tokens[start] not in _DESIRABLE_WORDS and bool(
            _DENIAL.search(preceding_text)
        )
    is_food = isinstance(match.value, Topic) and match.value.kind is TopicKind.GENERAL
    return is_food and bool(_AVERSION.search(preceding_text))
