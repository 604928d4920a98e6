export const readyExport = {
  id: '5b0e7c52-8a41-4f6d-b3c9-2d7e91a4f058',
  status: 'ready',
  createdAt: '2027-01-10T12:00:00Z',
  sizeBytes: 2_430_000,
  expiresAt: '2027-01-17T12:00:00Z',
};

export const pendingExport = {
  ...readyExport,
  status: 'pending',
  sizeBytes: null,
  expiresAt: null,
};

export const responses = {
  'GET /export': { latest: null },
  'POST /export': { latest: pendingExport },
};
