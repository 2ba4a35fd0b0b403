import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useServices, useServiceState } from '../../global/servicesContext.js';
import { colors, radii, sizes, spacing } from '../../global/theme.js';
import { formatCount } from '../../shared/domain/format.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';
import { useIsOffline } from './useIsOffline.js';

/** Renders only while the server is unreachable. Pressing it retries at once. */
export function ConnectionPill() {
  const services = useServices();
  const isOffline = useIsOffline();
  const pendingCount = useServiceState('outbox', (state) => state.pendingCount);
  const retryAction = useAsyncAction(() => services.retryNow());

  if (!isOffline) return null;

  const text =
    pendingCount > 0 ? `Offline · ${formatCount(pendingCount, 'update')} waiting` : 'Offline';

  return (
    <Touchable aria-label={`${text}. Retry`} onPress={retryAction.run} style={styles.touchTarget}>
      <View style={styles.pill}>
        <Icon name="cloud-off-outline" size={16} color="warning" />
        <Text
          variant="caption"
          color="warning"
          maxFontSizeMultiplier={sizes.maxChromeFontScale}
          style={styles.text}
        >
          {text}
        </Text>
        {retryAction.isPending ? (
          <ActivityIndicator aria-hidden color={colors.warning} />
        ) : (
          <Icon name="refresh" size={20} color="warning" />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, alignSelf: 'center', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.warning,
    borderRadius: radii.pill,
    backgroundColor: colors.warningSoft,
  },
  text: { flexShrink: 1 },
});
