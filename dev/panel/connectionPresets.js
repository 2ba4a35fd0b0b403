import findKey from 'lodash/findKey.js';
import isMatch from 'lodash/isMatch.js';

/** Partial states of the faulty backend's store, by the label that the panel shows. */
export const CONNECTION_PRESETS = {
  Online: { isReachable: true, latencyMs: 0 },
  Slow: { isReachable: true, latencyMs: 3000 },
  Offline: { isReachable: false, latencyMs: 0 },
};

export function findPresetLabel(backendState) {
  return findKey(CONNECTION_PRESETS, (preset) => isMatch(backendState, preset));
}
