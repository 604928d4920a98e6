import tracemalloc
from io import BytesIO, RawIOBase
from random import Random
from uuid import uuid4
from zipfile import ZipFile

import pytest
from sqlalchemy import insert

from markwell.clock import get_utc_now
from markwell.database import db
from markwell.exports.archive import write_archive
from markwell.exports.table_files import format_cell
from markwell.logs.models import LogEntry
from markwell.meal_plans.models import MealPlan, PlanState
from tests.advisor.chat import Chat
from tests.next_steps.steps import get_steps
from tests.results.reports import MARCH, build_observation, store_draw, store_observations
from tests.reviews.queue import get_first_review, submit_decision
from tests.support.logs import add_meal_photo, create_entry
from tests.support.member_data import (
    LAB_PDF,
    export_archive,
    list_stored_files,
    read_dataset,
)

MEGABYTE = 1024 * 1024


class UnseekableFile(RawIOBase):
    """Accepts only appends, as an object store's upload does."""

    def __init__(self, file):
        self.file = file

    def write(self, content):
        return self.file.write(content)


def read_json_text(archive):
    names = [name for name in archive.namelist() if name.endswith(".json")]
    return "".join(archive.read(name).decode() for name in names)


def measure_peak_bytes(member, tmp_path):
    with member.application.app_context(), (tmp_path / "archive.zip").open("wb") as file:
        tracemalloc.start()
        write_archive(member.user_id, file)
        _, peak_bytes = tracemalloc.get_traced_memory()
        tracemalloc.stop()
    return peak_bytes


@pytest.fixture
def draft_opening(member):
    """The first words of an answer that is held for a clinician."""
    chat = Chat(member)
    chat.ask_question("should I stop my metformin?")
    return chat.list_reviews()[0].draft["text"].splitlines()[0][:40]


def test_held_draft_is_not_exported(member, draft_opening):
    assert draft_opening not in read_json_text(export_archive(member))


def test_rejected_draft_is_not_exported(member, clinician, draft_opening):
    submit_decision(
        clinician, get_first_review(clinician), "rejected", note="No", isNoteForMember=True
    )

    assert draft_opening not in read_json_text(export_archive(member))


def test_approved_draft_is_exported(member, clinician, draft_opening):
    submit_decision(clinician, get_first_review(clinician), "approved")

    assert draft_opening in read_json_text(export_archive(member))


@pytest.mark.parametrize("is_for_member", [True, False])
@pytest.mark.usefixtures("draft_opening")
def test_clinician_note_is_exported_only_if_marked_for_the_member(member, clinician, is_for_member):
    review = get_first_review(clinician)
    submit_decision(
        clinician, review, "rejected", note="Check adherence", isNoteForMember=is_for_member
    )

    assert ("Check adherence" in read_json_text(export_archive(member))) is is_for_member


def test_held_next_step_is_not_exported(member, run_jobs):
    store_draw(member, ferritin=8)
    run_jobs()
    assert get_steps(member)["heldCount"] > 0

    states = {step["state"] for step in read_dataset(export_archive(member), "next_steps")}

    assert states == {"released"}


@pytest.mark.parametrize("state", [PlanState.HELD, PlanState.REJECTED, PlanState.WITHDRAWN])
def test_unreleased_meal_plan_is_not_exported(app, member, state):
    with app.app_context():
        db.session.add(MealPlan(user_id=member.user_id, state=state, week_start=MARCH))
        db.session.commit()

    assert read_dataset(export_archive(member), "meal_plans") == []


def test_labs_pdf_replaces_the_rendered_one(member):
    store_observations(member, build_observation("ferritin", 40), pdf=LAB_PDF)

    archive = export_archive(member)

    assert [archive.read(name) for name in archive.namelist() if ".pdf" in name] == [LAB_PDF]


def test_draw_without_a_lab_pdf_is_rendered(member):
    store_observations(member, build_observation("ferritin", 40))

    assert export_archive(member).read(f"reports/{MARCH}-results.pdf").startswith(b"%PDF")


def test_photo_is_exported_unchanged(member):
    photo = member.get(add_meal_photo(member)).data

    archive = export_archive(member)

    assert archive.read(read_dataset(archive, "logs")[0]["photoFile"]) == photo


def test_missing_file_is_named_in_the_readme(member, tmp_path):
    add_meal_photo(member)
    list_stored_files(tmp_path)[0].unlink()

    archive = export_archive(member)

    assert read_dataset(archive, "logs")[0]["photoFile"] in archive.read("README.txt").decode()


def test_formula_is_escaped_in_csv_and_exact_in_json(member):
    member.patch("/profile", json={"firstName": "=1+1"})

    archive = export_archive(member)

    assert ",'=1+1," in archive.read("csv/profile.csv").decode()
    assert read_dataset(archive, "profile")[0]["firstName"] == "=1+1"


@pytest.mark.parametrize("text", ["=A1", "+1", "-1+1", "@SUM(A1)", " =A1", "\tA", "\rA", "＝A1"])
def test_text_that_starts_like_a_formula_is_escaped(text):
    assert format_cell(text) == f"'{text}"


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (-2.5, "-2.5"),
        (None, ""),
        ([], "[]"),
        (True, "true"),
        (["é"], '["é"]'),
        (MARCH, "2026-03-05"),
    ],
)
def test_other_values_are_not_escaped(value, expected):
    assert format_cell(value) == expected


def test_archive_is_written_to_an_unseekable_file(app, member):
    create_entry(member, "weight")
    output = BytesIO()

    with app.app_context():
        write_archive(member.user_id, UnseekableFile(output))

    assert read_dataset(ZipFile(output), "logs")[0]["payload"]["weightKg"] == 70


def test_large_file_is_not_loaded_into_memory(member, tmp_path):
    pdf = Random(1).randbytes(16 * MEGABYTE)
    store_observations(member, build_observation("ferritin", 40), pdf=pdf)

    assert measure_peak_bytes(member, tmp_path) < 8 * MEGABYTE


def test_large_table_is_not_loaded_into_memory(app, member, tmp_path):
    now = get_utc_now()
    row = {"user_id": member.user_id, "type": "sleep", "at": now, "edited_at": now}
    rows = [row | {"id": uuid4(), "payload": {"note": "z" * 2000}} for _ in range(8000)]
    with app.app_context():
        db.session.execute(insert(LogEntry), rows)
        db.session.commit()

    assert measure_peak_bytes(member, tmp_path) < 8 * MEGABYTE
