import { StyleSheet, View } from 'react-native';

import { useServices, useServiceState } from '../../global/servicesContext.js';
import { spacing } from '../../global/theme.js';
import { formatBytes } from '../../shared/domain/format.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Text } from '../ui/Text.js';

function getProgressText({ isDownload, bytesWritten, totalBytes }) {
  if (bytesWritten === totalBytes) return 'Checking the map';
  const total = totalBytes > 0 ? ` of ${formatBytes(totalBytes)}` : '';
  return `${isDownload ? 'Downloading' : 'Importing'} · ${formatBytes(bytesWritten)}${total}`;
}

/** The running import or download. Renders nothing when there is none. */
export function TransferStatus() {
  const { mapPackages } = useServices();
  const transfer = useServiceState('mapPackages', (state) => state.transfer);
  if (!transfer) return null;

  return (
    <Card isPadded>
      <View style={styles.header}>
        <Text variant="label" numberOfLines={2} style={styles.fileName}>
          {transfer.fileName || 'Map package'}
        </Text>
        <Button variant="text" label="Cancel" onPress={mapPackages.cancelTransfer} />
      </View>
      {transfer.totalBytes > 0 && (
        <ProgressBar label="Map progress" ratio={transfer.bytesWritten / transfer.totalBytes} />
      )}
      <View>
        <Text variant="metadata" color="text">
          {getProgressText(transfer)}
        </Text>
        <Text variant="metadata">Keep Trailkin open until this is done.</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fileName: { flex: 1, minWidth: 0 },
});
