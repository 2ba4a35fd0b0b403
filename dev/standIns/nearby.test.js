import { createPoint } from '../../tests/support/geoFixtures.js';
import { createFakeNearbyMedium } from './nearby.js';

async function startPeer(medium, { memberId, northM }) {
  const adapter = medium.createAdapter({ getPoint: () => createPoint({ northM }) });
  const deliveries = [];
  adapter.subscribe((delivery) => deliveries.push(delivery));
  await adapter.start({ tripId: 'trip', memberId });
  return { ...adapter, deliveries };
}

test('delivers a message with its sender only to the peers within rangeM', async () => {
  const medium = createFakeNearbyMedium({ rangeM: 100 });
  const ana = await startPeer(medium, { memberId: 'ana', northM: 0 });
  const ben = await startPeer(medium, { memberId: 'ben', northM: 90 });
  const chloe = await startPeer(medium, { memberId: 'chloe', northM: 110 });

  await ana.send({ kind: 'position' });

  expect(ben.deliveries).toEqual([{ senderMemberId: 'ana', message: { kind: 'position' } }]);
  expect(chloe.deliveries).toEqual([]);
});

test('does not count a peer whose delivery was lost', async () => {
  const medium = createFakeNearbyMedium({ lossRate: 1 });
  const ana = await startPeer(medium, { memberId: 'ana', northM: 0 });
  await startPeer(medium, { memberId: 'ben', northM: 10 });

  expect(await ana.send({ kind: 'position' })).toBe(0);
});
