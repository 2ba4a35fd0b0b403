import { useState } from 'react';

import { DAY_MS, HOUR_MS } from '../../functions/contract/time.js';
import { useServices } from '../../global/servicesContext.js';
import { useNow } from '../../global/useNow.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { FieldError } from '../ui/FieldError.js';
import { Notice } from '../ui/Notice.js';
import { SegmentedControl } from '../ui/SegmentedControl.js';
import { Text } from '../ui/Text.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';

const DURATION_OPTIONS = [
  { value: null, label: 'Whole trip' },
  { value: 12 * HOUR_MS, label: '12 h' },
  { value: 3 * DAY_MS, label: '3 days' },
];

export function NewLinkForm({ trip }) {
  const { shareLinks } = useServices();
  const now = useNow();
  const [durationMs, setDurationMs] = useState(null);
  const creation = useAsyncAction(() => shareLinks.createLink(trip.id, durationMs));
  const expiresBeforeStart =
    durationMs !== null && trip.state === 'draft' && now + durationMs <= trip.plannedStart;

  return (
    <Card isPadded>
      <Text variant="label">The link works for</Text>
      <SegmentedControl
        label="Link expiry"
        options={DURATION_OPTIONS}
        value={durationMs}
        onChange={setDurationMs}
      />
      <Text variant="metadata">
        Every link stops 24 hours after the trip ends, or when you revoke it.
      </Text>
      {expiresBeforeStart && (
        <Notice
          tone="warning"
          message="The time counts from now, so this link would stop before the trip starts."
        />
      )}
      <Button
        label="Create link"
        icon="link-variant-plus"
        isLoading={creation.isPending}
        onPress={creation.run}
      />
      <FieldError message={getUserMessage(creation.error)} />
    </Card>
  );
}
