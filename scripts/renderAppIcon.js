/** Renders the iOS app icon from the launch screen's logo. Android's icons are vector drawables. */
const fs = require('node:fs');
const { chromium } = require('@playwright/test');
const { findChromium } = require('../e2e/support/chromium');

const ASSET_DIRECTORY = 'ios/Markwell/Images.xcassets';
const ICON_SIZE = 1024;

async function renderAppIcon() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    viewport: { width: ICON_SIZE, height: ICON_SIZE },
  });
  await page.setContent(
    fs.readFileSync(`${ASSET_DIRECTORY}/Logo.imageset/Logo.svg`, 'utf8'),
  );
  // The App Store requires an opaque square; iOS rounds the corners itself.
  await page.addStyleTag({
    content:
      'svg { position: fixed; inset: 0; width: 100vw; height: 100vh } rect { rx: 0 }',
  });
  await page.screenshot({
    path: `${ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
  });
  await browser.close();
}

renderAppIcon();
