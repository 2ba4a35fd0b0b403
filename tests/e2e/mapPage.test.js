import { MINUTE_MS } from '../../functions/contract/time.js';
import { createDrawnRoute } from '../../shared/domain/route.js';
import {
  createPoint,
  createPosition,
  createRoute,
  createWalk,
  ORIGIN,
  START_MS,
} from '../support/geoFixtures.js';
import { getPathLengthPx, openMapPage } from './support/mapPage.js';

const HTML_NAME = `<b>"O'Neil"</b>`;

function createMember(label, position = createPosition()) {
  return { memberId: label, label, color: '#3D4FE6', position };
}

test.each([
  { width: 390, height: 340 },
  { width: 320, height: 220 },
])('lets each of twelve members at one position be selected at $width by $height', async (size) => {
  const labels = [...'ABCDEFGHIJKL'].map((letter) => `Hiker ${letter}`);
  const map = await openMapPage({ members: labels.map((label) => createMember(label)) });
  await map.page.setViewportSize(size);

  for (const label of labels) await map.getButton(label).click();

  const events = await map.getEvents('memberSelected');
  expect(events.map(({ memberId }) => memberId)).toEqual(labels);
});

test('shows the name and age of each of four members at one position', async () => {
  const members = ['Ana', 'Ben', 'Chloe', 'Dev'].map((label) => createMember(label));

  const { page } = await openMapPage({ members, timeMs: START_MS + MINUTE_MS });

  expect(await page.locator('.member-marker .map-caption').allTextContents()).toEqual([
    'Ana · 1 min',
    'Ben · 1 min',
    'Chloe · 1 min',
    'Dev · 1 min',
  ]);
});

test('draws accuracy circles in proportion to accuracyM', async () => {
  const members = [100, 400].map((accuracyM) =>
    createMember(`${accuracyM} m`, createPosition({ accuracyM })),
  );

  const { page } = await openMapPage({ members });

  const circles = page.locator('.accuracy-circle');
  const [smallBox, largeBox] = [
    await circles.first().boundingBox(),
    await circles.last().boundingBox(),
  ];
  expect(largeBox.width / smallBox.width).toBeCloseTo(4, 0);
});

test('keeps a marker that is just north of the start above its symbol', async () => {
  const route = createRoute([{ eastM: 0 }, { eastM: 3000 }]);
  const members = [createMember('Ben', createPosition({ northM: 150 }))];

  const map = await openMapPage({ route, members });

  const markerBox = await map.getButton('Ben').boundingBox();
  const startBox = await map.page.locator('.is-start .route-symbol').boundingBox();
  expect(markerBox.y + markerBox.height).toBeLessThan(startBox.y);
});

test('opens on the team at hiking scale, however long the route is', async () => {
  const route = createRoute([{ eastM: 0 }, { eastM: 200_000 }]);

  const { page } = await openMapPage({ route, members: [createMember('Ana')] });

  expect(await page.locator('.scale-bar').textContent()).toBe('500 m');
});

test('shows HTML in member and waypoint names as text', async () => {
  const waypoints = [createPoint({ eastM: 800, name: HTML_NAME })];
  const route = { ...createRoute([{ eastM: 0 }, { eastM: 3000 }]), waypoints };

  const { page } = await openMapPage({ route, members: [createMember(HTML_NAME)] });

  expect(await page.getByText(HTML_NAME, { exact: true }).count()).toBe(2);
});

test('marks a member as stale when only the time advances', async () => {
  const map = await openMapPage({ members: [createMember('Ben')] });

  await map.updateMap({ timeMs: START_MS + 7 * MINUTE_MS });

  await expect(map.getButton('Ben, last seen 7 min ago')).toBeVisible();
});

test('keeps a member in view until the user moves the map', async () => {
  const map = await openMapPage({ members: [createMember('Ana'), createMember('Ben')] });

  await map.updateMap({
    members: [createMember('Ana'), createMember('Ben', createPosition({ eastM: 5000 }))],
  });

  expect((await map.getButton('Ben').boundingBox()).x).toBeLessThan(390);
});

test('does not move a map that the user has panned', async () => {
  const members = [createMember('Ana'), createMember('Ben', createPosition({ eastM: 400 }))];
  const map = await openMapPage({ members });
  await map.dragPointer({ x: 200, y: 60 }, { x: 240, y: 90 });
  const boxAfterPan = await map.getButton('Ana').boundingBox();

  await map.updateMap({
    members: [createMember('Ana'), createMember('Ben', createPosition({ eastM: 5000 }))],
    route: createRoute([{ eastM: -9000 }, { eastM: 9000 }]),
  });

  expect(await map.getButton('Ana').boundingBox()).toEqual(boxAfterPan);
});

test('draws a route across the antimeridian at hiking scale', async () => {
  const route = createDrawnRoute([
    { lat: -16.8, lon: 179.99 },
    { lat: -16.8, lon: -179.99 },
  ]);

  const { page } = await openMapPage({ route });

  expect(await page.locator('.scale-bar').textContent()).toBe('1 km');
});

test('draws the corridor deviationM wide on each side of the route', async () => {
  const route = createRoute([{ eastM: 0 }, { eastM: 3000 }]);

  const { page } = await openMapPage({ route, deviationM: 150 });

  const widthToLengthRatio = await page
    .locator('.route-corridor')
    .evaluate((path) => path.getAttribute('stroke-width') / path.getTotalLength());
  expect(widthToLengthRatio).toBeCloseTo(300 / 3000, 2);
});

test('says at hiking zoom that terrain and water are not shown', async () => {
  const { page } = await openMapPage({ members: [createMember('Ana')] });

  await expect(page.getByText('Terrain and water not shown')).toBeVisible();
});

test('says that terrain is partly missing when a package ends inside the view', async () => {
  const outerBounds = [ORIGIN.lon - 1, ORIGIN.lat - 1, ORIGIN.lon + 0.005, ORIGIN.lat + 1];
  const packages = [{ id: 'alps', format: 'png', minZoom: 12, maxZoom: 14, outerBounds }];

  const { page } = await openMapPage({ packages, members: [createMember('Ana')] });

  await expect(page.getByText('Terrain and water partly missing')).toBeVisible();
});

test('draws a replayed track up to timeMs, without its gap', async () => {
  const positions = [
    ...createWalk({ fromS: 0, toS: 600, eastM: 0, speedMPerS: 1 }),
    ...createWalk({ fromS: 2400, toS: 3000, eastM: 2400, speedMPerS: 1 }),
  ];

  const { page } = await openMapPage({
    route: createRoute([{ eastM: 0 }, { eastM: 3000 }]),
    members: [createMember('Ana', null)],
    tracks: [{ memberId: 'Ana', positions }],
    timeMs: createPosition({ elapsedS: 2700 }).recordedAt,
  });

  const trackPx = await getPathLengthPx(page.locator('.track-line:not(.is-upcoming)'));
  const routePx = await getPathLengthPx(page.locator('.route-corridor'));
  expect(trackPx / routePx).toBeCloseTo((600 + 300) / 3000, 1);
});

test('shows no pin in a replay before its alert is raised', async () => {
  const pin = { ...ORIGIN, memberId: 'Ana', type: 'sos', resolvedAt: null };

  const map = await openMapPage({
    tracks: [{ memberId: 'Ana', positions: [createPosition()] }],
    alerts: [
      { ...pin, id: 'earlier', title: 'Earlier', raisedAt: START_MS },
      { ...pin, id: 'later', title: 'Later', raisedAt: START_MS + MINUTE_MS },
    ],
  });

  expect(await map.getButton('Alert:').getAttribute('aria-label')).toBe('Alert: Earlier');
});

test('reports a dragged waypoint as moved', async () => {
  const map = await openMapPage({ drawnPoints: [ORIGIN], focus: { key: 1, ...ORIGIN } });

  await map.dragPointer({ x: 195, y: 170 }, { x: 295, y: 170 });

  expect(await map.getEvents('pointMoved')).toMatchObject([
    { index: 0, point: { lon: expect.closeTo(ORIGIN.lon + 0.0043, 3) } },
  ]);
});
