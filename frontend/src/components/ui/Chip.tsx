import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { createThemedStyles, radius, size, spacing } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<TouchableProps, 'onPress' | 'onLongPress' | 'onLayout' | 'role'> {
  label: string;
  accessibilityLabel?: string;
  /** Omit it for a chip that is an action instead of a choice. */
  isSelected?: boolean;
  /** Gives numbers of one and two digits the same width. */
  isRound?: boolean;
  /** Truncates `label`, so that a long one does not enlarge a ChipBar. */
  isSingleLine?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Chip({
  label,
  accessibilityLabel = label,
  isSelected,
  isRound,
  isSingleLine,
  icon,
  leading,
  trailing,
  role,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      {...touchableProps}
      role={role ?? (isSelected === undefined ? 'button' : 'radio')}
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      hitSlop={(size.minTouchTarget - size.chipHeight) / 2}
      style={[styles.chip, isRound && styles.roundChip, isSelected && styles.selectedChip]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      {leading}
      <Text
        preset="label"
        color={color}
        numberOfLines={isSingleLine ? 1 : undefined}
        style={styles.label}
      >
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipBar({
  isCompact,
  children,
  ref,
}: {
  isCompact?: boolean;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={[styles.barContent, isCompact && styles.compactBarContent]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: size.chipHeight,
    maxWidth: 300,
    minHeight: size.chipHeight,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  roundChip: { paddingHorizontal: 0 },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  compactBarContent: { paddingVertical: 6 },
}));
