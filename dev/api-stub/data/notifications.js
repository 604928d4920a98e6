export const notification = {
  id: '2f6d0c1e-8b7a-4c39-a1d4-5e9b7c3a6f01',
  kind: 'answer_ready',
  targetId: '9a3c5e71-2b4d-4f68-8c1a-7d5e3f9b2a01',
  createdAt: '2026-12-14T12:00:00Z',
  readAt: null,
};

export const clinicianNote = {
  id: '4d8e2a6c-1f3b-4e57-9a2c-6b4d8f1e3c01',
  itemType: 'nextstep',
  isFollowUpOpen: true,
  note: 'I would like to talk with you first.',
  reply: null,
  decidedAt: '2026-12-14T12:00:00Z',
};

const settings = {
  items: ['results', 'clinician', 'next_steps', 'orders', 'account'].map(
    topic => ({ topic, enabled: true }),
  ),
};

export const responses = {
  'GET /notifications': { items: [notification], nextCursor: null },
  'POST /notifications/read': null,
  [`POST /notifications/${notification.id}/read`]: {
    ...notification,
    readAt: '2026-12-14T12:05:00Z',
  },
  'GET /notifications/settings': settings,
  'PUT /notifications/settings': settings,
  'PUT /notifications/device': null,
  [`GET /clinician-notes/${clinicianNote.id}`]: clinicianNote,
};
