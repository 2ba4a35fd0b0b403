import { getOverlayBoxes } from '../elements.js';
import { toLatLng } from '../latLng.js';
import { describeAlert } from './alertPin.js';
import { ANCHOR_BOX, layOutBadges, translateBox } from './labelLayout.js';
import { describeMember } from './memberMarker.js';

/** Returns the members and the alert pins in descending layout priority. */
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

/** Member markers and alert pins. None covers another, a control, the start or the finish. */
export function createTeamLayer(leafletMap, { routeLabelLayer, onEvent }) {
  let entriesByKey = new Map();

  function render(state, changedKeys) {
    const getPreviousOffset = ({ key }) =>
      changedKeys.includes('zoom') ? null : entriesByKey.get(key)?.offset;
    const badges = getBadges(state).map((badge) => {
      const latLng = toLatLng(badge.point, state.referenceLon);
      const anchor = leafletMap.latLngToContainerPoint(latLng);
      return { ...badge, latLng, anchor, previousOffset: getPreviousOffset(badge) };
    });
    const size = leafletMap.getSize();
    const overlayBoxes = getOverlayBoxes(leafletMap);
    const placements = layOutBadges(badges, {
      viewBox: { left: 0, top: 0, right: size.x, bottom: size.y },
      obstacleBoxes: [...overlayBoxes, ...routeLabelLayer.getEndSymbolBoxes()],
    });

    const coveredBoxes = badges.map(({ anchor }) => translateBox(ANCHOR_BOX, anchor));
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
      if (placement) {
        coveredBoxes.push(translateBox(placement.box, badge.anchor.add(placement.offset)));
      }
    });
    routeLabelLayer.hideCaptionsUnder([...coveredBoxes, ...overlayBoxes]);
    previousEntriesByKey.forEach(({ marker }, key) => {
      if (!entriesByKey.has(key)) marker.remove();
    });
  }

  return {
    inputs: ['locatedMembers', 'alerts', 'route', 'timeMs', 'selectedMemberId', 'viewBounds'],
    render,
  };
}
