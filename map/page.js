// The entry point of the WebView's page. docs/maps.md describes the messages.
import { fromBase64 } from '@exodus/bytes/base64.js';

import { createMap } from './createMap.js';
import './page.css';

const membersById = new Map();
const tileRequestsById = new Map();
let nextRequestId = 0;

function postToApp(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

function readTile(sourceId, tile) {
  const requestId = nextRequestId++;
  postToApp({ type: 'tileRequested', requestId, sourceId, tile });
  return new Promise((resolve, reject) => tileRequestsById.set(requestId, { resolve, reject }));
}

const map = createMap(document.getElementById('map'), { readTile, onEvent: postToApp });

function applyUpdate({ changes, changedMembers, removedMemberIds }) {
  changedMembers.forEach((member) => membersById.set(member.memberId, member));
  removedMemberIds.forEach((memberId) => membersById.delete(memberId));
  map.update({ ...changes, members: [...membersById.values()] });
}

function settleTileRequest({ requestId, base64, error }) {
  const request = tileRequestsById.get(requestId);
  tileRequestsById.delete(requestId);
  if (error) request.reject(new Error(error));
  else request.resolve(base64 && fromBase64(base64));
}

function receiveMessage({ data }) {
  try {
    const message = JSON.parse(data);
    if (message.type === 'update') applyUpdate(message);
    if (message.type === 'tile') settleTileRequest(message);
  } catch (error) {
    // A half-applied update could show an old position as current, so the app reloads the page.
    postToApp({ type: 'failed' });
    throw error;
  }
}

// Android dispatches the event on `document` and iOS on `window`. Capturing receives both.
window.addEventListener('message', receiveMessage, { capture: true });
postToApp({ type: 'ready' });
