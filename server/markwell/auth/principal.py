"""The signed-in user, with the fields that most routes need."""

from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from markwell.auth.models import Role
from markwell.clock import get_local_today
from markwell.memberships.access import has_membership_access
from markwell.memberships.models import MembershipStatus
from markwell.profiles.choices import LabUnitSystem, PregnancyStatus, SexAtBirth, UnitSystem


class Principal(NamedTuple):
    user_id: UUID
    session_id: UUID
    session_expires_at: datetime
    role: Role
    email: str
    first_name: str | None
    time_zone: str
    onboarding_complete: bool
    dob: date | None
    sex_at_birth: SexAtBirth | None
    pregnancy_status: PregnancyStatus | None
    unit_system: UnitSystem
    lab_unit_system: LabUnitSystem
    membership_status: MembershipStatus | None
    period_end: date | None

    @property
    def today(self) -> date:
        return get_local_today(self.time_zone)

    @property
    def has_access(self) -> bool:
        return has_membership_access(self.membership_status, self.period_end, self.today)
