import { AppState, type AppStateStatus } from 'react-native';

/** Calls `listener` whenever the app enters `status`. Returns the function that removes it. */
export function addAppStateListener(status: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (newStatus) => {
    if (newStatus === status) listener();
  });
  return () => subscription.remove();
}

export function waitUntilAppIsActive(): Promise<void> {
  if (AppState.currentState === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const removeListener = addAppStateListener('active', () => {
      removeListener();
      resolve();
    });
  });
}
