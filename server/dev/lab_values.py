"""Plausible in-range values for sample lab reports."""

from collections.abc import Iterable
from random import Random

from dev.lab_bundles import SamplePatient
from markwell.biomarkers.catalogue import get_biomarker
from markwell.biomarkers.definitions import Biomarker
from markwell.clock import get_utc_now

DEFAULT_CV_PERCENT = 3.0
MAX_CV_PERCENT = 8.0
ONE_SIDED_RANGE_MARGIN = 0.35

# For markers without a range, or whose typical value is far from the middle of it.
TYPICAL_VALUES = {
    "amh": 1.8,
    "anion_gap": 10,
    "basophil_count": 0.04,
    "basophil_percent": 0.6,
    "d_dimer": 0.25,
    "egfr": 98,
    "eosinophil_count": 0.15,
    "eosinophil_percent": 2.4,
    "estradiol": 38,
    "ferritin": 70,
    "free_psa": 0.25,
    "free_testosterone": 6,
    "fsh": 6.5,
    "hba1c": 5.2,
    "hcg": 1,
    "hs_crp": 0.8,
    "insulin": 6,
    "ldl_cholesterol": 84,
    "leptin": 9,
    "leukocytes": 6.2,
    "lh": 5.5,
    "lymphocyte_count": 2.0,
    "lymphocyte_percent": 32,
    "monocyte_count": 0.45,
    "neutrophil_count": 3.6,
    "progesterone": 0.6,
    "psa": 0.9,
    "thyroglobulin_antibodies": 2,
    "total_cholesterol": 168,
    "tpo_antibodies": 8,
    "troponin_i": 3,
    "troponin_t": 6,
    "vitamin_b1": 120,
}


def generate_values(
    marker_codes: Iterable[str], patient: SamplePatient, random: Random
) -> dict[str, float]:
    """Return a value for each marker, in the catalogue's unit and precision."""
    values = {}
    for biomarker in map(get_biomarker, marker_codes):
        cv_percent = min(biomarker.within_person_cv_percent or DEFAULT_CV_PERCENT, MAX_CV_PERCENT)
        variation = random.uniform(-cv_percent, cv_percent) / 100
        value = _get_typical_value(biomarker, patient) * (1 + variation)
        values[biomarker.code] = round(value, biomarker.us.precision)
    return values


def _get_typical_value(biomarker: Biomarker, patient: SamplePatient) -> float:
    if biomarker.code in TYPICAL_VALUES:
        return TYPICAL_VALUES[biomarker.code]
    lab_range = patient.find_range(biomarker, get_utc_now().date())
    low, high = (lab_range.low, lab_range.high) if lab_range else (None, None)
    if low is not None and high is not None:
        return (low + high) / 2
    if high is not None:
        return high * (1 - ONE_SIDED_RANGE_MARGIN)
    return 1.0 if low is None else low * (1 + ONE_SIDED_RANGE_MARGIN)
