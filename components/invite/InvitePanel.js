import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { usePlatform } from '../../global/platformContext.js';
import { colors, spacing } from '../../global/theme.js';
import { createInviteLink } from '../../shared/domain/invite.js';
import { getPendingAction } from '../../shared/domain/trip.js';
import { BottomPanel } from '../ui/BottomPanel.js';
import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { Notice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';

const MAX_QR_SIZE = 220;

export function InvitePanel({ trip, isVisible, onShare, onClose }) {
  const { copyText } = usePlatform();
  const { height } = useWindowDimensions();
  const [isCopied, setIsCopied] = useState(false);

  async function copyCode() {
    await copyText(trip.joinCode);
    setIsCopied(true);
  }

  function closePanel() {
    setIsCopied(false);
    onClose();
  }

  return (
    <BottomPanel
      isVisible={isVisible}
      title="Invite teammates"
      onClose={closePanel}
      footer={
        <ButtonRow>
          <Button
            label={isCopied ? 'Copied' : 'Copy code'}
            icon={isCopied ? 'check' : 'content-copy'}
            variant="secondary"
            onPress={copyCode}
          />
          <Button label="Share" icon="share-variant" onPress={onShare} />
        </ButtonRow>
      }
    >
      {getPendingAction(trip) === 'create' && (
        <Notice tone="warning" message="This code works once the trip is online." />
      )}
      <View accessible role="img" aria-label="QR code of the invite" style={styles.qrCode}>
        <QRCode
          value={createInviteLink(trip.joinCode)}
          size={Math.min(MAX_QR_SIZE, height / 3)}
          color={colors.text}
        />
      </View>
      <Text variant="largeNumber" selectable style={styles.code}>
        {trip.joinCode}
      </Text>
      <Text variant="metadata" style={styles.hint}>
        Teammates tap “Join with code” and scan this. Anyone with the code can join and see the
        team’s positions.
      </Text>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  qrCode: { alignSelf: 'center', paddingTop: spacing.sm },
  code: { letterSpacing: 6, textAlign: 'center' },
  hint: { textAlign: 'center' },
});
