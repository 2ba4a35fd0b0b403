import { useState } from 'react';

import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { Columns } from '../ui/Columns.js';
import { FormScreen } from '../ui/FormScreen.js';
import { Notice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';
import { CodeField } from './CodeField.js';
import { InviteScanner } from './InviteScanner.js';
import { useJoinForm } from './useJoinForm.js';

export function JoinForm({ initialCode, onJoined, onClose }) {
  const form = useJoinForm({ initialCode, onJoined });
  const [isScanning, setIsScanning] = useState(false);

  function joinScannedCode(joinCode) {
    setIsScanning(false);
    form.submitCode(joinCode);
  }

  if (isScanning) {
    return (
      <FormScreen
        title="Scan QR code"
        isFullWidth
        onClose={onClose}
        footer={
          <Button label="Type the code" variant="secondary" onPress={() => setIsScanning(false)} />
        }
      >
        <InviteScanner onCode={joinScannedCode} />
      </FormScreen>
    );
  }

  return (
    <FormScreen
      title="Join a trip"
      isFullWidth
      onClose={onClose}
      footer={
        <Button
          label={form.isSavedForRetry ? 'Try again' : 'Join trip'}
          isLoading={form.isPending}
          onPress={form.submitCode}
        />
      }
    >
      <Columns
        first={
          <>
            <CodeField
              code={form.code}
              error={form.error}
              isInvalid={Boolean(form.error) && !form.isSavedForRetry}
              onChangeText={form.changeText}
              onSubmit={form.submitCode}
            />
            {form.isSavedForRetry && (
              <Notice
                icon="content-save-outline"
                message="The code is saved on this phone. Try again here or from Trips when you have a signal."
              />
            )}
          </>
        }
        second={
          <>
            <ButtonRow>
              <Button
                label="Paste"
                icon="content-paste"
                variant="secondary"
                onPress={form.pasteCode}
              />
              <Button
                label="Scan QR code"
                icon="qrcode-scan"
                variant="secondary"
                onPress={() => setIsScanning(true)}
              />
            </ButtonRow>
            <Text variant="metadata">
              {!initialCode &&
                'Ask the organizer for the 6-character code, or paste their whole invite. '}
              Teammates see your position only while the trip is under way.
            </Text>
          </>
        }
      />
    </FormScreen>
  );
}
