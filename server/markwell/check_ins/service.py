"""Saving a check-in, with emergency detection on its symptoms."""

from datetime import date, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from markwell.check_ins.models import CheckIn
from markwell.check_ins.schemas import CheckInItem, CheckInWrite
from markwell.database import acquire_lock, db
from markwell.errors import InvalidFieldsError
from markwell.logs.schemas import MIN_CLIENT_TIME
from markwell.reviews.models import ReviewItemType
from markwell.reviews.service import open_urgent_alert
from markwell.safety.emergency import detect_emergency


def save_check_in(user_id: UUID, today: date, write: CheckInWrite) -> CheckInItem:
    """Create or replace the check-in of `write.date`, unless the stored one is as recent."""
    # A travelling member's device can be a day ahead of the profile's time zone.
    if not MIN_CLIENT_TIME.date() <= write.date <= today + timedelta(days=1):
        raise InvalidFieldsError({"date": ["Must be between the year 2000 and tomorrow."]})
    # One sentence per symptom keeps a negation in one from applying to the next.
    symptom_text = ". ".join(write.symptoms)
    emergency = detect_emergency(symptom_text) if write.symptoms else None

    acquire_lock(f"check_ins:{user_id}")
    stored = db.session.scalar(select(CheckIn).filter_by(user_id=user_id, date=write.date))
    check_in = stored or CheckIn(id=uuid4(), user_id=user_id, date=write.date)
    if stored is None or write.edited_at > stored.edited_at:
        _apply_write(check_in, write)
        check_in.emergency_kind = emergency.kind if emergency else None
        db.session.add(check_in)
    # An outdated write also alerts: it may be the only report of the symptoms.
    if emergency and symptom_text != check_in.alerted_text:
        check_in.emergency_kind = emergency.kind
        check_in.alerted_text = symptom_text
        open_urgent_alert(user_id, ReviewItemType.URGENT_CHECK_IN, check_in.id, symptom_text)
    db.session.commit()
    return CheckInItem.model_validate(check_in)


def _apply_write(check_in: CheckIn, write: CheckInWrite) -> None:
    check_in.energy = write.energy
    check_in.mood = write.mood
    check_in.sleep_quality = write.sleep_quality
    check_in.symptoms = write.symptoms
    check_in.edited_at = write.edited_at
