"""Holds a term that can denote a product, unless its own sentence shows another sense."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from markwell.safety.gate_data import load_term_words
from markwell.safety.gate_sentences import Sentence
from markwell.safety.gate_topics import Topic
from markwell.safety.hold_reasons import HoldReason
from markwell.safety.patterns import Match
from markwell.safety.tokens import TokenizedText


@dataclass(frozen=True)
class TermRule:
    """The hold reason of a concept, and the evidence that releases a match of it."""

    reason: HoldReason
    # A concept whose match overlaps the term.
    overlapping_concept: str | None = None
    # A concept, or a topic of another word, anywhere in the term's sentence.
    sentence_concept: str | None = None
    sentence_topics: tuple[Topic, ...] = ()
    # The match is a clause, so after a conjunction the topics before it belong to another clause.
    is_clause: bool = False


_RULES = {
    "treatment_noun": TermRule(HoldReason.MEDICATION, overlapping_concept="everyday_sense"),
    "substitute_noun": TermRule(
        HoldReason.MEDICATION,
        overlapping_concept="everyday_sense",
        sentence_topics=(Topic.LAB, Topic.FOOD, Topic.HABIT),
    ),
    "hormone": TermRule(
        HoldReason.MEDICATION, overlapping_concept="own_hormone", sentence_concept="marker_list"
    ),
    "recommended_hormone": TermRule(
        HoldReason.MEDICATION, overlapping_concept="measured_substance"
    ),
    "nutrient": TermRule(
        HoldReason.SUPPLEMENT,
        overlapping_concept="measured_substance",
        sentence_concept="marker_list",
        sentence_topics=(Topic.LAB, Topic.PHYSIOLOGY, Topic.FOOD, Topic.HABIT),
    ),
    "recommended_nutrient": TermRule(
        HoldReason.SUPPLEMENT,
        overlapping_concept="measured_substance",
        sentence_topics=(Topic.FOOD,),
        is_clause=True,
    ),
    "bottled_nutrient": TermRule(HoldReason.SUPPLEMENT, sentence_concept="natural_source"),
    "culinary_herb": TermRule(HoldReason.SUPPLEMENT, sentence_topics=(Topic.FOOD,)),
}


def find_ambiguous_terms(text: TokenizedText, sentences: Sequence[Sentence]) -> Iterator[Match]:
    for sentence in sentences:
        concepts = {match.concept for match in sentence.matches}
        for concept in sorted(concepts & _RULES.keys()):
            rule = _RULES[concept]
            if rule.sentence_concept not in concepts:
                yield from _find_unexplained_terms(text, sentence, concept, rule)


def _find_unexplained_terms(
    text: TokenizedText, sentence: Sentence, concept: str, rule: TermRule
) -> Iterator[Match]:
    covered_indexes = sentence.get_covered_indexes(rule.overlapping_concept)
    last_topic_index = max(
        (index for index, topic in sentence.topics.items() if topic in rule.sentence_topics),
        default=-1,
    )
    for match in sentence.matches:
        if match.concept != concept or covered_indexes.intersection(range(match.start, match.end)):
            continue
        scope_start = match.start if rule.is_clause and _follows_conjunction(text, match) else 0
        if last_topic_index < scope_start:
            yield Match(rule.reason, match.start, match.end)


def _follows_conjunction(text: TokenizedText, match: Match) -> bool:
    return match.start > 0 and text.words[match.start - 1] in load_term_words("conjunction")
