import { StyleSheet, View } from 'react-native';

import { spacing } from '../../global/theme.js';
import { formatBytes } from '../../shared/domain/format.js';
import { formatBounds, hasHikingDetail } from '../../shared/domain/mapPackage.js';
import { Badge } from '../ui/Badge.js';
import { Icon } from '../ui/Icon.js';
import { IconButton } from '../ui/IconButton.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

export function PackageRow({ mapPackage, isLocked, onPress, onDelete }) {
  const { name, sizeBytes, format, minZoom, maxZoom, bounds } = mapPackage;
  const zoomRange = minZoom === maxZoom ? minZoom : `${minZoom}–${maxZoom}`;
  const kind = format === 'pbf' ? 'Vector' : 'Raster';

  return (
    <View style={styles.row}>
      <Touchable onPress={() => onPress(mapPackage)} style={styles.summary}>
        {isLocked ? <Icon name="lock-outline" /> : <Icon name="map-outline" color="action" />}
        <View style={styles.texts}>
          <Text variant="label">{name}</Text>
          <Text variant="metadata">{`${formatBytes(sizeBytes)} · ${kind} · Zoom ${zoomRange}`}</Text>
          <Text variant="metadata">{formatBounds(bounds)}</Text>
          {!hasHikingDetail(mapPackage) && (
            <Badge tone="warning" label="Too coarse for hiking" style={styles.badge} />
          )}
        </View>
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${name}`}
        color="secondaryText"
        onPress={() => onDelete(mapPackage)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  texts: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
