"""Recognizes coaching in a lifestyle answer, where "it" and "start" usually refer to a habit."""

from collections.abc import Sequence

from markwell.safety.gate_sentences import Sentence
from markwell.safety.gate_topics import LIFESTYLE_TOPICS, get_topic
from markwell.safety.gate_wording import score_wording
from markwell.safety.tokens import SENTENCE_END, TokenizedText

MIN_SENTENCE_COUNT = 3
MIN_LIFESTYLE_WORD_COUNT = 2
# A sentence is coaching only if the log-odds of its wording are below this value.
COACHING_THRESHOLD = 0.0


def is_lifestyle_answer(text: TokenizedText) -> bool:
    """Return whether `text` has several sentences and names different foods or habits."""
    sentence_indexes = {
        text.get_sentence_index(index)
        for index, word in enumerate(text.words)
        if word != SENTENCE_END
    }
    word_count = sum(get_topic(word) in LIFESTYLE_TOPICS for word in set(text.words))
    return len(sentence_indexes) >= MIN_SENTENCE_COUNT and word_count >= MIN_LIFESTYLE_WORD_COUNT


def mark_coaching_sentences(text: TokenizedText, sentences: Sequence[Sentence]) -> None:
    if is_lifestyle_answer(text):
        for sentence in sentences:
            sentence.is_coaching = score_wording(text, sentence) < COACHING_THRESHOLD
