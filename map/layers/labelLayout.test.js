import { layOutBadges, overlapsAnyBox, translateBox } from './labelLayout.js';

const WIDE_BOX = { left: -50, top: -17, right: 50, bottom: 35 };
const NARROW_BOX = { left: -24, top: -17, right: 24, bottom: 35 };
const EMPTY_VIEW = { viewBox: { left: 0, top: 0, right: 320, bottom: 260 }, obstacleBoxes: [] };

function createBadge(x, y, overrides) {
  return { anchor: { x, y }, boxes: [WIDE_BOX, NARROW_BOX], ...overrides };
}

function createBadges(badgeCount, x, y, overrides) {
  return Array.from({ length: badgeCount }, () => createBadge(x, y, overrides));
}

test('gives a badge its largest box on its anchor when there is room', () => {
  const [placement] = layOutBadges([createBadge(60, 60), createBadge(200, 200)], EMPTY_VIEW);

  expect(placement).toEqual({ offset: { x: 0, y: 0 }, box: WIDE_BOX });
});

test('displaces badges before shrinking them', () => {
  const placements = layOutBadges(createBadges(4, 160, 130), EMPTY_VIEW);

  expect(placements.map(({ box }) => box)).toEqual([WIDE_BOX, WIDE_BOX, WIDE_BOX, WIDE_BOX]);
});

test('shrinks twelve badges to fit them into a corner of a small view', () => {
  const placements = layOutBadges(createBadges(12, 30, 230), EMPTY_VIEW);

  expect(placements.map(({ box }) => box)).toEqual(Array(12).fill(NARROW_BOX));
});

test('does not shrink a badge to make room for optional ones', () => {
  const optionalPins = createBadges(30, 160, 130, { isPin: true, isOptional: true });

  const [placement] = layOutBadges([createBadge(160, 130), ...optionalPins], EMPTY_VIEW);

  expect(placement.box).toBe(WIDE_BOX);
});

test('lets no two of twelve badges on one anchor overlap', () => {
  const placements = layOutBadges(createBadges(12, 160, 130), EMPTY_VIEW);

  const boxes = placements.map(({ box, offset }) => translateBox(box, offset));
  expect(boxes.filter((box, index) => overlapsAnyBox(box, boxes.slice(0, index)))).toEqual([]);
});

test('displaces a badge that would cover an obstacle', () => {
  const obstacleBoxes = [{ left: 150, top: 150, right: 170, bottom: 170 }];

  const [placement] = layOutBadges([createBadge(160, 130)], { ...EMPTY_VIEW, obstacleBoxes });

  expect(placement.offset).toEqual({ x: 0, y: -48 });
});

test('displaces each of two neighbors to the side of its own anchor', () => {
  const [lower, upper] = layOutBadges([createBadge(160, 135), createBadge(160, 120)], EMPTY_VIEW);

  expect(upper.offset.y).toBeLessThan(0);
  expect(lower.offset.y).toBeGreaterThan(0);
});

test('does not displace a badge out of the view', () => {
  const placements = layOutBadges(createBadges(4, 160, 0), EMPTY_VIEW);

  expect(placements.filter(({ box, offset }) => box.top + offset.y < 0)).toEqual([]);
});

test('drops the badges of lowest priority when fifty share an anchor', () => {
  const placements = layOutBadges(createBadges(50, 160, 130), EMPTY_VIEW);

  expect(placements[0]).not.toBeNull();
  expect(placements[49]).toBeNull();
});

test('keeps a previous offset that is still free', () => {
  const previousOffset = { x: -60, y: 0 };
  const badges = [createBadge(160, 130, { previousOffset }), createBadge(160, 130)];

  expect(layOutBadges(badges, EMPTY_VIEW)[0].offset).toEqual(previousOffset);
});
