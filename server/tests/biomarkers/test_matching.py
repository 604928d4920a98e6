import pytest

from markwell.biomarkers.catalogue import list_biomarkers
from markwell.biomarkers.matching import is_non_blood, match_by_loinc, match_by_name
from markwell.biomarkers.units import list_entry_units


def match_code(name, unit=None):
    biomarker = match_by_name(name, unit)
    return biomarker.code if biomarker else None


@pytest.mark.parametrize(
    ("loinc_code", "expected_code"),
    [
        ("2093-3", "total_cholesterol"),
        ("14647-2", "total_cholesterol"),
        ("35200-5", "total_cholesterol"),
        (" 6298-4 ", "potassium"),
        ("1988-5", "crp"),
        ("30522-7", "hs_crp"),
        ("3091-6", "urea"),
        ("22664-7", "urea_nitrogen"),
        ("48643-1", "egfr"),
        ("43583-4", "lipoprotein_a_molar"),
    ],
)
def test_loinc_code_matches_its_marker(loinc_code, expected_code):
    assert match_by_loinc(loinc_code).code == expected_code


def test_urine_potassium_loinc_code_does_not_match():
    assert match_by_loinc("2828-2") is None


@pytest.mark.parametrize(
    ("name", "expected_code"),
    [
        ("CHOLESTEROL, TOTAL", "total_cholesterol"),
        ("Cholesterol [Moles/\u200bvolume] in Serum or Plasma", "total_cholesterol"),
        ("Cholesterol in HDL", "hdl_cholesterol"),
        ("Cholesterol (LDL), calculated", "ldl_cholesterol"),
        ("Non HDL Cholesterol", "non_hdl_cholesterol"),
        ("Haemoglobin (Hb)", "hemoglobin"),
        ("Hemoglobin (g/dL)", "hemoglobin"),
        ("Glycosylated Haemoglobin (HbA1c)", "hba1c"),
        ("HbA1c %", "hba1c"),
        ("Haemoglobin A1c level - IFCC standardised", "hba1c"),
        ("S. Creatinine", "creatinine"),
        ("fP-Glukos", "glucose"),
        ("Ferritin, S", "ferritin"),
        ("Fasting Blood Sugar (FBS)", "glucose"),
        ("S.G.P.T.", "alt"),
        ("ALT/SGPT", "alt"),
        ("TSH - Thyroid Stimulating Hormone", "tsh"),
        ("TSH Thyroid Stimulating Hormone", "tsh"),
        ("Thyroxine (T4), Free", "free_t4"),
        ("T4,Free(Direct)", "free_t4"),
        ("Vitamin D, 25-Hydroxy, Total", "vitamin_d"),
        ("Testosterone, Total, LC/MS/MS", "testosterone"),
        ("Oestradiol", "estradiol"),
        ("Hämoglobin", "hemoglobin"),
        ("Total Leucocyte Count (TLC)", "leukocytes"),
        ("Carbon Dioxide, Total", "carbon_dioxide"),
        ("Calcium (ionised)", "ionized_calcium"),
        ("Mean Corpuscular Hemoglobin (MCH)", "mch"),
        ("Mean Corpuscular Hemoglobin Concentration (MCHC)", "mchc"),
        ("C-Reactive Protein", "crp"),
        ("C-Reactive Protein (hs)", "hs_crp"),
        ("Cholesterol/HDL", "cholesterol_hdl_ratio"),
        ("Total Cholesterol : HDL Ratio", "cholesterol_hdl_ratio"),
        ("Neutrophils (Absolute)", "neutrophil_count"),
        ("Red Cell Dist. Width (RDW-CV)", "rdw"),
        ("Mean Cell Hb Conc (MCHC)", "mchc"),
        ("Glucose (Hexokinase)", "glucose"),
        ("Serum potassium level (XE2pz)", "potassium"),
        ("ALT (with PLP)", "alt"),
        ("CRP (hs-CRP)", "hs_crp"),
        ("Hematocrit (HCT / PCV)", "hematocrit"),
        ("Neutrophils (%)", "neutrophil_percent"),
        ("DHEAS", "dhea_sulfate"),
        ("S_Kreatinin", "creatinine"),
        ("S Ferritin", "ferritin"),
        ("S-25-OH vitamin D", "vitamin_d"),
        ("Kreatinin i.S.", "creatinine"),
        ("UA (Uric acid)", "uric_acid"),
        ("Cholesterol in LDL/Cholesterol in HDL", "ldl_hdl_ratio"),
        ("Cholesterol - HDL (Method: Enzymatic)", "hdl_cholesterol"),
        ("Mean corpuscular hemoglobin concentration by Automated count", "mchc"),
        ("M C H C", "mchc"),
        ("LDLCholesterol", "ldl_cholesterol"),
        ("Protein [Mass/volume] in Serum or Plasma", "total_protein"),
        ("MCV [Entitic volume] by Automated count", "mcv"),
        ("INR in Platelet poor plasma by Coagulation assay", "inr"),
        ("eGFR/1.73m2 (CKD-EPI 2021)", "egfr"),
    ],
)
def test_printed_name_matches_its_marker(name, expected_code):
    assert match_code(name) == expected_code


@pytest.mark.parametrize(
    ("name", "unit", "expected_code"),
    [
        ("Neutrophils", "%", "neutrophil_percent"),
        ("Neutrophils", "x10^9/L", "neutrophil_count"),
        ("Neutrophils", "G/L", "neutrophil_count"),
        ("Neutrophils", None, None),
        ("Urea", "MMOLL", "urea_nitrogen"),
        ("Urea", "mg/dL", "urea"),
        ("Blood Urea Nitrogen", "mg/dL", "urea_nitrogen"),
        ("RDW", "%", "rdw"),
        ("RDW", "fL", "rdw_sd"),
        ("Lipoprotein (a)", "mg/dL", "lipoprotein_a"),
        ("Lipoprotein (a)", "nmol/L", "lipoprotein_a_molar"),
        ("K", "mmol/L", "potassium"),
        ("K", None, None),
        ("TC", "mg/dL", "total_cholesterol"),
        ("TC", "cells/cumm", "leukocytes"),
    ],
)
def test_unit_selects_between_markers_with_one_name(name, unit, expected_code):
    assert match_code(name, unit) == expected_code


def test_every_name_matches_its_marker_in_each_entry_unit():
    mismatches = [
        (name, unit, match_code(name, unit))
        for biomarker in list_biomarkers()
        for name in (biomarker.name, biomarker.short_name, *biomarker.aliases)
        for unit in list_entry_units(biomarker)
        # Urea in mmol/L is the same quantity as urea nitrogen, and is stored as that marker.
        if biomarker.code != "urea" and match_code(name, unit) != biomarker.code
    ]

    assert mismatches == []


def test_unknown_unit_does_not_prevent_a_match():
    assert match_code("Hemoglobin", "g/mL") == "hemoglobin"


@pytest.mark.parametrize(
    ("name", "unit"),
    [
        ("Potassium, Urine", "mmol/L"),
        ("U-Creatinine", "mmol/L"),
        ("Glucose (CSF)", "mg/dL"),
        ("Cortisol, salivary", "nmol/L"),
        ("WBC", "/hpf"),
        ("Calcium", "mg/24 h"),
        ("Albumin", "mg/L"),
        ("UA Glucose", "mg/dL"),
    ],
)
def test_non_blood_result_does_not_match(name, unit):
    assert match_code(name, unit) is None


@pytest.mark.parametrize(
    ("name", "unit"),
    [
        ("Albumin/Creatinine Ratio", None),
        ("Urea/Creatinine Ratio", None),
        ("HDL/LDL Ratio", None),
        ("HDL/Cholesterol", None),
        ("AST/ALT", None),
        ("Na/K", "mmol/L"),
        ("Vitamin D, 1,25-Dihydroxy", "pg/mL"),
        ("Vitamin K", "nmol/L"),
        ("Hemoglobin A2", "%"),
        ("Hemoglobin (F)", None),
        ("Hemoglobin, S", None),
        ("Plasma Hemoglobin", "mg/dL"),
        ("Folate, Whole Blood", "ng/mL"),
        ("Lead, Serum", "ug/dL"),
        ("Hexokinase, RBC", None),
        ("Magnesium, RBC", "mg/dL"),
        ("Folate (RBC)", "ng/mL"),
        ("Glucose (2 hr)", "mg/dL"),
        ("Glucose-6-phosphate dehydrogenase", None),
        ("CK-MB", "U/L"),
        ("CA 125", "U/mL"),
        ("TSH receptor antibody", "IU/L"),
        ("Oxidized LDL", "U/L"),
        ("17-OH Progesterone", "ng/mL"),
        ("Nucleated RBC", None),
        ("eGFR African American", "mL/min/1.73m2"),
        ("Free PSA", "%"),
        ("Free Testosterone %", None),
        ("TG", "ng/mL"),
        ("Urea (BUN)", "mg/dL"),
        ("Reticulocyte Hemoglobin (MCH)", "pg"),
        ("LDL", "nmol/L"),
        ("DHEA", "ng/dL"),
        ("25-OH Vitamin D (D2)", "ng/mL"),
        ("Cholesterol in HDL/Cholesterol.total", None),
        ("Ca++", "mg/dL"),
        ("Ferittin", "ng/mL"),
        ("Protein", "g/L"),
        ("Cr", "nmol/L"),
        ("PTT-LA", "s"),
        ("CKD-EPI", None),
    ],
)
def test_similar_analyte_does_not_match(name, unit):
    assert match_code(name, unit) is None


@pytest.mark.parametrize(
    ("name", "unit"),
    [
        ("T4", "pmol/L"),
        ("T4", "ng/dL"),
        ("T3", "ng/L"),
        ("Testosterone", "pg/mL"),
        ("Vitamin D", "pg/mL"),
        ("Hemoglobin", "mg/dL"),
        ("Albumin", "mg/dL"),
        ("Creatinine", "mL/min"),
        ("HbA1c", "mmol/L"),
    ],
)
def test_unit_of_a_related_test_prevents_a_match(name, unit):
    assert match_code(name, unit) is None


@pytest.mark.parametrize("name", ["", "Blood", "Total", "()", "%", "Glucose" + " " * 200])
def test_empty_or_oversized_name_does_not_match(name):
    assert match_code(name) is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [("URINALYSIS", True), ("Pleural fluid", True), ("Serum", False), ("Uric acid", False)],
)
def test_specimen_text_is_classified(text, expected):
    assert is_non_blood(text) is expected
