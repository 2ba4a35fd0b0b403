import { StyleSheet, View } from 'react-native';

import { spacing } from '../../global/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export function Logo() {
  return (
    <View style={styles.logo}>
      <Icon name="terrain" color="onBrand" />
      <Text variant="title" color="onBrand" allowFontScaling={false} style={styles.name}>
        Trailkin
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { fontSize: 16 },
});
