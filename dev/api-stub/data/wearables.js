const unlinked = {
  status: 'unlinked',
  syncError: null,
  isSyncPending: false,
  linkedAt: null,
  lastSyncAt: null,
};

export const ouraLink = {
  ...unlinked,
  provider: 'oura',
  status: 'linked',
  linkedAt: '2026-07-01T09:00:00Z',
  lastSyncAt: '2027-01-09T07:40:00Z',
};

export const links = {
  items: [
    ouraLink,
    { ...unlinked, provider: 'whoop' },
    { ...unlinked, provider: 'polar' },
  ],
};

/** The `wearables` field of Home for a member with a linked ring. */
export const wearablesSummary = {
  links: [ouraLink],
  latestValues: [
    { metric: 'sleep', date: '2027-01-09', value: 444, source: 'oura' },
    { metric: 'recovery', date: '2027-01-09', value: 82, source: 'oura' },
    { metric: 'steps', date: '2027-01-09', value: 9412, source: 'oura' },
    {
      metric: 'restingHeartRate',
      date: '2027-01-09',
      value: 56,
      source: 'oura',
    },
  ],
};

const emptyTrend = { points: [], average: null, previousAverage: null };

export const trends = {
  startDate: '2026-12-11',
  endDate: '2027-01-09',
  drawDates: ['2026-12-12'],
  metrics: [
    {
      metric: 'sleep',
      points: [
        { date: '2026-12-12', value: 420, source: 'oura' },
        { date: '2027-01-09', value: 444, source: 'oura' },
      ],
      average: 432,
      previousAverage: 450,
    },
    { ...emptyTrend, metric: 'recovery' },
    { ...emptyTrend, metric: 'recharge' },
    {
      ...emptyTrend,
      metric: 'steps',
      points: [{ date: '2027-01-09', value: 9412, source: 'oura' }],
      average: 9412,
    },
    { ...emptyTrend, metric: 'restingHeartRate' },
  ],
};

export const drawAverages = {
  items: [
    {
      drawDate: '2026-12-12',
      averages: [
        { metric: 'sleep', value: 438.2, dayCount: 30, sources: ['oura'] },
        { metric: 'steps', value: 8904.6, dayCount: 28, sources: ['oura'] },
      ],
    },
  ],
};

export const responses = {
  'GET /wearables': links,
  'GET /wearables/trends': trends,
  'GET /wearables/draw-averages': drawAverages,
};
