// Screen-space layout. A point is { x, y } and a box is { left, top, right, bottom }, in pixels.
import range from 'lodash/range.js';

const CHARACTER_WIDTH_PX = 6.6;
/** Matches the max-width of `.map-caption`. */
const MAX_TEXT_WIDTH_PX = 150;
const ANCHOR_BOX = { left: -4, top: -4, right: 4, bottom: 4 };
/** An anchor this close to the view box, such as one under a button, still gets its badge. */
const NEAR_VIEW_BOX = { left: -48, top: -48, right: 48, bottom: 48 };
const NO_OFFSET = { x: 0, y: 0 };
const RING_RADII_PX = range(36, 240, 12);
const DIRECTION_COUNT = 36;
/** More displaced badges than this would hide the map. */
const MAX_DISPLACED_COUNT = 18;

/** Offsets in order of preference: the nearest ring first, and in each ring from the top down. */
const DISPLACED_OFFSETS = RING_RADII_PX.flatMap((radiusPx) =>
  Array.from({ length: DIRECTION_COUNT }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / DIRECTION_COUNT;
    return {
      x: Math.round(radiusPx * Math.sin(angleRad)),
      y: Math.round(-radiusPx * Math.cos(angleRad)),
    };
  }).sort((first, second) => first.y - second.y),
);

export function estimateTextWidthPx(text) {
  return Math.min(text.length * CHARACTER_WIDTH_PX, MAX_TEXT_WIDTH_PX);
}

export function translateBox({ left, top, right, bottom }, { x, y }) {
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

export function overlapsAnyBox({ left, top, right, bottom }, boxes) {
  return boxes.some(
    (box) => left < box.right && box.left < right && top < box.bottom && box.top < bottom,
  );
}

function isBoxInside(inner, outer) {
  return (
    inner.left >= outer.left &&
    inner.right <= outer.right &&
    inner.top >= outer.top &&
    inner.bottom <= outer.bottom
  );
}

/**
 * Places badges so that none covers another badge or a member's position. `badges` is in descending
 * priority. Each has an `anchor` point, the `centeredBoxes` it may take on that anchor (largest
 * first, none for a pin), a `displacedBox`, and optionally a `previousOffset` to keep while it is free.
 * A displaced badge stays inside `viewBox`.
 *
 * Returns `{ offset, box }` for each badge, both relative, or null where there is no room.
 */
export function layOutBadges(badges, viewBox) {
  const anchorBoxes = badges
    .filter((badge) => badge.centeredBoxes.length > 0)
    .map((badge) => ({ ...translateBox(ANCHOR_BOX, badge.anchor), badge }));
  const occupiedBoxes = [];
  let displacedCount = 0;

  function tryCentering(badge) {
    const otherAnchorBoxes = anchorBoxes.filter((anchorBox) => anchorBox.badge !== badge);
    const obstacles = [...occupiedBoxes, ...otherAnchorBoxes];
    const box = badge.centeredBoxes.find(
      (candidate) => !overlapsAnyBox(translateBox(candidate, badge.anchor), obstacles),
    );
    if (!box) return null;
    occupiedBoxes.push(translateBox(box, badge.anchor));
    return { offset: NO_OFFSET, box };
  }

  function tryDisplacing({ anchor, displacedBox, previousOffset }) {
    if (!overlapsAnyBox(translateBox(NEAR_VIEW_BOX, anchor), [viewBox])) return null;
    displacedCount += 1;
    if (displacedCount > MAX_DISPLACED_COUNT) return null;

    const anchoredBox = translateBox(displacedBox, anchor);
    const obstacles = [...occupiedBoxes, ...anchorBoxes];
    const isFree = (offset) => {
      const box = translateBox(anchoredBox, offset);
      return isBoxInside(box, viewBox) && !overlapsAnyBox(box, obstacles);
    };

    const offset =
      previousOffset && isFree(previousOffset) ? previousOffset : DISPLACED_OFFSETS.find(isFree);
    if (!offset) return null;
    occupiedBoxes.push(translateBox(anchoredBox, offset));
    return { offset, box: displacedBox };
  }

  return badges
    .map(tryCentering)
    .map((placement, index) => placement ?? tryDisplacing(badges[index]));
}
