import { WebView } from 'react-native-webview';

import { DateTimeField } from './DateTimeField.js';
import { QrScanner } from './QrScanner.js';

/** The members of App's `platform` that are views. */
export const nativeViews = { DateTimeField, QrScanner, WebView };
