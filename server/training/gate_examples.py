"""Builds the examples of the review gate's weight table, one for each sentence."""

from collections.abc import Iterator

from markwell.advisor import knowledge
from markwell.biomarkers.catalogue import list_biomarkers
from markwell.next_steps import library
from markwell.safety.gate import HELD_CATEGORIES
from markwell.safety.gate_rules import find_concept_matches, find_hold_matches
from markwell.safety.gate_sentences import split_sentences
from markwell.safety.gate_wording import build_sentence_features
from markwell.safety.tokens import TokenizedText
from training.case_files import load_cases
from training.fitting import Example

# The built-in generator sends these texts often, so a false hold on one recurs.
PRODUCT_TEXT_IMPORTANCE = 3.0


def build_gate_examples() -> list[Example]:
    examples = []
    for case in [*load_cases("gate", "tuning"), *load_cases("gate", "training")]:
        examples += _build_examples(case.text, is_held=case.expected == "hold")
    for text in _iterate_product_texts():
        examples += _build_examples(text, is_held=False, importance=PRODUCT_TEXT_IMPORTANCE)
    return examples


def _build_examples(source: str, *, is_held: bool, importance: float = 1.0) -> list[Example]:
    # A name or a definite phrase holds first, so the table never scores such a text.
    if find_hold_matches(source, (), is_generated=False):
        return []
    text = TokenizedText(source)
    sentences = split_sentences(text, find_concept_matches(text, is_generated=True))
    # The label does not say which of several sentences is the reason for the hold.
    if is_held and len(sentences) > 1:
        return []
    return [
        Example(build_sentence_features(text, sentence), is_held, importance)
        for sentence in sentences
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
