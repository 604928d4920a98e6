import pytest

from markwell.advisor.context import Turn
from markwell.advisor.parsing import parse_question
from markwell.advisor.vocabulary import Intent

FERRITIN_TURN = Turn("Why is my ferritin low?")


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("why is my feritin low", "ferritin"),
        ("hows my cholestrol", "ldl_cholesterol"),
        ("tryglicerides?", "triglycerides"),
        ("is my thyriod ok", "tsh"),
        ("What's my bad cholesterol?", "ldl_cholesterol"),
        ("A1C", "hba1c"),
        ("is my irno ok", "ferritin"),
        ("explain Lp(a)", "lipoprotein_a"),
    ],
)
def test_marker_is_recognized_despite_typos_and_lay_names(text, expected_code):
    assert expected_code in parse_question(text).named_marker_codes


@pytest.mark.parametrize("text", ["I tried fried rice", "Is scuba diving fun?", "I need to cancel"])
def test_ordinary_word_is_not_corrected_to_a_keyword(text):
    assert not parse_question(text).has_subject


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("Can I drink coffee before my blood test?", "fasting_for_a_draw"),
        ("Does coffee affect my sleep?", "caffeine"),
        ("I'm tired even though I sleep 8 hours", "tiredness"),
        ("my hair keeps falling out", "hair_loss"),
    ],
)
def test_most_specific_topic_wins(text, expected_id):
    assert parse_question(text).topic.id == expected_id


@pytest.mark.parametrize(
    ("text", "expected_intent"),
    [
        ("How do I raise my ferritin?", Intent.IMPROVE),
        ("What should I eat for my LDL?", Intent.FOOD),
        ("Is the drop in my ferritin real?", Intent.CHANGE),
        ("Should I be worried about my LDL?", Intent.CONCERN),
        ("What is ApoB?", Intent.DEFINE),
    ],
)
def test_intent_is_recognized(text, expected_intent):
    assert parse_question(text).intent is expected_intent


def test_attached_marker_is_the_subject():
    assert parse_question("Is this bad?", "tsh").named_marker_codes == ("tsh",)


def test_follow_up_inherits_the_subject_across_several_turns():
    turns = [FERRITIN_TURN, Turn("Is that serious?")]

    question = parse_question("What should I eat?", None, turns)

    assert (question.named_marker_codes, question.referenced_turn_count) == (("ferritin",), 2)


def test_elliptical_follow_up_inherits_the_intent():
    question = parse_question("What about LDL?", None, [Turn("Has my ferritin changed?")])

    assert (question.named_marker_codes, question.intent) == (("ldl_cholesterol",), Intent.CHANGE)


def test_unrelated_question_does_not_inherit_the_subject():
    assert not parse_question("Why is the sky blue?", None, [FERRITIN_TURN]).has_subject


def test_question_with_its_own_subject_refers_to_no_earlier_turn():
    question = parse_question("Is it bad that my LDL is high?", None, [FERRITIN_TURN])

    assert not question.is_follow_up


@pytest.mark.parametrize("text", ["What is my situation?", "Who won the election?", "It decreased"])
def test_frequent_english_word_is_not_corrected(text):
    assert not parse_question(text).has_subject


@pytest.mark.parametrize("text", ["How do I iron a shirt?", "Where does this lead?"])
def test_marker_name_in_another_sense_is_ignored(text):
    assert not parse_question(text).has_subject


def test_denied_symptom_is_not_the_topic():
    assert parse_question("I'm not tired, I just want to know my ferritin").topic is None


def test_having_no_energy_is_a_symptom():
    assert parse_question("I have no energy").topic.id == "tiredness"


def test_keyword_combination_does_not_span_sentences():
    assert parse_question("I eat after work. My friend has a gym.").topic.id != "workout_fuel"


def test_background_of_a_long_message_is_not_the_topic():
    question = parse_question(
        "Sorry for the long post, but my cholesterol is flagged again and I do not see how. "
        "I run twice a week and I don't smoke. Is there anything I can do?"
    )

    assert (question.topic, question.intent) == (None, Intent.IMPROVE)


def test_first_symptom_mentioned_is_the_topic():
    assert parse_question("I'm exhausted and my nails keep breaking").topic.id == "tiredness"


def test_question_that_refers_to_its_first_half_is_not_split():
    assert parse_question("Is my LDL high and can that harm my heart?").parts == ()


def test_double_question_needs_the_markers_of_both_halves():
    question = parse_question("Why am I tired and what should I have for dinner?")

    assert {"tsh", "ldl_cholesterol"} <= set(question.marker_codes)


def test_named_supplement_does_not_load_the_markers_of_all_supplements():
    assert "ferritin" not in parse_question("How much vitamin D should I take?").marker_codes


def test_body_system_inside_a_symptom_is_not_a_named_marker():
    assert parse_question("My heart keeps racing").marker_groups == ()


def test_double_question_still_refers_to_the_earlier_turn():
    text = "Is that safe for my liver and do I need to fast before a test?"

    assert parse_question(text, None, [Turn("Can I take ibuprofen?")]).is_follow_up


def test_unprecedented_symptom_is_not_denied():
    assert parse_question("I've never had headaches like these").topic.id == "headache"


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("How do I change the time of my appointment?", "changing_a_booking"),
        ("Can my employer see my results?", "privacy"),
        ("Can I drink water the morning of the test?", "fasting_for_a_draw"),
        ("I sleep 8 hours but wake up unrefreshed", "tiredness"),
    ],
)
def test_specific_topic_outranks_a_word_that_it_shares(text, expected_id):
    assert parse_question(text).topic.id == expected_id


def test_subject_of_an_urgent_turn_is_not_inherited():
    turns = [Turn("My chest hurts", urgent_text="Call 911."), Turn("That is over. What is ApoB?")]

    assert parse_question("How do I lower it?", None, turns).topic is None


def test_intensifier_does_not_break_a_keyword():
    assert parse_question("I feel really low").topic.id == "low_mood"


def test_specific_symptom_outranks_a_complaint_about_a_body_part():
    assert parse_question("My foot feels tingly and weird").topic.id == "tingling"


def test_disliked_food_is_not_the_subject_of_a_follow_up():
    turns = [Turn("What should I have for breakfast?"), Turn("I don't like oats")]

    assert parse_question("Anything else?", None, turns).topic.id == "breakfast"


def test_detail_of_a_symptom_keeps_the_symptom_as_the_subject():
    turns = [Turn("I have headaches"), Turn("Mostly behind my eyes")]

    assert parse_question("Should I see someone?", None, turns).topic.id == "headache"


def test_long_message_about_the_results_is_an_overview():
    assert parse_question(
        "Sorry if this is a silly question, as I am new to all this. My membership began in the "
        "autumn, and my results show a few things in orange. Do I need to call a doctor?"
    ).is_overview


@pytest.mark.parametrize(
    "text",
    [
        "Asking for a friend, is a TSH of 7 high?",
        "My grandad is on warfarin, can he eat spinach?",
        "My toddler won't eat vegetables",
        "Is it normal for a teenager to sleep 12 hours?",
    ],
)
def test_question_for_another_person_is_recognized(text):
    assert parse_question(text).is_about_other_person


@pytest.mark.parametrize(
    "text", ["My sister has anemia, do my results show it?", "Is my uric acid ok? My dad has gout"]
)
def test_relative_mentioned_as_background_is_not_the_subject(text):
    assert not parse_question(text).is_about_other_person


def test_question_about_an_influence_on_the_results_is_not_an_overview():
    assert not parse_question("Does age change my results?").is_overview


def test_follow_up_about_a_marker_keeps_the_habit_that_it_refers_to():
    question = parse_question("Is that ok for my LDL?", None, [Turn("Can I eat eggs?")])

    assert question.topic.id == "eggs"


def test_intent_inside_a_longer_intent_is_ignored():
    assert parse_question("Did anything improve?").intent is Intent.BETTER


@pytest.mark.parametrize("text", ["How do I lower my energy bill?", "Should I frame my results?"])
def test_question_that_only_shares_words_with_an_overview_is_not_one(text):
    assert not parse_question(text).is_overview


def test_habit_that_the_member_quit_is_not_the_subject():
    assert parse_question("I quit smoking last year").topic is None


def test_question_about_an_earlier_flag_asks_for_the_history():
    assert parse_question("Why was my TSH high in 2024?").intent is Intent.HISTORY
