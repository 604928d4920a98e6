"""The profile fields that interpretation and display depend on, read under the member's lock."""

from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from markwell.clock import get_local_today
from markwell.database import acquire_lock, db
from markwell.profiles.choices import LabUnitSystem, PregnancyStatus, SexAtBirth
from markwell.profiles.models import Profile
from markwell.results.interpretation import MemberTraits

PREGNANCY_DURATION = timedelta(weeks=40)

_MEMBER_FIELDS = select(
    Profile.sex_at_birth,
    Profile.dob,
    Profile.pregnancy_status,
    Profile.lab_unit_system,
    Profile.time_zone,
).where(Profile.user_id == bindparam("user_id"))


@dataclass(frozen=True, slots=True)
class Member:
    user_id: UUID
    sex_at_birth: SexAtBirth | None
    dob: date | None
    pregnancy_status: PregnancyStatus | None
    unit_system: LabUnitSystem
    today: date

    def get_traits(self, collected_on: date, *, was_pregnant: bool = False) -> MemberTraits:
        """Return the traits on `collected_on`. `was_pregnant` is what an earlier call decided.

        The profile has no due date, so a pregnancy covers the draws of the last 40 weeks. Older
        draws, and all draws after a birth, keep the earlier decision.
        """
        is_recent = self.today - collected_on <= PREGNANCY_DURATION
        if is_recent and self.pregnancy_status is not PregnancyStatus.POSTPARTUM:
            was_pregnant = self.pregnancy_status is PregnancyStatus.PREGNANT
        return MemberTraits(self.sex_at_birth, self.dob, was_pregnant)


def lock_member(user_id: UUID) -> Member:
    """Serialize writes to the member's results until the transaction ends."""
    acquire_lock(f"results:{user_id}")
    sex_at_birth, dob, pregnancy_status, lab_unit_system, time_zone = db.session.execute(
        _MEMBER_FIELDS, {"user_id": user_id}
    ).one()
    return Member(
        user_id, sex_at_birth, dob, pregnancy_status, lab_unit_system, get_local_today(time_zone)
    )
