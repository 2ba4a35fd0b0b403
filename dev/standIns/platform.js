import { createListenerSet } from './listenerSet.js';

/** The platform actions that `App` takes, without the views. Each call is recorded. */
export function createFakePlatform({ initialUrl = null, onCall } = {}) {
  const headingListeners = createListenerSet();
  const urlListeners = createListenerSet();
  const calls = [];
  let pickedFile = null;

  function createRecorder(methodName) {
    return async (argument) => {
      calls.push({ methodName, argument });
      await onCall?.(methodName, argument);
    };
  }

  /** Returns the argument of each call to `methodName`, oldest first. */
  function getCalls(methodName) {
    return calls.filter((call) => call.methodName === methodName).map((call) => call.argument);
  }

  return {
    pickFile: async () => pickedFile,
    copyText: createRecorder('copyText'),
    readClipboardText: async () => getCalls('copyText').at(-1) ?? '',
    shareText: createRecorder('shareText'),
    shareFile: createRecorder('shareFile'),
    openSettings: createRecorder('openSettings'),
    openLocationSettings: createRecorder('openLocationSettings'),
    openBatterySettings: createRecorder('openBatterySettings'),
    openDialer: createRecorder('openDialer'),
    composeSms: createRecorder('composeSms'),
    vibrate: createRecorder('vibrate'),
    subscribeToHeading: headingListeners.subscribe,
    getInitialUrl: async () => initialUrl,
    subscribeToUrls: urlListeners.subscribe,

    getCalls,
    /** Sets the result of `pickFile`, which is null (cancelled) until then. */
    setPickedFile({ name, bytes, sizeBytes = bytes.length, uri = `file:///picked/${name}` }) {
      pickedFile = { name, sizeBytes, uri, readBytes: async () => bytes };
    },
    emitHeading: headingListeners.notify,
    emitUrl: urlListeners.notify,
  };
}
