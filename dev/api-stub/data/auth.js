export const session = {
  token: 'stub-token',
  userId: '7d1c9f0e-3b5a-4c28-9e61-0a4f8b2d6c13',
  role: 'member',
  onboardingComplete: true,
};

export const responses = {
  'POST /auth/code/request': null,
  'POST /auth/code/verify': session,
  'POST /auth/oauth': session,
  'POST /auth/logout': null,
};
