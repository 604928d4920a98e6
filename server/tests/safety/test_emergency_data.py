import re
from collections import Counter

import pytest

from markwell.biomarkers.catalogue import list_biomarkers
from markwell.safety.data_files import DATA_DIRECTORY
from markwell.safety.emergency import detect_emergency
from markwell.safety.emergency_data import load_emergency_directory, load_emergency_file
from markwell.safety.emergency_kinds import EmergencyKind
from markwell.safety.emergency_rules import load_rules
from markwell.safety.emergency_scoring import MODIFIERS

READINGS = load_emergency_file("readings").values()
DERIVED_CONCEPTS = {
    "critical_value",
    "family_history",
    "longstanding",
    "long_message",
    "medium_message",
    "settled",
    "tested",
    "undated_history",
}
CRITICAL_LIMITS = [
    pytest.param(biomarker, limit, id=f"{biomarker.code}{limit.operator}{limit.limit}")
    for biomarker in list_biomarkers()
    for limit in biomarker.critical_limits
]


def test_every_scored_concept_is_defined():
    defined_concepts = {
        *load_emergency_directory("concepts"),
        *(interval[0] for reading in READINGS for interval in reading.get("intervals", ())),
        *DERIVED_CONCEPTS,
    }

    rule_concepts = {
        concept
        for rule in load_rules()
        for group in (*rule.required, rule.excluded)
        for concept in group
    }

    assert {*rule_concepts, *MODIFIERS} - defined_concepts == set()


@pytest.mark.parametrize("directory_name", ["concepts", "rules", "terms"])
def test_no_name_is_defined_twice(directory_name):
    paths = (DATA_DIRECTORY / "emergency" / directory_name).glob("*.yaml")

    names = Counter(name for path in paths for name in re.findall(r"(?m)^\w+:", path.read_text()))

    assert [name for name, count in names.items() if count > 1] == []


@pytest.mark.parametrize(("biomarker", "limit"), CRITICAL_LIMITS)
def test_typed_value_past_a_catalogue_limit_alarms(biomarker, limit):
    reading = next(item for item in READINGS if item.get("marker_code") == biomarker.code)
    name = reading["names"].split("|")[0].replace("_", " ")
    value = limit.limit * (1.05 if limit.operator.startswith(">") else 0.95)

    emergency = detect_emergency(f"my {name} is {value:.2f} {biomarker.unit.replace('10*3', 'k')}")

    assert emergency.kind in (EmergencyKind.CRITICAL_VALUE, EmergencyKind.GLYCEMIC)
