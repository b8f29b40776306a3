import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

/** Notifies every AppState listener that was added during the current test. */
export function changeAppState(appState: AppStateStatus): void {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => subscriptions.forEach(([, listener]) => listener(appState)));
}
