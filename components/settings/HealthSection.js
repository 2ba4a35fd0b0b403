import { Switch } from 'react-native';

import { useServices, useServiceState } from '../../global/servicesContext.js';
import { colors } from '../../global/theme.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { Card } from '../ui/Card.js';
import { FieldError } from '../ui/FieldError.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';

const LABEL = 'Share heart rate and steps';

export function HealthSection() {
  const { health } = useServices();
  const isEnabled = useServiceState('settings', (state) => state.isHealthEnabled);
  const update = useAsyncAction(health.setEnabled);

  return (
    <Section title="Health">
      <Card>
        <ListRow
          icon="heart-pulse"
          title={LABEL}
          subtitle="With teammates only, during a trip. Nothing is read while this is off."
          trailing={
            <Switch
              aria-label={LABEL}
              value={isEnabled}
              disabled={update.isPending}
              trackColor={{ false: colors.controlBorder, true: colors.action }}
              thumbColor={colors.surface}
              onValueChange={update.run}
            />
          }
        />
      </Card>
      <FieldError message={update.error && getUserMessage(update.error)} />
    </Section>
  );
}
