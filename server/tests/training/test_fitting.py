import pytest

from training.case_files import load_cases
from training.fitting import TRAINING_ONLY_PREFIX, Example, fit_weights


def build_examples(positive_feature, negative_feature):
    return [Example({positive_feature: 1.0}, True), Example({negative_feature: 1.0}, False)] * 5


def test_weight_has_the_sign_of_its_label():
    weights = fit_weights(build_examples("collapsed", "oats"))

    assert weights["collapsed"] > 0 > weights["oats"]


def test_feature_of_one_example_gets_no_weight():
    examples = [*build_examples("collapsed", "oats"), Example({"quorvexa": 1.0}, True)]

    assert "quorvexa" not in fit_weights(examples)


def test_training_only_feature_is_not_in_the_table():
    name = f"{TRAINING_ONLY_PREFIX}tuned"

    assert name not in fit_weights(build_examples(name, "oats"))


@pytest.mark.parametrize(
    ("classifier_name", "held_out_name"),
    [
        ("gate", "held_out"),
        ("gate", "answers_held_out"),
        ("emergency", "held_out"),
        ("emergency", "everyday_held_out"),
        ("emergency", "histories_held_out"),
    ],
)
def test_no_held_out_case_is_fitted(classifier_name, held_out_name):
    def load_texts(set_name):
        return {case.text.lower() for case in load_cases(classifier_name, set_name)}

    assert load_texts(held_out_name) & (load_texts("tuning") | load_texts("training")) == set()
