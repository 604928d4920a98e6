import { baseApi } from './baseApi';
import { paginateByCursor } from './pagination';

const PAGE_SIZE = 50;
const PHOTO_UPLOAD_TIMEOUT_MS = 60000;

const pagination = paginateByCursor(category => ({
  url: '/logs',
  params: { category, limit: PAGE_SIZE },
}));

function provideCategoryTag(_result, _error, category) {
  return [{ type: 'Logs', id: category }];
}

export const logsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @see {import('./schema').components['schemas']['LogPage']} */
    getLogEntries: build.infiniteQuery({
      ...pagination,
      infiniteQueryOptions: {
        ...pagination.infiniteQueryOptions,
        // A refetch loads the first page only, however far the member has scrolled before.
        refetchCachedPages: false,
      },
      providesTags: provideCategoryTag,
    }),
    /** @see {import('./schema').components['schemas']['LogSummary']} */
    getLogSummary: build.query({
      query: category => ({ url: '/logs/summary', params: { category } }),
      providesTags: provideCategoryTag,
    }),
  }),
});

export const { useGetLogEntriesInfiniteQuery, useGetLogSummaryQuery } = logsApi;

export function getLogCategory({ type }) {
  return type === 'medication' ? 'supplement' : type;
}

export function getPhotoPath({ id, photoId }) {
  return `/logs/${id}/photos/${photoId}`;
}

/** Returns the summary point of an entry that the server's summary does not include yet. */
export function toLogPoint({ id, at, type, payload }) {
  const quantity = payload.weightKg ?? payload.durationMinutes;
  return { id, at, quantity: quantity ?? (type === 'sleep' ? null : 1) };
}

async function uploadPhoto(entry, send, photos) {
  const formPart = await photos.getFormPart(entry.photoId);
  if (!formPart) {
    return { error: { status: 404, code: 'photo_missing' } };
  }
  const body = new FormData();
  body.append('file', formPart);
  return send({
    url: getPhotoPath(entry),
    method: 'PUT',
    body,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: PHOTO_UPLOAD_TIMEOUT_MS,
  });
}

/** Sends an outbox item. Every request is idempotent, so a failed attempt starts again from the first. */
export async function sendLogChange(item, send, { photos }) {
  const { id, ...body } = item.record;
  const url = `/logs/${id}`;
  if (item.isDeletion) {
    return send({ url, method: 'DELETE' });
  }
  const result = await send({ url, method: 'PUT', body });
  if (result.error || !item.localPhotoId) {
    return result;
  }
  const upload = await uploadPhoto(item.record, send, photos);
  return upload.error ? upload : result;
}

/** Thunk that writes a sent item into the cache, so that it stays visible without a refetch. */
export function cacheLogChange(item, savedEntry) {
  return (dispatch, getState) => {
    const { endpoints, util } = logsApi;
    const category = getLogCategory(item.record);
    const savedEntries = item.isDeletion ? [] : [savedEntry];
    const isOther = ({ id }) => id !== item.recordId;
    dispatch(
      util.updateQueryData('getLogEntries', category, ({ pages }) => {
        pages.forEach(page => (page.items = page.items.filter(isOther)));
        pages[0].items.push(...savedEntries);
      }),
    );
    dispatch(
      util.updateQueryData('getLogSummary', category, ({ points }) => ({
        points: [...points.filter(isOther), ...savedEntries.map(toLogPoint)],
      })),
    );
    // A read that is in flight may predate the change, and a failed one lacks it.
    const isCacheCurrent = [
      endpoints.getLogEntries,
      endpoints.getLogSummary,
    ].every(endpoint => endpoint.select(category)(getState()).isSuccess);
    dispatch(
      util.invalidateTags([
        ...(isCacheCurrent ? [] : [{ type: 'Logs', id: category }]),
        ...(category === 'weight' ? ['Profile', 'Vitality'] : []),
      ]),
    );
  };
}
