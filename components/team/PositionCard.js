import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../global/platformContext.js';
import { useServiceState } from '../../global/servicesContext.js';
import { spacing } from '../../global/theme.js';
import { useNow } from '../../global/useNow.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { formatAge, formatCoordinates, formatDistance } from '../../shared/domain/format.js';
import { isStale } from '../../shared/domain/trip.js';
import { Card } from '../ui/Card.js';
import { FieldError } from '../ui/FieldError.js';
import { IconButton } from '../ui/IconButton.js';
import { Text } from '../ui/Text.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';

/** `isLarge` is for coordinates that are read aloud. `children` are further rows of the card. */
export function PositionCard({ position, isLarge = false, children }) {
  const { copyText } = usePlatform();
  const units = useServiceState('settings', (state) => state.units);
  const now = useNow();
  const [copiedCoordinates, setCopiedCoordinates] = useState(null);

  const coordinates = formatCoordinates(position);
  const isCopied = copiedCoordinates === coordinates;
  const copyAction = useAsyncAction(async () => {
    await copyText(coordinates);
    setCopiedCoordinates(coordinates);
  });

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text selectable variant={isLarge ? 'largeNumber' : 'number'}>
            {coordinates}
          </Text>
          <Text variant="metadata">
            Within {formatDistance(position.accuracyM, units)} ·{' '}
            {formatAge(now - position.recordedAt)} ago
          </Text>
          {isStale(position, now) && (
            <Text variant="smallLabel" color="warning">
              This position is old
            </Text>
          )}
          <FieldError message={getUserMessage(copyAction.error)} />
        </View>
        <IconButton
          icon={isCopied ? 'check' : 'content-copy'}
          label={isCopied ? 'Coordinates copied' : 'Copy coordinates'}
          onPress={copyAction.run}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  texts: { flex: 1, paddingVertical: spacing.md },
});
