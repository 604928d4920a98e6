import pytest

from markwell.advisor.value_check import find_misstated_markers
from tests.advisor.contexts import HIGH_LDL, LOW_FERRITIN, NORMAL_TSH, build_context

RESULTS = build_context(HIGH_LDL, LOW_FERRITIN, NORMAL_TSH).results


@pytest.mark.parametrize(
    "text",
    [
        "Your **ferritin is 12 ng/mL**, below the range of 24 to 307.",
        "Ferritin fell from 41 to 12 ng/mL since June 2026.",
        "Your ferritin is low and your TSH is normal at 1.8.",
        "Retest ferritin in 8 to 12 weeks.",
        "Your LDL was 142 mg/dL on 12 December.",
        f"| LDL | 142 mg/dL |\n| TSH | 1.8 {NORMAL_TSH.unit} |",
        "Your ferritin is low. Walk for 30 minutes and sleep 8 hours.",
    ],
)
def test_statement_that_matches_the_records_is_accepted(text):
    assert find_misstated_markers(text, RESULTS) == []


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("Your ferritin is 21 ng/mL.", "ferritin"),
        ("Your **ferritin** is **21**.", "ferritin"),
        ("Your ferritin is 41 ng/mL.", "ferritin"),
        ("Your ferritin is 12 mg/dL.", "ferritin"),
        ("Ferritin rose from 12 to 41 ng/mL.", "ferritin"),
        ("Your ferritin is normal.", "ferritin"),
        ("Look at your ferritin. It is 15 ng/mL.", "ferritin"),
        ("At 15 ng/mL, your ferritin needs attention.", "ferritin"),
        ("Your ferritin is 12 and your TSH is 12.", "tsh"),
        ("Your bad cholesterol is 124.", "ldl_cholesterol"),
        ("Your vitamin D is 30 ng/mL.", "vitamin_d"),
    ],
)
def test_wrong_value_unit_or_flag_is_found(text, expected_code):
    assert find_misstated_markers(text, RESULTS) == [expected_code]
