import { useEffect, useEffectEvent } from 'react';

import { getUserMessage } from '../../shared/domain/errors.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';

/** Runs `load` when the component mounts, and again on `reload`. */
export function useInitialLoad(load) {
  const { run, error } = useAsyncAction(load);
  const handleMount = useEffectEvent(() => run());

  useEffect(() => {
    handleMount();
  }, []);

  return { reload: run, errorMessage: getUserMessage(error) };
}
