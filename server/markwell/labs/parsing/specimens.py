"""Classification of specimen names and codes."""

import re

from markwell.biomarkers.matching import match_by_name
from markwell.biomarkers.translation import translate_text
from markwell.results.observations import Specimen

# Words, HL7 table 0487 codes and SNOMED CT codes.
_URINE = re.compile(
    r"\b(?:urin\w*|ur|uacr|122575003|78014005|276833005|258574006)\b", re.IGNORECASE
)
_OTHER = re.compile(
    r"\b(?:stool|f(?:a?e)c(?:es|al)|stl|csf|cerebrospinal|saliva\w*|semen|seminal|sputum|swab|"
    r"sweat|hair|tissue(?! transglutaminase)|fluid|dialysate|119339001|258450006|119342007)\b",
    re.IGNORECASE,
)
_BLOOD = re.compile(
    r"\b(?:blood|serum|plasma|bld[acv]?|ser|plas|wb|119297000|119364003|119361006|122555007)\b",
    re.IGNORECASE,
)
_SERUM = re.compile(r"\b(?:serum|plasma)\b", re.IGNORECASE)
_URINALYSIS_TEST = re.compile(r"sp(?:ecific|\.)? ?gravity|urobilinogen", re.IGNORECASE)
_BLOOD_ONLY_MARKER_CODES = frozenset(
    """
    alkaline_phosphatase alt apolipoprotein_b ast crp esr ferritin free_t3 free_t4 ggt hba1c
    hdl_cholesterol hematocrit hs_crp insulin ldl_cholesterol mcv platelets psa shbg
    total_cholesterol triglycerides tsh vitamin_b12 vitamin_d
    """.split()  # noqa: SIM905
)
# Urine tests that labs often name only by the analyte, such as "Glucose" or "Creatinine".
_URINE_LOINC_CODES = frozenset(
    """
    725-2 798-9 799-7 1754-1 1799-6 1977-8 1978-6 2004-0 2078-4 2144-4 2161-8 2349-9 2350-7 2598-1
    2695-5 2778-9 2828-2 2888-6 2955-3 3086-6 3092-4 3095-7 5770-3 5792-7 5794-3 5804-0 5821-4
    13539-2 13945-1 14683-7 14934-4 14938-5 14957-5 15076-3 17862-4 18488-7 19124-7 20408-1
    20409-9 20454-5 20505-4 20624-3 21476-7 21525-1 22700-9 22705-8 25428-4 30004-6 30391-7
    30405-5 33051-4 33052-2 35204-7 35212-0 35674-1 35675-8 35676-6 35677-4 35678-2 46419-8
    46702-7 51487-7 53328-1
    """.split()  # noqa: SIM905
)
_CEREBROSPINAL_LOINC_CODES = frozenset(
    """
    791-4 792-2 805-2 806-0 1746-7 2070-1 2342-4 2528-8 2880-3 14744-7 26454-9 26465-5
    """.split()  # noqa: SIM905
)


def resolve_specimen(
    name: str, loinc_codes: tuple[str, ...], stated_specimen: Specimen | None
) -> Specimen | None:
    """Return the specimen of a test. A name such as "Urine glucose" overrides its panel's."""
    if not _URINE_LOINC_CODES.isdisjoint(loinc_codes):
        return Specimen.URINE
    if not _CEREBROSPINAL_LOINC_CODES.isdisjoint(loinc_codes):
        return Specimen.OTHER
    named_specimen = classify_specimen(name)
    return stated_specimen if named_specimen in (Specimen.BLOOD, None) else named_specimen


def infer_specimen(name: str, unit: str) -> Specimen | None:
    """Return the specimen of a test that has only one, which then starts a section."""
    if _URINALYSIS_TEST.fullmatch(translate_text(name)):
        return Specimen.URINE
    marker = match_by_name(name, unit)
    is_blood = marker and (marker.code in _BLOOD_ONLY_MARKER_CODES or _SERUM.search(name))
    return Specimen.BLOOD if is_blood else None


def classify_specimen(text: str) -> Specimen | None:
    """Return the specimen that `text` names. Urine wins, as in "Blood, urine"."""
    english_text = translate_text(text)
    if _URINE.search(english_text):
        return Specimen.URINE
    if _OTHER.search(english_text):
        return Specimen.OTHER
    return Specimen.BLOOD if _BLOOD.search(english_text) else None
