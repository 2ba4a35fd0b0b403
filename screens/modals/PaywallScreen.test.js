import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../../functions/contract/time.js';
import { unavailableBilling } from '../../shared/device/unavailableBilling.js';
import { createGroup } from '../../tests/support/createGroup.js';
import { renderApp } from '../../tests/support/renderApp.js';
import { pressButton, pressByRole } from '../../tests/support/screenActions.js';
import { acceptFakeReceipts } from '../../tests/support/unlockPlus.js';

jest.useFakeTimers();

async function createCustomer(phoneOptions) {
  const { server, phones } = await createGroup({
    names: ['Ana'],
    isStarted: false,
    getPhoneOptions: () => phoneOptions,
  });
  acceptFakeReceipts(server);
  return phones[0];
}

test('offers both plans at the store’s prices', async () => {
  await renderApp(await createCustomer(), { routeName: 'Paywall' });

  expect(screen.getByRole('radio', { name: 'Annual, €19.99 a year' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Lifetime, €49.99 once' })).toBeOnTheScreen();
});

test('says that the safety features are free', async () => {
  await renderApp(await createCustomer(), { routeName: 'Paywall' });

  expect(
    screen.getByText('SOS, safety alerts and the team radar are always free.'),
  ).toBeOnTheScreen();
});

test('buys the selected plan', async () => {
  await renderApp(await createCustomer(), { routeName: 'Paywall' });

  await pressByRole('radio', /Lifetime/);
  await pressButton('Buy lifetime · €49.99 once');

  expect(screen.getByText(/^Lifetime plan/)).toBeOnTheScreen();
});

test('shows why a purchase failed', async () => {
  const phone = await createCustomer();
  await renderApp(phone, { routeName: 'Paywall' });
  phone.billing.setBehavior('failing');

  await pressButton(/^Subscribe/);

  expect(screen.getByRole('alert')).toHaveTextContent(/The store is not responding/);
});

test('loads the prices again after a failure', async () => {
  const phone = await createCustomer();
  phone.billing.setBehavior('failing');
  await renderApp(phone, { routeName: 'Paywall' });
  phone.billing.setBehavior('normal');

  await pressButton('Try again');

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('says that the store is unavailable in the release build', async () => {
  await renderApp(await createCustomer({ billing: unavailableBilling }), { routeName: 'Paywall' });

  expect(
    screen.getByText('The store is unavailable in this version of Trailkin.'),
  ).toBeOnTheScreen();
});

test('does not offer a second payment while the first awaits a connection', async () => {
  const phone = await createCustomer();
  await phone.setIsOnline(false);
  await renderApp(phone, { routeName: 'Paywall' });

  await pressButton(/^Subscribe/);

  expect(screen.getByText('Your purchase is not confirmed yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
});

test('asks for a connection, not a payment, after 7 days offline', async () => {
  const phone = await createCustomer();
  await phone.services.entitlement.purchaseProduct('plus_lifetime');
  await phone.setIsOnline(false);
  phone.clock.setTime(phone.clock.now() + 7 * DAY_MS);
  await phone.restart();

  await renderApp(phone, { routeName: 'Paywall' });

  expect(screen.getByText('Go online to unlock Trailkin Plus')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
});

test('says when a check of the purchase fails', async () => {
  const phone = await createCustomer();
  await phone.setIsOnline(false);
  await phone.services.entitlement.purchaseProduct('plus_lifetime');
  await renderApp(phone, { routeName: 'Paywall' });

  await pressButton('Check now');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be checked/);
});

test.each(['OfflineMaps', 'FamilyShare', 'History'])(
  'replaces %s for an unpaid user',
  async (routeName) => {
    await renderApp(await createCustomer(), { routeName });

    expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  },
);
