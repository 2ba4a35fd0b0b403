import assert from 'node:assert';

import { memberColors } from '../../../global/theme.js';
import { waitUntil } from '../../support/waitUntil.js';
import { createPage, TIMEOUT_MS } from './browser.js';
import { attachToClock, getClockTime } from './clock.js';

// The address of `npm run dev`, for a run without scripts/testEndToEnd.js.
const DEFAULT_PREVIEW_URL = 'http://localhost:8081';
const METRO_SOCKET_PATTERN = /\/(hot|message)$/;
const LOAD_TIMEOUT_MS = 4 * TIMEOUT_MS;

async function completeOnboarding({ services }, profile) {
  await services.profile.saveProfile(profile);
  await services.device.requestLocationPermission();
  await services.device.requestBackgroundPermission();
  await services.device.requestNotificationPermission();
  await services.settings.update({ isOnboarded: true });
  return services.settings.store.getState().profile.memberId;
}

/**
 * Opens the dev entry in its own browser context. With a `displayName` the phone is onboarded and
 * has every permission; without one it is a fresh install. `query` holds the preview's query
 * parameters, and every other option goes to Playwright's `newContext`.
 */
export async function createPhone({
  displayName,
  color = memberColors[0].value,
  query,
  ...contextOptions
} = {}) {
  const page = await createPage(contextOptions);
  // Metro would otherwise reload the page whenever a source file changes.
  await page.routeWebSocket(METRO_SOCKET_PATTERN, () => {});

  /** Runs `callback(session, argument)` in the page. `session` is from dev/createDevSession.js. */
  async function evaluate(callback, argument) {
    const session = await page.evaluateHandle(() => globalThis.trailkin);
    return session.evaluate(callback, argument);
  }

  function waitUntilInPage(predicate, argument) {
    const check = async () =>
      assert(await evaluate(predicate, argument), `Still false: ${predicate}`);
    return waitUntil(check, { timeoutMs: TIMEOUT_MS });
  }

  async function restartApp() {
    const url = new URL(process.env.PREVIEW_URL ?? DEFAULT_PREVIEW_URL);
    const parameters = { panel: 'hidden', clock: getClockTime(), ...query };
    for (const [name, value] of Object.entries(parameters)) {
      url.searchParams.set(name, value);
    }
    await page.goto(url.href, { timeout: LOAD_TIMEOUT_MS });
    if (!(await evaluate((session) => session !== undefined))) {
      const errors = await page.pageErrors();
      throw new Error(`The bundle at ${url.origin} failed to build or start. ${errors.join('\n')}`);
    }
    await evaluate((session) => session.startPromise);
  }

  /** Presses `button` until `resultLocator` is visible. */
  async function holdButton(button, resultLocator) {
    await button.hover();
    await page.mouse.down();
    await resultLocator.waitFor();
    await page.mouse.up();
  }

  /** Clicks `button` and answers the file picker with a path or `{ name, mimeType, buffer }`. */
  async function pickFile(button, file) {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
    await fileChooser.setFiles(file);
  }

  await restartApp();
  // A cold emulator can time out the first sign-in, and no backoff elapses on a stopped clock.
  await waitUntilInPage(({ services }) => services.retryNow());
  attachToClock(page);
  const memberId = displayName ? await evaluate(completeOnboarding, { displayName, color }) : null;

  return {
    page,
    memberId,
    evaluate,
    waitUntil: waitUntilInPage,
    waitUntilSynced: () =>
      waitUntilInPage(({ services }) => services.outbox.store.getState().pendingCount === 0),
    restartApp,
    holdButton,
    pickFile,
    getButton: (name) => page.getByRole('button', { name, exact: true }),
    getField: (name) => page.getByRole('textbox', { name, exact: true }),
    getHeading: (name) => page.getByRole('heading', { name, exact: true }),
    /** Unlike `page.getByText`, this skips the covered screens that the navigators keep mounted. */
    getText: (text) =>
      page.getByText(text, { exact: true }).and(page.locator(':not([aria-hidden="true"] *)')),
    getMap: () => page.getByTitle('Map', { exact: true }).contentFrame(),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    setIsOnline: (isOnline) =>
      evaluate(({ backend }, isReachable) => backend.setIsReachable(isReachable), isOnline),
    /** `mode` is 'walking' (the default), 'stopped', 'offRoute' or 'noFixes'. */
    setMovement: (mode) => evaluate(({ walker }, nextMode) => walker.setMode(nextMode), mode),
    reportFix: ({ lat, lon, accuracyM = 10 }) =>
      evaluate(({ location }, fix) => location.emitFixes([fix]), {
        lat,
        lon,
        accuracyM,
        timestamp: getClockTime(),
      }),
    /** Resolves to an onboarded fresh install that shares only this phone's store account. */
    async reinstallApp() {
      const storeAccount = await evaluate(({ billing }) => billing.store.getState());
      await page.context().close();
      const phone = await createPhone({ displayName, color, query, ...contextOptions });
      await phone.evaluate(({ billing }, state) => billing.store.setState(state), storeAccount);
      return phone;
    },
    unlockPlus: () =>
      evaluate(({ services }) => services.entitlement.purchaseProduct('plus_lifetime')),
  };
}
