import { PlannedStartField } from '../../components/tripForm/PlannedStartField.js';
import { RouteField } from '../../components/tripForm/RouteField.js';
import { ThresholdFields } from '../../components/tripForm/ThresholdFields.js';
import { useGpxImport } from '../../components/tripForm/useGpxImport.js';
import { useTripForm } from '../../components/tripForm/useTripForm.js';
import { useTrip } from '../../components/trips/useTrip.js';
import { Button } from '../../components/ui/Button.js';
import { Columns } from '../../components/ui/Columns.js';
import { ConfirmPanel } from '../../components/ui/ConfirmPanel.js';
import { FieldError } from '../../components/ui/FieldError.js';
import { FormScreen } from '../../components/ui/FormScreen.js';
import { Notice } from '../../components/ui/Notice.js';
import { TextField } from '../../components/ui/TextField.js';
import { useDiscardGuard } from '../../components/ui/useDiscardGuard.js';
import { getUserMessage } from '../../shared/domain/errors.js';

export function TripFormScreen({ navigation, route }) {
  const trip = useTrip(route.params?.tripId);
  const form = useTripForm({
    trip,
    onSaved: (tripId) =>
      trip ? navigation.goBack() : navigation.replace('TripDetail', { tripId }),
  });
  const setRoute = (tripRoute) => form.setValue('route', tripRoute);
  const gpxImport = useGpxImport(setRoute);
  const discardPanelProps = useDiscardGuard(form.isDirty && !form.isPending);
  const isActive = trip?.state === 'active';

  return (
    <FormScreen
      title={trip ? 'Edit trip' : 'New trip'}
      isFullWidth
      onClose={navigation.goBack}
      footer={
        <>
          <FieldError message={getUserMessage(form.submitError)} />
          <Button
            label={trip ? 'Save changes' : 'Create trip'}
            isLoading={form.isPending}
            isDisabled={gpxImport.isPending}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <Columns
        first={
          <>
            {isActive && (
              <Notice message="This trip is under way. A teammate without a connection keeps the old route and alerts until they are back online." />
            )}
            <TextField
              {...form.getFieldProps('name')}
              label="Trip name"
              placeholder="Where are you going?"
              returnKeyType="done"
            />
            {!isActive && (
              <PlannedStartField
                valueMs={form.values.plannedStart}
                onChange={(plannedStart) => form.setValue('plannedStart', plannedStart)}
              />
            )}
            <RouteField
              route={form.values.route}
              savedSummary={trip?.routeSummary}
              gpxImport={gpxImport}
              onChange={setRoute}
            />
          </>
        }
        second={
          <>
            <ThresholdFields form={form} />
            <TextField
              {...form.getFieldProps('emergencyNote')}
              label="Emergency note"
              placeholder="Rescue number, where the cars are, who to call"
              hint="Everyone on the trip can read it, even without a signal."
              autoFocus={route.params?.focusedField === 'emergencyNote'}
              multiline
            />
          </>
        }
      />
      <ConfirmPanel {...discardPanelProps} />
    </FormScreen>
  );
}
