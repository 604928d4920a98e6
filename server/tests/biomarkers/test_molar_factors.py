import re

import pytest

from markwell.biomarkers.catalogue import get_biomarker
from markwell.biomarkers.units import convert_to_canonical

# IUPAC standard atomic weights.
ATOMIC_WEIGHTS = {
    "H": 1.008, "C": 12.011, "N": 14.007, "O": 15.999, "Mg": 24.305, "P": 30.974, "S": 32.06,
    "Ca": 40.078, "Fe": 55.845, "Co": 58.933, "Cu": 63.546, "Zn": 65.38, "Se": 78.971,
    "I": 126.904, "Hg": 200.592, "Pb": 207.2,
}  # fmt: skip
MARKER_CODES_BY_FORMULA = {
    "C27H46O": "total_cholesterol ldl_cholesterol hdl_cholesterol non_hdl_cholesterol "
    "vldl_cholesterol",
    "C57H104O6": "triglycerides",
    "C4H9NO2S": "homocysteine",
    "C6H12O6": "glucose glucose_non_fasting estimated_average_glucose",
    "C5H4N4O3": "uric_acid",
    "C15H11I4NO4": "free_t4 total_t4",
    "C15H12I3NO4": "free_t3 total_t3 reverse_t3",
    "Fe": "iron tibc uibc",
    "C33H36N4O6": "total_bilirubin direct_bilirubin indirect_bilirubin",
    "C4H7N3O": "creatinine",
    "N2": "urea_nitrogen",
    "CH4N2O": "urea",
    "Ca": "calcium corrected_calcium ionized_calcium",
    "Mg": "magnesium",
    "P": "phosphate",
    "C19H28O2": "testosterone free_testosterone",
    "C18H24O2": "estradiol",
    "C21H30O2": "progesterone",
    "C19H28O5S": "dhea_sulfate",
    "C21H30O5": "cortisol",
    "C27H44O2": "vitamin_d",
    "C63H88CoN14O14P": "vitamin_b12",
    "C19H19N7O6": "folate",
    "C4H6O4": "methylmalonic_acid",
    "C20H30O": "vitamin_a",
    "C8H10NO6P": "vitamin_b6",
    "C6H8O6": "vitamin_c",
    "C29H50O2": "vitamin_e",
    "Zn": "zinc",
    "Cu": "copper",
    "Se": "selenium",
    "Pb": "lead",
    "Hg": "mercury",
}


def calculate_molar_mass(formula):
    atoms = re.findall(r"([A-Z][a-z]?)([0-9]*)", formula)
    return sum(ATOMIC_WEIGHTS[element] * int(count or 1) for element, count in atoms)


@pytest.mark.parametrize(
    ("code", "formula"),
    [
        (code, formula)
        for formula, codes in MARKER_CODES_BY_FORMULA.items()
        for code in codes.split()
    ],
)
def test_one_mole_converts_like_the_molar_mass_in_grams(code, formula):
    biomarker = get_biomarker(code)
    expected_value = convert_to_canonical(biomarker, calculate_molar_mass(formula), "g/L")

    assert convert_to_canonical(biomarker, 1, "mol/L") == pytest.approx(expected_value, rel=0.001)
