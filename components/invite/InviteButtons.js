import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../global/platformContext.js';
import { spacing } from '../../global/theme.js';
import { createInviteMessage } from '../../shared/domain/invite.js';
import { IconButton } from '../ui/IconButton.js';
import { InvitePanel } from './InvitePanel.js';

export function InviteButtons({ trip }) {
  const { shareText } = usePlatform();
  const [isPanelVisible, setIsPanelVisible] = useState(false);
  const shareInvite = () => shareText(createInviteMessage(trip));

  return (
    <View style={styles.buttons}>
      <IconButton
        icon="qrcode"
        label="Show QR code"
        color="onBrand"
        onPress={() => setIsPanelVisible(true)}
      />
      <IconButton icon="share-variant" label="Share invite" color="onBrand" onPress={shareInvite} />
      <InvitePanel
        trip={trip}
        isVisible={isPanelVisible}
        onShare={shareInvite}
        onClose={() => setIsPanelVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginRight: -spacing.md },
});
