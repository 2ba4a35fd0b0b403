import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { FormScreen } from './FormScreen.js';

function emitKeyboardEvent(eventName) {
  const event = { endCoordinates: { screenY: 190, height: 200 } };
  return act(async () => DeviceEventEmitter.emit(eventName, event));
}

function renderFormScreen(windowSize) {
  Dimensions.set({ window: { ...windowSize, scale: 1, fontScale: 1 } });
  render(<FormScreen title="New trip" />);
}

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test('keeps its title above the keyboard in portrait', async () => {
  renderFormScreen({ width: 320, height: 568 });

  await emitKeyboardEvent('keyboardDidShow');

  expect(screen.getByText('New trip')).toBeOnTheScreen();
});

test('hides its title while the keyboard is open in landscape', async () => {
  renderFormScreen({ width: 844, height: 390 });

  await emitKeyboardEvent('keyboardDidShow');

  expect(screen.queryByText('New trip')).toBeNull();
});
