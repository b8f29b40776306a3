import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useFocusedValue } from './focusedValue';
import { useAppServices } from './services';

export const MINUTE_REFRESH_INTERVAL_MS = 15_000;

/** Returns whether the phone's clock has reached `deadline`, and renders again when it does. */
export function useHasTimePassed(deadline: number | null): boolean {
  const [reachedTime, setReachedTime] = useState(Date.now);
  useEffect(() => {
    if (deadline === null) return undefined;
    const timer = setTimeout(() => setReachedTime(deadline), deadline - Date.now());
    return () => clearTimeout(timer);
  }, [deadline]);
  return deadline !== null && reachedTime >= deadline;
}

/** Returns the server's time in milliseconds, and renders again every `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  const clockOffsetMs = useClockOffset();
  const [phoneTime, setPhoneTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setPhoneTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return phoneTime + clockOffsetMs;
}

/** Returns the whole minutes since `startTime`, or 0 without one. */
export function useElapsedMinutes(startTime: string | undefined): number {
  return useClockValue(MINUTE_REFRESH_INTERVAL_MS, (now) =>
    Math.max(0, differenceInMinutes(now, startTime ?? now)),
  );
}

/** Returns `select` of the server's time. Renders again when it changes on the focused screen. */
export function useClockValue<Value extends number | string>(
  intervalMs: number,
  select: (serverTime: number) => Value,
): Value {
  const clockOffsetMs = useClockOffset();
  const [initialTime] = useState(Date.now);
  const phoneTime = useRef(initialTime);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(() => {
        phoneTime.current = Date.now();
        onChange();
      }, intervalMs);
      return () => clearInterval(timer);
    },
    [intervalMs],
  );
  return useFocusedValue(subscribe, () => select(phoneTime.current + clockOffsetMs));
}

/** Returns the server's time minus the phone's, in milliseconds. */
export function useClockOffset(): number {
  return useStore(useAppServices().connectionStore, (state) => state.clockOffsetMs);
}
