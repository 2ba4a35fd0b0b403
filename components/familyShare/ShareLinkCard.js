import { useState } from 'react';

import { usePlatform } from '../../global/platformContext.js';
import { useServices } from '../../global/servicesContext.js';
import { formatDateTime } from '../../shared/domain/format.js';
import { useConfirmedAction } from '../trips/useConfirmedAction.js';
import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { Card } from '../ui/Card.js';
import { ConfirmPanel } from '../ui/ConfirmPanel.js';
import { Text } from '../ui/Text.js';

export function ShareLinkCard({ link, tripName }) {
  const { shareLinks } = useServices();
  const { copyText, shareText } = usePlatform();
  const [isCopied, setIsCopied] = useState(false);
  const revocation = useConfirmedAction(() => shareLinks.revokeLink(link));

  async function copyLink() {
    await copyText(link.url);
    setIsCopied(true);
  }

  return (
    <Card isPadded>
      <Text variant="label">
        {link.expiresAt === null ? 'For the whole trip' : `Until ${formatDateTime(link.expiresAt)}`}
      </Text>
      <Text variant="metadata" color="action" numberOfLines={1} ellipsizeMode="middle">
        {link.url}
      </Text>
      <Text variant="metadata">Created {formatDateTime(link.createdAt)}</Text>
      <ButtonRow>
        <Button
          label="Share"
          onPress={() => shareText(`Follow “${tripName}” live on Trailkin: ${link.url}`)}
        />
        <Button label={isCopied ? 'Copied' : 'Copy'} variant="secondary" onPress={copyLink} />
        <Button label="Revoke" variant="dangerOutline" onPress={revocation.requestConfirmation} />
      </ButtonRow>
      <ConfirmPanel
        title="Revoke this link?"
        message="Everyone who has it stops seeing the trip. Tell them first, so that they do not worry."
        confirmLabel="Revoke link"
        isDestructive
        {...revocation.panelProps}
      />
    </Card>
  );
}
