import { addNetworkStateListener } from 'expo-network';
import isEqual from 'lodash/isEqual.js';

export const network = {
  /** Also calls `listener` on a handover between networks, which drops open connections. */
  subscribe(listener) {
    let previousState = null;
    const subscription = addNetworkStateListener((state) => {
      // Android repeats an unchanged state whenever its bandwidth estimate changes.
      if (isEqual(state, previousState)) return;
      previousState = state;
      listener(state.isConnected);
    });
    return () => subscription.remove();
  },
};
