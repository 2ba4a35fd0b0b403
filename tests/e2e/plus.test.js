import { createPhone } from './support/phone.js';
import { createActiveTrip } from './support/trip.js';

const HEADINGS_BY_FEATURE = {
  'Offline maps': 'Offline maps',
  'Family Share': 'Family Share',
  'History and Replay': 'History',
};

async function openPaywall(phone) {
  await phone.openTab('Settings');
  await phone.getButton(/^Get Trailkin Plus/).click();
}

async function expectFeaturesToOpen(phone) {
  for (const [feature, heading] of Object.entries(HEADINGS_BY_FEATURE)) {
    await phone.getButton(feature).click();
    await expect(phone.getHeading(heading)).toBeVisible();
    await phone.getButton('Back').click();
  }
}

test('Offline maps shows the paywall to an unpaid member of an active trip', async () => {
  const phone = await createPhone({ displayName: 'Ana' });
  await createActiveTrip([phone]);

  await phone.openTab('Settings');
  await phone.getButton('Offline maps').click();

  await expect(phone.getButton(/^Subscribe/)).toBeVisible();
});

test('buying lifetime unlocks every paid feature', async () => {
  const phone = await createPhone({ displayName: 'Ana' });
  await openPaywall(phone);

  await phone.page.getByRole('radio', { name: 'Lifetime' }).click();
  await phone.getButton(/^Buy lifetime/).click();
  await phone.getButton('Done').click();

  await expectFeaturesToOpen(phone);
});

test('Restore on a fresh install unlocks every paid feature', async () => {
  const previousInstall = await createPhone({ displayName: 'Ana' });
  await previousInstall.unlockPlus();
  const phone = await previousInstall.reinstallApp();
  await openPaywall(phone);

  await phone.getButton('Restore').click();
  await phone.getButton('Done').click();

  await expectFeaturesToOpen(phone);
});
