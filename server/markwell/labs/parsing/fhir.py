"""The parser of FHIR R4 JSON and NDJSON."""

from collections.abc import Iterable, Iterator
from dataclasses import replace
from datetime import date, datetime
from functools import lru_cache
from typing import TypeVar

from markwell.labs.parsing.attachments import decode_pdf
from markwell.labs.parsing.dates import parse_date, parse_timestamp
from markwell.labs.parsing.fhir_index import Entry, ResourceIndex
from markwell.labs.parsing.fhir_resources import (
    DiagnosticReport,
    Event,
    FhirObservation,
    FhirSpecimen,
    Organization,
    Patient,
    Reference,
    ServiceRequest,
)
from markwell.labs.parsing.fhir_values import read_component
from markwell.labs.parsing.limits import MAX_NAME_LENGTH, check_result_count, clean_text
from markwell.labs.parsing.report import ParsedReport, ParsedRow, ReportedPatient
from markwell.labs.parsing.specimens import classify_specimen
from markwell.results.observations import Observation, ResultStatus, Specimen

MAX_PANEL_DEPTH = 8
MAX_SPECIMEN_COUNT = 20

_T = TypeVar("_T")
_STATUSES = {
    "registered": ResultStatus.PRELIMINARY,
    "preliminary": ResultStatus.PRELIMINARY,
    "amended": ResultStatus.CORRECTED,
    "corrected": ResultStatus.CORRECTED,
    "cancelled": ResultStatus.CANCELLED,
    "entered-in-error": ResultStatus.CANCELLED,
}
_NON_LABORATORY_CATEGORIES = {
    "activity",
    "exam",
    "functional-status",
    "imaging",
    "procedure",
    "sdoh",
    "social-history",
    "survey",
    "therapy",
    "vital-signs",
}


def parse_fhir(text: str) -> ParsedReport:
    index = ResourceIndex(text)
    reports = index.list_entries(DiagnosticReport)
    observations = [
        entry for entry in index.list_entries(FhirObservation) if _is_laboratory(entry.resource)
    ]
    check_result_count(sum(1 + len(entry.resource.component) for entry in observations))
    parents = _map_parents(index)
    rows = [
        row
        for entry in observations
        for row in _read_rows(index, entry.resource, _list_lineage(entry, parents))
    ]

    events: list[Entry[Event]] = [*reports, *observations]
    attachments = [form.data for entry in reports for form in entry.resource.presented_form]
    return ParsedReport(
        rows=rows,
        lab_name=_get_first(_iterate_lab_names(index, events)),
        title=_get_title(reports),
        patients=_list_patients(index, events),
        order_references=tuple(dict.fromkeys(_iterate_order_references(index, events))),
        pdf=_get_first(decode_pdf(data) for data in attachments if data),
    )


def _get_first(candidates: Iterable[_T | None]) -> _T | None:
    return next((candidate for candidate in candidates if candidate), None)


def _is_laboratory(observation: FhirObservation) -> bool:
    codes = {code.lower() for concept in observation.category for code in concept.get_codes()}
    return "laboratory" in codes or codes.isdisjoint(_NON_LABORATORY_CATEGORIES)


def _map_parents(index: ResourceIndex) -> dict[Entry[Event], Entry[Event]]:
    """Map each Observation to the panel that lists it, else to the report that lists it."""
    groups: list[tuple[Entry[Event], tuple[Reference, ...]]] = [
        *((entry, entry.resource.result) for entry in index.list_entries(DiagnosticReport)),
        *((entry, entry.resource.has_member) for entry in index.list_entries(FhirObservation)),
    ]
    return {
        member: parent
        for parent, references in groups
        for reference in references
        if (member := index.resolve_reference(parent, reference, FhirObservation))
    }


def _list_lineage(
    entry: Entry[Event], parents: dict[Entry[Event], Entry[Event]]
) -> list[Entry[Event]]:
    lineage = [entry]
    while lineage[-1] in parents and len(lineage) < MAX_PANEL_DEPTH:
        lineage.append(parents[lineage[-1]])
    return lineage


def _read_rows(
    index: ResourceIndex, resource: FhirObservation, lineage: list[Entry[Event]]
) -> Iterator[ParsedRow]:
    collection_time = _get_first(_get_collection_time(index, entry) for entry in lineage) or ""
    issue_time = _get_first(entry.resource.issued for entry in lineage) or ""
    identifier = _get_first(item.value for item in resource.identifier) or resource.id
    dates, collected_at = _parse_collection_time(collection_time)
    template = Observation(
        name="",
        specimen=_get_first(_get_specimen(index, entry) for entry in lineage),
        status=_STATUSES.get((resource.status or "").lower(), ResultStatus.FINAL),
        identifier=clean_text(identifier, MAX_NAME_LENGTH) or None,
        collected_on=dates[0] if len(dates) == 1 else None,
        collected_at=collected_at,
    )
    date_options = () if template.collected_on else dates or parse_date(issue_time)

    for position, component in enumerate((resource, *resource.component)):
        observation, value_options = read_component(component, template)
        if position and observation.identifier:
            observation = replace(observation, identifier=f"{observation.identifier}#{position}")
        is_retraction = observation.status is ResultStatus.CANCELLED and observation.identifier
        if observation.name and (observation.raw_value or is_retraction):
            yield ParsedRow(observation, value_options, date_options)


# Consecutive observations usually have the same collection time.
@lru_cache(maxsize=1)
def _parse_collection_time(text: str) -> tuple[tuple[date, ...], datetime | None]:
    return parse_date(text), parse_timestamp(text)


def _list_specimens(index: ResourceIndex, entry: Entry[Event]) -> list[FhirSpecimen]:
    targets = (
        index.resolve_reference(entry, reference, FhirSpecimen)
        for reference in entry.resource.specimen[:MAX_SPECIMEN_COUNT]
    )
    return [target.resource for target in targets if target]


def _get_collection_time(index: ResourceIndex, entry: Entry[Event]) -> str | None:
    return entry.resource.get_effective_time() or _get_first(
        specimen.collection.collected_date_time or specimen.collection.collected_period.start
        for specimen in _list_specimens(index, entry)
    )


def _get_specimen(index: ResourceIndex, entry: Entry[Event]) -> Specimen | None:
    """Return the specimen of `entry`. A report with blood and urine specimens settles nothing."""
    if not entry.resource.specimen:
        return None
    descriptions = [
        " ".join(specimen.type.get_labels()) for specimen in _list_specimens(index, entry)
    ] or [reference.display or "" for reference in entry.resource.specimen[:MAX_SPECIMEN_COUNT]]
    specimens = {classify_specimen(description) for description in descriptions}
    return specimens.pop() if len(specimens) == 1 else None


def _get_title(reports: list[Entry[DiagnosticReport]]) -> str | None:
    titles = {clean_text(entry.resource.code.text, MAX_NAME_LENGTH) for entry in reports}
    return titles.pop() or None if len(titles) == 1 else None


def _iterate_lab_names(index: ResourceIndex, events: list[Entry[Event]]) -> Iterator[str]:
    for entry in events:
        for performer in entry.resource.performer:
            if organization := index.resolve_reference(entry, performer, Organization):
                yield clean_text(organization.resource.name, MAX_NAME_LENGTH)
            elif "Practitioner" not in (performer.reference or ""):
                yield clean_text(performer.display, MAX_NAME_LENGTH)


def _list_patients(index: ResourceIndex, events: list[Entry[Event]]) -> list[ReportedPatient]:
    subjects = {entry.resource.subject: entry for entry in events if entry.resource.subject}
    patients = [_read_subject(index, entry, subject) for subject, entry in subjects.items()]
    if not patients:
        patients = [_read_patient(entry.resource) for entry in index.list_entries(Patient)]
    return list(dict.fromkeys(patients))


def _read_subject(index: ResourceIndex, entry: Entry[Event], subject: Reference) -> ReportedPatient:
    if patient := index.resolve_reference(entry, subject, Patient):
        return _read_patient(patient.resource)
    identifier = subject.identifier.value if subject.identifier else subject.reference
    return ReportedPatient((clean_text(identifier),))


def _read_patient(patient: Patient) -> ReportedPatient:
    return ReportedPatient(
        identifiers=tuple(clean_text(item.value) for item in patient.identifier if item.value),
        date_of_birth=_get_first(parse_date(patient.birth_date or "")),
    )


def _iterate_order_references(index: ResourceIndex, events: list[Entry[Event]]) -> Iterator[str]:
    for entry in events:
        for reference in entry.resource.based_on:
            request = index.resolve_reference(entry, reference, ServiceRequest)
            identifiers = [reference.identifier, *(request.resource.identifier if request else ())]
            values = [reference.reference, *(item.value for item in identifiers if item)]
            yield from (clean_text(value) for value in values if value)
