import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../global/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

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
  const Container = onPress ? Touchable : View;

  return (
    <Container
      onPress={onPress && (() => onPress())}
      style={[styles.row, style]}
      {...containerProps}
    >
      {icon ? <Icon name={icon} size={24} color={iconColor} /> : leading}
      <View style={styles.texts}>
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="metadata">{subtitle}</Text> : null}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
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
  texts: { flex: 1, paddingVertical: spacing.md },
  trailing: { maxWidth: '45%' },
});
