import re

import pytest

from markwell.biomarkers.catalogue import list_biomarkers
from markwell.safety.gate import classify_output

MAX_READING_GRADE = 10
MAX_MEAN_READING_GRADE = 8
MAX_SENTENCE_WORD_COUNT = 28

ADVICE_WORDS = re.compile(
    r"\b(should|must|recommend\w*|tak(e|ing)(?! part)|treat\w*|therap\w+|medic(ine|ation)s?|drugs?"
    r"|pills?|supplement\w*|dos(e|es|age)|prescri\w+|inject\w+)\b",
    re.IGNORECASE,
)

for_each_biomarker = pytest.mark.parametrize(
    "biomarker", list_biomarkers(), ids=lambda biomarker: biomarker.code
)


def list_texts(biomarker):
    return list(biomarker.explanation.model_dump().values())


def split_sentences(biomarker):
    return re.split(r"(?<=\.)\s+", " ".join(list_texts(biomarker)))


def count_syllables(word):
    without_silent_ending = re.sub(r"(?<=[^laeiouy])(es|ed|e)$", "", word.lower())
    return max(1, len(re.findall(r"[aeiouy]+", without_silent_ending)))


def compute_reading_grade(biomarker):
    """Return the Flesch-Kincaid grade of the marker's four texts."""
    sentences = split_sentences(biomarker)
    words = re.findall(r"[\w']+", " ".join(sentences))
    syllable_count = sum(map(count_syllables, words))
    return 0.39 * len(words) / len(sentences) + 11.8 * syllable_count / len(words) - 15.59


def test_mean_reading_grade_is_eighth_grade_or_lower():
    grades = [compute_reading_grade(biomarker) for biomarker in list_biomarkers()]
    assert sum(grades) / len(grades) <= MAX_MEAN_READING_GRADE


def test_no_text_is_shared_between_markers():
    texts = [text for biomarker in list_biomarkers() for text in list_texts(biomarker)]
    assert sorted(texts) == sorted(set(texts))


@for_each_biomarker
def test_reading_grade_is_within_the_limit(biomarker):
    assert compute_reading_grade(biomarker) <= MAX_READING_GRADE


@for_each_biomarker
def test_sentences_are_short(biomarker):
    word_counts = [len(sentence.split()) for sentence in split_sentences(biomarker)]
    assert max(word_counts) <= MAX_SENTENCE_WORD_COUNT


@for_each_biomarker
def test_texts_contain_no_advice_words(biomarker):
    assert [text for text in list_texts(biomarker) if ADVICE_WORDS.search(text)] == []


@for_each_biomarker
def test_texts_pass_the_review_gate(biomarker):
    assert [text for text in list_texts(biomarker) if classify_output(text).is_held] == []
