import { act, configure, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { App } from '../../App.js';
import { createFakePlatform } from '../../dev/standIns/platform.js';
import { TabBar } from '../../routes/TabBar.js';
import { FakeWebView } from './FakeWebView.js';
import { flushPromises } from './flushPromises.js';

// The first render of a screen loads its React Native modules, which is slow on a busy CI machine.
configure({ asyncUtilTimeout: 15_000 });

/** Set it with `fireEvent(screen.getByLabelText(label), 'change', timeMs)`. */
function FakeDateTimeField({ label, ...props }) {
  return <View aria-label={label} {...props} />;
}

/** Drive it with `fireEvent(screen.getByLabelText('Camera'), 'scan', text)` or 'denied'. */
function FakeQrScanner(props) {
  return <View aria-label="Camera" {...props} />;
}

/** Opens a tab or stack screen directly, for tests that are not about the way there. */
export async function navigateTo(routeName, params) {
  const { navigation } = screen.UNSAFE_getByType(TabBar).props;
  act(() => navigation.navigate(routeName, params));
  await act(flushPromises);
}

/** Renders the whole app on the services of `phone`, opens `routeName` and returns the platform. */
export async function renderApp(phone, { routeName, params, initialUrl, platformOverrides } = {}) {
  const platform = {
    ...createFakePlatform({ initialUrl }),
    WebView: FakeWebView,
    DateTimeField: FakeDateTimeField,
    QrScanner: FakeQrScanner,
    ...platformOverrides,
  };

  render(<App services={phone.services} platform={platform} />);
  await screen.findAllByRole('heading');
  await act(flushPromises);
  if (routeName) await navigateTo(routeName, params);

  return { platform };
}
