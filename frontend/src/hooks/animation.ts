import { useEffect } from 'react';
import {
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const PULSE_PERIOD_MS = 1100;

/** Returns a value that alternates between 0 and 1 on the UI thread, or stays 0 with reduced motion. */
export function usePulse(): SharedValue<number> {
  const pulse = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (!isMotionReduced)
      pulse.set(withRepeat(withTiming(1, { duration: PULSE_PERIOD_MS / 2 }), -1, true));
  }, [isMotionReduced, pulse]);
  return pulse;
}
