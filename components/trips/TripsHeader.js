import { StyleSheet, View } from 'react-native';

import { useServiceState } from '../../global/servicesContext.js';
import { sizes, spacing } from '../../global/theme.js';
import { Logo } from '../ui/Logo.js';
import { Text } from '../ui/Text.js';
import { useIsShort } from '../ui/useIsShort.js';
import { useIsWide } from '../ui/useIsWide.js';
import { useTrackableTrips } from './useTrackableTrips.js';

const MAX_LARGE_NAME_LENGTH = 14;

function getSummary(activeCount) {
  if (activeCount === 0) return 'No trip is under way.';
  return activeCount === 1 ? 'One trip is under way.' : `${activeCount} trips are under way.`;
}

/** `children` are the header's buttons. */
export function TripsHeader({ children }) {
  const displayName = useServiceState('settings', (state) => state.profile?.displayName ?? '');
  const activeCount = useTrackableTrips().length;
  const isShort = useIsShort();
  const isWide = useIsWide();

  return (
    <View style={[styles.header, isShort && styles.shortHeader]}>
      {!isShort && <Logo />}
      <View style={isWide ? styles.row : styles.column}>
        <View style={isWide && styles.greeting}>
          <Text
            role="heading"
            variant={displayName.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'display'}
            color="onBrand"
            numberOfLines={isShort ? 1 : 2}
            maxFontSizeMultiplier={sizes.maxChromeFontScale}
          >
            Hi, {displayName}
          </Text>
          <Text
            variant="metadata"
            color="onBrandSecondary"
            maxFontSizeMultiplier={sizes.maxChromeFontScale}
          >
            {getSummary(activeCount)}
          </Text>
        </View>
        {children && <View style={styles.buttons}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.md },
  shortHeader: { marginBottom: -spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { gap: 14 },
  greeting: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
