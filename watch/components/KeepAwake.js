import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on, and with it the JavaScript timers running, while mounted. */
export function KeepAwake() {
  useKeepAwake();
  return null;
}
