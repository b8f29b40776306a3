import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  /** The user tried to leave, and must now discard the input or keep editing. */
  isConfirming: boolean;
  discardInput(): void;
  keepEditing(): void;
  /** Leaves without a confirmation, after a save or a deletion. `navigate` defaults to goBack. */
  leaveScreen(navigate?: () => void): void;
}

/** Intercepts every way of leaving the screen while it has unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isDisabled = useRef(false);
  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isDisabled.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== null,
    discardInput() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    keepEditing: () => setBlockedAction(null),
    leaveScreen(navigate = navigation.goBack) {
      isDisabled.current = true;
      // The user may have left while the request was pending.
      if (navigation.isFocused()) navigate();
    },
  };
}
