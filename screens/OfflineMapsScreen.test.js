import { screen, waitFor } from '@testing-library/react-native';

import { createGroup } from '../tests/support/createGroup.js';
import { createRoute, ORIGIN } from '../tests/support/geoFixtures.js';
import { createMbtiles, getTilesAround, PNG_BYTES } from '../tests/support/mapFixtures.js';
import { navigateTo, renderApp } from '../tests/support/renderApp.js';
import { fillField, pressButton, runInAct } from '../tests/support/screenActions.js';
import { unlockPlus } from '../tests/support/unlockPlus.js';

jest.useFakeTimers();

const ALPS_FILE = {
  name: 'Alps.mbtiles',
  bytes: createMbtiles({ tiles: getTilesAround(ORIGIN, { zoom: 14 }) }),
};

async function renderPaidScreen() {
  const route = createRoute([{ eastM: 0 }, { eastM: 3000 }]);
  const { server, phones } = await createGroup({ names: ['Ana'], isStarted: false, route });
  const [phone] = phones;
  await unlockPlus({ server, services: phone.services, productId: 'plus_annual' });
  const { platform } = await renderApp(phone, { routeName: 'OfflineMaps' });

  async function importFile(file) {
    platform.setPickedFile(file);
    await pressButton('Import file');
  }
  return { phone, importFile };
}

test('lists an imported package with its name, size and bounds', async () => {
  const { importFile } = await renderPaidScreen();

  await importFile(ALPS_FILE);

  expect(screen.getByRole('button', { name: /^Alps/ })).toHaveTextContent(
    /20 KB · Raster · Zoom 14.*46.62°N–46.72°N, 7.93°E–8.09°E/,
  );
});

test('shows that the package covers the route of an open trip', async () => {
  const { importFile } = await renderPaidScreen();

  await importFile(ALPS_FILE);

  expect(screen.getByText('Covered')).toBeOnTheScreen();
});

test('clears the error of a rejected file after a successful import', async () => {
  const { importFile } = await renderPaidScreen();
  await importFile({ name: 'photo.png', bytes: PNG_BYTES });
  const errorNotice = screen.getByText('Not a compatible map package');

  await importFile(ALPS_FILE);

  expect(errorNotice).not.toBeOnTheScreen();
});

test('does not show an error again after the user has left the screen', async () => {
  const { importFile } = await renderPaidScreen();
  await importFile({ name: 'photo.png', bytes: PNG_BYTES });
  await pressButton('Back');
  await waitFor(() =>
    expect(screen.queryByText('Import file', { includeHiddenElements: true })).toBeNull(),
  );

  await navigateTo('OfflineMaps');

  expect(screen.queryByText('Not a compatible map package')).toBeNull();
});

test('deletes a package after a confirmation', async () => {
  const { importFile } = await renderPaidScreen();
  await importFile(ALPS_FILE);

  await pressButton('Delete Alps');
  await pressButton('Delete map');

  expect(screen.getByText('No offline maps yet')).toBeOnTheScreen();
});

test('shows the progress of a download', async () => {
  const { phone } = await renderPaidScreen();
  jest.spyOn(phone.mapFiles, 'downloadPackage').mockImplementation((id, url, { onProgress }) => {
    onProgress({ bytesWritten: 1024 ** 2, totalBytes: 4 * 1024 ** 2 });
    return new Promise(() => {});
  });

  await pressButton('Download');
  fillField('Link to an MBTiles file', 'maps.example/alps.mbtiles');
  await pressButton('Start download');

  expect(screen.getByText('Downloading · 1 MB of 4 MB')).toBeOnTheScreen();
});

test('shows the error of an invalid link under its field', async () => {
  await renderPaidScreen();

  await pressButton('Download');
  fillField('Link to an MBTiles file', 'alps');
  await pressButton('Start download');

  expect(screen.getByText(/Enter a link such as/)).toBeOnTheScreen();
});

test('says that packages are locked after the subscription lapses', async () => {
  const { phone, importFile } = await renderPaidScreen();
  await importFile(ALPS_FILE);

  phone.billing.lapsePurchase();
  await runInAct(() => phone.services.entitlement.refreshEntitlement());

  expect(screen.getByText('Your maps are locked')).toBeOnTheScreen();
});
