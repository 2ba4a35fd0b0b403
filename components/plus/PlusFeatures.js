import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../global/theme.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';

const FEATURES = [
  {
    icon: 'map-outline',
    title: 'Offline maps',
    description: 'Add your own MBTiles maps and use them beyond cellular coverage.',
  },
  {
    icon: 'account-heart-outline',
    title: 'Family Share',
    description: 'A private link lets family follow your trip live, with no app.',
  },
  {
    icon: 'history',
    title: 'History and Replay',
    description: 'Every event of a past trip, and the whole team’s tracks in motion.',
  },
];

export function PlusFeatures() {
  return (
    <LinearGradient
      colors={[colors.action, colors.brand]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.card}
    >
      <Text variant="display" color="onBrand">
        Go further together
      </Text>
      {FEATURES.map(({ icon, title, description }) => (
        <View key={title} accessible style={styles.feature}>
          <View style={styles.iconCircle}>
            <Icon name={icon} color="onBrand" />
          </View>
          <View style={styles.texts}>
            <Text variant="label" color="onBrand">
              {title}
            </Text>
            <Text variant="metadata" color="onBrand">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg, borderRadius: radii.panel },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconCircle: {
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.onBrandFill,
  },
  texts: { flex: 1 },
});
