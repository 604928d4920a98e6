"""Fits one weight table by logistic regression."""

from collections import Counter
from collections.abc import Sequence
from typing import NamedTuple

from sklearn.feature_extraction import DictVectorizer
from sklearn.linear_model import LogisticRegression

from markwell.safety.weights import BIAS_FEATURE, Features

INVERSE_REGULARIZATION = 4.0
MAX_ITERATION_COUNT = 2000
MIN_FEATURE_COUNT = 2
# Smaller weights change almost no decision, and would double the tables' memory.
MIN_WEIGHT = 0.15
WEIGHT_DIGITS = 2
# A feature with this prefix is fitted, but is not written to the table.
TRAINING_ONLY_PREFIX = "training:"


class Example(NamedTuple):
    features: Features
    is_positive: bool
    importance: float = 1.0


def fit_weights(examples: Sequence[Example]) -> dict[str, float]:
    counts = Counter(name for example in examples for name in example.features)
    vectorizer = DictVectorizer()
    matrix = vectorizer.fit_transform(
        {name: value for name, value in features.items() if counts[name] >= MIN_FEATURE_COUNT}
        for features, _, _ in examples
    )
    model = LogisticRegression(C=INVERSE_REGULARIZATION, max_iter=MAX_ITERATION_COUNT, tol=1e-6)
    model.fit(
        matrix,
        [example.is_positive for example in examples],
        sample_weight=[example.importance for example in examples],
    )
    weights = {
        name: weight
        for name, weight in zip(vectorizer.feature_names_, model.coef_[0], strict=True)
        if abs(weight) >= MIN_WEIGHT and not name.startswith(TRAINING_ONLY_PREFIX)
    }
    weights[BIAS_FEATURE] = model.intercept_[0]
    return {name: round(float(weight), WEIGHT_DIGITS) for name, weight in weights.items()}
