const { assertReleaseSettings } = require('./bundleSettings');

const settings = {
  MARKWELL_API_URL: 'https://api.test',
  MARKWELL_PRIVACY_POLICY_URL: 'https://www.test/privacy',
  MARKWELL_TERMS_URL: 'https://www.test/terms',
};

test('three https addresses are enough for a release', () => {
  expect(() => assertReleaseSettings(settings)).not.toThrow();
});

test.each([undefined, '', 'api.test', 'http://api.test'])(
  'a release with MARKWELL_API_URL=%p is refused',
  value => {
    expect(() =>
      assertReleaseSettings({ ...settings, MARKWELL_API_URL: value }),
    ).toThrow('in MARKWELL_API_URL.');
  },
);
