import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../global/theme.js';
import { Divider } from './Divider.js';

/** An outlined container that separates its rows. `isPadded` is for content other than rows. */
export function Card({ isPadded = false, style, children, ...viewProps }) {
  return (
    <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && !isPadded && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.sm, padding: spacing.md },
});
