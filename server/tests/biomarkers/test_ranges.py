import pytest

from markwell.biomarkers.catalogue import get_biomarker
from markwell.biomarkers.ranges import find_reference_range, is_critical, is_range_mismatch


def find_bounds(code, sex="female", age=40, is_pregnant=False):
    found = find_reference_range(get_biomarker(code), sex=sex, age=age, is_pregnant=is_pregnant)
    return (found.low, found.high) if found else None


@pytest.mark.parametrize(("sex", "expected_bounds"), [("female", (12, 16)), ("male", (14, 18))])
def test_range_depends_on_sex(sex, expected_bounds):
    assert find_bounds("hemoglobin", sex=sex) == expected_bounds


@pytest.mark.parametrize(("age", "expected_high"), [(49, 2.5), (50, 3.5), (59, 3.5), (90, 6.5)])
def test_range_depends_on_age(age, expected_high):
    assert find_bounds("psa", sex="male", age=age) == (None, expected_high)


def test_shared_range_applies_without_sex_or_age():
    assert find_bounds("potassium", sex=None, age=None) == (3.5, 5)


def test_sex_specific_range_needs_a_known_sex():
    assert find_bounds("hemoglobin", sex=None) is None


def test_age_specific_range_needs_a_known_age():
    assert find_bounds("esr", age=None) is None


def test_adult_range_does_not_apply_to_a_childhood_result():
    assert find_bounds("alkaline_phosphatase", age=15) is None


def test_range_that_varies_in_pregnancy_does_not_apply():
    assert find_bounds("tsh", is_pregnant=True) is None


def test_range_unaffected_by_pregnancy_still_applies():
    assert find_bounds("potassium", is_pregnant=True) == (3.5, 5)


@pytest.mark.parametrize("code", ["estradiol", "progesterone", "fsh", "lh"])
def test_cycle_dependent_marker_has_no_female_range(code):
    assert find_bounds(code) is None


def test_decision_limit_excludes_its_upper_bound():
    ldl_range = find_reference_range(get_biomarker("ldl_cholesterol"), sex=None, age=None)
    assert not ldl_range.is_high_inclusive


@pytest.mark.parametrize(
    ("value", "expected"), [(2.9, True), (3.0, False), (6.0, False), (6.1, True)]
)
def test_critical_limit_follows_its_operator(value, expected):
    assert is_critical(get_biomarker("potassium"), value) is expected


@pytest.mark.parametrize(
    ("comparator", "value", "expected"),
    [
        (">", 6.0, True),
        (">=", 6.0, False),
        (">", 5.5, False),
        ("<", 7.0, False),
        ("<", 2.0, True),
        ("<=", 2.9, True),
        (">", 2.0, False),
    ],
)
def test_comparator_is_critical_only_when_every_possible_value_is(comparator, value, expected):
    assert is_critical(get_biomarker("potassium"), value, comparator) is expected


def test_marker_without_limits_is_never_critical():
    assert not is_critical(get_biomarker("ferritin"), 100_000)


@pytest.mark.parametrize(
    ("code", "value"), [("phosphate", 9.1), ("lead", 46), ("troponin_i", 300), ("troponin_t", 101)]
)
def test_value_past_a_published_high_limit_is_critical(code, value):
    assert is_critical(get_biomarker(code), value)


@pytest.mark.parametrize(
    ("code", "value", "low", "high"),
    [
        ("hematocrit", 0.315, 0.37, 0.47),
        ("ionized_calcium", 9.6, 9.0, 10.6),
        ("leukocytes", 0.01, None, 0.025),
    ],
)
def test_range_past_a_critical_limit_is_a_mismatch(code, value, low, high):
    assert is_range_mismatch(get_biomarker(code), value, low, high)


@pytest.mark.parametrize(
    ("code", "value", "low", "high"),
    [
        ("potassium", 7.0, 3.5, 5.1),
        ("potassium", 2.0, 3.5, 5.1),
        ("potassium", 7.0, None, None),
        ("glucose", 30, 0, 99),
        # The value is right, and only the range is in another unit.
        ("hemoglobin", 6.0, 1.2, 1.6),
    ],
)
def test_critical_value_with_a_plausible_or_distant_range_is_no_mismatch(code, value, low, high):
    assert not is_range_mismatch(get_biomarker(code), value, low, high)
