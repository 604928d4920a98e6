import pytest

from markwell.results.trends import (
    ChangeSignificance,
    classify_change,
    compute_personal_range,
    compute_rcv_limits,
)


def test_two_results_give_no_personal_range():
    assert compute_personal_range([100, 110]) is None


def test_personal_range_is_the_mean_plus_or_minus_two_sample_deviations():
    personal_range = compute_personal_range([6.0, 5.7, 5.4])

    assert (personal_range.low, personal_range.high) == pytest.approx((5.1, 6.3))


def test_personal_range_is_floored_at_zero():
    assert compute_personal_range([1, 2, 30]).low == 0


def test_personal_range_uses_the_newest_ten_results():
    personal_range = compute_personal_range([1000] + [50] * 10)

    assert (personal_range.high, personal_range.based_on_count) == (50, 10)


def test_rcv_limits_are_asymmetric():
    assert compute_rcv_limits(8.3, 2) == pytest.approx((-0.210, 0.266), abs=0.001)


@pytest.mark.parametrize(
    ("current", "expected"),
    [
        (12, ChangeSignificance.LARGE_DROP),
        (38, ChangeSignificance.WITHIN_VARIATION),
        (70, ChangeSignificance.LARGE_RISE),
    ],
)
def test_change_is_judged_against_biological_variation(current, expected):
    assert classify_change(41, current, cvi_percent=12.8) is expected


def test_change_is_not_judged_without_a_known_variation():
    assert classify_change(41, 12, cvi_percent=None) is None


def test_change_from_zero_is_not_judged():
    assert classify_change(0, 12, cvi_percent=12.8) is None
