import { act, fireEvent, screen } from '@testing-library/react-native';

import { createGroup } from '../../tests/support/createGroup.js';
import { renderApp } from '../../tests/support/renderApp.js';

jest.useFakeTimers();

/** Gives the radar its center at (200, 200) and a radius of 174. A marker's frame is 48 wide. */
async function renderRadar(phone, options) {
  const result = await renderApp(phone, { routeName: 'Live', ...options });
  fireEvent.press(screen.getByRole('radio', { name: 'Radar' }));
  fireEvent(screen.getByLabelText('Radar view'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 400 } },
  });
  return result;
}

test('draws a teammate due east on the right and says that north is up without a heading', async () => {
  const [ana, ben] = (await createGroup()).phones;
  await ana.reportFix();
  await ben.reportFix({ eastM: 299.9 });
  await renderRadar(ana);

  fireEvent.press(screen.getByRole('switch', { name: 'Turn with the compass' }));

  expect(screen.getByText('North is up No compass')).toBeOnTheScreen();
  expect(screen.getByLabelText('Radar marker: Ben')).toHaveStyle({ left: 350, top: 176 });
  expect(screen.getByLabelText(/^Ben, .*300 m, E 90°/)).toBeOnTheScreen();
});

test('draws a teammate due east at the top when the compass points east', async () => {
  const [ana, ben] = (await createGroup()).phones;
  await ana.reportFix();
  await ben.reportFix({ eastM: 299.9 });
  const { platform } = await renderRadar(ana);

  fireEvent.press(screen.getByRole('switch', { name: 'Turn with the compass' }));
  await act(() => platform.emitHeading(90));

  expect(screen.getByText('Ahead is up')).toBeOnTheScreen();
  expect(screen.getByLabelText('Radar marker: Ben')).toHaveStyle({ left: 176, top: 2 });
});

test('lists only the teammates of a merged marker when it is pressed', async () => {
  const [ana, ben, chloe, dev] = (await createGroup({ names: ['Ana', 'Ben', 'Chloe', 'Dev'] }))
    .phones;
  await ana.reportFix();
  await ben.reportFix({ eastM: 500 });
  await chloe.reportFix({ eastM: 505 });
  await dev.reportFix({ eastM: 100 });
  await renderRadar(ana);

  fireEvent.press(screen.getByLabelText('Radar marker: Ben +1'));

  expect(screen.getAllByLabelText(/^(Ben|Chloe), /)).toHaveLength(2);
  expect(screen.queryByLabelText(/^Dev, /)).toBeNull();
});

test('fits the range to a selected teammate and counts those beyond it', async () => {
  const [ana, ben, chloe] = (await createGroup({ names: ['Ana', 'Ben', 'Chloe'] })).phones;
  await ana.reportFix();
  await ben.reportFix({ eastM: 299.9 });
  await chloe.reportFix({ eastM: 3000 });
  await renderRadar(ana);

  fireEvent.press(screen.getByLabelText('Radar marker: Ben'));

  expect(screen.getByLabelText('Radar marker: Ben')).toHaveStyle({ left: 350, top: 176 });
  expect(screen.getByText('1 farther away')).toBeOnTheScreen();
});

test('draws no marker until this phone has a position', async () => {
  const [ana, ben] = (await createGroup()).phones;
  await ben.reportFix({ eastM: 300 });

  await renderRadar(ana);

  expect(screen.getByText('Waiting for your position')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Radar marker/)).toBeNull();
});

test('keeps working when the map fails to render', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const [ana, ben] = (await createGroup()).phones;
  await ana.reportFix();
  await ben.reportFix({ eastM: 300 });
  function WebView() {
    throw new Error('WebView failed to render');
  }

  await renderRadar(ana, { platformOverrides: { WebView } });
  consoleError.mockRestore();

  expect(screen.getByLabelText('Radar marker: Ben')).toBeOnTheScreen();
});
