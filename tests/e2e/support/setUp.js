import { closeBrowser, closePages, TIMEOUT_MS } from './browser.js';
import { resetClock } from './clock.js';

/** Waits for the locator to reach `state`. A failure prints what the page shows instead. */
function createLocatorMatcher(state) {
  return async (locator) => {
    try {
      await locator.waitFor({ state });
      return { pass: true, message: () => `${locator} is ${state}` };
    } catch (error) {
      const pageOutline = await locator.page().locator('body').ariaSnapshot();
      return { pass: false, message: () => `${error.message}\n${pageOutline}` };
    }
  };
}

expect.extend({
  toBeVisible: createLocatorMatcher('visible'),
  toBeHidden: createLocatorMatcher('hidden'),
});

jest.setTimeout(5 * TIMEOUT_MS);

beforeEach(() => resetClock());

afterEach(async () => {
  const uncaughtErrors = await closePages();
  expect(uncaughtErrors).toEqual([]);
});

afterAll(closeBrowser);
