import { SAMPLE_TRAILHEAD } from './sampleRoute.js';
import { createSampleTrip, waitUntilConfirmed } from './sampleTrip.js';

const INITIAL_WALKED_M = 900;

/** The situations that the dev panel sets up, each through the services that the screens call. */
export function createScenarios({ services, walker, hikers, hasRealSensors }) {
  /** With real sensors the route starts at the phone, which would otherwise be off route. */
  async function resetSimulation() {
    await Promise.all(hikers.store.getState().hikers.map(hikers.removeHiker));
    const walkedM = hasRealSensors ? 0 : INITIAL_WALKED_M;
    walker.store.setState({ mode: 'walking', walkedM });
    const fix = hasRealSensors ? await services.device.getCurrentFix() : null;
    return { trailhead: fix ?? SAMPLE_TRAILHEAD, walkedM };
  }

  function addHiker() {
    const trip = services.trips.getCurrentTrip() ?? services.trips.listOpenTrips().at(-1);
    if (!trip) throw new Error('This phone has no draft or active trip for a hiker to join');
    return hikers.addTeammate({
      joinCode: trip.joinCode,
      walkedM: walker.store.getState().walkedM,
    });
  }

  async function startSampleTrip({ hikerCount = 3 } = {}) {
    const { trailhead } = await resetSimulation();
    const tripId = await createSampleTrip(services, trailhead);
    await services.organizer.startTrip(tripId);
    await waitUntilConfirmed(services, tripId);
    await walker.emitFix();
    for (let index = 0; index < hikerCount; index += 1) {
      await addHiker();
    }
    return tripId;
  }

  /** Lets a hiker organize a sample trip, and resolves to the code with which this phone joins. */
  async function createInvitation() {
    const organizer = await hikers.addOrganizer(await resetSimulation());
    return organizer.services.trips.getTrip(organizer.tripId).joinCode;
  }

  return { addHiker, startSampleTrip, createInvitation };
}
