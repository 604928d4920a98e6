const { test: baseTest, expect } = require('@playwright/test');

const PHONE_INSETS = { top: 47, bottom: 34 };

const EXPECTED_CONSOLE_MESSAGES = [
  // Chromium logs every 4xx, 5xx and offline request.
  /^Failed to load resource/,
  /^WebSocket connection to/,
  // React Navigation passes this prop; only react-native-web deprecates it.
  /^props\.pointerEvents is deprecated/,
];

/** Calls the real API, as `member` if given, and returns the JSON body of a 2xx response. */
async function callApi(route, { member, body } = {}) {
  const [method, path] = route.split(' ');
  const response = await fetch(`${process.env.E2E_API_URL}${path}`, {
    method,
    headers: {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(member && { Authorization: `Bearer ${member.token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  expect(response.ok, `${route} answered ${response.status}: ${text}`).toBe(
    true,
  );
  return text ? JSON.parse(text) : null;
}

/** Creates a fresh account and returns `{ email, userId, token, role }`. */
function createMember(scenario) {
  return callApi('POST /dev/members', { body: { scenario } });
}

/** Opens the app signed in as `member`, at the deep link `markwell://<path>` if given. */
async function openApp(page, member, path = '') {
  // A static file of the same origin gives access to its storage without starting the app.
  await page.goto('/robots.txt');
  await page.evaluate(({ token, userId, role }) => {
    localStorage.clear();
    localStorage.setItem(
      'stand-in:session',
      JSON.stringify({ token, userId, role }),
    );
  }, member);
  await page.goto(`/${path}`);
}

/** Waits until the data stored under redux-persist's `key` contains `text`. */
function waitForStoredText(page, key, text) {
  return page.waitForFunction(
    stored =>
      Object.values(
        JSON.parse(localStorage.getItem(`persist:${stored.key}`)) ?? {},
      ).some(json => json.includes(stored.text)),
    { key, text },
  );
}

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

async function openDrawerItem(page, title) {
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .last()
    .click();
}

const test = baseTest.extend({
  baseURL: ({}, provide) => provide(process.env.E2E_PREVIEW_URL),

  page: async ({ page }, provide) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.stack));
    page.on('console', message => {
      const isExpected = EXPECTED_CONSOLE_MESSAGES.some(pattern =>
        pattern.test(message.text()),
      );
      if (['warning', 'error'].includes(message.type()) && !isExpected) {
        problems.push(message.text());
      }
    });
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: PHONE_INSETS,
    });

    await provide(page);

    expect(problems, 'console warnings and errors').toEqual([]);
  },

  /** `openAs(scenario, path)` creates an account, opens the app as it and returns it. */
  openAs: ({ page }, provide) =>
    provide(async (scenario, path) => {
      const member = await createMember(scenario);
      await openApp(page, member, path);
      return member;
    }),
});

module.exports = {
  callApi,
  createMember,
  expect,
  openApp,
  openDrawerItem,
  pressButton,
  test,
  waitForStoredText,
};
