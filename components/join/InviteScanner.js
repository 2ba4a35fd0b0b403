import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePlatform } from '../../global/platformContext.js';
import { colors, radii } from '../../global/theme.js';
import { parseInviteLink } from '../../shared/domain/invite.js';
import { Columns } from '../ui/Columns.js';
import { FieldError } from '../ui/FieldError.js';
import { Notice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';

const MAX_FRAME_HEIGHT = 360;

export function InviteScanner({ onCode }) {
  const { QrScanner, openSettings, vibrate } = usePlatform();
  const { height } = useWindowDimensions();
  const [isDenied, setIsDenied] = useState(false);
  const [error, setError] = useState(null);

  function handleScan(text) {
    const joinCode = parseInviteLink(text);
    if (!joinCode) {
      setError('That QR code is not a Trailkin invite');
      return;
    }
    vibrate('success');
    onCode(joinCode);
  }

  if (isDenied) {
    return (
      <Notice
        tone="warning"
        title="The camera is not allowed"
        message="Allow it in your phone’s settings, or type the code instead."
        actionLabel="Open settings"
        onAction={openSettings}
      />
    );
  }

  return (
    <Columns
      first={
        <View style={[styles.frame, { height: Math.min(MAX_FRAME_HEIGHT, height / 2) }]}>
          <QrScanner onScan={handleScan} onDenied={() => setIsDenied(true)} style={styles.camera} />
        </View>
      }
      second={
        <>
          <FieldError message={error} />
          <Text color="secondaryText">Point the camera at the QR code on a teammate’s phone.</Text>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.mutedSurface,
  },
  camera: { flex: 1 },
});
