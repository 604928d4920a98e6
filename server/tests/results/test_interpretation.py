from datetime import date

import pytest

from markwell.results.flags import Flag
from markwell.results.interpretation import MemberTraits, interpret_observation
from markwell.results.observations import Comparator, LabRange, Observation, Specimen

DATE_OF_BIRTH = date(1985, 6, 1)


def interpret_value(name, value, unit, member=None, **fields):
    observation = Observation(
        name=name, value=value, raw_unit=unit, collected_on=date(2026, 3, 1), **fields
    )
    return interpret_observation(observation, member)


def test_si_glucose_is_converted_before_it_is_judged():
    result = interpret_value("Glucose", 5.0, "mmol/L")

    assert (round(result.value), result.flag, result.is_critical) == (90, Flag.NORMAL, False)


def test_lab_range_is_converted_with_the_value():
    result = interpret_value("Glucose", 5.0, "mmol/L", lab_range=LabRange(3.9, 5.5))

    assert (round(result.ref_low), round(result.ref_high)) == (70, 99)


def test_lab_range_takes_precedence_over_the_catalogue():
    assert interpret_value("Glucose", 105, "mg/dL", lab_range=LabRange(70, 110)).flag is Flag.NORMAL


def test_inverted_lab_range_falls_back_to_the_catalogue():
    assert interpret_value("Glucose", 90, "mg/dL", lab_range=LabRange(110, 70)).is_catalogue_range


@pytest.mark.parametrize(("sex", "expected"), [("female", Flag.NORMAL), ("male", Flag.LOW)])
def test_catalogue_range_depends_on_sex(sex, expected):
    assert (
        interpret_value("Hemoglobin", 12.5, "g/dL", MemberTraits(sex, DATE_OF_BIRTH)).flag
        is expected
    )


def test_sex_specific_range_gives_no_flag_without_a_member():
    assert interpret_value("Hemoglobin", 12.5, "g/dL").flag is None


def test_range_that_varies_in_pregnancy_gives_no_flag():
    member = MemberTraits("female", DATE_OF_BIRTH, is_pregnant=True)

    assert interpret_value("Hemoglobin", 11.2, "g/dL", member).flag is None


def test_value_below_the_detection_limit_is_in_range():
    result = interpret_value(
        "hsCRP", 0.3, "mg/L", comparator=Comparator.LESS_THAN, lab_range=LabRange(high=3.0)
    )

    assert result.flag is Flag.NORMAL


@pytest.mark.parametrize(("value", "expected"), [(6.0, False), (6.1, True)])
def test_potassium_is_critical_only_above_six(value, expected):
    assert interpret_value("Potassium", value, "mmol/L").is_critical is expected


def test_urine_potassium_matches_no_marker_and_is_not_critical():
    result = interpret_value("Potassium", 400, "mmol/L", specimen=Specimen.URINE)

    assert (result.marker_code, result.is_critical) == (None, False)


def test_unknown_unit_keeps_the_raw_value_without_a_flag():
    result = interpret_value("Hemoglobin", 12.5, "g/mL", lab_range=LabRange(13, 18))

    assert (result.value, result.flag, result.has_unknown_unit) == (12.5, None, True)


def test_value_whose_range_contradicts_its_unit_raises_no_critical_alert():
    result = interpret_value("Hematocrit", 0.315, "%", lab_range=LabRange(0.37, 0.47))

    assert (result.has_unknown_unit, result.is_critical) == (True, False)


def test_lab_critical_mark_applies_with_an_unknown_unit():
    assert interpret_value("Hemoglobin", 12.5, "g/mL", is_lab_critical=True).is_critical


def test_conversion_follows_the_unit_rather_than_the_loinc_code():
    result = interpret_value("LDL", 4.6, "mmol/L", loinc_codes=("13457-7",))

    assert round(result.value) == 178


@pytest.mark.parametrize(
    ("name", "loinc_code", "value", "expected"),
    [
        ("Troponin I", "6598-7", 150, True),
        ("Troponin T", "10839-9", 150, True),
        ("Troponin I", "6598-7", 8, False),
    ],
)
def test_conflicting_result_is_critical_if_either_marker_would_be(
    name, loinc_code, value, expected
):
    result = interpret_value(name, value, "ng/L", loinc_codes=(loinc_code,))

    assert (result.marker_code, result.is_critical) == (None, expected)


@pytest.mark.parametrize(
    ("name", "value", "unit"),
    [("Platelets", 205000, "10^3/uL"), ("Hemoglobin", 135, "g/dL"), ("Hematocrit", 0.42, "%")],
)
def test_impossible_value_has_an_unknown_unit_and_is_not_critical(name, value, unit):
    result = interpret_value(name, value, unit)

    assert (result.has_unknown_unit, result.is_critical) == (True, False)


def test_coded_unit_is_used_when_the_printed_unit_is_unknown():
    assert interpret_value("Sodium", 140, "millimol", ucum_unit="mmol/L").value == 140


def test_unknown_analyte_is_flagged_against_its_lab_range():
    result = interpret_value("Digoxin", 3.2, "ug/L", lab_range=LabRange(0.8, 2.0))

    assert (result.marker_code, result.flag) == (None, Flag.HIGH)


def test_text_result_has_no_unit_warning():
    result = interpret_value("Potassium", None, None, text_value="Hemolyzed")

    assert (result.marker_code, result.has_unknown_unit) == ("potassium", False)


def test_value_that_overflows_on_conversion_stays_as_reported():
    assert interpret_value("Glucose", 1e308, "mmol/L").converted_value is None
