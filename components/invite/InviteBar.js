import { StyleSheet, View } from 'react-native';

import { spacing } from '../../global/theme.js';
import { CodeCells } from './CodeCells.js';
import { InviteButtons } from './InviteButtons.js';

export function InviteBar({ trip }) {
  return (
    <View style={styles.bar}>
      <CodeCells
        accessible
        role="img"
        aria-label={`Join code ${[...trip.joinCode].join(' ')}`}
        code={trip.joinCode}
        isOnBrand
        style={styles.code}
      />
      <InviteButtons trip={trip} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { maxWidth: 400, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  code: { flex: 1 },
});
