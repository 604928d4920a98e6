import pytest

from markwell.biomarkers.identification import list_candidate_markers


def list_candidate_codes(loinc_codes, name, unit):
    return [marker.code for marker in list_candidate_markers(loinc_codes, name, unit)]


@pytest.mark.parametrize(
    ("loinc_code", "name", "unit", "expected_codes"),
    [
        ("6598-7", "Troponin I", "ng/L", ["troponin_i", "troponin_t"]),
        ("2085-9", "LDL cholesterol", "mg/dL", ["ldl_cholesterol", "hdl_cholesterol"]),
        ("3094-0", "Urea", "mg/dL", ["urea", "urea_nitrogen"]),
        ("1968-7", "Total bilirubin", "mg/dL", ["total_bilirubin", "direct_bilirubin"]),
        ("17861-6", "Ionized calcium", "mg/dL", ["ionized_calcium", "calcium"]),
        ("1521-4", "Fasting glucose", "mg/dL", ["glucose", "glucose_non_fasting"]),
        ("1558-6", "Random glucose", "mg/dL", ["glucose_non_fasting", "glucose"]),
    ],
)
def test_conflicting_name_and_code_give_both_markers(loinc_code, name, unit, expected_codes):
    assert list_candidate_codes((loinc_code,), name, unit) == expected_codes


@pytest.mark.parametrize(
    ("loinc_code", "name", "unit", "expected_code"),
    [
        ("30522-7", "CRP", "mg/L", "hs_crp"),
        ("1968-7", "Bilirubin", "mg/dL", "direct_bilirubin"),
        ("1521-4", "Glucose", "mg/dL", "glucose_non_fasting"),
    ],
)
def test_specific_code_narrows_a_generic_name(loinc_code, name, unit, expected_code):
    assert list_candidate_codes((loinc_code,), name, unit) == [expected_code]


@pytest.mark.parametrize(
    ("loinc_code", "name", "unit", "expected_code"),
    [
        ("1988-5", "hs-CRP", "mg/L", "hs_crp"),
        ("2345-7", "Random glucose", "mg/dL", "glucose_non_fasting"),
    ],
)
def test_specific_name_narrows_a_generic_code(loinc_code, name, unit, expected_code):
    assert list_candidate_codes((loinc_code,), name, unit) == [expected_code]


@pytest.mark.parametrize(
    ("loinc_code", "name", "unit", "expected_code"),
    [
        ("770-8", "Neutrophils", "10*9/L", "neutrophil_count"),
        ("736-9", "736-9", "/uL", "lymphocyte_count"),
        ("10835-7", "LPA01", "nmol/L", "lipoprotein_a_molar"),
    ],
)
def test_unit_selects_between_series_of_one_analyte(loinc_code, name, unit, expected_code):
    assert list_candidate_codes((loinc_code,), name, unit) == [expected_code]


def test_name_selects_between_conflicting_codes():
    assert list_candidate_codes(("6598-7", "10839-9"), "Troponin I", "ng/L") == ["troponin_i"]


def test_code_identifies_an_unknown_name():
    assert list_candidate_codes(("6598-7",), "TRP-X", "ng/L") == ["troponin_t"]
