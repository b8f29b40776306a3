import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { showToast } from '../../stores/toastStore';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  accessibilityLabel: string;
  onPress(): void;
  /** Dims the control. A tap then shows this sentence instead of calling `onPress`. */
  unavailableReason?: string | false | null;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a label and a pressed state. */
export function Touchable({
  onPress,
  unavailableReason,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityHint={unavailableReason || undefined}
      {...pressableProps}
      onPress={() => (unavailableReason ? showToast(unavailableReason, 'info') : onPress())}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        Boolean(unavailableReason) && styles.unavailable,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  unavailable: { opacity: 0.45 },
});
