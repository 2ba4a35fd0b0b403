import { MINUTE_MS } from '../../../functions/contract/time.js';
import { flushPromises } from '../../support/flushPromises.js';
import { DISTANCE_PER_FIX_M, FIX_INTERVAL_MS } from '../../support/geoFixtures.js';
import { createFaultGroup } from './createFaultGroup.js';

// Longer than the longest backoff of a refused row.
const RECOVERY_MINUTES = 6;

const REFUSAL_PREDICATES = {
  none: null,
  somePositions: ({ kind, data }) => kind === 'position' && data.recordedAt % (2 * MINUTE_MS) === 0,
  all: () => true,
};
const DELIVERY_ORDERS = {
  inOrder: (requests) => requests,
  reversed: (requests) => requests.toReversed(),
  twice: (requests) => [...requests, ...requests],
};

/** Each fix has a unique accuracyM, which identifies it independently of the id it is stored under. */
async function reportFix(hiker) {
  const { phone, behavior } = hiker;
  if (behavior === 'noFixes') return;
  if (behavior !== 'standing') hiker.eastM += DISTANCE_PER_FIX_M;
  hiker.fixCount += 1;
  const accuracyM = 10 + hiker.fixCount / 1000;
  await phone.reportFix({
    eastM: hiker.eastM,
    northM: behavior === 'offRoute' ? 300 : 0,
    accuracyM,
  });
  if (phone.getNewestPosition(phone)?.accuracyM === accuracyM) hiker.recordedFixes.push(accuracyM);
}

/** A deferred write exists only in memory, so it cannot survive a process kill. */
function canBeKilled(phone) {
  return !phone.services.storage.store.getState().hasWriteFailure;
}

const ACTIONS = {
  async advanceMinutes(_, minutes, { clock, hikers }) {
    for (let elapsedMs = 0; elapsedMs < minutes * MINUTE_MS; elapsedMs += FIX_INTERVAL_MS) {
      await clock.advance(FIX_INTERVAL_MS);
      for (const hiker of hikers) await reportFix(hiker);
    }
  },
  setBehavior(hiker, behavior) {
    hiker.behavior = behavior;
  },
  async raiseSos(hiker) {
    hiker.openSosId = await hiker.phone.services.alertActions.raiseSos();
    hiker.raisedSosIds.add(hiker.openSosId);
  },
  async cancelSos(hiker) {
    if (hiker.openSosId !== null)
      await hiker.phone.services.alertActions.cancelSos(hiker.openSosId);
    hiker.openSosId = null;
  },
  async acknowledgeAlerts({ phone }) {
    for (const { id, memberId } of phone.getOpenAlerts()) {
      if (memberId !== phone.memberId) await phone.services.alertActions.acknowledgeAlert(id);
    }
  },
  setLinkState({ phone }, linkState) {
    phone.backend.setIsReachable(linkState === 'up');
    phone.network.setIsConnected(linkState !== 'down');
  },
  setTimeoutMode: ({ phone }, mode) => phone.backend.setTimeoutMode(mode),
  async deliverLateRequests({ phone }, order) {
    for (const deliverRequest of DELIVERY_ORDERS[order](phone.backend.takeLateRequests())) {
      await deliverRequest();
    }
  },
  refuseWrites: ({ phone }, scope) => phone.backend.setWriteRefusal(REFUSAL_PREDICATES[scope]),
  killStream: ({ phone }) => phone.backend.killStream(),
  skewClockMinutes: ({ phone }, minutes) => phone.clock.setSkewMs(minutes * MINUTE_MS),
  setIsDiskFull: ({ phone }, isDiskFull) => phone.database.setIsDiskFull(isDiskFull),
  async restart({ phone }) {
    if (canBeKilled(phone)) await phone.restart();
  },
  /** The phone's clock does not count the time that it is off. */
  async powerOffMinutes(hiker, minutes, group) {
    const { phone } = hiker;
    if (!canBeKilled(phone)) return;
    const stoppedAt = phone.clock.now();
    phone.services.stop();
    await ACTIONS.advanceMinutes(hiker, minutes, group);
    phone.clock.setSkewMs(stoppedAt - group.clock.now());
    await phone.restart();
  },
};

function createRecoverySteps(hikers) {
  const repairs = [
    ['setIsDiskFull', false],
    ['skewClockMinutes', 0],
    ['refuseWrites', 'none'],
    ['setTimeoutMode', null],
    ['setLinkState', 'up'],
    ['deliverLateRequests', 'reversed'],
  ];
  return [
    ...hikers.flatMap((_, phoneIndex) =>
      repairs.map(([action, value]) => ({ action, phoneIndex, value })),
    ),
    { action: 'advanceMinutes', value: RECOVERY_MINUTES },
  ];
}

async function getHikerOutcome({ phone, recordedFixes, raisedSosIds, openSosId }) {
  const positions = await phone.listStoredPositions();
  const { pendingCount } = phone.services.outbox.store.getState();
  return {
    memberId: phone.memberId,
    recordedFixes,
    raisedSosIds,
    openSosId,
    positions,
    pendingCount,
    alerts: phone.getAlerts(),
  };
}

/** Runs `steps` on a new group, removes every fault, and returns the state after recovery. */
export async function runFaultSchedule(steps) {
  const { clock, server, phones, tripId } = await createFaultGroup();
  const hikers = phones.map((phone) => ({
    phone,
    behavior: 'walking',
    eastM: 0,
    fixCount: 0,
    recordedFixes: [],
    raisedSosIds: new Set(),
    openSosId: null,
  }));
  for (const { action, phoneIndex, value } of [...steps, ...createRecoverySteps(hikers)]) {
    await ACTIONS[action](hikers[phoneIndex], value, { clock, hikers });
    await flushPromises();
  }
  const outcomes = await Promise.all(hikers.map(getHikerOutcome));
  await Promise.all(phones.map((phone) => phone.database.closeAsync()));
  return { serverPositions: server.listPositions(tripId), hikers: outcomes };
}
