import { useState } from 'react';

import { DAY_MS, HOUR_MS } from '../../functions/contract/time.js';
import { useServices } from '../../global/servicesContext.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { FieldError } from '../ui/FieldError.js';
import { SegmentedControl } from '../ui/SegmentedControl.js';
import { Text } from '../ui/Text.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';

const DURATION_OPTIONS = [
  { value: null, label: 'Whole trip' },
  { value: 12 * HOUR_MS, label: '12 h' },
  { value: 3 * DAY_MS, label: '3 days' },
];

export function NewLinkForm({ tripId }) {
  const { shareLinks } = useServices();
  const [durationMs, setDurationMs] = useState(null);
  const creation = useAsyncAction(() => shareLinks.createLink(tripId, durationMs));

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
      <Button
        label="Create link"
        icon="link-variant-plus"
        isLoading={creation.isPending}
        onPress={creation.run}
      />
      <FieldError message={creation.error && getUserMessage(creation.error)} />
    </Card>
  );
}
