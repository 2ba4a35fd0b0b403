import { useState } from 'react';

import { getUserMessage } from '../../shared/domain/errors.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';

/** Connects `action` to a ConfirmPanel, which stays open with the error when `action` fails. */
export function useConfirmedAction(action) {
  const [isVisible, setIsVisible] = useState(false);
  const { run, isPending, error, clearError } = useAsyncAction(action);

  async function confirmAction() {
    const hasSucceeded = await run();
    setIsVisible(!hasSucceeded);
  }

  function requestConfirmation() {
    clearError();
    setIsVisible(true);
  }

  return {
    requestConfirmation,
    confirmAction,
    panelProps: {
      isVisible,
      isPending,
      error: getUserMessage(error),
      onConfirm: confirmAction,
      onCancel: () => setIsVisible(false),
    },
  };
}
