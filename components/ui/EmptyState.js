import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../../global/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** `children` are the actions that lead out of the empty state. */
export function EmptyState({ icon, tone = 'info', title, message, children }) {
  const { color, backgroundColor } = tones[tone];

  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor }]}>
        <Icon name={icon} size={36} color={color} />
      </View>
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="secondaryText" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  iconCircle: { marginBottom: spacing.xs, padding: spacing.lg, borderRadius: radii.pill },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 280, gap: spacing.sm, marginTop: spacing.sm },
});
