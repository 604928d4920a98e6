/** The environment variables that Babel inlines into a bundle. */
const REQUIRED_URL_NAMES = [
  'MARKWELL_API_URL',
  'MARKWELL_PRIVACY_POLICY_URL',
  'MARKWELL_TERMS_URL',
];
const SETTING_NAMES = [
  ...REQUIRED_URL_NAMES,
  'GOOGLE_WEB_CLIENT_ID',
  'GOOGLE_IOS_CLIENT_ID',
];

function isHttpsUrl(value) {
  return URL.canParse(value) && new URL(value).protocol === 'https:';
}

function assertReleaseSettings(environment) {
  const invalidNames = REQUIRED_URL_NAMES.filter(
    name => !isHttpsUrl(environment[name]),
  );
  if (invalidNames.length > 0) {
    throw new Error(
      `A release bundle needs an https URL in ${invalidNames.join(', ')}. See docs/phone.md.`,
    );
  }
}

module.exports = { assertReleaseSettings, REQUIRED_URL_NAMES, SETTING_NAMES };
