export const NUMBERS_BY_REGION = {
  us: {
    emergency: '911',
    lines: { crisisLifeline: '988', poisonControl: '1-800-222-1222' },
  },
  uk: { emergency: '999', lines: { samaritans: '116 123', nhs: '111' } },
  eu: { emergency: '112', lines: {} },
};

/** Returns the region to show first for an IANA `timeZone`. The member can choose another. */
export function getDefaultRegion(timeZone) {
  if (timeZone === 'Europe/London') {
    return 'uk';
  }
  return timeZone.startsWith('Europe/') ? 'eu' : 'us';
}
