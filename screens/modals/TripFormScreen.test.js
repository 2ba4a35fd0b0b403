import { fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '../../functions/contract/time.js';
import { createGroup } from '../../tests/support/createGroup.js';
import { createSinglePhone } from '../../tests/support/createSinglePhone.js';
import { createPoint, START_MS } from '../../tests/support/geoFixtures.js';
import { createGpxBytes, createTrackXml } from '../../tests/support/gpxFixtures.js';
import { renderApp } from '../../tests/support/renderApp.js';
import { fillField, pressButton } from '../../tests/support/screenActions.js';

jest.useFakeTimers();

const GPX_OF_2_KM = createGpxBytes(createTrackXml([createPoint(), createPoint({ eastM: 2000 })]));

async function renderNewTrip({ units = 'metric' } = {}) {
  const phone = await createSinglePhone();
  await phone.services.settings.update({ units });
  const { platform } = await renderApp(phone, { routeName: 'TripForm' });

  async function importFile(file) {
    platform.setPickedFile({ name: 'route.gpx', ...file });
    await pressButton('Import GPX');
  }

  return { phone, importFile, listTrips: phone.services.trips.listTrips };
}

describe('a new trip', () => {
  test('is saved with the entered settings', async () => {
    const { listTrips } = await renderNewTrip();

    fillField('Trip name', 'Faulhorn');
    fireEvent(screen.getByLabelText('Planned start'), 'change', START_MS + DAY_MS);
    fillField('No movement', '30');
    fillField('Emergency note', 'Call 1414');
    await pressButton('Create trip');

    expect(listTrips()).toMatchObject([
      {
        name: 'Faulhorn',
        plannedStart: START_MS + DAY_MS,
        noMovementMin: 30,
        deviationM: 150,
        lostContactMin: 15,
        emergencyNote: 'Call 1414',
      },
    ]);
  });

  test('opens as a draft with its join code and imported route', async () => {
    const { importFile } = await renderNewTrip();
    fillField('Trip name', 'Faulhorn');
    await importFile({ bytes: GPX_OF_2_KM });

    await pressButton('Create trip');

    expect(screen.getByRole('img', { name: /^Join code/ })).toHaveTextContent(/^[A-Z2-9]{6}$/);
    expect(screen.getByText('Draft')).toBeOnTheScreen();
    expect(screen.getByText('Route loaded')).toBeOnTheScreen();
  });

  test('is created once after a double tap', async () => {
    const { listTrips } = await renderNewTrip();
    fillField('Trip name', 'Faulhorn');

    fireEvent.press(screen.getByRole('button', { name: 'Create trip' }));
    await pressButton('Create trip');

    expect(listTrips()).toHaveLength(1);
  });

  test('keeps the form open when the disk is full', async () => {
    const { phone } = await renderNewTrip();
    fillField('Trip name', 'Faulhorn');
    phone.database.setIsDiskFull(true);

    await pressButton('Create trip');

    expect(screen.getByRole('alert')).toHaveTextContent(/storage/);
    expect(screen.getByLabelText('Trip name')).toHaveDisplayValue('Faulhorn');
  });

  test('warns about a planned start in the past', async () => {
    await renderNewTrip();

    fireEvent(screen.getByLabelText('Planned start'), 'change', START_MS - DAY_MS);

    expect(screen.getByText(/This time has passed/)).toBeOnTheScreen();
  });
});

describe('validation', () => {
  test.each([
    ['Trip name', ' ', 'Enter a name for the trip'],
    ['Trip name', 'x'.repeat(61), 'Use 60 characters or fewer'],
    ['No movement', '4', 'Enter a whole number from 5 to 120'],
    ['No movement', '', 'Enter a whole number from 5 to 120'],
    ['Lost contact', '7,5', 'Enter a whole number from 5 to 120'],
    ['Off route', '1e2', 'Enter a whole number from 50 to 1000'],
    ['Off route', '1001', 'Enter a whole number from 50 to 1000'],
  ])('rejects %s %j', async (label, text, expectedMessage) => {
    await renderNewTrip();
    fillField('Trip name', 'Faulhorn');

    fillField(label, text);
    await pressButton('Create trip');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test.each([
    ['164', 50],
    ['3281', 1000],
  ])('stores an off-route distance of %s ft as %d m', async (text, expectedM) => {
    const { listTrips } = await renderNewTrip({ units: 'imperial' });
    fillField('Trip name', 'Faulhorn');

    fillField('Off route', text);
    await pressButton('Create trip');

    expect(listTrips()[0].deviationM).toBe(expectedM);
  });
});

describe('GPX import', () => {
  test.each([
    ['not GPX', { bytes: Buffer.from('<html></html>') }, /not a GPX/],
    ['truncated', { bytes: GPX_OF_2_KM.subarray(0, -20) }, /incomplete/],
    ['without points', { bytes: createGpxBytes('') }, /no route in it/],
    ['over the size limit', { bytes: GPX_OF_2_KM, sizeBytes: 31 * 1024 ** 2 }, /limit is 30 MB/],
  ])('names the cause when the file is %s', async (_, file, expectedMessage) => {
    const { importFile } = await renderNewTrip();

    await importFile(file);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('keeps the typed name and the previous route after a refused file', async () => {
    const { importFile } = await renderNewTrip();
    fillField('Trip name', 'Faulhorn');
    await importFile({ bytes: GPX_OF_2_KM });

    await importFile({ bytes: Buffer.from('hello') });

    expect(screen.getByLabelText('Trip name')).toHaveDisplayValue('Faulhorn');
    expect(screen.getByText('2.0 km')).toBeOnTheScreen();
  });
});

describe('closing', () => {
  test('asks nothing when the form is untouched', async () => {
    await renderNewTrip();

    await pressButton('Close');

    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
  });

  test('keeps the typed text after "Keep editing"', async () => {
    await renderNewTrip();
    fillField('Trip name', 'Faulhorn');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Trip name')).toHaveDisplayValue('Faulhorn');
  });

  test('returns to the empty Trips list after "Discard"', async () => {
    await renderNewTrip();
    fillField('Trip name', 'Faulhorn');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
  });
});

describe('editing an active trip', () => {
  async function renderEditTrip({ units = 'metric' } = {}) {
    const { phones, tripId } = await createGroup({ settings: { deviationM: 151 } });
    await phones[0].services.settings.update({ units });
    const { platform } = await renderApp(phones[0], { routeName: 'TripForm', params: { tripId } });
    return { platform, getTeammateTrip: () => phones[1].services.trips.getTrip(tripId) };
  }

  test('sends a changed threshold to teammates and keeps the route', async () => {
    const { getTeammateTrip } = await renderEditTrip();

    fillField('Lost contact', '45');
    await pressButton('Save changes');

    expect(getTeammateTrip()).toMatchObject({
      lostContactMin: 45,
      routeSummary: { name: 'Test route' },
    });
  });

  test('sends a replaced route to teammates', async () => {
    const { platform, getTeammateTrip } = await renderEditTrip();
    platform.setPickedFile({ name: 'route.gpx', bytes: GPX_OF_2_KM });

    await pressButton('Import GPX');
    await pressButton('Save changes');

    expect(getTeammateTrip().routeSummary.lengthM).toBeCloseTo(2000, -1);
  });

  test('removes the route for teammates', async () => {
    const { getTeammateTrip } = await renderEditTrip();

    await pressButton('Remove route');
    await pressButton('Save changes');

    expect(getTeammateTrip().routeSummary).toBeNull();
  });

  test('does not change an untouched deviationM by converting it to feet and back', async () => {
    const { getTeammateTrip } = await renderEditTrip({ units: 'imperial' });

    fillField('Trip name', 'Renamed');
    await pressButton('Save changes');

    expect(getTeammateTrip()).toMatchObject({ name: 'Renamed', deviationM: 151 });
  });
});
