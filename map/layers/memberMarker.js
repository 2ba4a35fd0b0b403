import * as L from 'leaflet';

import { formatAge, getInitials } from '../../shared/domain/format.js';
import { isStale } from '../../shared/domain/trip.js';
import { createElement } from '../elements.js';
import { createCallout } from './callout.js';
import { estimateTextWidthPx } from './labelLayout.js';

const TOUCH_TARGET_PX = 48;
/** Matches the max-width of `.member-name`. */
const MAX_NAME_WIDTH_PX = 76;

function getBox(captionWidthPx) {
  const halfWidthPx = Math.max(TOUCH_TARGET_PX, captionWidthPx) / 2;
  return { left: -halfWidthPx, top: -17, right: halfWidthPx, bottom: 35 };
}

/** Returns what the team layer needs to lay out and draw a member. */
export function describeMember(member, { timeMs, selectedMemberId }) {
  const name = member.isSelf ? 'You' : member.label;
  const age = formatAge(timeMs - member.position.recordedAt);
  const isSelected = member.memberId === selectedMemberId;
  const nameWidthPx = Math.min(estimateTextWidthPx(name), MAX_NAME_WIDTH_PX);
  const namedBox = getBox(nameWidthPx + estimateTextWidthPx(` · ${age}`));
  const smallestBox = isSelected ? namedBox : getBox(estimateTextWidthPx(age));
  return {
    ...member,
    key: `member:${member.memberId}`,
    point: member.position,
    name,
    age,
    isSelected,
    isHollow: isStale(member.position, timeMs),
    namedBox,
    centeredBoxes: [namedBox, smallestBox],
    displacedBox: smallestBox,
    createMarker: createMemberMarker,
  };
}

/** In a crowd, only the selected member's caption includes the name. */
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
      const { label, name, age, color, position, latLng, isHollow, isSelected } = badge;
      const hasName = badge.placement?.box === badge.namedBox;
      disc.textContent = getInitials(label);
      nameText.textContent = hasName ? name : '';
      ageText.textContent = hasName ? ` · ${age}` : age;
      button.classList.toggle('is-self', Boolean(badge.isSelf));
      button.setAttribute('aria-label', `${name}, ${isHollow ? 'last seen ' : ''}${age} ago`);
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
