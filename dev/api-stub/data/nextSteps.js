const ferritinCitation = {
  kind: 'result',
  recordId: '0b0e6f0c-5d0a-4a55-9c0e-0d5c1d1f7a01',
  subject: 'ferritin',
  label: 'Ferritin',
  value: '12',
  unit: 'ng/mL',
  measuredOn: '2026-12-12',
  periodDays: null,
  flag: 'low',
};

export const step = {
  id: '7c1f4b52-3a53-4f0b-8f55-6a0f1c2d9e01',
  state: 'released',
  category: 'nutrition',
  title: 'Add iron-rich food four days a week',
  text: 'Try lentils, sardines or tofu, with peppers or citrus to help you absorb it.',
  citation: ferritinCitation,
  isReviewed: false,
  clinicianNote: null,
  stateChangedAt: '2026-12-14T12:00:00Z',
  readAt: null,
  supersededAt: null,
};

export const doneStep = {
  ...step,
  state: 'done',
  readAt: '2026-12-14T12:00:00Z',
};

export const stepList = {
  items: [step],
  heldCount: 1,
  status: 'ready',
  followUps: [],
};

export const responses = {
  'GET /nextsteps': stepList,
  'GET /nextsteps/history': { items: [], nextCursor: null },
  [`PATCH /nextsteps/${step.id}`]: doneStep,
  'POST /nextsteps/read': null,
};
