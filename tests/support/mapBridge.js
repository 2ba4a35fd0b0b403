// Helpers for screen tests that talk to the map through FakeWebView.
import { fireEvent, render, screen } from '@testing-library/react-native';

import { PlatformContext } from '../../global/platformContext.js';
import { ServicesContext } from '../../global/servicesContext.js';
import { FakeWebView } from './FakeWebView.js';
import { runInAct } from './screenActions.js';

/** Renders one component on the services of `phone`, without the rest of the app. */
export function renderWithMap(element, phone, platform = { WebView: FakeWebView }) {
  function Providers({ children }) {
    return (
      <ServicesContext value={phone.services}>
        <PlatformContext value={platform}>{children}</PlatformContext>
      </ServicesContext>
    );
  }
  render(element, { wrapper: Providers });
}

export function getMapMessages() {
  return screen.getByTestId('map').props.receivedMessages;
}

export function postFromMap(message) {
  const event = { nativeEvent: { data: JSON.stringify(message) } };
  return runInAct(() => fireEvent(screen.getByTestId('map'), 'message', event));
}
