import { useEffect, useEffectEvent, useState } from 'react';

import { SECOND_MS } from '../functions/contract/time.js';

const ACTION_NAME = 'completeHold';
const HOLD_SECONDS = 3;
export const HOLD_DURATION_MS = HOLD_SECONDS * SECOND_MS;

// A shaking finger may drift this far off the button without cancelling the hold.
const PRESS_RETENTION_OFFSET = 80;

/**
 * Calls `onComplete` after an uninterrupted press of HOLD_DURATION_MS, or at once through the
 * accessibility action named `actionLabel`. Spread `pressableProps` on a Pressable.
 * `remainingSeconds` is null unless a hold is in progress.
 */
export function useHoldGesture({ actionLabel, onComplete, vibrate }) {
  const [remainingSeconds, setRemainingSeconds] = useState(null);
  const isHolding = remainingSeconds !== null;

  function completeHold() {
    setRemainingSeconds(null);
    onComplete();
    vibrate('success');
  }

  function showCountdown(seconds) {
    setRemainingSeconds(seconds);
    vibrate('tick');
  }

  const handleSecondElapsed = useEffectEvent((seconds) =>
    seconds === 0 ? completeHold() : showCountdown(seconds),
  );

  useEffect(() => {
    if (!isHolding) return undefined;
    const timerIds = Array.from({ length: HOLD_SECONDS }, (_, seconds) =>
      setTimeout(() => handleSecondElapsed(seconds), HOLD_DURATION_MS - seconds * SECOND_MS),
    );
    return () => timerIds.forEach((timerId) => clearTimeout(timerId));
  }, [isHolding]);

  return {
    isHolding,
    remainingSeconds,
    pressableProps: {
      onPressIn: () => showCountdown(HOLD_SECONDS),
      onPressOut: () => setRemainingSeconds(null),
      pressRetentionOffset: PRESS_RETENTION_OFFSET,
      accessibilityActions: [{ name: ACTION_NAME, label: actionLabel }],
      onAccessibilityAction({ nativeEvent }) {
        if (nativeEvent.actionName === ACTION_NAME) completeHold();
      },
    },
  };
}
