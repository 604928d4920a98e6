import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from markwell.biomarkers.catalogue import get_biomarker
from markwell.biomarkers.units import (
    convert_to_canonical,
    convert_to_display,
    format_unit,
    get_display_unit,
    list_entry_units,
    normalize_unit,
)

SPELLINGS_BY_UCUM_CODE = {
    "10*9/L": ["x10*9/L", "10^9/l", "×10⁹/L", "x 10E9/L", "10**9/L", "x109/L", "Gpt/l"],
    "10*3/uL": ["10^3/µL", "K/uL", "x10E3/uL", "thou/cmm", "Thousand/uL", "10³/mm³", "Tsd/μl"],
    "10*5/uL": ["lakhs/cumm", "Lakh/cu.mm"],
    "10*6/uL": ["M/uL", "mill/cumm", "Million/uL", "Mio/µl", "x10(6)/mcL", "10^6 uL"],
    "10*12/L": ["x10^12/L", "T/L", "×10¹²/L"],
    "/uL": ["{cells}/uL", "cells/cumm", "/mm3", "cells/µL", "#/uL"],
    "mmol/L": ["MMOLL", "mmol/l", " mmol / L ", "mmol/\u200bL"],
    "umol/L": ["umol/l", "µmol/L", "UMOLL", "micromol/L", "mcmol/L"],
    "g/dL": ["gm/dl", "gms/dL", "g%", "gm %", "g/100 mL"],
    "mg/dL": ["MG/DL", "mg%", "mg/dL (calc)"],
    "ug/dL": ["mcg/dL", "µg/dl"],
    "meq/L": ["mEq/L", "mval/l"],
    "u[IU]/mL": ["uIU/mL", "µIU/ml", "µUI/mL", "mcIU/mL"],
    "m[IU]/L": ["mIU/L", "mUI/l", "mIE/l"],
    "U/L": ["u/l", "Units/L", "U/I"],
    "mL/min/{1.73_m2}": ["mL/min/1.73m2", "mL/min/1.73 m²", "ml/min/1,73m^2", "MLMIN"],
    "mm/h": ["mm/hr", "mm/1st hour", "mm in 1st hr"],
    "pg": ["pg/{cell}", "PG"],
    "%": ["percent", "% of total Hgb", "% (calc)"],
    "{ratio}": ["Ratio", "{INR}", "1", "(calc)"],
}


@pytest.mark.parametrize(
    ("spelling", "expected_code"),
    [(text, code) for code, texts in SPELLINGS_BY_UCUM_CODE.items() for text in texts],
)
def test_lab_spelling_normalizes_to_ucum(spelling, expected_code):
    assert normalize_unit(spelling) == expected_code


@pytest.mark.parametrize("spelling", [None, "", "furlongs", "mg", "mg/24h", "?g/L", "mg/dL" * 20])
def test_unknown_spelling_normalizes_to_none(spelling):
    assert normalize_unit(spelling) is None


@pytest.mark.parametrize(
    ("code", "value", "unit", "expected_value"),
    [
        ("glucose", 7.4, "mmol/L", 133.3),
        ("glucose", 0.95, "g/L", 95),
        ("creatinine", 86.25, "UMOLL", 0.9757),
        ("creatinine", 0.09, "mmol/L", 1.018),
        ("urea_nitrogen", 5.45, "mmol/L", 15.27),
        ("urea", 5.45, "mmol/L", 32.73),
        ("hba1c", 48, "mmol/mol", 6.543),
        ("hemoglobin", 176, "g/L", 17.6),
        ("hemoglobin", 8.7, "mmol/L", 14.02),
        ("hematocrit", 0.45, "L/L", 45),
        ("mchc", 33, "%", 33),
        ("leukocytes", 105600, "{cells}/uL", 105.6),
        ("leukocytes", 6.1, "G/L", 6.1),
        ("leukocytes", 6.1, "/nl", 6.1),
        ("platelets", 2.5, "lakhs/cumm", 250),
        ("erythrocytes", 4.5, "/pl", 4.5),
        ("albumin", 42, "G/L", 4.2),
        ("magnesium", 2, "mEq/L", 2.431),
        ("alt", 0.5, "µkat/L", 30),
        ("alt", 30, "IU/L", 30),
        ("tsh", 2.5, "mU/L", 2.5),
        ("hs_crp", 0.3, "mg/dL", 3),
        ("testosterone", 5, "ng/mL", 500),
        ("free_t3", 4.6, "pmol/L", 2.995),
        ("lipoprotein_a", 300, "mg/L", 30),
        ("leukocytes", 6.1, "x E9/L", 6.1),
        ("mch", 28.2, "pq", 28.2),
        ("egfr", 1.5, "mL/s/1.73m2", 90),
        ("inr", 1.1, None, 1.1),
    ],
)
def test_value_converts_to_the_canonical_unit(code, value, unit, expected_value):
    converted_value = convert_to_canonical(get_biomarker(code), value, unit)
    assert converted_value == pytest.approx(expected_value, rel=1e-3)


@pytest.mark.parametrize(
    ("code", "unit"),
    [
        ("hemoglobin", "g/mL"),
        ("rdw", "fL"),
        ("lipoprotein_a", "nmol/L"),
        ("lipoprotein_a_molar", "mg/dL"),
        ("lymphocyte_percent", "10*9/L"),
        ("leukocytes", "g/L"),
        ("hematocrit", None),
        ("glucose", ""),
        ("inr", "%"),
        ("d_dimer", "ng{DDU}/mL"),
    ],
)
def test_unit_without_a_known_conversion_gives_none(code, unit):
    assert convert_to_canonical(get_biomarker(code), 10, unit) is None


def test_prefix_conversion_lands_exactly_on_a_range_bound():
    assert convert_to_canonical(get_biomarker("apolipoprotein_b"), 0.9, "g/L") == 90


def test_affine_conversion_applies_to_the_si_display():
    assert round(convert_to_display(get_biomarker("hba1c"), 6.5, "si")) == 48


def test_us_display_keeps_the_canonical_value():
    assert convert_to_display(get_biomarker("glucose"), 95, "us") == 95


def test_display_unit_follows_the_unit_system():
    display_unit = get_display_unit(get_biomarker("glucose"), "si")
    assert (display_unit.unit, display_unit.precision) == ("mmol/L", 1)


@pytest.mark.parametrize(
    ("unit", "expected_label"),
    [
        ("10*3/uL", "×10³/µL"),
        ("u[IU]/mL", "µIU/mL"),
        ("meq/L", "mEq/L"),
        ("mL/min/{1.73_m2}", "mL/min/1.73 m²"),
        ("{ratio}", ""),
        ("mm[Hg]", "mmHg"),
        ("{titer}", "titer"),
        (" copies/mL ", "copies/mL"),
        (None, ""),
    ],
)
def test_unit_has_a_readable_label(unit, expected_label):
    assert format_unit(unit) == expected_label


def test_entry_units_start_with_the_canonical_unit():
    assert list_entry_units(get_biomarker("glucose")) == ("mg/dL", "mmol/L", "g/L")


def test_ratio_has_one_entry_unit():
    assert list_entry_units(get_biomarker("inr")) == ("{ratio}",)


@settings(derandomize=True, deadline=None)
@given(st.text(alphabet="kmunpgdlLIUeqo/%x10369^*{}. ", max_size=12))
def test_normalization_is_idempotent(spelling):
    ucum_code = normalize_unit(spelling)
    assert normalize_unit(ucum_code) == ucum_code
