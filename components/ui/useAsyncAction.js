import { useRef, useState } from 'react';

/**
 * Tracks one asynchronous action. `run` forwards its arguments, ignores calls while one is pending,
 * and never rejects: it stores the failure in `error` and resolves to whether `action` succeeded.
 */
export function useAsyncAction(action) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);
  // State updates are asynchronous, so `isPending` alone would let a double tap through.
  const isRunningRef = useRef(false);

  async function run(...args) {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...args);
      return true;
    } catch (actionError) {
      setError(actionError);
      return false;
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, error, clearError: () => setError(null) };
}
