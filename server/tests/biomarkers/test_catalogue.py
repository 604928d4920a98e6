from collections import Counter, defaultdict

import pytest

from markwell.biomarkers.catalogue import (
    find_biomarker,
    get_biomarker,
    list_biomarkers,
    list_body_systems,
)
from markwell.biomarkers.matching import iterate_name_keys, match_by_name
from markwell.biomarkers.ranges import is_critical
from markwell.biomarkers.units import (
    can_convert,
    convert_to_canonical,
    convert_to_display,
    list_entry_units,
    normalize_unit,
)

for_each_biomarker = pytest.mark.parametrize(
    "biomarker", list_biomarkers(), ids=lambda biomarker: biomarker.code
)


def compute_loinc_check_digit(digits):
    total = 0
    for index, digit in enumerate(reversed(digits)):
        total += sum(divmod(int(digit) * (2 if index % 2 == 0 else 1), 10))
    return str(-total % 10)


def find_duplicates(values):
    return [value for value, count in Counter(values).items() if count > 1]


def list_range_bounds(biomarker):
    bounds = [bound for entry in biomarker.ranges for bound in (entry.low, entry.high)]
    return [bound for bound in bounds if bound is not None]


def test_catalogue_has_at_least_130_markers():
    assert len(list_biomarkers()) >= 130


@pytest.mark.parametrize("field", ["code", "name", "short_name"])
def test_identifying_field_is_unique(field):
    assert find_duplicates(getattr(biomarker, field) for biomarker in list_biomarkers()) == []


def test_loinc_code_belongs_to_one_marker():
    codes = [code for biomarker in list_biomarkers() for code in biomarker.loinc_codes]
    assert find_duplicates(codes) == []


def test_name_key_belongs_to_one_marker():
    codes_by_key = defaultdict(set)
    for biomarker in list_biomarkers():
        for entry in iterate_name_keys(biomarker):
            codes_by_key[entry].add(biomarker.code)
    assert {key: codes for key, codes in codes_by_key.items() if len(codes) > 1} == {}


def test_body_systems_are_listed_in_sort_order():
    sort_orders = [system.sort_order for system in list_body_systems()]
    assert sort_orders == list(range(1, len(sort_orders) + 1))


def test_get_biomarker_raises_for_an_unknown_code():
    with pytest.raises(KeyError):
        get_biomarker("unknown")


def test_find_biomarker_returns_none_for_an_unknown_code():
    assert find_biomarker("unknown") is None


@for_each_biomarker
def test_loinc_check_digits_are_valid(biomarker):
    digits = [code.split("-")[0] for code in biomarker.loinc_codes]
    expected_codes = tuple(f"{value}-{compute_loinc_check_digit(value)}" for value in digits)
    assert biomarker.loinc_codes == expected_codes


@for_each_biomarker
def test_every_name_matches_its_marker(biomarker):
    names = (biomarker.name, biomarker.short_name, *biomarker.aliases)
    cases = [(name, biomarker.unit) for name in names]
    cases += [(name, unit) for unit, names in biomarker.aliases_by_unit.items() for name in names]
    assert [case for case in cases if match_by_name(*case) is not biomarker] == []


@for_each_biomarker
def test_short_name_fits_a_list_row(biomarker):
    assert len(biomarker.short_name) <= 20


@for_each_biomarker
def test_entry_units_are_convertible_ucum_codes(biomarker):
    for unit in list_entry_units(biomarker):
        assert normalize_unit(unit) == unit
        assert can_convert(biomarker, unit)


@for_each_biomarker
def test_excluded_units_are_recognised(biomarker):
    assert [unit for unit in biomarker.excluded_units if normalize_unit(unit) is None] == []


@for_each_biomarker
def test_si_conversion_round_trips(biomarker):
    si_value = convert_to_display(biomarker, 7.5, "si")
    assert convert_to_canonical(biomarker, si_value, biomarker.si.unit) == pytest.approx(7.5)


@for_each_biomarker
def test_display_precision_keeps_range_bounds_within_ten_percent(biomarker):
    for unit_system, display_unit in (("us", biomarker.us), ("si", biomarker.si)):
        for bound in list_range_bounds(biomarker):
            value = convert_to_display(biomarker, bound, unit_system)
            assert round(value, display_unit.precision) == pytest.approx(value, rel=0.1)


@for_each_biomarker
def test_range_bounds_are_in_order(biomarker):
    for reference_range in biomarker.ranges:
        bounds = [b for b in (reference_range.low, reference_range.high) if b is not None]
        assert bounds
        assert bounds == sorted(set(bounds))


@for_each_biomarker
def test_ranges_for_one_sex_cover_every_adult_age_once(biomarker):
    for sex in ("female", "male"):
        ranges = [entry for entry in biomarker.ranges if entry.sex in (None, sex)]
        covered_ages = [
            age
            for entry in ranges
            for age in range(entry.min_age or 18, (entry.max_age or 120) + 1)
        ]
        assert covered_ages in ([], list(range(18, 121)))


@for_each_biomarker
def test_range_bounds_are_not_critical(biomarker):
    assert [bound for bound in list_range_bounds(biomarker) if is_critical(biomarker, bound)] == []
