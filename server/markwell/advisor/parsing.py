"""Works out what a question is about, and what it wants to know."""

from collections.abc import Sequence
from dataclasses import replace
from typing import Any

from markwell.advisor.context import Turn
from markwell.advisor.knowledge import Topic, TopicKind
from markwell.advisor.phrases import KeywordMatch, tokenize
from markwell.advisor.questions import Question
from markwell.advisor.sentences import Sentence, is_question, split_double_question, split_sentences
from markwell.advisor.subjects import Mention, list_mentions, rank_topics, select_marker_groups
from markwell.advisor.vocabulary import Intent, MarkerGroup, load_vocabulary
from markwell.biomarkers.catalogue import get_biomarker

MAX_ELLIPTICAL_WORDS = 4
MIN_LONG_MESSAGE_WORDS = 30

CONVERSATIONAL_INTENTS = frozenset(
    {
        Intent.FORGET,
        Intent.MEMORY,
        Intent.CAPABILITIES,
        Intent.CLINICIAN,
        Intent.THANKS,
        Intent.GREETING,
    }
)


def parse_question(
    text: str, marker_code: str | None = None, earlier_turns: Sequence[Turn] = ()
) -> Question:
    """Parse `text`, with the attached marker or the previous turn's subject if it needs one."""
    question = _parse_text(text)
    if parts := _parse_halves(question):
        return replace(question, parts=parts)
    if marker_code and not question.marker_groups:
        label = get_biomarker(marker_code).short_name
        group = MarkerGroup(label=label, keywords=(), marker_codes=(marker_code,))
        return replace(question, marker_groups=(group,))
    if not earlier_turns or not _depends_on_previous_turn(question):
        return question
    *older_turns, previous_turn = earlier_turns
    if previous_turn.urgent_text:
        return replace(question, referenced_turn_count=0 if question.has_subject else 1)
    if older_turns and _is_thanks_or_greeting(previous_turn.question):
        # The subject is in the turn before, and the review gate must read that turn.
        question = parse_question(text, marker_code, older_turns)
        turn_count = question.referenced_turn_count + 1 if question.is_follow_up else 0
        return replace(question, referenced_turn_count=turn_count)
    previous = parse_question(previous_turn.question, previous_turn.marker_code, older_turns)
    answers = (*previous.referenced_answers, previous_turn.answer)
    return _merge_with_previous(replace(question, referenced_answers=answers), previous)


def _parse_text(text: str) -> Question:
    vocabulary = load_vocabulary()
    sentences = split_sentences(text)
    mentions: list[Mention] = []
    intents: list[tuple[Intent, Sentence]] = []
    mentions_all_results = False
    unknown_word_count = 0
    content_words: set[str] = set()
    asked_words: set[str] = set()
    for sentence in sentences:
        subject_matches = vocabulary.subjects.find_matches(sentence.tokens)
        intent_matches = vocabulary.intents.find_matches(sentence.tokens)
        overview_matches = vocabulary.overview.find_matches(sentence.tokens)
        mentions += list_mentions(sentence, subject_matches)
        intents += (
            (match.value, sentence)
            for match in intent_matches
            if not any(match.token_indexes < other.token_indexes for other in intent_matches)
        )
        mentions_all_results |= bool(overview_matches)
        related_matches = (match for match in subject_matches if match.value)
        matches: list[KeywordMatch[Any]] = [*related_matches, *intent_matches, *overview_matches]
        unknown_word_count += len(_list_unmatched_words(sentence, matches))
        # A topic's words stay, because the answer may be about another topic.
        matches = [match for match in matches if not _is_topic_match(match)]
        content_words.update(_list_unmatched_words(sentence, matches))
        if sentence.is_question:
            asked_words.update(_list_unmatched_words(sentence, matches, sentence.question_index))
    tokens = tuple(token for sentence in sentences for token in sentence.tokens)
    is_long_message = len(tokens) >= MIN_LONG_MESSAGE_WORDS
    topics = rank_topics(mentions, is_long_message, mentions_all_results)
    marker_groups = select_marker_groups(mentions)
    has_reference_word = any(match.value for match in vocabulary.references.find_matches(tokens))
    # "Is that ok?" has no words of its own, so it asks about the statement before it.
    names_own_subject = is_question(text) and marker_groups and not has_reference_word
    is_self_contained = asked_words or names_own_subject
    return Question(
        text=text,
        intent=_choose_intent(intents, is_long_message),
        marker_groups=marker_groups,
        topics=tuple(topic for topic in topics if topic.kind is not TopicKind.MEDICATION),
        medication_topics=_select_medication_topics(topics),
        mentions_all_results=mentions_all_results,
        unknown_word_count=unknown_word_count,
        content_words=frozenset(asked_words if is_self_contained else content_words),
        has_reference_word=has_reference_word,
        is_long_message=is_long_message,
    )


def _parse_halves(question: Question) -> tuple[Question, ...]:
    """Return the halves of `question` if each can be answered without the other."""
    halves = split_double_question(question.text)
    if halves is None or question.is_long_message or question.medication_topics:
        return ()
    first, second = map(_parse_text, halves)
    is_independent = (
        is_question(first.text)
        and (first.has_subject or first.is_overview)
        and second.has_subject
        # The review gate must read the earlier turn that either half refers to.
        and not question.has_reference_word
    )
    return (first, second) if is_independent else ()


def _list_unmatched_words(
    sentence: Sentence, matches: Sequence[KeywordMatch[Any]], start_index: int = 0
) -> list[str]:
    matched_indexes = {index for match in matches for index in match.token_indexes}
    filler_words = load_vocabulary().filler_words
    return [
        token
        for index, token in enumerate(sentence.tokens[start_index:], start_index)
        if index not in matched_indexes and token not in filler_words and not token[0].isdigit()
    ]


def _is_topic_match(match: KeywordMatch[Any]) -> bool:
    return isinstance(match.value, Topic)


def _choose_intent(
    matches: Sequence[tuple[Intent, Sentence]], is_long_message: bool
) -> Intent | None:
    """Return the first intent in declaration order. A long message's statements do not count."""
    asked = [(intent, sentence) for intent, sentence in matches if sentence.is_question]
    matches = asked if is_long_message else asked or matches
    intents = {intent for intent, _ in matches}
    if {Intent.CAUSE, Intent.IMPROVE} <= intents:
        return Intent.CAUSE_AND_IMPROVE
    if Intent.HISTORY not in intents and any(item.tokens[0] == "why" for _, item in matches):
        return Intent.CAUSE
    return next((intent for intent in Intent if intent in intents), None)


def _select_medication_topics(topics: Sequence[Topic]) -> tuple[Topic, ...]:
    medication_topics = [topic for topic in topics if topic.kind is TopicKind.MEDICATION]
    return tuple([topic for topic in medication_topics if not topic.is_broad] or medication_topics)


def _is_thanks_or_greeting(text: str) -> bool:
    question = _parse_text(text)
    return question.intent in (Intent.THANKS, Intent.GREETING) and not question.has_subject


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
        # "Could it be my thyroid?" keeps the symptom or habit that "it" stands for.
        is_habit = previous.topic is not None and previous.topic.kind is TopicKind.GENERAL
        keeps_topics = previous.is_about_symptom or (is_habit and question.has_reference_word)
        return replace(
            question,
            intent=question.intent or (previous.intent if is_elliptical else None),
            topics=question.topics or (previous.topics if keeps_topics else ()),
            referenced_turn_count=turn_count,
        )
    describes_symptom = previous.is_about_symptom and not is_question(question.text)
    refers_back = question.has_reference_word or describes_symptom or _is_elliptical(question)
    if question.unknown_word_count and not refers_back:
        # The previous subject would turn an unrelated question into a confident wrong answer.
        is_related = question.unknown_word_count == 1
        return replace(question, referenced_turn_count=turn_count if is_related else 0)
    if question.intent in CONVERSATIONAL_INTENTS:
        return question
    is_previous_unknown = previous.unknown_word_count and not previous.has_subject
    if is_previous_unknown and not previous.is_overview and question.intent is Intent.CONCERN:
        # "Should I worry?" is about what was not understood, and not about the results.
        unknown_count = previous.unknown_word_count
        return replace(question, unknown_word_count=unknown_count, referenced_turn_count=turn_count)
    # "Should I worry?" after "My dad has diabetes" is about the member.
    is_family_history = not previous.is_about_symptom and not is_question(previous.text)
    return replace(
        question,
        # After "Could it be my thyroid?", the subject is still the symptom.
        marker_groups=() if previous.is_about_symptom else previous.marker_groups,
        topics=previous.topics if previous.has_subject else question.topics,
        medication_topics=previous.medication_topics,
        mentions_all_results=previous.is_overview,
        inherits_subject=True,
        inherits_other_person=previous.is_about_other_person and not is_family_history,
        referenced_turn_count=turn_count,
    )
