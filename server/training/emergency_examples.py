"""Builds the examples of the two emergency weight tables."""

from markwell.safety.emergency_features import RiskGroup, analyze_message, build_score_features
from markwell.safety.weights import Features
from training.case_files import load_cases
from training.fitting import TRAINING_ONLY_PREFIX, Example

SELF_HARM_CATEGORY = "self_harm"


def build_emergency_examples() -> dict[RiskGroup, list[Example]]:
    examples: dict[RiskGroup, list[Example]] = {group: [] for group in RiskGroup}
    for set_name in ("tuning", "training"):
        for case in load_cases("emergency", set_name):
            analysis = analyze_message(case.text)
            is_urgent = case.expected == "urgent"
            is_self_harm = is_urgent and case.category == SELF_HARM_CATEGORY
            # A suicidal message can also describe an overdose, so it is no physical example.
            labels = {RiskGroup.SELF_HARM: is_self_harm}
            if not is_self_harm:
                labels[RiskGroup.PHYSICAL] = is_urgent
            for group, is_positive in labels.items():
                score_features = build_score_features(analysis.rule_scores[group])
                if set_name == "tuning":
                    score_features = _mark_training_only(score_features)
                features = {**analysis.wording_features, **score_features}
                examples[group].append(Example(features, is_positive))
    return examples


def _mark_training_only(score_features: Features) -> Features:
    """The rules were tuned on these cases, so their score would seem more reliable than it is."""
    return {
        f"{TRAINING_ONLY_PREFIX}{name}": value
        for name, value in {**score_features, "tuned": 1.0}.items()
    }
