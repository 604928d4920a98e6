/** A profile before the first answer. */
export const emptyProfile = {
  patientIdentifier: 'MW-4F8B2D6C13',
  timeZone: 'UTC',
  unitSystem: 'metric',
  labUnitSystem: 'us',
  firstName: null,
  dob: null,
  sexAtBirth: null,
  heightCm: null,
  weightKg: null,
  pregnancyStatus: null,
  cycleStatus: null,
  conditions: null,
  familyHistory: null,
  symptoms: null,
  medications: null,
  supplements: null,
  medicationAllergies: null,
  diet: null,
  allergies: null,
  otherAllergies: null,
  activityLevel: null,
  exerciseDaysPerWeek: null,
  sleepHours: null,
  stressLevel: null,
  smokingStatus: null,
  alcoholUse: null,
  caffeineCupsPerDay: null,
  goals: null,
  onboardingStep: null,
  disclaimerAcceptedAt: null,
  onboardingComplete: false,
};

export const profile = {
  ...emptyProfile,
  firstName: 'Maya',
  dob: '1985-12-26',
  sexAtBirth: 'female',
  heightCm: 168,
  weightKg: 64.2,
  pregnancyStatus: 'none',
  conditions: ['Hypothyroidism'],
  medications: ['Levothyroxine'],
  diet: 'pescatarian',
  allergies: ['peanuts'],
  otherAllergies: [],
  goals: ['more_energy'],
  disclaimerAcceptedAt: '2026-11-04T09:30:00Z',
  onboardingComplete: true,
};

export const focusAreas = {
  items: [
    { area: 'longevity', enabled: true, depth: 'standard' },
    { area: 'energy', enabled: false, depth: 'standard' },
    { area: 'sleep', enabled: false, depth: 'standard' },
  ],
};

export const responses = {
  'GET /profile': profile,
  'PATCH /profile': profile,
  'POST /profile/onboarding/complete': profile,
  'GET /profile/focus-areas': focusAreas,
  'PUT /profile/focus-areas': focusAreas,
};
