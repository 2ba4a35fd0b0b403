import { useState } from 'react';

import { getUserMessage } from '../../shared/domain/errors.js';
import { parsePackageUrl } from '../../shared/domain/mapPackageTransfer.js';
import { BottomPanel } from '../ui/BottomPanel.js';
import { Button } from '../ui/Button.js';
import { TextField } from '../ui/TextField.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';

/** Keeps the link after closing, so that a failed download can be retried or corrected. */
export function DownloadPanel({ isVisible, onSubmit, onClose }) {
  const [link, setLink] = useState('');
  const submission = useAsyncAction(() => onSubmit(parsePackageUrl(link).href));

  return (
    <BottomPanel
      isVisible={isVisible}
      title="Download a map"
      onClose={onClose}
      footer={<Button label="Start download" onPress={submission.run} />}
    >
      <TextField
        label="Link to an MBTiles file"
        placeholder="https://"
        hint="Maps can be large, so use Wi-Fi if you can."
        error={getUserMessage(submission.error)}
        value={link}
        onChangeText={setLink}
        onSubmitEditing={() => submission.run()}
        inputMode="url"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
      />
    </BottomPanel>
  );
}
