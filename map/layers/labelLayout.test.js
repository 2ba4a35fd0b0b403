import { doBoxesOverlap, layOutBadges, translateBox } from './labelLayout.js';

const BOX = { left: -24, top: -17, right: 24, bottom: 33 };
const VIEW = { viewBox: { left: 0, top: 0, right: 320, bottom: 260 }, reservedBoxes: [] };

function createBadge(x, y, overrides) {
  return { anchor: { x, y }, centeredBox: BOX, displacedBox: BOX, ...overrides };
}

function createCrowd(badgeCount, x, y) {
  return Array.from({ length: badgeCount }, () => createBadge(x, y));
}

test('leaves badges that are far apart on their anchors', () => {
  const offsets = layOutBadges([createBadge(60, 60), createBadge(200, 200)], VIEW);

  expect(offsets).toEqual([
    { x: 0, y: 0 },
    { x: 0, y: 0 },
  ]);
});

test('finds room for twelve badges on one anchor in a small view', () => {
  expect(layOutBadges(createCrowd(12, 160, 130), VIEW)).not.toContain(null);
});

test('lets no two of twelve badges on one anchor overlap', () => {
  const offsets = layOutBadges(createCrowd(12, 160, 130), VIEW);

  const boxes = offsets.map((offset) => translateBox(BOX, offset));
  const overlappingBoxes = boxes.filter((box) =>
    boxes.some((otherBox) => otherBox !== box && doBoxesOverlap(box, otherBox)),
  );
  expect(overlappingBoxes).toEqual([]);
});

test('does not displace a badge out of the view', () => {
  const offsets = layOutBadges(createCrowd(4, 160, 0), VIEW);

  expect(Math.min(...offsets.map(({ y }) => y + BOX.top))).toBeGreaterThanOrEqual(0);
});

test('drops the badges of lowest priority when fifty share an anchor', () => {
  const offsets = layOutBadges(createCrowd(50, 160, 130), VIEW);

  expect([offsets[0] !== null, offsets[49] !== null]).toEqual([true, false]);
});

test('keeps a previous offset that is still free', () => {
  const badges = [
    createBadge(160, 130, { previousOffset: { x: -60, y: 0 } }),
    createBadge(160, 130),
  ];

  expect(layOutBadges(badges, VIEW)[0]).toEqual({ x: -60, y: 0 });
});
