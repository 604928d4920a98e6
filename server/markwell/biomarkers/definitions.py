"""The structure of the catalogue files in `data/`."""

import math
from typing import Literal

from pydantic import BaseModel, ConfigDict, Field

UnitSystem = Literal["us", "si"]


class Definition(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class Conversion(Definition):
    """The relation `value in unit = canonical value * factor + offset`."""

    unit: str
    factor: float = Field(gt=0)
    offset: float = 0


class DisplayUnit(Definition):
    """A UCUM unit and the number of decimal places shown in it."""

    unit: str
    precision: int = Field(ge=0)


class ReferenceRange(Definition):
    """An adult range in the canonical unit. `low`, `min_age` and `max_age` are inclusive."""

    low: float | None = None
    high: float | None = None
    is_high_inclusive: bool = True
    sex: Literal["female", "male"] | None = None
    min_age: int | None = None
    max_age: int | None = None


class CriticalLimit(Definition):
    """A value is critical when `value <operator> limit` holds in the canonical unit."""

    operator: Literal["<", "<=", ">", ">="]
    limit: float


class PossibleValues(Definition):
    """Inclusive bounds in the canonical unit. A value beyond them shows a wrong unit."""

    low: float = -math.inf
    high: float = math.inf


class Explanation(Definition):
    """Member-facing text: what the marker is, and what each flag means."""

    about: str
    low: str
    normal: str
    high: str


class BodySystem(Definition):
    code: str
    name: str
    sort_order: int


class Biomarker(Definition):
    code: str
    name: str
    short_name: str
    system: BodySystem
    # The first code is the one to emit; the others are accepted on import.
    loinc_codes: tuple[str, ...] = ()
    aliases: tuple[str, ...] = ()
    # Names that identify this marker only with a unit of the same dimension as the key.
    aliases_by_unit: dict[str, tuple[str, ...]] = {}
    # Names of a broader marker, which this marker's LOINC code narrows: "Calcium" for ionized.
    generic_names: tuple[str, ...] = ()
    # LOINC codes of a broader marker, which this marker's name narrows: CRP's for hs-CRP.
    generic_loinc_codes: tuple[str, ...] = ()
    # Specimen words that make the name another test, such as folate in whole blood.
    excluded_specimens: tuple[str, ...] = ()
    # Units that make the name another test, such as "T4" in pmol/L, which is free T4.
    excluded_units: tuple[str, ...] = ()
    # Members' informal terms, for search and the advisor. They never match a lab result.
    search_terms: tuple[str, ...] = ()
    us: DisplayUnit
    si: DisplayUnit
    # One entry per dimension other than the canonical unit's; prefixes scale without an entry.
    conversions: tuple[Conversion, ...] = ()
    # Offered for manual entry beside the display and conversion units.
    other_entry_units: tuple[str, ...] = ()
    ranges: tuple[ReferenceRange, ...] = ()
    varies_in_pregnancy: bool = False
    critical_limits: tuple[CriticalLimit, ...] = ()
    possible_values: PossibleValues = PossibleValues()
    within_person_cv_percent: float | None = None
    explanation: Explanation

    @property
    def unit(self) -> str:
        """The canonical UCUM unit, in which values, ranges and limits are stored."""
        return self.us.unit

    def __hash__(self) -> int:
        return hash(self.code)


class BodySystemFile(Definition):
    """The envelope of one catalogue file."""

    system: BodySystem
    biomarkers: tuple[dict[str, object], ...]


class LanguageFile(Definition):
    """One language's printed words and phrases, keyed by their English translation."""

    terms: dict[str, tuple[str, ...]]
    # Articles, prepositions and assay methods, which never distinguish two tests.
    ignored_words: tuple[str, ...] = ()
    units: dict[str, tuple[str, ...]] = {}
