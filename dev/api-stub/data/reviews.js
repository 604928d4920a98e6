export const queueItem = {
  id: '5b7d9f13-6c2e-4a84-b3d5-8e1f7a9c4b01',
  section: 'held',
  itemType: 'message',
  sexAtBirth: 'female',
  age: 41,
  holdReasons: ['medication', 'treatment_change'],
  createdAt: '2026-12-14T12:00:00Z',
  waitingMinutes: 1150,
  isOverdue: false,
};

export const counts = { urgent: 0, held: 1, followUp: 0 };

export const review = {
  ...queueItem,
  position: 1,
  sectionCount: 1,
  draft: {
    earlierTurns: [],
    question: [{ text: 'Should I take iron?', isHighlighted: false }],
    text: [
      { text: 'It is reasonable to ', isHighlighted: false },
      { text: 'start iron', isHighlighted: true },
      { text: '.', isHighlighted: false },
    ],
    reasoning: [{ text: 'Ferritin is low.', isHighlighted: false }],
    citations: [],
    sections: [],
  },
  note: null,
  isNoteForMember: false,
  member: {
    email: 'maya@example.com',
    profile: {
      firstName: 'Maya',
      dob: '1985-12-01',
      sexAtBirth: 'female',
      medications: ['Levothyroxine'],
      supplements: [],
      medicationAllergies: null,
      allergies: ['peanuts'],
    },
    labs: [],
    wearables: [],
  },
};

export const responses = {
  'GET /reviews': { items: [queueItem], nextCursor: null, counts },
  [`GET /reviews/${review.id}`]: review,
  [`POST /reviews/${review.id}/decision`]: { nextReviewId: null },
  [`POST /reviews/${review.id}/follow-up`]: { nextReviewId: null },
};
