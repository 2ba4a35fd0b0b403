import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushPromises } from './flushPromises.js';

/** Runs `action` outside the UI, and waits for the service work and renders that it causes. */
export function runInAct(action) {
  return act(async () => {
    await action();
    await flushPromises();
  });
}

export async function pressByRole(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(flushPromises);
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
