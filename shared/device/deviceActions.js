import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { subscribeToHeading } from './compass.js';
import { pickFile } from './filePicker.js';
import { vibrate } from './haptics.js';
import { links } from './links.js';
import { shareFile, shareText } from './sharing.js';
import { composeSms } from './sms.js';

/** The members of App's `platform` that are not views. */
export const deviceActions = {
  ...links,
  composeSms,
  copyText: (text) => setStringAsync(text),
  pickFile,
  readClipboardText: () => getStringAsync(),
  shareFile,
  shareText,
  subscribeToHeading,
  vibrate,
};
