"""Idempotent writes of log entries."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from markwell.clock import get_local_today
from markwell.database import acquire_lock, db
from markwell.errors import ApiError, InvalidFieldsError
from markwell.logs.models import LogEntry, LogTombstone, LogType
from markwell.logs.photos import detach_photo
from markwell.logs.schemas import LogEntryItem, LogEntryWrite
from markwell.profiles.service import apply_profile_changes, get_profile


class _LoggedWeight(NamedTuple):
    at: datetime
    weight_kg: float


def save_entry(user_id: UUID, entry_id: UUID, write: LogEntryWrite) -> LogEntryItem:
    """Create or replace an entry, unless the stored version is at least as recent."""
    if write.photo_id and write.type is not LogType.MEAL:
        raise InvalidFieldsError({"photoId": ["Only a meal can have a photo."]})
    with _change_entries(user_id):
        if db.session.get(LogTombstone, (user_id, entry_id)):
            raise ApiError(410, "log_entry_deleted", "The entry with this id was deleted.")
        entry = _find_entry(user_id, entry_id)
        if entry is None:
            entry = build_entry(user_id, entry_id, write)
            db.session.add(entry)
        elif write.edited_at > entry.edited_at:
            if write.photo_id != entry.photo_id:
                detach_photo(entry)
            _apply_write(entry, write)
    return LogEntryItem.model_validate(entry)


def delete_entry(user_id: UUID, entry_id: UUID) -> None:
    """Delete an entry. An unknown id is accepted, because its create may still be in transit."""
    with _change_entries(user_id):
        if entry := _find_entry(user_id, entry_id):
            detach_photo(entry)
            db.session.delete(entry)
        db.session.merge(LogTombstone(user_id=user_id, entry_id=entry_id))


def build_entry(user_id: UUID, entry_id: UUID, write: LogEntryWrite) -> LogEntry:
    entry = LogEntry(user_id=user_id, id=entry_id)
    _apply_write(entry, write)
    return entry


def _apply_write(entry: LogEntry, write: LogEntryWrite) -> None:
    entry.type = write.type
    entry.at = write.at
    entry.payload = write.payload.model_dump(mode="json")
    entry.quantity = write.payload.get_quantity()
    entry.edited_at = write.edited_at
    entry.photo_id = write.photo_id


def _find_entry(user_id: UUID, entry_id: UUID) -> LogEntry | None:
    # The row lock serializes this write with a photo upload.
    return db.session.get(LogEntry, (user_id, entry_id), with_for_update=True)


@contextmanager
def _change_entries(user_id: UUID) -> Iterator[None]:
    """Run the block under the member's lock, copy a changed newest weight, and commit."""
    acquire_lock(f"logs:{user_id}")
    previous_weight = _find_newest_weight(user_id)
    yield
    weight = _find_newest_weight(user_id)
    if weight and weight != previous_weight:
        _copy_weight_to_profile(user_id, weight, previous_weight)
    db.session.commit()


def _copy_weight_to_profile(
    user_id: UUID, weight: _LoggedWeight, previous_weight: _LoggedWeight | None
) -> None:
    """A weight typed into the profile has no date, so only an entry of today replaces it."""
    profile = get_profile(user_id)
    previous_weight_kg = previous_weight.weight_kg if previous_weight else None
    is_typed = profile.weight_kg not in (None, previous_weight_kg)
    entry_date = weight.at.astimezone(ZoneInfo(profile.time_zone)).date()
    if not is_typed or entry_date >= get_local_today(profile.time_zone):
        apply_profile_changes(user_id, {"weight_kg": weight.weight_kg})


def _find_newest_weight(user_id: UUID) -> _LoggedWeight | None:
    row = db.session.execute(
        select(LogEntry.at, LogEntry.quantity)
        .filter_by(user_id=user_id, type=LogType.WEIGHT)
        .order_by(LogEntry.at.desc(), LogEntry.edited_at.desc())
        .limit(1)
    ).first()
    return _LoggedWeight._make(row) if row else None
