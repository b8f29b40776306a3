import { useEffect, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { hideToast, registerToastHost, toastStore, type Toast } from '../../stores/toastStore';
import {
  ANIMATION_DURATION_MS,
  createThemedStyles,
  radius,
  size,
  spacing,
} from '../../styles/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const ICONS_BY_TONE: Record<Toast['tone'], IconName> = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
};

interface ToastHostProps {
  /** `sheet` is the bottom edge, from which a toast taller than the parent overflows downward. */
  edge?: 'top' | 'bottom' | 'sheet';
  /** A sheet's host omits it: an action would navigate or edit the draft behind the sheet. */
  showsAction?: boolean;
}

/**
 * Shows the current toast at an edge of its parent. A sheet is a separate native window, so
 * screens and sheets each have a host, and the one that mounted last shows the toast.
 */
export function ToastHost({ edge = 'bottom', showsAction }: ToastHostProps): ReactElement | null {
  const styles = useStyles();
  const hostId = useId();
  const toast = useStore(toastStore, (state) =>
    state.hostIds.at(-1) === hostId ? state.toast : null,
  );
  useEffect(() => registerToastHost(hostId), [hostId]);
  if (!toast) return null;

  const { message, tone, action } = toast;
  const color = tone === 'error' ? 'onOpenCall' : 'background';

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View style={[styles.host, styles[`${edge}Host`]]}>
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        style={[
          styles.toast,
          edge === 'top' && styles.topToast,
          tone === 'error' && styles.errorToast,
        ]}
      >
        <Row style={styles.message}>
          <Icon name={ICONS_BY_TONE[tone]} color={color} />
          <Text preset="label" color={color} role="status" style={styles.text}>
            {message}
          </Text>
        </Row>
        {showsAction && action && (
          <Button label={action.label} variant="accent" shape="small" onPress={runAction} />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  topHost: { top: spacing.xs },
  bottomHost: { bottom: spacing.sm },
  sheetHost: { top: 0, minHeight: '100%', justifyContent: 'flex-end', paddingBottom: spacing.sm },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: size.minTouchTarget,
    padding: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.text,
    // Separates the toast from a backdrop or a text of its own color.
    boxShadow: `0 0 0 1px ${colors.background}`,
    pointerEvents: 'box-none',
  },
  // Covers a row of chips completely.
  topToast: { width: size.maxContentWidth, justifyContent: 'space-between' },
  errorToast: { backgroundColor: colors.openCall },
  message: { flexShrink: 1, paddingLeft: 6, paddingRight: 10, pointerEvents: 'none' },
  text: { flexShrink: 1 },
}));
