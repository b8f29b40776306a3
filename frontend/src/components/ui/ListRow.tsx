import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinLabelParts } from '../../domain/formatters';
import { size, spacing, type ColorName } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Fill, Row } from './Row';
import { Text } from './Text';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';
import { keepDetailsUnbroken } from './lineBreaks';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the thumbnail of `icon`. */
  leading?: ReactNode;
  /** Static content that replaces the chevron. */
  trailing?: ReactNode;
  /** A switch or button, which a screen reader reaches separately from the row. */
  control?: ReactNode;
  accessibilityLabel?: string;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  leading,
  trailing,
  control,
  accessibilityLabel,
  onPress,
}: ListRowProps): ReactElement {
  const hasChevron = onPress && !trailing && !control;
  const content = (
    <>
      {icon ? <Thumbnail icon={icon} /> : leading}
      <Fill>
        <Text preset="bodyStrong" color={titleColor}>
          {keepDetailsUnbroken(title)}
        </Text>
        {subtitle ? (
          <Text preset="caption" color="textMuted">
            {keepDetailsUnbroken(subtitle)}
          </Text>
        ) : null}
      </Fill>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );
  return (
    <Row gap="md" style={styles.row}>
      {onPress ? (
        <Touchable
          accessibilityLabel={accessibilityLabel ?? joinLabelParts([title, subtitle])}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 14 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.listRowHeight,
    paddingLeft: 14,
    paddingVertical: spacing.sm,
  },
});
