import * as L from 'leaflet';

import { MINUTE_MS } from '../../functions/contract/time.js';
import { sizes } from '../../global/theme.js';
import { formatAge, getInitials } from '../../shared/domain/format.js';
import { isStale } from '../../shared/domain/trip.js';
import { createElement, setText } from '../elements.js';
import { createCallout } from './callout.js';
import { estimateTextWidthPx } from './labelLayout.js';

/** Matches the max-width of `.member-name`. */
const MAX_NAME_WIDTH_PX = 76;
/** A replay shows only ages beyond the reporting interval, because the others would flicker. */
const MIN_REPLAY_AGE_MS = 3 * MINUTE_MS;

// These match `.member-marker` and `.member-marker.is-compact`.
const REGULAR_SIZE = { minWidthPx: sizes.touchTarget, top: -17, bottom: 35 };
const COMPACT_SIZE = { minWidthPx: 32, top: -14, bottom: 29 };

function getBox({ minWidthPx, top, bottom }, captionWidthPx) {
  const halfWidthPx = Math.max(minWidthPx, captionWidthPx) / 2;
  return { left: -halfWidthPx, top, right: halfWidthPx, bottom };
}

/** Returns what the team layer needs to lay out and draw a member. */
export function describeMember(member, { timeMs, tracks, selectedMemberId }) {
  const name = member.isSelf ? 'You' : member.label;
  const ageMs = timeMs - member.position.recordedAt;
  const age = tracks && ageMs < MIN_REPLAY_AGE_MS ? '' : formatAge(ageMs);
  const ageSuffix = age && ` · ${age}`;
  const isSelected = member.memberId === selectedMemberId;
  const nameWidthPx = Math.min(estimateTextWidthPx(name), MAX_NAME_WIDTH_PX);
  const namedBox = getBox(REGULAR_SIZE, nameWidthPx + estimateTextWidthPx(ageSuffix));
  const unnamedBox = getBox(REGULAR_SIZE, estimateTextWidthPx(age));
  const compactBox = getBox(COMPACT_SIZE, estimateTextWidthPx(age));
  return {
    ...member,
    key: `member:${member.memberId}`,
    point: member.position,
    name,
    ageMs,
    age,
    ageSuffix,
    isSelected,
    isHollow: isStale(member.position, timeMs),
    namedBox,
    compactBox,
    boxes: isSelected ? [namedBox] : [namedBox, unnamedBox, compactBox],
    createMarker: createMemberMarker,
  };
}

function createMemberMarker(leafletMap, { onClick }) {
  const disc = createElement('span', 'member-disc');
  const nameText = createElement('bdi', 'member-name');
  const ageText = createElement('span', 'member-age');
  const caption = createElement('span', 'map-caption', nameText, ageText);
  const button = createElement('button', 'member-marker', disc, caption);
  button.addEventListener('click', onClick);
  const callout = createCallout(leafletMap, button);
  const accuracyCircle = L.circle([0, 0], {
    radius: 0,
    className: 'accuracy-circle',
    interactive: false,
  }).addTo(leafletMap);

  return {
    render(badge) {
      const { label, name, ageMs, color, position, latLng, isHollow, isSelected } = badge;
      const hasName = badge.placement?.box === badge.namedBox;
      setText(disc, getInitials(label));
      setText(nameText, hasName ? name : '');
      setText(ageText, hasName ? badge.ageSuffix : badge.age);
      button.classList.toggle('is-compact', badge.placement?.box === badge.compactBox);
      button.classList.toggle('is-self', Boolean(badge.isSelf));
      button.setAttribute(
        'aria-label',
        `${name}, ${isHollow ? 'last seen ' : ''}${formatAge(ageMs)} ago`,
      );
      button.setAttribute('aria-pressed', isSelected);
      callout.render(badge);
      accuracyCircle.setStyle({ color }).setLatLng(latLng);
      accuracyCircle.setRadius(position.accuracyM ?? 0);
    },

    remove() {
      callout.remove();
      accuracyCircle.remove();
    },
  };
}
