import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useColors, type ColorName } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const COLORS_BY_TONE = {
  neutral: { background: 'surfaceMuted', content: 'textMuted' },
  primary: { background: 'primarySoft', content: 'primary' },
  success: { background: 'successSoft', content: 'success' },
  warning: { background: 'warningSoft', content: 'warning' },
  danger: { background: 'dangerSoft', content: 'danger' },
  accent: { background: 'accent', content: 'onAccent' },
  selected: { background: 'primary', content: 'onPrimary' },
  alert: { background: 'openCall', content: 'onOpenCall' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export type Tone = keyof typeof COLORS_BY_TONE;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { background, content } = COLORS_BY_TONE[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon name={icon} size={14} color={content} />}
      <Text preset="badge" color={content} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count }: { count: number }): ReactElement {
  return (
    <View style={[styles.countBadge, { backgroundColor: useColors().accent }]}>
      <Text preset="label" color="onAccent" isTabular>
        {count}
      </Text>
    </View>
  );
}

export function Dot({ color }: { color: string }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 24,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  countBadge: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.pill,
  },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
});
