const { Buffer } = require('node:buffer');
const { openApp } = require('./fixtures');

/** Opens "Add past results" and picks a file that holds `text`. */
async function uploadFile(page, member, name, text) {
  await openApp(page, member, 'import');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose a file/ }).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

module.exports = { uploadFile };
