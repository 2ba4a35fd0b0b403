import { AppState } from 'react-native';

// iOS is "inactive" while the app is visible behind a permission dialog or the app switcher.
const FOREGROUND_STATES = ['active', 'inactive'];

export const appState = {
  getIsForeground: () => FOREGROUND_STATES.includes(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(FOREGROUND_STATES.includes(state)),
    );
    return () => subscription.remove();
  },
};
