import { createPhone } from './support/phone.js';

test('shows three located hikers on Live two taps after onboarding in the dev entry', async () => {
  const ana = await createPhone({ displayName: 'Ana', query: { panel: '' } });

  await ana.getButton('Start sample trip').click();
  await ana.openTab('Live');

  await expect(ana.getButton(/^Ben,.* \d+ m,/)).toBeVisible();
  await expect(ana.getButton(/^Chloe,.* \d+ m,/)).toBeVisible();
  await expect(ana.getButton(/^Dev,.* \d+ m,/)).toBeVisible();
});
