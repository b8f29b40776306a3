import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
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
  const now = useServerTime(MINUTE_REFRESH_INTERVAL_MS);
  return Math.max(0, differenceInMinutes(now, startTime ?? now));
}

/** Returns the server's time minus the phone's, in milliseconds. */
export function useClockOffset(): number {
  return useStore(useAppServices().connectionStore, (state) => state.clockOffsetMs);
}
