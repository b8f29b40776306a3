import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

/**
 * Acts as useSyncExternalStore, except that a change renders only the focused screen. A covered
 * screen reads the value again when it gets the focus.
 */
export function useFocusedValue<Value>(
  subscribe: (onChange: () => void) => () => void,
  getValue: () => Value,
): Value {
  const navigation = useNavigation();
  const subscribeWhileFocused = useCallback(
    (onChange: () => void) => {
      const unsubscribe = subscribe(() => navigation.isFocused() && onChange());
      const removeFocusListener = navigation.addListener('focus', onChange);
      return () => {
        unsubscribe();
        removeFocusListener();
      };
    },
    [navigation, subscribe],
  );
  return useSyncExternalStore(subscribeWhileFocused, getValue);
}
