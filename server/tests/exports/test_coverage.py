"""Walks the database's metadata, so that a new table or secret column fails until it is handled."""

import csv
import re
from io import TextIOWrapper

import pytest
from sqlalchemy import select

from markwell.database import db
from markwell.exports.datasets import DATASETS
from tests.support.member_data import (
    count_member_rows,
    export_archive,
    fill_every_table,
    list_member_tables,
    read_dataset,
)

EXCLUDED_TABLES = {
    "draws": "A cache of `results`. Each draw is exported as a PDF.",
    "fact_fingerprints": "Hashes that keep a deleted memory fact from returning.",
    "log_tombstones": "Only the ids of deleted log entries.",
    "push_devices": "Push tokens.",
    "push_deliveries": "A work queue. The notifications themselves are exported.",
    "step_generation_requests": "A work queue.",
    "wearable_authorizations": "The OAuth secrets of a link in progress.",
}
SECRET_COLUMN_NAME = re.compile("token|secret|encrypted|digest|store_reference|_path$")


@pytest.fixture
def archive(member, clinician, run_jobs):
    fill_every_table(member, clinician, run_jobs)
    return export_archive(member)


def read_all_text(archive):
    names = [name for name in archive.namelist() if name.endswith((".json", ".csv", ".txt"))]
    return "".join(archive.read(name).decode() for name in names)


def test_every_member_table_is_exported_or_excluded_by_name():
    exported_names = [dataset.model.__tablename__ for dataset in DATASETS]

    assert sorted([*exported_names, *EXCLUDED_TABLES]) == sorted(
        table.name for table in list_member_tables()
    )


def test_every_dataset_has_the_members_rows(archive):
    assert [dataset.name for dataset in DATASETS if not read_dataset(archive, dataset.name)] == []


def test_another_members_rows_are_not_exported(member, create_user, clinician, run_jobs):
    fill_every_table(create_user(), clinician, run_jobs)
    row_counts = count_member_rows(member) | {"exports": 1}

    archive = export_archive(member)

    for dataset in DATASETS:
        expected_count = row_counts[dataset.model.__tablename__]
        assert len(read_dataset(archive, dataset.name)) == expected_count, dataset.name


def test_csv_and_json_have_the_same_columns_and_row_count(archive):
    for dataset in DATASETS:
        file = TextIOWrapper(archive.open(f"csv/{dataset.name}.csv"), "utf-8-sig", newline="")
        csv_keys = [list(row) for row in csv.DictReader(file)]

        assert csv_keys == [list(row) for row in read_dataset(archive, dataset.name)]


def test_no_value_of_a_secret_column_is_exported(app, archive):
    columns = [
        column
        for table in list_member_tables()
        for column in table.columns
        if SECRET_COLUMN_NAME.search(column.name)
    ]
    with app.app_context():
        values = [value for column in columns for value in db.session.scalars(select(column))]
    secrets = list(filter(None, values))
    text = read_all_text(archive)

    assert len(secrets) >= 6
    assert [secret for secret in secrets if secret in text] == []


def test_every_stored_file_is_exported(archive):
    photo_name = read_dataset(archive, "logs")[0]["photoFile"]
    pdf_name = read_dataset(archive, "lab_reports")[0]["pdfFile"]

    assert {photo_name, pdf_name} <= set(archive.namelist())
