"""Warns when a question names a food or a medicine that the member is allergic to."""

import re
from functools import cache

from markwell.advisor.answers import Answer
from markwell.advisor.context import MemberContext
from markwell.advisor.knowledge import read_data_file
from markwell.advisor.phrases import KeywordIndex, tokenize
from markwell.advisor.questions import Question
from markwell.phrasing import join_words
from markwell.profiles.choices import Allergen
from markwell.profiles.food_restrictions import extract_food_stems, extract_stems, find_synonym_tags

NAMED_ALLERGEN_TEXT = "Stay away from that in any form, whatever the general advice says."
HIDDEN_ALLERGEN_TEXT = (
    "The food that you mention often contains that, so avoid it unless the label or the cook "
    "confirms that it doesn't."
)
REACTION_TEXT = (
    "If you have eaten it, this may be an allergic reaction. Call a doctor now, and emergency "
    "services for swelling of the mouth or throat, wheezing, vomiting or faintness."
)
GLUTEN_TEXT = (
    "**You've told us that you need to avoid gluten.** The food that you mention usually contains "
    "it, so choose only a version that is labeled gluten-free."
)

_GLUTEN_RESTRICTION = re.compile(
    r"(?:I|Condition:)(?!.*\b(?:not|no)\b).*(?:co?eliac|gluten intol|(?:'t \w+|avoid) gluten)",
    re.IGNORECASE,
)
_STATED_ALLERGY = re.compile(
    r"(?<!not )(?<!no longer )allergic to (?P<object>.+)|have an? (?P<modifier>.+) allergy",
    re.IGNORECASE,
)
# Stating an allergy is not asking about the allergen, and ovaries do not hold food.
_OTHER_MENTION = re.compile(
    r"allergic to \w+|\b\w+ allergy|freez\w* (?:my )?eggs|eggs? (?:count|freezing|quality|left)",
    re.IGNORECASE,
)


def warn_of_food_allergies(answer: Answer, context: MemberContext, question: Question) -> None:
    stated_allergies = (name for name in _list_stated_allergies(context) if not _find_family(name))
    allergies = dict.fromkeys(map(str.lower, (*context.food_allergies, *stated_allergies)))
    question_stems = extract_stems([_OTHER_MENTION.sub("", question.text)])
    named_allergies = [name for name in allergies if _is_allergen_named(name, question_stems)]
    dish_tags = _find_dish_tags(question.text)
    hidden_allergies = [name for name in allergies if dish_tags & _find_tags(name)]
    if not named_allergies and not hidden_allergies:
        return
    names = join_words(name.replace("_", " ") for name in named_allergies or hidden_allergies)
    advice = NAMED_ALLERGEN_TEXT if named_allergies else HIDDEN_ALLERGEN_TEXT
    if question.is_about_symptom:
        advice = f"{advice} {REACTION_TEXT}"
    _open_with_warning(answer, f"**You've told us that you're allergic to {names}.** {advice}")


def warn_of_gluten(answer: Answer, context: MemberContext, question: Question) -> None:
    facts = (*context.memory_facts, *context.profile_facts)
    avoids_gluten = any(map(_GLUTEN_RESTRICTION.match, facts))
    if avoids_gluten and Allergen.WHEAT in _find_dish_tags(question.text):
        _open_with_warning(answer, GLUTEN_TEXT)


def warn_of_drug_allergies(answer: Answer, context: MemberContext, question: Question) -> None:
    question_words = set(tokenize(_OTHER_MENTION.sub("", question.text)))
    stated_allergies = filter(_find_family, _list_stated_allergies(context))
    for allergy in (*context.medication_allergies, *stated_allergies):
        if question_words & {*tokenize(allergy)[:1], *_find_family(allergy)}:
            answer.add_paragraph(
                f"**You've told us that you're allergic to {allergy.lower()}, and you are asking "
                "about the same medicine or a related one.** Don't take it until your prescriber "
                "or pharmacist has confirmed that it is safe for you. If you already have, call "
                "them now, and call emergency services for swelling or trouble breathing."
            )


def _open_with_warning(answer: Answer, warning: str) -> None:
    answer.add_reasoning("Checked the question against what you need to avoid.")
    answer.paragraphs = [warning] if answer.is_declined else [warning, *answer.paragraphs]


def _is_allergen_named(allergy: str, question_stems: set[str]) -> bool:
    """Also true for a food of the same group, such as prawns for a shrimp allergy."""
    is_named = not extract_food_stems(allergy).isdisjoint(question_stems)
    return is_named or not _find_tags(allergy).isdisjoint(find_synonym_tags(question_stems))


def _find_tags(allergy: str) -> set[str]:
    stems = extract_food_stems(allergy)
    # A profile's choice, such as "tree_nuts", is a tag itself, and "peanut" is its singular.
    own_tags = (tag for tag in Allergen if extract_food_stems(tag) <= stems)
    return {*own_tags, *find_synonym_tags(stems)}


def _find_dish_tags(text: str) -> set[str]:
    return {tag for index in _load_dish_indexes() for tag in index.find_values(text)}


@cache
def _load_dish_indexes() -> tuple[KeywordIndex[str], ...]:
    """One index per tag, because in a shared one "miso soup" (fish) would hide "miso" (soy)."""
    dishes_by_tag = read_data_file("dishes").items()
    return tuple(KeywordIndex((dish, tag) for dish in dishes) for tag, dishes in dishes_by_tag)


def _list_stated_allergies(context: MemberContext) -> list[str]:
    matches = filter(None, map(_STATED_ALLERGY.search, context.memory_facts))
    return [match["object"] or match["modifier"] for match in matches]


def _find_family(allergy: str) -> set[str]:
    """Return every name in the drug families that `allergy` mentions."""
    words = tokenize(allergy)
    families = (family for family in _load_drug_families() if not family.isdisjoint(words))
    return {name for family in families for name in family}


@cache
def _load_drug_families() -> tuple[frozenset[str], ...]:
    return tuple(frozenset(tokenize(names)) for names in read_data_file("drug_families").values())
