"""Finds advice to take, stop or change something that is not recognized as an everyday thing."""

from collections.abc import Iterator, Sequence
from enum import Enum, auto
from itertools import dropwhile, takewhile

from markwell.safety.gate_data import load_term_words
from markwell.safety.gate_sentences import Sentence
from markwell.safety.gate_topics import LIFESTYLE_TOPICS, get_topic
from markwell.safety.hold_reasons import HoldReason
from markwell.safety.patterns import Match
from markwell.safety.tokens import NUMBER, SENTENCE_END, TokenizedText

MAX_OBJECT_LENGTH = 8
MAX_AUXILIARY_COUNT = 6


class ObjectKind(Enum):
    EVERYDAY = auto()  # "skip dessert"
    REFERENCE = auto()  # "skip it", "skip the morning one", "go up to 50"
    OTHER = auto()  # "skip the boot", or no object


class Evidence(Enum):
    """What the text must contain for an action to be released."""

    UNOBTAINABLE = auto()
    LIFESTYLE_BEFORE = auto()  # A food or habit before the verb, at most one sentence earlier.
    LIFESTYLE_NEARBY = auto()  # A food or habit in this sentence or a neighbouring one.
    LIFESTYLE_ANYWHERE = auto()
    NOT_REQUIRED = auto()


# The more typical of medication a verb is, the more evidence it needs.
# Concept: the evidence for a REFERENCE object, and the evidence for an OTHER object.
_REQUIRED_EVIDENCE = {
    "administering_action": (Evidence.UNOBTAINABLE, Evidence.LIFESTYLE_BEFORE),
    "changing_action": (Evidence.LIFESTYLE_BEFORE, Evidence.LIFESTYLE_NEARBY),
    "adjusting_action": (Evidence.LIFESTYLE_NEARBY, Evidence.LIFESTYLE_ANYWHERE),
    "generic_action": (Evidence.LIFESTYLE_ANYWHERE, Evidence.NOT_REQUIRED),
}


def find_unexplained_actions(text: TokenizedText, sentences: Sequence[Sentence]) -> Iterator[Match]:
    has_lifestyle_topic = any(sentence.has_topic(LIFESTYLE_TOPICS) for sentence in sentences)
    for sentence_index, sentence in enumerate(sentences):
        neighbours = sentences[max(sentence_index - 1, 0) : sentence_index + 2]
        for action in sentence.matches:
            if action.concept not in _REQUIRED_EVIDENCE or not _is_advice(text, action.start):
                continue
            object_words = _read_object(text, action.end)
            end = action.end + len(object_words)
            has_topic_phrase = any(index in sentence.topics for index in range(action.end, end))
            evidence = _get_required_evidence(
                action, _classify_object(object_words, has_topic_phrase)
            )
            if not _has_evidence(evidence, action, neighbours, has_lifestyle_topic):
                yield Match(HoldReason.TREATMENT_CHANGE, action.start, end)


def _get_required_evidence(action: Match, object_kind: ObjectKind) -> Evidence:
    reference_evidence, other_evidence = _REQUIRED_EVIDENCE[action.concept]
    if object_kind is ObjectKind.EVERYDAY:
        return Evidence.NOT_REQUIRED
    return other_evidence if object_kind is ObjectKind.OTHER else reference_evidence


def _has_evidence(
    evidence: Evidence, action: Match, neighbours: Sequence[Sentence], has_lifestyle_topic: bool
) -> bool:
    lifestyle_indexes = (
        index
        for sentence in neighbours
        for index, topic in sentence.topics.items()
        if topic in LIFESTYLE_TOPICS
    )
    match evidence:
        case Evidence.UNOBTAINABLE:
            return False
        case Evidence.LIFESTYLE_BEFORE:
            return any(index < action.start for index in lifestyle_indexes)
        case Evidence.LIFESTYLE_NEARBY:
            return next(lifestyle_indexes, None) is not None
        case Evidence.LIFESTYLE_ANYWHERE:
            return has_lifestyle_topic
        case Evidence.NOT_REQUIRED:
            return True


def _is_advice(text: TokenizedText, verb_index: int) -> bool:
    """Return False for a noun ("a drop") and for a verb with another subject ("fibre can cut")."""
    preceding_words = text.words[max(verb_index - MAX_AUXILIARY_COUNT, 0) : verb_index]
    subject_words = dropwhile(load_term_words("auxiliary").__contains__, reversed(preceding_words))
    return next(subject_words, SENTENCE_END) in load_term_words("advice_marker")


def _read_object(text: TokenizedText, start: int) -> list[str]:
    """Return the words from `start` to the end of the noun phrase, particles included."""
    words = text.words[start : start + MAX_OBJECT_LENGTH]
    particles = list(takewhile(load_term_words("particle").__contains__, words))
    boundaries = load_term_words("object_boundary")
    return particles + list(takewhile(lambda word: word not in boundaries, words[len(particles) :]))


def _classify_object(words: Sequence[str], has_topic_phrase: bool) -> ObjectKind:
    noun_phrase = list(dropwhile(load_term_words("particle").__contains__, words))
    if not noun_phrase:
        return ObjectKind.OTHER
    if (
        noun_phrase[0] in load_term_words("object_pronoun")
        or noun_phrase[-1] in load_term_words("reference")
        or load_term_words("demonstrative").issuperset(noun_phrase)
    ):
        return ObjectKind.REFERENCE
    if has_topic_phrase or any(map(get_topic, noun_phrase)):
        return ObjectKind.EVERYDAY
    return ObjectKind.REFERENCE if noun_phrase[-1] == NUMBER else ObjectKind.OTHER
