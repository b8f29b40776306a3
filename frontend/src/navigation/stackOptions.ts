import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, spacing, useColors } from '../styles/theme';

const TRANSITION = { animation: 'timing', config: { duration: ANIMATION_DURATION_MS } } as const;

export function useStackOptions(): StackNavigationOptions {
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: useReducedMotion() ? 'fade' : undefined,
    // The fade would otherwise make the back swipe vertical.
    gestureDirection: 'horizontal',
    // Limits the back swipe to the screen's margin, so that it does not take over a map's pan.
    gestureResponseDistance: spacing.lg,
    transitionSpec: { open: TRANSITION, close: TRANSITION },
  };
}

export function useNavigationTheme(): Theme {
  const { background, surface, border, primary, text } = useColors();
  return {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background, card: surface, border, primary, text },
  };
}
