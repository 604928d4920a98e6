from io import BytesIO

import pdfplumber
import pytest

from markwell.biomarkers.catalogue import list_biomarkers
from markwell.results.observations import LabRange, Observation
from tests.results.reports import (
    FEBRUARY,
    JANUARY,
    MARCH,
    build_observation,
    store_observations,
    store_values,
)
from tests.support.logs import create_entry

LIST_QUESTIONS = (
    "conditions",
    "medications",
    "supplements",
    "medicationAllergies",
    "otherAllergies",
)


def read_pages(member):
    with pdfplumber.open(BytesIO(member.get("/export/doctor-summary").data)) as pdf:
        return [" ".join(page.extract_text(use_text_flow=True).split()) for page in pdf.pages]


def read_text(member):
    return " ".join(read_pages(member))


def store_high_results(member):
    """Store two high results of every marker that has no critical limit."""
    markers = [marker for marker in list_biomarkers() if not marker.critical_limits]
    for collected_on in (JANUARY, MARCH):
        observations = [
            build_observation(marker.code, 50, collected_on, lab_range=LabRange(1, 2))
            for marker in markers
        ]
        store_observations(member, *observations)


def test_member_without_results_gets_one_page(member):
    (page,) = read_pages(member)

    assert "No results are on record yet." in page


def test_lapsed_member_gets_a_summary(create_user):
    assert "Lena" in read_text(create_user("lapsed"))


def test_flagged_result_lists_its_earlier_values(member):
    store_values(member, "ferritin", {JANUARY: 46, FEBRUARY: 41, MARCH: 12})

    text = read_text(member)

    assert "12 ng/mL Low" in text
    assert "41 Feb 2026 46 Jan 2026" in text


def test_result_that_is_back_in_range_is_only_counted(member):
    store_values(member, "ferritin", {JANUARY: 12, MARCH: 60})

    text = read_text(member)

    assert "0 out of range, 1 in range" in text
    assert "Ferritin" not in text


def test_result_in_an_unknown_unit_is_not_counted_as_in_range(member):
    store_observations(member, build_observation("ferritin", 60, raw_unit="furlongs"))

    assert "0 in range, 1 not compared with a range" in read_text(member)


def test_flagged_analyte_outside_the_catalogue_is_listed(member):
    observation = Observation(name="Digoxin", value=4, lab_range=LabRange(1, 2), collected_on=MARCH)
    store_observations(member, observation)

    assert "Digoxin" in read_text(member)


@pytest.mark.parametrize(("unit_system", "expected"), [("us", "180 mg/dL"), ("si", "10.0 mmol/L")])
def test_values_are_in_the_members_units(member, unit_system, expected):
    store_values(member, "glucose", {MARCH: 180})
    member.patch("/profile", json={"labUnitSystem": unit_system})

    assert expected in read_text(member)


@pytest.mark.parametrize(
    "expected",
    [
        "Medications Levothyroxine",
        "Supplements Vitamin D",
        "Medication allergies Penicillin",
        "Other allergies Peanuts",
    ],
)
def test_profile_answer_is_listed(member, expected):
    assert expected in read_text(member)


@pytest.mark.parametrize(("answer", "expected"), [(None, "Not answered"), ([], "None reported")])
def test_skipped_question_differs_from_none(member, answer, expected):
    member.patch("/profile", json={"medicationAllergies": answer})

    assert f"Medication allergies {expected}" in read_text(member)


def test_logged_medication_is_listed_with_its_dose(member):
    create_entry(member, "medication")

    assert "Metformin 500 mg" in read_text(member)


def test_markup_in_an_answer_stays_text(member):
    member.patch("/profile", json={"medications": ["<b>A & B"]})

    assert "<b>A & B" in read_text(member)


def test_largest_record_fits_two_pages_and_counts_its_omissions(member):
    entries = [f"{index:02} {'W' * 117}" for index in range(40)]
    member.patch("/profile", json=dict.fromkeys(LIST_QUESTIONS, entries))
    for log_type in ("medication", "supplement", "peptide"):
        for entry in entries[:4]:
            create_entry(member, log_type, name=f"{log_type} {entry}"[:120])
    store_high_results(member)

    pages = read_pages(member)

    assert len(pages) == 2
    assert "more, not shown" in pages[0]
    assert "more out of range" in pages[1]


def test_critical_result_comes_first(member):
    store_values(member, "potassium", {JANUARY: 6.8})
    store_high_results(member)

    assert "3 before Potassium" in read_pages(member)[0]
