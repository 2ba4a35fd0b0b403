import { mapPageHtml } from '../../../components/map/generated/mapPage.js';
import { getUpdateMessage } from '../../../components/map/mapUpdate.js';
import { START_MS } from '../../support/geoFixtures.js';
import { createPage } from './browser.js';

/** Defines the bridge as react-native-webview does on Android, and answers that no tile exists. */
function installBridge() {
  globalThis.messagesFromPage = [];
  globalThis.postToPage = (message) =>
    document.dispatchEvent(new MessageEvent('message', { data: JSON.stringify(message) }));
  globalThis.ReactNativeWebView = {
    postMessage(data) {
      const { type, requestId, ...fields } = JSON.parse(data);
      if (type === 'tileRequested') {
        queueMicrotask(() => globalThis.postToPage({ type: 'tile', requestId, base64: null }));
      } else {
        globalThis.messagesFromPage.push({ type, ...fields });
      }
    },
  };
}

/** Opens the map page without the app, at the size that it has on Live. */
export async function openMapPage(initialState) {
  const page = await createPage({ viewport: { width: 390, height: 340 } });
  await page.evaluate(installBridge);
  await page.setContent(mapPageHtml);
  let state = {};

  async function updateMap(changes) {
    const nextState = { ...state, ...changes };
    await page.evaluate(
      (message) => globalThis.postToPage(message),
      getUpdateMessage(state, nextState),
    );
    state = nextState;
  }

  /** A drag of a single move has no speed, so the map does not keep moving by inertia. */
  async function dragPointer(from, to) {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(to.x, to.y);
    await page.mouse.up();
  }

  await updateMap({ timeMs: START_MS, ...initialState });
  return {
    page,
    updateMap,
    dragPointer,
    getButton: (name) => page.getByRole('button', { name }),
    getEvents: (type) =>
      page.evaluate(
        (eventType) => globalThis.messagesFromPage.filter((message) => message.type === eventType),
        type,
      ),
  };
}

/** Resolves to the total length of the SVG paths that `locator` matches. */
export function getPathLengthPx(locator) {
  return locator.evaluateAll((paths) =>
    paths.reduce((totalPx, path) => totalPx + path.getTotalLength(), 0),
  );
}
