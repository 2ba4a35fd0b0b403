import { StyleSheet, View } from 'react-native';

import { layouts, spacing } from '../../global/theme.js';
import { Logo } from '../ui/Logo.js';
import { Text } from '../ui/Text.js';
import { useIsShort } from '../ui/useIsShort.js';
import { TrailIllustration } from './TrailIllustration.js';

export function WelcomeHeader() {
  const isShort = useIsShort();

  return (
    <View style={[styles.header, layouts.readableColumn]}>
      <Logo />
      {!isShort && <TrailIllustration />}
      <Text role="heading" variant="display" color="onBrand">
        Keep your group together
      </Text>
      <Text color="onBrandSecondary">
        See where everyone is, and know when someone needs help. No account needed.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xs, paddingTop: spacing.md } });
