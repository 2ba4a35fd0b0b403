// Entry point of the page that shareView serves at /{token}. Every URL here is relative to that.
import { SECOND_MS } from '../../functions/contract/time.js';
import { createMap } from '../createMap.js';
import { setText } from '../elements.js';
import './familyPage.css';
import './memberList.css';
import { createMemberList } from './memberList.js';
import { getMemberRow, getMembers, getNotice, getSummary } from './pageState.js';
import { pollView } from './pollView.js';

/** This page has no route, so only the surrounding towns tell a visitor where the hikers are. */
const REGIONAL_ZOOM = 11;

const getElement = (id) => document.getElementById(id);
const token = window.location.pathname.split('/').at(-1);

const state = {
  view: null,
  members: [],
  hasConnectionFailure: false,
  // Server time minus this device's time, which may be wrong.
  clockOffsetMs: 0,
  selectedMemberId: null,
  focus: null,
};

const memberList = createMemberList(getElement('member-list'), { onSelect: focusMember });
const map = createMap(getElement('map'), {
  readTile: fetchTile,
  onEvent: ({ memberId }) => updatePage({ selectedMemberId: memberId }),
});

async function fetchTile(_sourceId, { z, x, y }) {
  const response = await fetch(`tiles/${z}/${x}/${y}`);
  if (!response.ok) {
    throw new Error(`The request for tile ${z}/${x}/${y} returned status ${response.status}`);
  }
  return response.status === 204 ? null : new Uint8Array(await response.arrayBuffer());
}

function focusMember(memberId) {
  const { position } = state.members.find((member) => member.memberId === memberId);
  if (position) {
    updatePage({ selectedMemberId: memberId, focus: { ...position, key: Date.now() } });
    getElement('map').scrollIntoView({ block: 'nearest' });
  }
}

function renderNotice() {
  const notice = getNotice(state);
  getElement('notice').hidden = !notice;
  getElement('notice').classList.toggle('is-warning', state.hasConnectionFailure);
  setText(getElement('notice-title'), notice?.title ?? '');
  setText(getElement('notice-message'), notice?.message ?? '');
}

function updatePage(changes) {
  const { view, members, clockOffsetMs, selectedMemberId, focus } = Object.assign(state, changes);
  const now = Date.now() + clockOffsetMs;

  if (view) {
    setText(getElement('trip-name'), view.trip.name);
  }
  setText(getElement('trip-summary'), getSummary(state));
  renderNotice();
  getElement('members').hidden = members.length === 0;
  memberList.render(
    members.map((member) => getMemberRow(member, view, now)),
    selectedMemberId,
  );
  map.update({ members, timeMs: now, selectedMemberId, focus });
}

map.update({
  initialTeamZoom: REGIONAL_ZOOM,
  units: navigator.language === 'en-US' ? 'imperial' : 'metric',
});
setInterval(() => updatePage({}), SECOND_MS);
pollView(`positions/${token}`, {
  onView: (view) =>
    updatePage({
      view,
      members: getMembers(view),
      hasConnectionFailure: false,
      clockOffsetMs: view.serverTime - Date.now(),
    }),
  onFailure: () => updatePage({ hasConnectionFailure: true }),
  // The server now answers this URL with the inactive page, which leaves no position in memory.
  onInactive: () => window.location.reload(),
});
