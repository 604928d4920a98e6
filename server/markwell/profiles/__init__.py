"""The onboarding answers, preferences and focus areas of a member."""
