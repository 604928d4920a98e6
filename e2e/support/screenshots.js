const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

// Rules about page structure, such as landmarks, do not apply to a phone app.
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

// Tall enough to show most of a scrolling screen at 200% text.
const TALL_VIEWPORT = { width: 360, height: 1500 };

const TRANSITION_MS = 400;

async function expectAccessible(page, name) {
  const { violations } = await new AxeBuilder({ page })
    .withRules(ACCESSIBILITY_RULES)
    .setLegacyMode()
    .analyze();
  const failures = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(-160)}`),
  );
  expect.soft(failures, `accessibility of ${name}`).toEqual([]);
}

/** Writes build/screenshots/<name>-<scheme>-<width>.png, and checks labels and contrast. */
async function captureScreen(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(TRANSITION_MS);
      await page.screenshot({
        path: `build/screenshots/${name}-${colorScheme}-${viewport.width}.png`,
      });
    }
    await expectAccessible(page, `${name} (${colorScheme})`);
  }
}

/** Writes build/screenshots/<name>-tall.png, and checks labels and contrast. */
async function captureLongScreen(page, name) {
  await page.setViewportSize(TALL_VIEWPORT);
  await page.waitForTimeout(TRANSITION_MS);
  await page.screenshot({ path: `build/screenshots/${name}-tall.png` });
  await expectAccessible(page, name);
}

module.exports = { captureLongScreen, captureScreen };
