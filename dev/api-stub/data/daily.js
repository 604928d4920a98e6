const DAY_MS = 24 * 60 * 60 * 1000;

function getTimeDaysAgo(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

/** `index` makes the id, and dates the entry that many days ago. */
export function buildLogEntry(index, type, payload) {
  return {
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    type,
    at: getTimeDaysAgo(index),
    editedAt: getTimeDaysAgo(index),
    payload: { note: null, ...payload },
    photoId: null,
  };
}

export const checkIn = {
  id: '7c1f6f0e-52a4-4f0b-9d57-0f3f1f7f9a01',
  date: '2026-12-12',
  energy: 2,
  mood: 4,
  sleepQuality: 3,
  symptoms: ['Tiredness'],
  editedAt: '2026-12-12T16:00:00Z',
  urgentMessage: null,
};

export const keychainCode = {
  id: 'b7f0c1de-3a52-4c8e-8f11-6d2a9e4b5c70',
  url: 'markwell://checkin/b7f0c1de-3a52-4c8e-8f11-6d2a9e4b5c70',
  createdAt: '2026-12-01T16:00:00Z',
};

export const responses = {
  'GET /logs': { items: [], nextCursor: null },
  'GET /logs/summary': { points: [] },
  'PUT /logs/{entry_id}': buildLogEntry(0, 'weight', { weightKg: 64.2 }),
  'DELETE /logs/{entry_id}': null,
  'PUT /logs/{entry_id}/photos/{photo_id}': null,
  'GET /checkins': { items: [checkIn], nextCursor: null },
  'POST /checkins': checkIn,
  'GET /checkins/code': { code: keychainCode },
  'POST /checkins/code': { code: keychainCode },
  'DELETE /checkins/code': null,
};
