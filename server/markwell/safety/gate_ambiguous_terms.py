"""Holds a term that can denote a product, unless its own sentence shows another sense."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from markwell.safety.gate_sentences import Sentence
from markwell.safety.gate_topics import Topic
from markwell.safety.hold_reasons import HoldReason
from markwell.safety.patterns import Match


@dataclass(frozen=True)
class TermRule:
    """The hold reason of a concept, and the evidence that releases a match of it."""

    reason: HoldReason
    # A concept whose match overlaps the term.
    overlapping_concept: str | None = None
    # A concept, or a topic of another word, anywhere in the term's sentence.
    sentence_concept: str | None = None
    sentence_topics: tuple[Topic, ...] = ()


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
        sentence_topics=(Topic.LAB, Topic.PHYSIOLOGY, Topic.FOOD, Topic.HABIT),
    ),
    "recommended_nutrient": TermRule(
        HoldReason.SUPPLEMENT,
        overlapping_concept="measured_substance",
        sentence_topics=(Topic.FOOD,),
    ),
    "bottled_nutrient": TermRule(HoldReason.SUPPLEMENT, sentence_concept="natural_source"),
    "culinary_herb": TermRule(HoldReason.SUPPLEMENT, sentence_topics=(Topic.FOOD,)),
}


def find_ambiguous_terms(sentences: Sequence[Sentence]) -> Iterator[Match]:
    for sentence in sentences:
        concepts = {match.concept for match in sentence.matches}
        for concept in sorted(concepts & _RULES.keys()):
            rule = _RULES[concept]
            if rule.sentence_concept in concepts or sentence.has_topic(rule.sentence_topics):
                continue
            yield from _find_uncovered_terms(sentence, concept, rule)


def _find_uncovered_terms(sentence: Sentence, concept: str, rule: TermRule) -> Iterator[Match]:
    covered_indexes = {
        index
        for match in sentence.matches
        if match.concept == rule.overlapping_concept
        for index in range(match.start, match.end)
    }
    for match in sentence.matches:
        if match.concept == concept and covered_indexes.isdisjoint(range(match.start, match.end)):
            yield Match(rule.reason, match.start, match.end)
