"""The keywords that questions are matched against, indexed once per process."""

from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum
from functools import cache

from markwell.advisor.knowledge import Entry, Topic, load_topics, read_data_file
from markwell.advisor.phrases import KeywordIndex, Phrase, SpellingCorrector, tokenize
from markwell.biomarkers.catalogue import list_biomarkers, list_body_systems

# Shorter aliases, such as "Na" and "K", are report abbreviations that collide with chat text.
MIN_ALIAS_LENGTH = 3


class Intent(StrEnum):
    FORGET = "forget"
    MEMORY = "memory"
    MEDICATION_LIST = "medication_list"
    CAPABILITIES = "capabilities"
    CLINICIAN = "clinician"
    SOURCES = "sources"
    SIMPLIFY = "simplify"
    DOCTOR_VISIT = "doctor_visit"
    DRAW_DATE = "draw_date"
    BORDERLINE = "borderline"
    RETEST = "retest"
    TARGET = "target"
    EFFECT = "effect"
    # Has no phrases: it replaces `CAUSE` and `IMPROVE` when a question has both.
    CAUSE_AND_IMPROVE = "cause_and_improve"
    FOOD = "food"
    IMPROVE = "improve"
    CONCERN = "concern"
    CAUSE = "cause"
    HISTORY = "history"
    BETTER = "better"
    WORSE = "worse"
    CHANGE = "change"
    MORE = "more"
    DEFINE = "define"
    STATUS = "status"
    THANKS = "thanks"
    GREETING = "greeting"


class MarkerGroup(Entry):
    """One marker, a body system, or the markers behind a lay name such as "cholesterol"."""

    label: str
    keywords: tuple[str, ...]
    marker_codes: tuple[str, ...]


Subject = Topic | MarkerGroup


class LanguageFile(Entry):
    intents: dict[Intent, tuple[str, ...]]
    overview_phrases: tuple[str, ...]
    reference_words: tuple[str, ...]
    non_referring_phrases: tuple[str, ...]
    unrelated_phrases: tuple[str, ...]
    filler_words: str
    marker_groups: tuple[MarkerGroup, ...]


@dataclass(frozen=True)
class Vocabulary:
    # None for a phrase in which a keyword has an unrelated meaning.
    subjects: KeywordIndex[Subject | None]
    intents: KeywordIndex[Intent]
    overview: KeywordIndex[None]
    # True for a reference word, and False for a longer phrase in which it refers to nothing.
    references: KeywordIndex[bool]
    filler_words: frozenset[str]
    corrector: SpellingCorrector


@cache
def load_vocabulary() -> Vocabulary:
    language = LanguageFile.model_validate(read_data_file("language"))
    reference_words = frozenset(tokenize(" ".join(language.reference_words)))
    filler_words = frozenset(tokenize(language.filler_words)) | reference_words
    subjects = KeywordIndex(_list_subject_keywords(language, filler_words))
    intents = KeywordIndex(
        (phrase, intent) for intent, phrases in language.intents.items() for phrase in phrases
    )
    overview = KeywordIndex((phrase, None) for phrase in language.overview_phrases)
    references = KeywordIndex(
        (phrase, phrase in language.reference_words)
        for phrase in (*language.reference_words, *language.non_referring_phrases)
    )
    target_words = subjects.words | intents.words | overview.words | filler_words
    prose = " ".join(f"{topic.summary} {' '.join(topic.tips)}" for topic in load_topics().values())
    valid_words = target_words.union(tokenize(prose))
    corrector = SpellingCorrector(target_words, valid_words)
    return Vocabulary(subjects, intents, overview, references, filler_words, corrector)


def list_marker_names() -> Iterator[tuple[str, str]]:
    """Yield (lowercase name, marker code). A later pair overrides an earlier one of that name."""
    for marker in list_biomarkers():
        for name in (*marker.search_terms, *marker.aliases, marker.name):
            if (
                len(name) >= MIN_ALIAS_LENGTH
                and tokenize(name)[0] not in load_vocabulary().filler_words
            ):
                yield name.lower(), marker.code
    for group in LanguageFile.model_validate(read_data_file("language")).marker_groups:
        if len(group.marker_codes) == 1:
            yield from ((keyword, group.marker_codes[0]) for keyword in group.keywords)
    yield from ((marker.short_name.lower(), marker.code) for marker in list_biomarkers())


def _list_subject_keywords(
    language: LanguageFile, filler_words: frozenset[str]
) -> Iterator[tuple[str, Subject | None]]:
    """Yield the advisor's own keywords, then each catalogue name that is still unclaimed."""
    claimed_phrases: set[Phrase] = {(word,) for word in filler_words}
    yield from ((phrase, None) for phrase in language.unrelated_phrases)
    subjects: list[Subject] = [*load_topics().values(), *language.marker_groups]
    for subject in subjects:
        for keyword in subject.keywords:
            claimed_phrases.add(tokenize(keyword))
            yield keyword, subject
    for group in _list_catalogue_groups():
        for keyword in group.keywords:
            phrase = tokenize(keyword)
            is_distinct = len(keyword) >= MIN_ALIAS_LENGTH or keyword == group.label
            if is_distinct and phrase not in claimed_phrases:
                claimed_phrases.add(phrase)
                yield " ".join(phrase), group


def _list_catalogue_groups() -> Iterator[MarkerGroup]:
    biomarkers = list_biomarkers()
    for marker in biomarkers:
        keywords = (marker.short_name, marker.name, *marker.aliases, *marker.search_terms)
        yield MarkerGroup(label=marker.short_name, keywords=keywords, marker_codes=(marker.code,))
    for system in list_body_systems():
        yield MarkerGroup(
            label=system.name.lower(),
            keywords=(system.name, *system.name.split(" and ")),
            marker_codes=tuple(marker.code for marker in biomarkers if marker.system == system),
        )
