import { createListenerMiddleware } from '@reduxjs/toolkit';

function listLocalPhotoIds(state) {
  return state.outbox.items.flatMap(item => item.localPhotoId ?? []);
}

/** Deletes a stored photo once no item refers to it: after an upload, an edit, a discard or sign-out. */
export function createOutboxPhotoMiddleware({ photos }) {
  const listener = createListenerMiddleware();
  listener.startListening({
    predicate: (_action, state, previousState) =>
      state.outbox.items !== previousState.outbox.items,
    effect(_action, { getOriginalState, getState }) {
      const usedIds = listLocalPhotoIds(getState());
      return Promise.all(
        listLocalPhotoIds(getOriginalState())
          .filter(photoId => !usedIds.includes(photoId))
          .map(photoId => photos.deletePhoto(photoId)),
      );
    },
  });
  return listener.middleware;
}
