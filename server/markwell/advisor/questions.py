"""A parsed question: its subjects, its intent and the records that it needs."""

import re
from dataclasses import dataclass

from markwell.advisor.context import SignalKind
from markwell.advisor.knowledge import Topic, TopicKind
from markwell.advisor.phrases import tokenize
from markwell.advisor.vocabulary import Intent, MarkerGroup

MAX_OTHER_TOPICS = 3
PREGNANCY_TOPIC_ID = "pregnancy"

_OWN_DATA_OPENER = re.compile(
    r"\b(?:(?:how|what)(?:['’]?s| are| was) my|(?:is|has|show|show me) my|(?:am|have|did) i"
    r"|how (?:much|many)(?: \w+){0,3} do i(?! need))\b",
    re.IGNORECASE,
)
_RELATIVE = (
    r"(?:my|our) (?:\w+ )?(?:[\w-]+[ -](?:years?|months?)[ -]old|husband|wife|partner|boyfriend"
    r"|girlfriend|friend|son|daughter|child|kid|toddler|teenager|baby|mom|mum|mother|dad|father"
    r"|brother|sister|grand\w+|aunt|uncle|cousin|colleague|coworker|neighbou?r|dog|cat)s?"
)
_OTHER_PERSON = re.compile(
    rf"\b(?:{_RELATIVE}(?:['’]s| has| had| is| was| got| keeps| gets| feels| takes| wants)"
    rf"|{_RELATIVE} (?:won|doesn|can|isn)['’]?t"
    rf"|(?:should|can|does|for|give|feed) {_RELATIVE}|for a friend|(?:dog|cat|baby) food"
    rf"|(?:what|how) about {_RELATIVE}|(?:should|can|could|does|is) s?he"
    r"|for (?:an? )?(?:kid|child|children|toddler|teen|teenager|babies|dog|cat)s?)\b",
    re.IGNORECASE,
)
# "When should I have my blood test?" does not ask what the results are.
_ADVICE_OPENER = re.compile(r"^\W*(?:how |when |where )?should i\b", re.IGNORECASE)
_YES_OR_NO_OPENERS = frozenset(tokenize("am are can could do does is may should will would"))
_OWN_RISK = re.compile(
    r"\b(?:am i|will i|could i|do i have|(?:for|affect|about) me|i am|i['’]m|i feel|mine|i .* too"
    r"|my (?:own|risk|results|labs|bloods|numbers|levels)|i (?:get|be) (?:tested|checked)"
    r"|(?:is|are|does|do|check|(?:how|what)['’]?s) my)\b",
    re.IGNORECASE,
)

OVERVIEW_INTENTS = frozenset(
    {
        Intent.BETTER,
        Intent.BORDERLINE,
        Intent.WORSE,
        Intent.CHANGE,
        Intent.CONCERN,
        Intent.DOCTOR_VISIT,
        Intent.DRAW_DATE,
        Intent.IMPROVE,
        Intent.FOOD,
        Intent.RETEST,
    }
)
# "Does the season affect my results?" asks about the season.
_NON_OVERVIEW_INTENTS = (Intent.FORGET, Intent.MEMORY, Intent.CAPABILITIES, Intent.EFFECT)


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
    # What an answer has to cover: the words that are not filler, an intent or a marker's name.
    content_words: frozenset[str]
    has_reference_word: bool
    # How many of the latest turns the question depends on.
    referenced_turn_count: int = 0
    referenced_answers: tuple[str, ...] = ()
    # The halves of a double question, each with a subject of its own.
    parts: tuple["Question", ...] = ()
    is_long_message: bool = False
    # True if the subject is the previous turn's, because the text has none.
    inherits_subject: bool = False
    # True if the inherited subject was about another person.
    inherits_other_person: bool = False

    @property
    def is_follow_up(self) -> bool:
        return self.referenced_turn_count > 0

    @property
    def topic(self) -> Topic | None:
        """The topic to answer. A named marker outranks a topic that only says "my results"."""
        topics = (
            topic for topic in self.topics if not (topic.yields_to_markers and self.marker_groups)
        )
        return next(topics, None)

    @property
    def other_topics(self) -> list[Topic]:
        """The specific topics that the question raises besides `topic`."""
        topics = [t for t in self.topics if t is not self.topic and not t.is_broad]
        return [topic for topic in topics if not topic.yields_to_markers][:MAX_OTHER_TOPICS]

    @property
    def symptom_topics(self) -> list[Topic]:
        return [topic for topic in self.topics if topic.kind is TopicKind.SYMPTOM]

    @property
    def asks_about_own_data(self) -> bool:
        """Whether the member's own figures are the direct answer, as in "How is my sleep?"."""
        return _OWN_DATA_OPENER.search(self.text) is not None

    @property
    def is_yes_or_no(self) -> bool:
        return not _YES_OR_NO_OPENERS.isdisjoint(tokenize(self.text)[:1])

    @property
    def is_about_other_person(self) -> bool:
        own_text = re.sub(_RELATIVE, "", self.text, flags=re.IGNORECASE)
        names_other_person = self.inherits_other_person or bool(_OTHER_PERSON.search(self.text))
        return names_other_person and not _OWN_RISK.search(own_text)

    @property
    def mentions_pregnancy(self) -> bool:
        return any(topic.id == PREGNANCY_TOPIC_ID for topic in self.topics)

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
        if self.has_subject or self.intent in _NON_OVERVIEW_INTENTS:
            return False
        if self.intent is None and _ADVICE_OPENER.search(self.text):
            return False
        if self.mentions_all_results:
            return self.unknown_word_count <= 1 or self.is_long_message
        # "Is it ok to eat the same thing every day?" does not ask what to eat for the results.
        is_about_habit = self.intent is Intent.FOOD and self.is_yes_or_no
        return self.intent in OVERVIEW_INTENTS and not (self.unknown_word_count or is_about_habit)

    @property
    def marker_codes(self) -> tuple[str, ...]:
        """Every marker that an answer about the question's subject can use."""
        topics = filter(None, (self.topic, *self.other_topics, *self.medication_topics))
        codes = (code for topic in topics for code in topic.marker_codes)
        part_codes = (code for part in self.parts for code in part.marker_codes)
        return tuple(dict.fromkeys((*self.named_marker_codes, *codes, *part_codes)))

    @property
    def signal_kinds(self) -> tuple[SignalKind, ...]:
        topics = filter(None, (question.topic for question in self.parts or (self,)))
        return tuple(dict.fromkeys(kind for topic in topics for kind in topic.signals))

    @property
    def needs_all_results(self) -> bool:
        return any(question.is_overview for question in (self, *self.parts))
