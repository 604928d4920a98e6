"""Finds advice to take, stop or change something that is not recognized as an everyday thing."""

from collections.abc import Iterator, Sequence
from enum import IntEnum, auto
from itertools import dropwhile, pairwise, takewhile

from markwell.safety.gate_data import load_term_words
from markwell.safety.gate_sentences import Sentence
from markwell.safety.gate_topics import LIFESTYLE_TOPICS, Topic, get_topic
from markwell.safety.hold_reasons import HoldReason
from markwell.safety.patterns import Match
from markwell.safety.tokens import NUMBER, SENTENCE_END, TokenizedText

MAX_OBJECT_LENGTH = 8
MAX_CLAUSE_LENGTH = 20
MAX_AUXILIARY_COUNT = 6


class LifestyleContext(IntEnum):
    """Where the text mentions a food or a habit that an action can be about, weakest first."""

    NONE = auto()
    NEARBY = auto()  # In the verb's sentence or the previous one.
    CLAUSE = auto()  # In the verb's clause, after the verb.
    ANTECEDENT = auto()  # In the verb's sentence, before the verb.
    UNOBTAINABLE = auto()


# The more typical of medication a verb is, the closer the context it needs to be released.
# Concept: the context if the object is a reference or a number, and if it is missing or unlisted.
_REQUIRED_CONTEXT = {
    "administering_action": (LifestyleContext.UNOBTAINABLE, LifestyleContext.CLAUSE),
    "changing_action": (LifestyleContext.ANTECEDENT, LifestyleContext.CLAUSE),
    "adjusting_action": (LifestyleContext.ANTECEDENT, LifestyleContext.NEARBY),
    "handling_action": (LifestyleContext.CLAUSE, LifestyleContext.NONE),
    "generic_action": (LifestyleContext.NEARBY, LifestyleContext.NONE),
}
# With a hormone or nutrient as their object these hold: "skip the rapid insulin".
_PRODUCT_ACTIONS = frozenset({"administering_action", "changing_action"})
_GERUND_ENDINGS = ("ing", "ando", "iendo")


def find_unexplained_actions(text: TokenizedText, sentences: Sequence[Sentence]) -> Iterator[Match]:
    for previous_sentence, sentence in pairwise([Sentence(), *sentences]):
        for action in sentence.matches:
            if action.concept not in _REQUIRED_CONTEXT:
                continue
            end = action.end + len(_read_object(text, action.end))
            required_context = _get_required_context(text, sentence, action, end)
            if _classify_context(text, action, sentence, previous_sentence) < required_context:
                yield Match(HoldReason.TREATMENT_CHANGE, action.start, end)


def _classify_context(
    text: TokenizedText, action: Match, sentence: Sentence, previous_sentence: Sentence
) -> LifestyleContext:
    first_index = sentence.first_lifestyle_index
    if first_index is None:
        return (
            LifestyleContext.NONE
            if previous_sentence.first_lifestyle_index is None
            else LifestyleContext.NEARBY
        )
    if first_index < action.start:
        return LifestyleContext.ANTECEDENT
    is_in_clause = first_index - action.end <= MAX_CLAUSE_LENGTH and load_term_words(
        "clause_boundary"
    ).isdisjoint(text.words[action.end : first_index])
    return LifestyleContext.CLAUSE if is_in_clause else LifestyleContext.NEARBY


def _get_required_context(
    text: TokenizedText, sentence: Sentence, action: Match, object_end: int
) -> LifestyleContext:
    if not _is_advice(text, action.start):
        return LifestyleContext.NONE
    reference_context, other_context = _REQUIRED_CONTEXT[action.concept]
    object_indexes = range(action.end, object_end)
    object_words = text.words[action.end : object_end]
    noun_phrase = list(dropwhile(load_term_words("particle").__contains__, object_words))
    if _is_reference(noun_phrase):
        return reference_context
    has_substance = not sentence.substance_indexes.isdisjoint(object_indexes)
    if has_substance and action.concept in _PRODUCT_ACTIONS:
        return LifestyleContext.UNOBTAINABLE
    has_lifestyle_phrase = any(
        sentence.topics.get(index) in LIFESTYLE_TOPICS for index in object_indexes
    )
    if has_lifestyle_phrase or _has_recognized_noun(noun_phrase) or _is_activity(noun_phrase):
        return LifestyleContext.NONE
    return reference_context if noun_phrase[-1:] == [NUMBER] else other_context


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


def _is_reference(noun_phrase: Sequence[str]) -> bool:
    """Return whether the object stands for something else: "it", "the morning one", "these"."""
    return bool(noun_phrase) and (
        noun_phrase[0] in load_term_words("object_pronoun")
        or noun_phrase[-1] in load_term_words("reference")
        or load_term_words("demonstrative").issuperset(noun_phrase)
    )


def _has_recognized_noun(noun_phrase: Sequence[str]) -> bool:
    """A physiology word counts only as the head, because "the lowest step" can be a dose."""
    topics = list(map(get_topic, noun_phrase))
    return any(topics[-1:]) or any(topic not in (None, Topic.PHYSIOLOGY) for topic in topics)


def _is_activity(noun_phrase: Sequence[str]) -> bool:
    """Return True for "stop working", and False for "stop wearing", which needs its own object."""
    first_word = noun_phrase[0] if noun_phrase else ""
    return first_word.endswith(_GERUND_ENDINGS) and first_word not in load_term_words(
        "product_gerund"
    )
