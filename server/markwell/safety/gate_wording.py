"""Holds a sentence that reads like treatment advice, although it names no product."""

from collections import defaultdict
from collections.abc import Iterator, Sequence

from markwell.safety.gate_actions import find_unexplained_actions
from markwell.safety.gate_cues import find_accumulated_cues
from markwell.safety.gate_data import load_term_words
from markwell.safety.gate_sentences import Sentence
from markwell.safety.gate_topics import is_lifestyle_answer
from markwell.safety.hold_reasons import HoldReason
from markwell.safety.patterns import Match
from markwell.safety.tokens import SENTENCE_END, TokenizedText
from markwell.safety.weights import Features, compute_log_odds, list_phrases, scale_group

TABLE_NAME = "gate"
# A pronoun in the first sentence refers to something that the text does not show. In a later one
# it usually refers to a marker or a habit, so a hold needs more evidence.
FIRST_SENTENCE_THRESHOLD = -0.5
LATER_SENTENCE_THRESHOLD = 0.5
# In a lifestyle answer, a sentence with a rule match is released as coaching below this log-odds.
COACHING_THRESHOLD = -1.0
RULE_FEATURE_VALUE = 0.5
# "Stop", "stopping" and "stopped" share a weight.
VERB_STEM_LENGTH = 4


def find_treatment_wording(text: TokenizedText, sentences: Sequence[Sentence]) -> Iterator[Match]:
    """Yield a sentence's action and cue matches, or the whole sentence if only its score holds."""
    allows_coaching = is_lifestyle_answer(text)
    for index, (sentence, rule_matches) in enumerate(pair_rule_matches(text, sentences)):
        score = compute_log_odds(TABLE_NAME, build_sentence_features(text, sentence, rule_matches))
        if rule_matches and not (allows_coaching and _is_coaching(sentence, rule_matches, score)):
            yield from rule_matches
        elif score >= (LATER_SENTENCE_THRESHOLD if index else FIRST_SENTENCE_THRESHOLD):
            start, last = sentence.token_indexes[0], sentence.token_indexes[-1]
            yield Match(HoldReason.MEDICATION_WORDING, start, last + 1)


def pair_rule_matches(
    text: TokenizedText, sentences: Sequence[Sentence]
) -> Iterator[tuple[Sentence, list[Match]]]:
    """Yield each sentence with the unexplained actions and accumulated cues that start in it."""
    matches_by_sentence: dict[int, list[Match]] = defaultdict(list)
    for match in [*find_unexplained_actions(text, sentences), *find_accumulated_cues(sentences)]:
        matches_by_sentence[text.get_sentence_index(match.start)].append(match)
    for sentence in sentences:
        yield sentence, matches_by_sentence[text.get_sentence_index(sentence.token_indexes[0])]


def build_sentence_features(
    text: TokenizedText, sentence: Sentence, rule_matches: Sequence[Match]
) -> Features:
    """Return the phrases as written and with topics for words, the concepts and the rules."""
    words = [text.words[index] for index in sentence.token_indexes]
    generalized_words = [
        sentence.topics[index].upper() if index in sentence.topics else text.words[index]
        for index in sentence.token_indexes
    ]
    phrases = list_phrases([*words, SENTENCE_END])
    phrases |= list_phrases([*generalized_words, SENTENCE_END])
    verb_stems = {
        text.words[match.start][:VERB_STEM_LENGTH]
        for match in rule_matches
        if match.concept == HoldReason.TREATMENT_CHANGE
    }
    rule_names = verb_stems | _list_rule_concepts(sentence, rule_matches)
    return {
        **scale_group(phrases),
        **scale_group({f"@{match.concept}" for match in sentence.matches}),
        **{f"!{name}": RULE_FEATURE_VALUE for name in rule_names},
    }


def _is_coaching(sentence: Sentence, rule_matches: Sequence[Match], score: float) -> bool:
    concepts = _list_rule_concepts(sentence, rule_matches)
    return score < COACHING_THRESHOLD and concepts.isdisjoint(load_term_words("never_coaching"))


def _list_rule_concepts(sentence: Sentence, rule_matches: Sequence[Match]) -> set[str]:
    """Return the concepts of `sentence` that start where one of `rule_matches` starts."""
    starts = {match.start for match in rule_matches}
    return {match.concept for match in sentence.matches if match.start in starts}
