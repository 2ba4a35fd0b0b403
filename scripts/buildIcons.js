// Renders the icons and the splash image that app.json names from assets/logo.svg.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { colors } from '../global/theme.js';
import { launchChromium } from './launchChromium.js';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../assets');

// A launcher may crop the adaptive icon to a circle of 61% of its width.
const IMAGES = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    logoRatio: 0.7,
    background: `linear-gradient(160deg, ${colors.action}, ${colors.brand} 70%)`,
  },
  { fileName: 'adaptiveIcon.png', sizePx: 1024, logoRatio: 0.48, background: 'none' },
  { fileName: 'splashIcon.png', sizePx: 1024, logoRatio: 1, background: 'none' },
  { fileName: 'notificationIcon.png', sizePx: 96, logoRatio: 0.94, background: 'none' },
];

const logoSvg = await readFile(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
const browser = await launchChromium();
try {
  const page = await browser.newPage();
  for (const { fileName, sizePx, logoRatio, background } of IMAGES) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="display: grid; width: ${logoRatio * sizePx}px">${logoSvg}</div>
      </body>`);
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, fileName),
      omitBackground: background === 'none',
    });
  }
} finally {
  await browser.close();
}
