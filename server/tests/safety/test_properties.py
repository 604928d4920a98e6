from hypothesis import given, settings
from hypothesis import strategies as st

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
