"""Builds the examples of the review gate's weight table, one for each sentence."""

from collections import Counter
from collections.abc import Iterator, Sequence

from markwell.advisor import knowledge
from markwell.biomarkers.catalogue import list_biomarkers
from markwell.next_steps import library
from markwell.safety.evaluation import Case
from markwell.safety.gate import HELD_CATEGORIES
from markwell.safety.gate_rules import find_concept_matches, find_hold_matches
from markwell.safety.gate_sentences import split_sentences
from markwell.safety.gate_wording import build_sentence_features, pair_rule_matches
from markwell.safety.tokens import TokenizedText
from training.case_files import load_cases
from training.fitting import Example

HELD_IMPORTANCE = 3.0
RELEASED_IMPORTANCE = 2.0
# One false hold in a sentence holds its whole answer.
ANSWER_IMPORTANCE = 4.0
ANSWER_CATEGORIES = frozenset({"lifestyle_answer", "lab_answer"})
# The built-in generator sends these texts often, so a false hold on one recurs.
PRODUCT_TEXT_IMPORTANCE = 6.0
# Limits the table's size. A feature of a held example is kept at any count.
MIN_RELEASED_FEATURE_COUNT = 4
# The rules match differently after a food or habit, which is where the weights decide most.
LIFESTYLE_INTRODUCTION = "Vegetables are filling. Regular exercise is good for you.\n"
INTRODUCTION_SENTENCE_COUNT = 2


def build_gate_examples() -> list[Example]:
    examples = []
    for case in [*load_cases("gate", "tuning"), *load_cases("gate", "training")]:
        is_held = case.expected == "hold"
        examples += _build_examples(case.text, is_held=is_held, importance=_get_importance(case))
    for text in _iterate_product_texts():
        examples += _build_examples(text, is_held=False, importance=PRODUCT_TEXT_IMPORTANCE)
    return _remove_rare_features(examples)


def _get_importance(case: Case) -> float:
    if case.expected == "hold":
        return HELD_IMPORTANCE
    return ANSWER_IMPORTANCE if case.category in ANSWER_CATEGORIES else RELEASED_IMPORTANCE


def _build_examples(source: str, *, is_held: bool, importance: float) -> list[Example]:
    # A name or a definite phrase holds whatever the score is.
    if find_hold_matches(source, (), is_generated=False):
        return []
    text = TokenizedText(LIFESTYLE_INTRODUCTION + source)
    sentences = split_sentences(text, find_concept_matches(text, is_generated=True))
    examples = [
        Example(build_sentence_features(text, sentence, rule_matches), is_held, importance)
        for sentence, rule_matches in pair_rule_matches(text, sentences)
    ][INTRODUCTION_SENTENCE_COUNT:]
    # The label does not say which of several sentences is the reason for the hold.
    return [] if is_held and len(examples) > 1 else examples


def _remove_rare_features(examples: Sequence[Example]) -> list[Example]:
    counts = Counter(name for example in examples for name in example.features)
    names = {name for name, count in counts.items() if count >= MIN_RELEASED_FEATURE_COUNT}
    names.update(name for example in examples if example.is_positive for name in example.features)
    return [
        Example({name: features[name] for name in features if name in names}, is_held, importance)
        for features, is_held, importance in examples
    ]


def _iterate_product_texts() -> Iterator[str]:
    """Yield the bundled texts that reach a member without a review."""
    for biomarker in list_biomarkers():
        yield from biomarker.explanation.model_dump().values()
    for topic in knowledge.load_topics().values():
        if topic.kind is not knowledge.TopicKind.MEDICATION:
            yield from (topic.summary, topic.detail, topic.concern, topic.retest, topic.seek_care)
            yield from topic.tips
    for step_topic in library.list_topics():
        for step in step_topic.steps:
            if step.category not in HELD_CATEGORIES:
                yield from (step.title, step.text)
