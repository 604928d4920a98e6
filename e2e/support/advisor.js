/** Types `text` into the open advisor and sends it. */
async function askAdvisor(page, text) {
  await page.getByRole('textbox', { name: 'Ask about your health' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

module.exports = { askAdvisor };
