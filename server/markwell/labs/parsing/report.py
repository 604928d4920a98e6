"""The output of every parser."""

from dataclasses import dataclass, field
from datetime import date

from markwell.results.observations import Observation


@dataclass(frozen=True, slots=True)
class ParsedRow:
    """An observation, with the candidates for each field that the file leaves open."""

    observation: Observation
    # Both readings of a number such as "1,250". `observation.value` is then None.
    value_options: tuple[float, ...] = ()
    # Both readings of a date such as "03/04/2025", or the issue date of a report that has no
    # collection date. `observation.collected_on` is then None.
    date_options: tuple[date, ...] = ()


@dataclass(frozen=True, slots=True)
class ReportedPatient:
    identifiers: tuple[str, ...] = ()
    date_of_birth: date | None = None


@dataclass(frozen=True, slots=True)
class ParsedReport:
    rows: list[ParsedRow]
    lab_name: str | None = None
    # The name of the panel, when the file holds exactly one.
    title: str | None = None
    # One entry for each distinct person that the rows describe.
    patients: list[ReportedPatient] = field(default_factory=list)
    order_references: tuple[str, ...] = ()
    pdf: bytes | None = None
    # The pages of a PDF that are images, and so were not read. The first page is 1.
    scanned_page_numbers: tuple[int, ...] = ()
