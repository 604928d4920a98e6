"""Classification of specimen names and codes."""

import re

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


def classify_specimen(text: str) -> Specimen | None:
    """Return the specimen that `text` names. Urine wins, as in "Blood, urine"."""
    if _URINE.search(text):
        return Specimen.URINE
    if _OTHER.search(text):
        return Specimen.OTHER
    return Specimen.BLOOD if _BLOOD.search(text) else None
