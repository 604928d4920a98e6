"""Builders of contexts and answers for the pure tests."""

from datetime import date
from uuid import uuid4

from markwell.advisor.built_in.generator import generate_answer
from markwell.advisor.context import MarkerResult, Measurement, MemberContext
from markwell.advisor.parsing import parse_question
from markwell.biomarkers.catalogue import get_biomarker
from markwell.biomarkers.units import format_unit
from markwell.results.flags import Flag
from markwell.results.trends import ChangeSignificance

TODAY = date(2027, 1, 10)


def build_result(marker_code, value, flag="normal", previous=None, **fields):
    earlier = (Measurement(previous, f"{previous:g}", date(2026, 6, 12)),) if previous else ()
    defaults = {
        "latest": Measurement(value, f"{value:g}", date(2026, 12, 12)),
        "unit": format_unit(get_biomarker(marker_code).unit),
        "flag": flag and Flag(flag),
        "ref_low": "1",
        "ref_high": "20",
        "earlier": earlier,
    }
    return MarkerResult(result_id=uuid4(), marker_code=marker_code, **defaults | fields)


def build_context(*results, **fields):
    results_by_code = {result.marker_code: result for result in results}
    return MemberContext(today=TODAY, results=results_by_code, **fields)


LOW_FERRITIN = build_result(
    "ferritin", 12, "low", 41, ref_low="24", ref_high="307", change=ChangeSignificance.LARGE_DROP
)
NORMAL_TSH = build_result(
    "tsh",
    1.8,
    previous=1.9,
    ref_low="0.5",
    ref_high="4",
    change=ChangeSignificance.WITHIN_VARIATION,
)
HIGH_LDL = build_result("ldl_cholesterol", 142, "high", ref_low=None, ref_high="100")
RESULTS = (HIGH_LDL, NORMAL_TSH, LOW_FERRITIN)


def answer_question(text, results=RESULTS, turns=(), **fields):
    return generate_answer(parse_question(text, None, turns), build_context(*results, **fields))
