import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing, tones } from '../../global/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { useIsWide } from './useIsWide.js';

/** `children` are the actions that lead out of the empty state. */
export function EmptyState({ icon, tone = 'info', title, message, children }) {
  const { color, backgroundColor } = tones[tone];
  const { width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  // Centered content that spans both halves of a wide window would lie under a hinge.
  const isSplit = useIsWide() && width > windowWidth / 2;
  const paneStyle = [styles.pane, isSplit && styles.half];

  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.container, isSplit && styles.split]}
    >
      <View style={paneStyle}>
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
      </View>
      <View style={paneStyle}>{children && <View style={styles.actions}>{children}</View>}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  split: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxl },
  pane: { alignItems: 'center', gap: spacing.sm },
  half: { flex: 1 },
  iconCircle: { marginBottom: spacing.xs, padding: spacing.lg, borderRadius: radii.pill },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 280, gap: spacing.sm, marginTop: spacing.lg },
});
