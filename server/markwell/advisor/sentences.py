"""Splits a message into sentences, and a double question into its halves."""

import re
from dataclasses import dataclass

from markwell.advisor.phrases import Phrase, tokenize
from markwell.advisor.vocabulary import load_vocabulary

_OPENER = (
    r"(?:wh(?:at|y|en|ich|o|ere)|how|should|can|could|would|will|is|are|do|does|am)(?:['’]?s)?\b"
)
_SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?])\s+|\n+")
_QUESTION_START = re.compile(
    rf"(?:^\W*|[,;:] |\s- |\b(?:so|but) ){_OPENER}"
    r"|\b(?:wondering|to know|tell me|any (?:advice|idea|tip|thought)s?)\b",
    re.IGNORECASE,
)
_QUESTION_BOUNDARY = re.compile(
    rf"(?:\?\s+(?:and,? )?(?:also,? )?|,? (?:and also|and|also),? (?={_OPENER}))", re.IGNORECASE
)
# These would break a phrase such as "feel low".
_INTENSIFIER = re.compile(r"\b(?:really|very|quite|pretty|super|kinda|extremely) ", re.IGNORECASE)


@dataclass(frozen=True)
class Sentence:
    # Spelling-corrected.
    tokens: Phrase
    is_question: bool
    # The tokens before this index lead up to the question, as "I work nights," does.
    question_index: int


def split_sentences(text: str) -> list[Sentence]:
    return list(map(_build_sentence, _SENTENCE_BOUNDARY.split(text)))


def is_question(text: str) -> bool:
    return "?" in text or _QUESTION_START.search(text) is not None


def split_double_question(text: str) -> tuple[str, str] | None:
    """Return the halves of "How is my TSH and do I need to fast?", or None for other text."""
    halves = _QUESTION_BOUNDARY.split(text.strip(), maxsplit=1)
    return (halves[0], halves[1]) if len(halves) == 2 else None


def _build_sentence(text: str) -> Sentence:
    text = _INTENSIFIER.sub("", text)
    tokens = tuple(map(load_vocabulary().corrector.correct_word, tokenize(text)))
    question_start = _QUESTION_START.search(text)
    lead_in = text[: question_start.start()] if question_start else ""
    return Sentence(tokens, is_question(text), len(tokenize(lead_in)))
