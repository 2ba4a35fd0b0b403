import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, tones } from '../../global/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const ICONS_BY_TONE = {
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
  info: 'information',
  neutral: 'information-outline',
};

/** An inline message. `tone` is a key of `tones`; screen readers announce a 'danger' notice. */
export function Notice({ tone = 'info', icon, title, message, actionLabel, onAction, style }) {
  const { color, backgroundColor } = tones[tone];
  const isUrgent = tone === 'danger';

  return (
    <View style={[styles.notice, { backgroundColor }, style]}>
      <Icon name={icon ?? ICONS_BY_TONE[tone]} size={20} color={color} />
      <View style={styles.content}>
        <View
          accessible
          role={isUrgent ? 'alert' : undefined}
          aria-live={isUrgent ? 'polite' : 'off'}
        >
          {title ? (
            <Text variant="label" color={color}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="metadata" color="text">
              {message}
            </Text>
          ) : null}
        </View>
        {actionLabel && (
          <Touchable onPress={() => onAction()} style={styles.action}>
            <Text variant="label" color={color} style={styles.actionLabel}>
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.card },
  content: { flex: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
