"""Holds an amount as a dose, unless it is a food's content, a dietary target or alcohol."""

from collections.abc import Iterator, Sequence

from markwell.safety.gate_data import load_term_words
from markwell.safety.gate_sentences import Sentence
from markwell.safety.gate_topics import Topic
from markwell.safety.hold_reasons import HoldReason
from markwell.safety.patterns import Match
from markwell.safety.tokens import TokenizedText


def find_doses(text: TokenizedText, sentences: Sequence[Sentence]) -> Iterator[Match]:
    for sentence in sentences:
        concepts = {match.concept for match in sentence.matches}
        dose_concepts = set() if "alcohol" in concepts else {"unit_count"}
        if "dietary_reference" not in concepts and not _has_dietary_amounts(text, sentence):
            dose_concepts.add("amount")
        for match in sentence.matches:
            if match.concept in dose_concepts:
                yield Match(HoldReason.DOSE, match.start, match.end)


def _has_dietary_amounts(text: TokenizedText, sentence: Sentence) -> bool:
    """Return whether the sentence names a food and attributes every amount to the diet."""
    dietary_indexes = sentence.get_covered_indexes("dietary_amount")
    return sentence.has_topic({Topic.FOOD}) and all(
        not dietary_indexes.isdisjoint(range(match.start, match.end))
        or _has_food_label(text, sentence, match)
        for match in sentence.matches
        if match.concept == "amount"
    )


def _has_food_label(text: TokenizedText, sentence: Sentence, amount: Match) -> bool:
    """Return True for "Lentils: about 6 mg", and False for "Breakfast: 6 mg"."""
    index = amount.start - 1
    while index >= 0 and text.words[index] in load_term_words("label_filler"):
        index -= 1
    is_food = sentence.topics.get(index) is Topic.FOOD
    return is_food and text.words[index] not in load_term_words("mealtime")
