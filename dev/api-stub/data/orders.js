const site = {
  id: 'pearl',
  name: 'Pearl District Lab',
  street: '210 Juniper Avenue',
  city: 'Portland',
  state: 'OR',
};

export const availability = {
  days: [
    {
      date: '2038-01-12',
      timeZoneName: 'PST',
      slots: [
        { id: 'tuesday-0700', localTime: '07:00:00' },
        { id: 'tuesday-0730', localTime: '07:30:00' },
      ],
    },
    {
      date: '2038-01-13',
      timeZoneName: 'PST',
      slots: [{ id: 'wednesday-0900', localTime: '09:00:00' }],
    },
  ],
};

export const scheduledOrder = {
  id: '5b0e7c1a-92d4-4f6b-8a35-c7e1d2f90b48',
  reference: 'MW-7K3QXD9T2B',
  status: 'scheduled',
  panels: [{ id: 'baseline', name: 'Baseline panel', markerCount: 46 }],
  mode: 'site',
  site,
  address: null,
  phone: '+15035550142',
  slot: '2038-01-12T15:30:00Z',
  schedule: {
    localSlot: '2038-01-12T07:30:00',
    timeZoneName: 'PST',
    localFastingStart: '2038-01-11T21:30:00',
    reminderAt: '2038-01-12T03:00:00Z',
  },
  fastingHours: 10,
  preparationNotes: ['biotin', 'no_hard_exercise'],
  createdAt: '2026-11-04T12:00:00Z',
  scheduledAt: '2027-01-08T12:00:00Z',
  drawnAt: null,
  resultedAt: null,
  cancelledAt: null,
};

export const cancelledOrder = {
  ...scheduledOrder,
  status: 'cancelled',
  cancelledAt: '2027-01-09T12:00:00Z',
};

const orderPath = `/orders/${scheduledOrder.id}`;

export const responses = {
  'GET /orders': { items: [scheduledOrder], nextCursor: null },
  'POST /orders': scheduledOrder,
  'GET /orders/sites': { items: [site] },
  'GET /orders/availability': availability,
  [`GET ${orderPath}`]: scheduledOrder,
  [`PUT ${orderPath}/appointment`]: scheduledOrder,
  [`POST ${orderPath}/cancel`]: cancelledOrder,
};
