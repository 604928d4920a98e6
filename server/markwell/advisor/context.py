"""What a generator knows about the member. Plain data, in the member's display units."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from typing import Literal
from uuid import UUID

from markwell.advisor.periods import Period
from markwell.biomarkers.catalogue import get_biomarker
from markwell.biomarkers.definitions import Biomarker
from markwell.profiles.choices import Depth
from markwell.results.flags import OUT_OF_RANGE_FLAGS, Flag
from markwell.results.trends import LARGE_CHANGES, ChangeSignificance


def parse_number(text: str) -> float:
    """Parse a displayed number, which may contain thousands separators."""
    return float(text.replace(",", ""))


@dataclass(frozen=True, slots=True)
class Measurement:
    # NaN for a result that the lab reported as text.
    value: float
    # Rounded to the marker's precision, with any comparator: "12", "<0.3".
    display_value: str
    collected_on: date


@dataclass(frozen=True, slots=True)
class MarkerResult:
    """The member's latest result for one catalogue marker."""

    result_id: UUID
    marker_code: str
    latest: Measurement
    unit: str
    flag: Flag | None
    # The bounds of the lab range, as displayed.
    ref_low: str | None
    ref_high: str | None
    is_critical: bool = False
    change: ChangeSignificance | None = None
    is_improved: bool = False
    # Oldest first.
    earlier: tuple[Measurement, ...] = ()
    # True also when `earlier` is empty because the results cannot be compared.
    was_tested_before: bool = False

    @property
    def biomarker(self) -> Biomarker:
        return get_biomarker(self.marker_code)

    @property
    def low_bound(self) -> float | None:
        return None if self.ref_low is None else parse_number(self.ref_low)

    @property
    def high_bound(self) -> float | None:
        return None if self.ref_high is None else parse_number(self.ref_high)

    @property
    def is_flagged(self) -> bool:
        return self.flag in OUT_OF_RANGE_FLAGS

    @property
    def has_large_change(self) -> bool:
        return self.change in LARGE_CHANGES


class SignalKind(StrEnum):
    SLEEP = "sleep"
    RECOVERY = "recovery"
    STEPS = "steps"
    RESTING_HEART_RATE = "resting_heart_rate"
    ENERGY = "energy"
    MOOD = "mood"
    SLEEP_QUALITY = "sleep_quality"
    WEIGHT = "weight"
    WORKOUT = "workout"
    # Not a daily measure: `recent` is the current estimate and `baseline` the real age.
    VITALITY_AGE = "vitality_age"


SIGNAL_WINDOW_DAYS = 30


@dataclass(frozen=True, slots=True)
class Signal:
    """A daily measure's mean over the last `SIGNAL_WINDOW_DAYS`, and over the window before."""

    kind: SignalKind
    source: Literal["wearable", "check_in", "log", "vitality"]
    recent: float
    baseline: float | None
    # Set for weight only, whose unit is a preference.
    unit: str = ""
    # False if Oura contributed, because its terms bar input to AI models.
    allows_language_model: bool = True
    # If set, `recent` is the mean of this period, and `baseline` that of the last window.
    period: Period | None = None


@dataclass(frozen=True, slots=True)
class Turn:
    """An earlier exchange. `answer` is empty unless the member was shown generated text."""

    question: str
    answer: str = ""
    marker_code: str | None = None
    # The fixed text that the member was shown instead of an answer, if any.
    urgent_text: str = ""
    # Whether `answer` may quote data that must not go to a language model.
    may_contain_restricted_data: bool = False


@dataclass(frozen=True, slots=True)
class MemberContext:
    today: date
    first_name: str | None = None
    age: int | None = None
    sex_at_birth: str | None = None
    is_pregnant: bool = False
    bmi: float | None = None
    depth: Depth = Depth.STANDARD
    # Only the markers that the question needs, by code.
    results: Mapping[str, MarkerResult] = field(default_factory=dict)
    signals: tuple[Signal, ...] = ()
    medications: tuple[str, ...] = ()
    supplements: tuple[str, ...] = ()
    medication_allergies: tuple[str, ...] = ()
    food_allergies: tuple[str, ...] = ()
    # The diet and the food allergies.
    food_restrictions: tuple[str, ...] = ()
    # Profile answers as statements, such as "Family history: heart disease".
    profile_facts: tuple[str, ...] = ()
    # Newest first. Includes `new_memory_facts`, which came from the current question.
    memory_facts: tuple[str, ...] = ()
    new_memory_facts: tuple[str, ...] = ()

    def select_results(self, marker_codes: Iterable[str]) -> list[MarkerResult]:
        return [self.results[code] for code in dict.fromkeys(marker_codes) if code in self.results]
