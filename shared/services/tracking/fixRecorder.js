import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';

import { CLOCK_TOLERANCE_MS } from '../../../functions/contract/time.js';
import { reduceAnchor, shouldKeepFix } from '../../domain/cadence.js';
import { findMember, getTrackingStartedAt } from '../../domain/trip.js';
import { runIsolated } from '../tasks.js';

const LAST_KNOWN_FIX_TIMEOUT_MS = 500;

/** Turns the location provider's fixes into this member's positions, at the reporting cadence. */
export function createFixRecorder(dependencies) {
  const { trips, settings, device, positions, positionIntake, tracking, breaks, health } =
    dependencies;
  const { location, clock, random } = dependencies;
  const runExclusive = pLimit(1);
  let latestFix = null;
  let anchor = null;

  /**
   * A fix's timestamp is in device time or, on Android, in satellite time, which needs no offset.
   * Where the two differ much, it is satellite time if it is current or would lie in the future.
   */
  function toServerTime(timestamp) {
    const offsetMs = clock.getOffsetMs();
    if (Math.abs(offsetMs) <= CLOCK_TOLERANCE_MS) return timestamp + offsetMs;
    const isCurrent = Math.abs(clock.now() - timestamp) <= CLOCK_TOLERANCE_MS;
    return isCurrent || isInFuture(timestamp + offsetMs) ? timestamp : timestamp + offsetMs;
  }

  function addRecordedAt(fix) {
    const recordedAt = Math.min(Math.round(toServerTime(fix.timestamp)), clock.now());
    return { ...fix, recordedAt };
  }

  function isInFuture(time) {
    return time > clock.now() + CLOCK_TOLERANCE_MS;
  }

  /** A time in the future was taken from a clock that has since been set back, and is ignored. */
  function ignoreFutureTime(time) {
    return isInFuture(time) ? -Infinity : time;
  }

  function shouldRecord(fix, trip, memberId) {
    const earliestTimes = [getTrackingStartedAt(trip), findMember(trip, memberId).joinedAt];
    if (fix.recordedAt < Math.max(...earliestTimes.map(ignoreFutureTime))) return false;
    const lastKeptAt = ignoreFutureTime(
      positions.getNewestPosition(memberId)?.recordedAt ?? -Infinity,
    );
    return shouldKeepFix(fix, { anchor, lastKeptAt });
  }

  async function recordFix(rawFix) {
    const trip = trips.getCurrentTrip();
    const isRepeatedFix = rawFix.timestamp === latestFix?.timestamp;
    if (!trip || isRepeatedFix) return;
    const fix = addRecordedAt(rawFix);
    latestFix = fix;
    anchor = reduceAnchor(anchor, fix);
    const memberId = settings.getMemberId();
    if (!shouldRecord(fix, trip, memberId)) return;

    const tripId = trip.id;
    const battery = device.store.getState().battery.level;
    const position = {
      ...fix,
      ...health.getSample(),
      id: random.createUuid(),
      tripId,
      memberId,
      battery,
    };
    await positionIntake.receivePositions({
      tripId,
      documents: [position],
      path: 'online',
      isOwn: true,
    });
    await breaks.endBreakOnDeparture(position);
    if (trips.getCurrentTrip()) await tracking.postponeStoppedNotification(tripId);
  }

  function recordFixes(fixes) {
    const steps = sortBy(fixes, 'timestamp').map((fix) => () => recordFix(fix));
    return runExclusive(() => runIsolated(steps));
  }

  /** The newest fix that is at hand, however old, or null. It never waits for GPS. */
  async function getLatestFix() {
    if (device.store.getState().location.permission !== 'granted') return null;
    const lastKnownFix = await pTimeout(location.getLastKnownFix(), {
      milliseconds: LAST_KNOWN_FIX_TIMEOUT_MS,
    }).catch(() => null);
    const isUnseen = lastKnownFix !== null && lastKnownFix.timestamp !== latestFix?.timestamp;
    const candidates = [
      latestFix,
      positions.getNewestPosition(settings.getMemberId()),
      isUnseen ? addRecordedAt(lastKnownFix) : null,
    ];
    return maxBy(candidates, 'recordedAt') ?? null;
  }

  function eraseData() {
    return runExclusive(() => {
      latestFix = null;
      anchor = null;
    });
  }

  return { recordFixes, getLatestFix, eraseData };
}
