import { MINUTE_MS } from '../../../functions/contract/time.js';
import { createGroup } from '../../../tests/support/createGroup.js';

let ana, ben, lena, phones, simulate;

// Each test begins 25 minutes into a 60-minute group break, with every member's alert muted.
beforeEach(async () => {
  const group = await createGroup({ names: ['Ana', 'Ben', 'Lena'] });
  ({ phones, simulate } = group);
  [ana, ben, lena] = phones;
  await simulate(MINUTE_MS, { walking: phones });
  await ana.services.breaks.startGroupBreak(group.clock.now() + 60 * MINUTE_MS);
  await simulate(25 * MINUTE_MS, { standing: phones });
});

describe('a member who stays motionless while the group walks on', () => {
  const walkWithoutLena = () => simulate(8 * MINUTE_MS, { walking: [ana, ben], standing: [lena] });

  test('sounds before the break has ended', async () => {
    await walkWithoutLena();

    expect(ana.getSoundedTitles()).toEqual(['Lena is not moving']);
  });

  test('sounds after the group has overstayed the break', async () => {
    await simulate(40 * MINUTE_MS, { standing: phones });
    ana.notifications.history.splice(0);

    await walkWithoutLena();

    expect(ana.getSoundedTitles()).toEqual(['Lena is not moving']);
  });

  test('sounds although their fixes come only every 6 minutes', async () => {
    const { lat, lon } = lena.getNewestPosition(lena);
    await simulate(6 * MINUTE_MS, { standing: [ana, ben] });
    await lena.reportFix({ lat, lon });

    await simulate(6 * MINUTE_MS, { walking: [ana, ben] });
    await lena.reportFix({ lat, lon });

    expect(ana.getSoundedTitles()).toEqual(['Lena is not moving']);
  });

  test('sounds although another member’s phone has died at the break', async () => {
    await simulate(8 * MINUTE_MS, { walking: [ana], standing: [lena] });

    expect(ana.getSoundedTitles()).toEqual(['Lena is not moving']);
  });

  test('sounds again if the group comes back and leaves once more', async () => {
    const { lat, lon } = lena.getNewestPosition(lena);
    await walkWithoutLena();
    await simulate(2 * MINUTE_MS, { standing: [lena] });
    await ana.reportFix({ lat, lon });
    await ben.reportFix({ lat, lon });

    await walkWithoutLena();

    expect(ana.getSoundedTitles()).toEqual(['Lena is not moving', 'Lena is not moving']);
  });

  test('sounds although the alert was acknowledged during the break', async () => {
    const [alert] = ana.getOpenAlerts({ memberId: lena.memberId });
    await ana.services.alertActions.acknowledgeAlert(alert.id);

    await walkWithoutLena();

    expect(ana.getSoundedTitles()).toEqual(['Lena is not moving']);
  });
});

test('a 10-minute outage during the break makes no sound', async () => {
  await ana.setIsOnline(false);

  await simulate(10 * MINUTE_MS, { standing: phones });

  expect(ana.getSoundedTitles()).toEqual([]);
});
