import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_HEADER_FONT_SCALE, useHasLargeText } from '../../styles/fontScale';
import { radius, size, spacing, useColors, type ColorName } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const COLORS_BY_VARIANT = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'primarySoft', content: 'primary' },
  neutral: { background: 'surfaceMuted', content: 'text' },
  accent: { background: 'accent', content: 'onAccent' },
  danger: { background: 'openCall', content: 'onOpenCall' },
  dangerSoft: { background: 'dangerSoft', content: 'danger' },
  onHeader: { background: 'headerControl', content: 'onHeader' },
  onAlert: { background: 'onOpenCall', content: 'openCall' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

type ButtonVariant = keyof typeof COLORS_BY_VARIANT;

export interface ButtonProps extends Pick<
  TouchableProps,
  'onPress' | 'unavailableReason' | 'style'
> {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  /** `action` is the rectangular shape of a row of secondary actions. */
  shape?: 'large' | 'compact' | 'small' | 'action';
  icon?: IconName;
  isLoading?: boolean;
  /** Takes the free width of its row. With large text, a `large` button then omits its icon. */
  isExpanded?: boolean;
  /** Follows the label. */
  children?: ReactNode;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  shape = 'large',
  icon,
  isLoading = false,
  isExpanded = false,
  children,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, content } = COLORS_BY_VARIANT[variant];
  const isLarge = shape === 'large';
  const hasLargeText = useHasLargeText();
  const isIconOmitted = hasLargeText && isLarge && isExpanded;
  // Beside large text, the spinner would wrap the label and change the button's height.
  const isLabelHidden = hasLargeText && isLoading;
  return (
    <Touchable
      {...touchableProps}
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isLoading}
      hitSlop={Math.max(0, (size.minTouchTarget - styles[shape].minHeight) / 2)}
      style={[
        styles.button,
        styles[shape],
        isExpanded && styles.expanded,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && (
        <View style={isLabelHidden && styles.centeredSpinner}>
          <Spinner color={content} />
        </View>
      )}
      {!isLoading && !isIconOmitted && icon && (
        <Icon name={icon} size={isLarge ? 20 : 18} color={content} />
      )}
      <Text
        preset={isLarge ? 'bodyStrong' : 'label'}
        color={content}
        // A row of actions is too narrow to wrap a label between its words.
        numberOfLines={shape === 'action' ? 1 : undefined}
        adjustsFontSizeToFit={shape === 'action'}
        maxFontSizeMultiplier={variant === 'onHeader' ? MAX_HEADER_FONT_SCALE : undefined}
        isCentered
        style={[styles.label, isLabelHidden && styles.hiddenLabel]}
      >
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    // A pill at one line. A larger radius would cut into a label of several lines.
    borderRadius: size.buttonHeight / 2,
  },
  large: {
    minHeight: size.buttonHeight,
    paddingHorizontal: 18,
    paddingVertical: 6,
    gap: spacing.sm,
  },
  compact: { minHeight: size.compactButtonHeight, paddingHorizontal: spacing.lg },
  small: { minHeight: 32, paddingHorizontal: spacing.md },
  action: {
    minHeight: size.minTouchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
  expanded: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, minWidth: 0 },
  hiddenLabel: { opacity: 0 },
  centeredSpinner: { position: 'absolute' },
});
