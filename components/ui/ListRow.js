import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../global/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `trailing` wraps below the texts when it would leave them less than this width. */
const MIN_TEXT_WIDTH = 116;

/** A row of a Card. With `onPress` the whole row is a button, so `trailing` must not be one. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  iconColor = 'action',
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  style,
  ...containerProps
}) {
  const { fontScale } = useWindowDimensions();
  const Container = onPress ? Touchable : View;

  return (
    <Container
      onPress={onPress && (() => onPress())}
      style={[styles.row, style]}
      {...containerProps}
    >
      {icon ? <Icon name={icon} size={24} color={iconColor} /> : leading}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="label" color={titleColor} style={styles.title}>
            {title}
          </Text>
          {subtitle ? <Text variant="metadata">{subtitle}</Text> : null}
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {hasChevron && <Icon name="chevron-right" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.xs,
    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  title: { textAlign: 'left' },
  // The negative margin fits a full touch target into the row without making it taller.
  trailing: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.md,
  },
});
