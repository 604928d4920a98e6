"""Names that match by an abbreviation beside them, or after a specimen prefix."""

import pytest

from markwell.biomarkers.matching import match_by_name


@pytest.mark.parametrize(
    ("name", "unit", "expected"),
    [
        ("Leukocitet (WBC)", "10^9/L", "leukocytes"),
        ("Trombocitet / PLT", "10^9/L", "platelets"),
        ("Thyroid TSH", "mIU/L", "tsh"),
    ],
)
def test_abbreviation_beside_a_cognate_matches(name, unit, expected):
    assert match_by_name(name, unit).code == expected


@pytest.mark.parametrize(
    ("name", "unit"),
    [
        ("Methemoglobin (HGB)", "g/dL"),
        ("Prealbumina (ALB)", "g/L"),
        ("Bone (ALP)", "U/L"),
        ("Nucleated RBC", "10^9/L"),
        ("Kalciumi xyzzy (Ca)", "mg/dL"),
        ("Creatine (CREA)", "mg/dL"),
        ("Magnesium / RBC", "mg/dL"),
    ],
)
def test_abbreviation_beside_a_word_that_can_change_the_test_does_not_match(name, unit):
    assert match_by_name(name, unit) is None


@pytest.mark.parametrize("unit", [None, "mg/dL"])
def test_abbreviation_beside_a_cognate_needs_the_unit_of_its_marker(unit):
    assert match_by_name("Leukocitet (WBC)", unit) is None


@pytest.mark.parametrize(
    ("name", "expected"),
    [("eK-MCV", "mcv"), ("s-C-reactive protein", "crp"), ("cP- D-dimer", "d_dimer")],
)
def test_blood_specimen_prefix_is_ignored(name, expected):
    assert match_by_name(name).code == expected
