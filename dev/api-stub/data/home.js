/** Home for a member without results, orders or wearables. */
export const home = {
  unreadNotificationCount: 0,
  checkIn: null,
  results: {
    latestCollectedOn: null,
    flaggedCount: 0,
    flagged: [],
    urgent: { message: 'Seek urgent care now.', items: [] },
  },
  vitality: {
    status: 'not_enough_data',
    vitalityAge: null,
    chronologicalAge: 41.04,
    sources: [],
    presentInputs: ['bmi'],
    missingInputs: ['sleep', 'restingHeartRate', 'hba1c', 'apob', 'hsCrp'],
    neededInputCount: 3,
  },
  upcomingOrder: null,
  nextSteps: { unread: [], openCount: 0 },
  wearables: { links: [], latestValues: [] },
};

export const responses = { 'GET /home': home };
