import { AppState } from 'react-native';

export const appLifecycle = {
  /** Calls `listener(isActive)` when the app enters or leaves the foreground. Returns the unsubscribe function. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};
