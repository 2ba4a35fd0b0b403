import { screen } from '@testing-library/react-native';

import { createGroup } from '../../tests/support/createGroup.js';
import { renderApp } from '../../tests/support/renderApp.js';
import { pressButton } from '../../tests/support/screenActions.js';

jest.useFakeTimers();

describe('getting help without a connection', () => {
  test('shows the coordinates and the emergency note', async () => {
    const [, ben] = (await createGroup({ settings: { emergencyNote: 'Rescue 1414' } })).phones;
    await ben.setIsOnline(false);
    await ben.reportFix({ lat: 46.67492, lon: 8.00321, accuracyM: 8 });

    await renderApp(ben, { routeName: 'Sos' });

    expect(screen.getByText('46.67492, 8.00321')).toBeOnTheScreen();
    expect(screen.getByText('Within 8 m · 0 s ago')).toBeOnTheScreen();
    expect(screen.getByText('Rescue 1414')).toBeOnTheScreen();
  });

  test('shows where the nearest teammate was last seen', async () => {
    const [ana, ben, chloe] = (await createGroup({ names: ['Ana', 'Ben', 'Chloe'] })).phones;
    await ana.reportFix();
    await ben.reportFix({ eastM: 900 });
    await chloe.reportFix({ eastM: 300 });
    await ana.setIsOnline(false);

    await renderApp(ana, { routeName: 'Sos' });

    expect(screen.getByText('Chloe')).toBeOnTheScreen();
    expect(screen.getByText('300 m · E 90° from you · 0 s ago')).toBeOnTheScreen();
  });

  test('opens the dialer with the emergency number', async () => {
    const [ana] = (await createGroup()).phones;
    await ana.setIsOnline(false);
    const { platform } = await renderApp(ana, { routeName: 'Sos' });

    await pressButton('Call for help');

    expect(platform.getCalls('openDialer')).toEqual(['112']);
  });

  test('prefills an SMS with the coordinates', async () => {
    const [ana] = (await createGroup()).phones;
    await ana.setIsOnline(false);
    await ana.reportFix({ lat: 46.67492, lon: 8.00321 });
    const { platform } = await renderApp(ana, { routeName: 'Sos' });

    await pressButton('Text position');

    expect(platform.getCalls('composeSms')).toEqual([
      expect.stringContaining('Ana needs help. Position 46.67492, 8.00321'),
    ]);
  });
});
