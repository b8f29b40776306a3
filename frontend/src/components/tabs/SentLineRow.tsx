import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Line } from '../../api/types';
import { joinDetails } from '../../domain/formatters';
import { useFormatters } from '../../hooks/formatters';
import { useIsSyncDelayed } from '../../hooks/outbox';
import { size, spacing } from '../../styles/theme';
import { isLineLong, LineDescription, useLineDetails } from '../orders/LineDescription';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Thumbnail } from '../ui/Thumbnail';
import { Touchable } from '../ui/Touchable';

interface SentLineRowProps {
  line: Line;
  onPress?(line: Line): void;
}

export const SentLineRow = memo(function SentLineRow({
  line,
  onPress,
}: SentLineRowProps): ReactElement {
  const amount = useFormatters().formatMoney(line.priceCentsSnapshot * line.qty);
  const details = useLineDetails(line);
  const isLong = isLineLong(line.nameSnapshot, line);
  const trailing = (
    <Row gap="xs" style={isLong && styles.trailingBelow}>
      <Text isTabular>{amount}</Text>
      {onPress && <Icon name="ellipsis-vertical" size={16} color="textMuted" />}
    </Row>
  );
  const content = (
    <>
      <Thumbnail text={String(line.qty)} size={30} />
      <LineDescription name={line.nameSnapshot} line={line}>
        {isLong && trailing}
      </LineDescription>
      {!isLong && trailing}
    </>
  );
  const rowStyle = [styles.row, isLong && styles.longRow];
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={joinDetails([
        `${line.qty}× ${line.nameSnapshot}`,
        details,
        line.note,
        amount,
      ])}
      onPress={() => onPress(line)}
      style={[rowStyle, styles.pressableRow]}
    >
      {content}
    </Touchable>
  );
});

export function CancelledLineRow({ line }: { line: Line }): ReactElement {
  const { t } = useTranslation();
  const isSyncDelayed = useIsSyncDelayed((entry) => entry.id === line.cancellationId);
  const isLong = isLineLong(line.nameSnapshot, line);
  const badges = (
    <View style={[styles.badges, isLong && styles.trailingBelow]}>
      <Badge label={t('orders.cancel.status')} tone="danger" />
      {isSyncDelayed && <Badge label={t('sync.pending')} tone="warning" />}
    </View>
  );
  return (
    <View style={[styles.row, isLong && styles.longRow]}>
      <Thumbnail text={String(line.qty)} size={30} tone="neutral" />
      <LineDescription
        name={line.nameSnapshot}
        line={line}
        remark={joinDetails([line.cancelReason, line.cancelledByName])}
        isCancelled
      >
        {isLong && badges}
      </LineDescription>
      {!isLong && badges}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.listRowHeight,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  longRow: { alignItems: 'flex-start' },
  trailingBelow: { alignSelf: 'flex-end', marginTop: spacing.xs },
  pressableRow: { paddingRight: spacing.sm },
  badges: { alignItems: 'flex-end', gap: spacing.xs },
});
