import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useServiceState } from '../../global/servicesContext.js';
import { colors, sizes, spacing } from '../../global/theme.js';
import { useNow } from '../../global/useNow.js';
import { getAlertHeading } from '../../shared/domain/alertDetails.js';
import { getSosStatusText } from '../../shared/domain/alerts/alertText.js';
import { formatAge } from '../../shared/domain/format.js';
import { useOwnMemberId } from '../team/useOwnMemberId.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { useOpenSosAlerts } from './useOpenSosAlerts.js';

const TEXT_PROPS = {
  color: 'onBrand',
  numberOfLines: 1,
  maxFontSizeMultiplier: sizes.maxChromeFontScale,
};

/** Pins the newest open SOS. With several open, it leads to the Alerts tab, which lists them. */
export function SosBanner({ style }) {
  const navigation = useNavigation();
  const ownMemberId = useOwnMemberId();
  const now = useNow();
  const [sos, ...otherSosAlerts] = useOpenSosAlerts();
  const trip = useServiceState('trips', (state) => state.tripsById[sos?.tripId]);

  if (!sos) return null;

  const hasOthers = otherSosAlerts.length > 0;
  const statusText =
    sos.memberId === ownMemberId
      ? getSosStatusText(sos, trip)
      : `Raised ${formatAge(now - sos.raisedAt)} ago`;

  function openDetails() {
    if (hasOthers) navigation.navigate('Alerts');
    else navigation.navigate('Sos', { alertId: sos.id });
  }

  return (
    <Touchable onPress={openDetails} style={[styles.banner, style]}>
      <Icon name="alarm-light" color="onBrand" />
      <View style={styles.texts}>
        <Text variant="label" {...TEXT_PROPS}>
          {getAlertHeading(sos, { trip, ownMemberId })}
        </Text>
        <Text variant="metadata" {...TEXT_PROPS}>
          {hasOthers ? `and ${otherSosAlerts.length} more SOS` : statusText}
        </Text>
      </View>
      <Icon name="chevron-right" color="onBrand" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.danger,
  },
  texts: { flex: 1 },
});
