import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform, ScrollView, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../global/theme.js';
import { IconButton } from '../ui/IconButton.js';
import { Text } from '../ui/Text.js';
import { useTabBarInset } from '../ui/useTabBarInset.js';

/** Covers only the team list, so that the map and the SOS button stay usable beside it. */
export function DetailPane({ title, leading, badge, onClose, children }) {
  const paddingBottom = useTabBarInset() + spacing.lg;

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <View style={[StyleSheet.absoluteFill, styles.pane]}>
      <View style={styles.header}>
        {leading}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={sizes.maxChromeFontScale}
            style={styles.title}
          >
            {title}
          </Text>
          {badge}
        </View>
        <IconButton icon="close" label="Close" color="text" onPress={onClose} />
      </View>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { backgroundColor: colors.surface },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  titles: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
