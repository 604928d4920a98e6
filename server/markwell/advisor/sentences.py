"""Splits a message into sentences, and a double question into its halves."""

import re
from dataclasses import dataclass

from markwell.advisor.phrases import Phrase, tokenize
from markwell.advisor.vocabulary import load_vocabulary

_OPENER = r"(?:what|why|how|when|which|should|can|could|would|will|is|are|do|does|am)(?:['’]?s)?\b"
_SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?])\s+|\n+")
_QUESTION_CUE = re.compile(
    rf"\?|^\W*{_OPENER}|\b(?:wondering|to know|tell me|any (?:advice|idea|tip|thought)s?)\b",
    re.IGNORECASE,
)
_QUESTION_BOUNDARY = re.compile(
    rf"(?:\?\s+(?:and,? )?(?:also,? )?|,? (?:and also|and|also),? (?={_OPENER}))", re.IGNORECASE
)


@dataclass(frozen=True)
class Sentence:
    # Spelling-corrected.
    tokens: Phrase
    is_question: bool


def split_sentences(text: str) -> list[Sentence]:
    corrector = load_vocabulary().corrector
    return [
        Sentence(tuple(map(corrector.correct_word, tokenize(part))), is_question(part))
        for part in _SENTENCE_BOUNDARY.split(text)
    ]


def is_question(text: str) -> bool:
    return _QUESTION_CUE.search(text) is not None


def split_double_question(text: str) -> tuple[str, str] | None:
    """Return the halves of "How is my TSH and do I need to fast?", or None for other text."""
    halves = _QUESTION_BOUNDARY.split(text.strip(), maxsplit=1)
    return (halves[0], halves[1]) if len(halves) == 2 else None
