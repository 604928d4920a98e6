"""Personal range and the significance of a change between two results."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

PERSONAL_RANGE_MIN_RESULTS = 3
PERSONAL_RANGE_MAX_RESULTS = 10

# 1.96 * sqrt(2): two-sided 95% confidence for the difference of two measurements.
_RCV_Z_SCORE = 2.77


@dataclass(frozen=True, slots=True)
class PersonalRange:
    low: float
    high: float
    based_on_count: int


class ChangeSignificance(StrEnum):
    WITHIN_VARIATION = "withinVariation"
    LARGE_RISE = "largeRise"
    LARGE_DROP = "largeDrop"


LARGE_CHANGES = (ChangeSignificance.LARGE_RISE, ChangeSignificance.LARGE_DROP)


def compute_personal_range(exact_values: Sequence[float]) -> PersonalRange | None:
    """Return mean ± 2 sample SD of the newest `exact_values`, which are ordered oldest first."""
    values = exact_values[-PERSONAL_RANGE_MAX_RESULTS:]
    if len(values) < PERSONAL_RANGE_MIN_RESULTS:
        return None
    mean = math.fsum(values) / len(values)
    # statistics.stdev computes with exact fractions, which is too slow for a read route.
    deviation = math.sqrt(math.fsum((value - mean) ** 2 for value in values) / (len(values) - 1))
    return PersonalRange(max(0.0, mean - 2 * deviation), mean + 2 * deviation, len(values))


def compute_rcv_limits(cvi_percent: float, cva_percent: float) -> tuple[float, float]:
    """Return the log-normal reference change values as fractions: (fall, rise)."""
    sigma = math.sqrt(math.log1p((cva_percent / 100) ** 2) + math.log1p((cvi_percent / 100) ** 2))
    return math.expm1(-_RCV_Z_SCORE * sigma), math.expm1(_RCV_Z_SCORE * sigma)


def classify_change(
    previous: float, current: float, cvi_percent: float | None
) -> ChangeSignificance | None:
    """Compare the change with the reference change value. None if that is undefined."""
    if cvi_percent is None or previous <= 0:
        return None
    # Reports omit analytical variation; half the biological variation is the usual quality goal.
    fall_limit, rise_limit = compute_rcv_limits(cvi_percent, cvi_percent / 2)
    relative_change = current / previous - 1
    if relative_change < fall_limit:
        return ChangeSignificance.LARGE_DROP
    if relative_change > rise_limit:
        return ChangeSignificance.LARGE_RISE
    return ChangeSignificance.WITHIN_VARIATION
