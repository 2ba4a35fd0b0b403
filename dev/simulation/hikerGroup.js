import { createStore } from 'zustand/vanilla';

import { memberColors } from '../../global/theme.js';
import { random } from '../../shared/device/random.js';
import { createEmulatorBackend, LOOPBACK_HOST } from '../createEmulatorBackend.js';
import { persistStore } from '../persistStore.js';
import { createHiker } from './hiker.js';
import { createSampleTrip } from './sampleTrip.js';

const NAMES = ['Ben', 'Chloe', 'Dev', 'Elif', 'Finn', 'Gita', 'Hugo', 'Ines', 'Jon', 'Kai', 'Lena'];
const LEADS_M = [70, -240, 380, -60, 150, -420, 30, 260, -130, 520, -330];
const BATTERY_LEVELS = [0.81, 0.64, 0.58, 0.93, 0.72];

// Each hiker's listeners hold a connection open, and an HTTP client allows about six per host.
// On loopback every *.localhost name counts as another host.
const MAX_HIKER_COUNT_PER_HOST = 3;

/** Simulated hikers. Each has its own anonymous uid, so the security rules apply to it. */
export function createHikerGroup({ emulators, authPersistence, storage, clock, nearbyMedium }) {
  const store = createStore(() => ({ hikers: [] }));
  const recordStore = createStore(() => ({ records: [] }));
  persistStore(storage, 'hikers', recordStore);

  function createRecord(baseWalkedM) {
    const usedIndexes = recordStore.getState().records.map((record) => record.index);
    let index = 0;
    while (usedIndexes.includes(index)) index += 1;
    return {
      index,
      profile: {
        memberId: random.createUuid(),
        displayName: NAMES[index % NAMES.length],
        color: memberColors[(index + 1) % memberColors.length].value,
      },
      batteryLevel: BATTERY_LEVELS[index % BATTERY_LEVELS.length],
      walkedM: Math.abs(baseWalkedM + LEADS_M[index % LEADS_M.length]),
    };
  }

  function getHost(index) {
    if (index < MAX_HIKER_COUNT_PER_HOST) return emulators.host;
    if (emulators.host === LOOPBACK_HOST) return `hiker${index}.localhost`;
    throw new Error(`At most ${MAX_HIKER_COUNT_PER_HOST} hikers can connect to ${emulators.host}`);
  }

  /** `enterTrip(services)` joins or creates the hiker's trip and resolves to its id. */
  async function startHiker(record, enterTrip) {
    const appName = `hiker-${record.profile.memberId}`;
    const backend = createEmulatorBackend({
      emulators: { ...emulators, host: getHost(record.index) },
      persistence: authPersistence,
      appName,
    });
    const hiker = await createHiker({ ...record, backend, clock, nearbyMedium });
    try {
      hiker.tripId = await enterTrip(hiker.services);
    } catch (error) {
      await hiker.stop();
      throw error;
    }
    persistStore(storage, `${appName}.walker`, hiker.walker.store);
    persistStore(storage, `${appName}.backend`, backend.store);
    await hiker.walker.emitFix();

    store.setState(({ hikers }) => ({ hikers: [...hikers, hiker] }));
    return hiker;
  }

  async function addHiker(walkedM, enterTrip) {
    const record = createRecord(walkedM);
    const hiker = await startHiker(record, enterTrip);
    const { id: tripId, joinCode } = hiker.services.trips.getTrip(hiker.tripId);
    recordStore.setState(({ records }) => ({
      records: [...records, { ...record, tripId, joinCode }],
    }));
    return hiker;
  }

  function deleteRecord(memberId) {
    recordStore.setState(({ records }) => ({
      records: records.filter(({ profile }) => profile.memberId !== memberId),
    }));
  }

  async function removeHiker(hiker) {
    store.setState(({ hikers }) => ({ hikers: hikers.filter((other) => other !== hiker) }));
    deleteRecord(hiker.memberId);
    await hiker.stop();
  }

  return {
    store,
    removeHiker,

    addTeammate: ({ joinCode, walkedM }) =>
      addHiker(walkedM, ({ membership }) => membership.joinTrip(joinCode)),

    addOrganizer: ({ trailhead, walkedM }) =>
      addHiker(walkedM, (services) => createSampleTrip(services, trailhead)),

    /**
     * Joins each hiker of the previous launch again, and drops those that the server refuses.
     * `getTrip(tripId)` supplies the current join code, which changes when a member is removed.
     */
    async restoreHikers(getTrip) {
      for (const record of recordStore.getState().records) {
        const { joinCode } = getTrip(record.tripId) ?? record;
        const joinTrip = ({ membership }) => membership.joinTrip(joinCode);
        await startHiker(record, joinTrip).catch((error) => {
          deleteRecord(record.profile.memberId);
          console.info(`Dropped hiker "${record.profile.displayName}": ${error.message}`);
        });
      }
    },
  };
}
