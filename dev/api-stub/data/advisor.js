export const conversationId = '6f1c2a9e-4b7d-4c3a-9e51-0d8b7a6c5e41';

export const question = {
  id: '0b6d1f52-7c1e-4a89-8f34-2e9a5c7d1b01',
  conversationId,
  clientId: '9a4e7c10-3d52-4f6b-a8c9-1b2d3e4f5a60',
  role: 'user',
  text: 'Why have I been so tired lately?',
  status: 'complete',
  createdAt: '2026-12-14T16:12:00Z',
  markerCode: null,
  asksClinician: false,
  reasoning: '',
  citations: [],
  reviewStatus: 'none',
  generator: null,
  offersClinician: false,
  suggestedQuestions: [],
  clinicianNote: null,
};

export const answer = {
  ...question,
  id: '0b6d1f52-7c1e-4a89-8f34-2e9a5c7d1b02',
  role: 'assistant',
  text: 'Your **ferritin fell from 41 to 12 ng/mL** since June and is low, which can cause tiredness.\n\nGet care today if you feel faint or breathless.',
  createdAt: '2026-12-14T16:12:01Z',
  reasoning:
    'Read your ferritin and TSH.\nOnly ferritin changed more than usual.',
  citations: [
    {
      kind: 'result',
      recordId: '5d2f8a64-91b3-4e07-b6c5-7a1e9d3c2f10',
      subject: 'ferritin',
      label: 'Ferritin',
      value: '12',
      unit: 'ng/mL',
      measuredOn: '2026-12-12',
      periodDays: null,
      flag: 'low',
    },
  ],
  generator: 'built_in',
  offersClinician: true,
  suggestedQuestions: ['What can I do about it?'],
};

export const heldAnswer = {
  ...answer,
  text: 'Sent to a clinician, usually within 24 h',
  reasoning: '',
  citations: [],
  reviewStatus: 'held',
  generator: null,
  offersClinician: false,
  suggestedQuestions: [],
};

export const memoryFact = {
  id: 'c3a1e5f7-2b4d-4e68-9a0c-8d7f6e5b4a31',
  fact: 'I donate blood every three months',
  createdAt: '2026-12-14T16:15:00Z',
};

export const responses = {
  'GET /advisor/conversations': {
    items: [
      {
        id: conversationId,
        title: question.text,
        startedAt: question.createdAt,
        updatedAt: answer.createdAt,
        hasHeldAnswer: false,
      },
    ],
    nextCursor: null,
  },
  [`GET /advisor/conversations/${conversationId}/messages`]: {
    items: [answer, question],
    nextCursor: null,
  },
  'GET /advisor/starters': {
    markerName: null,
    questions: ['Why is my ferritin low?', 'What changed since my last test?'],
  },
  'GET /advisor/memory': { items: [memoryFact] },
};
