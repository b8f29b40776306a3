import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

type GestureEvent = Record<string, number>;

// Longer than the animation that follows a gesture.
const SETTLE_TIME_MS = 400;

export function firePan(
  testId: string,
  translationX: number,
  translationY: number,
  finalState: State = State.END,
): Promise<void> {
  const startEvent = { translationX: 0, translationY: 0 };
  const endEvent = { translationX, translationY, velocityX: 0, velocityY: 0 };
  return fireGesture(testId, startEvent, endEvent, finalState);
}

export function fireMapPinch(scale: number, focalX = 0, focalY = 0): Promise<void> {
  return fireGesture('map-pinch', { scale: 1 }, { scale, focalX, focalY }, State.END);
}

async function fireGesture(
  testId: string,
  startEvent: GestureEvent,
  endEvent: GestureEvent,
  finalState: State,
): Promise<void> {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), [
      { ...startEvent, state: State.BEGAN },
      { ...startEvent, state: State.ACTIVE },
      { ...endEvent, state: State.ACTIVE },
      { ...endEvent, state: finalState },
    ]);
    await jest.advanceTimersByTimeAsync(1);
  });
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_TIME_MS));
}
