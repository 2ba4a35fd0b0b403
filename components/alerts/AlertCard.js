import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../../global/theme.js';
import { canAcknowledge, getAlertHeading, isOpenSos } from '../../shared/domain/alertDetails.js';
import { isOpenAlert } from '../../shared/domain/alerts/alertRecord.js';
import { STATUS_BADGES } from '../team/teamText.js';
import { useOwnMemberId } from '../team/useOwnMemberId.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { AcknowledgeButton } from './AcknowledgeButton.js';
import { AlertNotes } from './AlertNotes.js';
import { useAlertTrip } from './useAlertTrip.js';

const ICONS_BY_TYPE = {
  sos: 'alarm-light',
  no_movement: 'timer-sand',
  route_deviation: 'sign-direction',
  lost_contact: 'signal-off',
};

/** With `onPress`, the card's text is a button. */
export function AlertCard({ alert, onPress }) {
  const navigation = useNavigation();
  const trip = useAlertTrip(alert);
  const ownMemberId = useOwnMemberId();

  const heading = getAlertHeading(alert, { trip, ownMemberId });
  const tone = tones[isOpenAlert(alert) ? STATUS_BADGES[alert.type].tone : 'neutral'];
  const isAcknowledgeable = canAcknowledge(alert, ownMemberId);
  const Summary = onPress ? Touchable : View;

  return (
    <Card style={isOpenSos(alert) && styles.sosCard}>
      <View>
        <Summary onPress={onPress} style={styles.summary}>
          <View style={[styles.iconCircle, { backgroundColor: tone.backgroundColor }]}>
            <Icon name={ICONS_BY_TYPE[alert.type]} color={tone.color} />
          </View>
          <View style={styles.texts}>
            <Text variant="label">{heading}</Text>
            <AlertNotes alert={alert} trip={trip} />
          </View>
          {onPress && <Icon name="chevron-right" style={styles.chevron} />}
        </Summary>
        {(isAcknowledgeable || isOpenSos(alert)) && (
          <View style={styles.actions}>
            {isAcknowledgeable && <AcknowledgeButton alert={alert} accessibilityHint={heading} />}
            {isOpenSos(alert) && (
              <Button
                label="Open SOS"
                variant="dangerOutline"
                onPress={() => navigation.navigate('Sos', { alertId: alert.id })}
              />
            )}
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sosCard: { borderColor: colors.danger },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.md },
  iconCircle: { padding: 9, borderRadius: radii.pill },
  texts: { flex: 1 },
  chevron: { alignSelf: 'center' },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
