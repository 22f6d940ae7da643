import { AppState } from 'react-native';

export const appState = {
  /** Calls `listener` with whether the app is in the foreground. iOS is "inactive" under a system dialog. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription.remove();
  },
};
