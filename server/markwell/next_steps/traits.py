"""Derives the member's traits and each result's finding, which select step templates."""

import re
from collections.abc import Mapping

from markwell.next_steps.library import Finding, Trait
from markwell.profiles.choices import AlcoholUse, PregnancyStatus, SmokingStatus
from markwell.profiles.models import Profile
from markwell.results.flags import OUT_OF_RANGE_FLAGS, Flag
from markwell.results.schemas import ResultItem
from markwell.results.trends import ChangeSignificance

# In ng/mL, which equals µg/L. From this level, iron deficiency is unlikely to explain small red
# cells or a low serum iron.
MIN_AMPLE_FERRITIN = 100

_HISTORY_PATTERNS = {
    Trait.KIDNEY_DISEASE: r"kidney|renal|\bckd\b|dialysis",
    Trait.HEART_DISEASE: r"heart|cardi|angina|coronary|atrial",
    Trait.TREATED_THYROID: r"thyroxine|synthroid|levoxyl|liothyronine|methimazole|carbimazole",
}
_FINDINGS_BY_CHANGE: dict[ChangeSignificance | None, Finding] = {
    ChangeSignificance.LARGE_RISE: Finding.RISING,
    ChangeSignificance.LARGE_DROP: Finding.FALLING,
}


def collect_traits(profile: Profile, results: Mapping[str, ResultItem]) -> frozenset[Trait]:
    history = " ".join([*(profile.conditions or ()), *(profile.medications or ())]).lower()
    traits = {trait for trait, pattern in _HISTORY_PATTERNS.items() if re.search(pattern, history)}
    if profile.pregnancy_status not in (None, PregnancyStatus.NONE):
        traits.add(Trait(str(profile.pregnancy_status)))
    if profile.smoking_status is SmokingStatus.CURRENT:
        traits.add(Trait.SMOKER)
    if profile.alcohol_use in (AlcoholUse.WEEKLY, AlcoholUse.DAILY):
        traits.add(Trait.DRINKER)
    if "egfr" in results and results["egfr"].flag is Flag.LOW:
        traits.add(Trait.KIDNEY_DISEASE)
    if "ferritin" in results and (results["ferritin"].value or 0) >= MIN_AMPLE_FERRITIN:
        traits.add(Trait.AMPLE_IRON_STORES)
    return frozenset(traits)


def classify_finding(result: ResultItem) -> Finding | None:
    """Return None for a result that has no applicable range."""
    if result.is_critical:
        return Finding.CRITICAL
    if result.flag is None:
        return None
    if result.flag in OUT_OF_RANGE_FLAGS:
        return Finding(result.flag)
    if result.change is None:
        return Finding.NORMAL
    if result.change.is_improved:
        return Finding.IMPROVED
    return _FINDINGS_BY_CHANGE.get(result.change.significance, Finding.NORMAL)
