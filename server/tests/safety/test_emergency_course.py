import pytest

from markwell.safety.emergency import detect_emergency
from markwell.safety.emergency_kinds import EmergencyKind
from markwell.safety.findings import extract_findings
from markwell.safety.spelling import correct_word
from markwell.safety.tokens import TokenizedText


def extract_concepts(text):
    return {finding.concept for finding in extract_findings(TokenizedText(text, correct_word))}


def test_adjacent_chronic_cue_marks_a_red_flag_as_longstanding():
    assert "longstanding" in extract_concepts("black stools for months")


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("bad knees for years. i have black stools", id="other_sentence"),
        pytest.param("bad knees for years but black stools", id="contrast"),
    ],
)
def test_chronic_cue_of_another_complaint_does_not_mark_a_red_flag(text):
    assert "longstanding" not in extract_concepts(text)


def test_onset_year_is_a_chronic_cue():
    assert "longstanding" in extract_concepts("short of breath since 2019")


def test_onset_year_of_a_background_condition_is_not_a_chronic_cue():
    assert "longstanding" not in extract_concepts("diabetic since 2019, short of breath")


def test_past_cue_dates_a_past_tense_sign_in_the_next_sentence():
    assert "longstanding" in extract_concepts("i ran a race last year. i had chest pain")


def test_past_cue_does_not_date_a_present_tense_sign():
    assert "longstanding" not in extract_concepts("i ran a race last year. my chest hurts")


def test_later_time_cue_in_the_sentence_ends_a_past_narrative():
    text = "i ran a race last year. i had chest pain today"

    assert "longstanding" not in extract_concepts(text)


def test_present_cue_that_ends_a_match_overrides_a_past_cue():
    assert "seizure" in extract_concepts("her seizure yesterday, she had surgery two years ago")


def test_worsening_cancels_an_earlier_assessment():
    assert "assessed" not in extract_concepts("they sent me home and it is getting worse")


def test_worsening_does_not_cancel_a_later_assessment():
    assert "assessed" in extract_concepts("it was getting worse and they sent me home")


def test_hypothetical_question_has_no_sign():
    assert "face_droop" not in extract_concepts("is a drooping face serious")


def test_actual_case_asserts_the_sign_of_a_hypothetical_question():
    text = "is a drooping face serious? it is happening right now"

    assert "face_droop" in extract_concepts(text)


@pytest.mark.parametrize(
    "text",
    [
        "been on paracetamol for my tooth, about 25 since last night",
        "checked the pills and 14 are missing",
        "how long do 50 ibuprofen take to wear off",
    ],
)
def test_tablet_count_without_a_verb_of_swallowing_is_an_overdose(text):
    assert detect_emergency(text).kind is EmergencyKind.OVERDOSE


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("counting my push ups, about 25 since last night", id="no_antecedent"),
        pytest.param("on tablets for my pulse, about 65 since last night", id="vital_sign"),
        pytest.param("on tablets for my ferritin, about 25 since june", id="biomarker"),
    ],
)
def test_bare_count_of_another_quantity_is_not_a_tablet_count(text):
    assert "many_tablets" not in extract_concepts(text)


def test_unnamed_low_reading_is_glucose():
    assert detect_emergency("my wife has a reading of 28 mg/dl").kind is EmergencyKind.GLYCEMIC


def test_unnamed_reading_is_not_glucose_when_another_biomarker_is_named():
    assert detect_emergency("about my hdl. i got a reading of 28 mg/dl") is None


def test_recurrence_of_a_past_stroke_alarms():
    text = "i had a tia in 2019 and it is happening again"

    assert detect_emergency(text).kind is EmergencyKind.STROKE


@pytest.mark.parametrize(
    ("text", "expected_kind"),
    [
        ("voices keep telling me what to do", EmergencyKind.SELF_HARM),
        ("gave birth last week and voices keep telling me what to do", EmergencyKind.PREGNANCY),
    ],
)
def test_kind_of_command_voices_depends_on_a_recent_birth(text, expected_kind):
    assert detect_emergency(text).kind is expected_kind


@pytest.mark.parametrize(
    "text",
    [
        "heart palpitations",
        "why is black stool a warning sign",
        "first aid kit for heavy bleeding",
        "ready to jump off the deep end",
        "chest day crushed me",
    ],
)
def test_general_question_idiom_or_weak_sign_is_routine(text):
    assert detect_emergency(text) is None


def test_normal_pulse_is_not_a_sign():
    assert "vital_function" not in extract_concepts("temp 36.9 and pulse 70")


def test_the_past_hour_is_not_the_past():
    assert detect_emergency("oxygen dropped to 85 in the past hour") is not None
