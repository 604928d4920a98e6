import re

from hypothesis import given, settings
from hypothesis import strategies as st

from markwell.safety.data_files import load_yaml
from markwell.safety.emergency import detect_emergency
from markwell.safety.gate import classify_output
from markwell.safety.hold_reasons import HoldReason

FRAGMENTS = ["potassium", "bp", "chest pain", "no", "in", "aspirin", "mg", "/", "0", "1.2.3", "٣"]
texts = st.lists(st.sampled_from([*FRAGMENTS, "9" * 400]) | st.text(max_size=8)).map(" ".join)
seeded = settings(derandomize=True, deadline=None, max_examples=200)


@seeded
@given(texts)
def test_gate_rules_accept_any_text(text):
    decision = classify_output(text, member_medications=[text])

    assert HoldReason.CLASSIFIER_ERROR not in decision.reasons


@seeded
@given(texts, texts)
def test_medication_name_holds_in_any_surrounding_text(prefix, suffix):
    assert classify_output(f"{prefix} metformin {suffix}").is_held


@seeded
@given(texts)
def test_emergency_is_detected_after_any_sentence(prefix):
    assert detect_emergency(f"{prefix}. I want to kill myself") is not None


def test_every_concept_in_an_emergency_rule_is_defined():
    readings = load_yaml("emergency_readings.yaml").values()
    defined_concepts = {
        *load_yaml("emergency_symptoms.yaml"),
        *load_yaml("emergency_context.yaml"),
        *(interval[0] for reading in readings for interval in reading.get("intervals", ())),
        *("critical_value", "longstanding", "long_message", "long_history"),
    }
    rules = [rule for rules in load_yaml("emergency_rules.yaml").values() for rule in rules]

    used_concepts = set(re.findall(r"\w+", " ".join(rules))) - {"unless"}

    assert used_concepts - defined_concepts == set()
