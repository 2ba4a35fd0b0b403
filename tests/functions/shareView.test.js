import { readFile } from 'node:fs/promises';

import { DAY_MS, HOUR_MS } from '../../functions/contract/time.js';
import { collections } from '../../functions/firestore.js';
import { addPosition, getShareViewUrl, setUpSharedTrip } from './support/callers.js';

async function fetchShareView(path) {
  const response = await fetch(getShareViewUrl(path));
  const body = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: response.headers, body };
}

async function fetchView(link) {
  return JSON.parse((await fetchShareView(`positions/${link.token}`)).body);
}

describe('positions', () => {
  test('the response holds only the allowed fields', async () => {
    const { tripRef, organizer, link } = await setUpSharedTrip();
    await addPosition(tripRef, {
      memberId: organizer.memberId,
      lat: 46.5,
      lon: 8,
      recordedAt: 2000,
      battery: 0.5,
      heartRate: 120,
    });

    expect(await fetchView(link)).toEqual({
      trip: { name: 'Lake loop', state: 'draft' },
      members: [
        { displayName: 'Ana', color: '#3D4FE6', position: { lat: 46.5, lon: 8, recordedAt: 2000 } },
        { displayName: 'Ben', color: '#3D4FE6', position: null },
      ],
      serverTime: expect.any(Number),
    });
  });

  test('a late backlog does not replace the newest position', async () => {
    const { tripRef, organizer, link } = await setUpSharedTrip();
    await addPosition(tripRef, { memberId: organizer.memberId, recordedAt: 3000 });
    await addPosition(tripRef, { memberId: organizer.memberId, recordedAt: 2000 });

    const { members } = await fetchView(link);

    expect(members[0].position.recordedAt).toBe(3000);
  });

  test.each([
    ['is still in the future', Date.now() + DAY_MS],
    ['has since passed', DAY_MS],
  ])(
    'a position whose wrong time %s does not hide a later one',
    async (_description, recordedAt) => {
      const { tripRef, organizer, link } = await setUpSharedTrip();
      const { memberId } = organizer;
      await addPosition(tripRef, { memberId, recordedAt, receivedAt: new Date(2000) });
      await addPosition(tripRef, { memberId, recordedAt: 3000, receivedAt: new Date(3000) });

      const { members } = await fetchView(link);

      expect(members[0].position.recordedAt).toBe(3000);
    },
  );

  test('a position recorded after the end of the trip is omitted', async () => {
    const { tripRef, teammate, link } = await setUpSharedTrip();
    const endedAt = Date.now() - HOUR_MS;
    await addPosition(tripRef, { memberId: teammate.memberId, recordedAt: endedAt - 1 });
    await addPosition(tripRef, { memberId: teammate.memberId, recordedAt: endedAt + 1 });
    await tripRef.update({ state: 'ended', endedAt });

    const { members } = await fetchView(link);

    expect(members[1].position.recordedAt).toBe(endedAt - 1);
  });

  test('a member who left is omitted', async () => {
    const { tripId, teammate, link } = await setUpSharedTrip();
    await teammate.leaveTrip({ tripId });

    const { members } = await fetchView(link);

    expect(members.map(({ displayName }) => displayName)).toEqual(['Ana']);
  });
});

describe('link lifetime', () => {
  test.each(['', 'positions/'])(
    '/%s{token} of a revoked link says that it is inactive',
    async (prefix) => {
      const { organizer, link } = await setUpSharedTrip();
      await organizer.revokeShareLink(link.id);

      const response = await fetchShareView(prefix + link.token);

      expect(response.status).toBe(410);
      expect(response.body.toString()).toContain('This link is no longer active');
    },
  );

  test.each(['0'.repeat(32), 'short', ''])(
    'the unknown token %j gets the response of a revoked one',
    async (token) => {
      const { organizer, link } = await setUpSharedTrip();
      await organizer.revokeShareLink(link.id);
      const revokedBody = (await fetchShareView(link.token)).body.toString();

      const response = await fetchShareView(token);

      expect([response.status, response.body.toString()]).toEqual([410, revokedBody]);
    },
  );

  test('an expired link is inactive', async () => {
    const { link } = await setUpSharedTrip();
    await collections.shareLinks.doc(link.id).update({ expiresAt: Date.now() });

    expect((await fetchShareView(link.token)).status).toBe(410);
  });

  test.each([
    [23, 200],
    [24, 410],
  ])('%i hours after the trip ends the status is %i', async (hourCount, expectedStatus) => {
    const { tripRef, link } = await setUpSharedTrip();
    await tripRef.update({ state: 'ended', endedAt: Date.now() - hourCount * HOUR_MS });

    expect((await fetchShareView(link.token)).status).toBe(expectedStatus);
  });
});

describe('headers', () => {
  test.each(['', 'positions/'])(
    '/%s{token} is not cached, indexed or sent as a referrer',
    async (prefix) => {
      const { link } = await setUpSharedTrip();

      const { headers } = await fetchShareView(prefix + link.token);

      expect(Object.fromEntries(headers)).toMatchObject({
        'cache-control': 'no-store',
        'referrer-policy': 'no-referrer',
        'x-robots-tag': 'noindex, nofollow',
      });
    },
  );

  test('the page’s policy allows only its own script, style and origin', async () => {
    const { link } = await setUpSharedTrip();

    const { headers } = await fetchShareView(link.token);

    expect(headers.get('content-security-policy')).toMatch(
      /^default-src 'none'; script-src 'sha256-\S+'; style-src 'sha256-\S+'; connect-src 'self';/,
    );
  });
});

describe('tiles', () => {
  test('a tile of the base map is served unchanged', async () => {
    const expectedBytes = await readFile('functions/generated/tiles/0/0/0.pbf');

    const response = await fetchShareView('tiles/0/0/0');

    expect(response.body.equals(expectedBytes)).toBe(true);
  });

  test('a tile that the base map lacks has no content', async () => {
    expect((await fetchShareView('tiles/9/0/0')).status).toBe(204);
  });
});
