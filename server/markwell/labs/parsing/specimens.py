"""Classification of specimen names and codes."""

import re

from markwell.biomarkers.matching import match_by_name
from markwell.results.observations import Specimen

# Words, HL7 table 0487 codes and SNOMED CT codes.
_URINE = re.compile(
    r"\b(?:urin\w*|ur|uacr|harn|orina|122575003|78014005|276833005|258574006)\b", re.IGNORECASE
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
    798-9 1754-1 2078-4 2161-8 2349-9 2350-7 2695-5 2828-2 2888-6 2955-3 3095-7 5770-3 5792-7
    5794-3 5804-0 5821-4 13945-1 14683-7 14957-5 17862-4 20454-5 20505-4 25428-4 30391-7 30405-5
    """.split()  # noqa: SIM905
)


def resolve_specimen(
    name: str, loinc_codes: tuple[str, ...], stated_specimen: Specimen | None
) -> Specimen | None:
    """Return the specimen of a test. A name such as "Urine glucose" overrides its panel's."""
    if not _URINE_LOINC_CODES.isdisjoint(loinc_codes):
        return Specimen.URINE
    named_specimen = classify_specimen(name)
    return stated_specimen if named_specimen in (Specimen.BLOOD, None) else named_specimen


def is_blood_only_test(name: str, unit: str) -> bool:
    """Tell whether a result must be of blood, so that it ends a section of another specimen."""
    marker = match_by_name(name, unit)
    if marker is None:
        return False
    return marker.code in _BLOOD_ONLY_MARKER_CODES or _SERUM.search(name) is not None


def classify_specimen(text: str) -> Specimen | None:
    """Return the specimen that `text` names. Urine wins, as in "Blood, urine"."""
    if _URINE.search(text):
        return Specimen.URINE
    if _OTHER.search(text):
        return Specimen.OTHER
    return Specimen.BLOOD if _BLOOD.search(text) else None
