import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useColors } from '../../styles/theme';
import { COLORS_BY_TONE, type Tone } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeBarProps {
  icon: IconName;
  message: string;
  tone: Tone;
  onPress?(): void;
}

/** A full-width strip for a condition that lasts, such as being offline. */
export function NoticeBar({ icon, message, tone, onPress }: NoticeBarProps): ReactElement {
  const { background, content } = COLORS_BY_TONE[tone];
  const style = [styles.bar, { backgroundColor: useColors()[background] }];
  const children = (
    <>
      <Icon name={icon} size={17} color={content} />
      <Text preset="label" color={content} style={styles.message}>
        {message}
      </Text>
    </>
  );
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Touchable accessibilityLabel={message} hitSlop={7} onPress={onPress} style={style}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 34,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  message: { flex: 1 },
});
