import { useServices, useServiceState } from '../../global/servicesContext.js';
import { useForm } from '../ui/useForm.js';
import {
  createTripFormSchema,
  getDefaultTripSettings,
  getTripFormValues,
} from './tripFormValues.js';

/** Edits `trip`, or creates a trip when it is undefined. `onSaved` receives the trip's id. */
export function useTripForm({ trip, onSaved }) {
  const { clock, organizer } = useServices();
  const units = useServiceState('settings', (state) => state.units);

  return useForm({
    schema: createTripFormSchema(units),
    getInitialValues: () => getTripFormValues(trip ?? getDefaultTripSettings(clock.now()), units),
    async onSubmit({ route, ...settings }) {
      if (trip) {
        await organizer.editTrip(trip.id, { settings, route });
        onSaved(trip.id);
      } else {
        onSaved(await organizer.createTrip({ settings, route: route ?? null }));
      }
    },
  });
}
