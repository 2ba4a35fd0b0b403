// Screen-space layout. A point is { x, y } and a box is { left, top, right, bottom }, in pixels.
import compact from 'lodash/compact.js';
import range from 'lodash/range.js';

const CHARACTER_WIDTH_PX = 6.6;
/** Chinese, Japanese and Korean characters, which are about twice as wide as the others. */
const WIDE_CHARACTER_PATTERN = /[\u2E80-\uD7AF]/g;
/** Matches the max-width of `.map-caption`. */
const MAX_TEXT_WIDTH_PX = 150;
export const ANCHOR_BOX = { left: -4, top: -4, right: 4, bottom: 4 };
/** The badge of an anchor this close to the view is moved into it. */
const NEAR_VIEW_BOX = { left: -16, top: -16, right: 16, bottom: 16 };
const NO_OFFSET = { x: 0, y: 0 };
const RING_RADII_PX = range(36, 264, 12);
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
  const columnCount = text.length + (text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0);
  return Math.min(columnCount * CHARACTER_WIDTH_PX, MAX_TEXT_WIDTH_PX);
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

function getDistancePx(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** A badge that is nearer to another member's position than to its own would be taken for theirs. */
function isNearestToOwnAnchor({ anchor }, offset, badges) {
  const center = { x: anchor.x + offset.x, y: anchor.y + offset.y };
  const minDistancePx = getDistancePx(center, anchor) - ANCHOR_BOX.right;
  return badges.every((other) => getDistancePx(center, other.anchor) >= minDistancePx);
}

/** Lays out every badge at one of its sizes, and reports whether each required one fits. */
function placeBadges(badges, { viewBox, obstacleBoxes, sizeIndex }) {
  const anchorBoxes = badges
    .filter((badge) => !badge.isPin)
    .map((badge) => ({ ...translateBox(ANCHOR_BOX, badge.anchor), badge }));
  const occupiedBoxes = [...obstacleBoxes];
  const getBox = ({ boxes }) => boxes[sizeIndex] ?? boxes.at(-1);
  const isNearView = ({ anchor }) => overlapsAnyBox(translateBox(NEAR_VIEW_BOX, anchor), [viewBox]);
  let displacedCount = 0;

  function tryOffsets(badge, { offsets, obstacles, isAcceptable = () => true }) {
    const box = getBox(badge);
    const anchoredBox = translateBox(box, badge.anchor);
    const offset = offsets.find((candidate) => {
      const candidateBox = translateBox(anchoredBox, candidate);
      return (
        isBoxInside(candidateBox, viewBox) &&
        !overlapsAnyBox(candidateBox, obstacles) &&
        isAcceptable(candidate)
      );
    });
    if (!offset) return null;
    occupiedBoxes.push(translateBox(anchoredBox, offset));
    return { offset, box };
  }

  function tryCentering(badge) {
    if (badge.isPin) return null;
    if (!isNearView(badge)) return { offset: NO_OFFSET, box: getBox(badge) };
    const otherAnchorBoxes = anchorBoxes.filter((anchorBox) => anchorBox.badge !== badge);
    return tryOffsets(badge, {
      offsets: [NO_OFFSET],
      obstacles: [...occupiedBoxes, ...otherAnchorBoxes],
    });
  }

  function tryDisplacing(badge) {
    if (!isNearView(badge) || displacedCount === MAX_DISPLACED_COUNT) return null;
    displacedCount += 1;
    const offsets = compact([badge.previousOffset, ...DISPLACED_OFFSETS]);
    const obstacles = [...occupiedBoxes, ...anchorBoxes];
    const isAcceptable = (offset) => isNearestToOwnAnchor(badge, offset, badges);
    return (
      tryOffsets(badge, { offsets, obstacles, isAcceptable }) ??
      tryOffsets(badge, { offsets, obstacles })
    );
  }

  const placements = badges
    .map(tryCentering)
    .map((placement, index) => placement ?? tryDisplacing(badges[index]));
  const isComplete = badges.every(
    (badge, index) => placements[index] || badge.isOptional || !isNearView(badge),
  );
  return { placements, isComplete };
}

/**
 * Places badges inside `viewBox` so that none covers another, a member's position or one of
 * `obstacleBoxes`. `badges` is in descending priority, and each has:
 *
 * - `anchor`, its point
 * - `boxes`, its sizes around that point, largest first. All badges shrink together, and only when
 *   one that is not `isOptional` would have no room.
 * - `isPin`, if it must be offset from its anchor
 * - `previousOffset`, which it keeps while that is free
 *
 * Returns `{ offset, box }` for each badge, both relative, or null where there is no room.
 */
export function layOutBadges(badges, { viewBox, obstacleBoxes }) {
  const sizeCount = Math.max(...badges.map((badge) => badge.boxes.length));
  for (let sizeIndex = 0; ; sizeIndex += 1) {
    const { placements, isComplete } = placeBadges(badges, { viewBox, obstacleBoxes, sizeIndex });
    if (isComplete || sizeIndex === sizeCount - 1) return placements;
  }
}
