import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../global/theme.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

/** A longer title is set smaller, so that a trip name of the maximum length fits a small phone. */
const MAX_LARGE_TITLE_LENGTH = 28;

/** `isCompact` truncates the title to one line. */
export function TitleBar({ title, subtitle, subtitleColor, isCompact, onBack, trailing }) {
  const isLong = title.length > MAX_LARGE_TITLE_LENGTH;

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
          numberOfLines={isCompact ? 1 : 3}
          style={[styles.title, isLong && styles.longTitle]}
          maxFontSizeMultiplier={sizes.maxChromeFontScale}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="metadata"
            color={subtitleColor}
            numberOfLines={2}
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
  longTitle: { fontSize: 14, lineHeight: 19 },
});
