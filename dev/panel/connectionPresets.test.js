import { createFaultyBackend } from '../standIns/faultyBackend.js';
import { CONNECTION_PRESETS, findPresetLabel } from './connectionPresets.js';

test.each(['Online', 'Slow', 'Offline'])('finds the %s preset in a backend state', (label) => {
  const { store } = createFaultyBackend({});

  store.setState(CONNECTION_PRESETS[label]);

  expect(findPresetLabel(store.getState())).toBe(label);
});
