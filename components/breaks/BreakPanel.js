import { useState } from 'react';

import { HOUR_MS, MINUTE_MS } from '../../functions/contract/time.js';
import { usePlatform } from '../../global/platformContext.js';
import { useServices } from '../../global/servicesContext.js';
import { useNow } from '../../global/useNow.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { formatTimeOrDateTime, getNextOccurrence } from '../../shared/domain/timeOfDay.js';
import { BottomPanel } from '../ui/BottomPanel.js';
import { Button } from '../ui/Button.js';
import { FieldError } from '../ui/FieldError.js';
import { SegmentedControl } from '../ui/SegmentedControl.js';
import { Text } from '../ui/Text.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';

const SCOPE_OPTIONS = [
  { value: 'own', label: 'Just me' },
  { value: 'group', label: 'The group' },
];
const DURATION_OPTIONS = [
  { value: 15, label: '15 min' },
  { value: 30, label: '30 min' },
  { value: 60, label: '60 min' },
  { value: null, label: 'Until' },
];
const EXPLANATIONS = {
  own: 'No-movement alerts about you make no sound until the break ends or you walk on.',
  group: 'No-movement alerts make no sound for anyone who is with you and has no open alert.',
};

export function BreakPanel({ isOrganizer, onClose }) {
  const { breaks } = useServices();
  const { DateTimeField } = usePlatform();
  const now = useNow();
  const [scope, setScope] = useState('own');
  const [durationMin, setDurationMin] = useState(30);
  const [chosenTimeMs, setChosenTimeMs] = useState(now + 2 * HOUR_MS);

  const endsAt =
    durationMin === null ? getNextOccurrence(chosenTimeMs, now) : now + durationMin * MINUTE_MS;

  const startAction = useAsyncAction(async () => {
    await (scope === 'group' ? breaks.startGroupBreak(endsAt) : breaks.startBreak(endsAt));
    onClose();
  });

  return (
    <BottomPanel
      isVisible
      title="Taking a break"
      onClose={onClose}
      footer={
        <>
          <FieldError message={getUserMessage(startAction.error)} />
          <Button
            label={`Start break until ${formatTimeOrDateTime(endsAt, now)}`}
            isLoading={startAction.isPending}
            onPress={startAction.run}
          />
        </>
      }
    >
      {isOrganizer && (
        <SegmentedControl label="Who" options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
      )}
      <SegmentedControl
        label="How long"
        options={DURATION_OPTIONS}
        value={durationMin}
        onChange={setDurationMin}
      />
      {durationMin === null && (
        <DateTimeField
          label="Break ends at"
          mode="time"
          valueMs={endsAt}
          onChange={setChosenTimeMs}
        />
      )}
      <Text variant="metadata">
        {EXPLANATIONS[scope]} A break never silences SOS or other alerts.
      </Text>
    </BottomPanel>
  );
}
