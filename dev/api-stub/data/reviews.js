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
    loggedSubstances: [
      {
        type: 'peptide',
        name: 'BPC-157',
        amount: 0.25,
        unit: 'mg',
        lastTakenAt: '2026-12-13T12:00:00Z',
        entryCount: 4,
      },
    ],
    logTotals: {
      workoutCount: 0,
      workoutMinutes: 0,
      mealCount: 0,
      weightCount: 0,
      meanWeightKg: null,
      meanSleepMinutes: null,
    },
    checkIns: [
      {
        id: '6c8e0a24-7d3f-4b95-84e6-9f2a8b0d5c01',
        date: '2026-12-13',
        energy: 2,
        mood: 3,
        sleepQuality: 4,
        symptoms: ['Dizziness'],
        editedAt: '2026-12-13T12:00:00Z',
        urgentMessage: null,
      },
    ],
  },
};

export const responses = {
  'GET /reviews': { items: [queueItem], nextCursor: null, counts },
  [`GET /reviews/${review.id}`]: review,
  [`POST /reviews/${review.id}/decision`]: { nextReviewId: null },
  [`POST /reviews/${review.id}/follow-up`]: { nextReviewId: null },
};
