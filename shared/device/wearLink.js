import noop from 'lodash/noop.js';
import { sendMessage, watchEvents } from 'react-native-wear-connectivity';

/**
 * Carries strings between the Android phone and the Wear OS watch; both apps use this adapter.
 * The payload is a string because the library truncates integers, such as times, to 32 bits.
 */
export const wearLink = {
  /**
   * Reports no result: the library's callbacks do not prove delivery, and neither is called when
   * the other device is reachable only over the internet. Only a response confirms a message.
   *
   * The phone must call this only in response to the watch. On a phone without the Wear OS
   * services the library calls its error callback twice, and React Native aborts the process.
   */
  send(text) {
    sendMessage({ text }, noop, noop);
  },

  subscribe: (listener) => watchEvents.on('message', ({ text }) => listener(text)),
};
