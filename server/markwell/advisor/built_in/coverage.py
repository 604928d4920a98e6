"""Admits it when an answer leaves out part of the question, and declines when it leaves out most.

A keyword match only finds a subject. What was asked about it shows in the question's other words.
"""

import re

from markwell.advisor.answers import Answer
from markwell.advisor.knowledge import TopicKind
from markwell.advisor.phrases import tokenize
from markwell.advisor.questions import Question
from markwell.advisor.vocabulary import Intent, MarkerGroup
from markwell.phrasing import format_marker_name, join_words

STEM_LENGTH = 6

PARTIAL_TEXT = "What I have is about {subject} in general, and may not answer your exact question."
DECLINED_TEXT = (
    "I can tell you about {subject} in general, but I have nothing that answers this question, and "
    "I'd rather not guess. If it's about your health, ask a clinician, and get care today if you "
    "feel unwell."
)
GENERAL_QUESTION = "Tell me more"

_ENDING = re.compile(r"(?<=\w{3})(?:ing|ie[dr]?|e[dr]?|ly|y)$")


def qualify_answer(answer: Answer, question: Question) -> Answer:
    """Return `answer`, with an admission first if it is partial, or a refusal in its place."""
    if question.is_about_symptom and not question.inherits_subject:
        # The other words describe the symptom, and its advice on seeking care must be given.
        return answer
    missing_words = _find_missing_words(answer, question)
    if not missing_words and not _lacks_link(question):
        return answer
    subject = _describe_subject(question)
    if _is_weak_match(question, len(missing_words)):
        answer = Answer(suggested_questions=[GENERAL_QUESTION], is_declined=True)
        answer.add_reasoning("Found guidance on the subject, but none that covers this question.")
        answer.add_paragraph(DECLINED_TEXT.format(subject=subject))
        answer.add_paragraph(question.topic.seek_care if question.topic else "")
    else:
        answer.paragraphs.insert(0, PARTIAL_TEXT.format(subject=subject))
    answer.offers_clinician = True
    return answer


def _find_missing_words(answer: Answer, question: Question) -> set[str]:
    """Return the question's content words that neither `answer` nor its topic's keywords have."""
    keywords = (question.topic.title, *question.topic.keywords) if question.topic else ()
    covered_stems = set(map(_extract_stem, tokenize(" ".join((answer.text, *keywords)))))
    return {word for word in question.content_words if _extract_stem(word) not in covered_stems}


def _lacks_link(question: Question) -> bool:
    """Whether no topic relates the question's two subjects, as for "Does salt affect my TSH?"."""
    topic = question.topic
    if question.intent is Intent.EFFECT and (topic is None or topic.is_broad):
        return topic is not None or len(question.marker_groups) > 1
    if not question.marker_groups or topic is None or topic.kind is not TopicKind.GENERAL:
        return False
    names = [group.label for group in question.marker_groups]
    names += map(format_marker_name, question.named_marker_codes)
    is_in_summary = any(name.casefold() in topic.summary.casefold() for name in names)
    return not is_in_summary and set(question.named_marker_codes).isdisjoint(topic.marker_codes)


def _is_weak_match(question: Question, missing_count: int) -> bool:
    if question.inherits_subject:
        return True
    is_always_relevant = any(topic.is_always_relevant for topic in question.topics)
    names_own_marker = bool(question.marker_groups) and "my" in tokenize(question.text)
    if question.is_long_message or is_always_relevant or names_own_marker:
        return False
    if question.topic and question.topic.is_broad and not question.marker_groups:
        return True
    covered_count = len(question.content_words) - missing_count + len(question.marker_groups)
    return missing_count > max(covered_count, 1)


def _describe_subject(question: Question) -> str:
    if question.topic and question.topic.kind is not TopicKind.IMPROVEMENT:
        return question.topic.title
    if question.marker_groups:
        return f"your {join_words(map(_format_group_name, question.marker_groups))} results"
    return question.topic.title if question.topic else "your results"


def _format_group_name(group: MarkerGroup) -> str:
    return (
        format_marker_name(group.marker_codes[0]) if len(group.marker_codes) == 1 else group.label
    )


def _extract_stem(word: str) -> str:
    return _ENDING.sub("", word)[:STEM_LENGTH]
