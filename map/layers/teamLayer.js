import { sizes } from '../../global/theme.js';
import { toLatLng } from '../latLng.js';
import { describeAlert } from './alertPin.js';
import { layOutBadges, translateBox } from './labelLayout.js';
import { describeMember } from './memberMarker.js';

const NOTE_HEIGHT_PX = 23;

/** Returns the members and the alert pins, those that must not be crowded out first. */
function getBadges(state) {
  const members = state.locatedMembers.map((member) => describeMember(member, state));
  // Only a replay hides later alerts. Live, a teammate's fast clock must not hide their SOS.
  const pins = state.alerts
    .filter((alert) => !state.tracks || alert.raisedAt <= state.timeMs)
    .map((alert) => describeAlert(alert, state));
  const openPins = pins.filter((pin) => !pin.isHollow);
  const hasOpenAlert = (member) => openPins.some((pin) => pin.memberId === member.memberId);

  const groups = [
    openPins.filter((pin) => pin.isOpenSos),
    members.filter((member) => member.isSelected),
    members.filter(hasOpenAlert),
    members.filter((member) => member.isSelf || member.isHollow),
    members,
    openPins,
    pins,
  ];
  return [...new Set(groups.flat())];
}

/**
 * Member markers and alert pins, laid out together so that none hides another. `onLayout` receives
 * the boxes that they cover.
 */
export function createTeamLayer(leafletMap, { onEvent, onLayout }) {
  let entriesByKey = new Map();

  function render(state) {
    const badges = getBadges(state).map((badge) => {
      const latLng = toLatLng(badge.point, state.referenceLon);
      const anchor = leafletMap.latLngToContainerPoint(latLng);
      return { ...badge, latLng, anchor, previousOffset: entriesByKey.get(badge.key)?.offset };
    });
    const size = leafletMap.getSize();
    // Displaced markers keep clear of the terrain note, the buttons and the credit line.
    const placements = layOutBadges(badges, {
      left: 0,
      top: NOTE_HEIGHT_PX,
      right: size.x - sizes.touchTarget,
      bottom: size.y - NOTE_HEIGHT_PX,
    });

    const coveredBoxes = [];
    const previousEntriesByKey = entriesByKey;
    entriesByKey = new Map();
    badges.forEach((badge, index) => {
      const onClick = () => onEvent({ type: 'memberSelected', memberId: badge.memberId });
      const marker =
        previousEntriesByKey.get(badge.key)?.marker ??
        badge.createMarker(leafletMap, { badge, onClick });
      const placement = placements[index];
      marker.render({ ...badge, placement });
      entriesByKey.set(badge.key, { marker, offset: placement?.offset });
      if (placement)
        coveredBoxes.push(translateBox(placement.box, badge.anchor.add(placement.offset)));
    });
    onLayout(coveredBoxes);
    previousEntriesByKey.forEach(({ marker }, key) => {
      if (!entriesByKey.has(key)) marker.remove();
    });
  }

  return {
    inputs: ['locatedMembers', 'alerts', 'timeMs', 'selectedMemberId', 'viewBounds'],
    render,
  };
}
