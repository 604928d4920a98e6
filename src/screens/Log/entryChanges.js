/** Actions that put a change of a log entry into the outbox. */
import { v4 as createId } from 'uuid';
import { changeQueued, getNextEditTime } from '../../store/outbox';

function queueEntry({ outboxItem, ...record }, options) {
  return changeQueued({ kind: 'log', recordId: record.id, record, ...options });
}

/** `previousEntry` is the version being edited. `isPhotoLocal` marks `photoId` for upload. */
export function saveEntry(entry, { previousEntry, isPhotoLocal } = {}) {
  return queueEntry(
    { ...entry, editedAt: getNextEditTime(previousEntry) },
    { localPhotoId: isPhotoLocal ? entry.photoId : null },
  );
}

/** The note and the photo describe the original occasion, so they are not copied. */
export function repeatEntry({ type, payload }) {
  const isNoteOnly = type === 'sleep' && !payload.durationMinutes;
  return saveEntry({
    id: createId(),
    type,
    at: new Date().toISOString(),
    payload: isNoteOnly ? payload : { ...payload, note: null },
    photoId: null,
  });
}

export function deleteEntry(entry) {
  return queueEntry(entry, { isDeletion: true });
}
