import pytest

from markwell.results.flags import Flag, compute_flag
from markwell.results.observations import Comparator, LabRange


@pytest.mark.parametrize(
    ("value", "expected"),
    [(3.4, Flag.LOW), (3.5, Flag.NORMAL), (5.1, Flag.NORMAL), (5.2, Flag.HIGH)],
)
def test_inclusive_bounds_are_in_range(value, expected):
    assert compute_flag(value, None, LabRange(3.5, 5.1)) is expected


def test_value_on_an_exclusive_upper_bound_is_high():
    assert compute_flag(200, None, LabRange(high=200, is_high_inclusive=False)) is Flag.HIGH


def test_value_on_an_exclusive_lower_bound_is_low():
    assert compute_flag(40, None, LabRange(low=40, is_low_inclusive=False)) is Flag.LOW


def test_one_sided_range_has_no_upper_limit():
    assert compute_flag(95, None, LabRange(low=60)) is Flag.NORMAL


def test_range_without_bounds_gives_no_flag():
    assert compute_flag(95, None, LabRange()) is None


@pytest.mark.parametrize(
    ("comparator", "value", "bounds", "expected"),
    [
        ("<", 0.3, LabRange(high=3.0), Flag.NORMAL),
        ("<", 0.3, LabRange(0, 3.0), Flag.NORMAL),
        ("<", 3.0, LabRange(high=3.0, is_high_inclusive=False), Flag.NORMAL),
        ("<", 15, LabRange(low=60), Flag.LOW),
        ("<", 60, LabRange(low=60), Flag.LOW),
        (">", 60, LabRange(low=60), Flag.NORMAL),
        (">", 3.0, LabRange(0.8, 3.0), Flag.HIGH),
    ],
)
def test_censored_value_is_flagged_when_all_possible_values_agree(
    comparator, value, bounds, expected
):
    assert compute_flag(value, Comparator(comparator), bounds) is expected


@pytest.mark.parametrize(
    ("comparator", "value", "bounds"),
    [
        ("<", 5, LabRange(high=3.0)),
        ("<", 0.5, LabRange(0.2, 1.5)),
        ("<=", 60, LabRange(low=60)),
        (">", 60, LabRange(low=90)),
        (">=", 3.0, LabRange(0.8, 3.0)),
    ],
)
def test_censored_value_has_no_flag_when_possible_values_disagree(comparator, value, bounds):
    assert compute_flag(value, Comparator(comparator), bounds) is None
