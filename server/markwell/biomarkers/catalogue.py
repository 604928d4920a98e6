"""Loads the catalogue files once per process and looks markers up by code."""

from functools import cache
from pathlib import Path

from markwell.biomarkers.definitions import Biomarker, BodySystem, BodySystemFile
from markwell.data_files import read_yaml_file

DATA_DIRECTORY = Path(__file__).parent / "data"


@cache
def list_biomarkers() -> tuple[Biomarker, ...]:
    """Return every marker in display order: by body system, then by position in its file."""
    system_files = [_read_system_file(path) for path in DATA_DIRECTORY.glob("*.yaml")]
    return tuple(
        Biomarker.model_validate({**fields, "system": system_file.system})
        for system_file in sorted(system_files, key=lambda file: file.system.sort_order)
        for fields in system_file.biomarkers
    )


@cache
def list_body_systems() -> tuple[BodySystem, ...]:
    """Return every body system in display order."""
    return tuple(dict.fromkeys(biomarker.system for biomarker in list_biomarkers()))


def get_biomarker(code: str) -> Biomarker:
    """Return the marker with `code`. Raises KeyError for an unknown code."""
    return _index_by_code()[code]


def find_biomarker(code: str) -> Biomarker | None:
    """Return the marker with `code`, or None for an unknown code."""
    return _index_by_code().get(code)


@cache
def _index_by_code() -> dict[str, Biomarker]:
    return {biomarker.code: biomarker for biomarker in list_biomarkers()}


def _read_system_file(path: Path) -> BodySystemFile:
    return BodySystemFile.model_validate(read_yaml_file(path))
