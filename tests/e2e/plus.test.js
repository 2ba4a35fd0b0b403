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

test('Restore unlocks every paid feature on a fresh install', async () => {
  const phone = await createPhone({ displayName: 'Ana' });
  await phone.unlockPlus();
  const freshInstall = await phone.reinstallApp();
  await openPaywall(freshInstall);

  await freshInstall.getButton('Restore').click();
  await freshInstall.getButton('Done').click();
  await expectFeaturesToOpen(freshInstall);
});
