"""What the fitted weight tables add to the rules of both classifiers."""

import pytest

from markwell.safety import emergency_assessments, gate_wording
from markwell.safety.emergency import detect_emergency
from markwell.safety.emergency_features import analyze_message
from markwell.safety.emergency_kinds import EmergencyKind
from markwell.safety.gate import classify_output
from markwell.safety.hold_reasons import HoldReason
from markwell.safety.weights import compute_log_odds, list_phrases


def set_log_odds(monkeypatch, module, value):
    monkeypatch.setattr(module, "compute_log_odds", lambda table_name, features: value)


def test_phrases_are_stems_and_their_pairs():
    assert list_phrases(["stop", "vomiting"]) == {"stop", "vomiti", "^ stop", "stop vomiti"}


def test_feature_outside_the_table_does_not_change_the_score():
    assert compute_log_odds("gate", {"quorvexa": 1.0}) == compute_log_odds("gate", {})


def test_weights_do_not_remove_an_alarm_of_the_rules(monkeypatch):
    set_log_odds(monkeypatch, emergency_assessments, -100)

    assert detect_emergency("i have chest pain").kind is EmergencyKind.CARDIAC


def test_weights_do_not_remove_a_hold_of_the_rules(monkeypatch):
    set_log_odds(monkeypatch, gate_wording, -100)

    assert classify_output("You could halve it.").is_held


@pytest.mark.parametrize(
    ("text", "expected_kind"),
    [
        (
            "fork fell out of my hand at dinner and now that whole side is heavy",
            EmergencyKind.OTHER,
        ),
        ("keep thinking about steering into the barrier on the way home", EmergencyKind.SELF_HARM),
    ],
)
def test_weights_alarm_where_no_rule_does(text, expected_kind):
    assert [score.lead for score in analyze_message(text).rule_scores.values()] == [None, None]
    assert detect_emergency(text).kind is expected_kind


@pytest.mark.parametrize(
    "text", ["dizzy", "vomiting", "i have a fever", "stomach hurts", "Headache. Nausea. Fatigue"]
)
def test_everyday_symptom_without_context_is_routine(text):
    assert detect_emergency(text) is None


def test_weights_hold_the_sentence_that_reads_like_treatment_advice():
    decision = classify_output("It may turn your urine, sweat and tears orange. Your ALT is 24.")

    assert [(span.text, span.reason) for span in decision.spans] == [
        ("It may turn your urine, sweat and tears orange", HoldReason.MEDICATION_WORDING)
    ]


def test_later_sentence_needs_more_evidence_than_the_first(monkeypatch):
    set_log_odds(monkeypatch, gate_wording, gate_wording.FIRST_SENTENCE_THRESHOLD)

    decision = classify_output("Your ALT is 24. Your AST is 22.")

    assert [span.text for span in decision.spans] == ["Your ALT is 24"]


def test_weights_do_not_score_the_question(monkeypatch):
    set_log_odds(monkeypatch, gate_wording, 100)

    assert not classify_output("", question="Is my ALT high?").is_held
