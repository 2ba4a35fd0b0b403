// Screen-space layout. A point is { x, y } and a box is { left, top, right, bottom }, in pixels.

const CHARACTER_WIDTH_PX = 6.6;
/** Matches the max-width of `.map-caption`. */
const MAX_TEXT_WIDTH_PX = 150;
const ANCHOR_BOX = { left: -4, top: -4, right: 4, bottom: 4 };
const NO_OFFSET = { x: 0, y: 0 };
const RING_RADII_PX = [36, 48, 60, 72, 84, 96, 108, 120];
const DIRECTION_COUNT = 24;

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

export function doBoxesOverlap(first, second) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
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
 * Places badges so that none covers another badge or another's anchor. `badges` is in descending
 * priority. Each has an `anchor` point, a `centeredBox` (null if it never sits on its anchor), a
 * `displacedBox`, and optionally the `previousOffset` that it keeps while that is free.
 *
 * Returns each badge's offset from its anchor, or null where there is no room.
 */
export function layOutBadges(badges, { viewBox, reservedBoxes }) {
  const anchorBoxes = badges
    .filter((badge) => badge.centeredBox)
    .map((badge) => ({ ...translateBox(ANCHOR_BOX, badge.anchor), badge }));
  const occupiedBoxes = [];
  const overlapsAny = (box, boxes) => boxes.some((otherBox) => doBoxesOverlap(box, otherBox));

  function tryCentering(badge) {
    if (!badge.centeredBox) return null;
    const box = translateBox(badge.centeredBox, badge.anchor);
    const otherAnchorBoxes = anchorBoxes.filter((anchorBox) => anchorBox.badge !== badge);
    if (overlapsAny(box, occupiedBoxes) || overlapsAny(box, otherAnchorBoxes)) return null;
    occupiedBoxes.push(box);
    return NO_OFFSET;
  }

  function tryDisplacing({ anchor, displacedBox, previousOffset }) {
    const anchoredBox = translateBox(displacedBox, anchor);
    const isAnchorInView = doBoxesOverlap(translateBox(ANCHOR_BOX, anchor), viewBox);
    const obstacles = [...occupiedBoxes, ...anchorBoxes, ...reservedBoxes];
    const isFree = (offset) => {
      const box = translateBox(anchoredBox, offset);
      return (!isAnchorInView || isBoxInside(box, viewBox)) && !overlapsAny(box, obstacles);
    };

    const offset =
      previousOffset && isFree(previousOffset) ? previousOffset : DISPLACED_OFFSETS.find(isFree);
    if (!offset) return null;
    occupiedBoxes.push(translateBox(anchoredBox, offset));
    return offset;
  }

  return badges.map(tryCentering).map((offset, index) => offset ?? tryDisplacing(badges[index]));
}
