import { CommonActions } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { navigationRef } from '../src/navigation/MemberNavigator';
import type { MemberStackParams } from '../src/navigation/routes';
import { createFakeAdapters, type FakeAdapters, type ServerState } from './fakes/adapters';

// Longer than the app's animations.
const SETTLE_TIME_MS = 400;

export async function advanceTime(durationMs = SETTLE_TIME_MS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(adapters: FakeAdapters): Promise<void> {
  render(<App adapters={adapters} />);
  // The account loads first, then the floor and the menu.
  await advanceTime();
  await advanceTime();
}

/** Renders the whole app for a signed-in manager, and navigates to the screen `name`. */
export async function renderScreen<Name extends keyof MemberStackParams>(
  name: Name,
  params: MemberStackParams[Name],
  serverState?: ServerState,
): Promise<FakeAdapters> {
  const adapters = createFakeAdapters(serverState);
  await renderApp(adapters);
  await navigateToScreen(name, params);
  return adapters;
}

export async function navigateToScreen<Name extends keyof MemberStackParams>(
  name: Name,
  params: MemberStackParams[Name],
): Promise<void> {
  act(() => navigationRef.dispatch(CommonActions.navigate(name, params)));
  await advanceTime();
}

export async function pressControl(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(/^(button|radio|checkbox|switch|tab)$/, { name }));
  await advanceTime();
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
