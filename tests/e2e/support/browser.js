import { launchChromium } from '../../../scripts/launchChromium.js';

export const TIMEOUT_MS = 30_000;

const PHONE_VIEWPORT = { width: 390, height: 844 };

let browserPromise = null;
const pageErrors = [];

/** Opens a page in a new browser context, which shares no storage with any other. */
export async function createPage(contextOptions) {
  browserPromise ??= launchChromium();
  const browser = await browserPromise;
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    permissions: ['clipboard-read', 'clipboard-write'],
    ...contextOptions,
  });
  context.setDefaultTimeout(TIMEOUT_MS);
  context.on('weberror', (webError) => pageErrors.push(webError.error()));
  return context.newPage();
}

/** Closes every page, and returns the uncaught errors that occurred in them. */
export async function closePages() {
  const errors = [...pageErrors];
  const browser = await browserPromise;
  await Promise.all(browser?.contexts().map((context) => context.close()) ?? []);
  pageErrors.length = 0;
  return errors;
}

export async function closeBrowser() {
  const browser = await browserPromise;
  browserPromise = null;
  await browser?.close();
}
