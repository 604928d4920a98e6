"""The photo file of a meal entry."""

from uuid import UUID

from sqlalchemy import select

from markwell.database import db, run_after_commit
from markwell.errors import NotFoundError
from markwell.logs.images import reencode_photo
from markwell.logs.models import LogEntry
from markwell.services import get_services
from markwell.storage import build_member_path


def save_photo(user_id: UUID, entry_id: UUID, photo_id: UUID, content: bytes) -> None:
    """Store the photo that the entry's `photo_id` announced."""
    photo = reencode_photo(content)
    entry = db.session.get(LogEntry, (user_id, entry_id), with_for_update=True)
    if entry is None or entry.photo_id != photo_id:
        raise NotFoundError("photo")
    if entry.photo_path is None:
        entry.photo_path = build_member_path(user_id, "photos", f"{entry_id}-{photo_id}.jpg")
        get_services().storage.write_bytes(entry.photo_path, photo)
    db.session.commit()


def read_photo(user_id: UUID, entry_id: UUID, photo_id: UUID) -> bytes:
    path = db.session.scalar(
        select(LogEntry.photo_path).filter_by(user_id=user_id, id=entry_id, photo_id=photo_id)
    )
    if path is None:
        raise NotFoundError("photo")
    return get_services().storage.read_bytes(path)


def detach_photo(entry: LogEntry) -> None:
    """Clear the entry's photo, and delete its file once the transaction commits."""
    if path := entry.photo_path:
        storage = get_services().storage
        run_after_commit(lambda: storage.delete_path(path))
    entry.photo_id = entry.photo_path = None
