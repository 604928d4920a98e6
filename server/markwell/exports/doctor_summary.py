"""The content of the summary for the member's doctor. It has no generated advice."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from markwell.clock import calculate_age, get_local_today
from markwell.logs.history import SUBSTANCE_PERIOD, LoggedSubstance, list_logged_substances
from markwell.logs.models import LogType
from markwell.profiles.choices import LabUnitSystem, PregnancyStatus
from markwell.profiles.models import Profile
from markwell.profiles.service import get_profile
from markwell.results.display import format_date, strip_trailing_zeros
from markwell.results.flags import Flag
from markwell.results.presentation import get_catalogue_index, is_out_of_range, present_result
from markwell.results.records import ResultRecord, find_previous_record, list_current_records
from markwell.results.schemas import ResultItem

MAX_TREND_LENGTH = 6
DOSE_UNIT_LABELS = {"iu": "IU", "ml": "mL", "billion_cfu": "billion CFU", "count": "per dose"}
PREGNANCY_LABELS = {
    PregnancyStatus.PREGNANT: "pregnant",
    PregnancyStatus.POSTPARTUM: "postpartum",
    PregnancyStatus.TRYING: "trying to conceive",
}


@dataclass(frozen=True)
class FlaggedResult:
    latest: ResultItem
    # Results in the unit of `latest`, oldest first.
    earlier: list[ResultItem]


@dataclass(frozen=True)
class DoctorSummary:
    identity: str
    prepared_on: date
    unit_system: LabUnitSystem
    # Each count is of tests, by their latest result.
    test_count: int
    in_range_count: int
    latest_collected_on: date | None
    # Critical first, then the newest.
    flagged_results: list[FlaggedResult]
    # None marks a question that the member skipped.
    entries_by_label: dict[str, list[str] | None]


def load_doctor_summary(user_id: UUID) -> DoctorSummary:
    profile = get_profile(user_id)
    today = get_local_today(profile.time_zone)
    histories = _group_by_test(list_current_records(user_id))
    latest_records = [history[-1] for history in histories]
    flagged_histories = sorted(
        (history for history in histories if is_out_of_range(history[-1])),
        key=lambda history: _rank_record(history[-1]),
    )
    return DoctorSummary(
        identity=_describe_member(profile, today),
        prepared_on=today,
        unit_system=profile.lab_unit_system,
        test_count=len(histories),
        in_range_count=sum(
            record.flag is Flag.NORMAL and not record.is_critical for record in latest_records
        ),
        latest_collected_on=max((record.collected_on for record in latest_records), default=None),
        flagged_results=[
            _present_history(history, profile.lab_unit_system) for history in flagged_histories
        ],
        entries_by_label=_list_answers(profile) | _list_logged_doses(profile),
    )


def _group_by_test(records: list[ResultRecord]) -> list[list[ResultRecord]]:
    """Group by marker, and analytes outside the catalogue by name and specimen."""
    histories: defaultdict[object, list[ResultRecord]] = defaultdict(list)
    for record in records:
        histories[record.marker_code or (record.name.casefold(), record.specimen)].append(record)
    return list(histories.values())


def _rank_record(record: ResultRecord) -> tuple[bool, int, int]:
    return not record.is_critical, -record.collected_on.toordinal(), get_catalogue_index(record)


def _present_history(history: list[ResultRecord], unit_system: LabUnitSystem) -> FlaggedResult:
    latest = present_result(history[-1], unit_system, find_previous_record(history[-1], history))
    items = [present_result(record, unit_system) for record in history[-MAX_TREND_LENGTH:-1]]
    return FlaggedResult(
        latest, [item for item in items if item.value is not None and item.unit == latest.unit]
    )


def _describe_member(profile: Profile, today: date) -> str:
    facts = [
        profile.first_name,
        f"born {format_date(profile.dob)}" if profile.dob else None,
        f"age {calculate_age(profile.dob, today)}" if profile.dob else None,
        profile.sex_at_birth and f"{profile.sex_at_birth} at birth",
        profile.pregnancy_status and PREGNANCY_LABELS.get(profile.pregnancy_status),
    ]
    return " · ".join(filter(None, facts))


def _list_answers(profile: Profile) -> dict[str, list[str] | None]:
    allergens = [name.replace("_", " ").capitalize() for name in profile.allergies or []]
    other_allergies = allergens + (profile.other_allergies or [])
    return {
        "Medication allergies": profile.medication_allergies,
        "Other allergies": other_allergies or profile.allergies,
        "Conditions": profile.conditions,
        "Medications": profile.medications,
        "Supplements": profile.supplements,
    }


def _list_logged_doses(profile: Profile) -> dict[str, list[str] | None]:
    substances = list_logged_substances(profile.user_id)
    doses_by_label: dict[str, list[str] | None] = {}
    for log_type in (LogType.MEDICATION, LogType.SUPPLEMENT, LogType.PEPTIDE):
        doses = [_describe_dose(item, profile) for item in substances if item.type is log_type]
        if doses:
            doses_by_label[f"{log_type.capitalize()}s logged, {SUBSTANCE_PERIOD.days} days"] = doses
    return doses_by_label


def _describe_dose(substance: LoggedSubstance, profile: Profile) -> str:
    amount = strip_trailing_zeros(f"{substance.amount:,.6f}")
    unit = DOSE_UNIT_LABELS.get(substance.unit, substance.unit)
    taken_at = substance.last_taken_at.astimezone(ZoneInfo(profile.time_zone))
    return f"{substance.name} {amount} {unit} (last {taken_at.day} {taken_at:%b})"
