import { layOutBadges, overlapsAnyBox, translateBox } from './labelLayout.js';

const WIDE_BOX = { left: -50, top: -17, right: 50, bottom: 35 };
const BOX = { left: -24, top: -17, right: 24, bottom: 35 };
const VIEW_BOX = { left: 0, top: 0, right: 320, bottom: 260 };

function createBadge(x, y, overrides) {
  return { anchor: { x, y }, centeredBoxes: [WIDE_BOX, BOX], displacedBox: BOX, ...overrides };
}

function createBadges(badgeCount, x, y) {
  return Array.from({ length: badgeCount }, () => createBadge(x, y));
}

test('gives a badge its largest box on its anchor when there is room', () => {
  const [placement] = layOutBadges([createBadge(60, 60), createBadge(200, 200)], VIEW_BOX);

  expect(placement).toEqual({ offset: { x: 0, y: 0 }, box: WIDE_BOX });
});

test('shrinks a badge before displacing it', () => {
  const [placement] = layOutBadges([createBadge(60, 60), createBadge(110, 60)], VIEW_BOX);

  expect(placement).toEqual({ offset: { x: 0, y: 0 }, box: BOX });
});

test('finds room for twelve badges in a corner of a small view', () => {
  expect(layOutBadges(createBadges(12, 30, 230), VIEW_BOX)).not.toContain(null);
});

test('lets no two of twelve badges on one anchor overlap', () => {
  const placements = layOutBadges(createBadges(12, 160, 130), VIEW_BOX);

  const boxes = placements.map(({ box, offset }) => translateBox(box, offset));
  expect(boxes.filter((box, index) => overlapsAnyBox(box, boxes.slice(0, index)))).toEqual([]);
});

test('does not displace a badge out of the view', () => {
  const placements = layOutBadges(createBadges(4, 160, 0), VIEW_BOX);

  expect(placements.filter(({ box, offset }) => box.top + offset.y < 0)).toEqual([]);
});

test('drops the badges of lowest priority when fifty share an anchor', () => {
  const placements = layOutBadges(createBadges(50, 160, 130), VIEW_BOX);

  expect(placements[0]).not.toBeNull();
  expect(placements[49]).toBeNull();
});

test('keeps a previous offset that is still free', () => {
  const previousOffset = { x: -60, y: 0 };
  const badges = [createBadge(160, 130, { previousOffset }), createBadge(160, 130)];

  expect(layOutBadges(badges, VIEW_BOX)[0].offset).toEqual(previousOffset);
});
