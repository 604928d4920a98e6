const { callApi, expect } = require('./fixtures');

async function requestCode(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
}

/** Signs in from the Welcome screen with the code that the server emailed. */
async function signInByEmail(page, email) {
  await requestCode(page, email);
  const { code } = await callApi(
    `GET /dev/mail/code?email=${encodeURIComponent(email)}`,
  );
  await page.getByLabel('Sign-in code').fill(code);
}

module.exports = { requestCode, signInByEmail };
