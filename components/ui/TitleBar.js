import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../global/theme.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

export function TitleBar({ title, subtitle, subtitleColor, onBack, trailing }) {
  return (
    <View style={styles.bar}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label="Back"
          color="onBrand"
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="title"
          color="onBrand"
          numberOfLines={2}
          style={styles.title}
          maxFontSizeMultiplier={sizes.maxChromeFontScale}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="metadata"
            color={subtitleColor}
            maxFontSizeMultiplier={sizes.maxChromeFontScale}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing && <View>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.headerPadding,
    paddingVertical: spacing.md,
  },
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  titles: { flex: 1 },
  title: { textAlign: 'left' },
});
