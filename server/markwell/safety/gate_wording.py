"""Holds a sentence that reads like the held training cases, although no rule matches it."""

from collections.abc import Iterator, Sequence

from markwell.safety.gate_sentences import Sentence
from markwell.safety.hold_reasons import HoldReason
from markwell.safety.patterns import Match
from markwell.safety.tokens import TokenizedText
from markwell.safety.weights import Features, compute_log_odds, list_phrases, scale_group

TABLE_NAME = "gate"
# A pronoun in the first sentence refers to something that the text does not show. In a later one
# it usually refers to a marker or a habit, so a hold needs more evidence.
FIRST_SENTENCE_THRESHOLD = -0.5
LATER_SENTENCE_THRESHOLD = 1.0


def find_treatment_wording(text: TokenizedText, sentences: Sequence[Sentence]) -> Iterator[Match]:
    for index, sentence in enumerate(sentences):
        threshold = LATER_SENTENCE_THRESHOLD if index else FIRST_SENTENCE_THRESHOLD
        if score_wording(text, sentence) >= threshold:
            start, last = sentence.token_indexes[0], sentence.token_indexes[-1]
            yield Match(HoldReason.MEDICATION_WORDING, start, last + 1)


def score_wording(text: TokenizedText, sentence: Sentence) -> float:
    """Return the log-odds that `sentence` is about a treatment."""
    return compute_log_odds(TABLE_NAME, build_sentence_features(text, sentence))


def build_sentence_features(text: TokenizedText, sentence: Sentence) -> Features:
    """Return the phrases as written, the phrases with topics for words, and the concepts."""
    words = [text.words[index] for index in sentence.token_indexes]
    generalized_words = [
        sentence.topics[index].upper() if index in sentence.topics else text.words[index]
        for index in sentence.token_indexes
    ]
    return {
        **scale_group(list_phrases(words) | list_phrases(generalized_words)),
        **scale_group({f"@{match.concept}" for match in sentence.matches}),
    }
