"""Scores text with the tables in `data/weights/`, which `python -m training` writes."""

import json
import math
from collections.abc import Collection, Iterable, Mapping
from functools import cache
from itertools import pairwise

from markwell.safety.data_files import DATA_DIRECTORY

WEIGHTS_DIRECTORY = DATA_DIRECTORY / "weights"
BIAS_FEATURE = "_bias"
# Words are cut to this length, so that inflections share a weight.
STEM_LENGTH = 6
# A group's values shrink with its size, so that a long text does not outscore a short one.
GROUP_SIZE_EXPONENT = -0.4

Features = Mapping[str, float]


def compute_log_odds(table_name: str, features: Features) -> float:
    """Return the weighted sum of `features`. A feature that is not in the table counts 0."""
    weights = _load_weights(table_name)
    return weights[BIAS_FEATURE] + math.fsum(
        weights.get(name, 0.0) * value for name, value in features.items()
    )


def list_phrases(words: Iterable[str]) -> set[str]:
    """Return the stems of `words` and each pair of adjacent stems. "^" precedes the first."""
    stems = [word[:STEM_LENGTH] for word in words]
    return {*stems, *map(" ".join, pairwise(["^", *stems]))}


def scale_group(names: Collection[str]) -> dict[str, float]:
    return dict.fromkeys(names, max(len(names), 1) ** GROUP_SIZE_EXPONENT)


@cache
def _load_weights(table_name: str) -> dict[str, float]:
    content = (WEIGHTS_DIRECTORY / f"{table_name}.json").read_bytes()
    # Equal weights share one float object, which saves 1 MB in each process.
    weights: dict[str, float] = json.loads(content, parse_float=cache(float))
    return weights
