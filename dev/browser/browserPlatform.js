import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';

import { showToast } from '../panel/toast.js';
import { IframeWebView } from '../standIns/IframeWebView.js';
import { createFakePlatform } from '../standIns/platform.js';
import { BrowserDateTimeField } from './BrowserDateTimeField.js';
import { BrowserQrScanner } from './BrowserQrScanner.js';

async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const [{ name, size, uri, file }] = assets;
  const readBytes = async () => new Uint8Array(await file.arrayBuffer());
  return { name, sizeBytes: size, uri, readBytes };
}

function downloadFile({ name, mimeType, text }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** App's `platform` in a browser. An action that needs a phone's system UI shows a toast. */
export function createBrowserPlatform({ initialUrl, onOpenSettings }) {
  const effectsByMethodName = {
    copyText: setStringAsync,
    shareFile: downloadFile,
    shareText: (text) => showToast({ title: 'A phone opens its share sheet', body: text }),
    openDialer: (number) => showToast({ title: 'A phone opens its dialer', body: number }),
    composeSms: (text) => showToast({ title: 'A phone opens a text message', body: text }),
    openSettings: onOpenSettings,
    openLocationSettings: onOpenSettings,
    openBatterySettings: onOpenSettings,
  };
  const onCall = (methodName, argument) => effectsByMethodName[methodName]?.(argument);

  return {
    ...createFakePlatform({ initialUrl, onCall }),
    pickFile,
    readClipboardText: () => getStringAsync(),
    WebView: IframeWebView,
    DateTimeField: BrowserDateTimeField,
    QrScanner: BrowserQrScanner,
  };
}
