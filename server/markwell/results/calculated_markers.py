"""Markers calculated from one draw's other results, all in the catalogue's conventional units."""

import math
from collections.abc import Callable, Mapping
from dataclasses import dataclass

from markwell.biomarkers.ranges import ADULT_AGE

# CKD-EPI 2021 (Inker et al., NEJM 385:1737): kappa, alpha and the sex factor.
_CKD_EPI_CONSTANTS = {"female": (0.7, -0.241, 1.012), "male": (0.9, -0.302, 1.0)}


@dataclass(frozen=True, slots=True)
class Formula:
    input_codes: tuple[str, str]
    evaluate: Callable[[float, float], float]


_FORMULAS = {
    "non_hdl_cholesterol": Formula(
        ("total_cholesterol", "hdl_cholesterol"), lambda total, hdl: total - hdl
    ),
    "triglyceride_hdl_ratio": Formula(
        ("triglycerides", "hdl_cholesterol"), lambda triglycerides, hdl: triglycerides / hdl
    ),
    "homa_ir": Formula(("glucose", "insulin"), lambda glucose, insulin: glucose * insulin / 405),
    "transferrin_saturation": Formula(("iron", "tibc"), lambda iron, tibc: 100 * iron / tibc),
}


def compute_egfr(creatinine_mg_dl: float, age_years: int, sex_at_birth: str) -> float:
    """Return the CKD-EPI 2021 eGFR in mL/min/1.73 m². `sex_at_birth` is female or male."""
    kappa, alpha, sex_factor = _CKD_EPI_CONSTANTS[sex_at_birth]
    ratio = creatinine_mg_dl / kappa
    exponent = alpha if ratio < 1 else -1.2
    return float(142 * ratio**exponent * 0.9938**age_years * sex_factor)


def calculate_markers(
    exact_values: Mapping[str, float],
    *,
    age_years: int | None,
    sex_at_birth: str | None,
    is_pregnant: bool,
) -> dict[str, float]:
    """Return each marker whose inputs are in `exact_values` and whose value is plausible."""
    inputs = {code: value for code, value in exact_values.items() if value > 0}
    calculated = {
        code: formula.evaluate(*(inputs[input_code] for input_code in formula.input_codes))
        for code, formula in _FORMULAS.items()
        if all(input_code in inputs for input_code in formula.input_codes)
    }
    # CKD-EPI is validated for adults who are not pregnant, and has two sets of constants.
    if (
        "creatinine" in inputs
        and age_years is not None
        and age_years >= ADULT_AGE
        and sex_at_birth in _CKD_EPI_CONSTANTS
        and not is_pregnant
    ):
        calculated["egfr"] = compute_egfr(inputs["creatinine"], age_years, sex_at_birth)
    return {code: value for code, value in calculated.items() if 0 < value < math.inf}
