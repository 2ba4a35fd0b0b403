import { StyleSheet, Switch, View } from 'react-native';

import { useServices, useServiceState } from '../../global/servicesContext.js';
import { colors } from '../../global/theme.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { Card } from '../ui/Card.js';
import { FieldError } from '../ui/FieldError.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';

export function HealthSection() {
  const { health } = useServices();
  const isEnabled = useServiceState('settings', (state) => state.isHealthEnabled);
  const update = useAsyncAction(health.setEnabled);

  return (
    <Section title="Health">
      <Card>
        <ListRow
          role="switch"
          aria-checked={isEnabled}
          icon="heart-pulse"
          title="Share heart rate and steps"
          subtitle="With teammates only, during a trip. Nothing is read while this is off."
          hasChevron={false}
          onPress={() => update.run(!isEnabled)}
          trailing={
            <View aria-hidden style={styles.indicator}>
              <Switch
                value={isEnabled}
                trackColor={{ false: colors.controlBorder, true: colors.action }}
                thumbColor={colors.surface}
              />
            </View>
          }
        />
      </Card>
      <FieldError message={getUserMessage(update.error)} />
    </Section>
  );
}

// The whole row is the switch, because a Switch alone is smaller than a touch target.
const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
