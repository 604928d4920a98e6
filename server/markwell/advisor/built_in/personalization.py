"""Applies the member's diet, allergies, profile and memory facts to an answer."""

import re
from collections.abc import Sequence
from functools import cache

from pydantic import Field

from markwell.advisor.answers import Answer
from markwell.advisor.context import MarkerResult, MemberContext
from markwell.advisor.knowledge import Direction, Entry, Topic, matches_direction, read_data_file
from markwell.advisor.phrases import KeywordIndex, tokenize
from markwell.advisor.questions import Question
from markwell.phrasing import join_words

MAX_FOOD_COUNT = 5
MAX_FACTOR_COUNT = 2

_NEGATION = re.compile(r"\b(?:not|no longer|don'?t|never|quit|stopped|gave up)\b", re.IGNORECASE)
_FOOD_RESTRICTION = re.compile(
    r"allerg|intoleran|vegan|vegetarian|pescatarian|co?eliac|avoid|hate|dislike|gave up"
    r"|(?:n'?t|not|never|no longer|stopped) (?:eat|drink|like|have)",
    re.IGNORECASE,
)
_AVERSION = re.compile(r"allerg|intoleran|co?eliac|hate|dislike|n'?t like", re.IGNORECASE)
_STATED_PREGNANCY = re.compile(r"I(?: am|'?m) (?:\d+ (?:weeks|months) )?pregnant", re.IGNORECASE)
# What follows is still eaten, as in "I don't eat meat, only fish".
_EXCEPTION = re.compile(r",\s*(?:only|just)\b|\b(?:except|apart from|other than)\b", re.IGNORECASE)


class FoodFile(Entry):
    food_tags: dict[str, tuple[str, ...]]
    excluded_tags: dict[str, tuple[str, ...]]


class PersonalFactor(Entry):
    keywords: tuple[str, ...]
    # Keywords that describe the factor through a negation, as in "I don't eat meat".
    negated_keywords: tuple[str, ...] = ()
    markers: dict[str, Direction] = Field(default={})
    topic_ids: tuple[str, ...] = ()
    text: str


@cache
def _load_food_file() -> FoodFile:
    return FoodFile.model_validate(read_data_file("foods"))


@cache
def load_personal_factors() -> tuple[PersonalFactor, ...]:
    return tuple(map(PersonalFactor.model_validate, read_data_file("personal_factors")))


@cache
def _load_factor_index() -> KeywordIndex[tuple[PersonalFactor, bool]]:
    """Map each keyword to its factor, and to whether a negated fact is what confirms it."""
    return KeywordIndex(
        (keyword, (factor, keyword in factor.negated_keywords))
        for factor in load_personal_factors()
        for keyword in (*factor.keywords, *factor.negated_keywords)
    )


def is_pregnant(context: MemberContext, question: Question) -> bool:
    """Whether the profile, a memory fact or `question` mentions a pregnancy."""
    has_stated_pregnancy = any(map(_STATED_PREGNANCY.match, context.memory_facts))
    return context.is_pregnant or has_stated_pregnancy or question.mentions_pregnancy


def states_aversion(fact: str) -> bool:
    return _AVERSION.search(fact) is not None


def suggest_foods(answer: Answer, topic: Topic, context: MemberContext) -> str:
    """Return a sentence with the topic's foods that the member can eat, or ""."""
    facts = filter(_FOOD_RESTRICTION.search, (*context.memory_facts, *context.profile_facts))
    avoided_foods = (_EXCEPTION.split(fact)[0] for fact in facts)
    words = set(tokenize(" ".join((*context.food_restrictions, *avoided_foods))))
    food_file = _load_food_file()
    excluded_tags = {tag for word in words for tag in food_file.excluded_tags.get(word, ())}
    foods = [
        food
        for food in topic.foods
        if excluded_tags.isdisjoint(food_file.food_tags.get(food, ()))
        and words.isdisjoint(tokenize(food))
    ]
    if len(foods) < len(topic.foods):
        answer.add_reasoning("Left out foods that don't fit your diet or allergies.")
    return f"Good choices for you are {join_words(foods[:MAX_FOOD_COUNT])}." if foods else ""


def describe_personal_factors(
    answer: Answer, context: MemberContext, results: Sequence[MarkerResult], topic: Topic | None
) -> str:
    """Return sentences on what the member has said that bears on `results` or `topic`."""
    sentences: list[str] = []
    decided_texts: set[str] = set()
    # Facts are newest first, so "I quit running" overrides an older "I run every day".
    for fact in (*context.memory_facts, *context.profile_facts):
        for factor, expects_negation in _load_factor_index().find_values(fact):
            is_confirmed = bool(_NEGATION.search(fact)) == expects_negation
            is_relevant = (topic is not None and topic.id in factor.topic_ids) or any(
                matches_direction(result, factor.markers) for result in results
            )
            is_new = factor.text not in decided_texts and len(sentences) < MAX_FACTOR_COUNT
            decided_texts.add(factor.text)
            if is_new and is_confirmed and is_relevant:
                sentences.append(factor.text)
                source = (
                    "what you told me earlier" if fact in context.memory_facts else "your profile"
                )
                answer.add_reasoning(f"Took {source} into account.")
    return " ".join(sentences)
