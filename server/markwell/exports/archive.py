"""Writes the export ZIP. Rows are read in batches and files in chunks, so memory is bounded."""

from pathlib import Path
from shutil import copyfileobj
from string import Template
from time import gmtime
from typing import IO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import select

from markwell.clock import get_local_today
from markwell.database import db
from markwell.exports.datasets import DATASETS, PHOTO_FILE, REPORT_FILE, Dataset
from markwell.exports.fhir_bundle import build_bundle
from markwell.exports.table_files import write_csv, write_json
from markwell.labs.uploads import MAX_STORED_RESULT_COUNT
from markwell.logs.models import LogEntry
from markwell.profiles.models import Profile
from markwell.profiles.service import get_profile
from markwell.results.display import format_date
from markwell.results.draw_pdf import render_draw_pdf
from markwell.results.models import IS_CURRENT_RESULT, Draw, LabReport, Result, ResultSource
from markwell.results.schemas import DrawDetail
from markwell.services import get_services

README_TEMPLATE_PATH = Path(__file__).parent / "data" / "README.txt"
ROW_BATCH_SIZE = 500
DRAW_BATCH_SIZE = 10


def write_archive(user_id: UUID, file: IO[bytes]) -> None:
    """Write the member's archive to `file`, which need not be seekable."""
    profile = get_profile(user_id)
    with ZipFile(file, "w") as archive:
        for dataset in DATASETS:
            _write_dataset(archive, dataset, user_id)
        _write_fhir_bundles(archive, profile)
        _write_rendered_pdfs(archive, profile)
        missing_names = _copy_stored_files(archive, user_id)
        archive.writestr(_build_entry("README.txt"), _build_readme(profile, missing_names))


def _build_entry(name: str) -> ZipInfo:
    entry = ZipInfo(name, gmtime()[:6])
    entry.compress_type = ZIP_STORED if name.endswith(".jpg") else ZIP_DEFLATED
    return entry


def _write_dataset(archive: ZipFile, dataset: Dataset, user_id: UUID) -> None:
    statement = dataset.build_statement(user_id).execution_options(yield_per=ROW_BATCH_SIZE)
    # A ZIP has one open entry at a time, so each format runs the query.
    for extension, write_rows in (("json", write_json), ("csv", write_csv)):
        entry = _build_entry(f"{extension}/{dataset.name}.{extension}")
        with db.session.execute(statement) as rows, archive.open(entry, "w") as file:
            write_rows(file, list(map(to_camel, rows.keys())), rows)


def _write_fhir_bundles(archive: ZipFile, profile: Profile) -> None:
    """Write the current measured results, in as many bundles as the import's limit requires."""
    statement = (
        select(Result, LabReport.lab_name)
        .join(LabReport)
        .where(Result.user_id == profile.user_id, IS_CURRENT_RESULT)
        .where(Result.source != ResultSource.CALCULATED)
        .order_by(Result.collected_on, Result.name, Result.id)
        .execution_options(yield_per=MAX_STORED_RESULT_COUNT)
    )
    for number, rows in enumerate(db.session.execute(statement).partitions(), start=1):
        bundle = build_bundle(profile, [(result, lab_name) for result, lab_name in rows])
        archive.writestr(_build_entry(f"fhir/results-{number}.json"), to_json(bundle, indent=2))


def _write_rendered_pdfs(archive: ZipFile, profile: Profile) -> None:
    """Render each draw that the lab's own PDF does not cover."""
    statement = (
        select(Draw.detail_json)
        .filter_by(user_id=profile.user_id)
        .order_by(Draw.collected_on)
        .execution_options(yield_per=DRAW_BATCH_SIZE)
    )
    for draw in map(DrawDetail.model_validate_json, db.session.scalars(statement)):
        if any(document.kind == "rendered" for document in draw.documents):
            pdf = render_draw_pdf(draw, profile.first_name, profile.dob)
            archive.writestr(_build_entry(f"reports/{draw.collected_on}-results.pdf"), pdf)


def _copy_stored_files(archive: ZipFile, user_id: UUID) -> list[str]:
    """Copy lab PDFs and photos. Return the names of those deleted since the snapshot."""
    statements = (
        select(LabReport.pdf_path, REPORT_FILE).where(
            LabReport.user_id == user_id, LabReport.pdf_path.is_not(None)
        ),
        select(LogEntry.photo_path, PHOTO_FILE).where(
            LogEntry.user_id == user_id, LogEntry.photo_path.is_not(None)
        ),
    )
    missing_names = []
    for statement in statements:
        for path, name in db.session.execute(statement.execution_options(yield_per=ROW_BATCH_SIZE)):
            try:
                source = get_services().storage.open_file(str(path))
            except FileNotFoundError:
                missing_names.append(name)
                continue
            with source, archive.open(_build_entry(name), "w") as target:
                copyfileobj(source, target)
    return missing_names


def _build_readme(profile: Profile, missing_names: list[str]) -> str:
    template = Template(README_TEMPLATE_PATH.read_text(encoding="utf-8"))
    readme = template.substitute(date=format_date(get_local_today(profile.time_zone)))
    if missing_names:
        readme += "\nThese files were no longer available:\n" + "\n".join(missing_names) + "\n"
    return readme
