"""Works out what a question is about, and what it wants to know."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace

from markwell.advisor.context import SignalKind, Turn
from markwell.advisor.knowledge import Topic, TopicKind
from markwell.advisor.phrases import KeywordMatch, tokenize
from markwell.advisor.vocabulary import Intent, MarkerGroup, load_vocabulary
from markwell.biomarkers.catalogue import get_biomarker

MAX_ELLIPTICAL_WORDS = 4

_OWN_DATA_OPENER = re.compile(
    r"\b(?:(?:how|what)(?:['’]?s| is| are| has| was) my|(?:am|have) i|how much do i)\b",
    re.IGNORECASE,
)
_OTHER_PERSON = re.compile(
    r"\bmy (?:[\w-]+ (?:years?|months?) old|husband|wife|partner|boyfriend|girlfriend|friend|son"
    r"|daughter|child|kid|toddler|baby|mom|mum|mother|dad|father|brother|sister|dog|cat)"
    r"(?:['’]s| has| is| keeps| gets| feels)\b",
    re.IGNORECASE,
)
_OWN_RISK = re.compile(
    r"\b(?:am i|will i|could i|do i have|my (?:own|risk)|(?:for|affect) me|i am|i['’]m|i feel)\b",
    re.IGNORECASE,
)

CONVERSATIONAL_INTENTS = frozenset(
    {Intent.MEMORY, Intent.CAPABILITIES, Intent.CLINICIAN, Intent.THANKS, Intent.GREETING}
)
OVERVIEW_INTENTS = frozenset(
    {Intent.CHANGE, Intent.CONCERN, Intent.DOCTOR_VISIT, Intent.IMPROVE, Intent.FOOD, Intent.RETEST}
)


@dataclass(frozen=True)
class Question:
    text: str
    intent: Intent | None
    marker_groups: tuple[MarkerGroup, ...]
    # Best match first.
    topics: tuple[Topic, ...]
    medication_topics: tuple[Topic, ...]
    mentions_all_results: bool
    # Words that no keyword explains. An answer may miss what they ask.
    unknown_word_count: int
    has_reference_word: bool
    # How many of the latest turns the question depends on.
    referenced_turn_count: int = 0
    referenced_answers: tuple[str, ...] = ()

    @property
    def is_follow_up(self) -> bool:
        return self.referenced_turn_count > 0

    @property
    def topic(self) -> Topic | None:
        """The topic to answer. A named marker outranks a topic that only says "my results"."""
        topics = (
            topic
            for topic in self.topics
            if not (topic.uses_flagged_results and self.marker_groups)
        )
        return next(topics, None)

    @property
    def asks_about_own_data(self) -> bool:
        """Whether the member's own figures are the direct answer, as in "How is my sleep?"."""
        return _OWN_DATA_OPENER.search(self.text) is not None

    @property
    def is_about_other_person(self) -> bool:
        return bool(_OTHER_PERSON.search(self.text)) and not _OWN_RISK.search(self.text)

    @property
    def is_about_symptom(self) -> bool:
        return self.topic is not None and self.topic.kind is TopicKind.SYMPTOM

    @property
    def named_marker_codes(self) -> tuple[str, ...]:
        codes = (code for group in self.marker_groups for code in group.marker_codes)
        return tuple(dict.fromkeys(codes))

    @property
    def has_subject(self) -> bool:
        has_specific_topic = any(not topic.uses_flagged_results for topic in self.topics)
        return bool(self.marker_groups or self.medication_topics or has_specific_topic)

    @property
    def is_overview(self) -> bool:
        """Whether the question is about the member's results as a whole."""
        if self.has_subject or self.intent in (Intent.MEMORY, Intent.CAPABILITIES):
            return False
        if self.mentions_all_results:
            return self.unknown_word_count <= 1
        return self.intent in OVERVIEW_INTENTS and not self.unknown_word_count

    @property
    def marker_codes(self) -> tuple[str, ...]:
        """Every marker that an answer about the question's subject can use."""
        topics = filter(None, (self.topic, *self.medication_topics))
        topic_codes = (code for topic in topics for code in topic.marker_codes)
        return tuple(dict.fromkeys((*self.named_marker_codes, *topic_codes)))

    @property
    def signal_kinds(self) -> tuple[SignalKind, ...]:
        return self.topic.signals if self.topic else ()


def parse_question(
    text: str, marker_code: str | None = None, earlier_turns: Sequence[Turn] = ()
) -> Question:
    """Parse `text`, with the attached marker or the previous turn's subject if it needs one."""
    question = _parse_text(text)
    if marker_code and not question.marker_groups:
        label = get_biomarker(marker_code).short_name
        group = MarkerGroup(label=label, keywords=(), marker_codes=(marker_code,))
        return replace(question, marker_groups=(group,))
    if not earlier_turns or not _depends_on_previous_turn(question):
        return question
    *older_turns, previous_turn = earlier_turns
    if previous_turn.urgent_text and not question.has_subject:
        return replace(question, referenced_turn_count=1)
    previous = parse_question(previous_turn.question, previous_turn.marker_code, older_turns)
    answers = (*previous.referenced_answers, previous_turn.answer)
    return _merge_with_previous(replace(question, referenced_answers=answers), previous)


def _parse_text(text: str) -> Question:
    vocabulary = load_vocabulary()
    tokens = tuple(map(vocabulary.corrector.correct_word, tokenize(text)))
    subject_matches = vocabulary.subjects.find_matches(tokens)
    intent_matches = vocabulary.intents.find_matches(tokens)
    overview_matches = vocabulary.overview.find_matches(tokens)
    matched_indexes = frozenset[int]().union(
        *(match.token_indexes for match in subject_matches),
        *(match.token_indexes for match in intent_matches),
        *(match.token_indexes for match in overview_matches),
    )
    intents = {match.value for match in intent_matches}
    intent = next((intent for intent in Intent if intent in intents), None)
    groups = (match.value for match in subject_matches if isinstance(match.value, MarkerGroup))
    topics = _rank_topics(subject_matches)
    return Question(
        text=text,
        intent=Intent.CAUSE if tokens[:1] == ("why",) else intent,
        marker_groups=tuple(dict.fromkeys(groups)),
        topics=tuple(topic for topic in topics if topic.kind is not TopicKind.MEDICATION),
        medication_topics=tuple(topic for topic in topics if topic.kind is TopicKind.MEDICATION),
        mentions_all_results=bool(overview_matches),
        unknown_word_count=sum(
            index not in matched_indexes and token not in vocabulary.filler_words
            for index, token in enumerate(tokens)
            if not token.isdigit()
        ),
        has_reference_word=any(match.value for match in vocabulary.references.find_matches(tokens)),
    )


def _rank_topics(matches: Sequence[KeywordMatch[Topic | MarkerGroup]]) -> list[Topic]:
    """Order topics: specific before broad, then by words matched, then by kind."""
    candidates = [
        (match.value, len(match.token_indexes))
        for match in matches
        if isinstance(match.value, Topic)
    ]
    kinds = list(TopicKind)
    candidates.sort(key=lambda item: (item[0].is_broad, -item[1], kinds.index(item[0].kind)))
    return list({topic.id: topic for topic, _ in candidates}.values())


def _depends_on_previous_turn(question: Question) -> bool:
    if question.intent in CONVERSATIONAL_INTENTS and not question.has_reference_word:
        return False
    if question.has_subject:
        return question.has_reference_word or _is_elliptical(question)
    return question.has_reference_word or not question.mentions_all_results


def _is_elliptical(question: Question) -> bool:
    """Whether the question only swaps the subject, as in "What about TSH?"."""
    tokens = tokenize(question.text)
    has_opener = tokens[:1] == ("and",) or tokens[1:2] == ("about",)
    return has_opener and len(tokens) <= MAX_ELLIPTICAL_WORDS


def _merge_with_previous(question: Question, previous: Question) -> Question:
    turn_count = previous.referenced_turn_count + 1
    if question.has_subject:
        is_elliptical = _is_elliptical(question)
        # "Could it be my thyroid?" keeps the symptom that "it" stands for.
        return replace(
            question,
            intent=question.intent or (previous.intent if is_elliptical else None),
            topics=question.topics or (previous.topics if previous.is_about_symptom else ()),
            referenced_turn_count=turn_count,
        )
    if question.unknown_word_count:
        # The previous subject would turn an unrelated question into a confident wrong answer.
        is_related = question.has_reference_word or question.unknown_word_count == 1
        return replace(question, referenced_turn_count=turn_count if is_related else 0)
    if question.intent in CONVERSATIONAL_INTENTS:
        return question
    return replace(
        question,
        # After "Could it be my thyroid?", the subject is still the symptom.
        marker_groups=() if previous.is_about_symptom else previous.marker_groups,
        topics=previous.topics if previous.has_subject else question.topics,
        medication_topics=previous.medication_topics,
        mentions_all_results=previous.is_overview,
        referenced_turn_count=turn_count,
    )
