import * as fc from 'fast-check';
import filter from 'lodash/filter.js';
import map from 'lodash/map.js';
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';

import { SECOND_MS } from '../../functions/contract/time.js';
import { faultScheduleArbitrary } from './support/faultSchedules.js';
import { runFaultSchedule } from './support/runFaultSchedule.js';

const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 15);
const SCHEDULE_SEED = Number(process.env.SCHEDULE_SEED ?? 1);

// Shrinking a failing schedule takes up to a few hundred more runs.
jest.setTimeout((SCHEDULE_COUNT + 200) * 10 * SECOND_MS);

// The tests share a seed, so each schedule has to run only once.
const getOutcome = memoize(runFaultSchedule, JSON.stringify);

function checkEverySchedule(checkOutcome) {
  const property = fc.asyncProperty(faultScheduleArbitrary, async (steps) => {
    checkOutcome(await getOutcome(steps));
  });
  return fc.assert(property, {
    numRuns: SCHEDULE_COUNT,
    seed: SCHEDULE_SEED,
    includeErrorInReport: true,
  });
}

function listFixes(positions, memberId) {
  return sortBy(map(filter(positions, { memberId }), 'accuracyM'));
}

test('the server and every phone hold each recorded position exactly once', () =>
  checkEverySchedule(({ serverPositions, hikers }) => {
    for (const { memberId, recordedFixes, positions } of hikers) {
      const expected = sortBy(union(recordedFixes, listFixes(positions, memberId)));

      for (const copy of [serverPositions, ...map(hikers, 'positions')]) {
        expect(listFixes(copy, memberId)).toEqual(expected);
      }
    }
  }));

test('every SOS reaches every phone, and is open there unless it was cancelled', () =>
  checkEverySchedule(({ hikers }) => {
    const expected = hikers.flatMap(({ raisedSosIds, openSosId }) =>
      [...raisedSosIds].map((id) => ({ id, resolution: id === openSosId ? null : 'cancelled' })),
    );

    for (const { alerts } of hikers) {
      expect(sortBy(filter(alerts, { type: 'sos' }), 'id')).toMatchObject(sortBy(expected, 'id'));
    }
  }));

test('all phones agree on the open alerts once they are connected', () =>
  checkEverySchedule(({ hikers }) => {
    const [expected, ...otherPhonesAlerts] = hikers.map(({ alerts }) =>
      filter(alerts, { resolvedAt: null })
        .map(({ type, memberId }) => `${type} ${memberId}`)
        .sort(),
    );

    for (const alerts of otherPhonesAlerts) expect(alerts).toEqual(expected);
  }));

test('every outbox empties once the faults are gone', () =>
  checkEverySchedule(({ hikers }) => {
    expect(map(hikers, 'pendingCount')).toEqual([0, 0, 0]);
  }));
