import { createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { v4 as createId } from 'uuid';
import {
  isFinalSessionEnd,
  selectUserId,
  sessionRestored,
  signedIn,
} from './session';

/**
 * The latest unsent change of one record.
 *
 * @typedef {object} OutboxItem
 * @property {string} id Identifies this change; a later change of the record gets a new id.
 * @property {string} userId
 * @property {'log' | 'checkIn'} kind
 * @property {string} recordId A log entry's id, or a check-in's date.
 * @property {object} record
 * @property {boolean} isDeletion
 * @property {string | null} localPhotoId A photo in device storage that has yet to be uploaded.
 * @property {import('../api/errors').ApiError | null} error Set once the server rejects the change.
 */

/** A change to `OutboxItem` needs a new `version` and a `migrate` function: items are never discarded. */
export const outboxPersistConfig = {
  key: 'outbox',
  version: 1,
  whitelist: ['items'],
};

function queueChange(outbox, { payload: change }) {
  const index = outbox.items.findIndex(
    item =>
      item.userId === outbox.activeUserId && item.recordId === change.recordId,
  );
  const previousPhotoId = outbox.items[index]?.localPhotoId;
  const keepsPhoto =
    previousPhotoId && previousPhotoId === change.record.photoId;
  const item = {
    isDeletion: false,
    ...change,
    userId: outbox.activeUserId,
    localPhotoId: keepsPhoto ? previousPhotoId : (change.localPhotoId ?? null),
    error: null,
  };
  if (index === -1) {
    outbox.items.push(item);
  } else {
    outbox.items[index] = item;
  }
}

function setItemError(outbox, itemId, error) {
  const item = outbox.items.find(({ id }) => id === itemId);
  if (item) {
    item.error = error;
  }
}

const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { activeUserId: null, items: [] },
  reducers: {
    changeQueued: {
      prepare: change => ({ payload: { ...change, id: createId() } }),
      reducer: queueChange,
    },
    itemRemoved(outbox, { payload: itemId }) {
      outbox.items = outbox.items.filter(item => item.id !== itemId);
    },
    itemRejected(outbox, { payload: { itemId, error } }) {
      setItemError(outbox, itemId, error);
    },
    itemRetried(outbox, { payload: itemId }) {
      setItemError(outbox, itemId, null);
    },
  },
  // An expired session keeps its items until the same account signs in again.
  extraReducers: builder =>
    builder
      .addMatcher(isFinalSessionEnd, outbox => {
        outbox.items = outbox.items.filter(
          item => item.userId !== outbox.activeUserId,
        );
      })
      .addMatcher(isAnyOf(signedIn, sessionRestored), (outbox, { payload }) => {
        outbox.activeUserId = payload?.userId ?? null;
      }),
});

export const outboxReducer = outboxSlice.reducer;
export const { changeQueued, itemRejected, itemRemoved, itemRetried } =
  outboxSlice.actions;

/** The signed-in account's items, in sending order. */
export const selectOutboxItems = createSelector(
  [state => state.outbox.items, selectUserId],
  (items, userId) => items.filter(item => item.userId === userId),
);

/** The number of the signed-in account's unsent entries; sign-out warns about them. */
export function selectUnsentCount(state) {
  return selectOutboxItems(state).length;
}

/** A rejected item waits for the member, and does not block the items after it. */
export function selectNextItem(state) {
  return selectOutboxItems(state).find(item => !item.error);
}

/** The server keeps the later `editedAt`, so it must increase even if this device's clock is slow. */
export function getNextEditTime(previousRecord) {
  const previousTime = previousRecord ? Date.parse(previousRecord.editedAt) : 0;
  return new Date(Math.max(Date.now(), previousTime + 1)).toISOString();
}

/**
 * Returns `records` as they will be once `items` are sent. A changed record gains `outboxItem`.
 * A record whose deletion was rejected stays, so that the member can retry or discard the deletion.
 */
export function applyOutboxItems(records, items, getRecordId) {
  const recordsById = new Map(
    records.map(record => [getRecordId(record), record]),
  );
  for (const item of items) {
    if (item.isDeletion && !item.error) {
      recordsById.delete(item.recordId);
    } else {
      recordsById.set(item.recordId, { ...item.record, outboxItem: item });
    }
  }
  return [...recordsById.values()];
}
