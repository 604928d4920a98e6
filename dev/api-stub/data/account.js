export const account = {
  userId: '7d1c9f0e-3b5a-4c28-9e61-0a4f8b2d6c13',
  role: 'member',
  email: 'maya@example.com',
  firstName: 'Maya',
  timeZone: 'UTC',
  onboardingComplete: true,
  unitSystem: 'metric',
  labUnitSystem: 'us',
  membership: { status: 'active', periodEnd: '2027-11-04', hasAccess: true },
};

export const responses = { 'GET /account': account };
