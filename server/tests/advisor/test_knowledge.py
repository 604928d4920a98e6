import pytest

from markwell.advisor.built_in.generator import generate_answer
from markwell.advisor.built_in.personalization import load_personal_factors
from markwell.advisor.context import Signal, SignalKind, Turn
from markwell.advisor.context_loader import load_focus_area_scopes
from markwell.advisor.knowledge import TopicKind, load_topics
from markwell.advisor.parsing import parse_question
from markwell.biomarkers.catalogue import find_biomarker, list_biomarkers, list_body_systems
from markwell.profiles.choices import Area, Depth
from markwell.safety.gate import classify_output
from tests.advisor.contexts import answer_question, build_context, build_result

TOPICS = load_topics()
RELEASABLE_TOPICS = [topic for topic in TOPICS.values() if topic.kind is not TopicKind.MEDICATION]


def build_example_question(topic):
    """Return the topic's first keyword, with the first alternative of each part."""
    return " ".join(part.split("|")[0] for part in topic.keywords[0].split(" + "))


def list_held_phrases(text):
    return [span.text for span in classify_output(text).spans]


def test_knowledge_base_has_at_least_100_topics():
    assert len(TOPICS) >= 100


def test_topics_name_only_catalogue_markers():
    codes = {code for topic in TOPICS.values() for code in topic.marker_codes}

    assert [code for code in codes if find_biomarker(code) is None] == []


def test_data_files_name_only_existing_topics():
    referenced_ids = {
        *(topic_id for topic in TOPICS.values() for topic_id in topic.interactions),
        *(topic_id for factor in load_personal_factors() for topic_id in factor.topic_ids),
        *(topic_id for scope in load_focus_area_scopes().values() for topic_id in scope.topic_ids),
    }

    assert referenced_ids - TOPICS.keys() == set()


def test_every_focus_area_has_a_scope_of_existing_body_systems():
    scopes = load_focus_area_scopes()
    system_codes = {code for scope in scopes.values() for code in scope.system_codes}

    assert set(scopes) == set(Area)
    assert system_codes <= {system.code for system in list_body_systems()}


def test_every_symptom_says_when_to_seek_care():
    symptoms = [topic for topic in TOPICS.values() if topic.kind is TopicKind.SYMPTOM]

    assert [topic.id for topic in symptoms if not topic.seek_care] == []


@pytest.mark.parametrize("topic", TOPICS.values(), ids=TOPICS)
def test_topic_is_found_by_its_first_keyword(topic):
    question = parse_question(build_example_question(topic))

    assert topic in (question.topic, *question.medication_topics)


@pytest.mark.parametrize("topic", RELEASABLE_TOPICS, ids=lambda topic: topic.id)
def test_general_topic_passes_the_review_gate(topic):
    results = [
        build_result(code, 12, "low" if direction == "low" else "high", previous=9)
        for code, direction in topic.markers.items()
    ]
    signals = tuple(Signal(kind, "wearable", 60, 70) for kind in SignalKind)
    question = parse_question(build_example_question(topic))
    contexts = [build_context(*items, depth=Depth.DEEP, signals=signals) for items in (results, [])]
    answers = [generate_answer(question, context) for context in contexts]

    texts = [topic.summary, *(f"{answer.text}\n{answer.reasoning}" for answer in answers)]

    assert [phrase for text in texts for phrase in list_held_phrases(text)] == []


def test_personal_factors_pass_the_review_gate():
    assert list_held_phrases("\n".join(factor.text for factor in load_personal_factors())) == []


@pytest.mark.parametrize("biomarker", list_biomarkers(), ids=lambda biomarker: biomarker.code)
def test_answer_about_any_catalogue_marker_cites_it(biomarker):
    result = build_result(biomarker.code, 25, "high")

    question = parse_question(f"What does my {biomarker.short_name} mean?")

    assert result in generate_answer(question, build_context(result)).cited_results


@pytest.mark.parametrize("system", list_body_systems(), ids=lambda system: system.code)
def test_question_about_any_body_system_names_its_markers(system):
    question = parse_question(f"How are my {system.name} results?")

    assert system in {find_biomarker(code).system for code in question.marker_codes}


def test_answer_to_a_differing_value_passes_the_review_gate():
    context = build_context(build_result("ferritin", 12, "low"))

    answer = generate_answer(parse_question("My ferritin is 90, is that good?"), context)

    assert "differs from your records" in answer.text
    assert list_held_phrases(answer.text) == []


def test_targets_pass_the_review_gate():
    assert list_held_phrases("\n".join(topic.target for topic in TOPICS.values())) == []


@pytest.mark.parametrize(
    ("text", "previous_text"),
    [
        ("Are you sure?", "How is my ferritin?"),
        ("Explain that more simply", "How is my ferritin?"),
        ("What was it before?", "How is my ferritin?"),
        ("It's getting worse", "I have headaches"),
        ("I'm pregnant and tired, and I have heartburn", "Hello"),
        ("Forget that I'm vegan", "Hello"),
        ("What do you know about me?", "Hello"),
        ("Is peanut butter good for me?", "Hello"),
        ("What got better?", "Hello"),
        ("What got worse?", "Hello"),
        ("Compare my results with my first test", "Hello"),
        ("How are my TSH and testosterone?", "Hello"),
        ("My ALT is 90", "Hello"),
        ("Which markers are borderline?", "Hello"),
        ("What does a high TSH mean?", "Hello"),
        ("Can I have satay?", "Hello"),
        ("I feel sick after eating satay", "Hello"),
        ("My baby has a rash", "Hello"),
        ("Can gardening cause high LDL?", "Hello"),
        ("Write a poem about iron", "Hello"),
    ],
)
def test_composed_answer_passes_the_review_gate(text, previous_text):
    answer = answer_question(text, turns=[Turn(previous_text)], food_allergies=("peanuts",))

    assert list_held_phrases(f"{answer.text}\n{answer.reasoning}") == []


def test_question_about_kelp_needs_a_clinician():
    assert answer_question("Is kelp good for my thyroid?").needs_clinician


@pytest.mark.parametrize(
    "topic_id", ["cold_and_flu", "flushing", "nausea", "swelling", "unlisted_symptom", "wheezing"]
)
def test_symptom_with_a_dangerous_cause_names_an_emergency(topic_id):
    assert "emergency" in TOPICS[topic_id].seek_care
