import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Table } from '../../api/types';
import { joinDetails } from '../../domain/formatters';
import type { MapLayout } from '../../domain/mapGeometry';
import type { DisplayStatus } from '../../domain/tables';
import { usePulse } from '../../hooks/animation';
import { useFormatters } from '../../hooks/formatters';
import { useTableSummary } from '../../hooks/tableSummary';
import { createThemedStyles, radius, spacing } from '../../styles/theme';
import { Badge } from '../ui/Badge';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FITTED_TEXT_PROPS, TableLabel, useTableShapeStyles } from './TableShape';
import { TEXT_COLORS_BY_STATUS } from './statusColors';

const ICONS_BY_STATUS: Partial<Record<DisplayStatus, IconName>> = {
  checkPrinted: 'receipt-outline',
  openCall: 'notifications',
};
const MAX_LARGE_TOTAL_LENGTH = 8;
const RING_WIDTH = 8;

interface MapTableProps extends Omit<MapLayout, 'contentSize'> {
  table: Table;
  isSource?: boolean;
  isTarget?: boolean;
  onPress(table: Table): void;
}

export const MapTable = memo(function MapTable({
  table,
  scale,
  offsetX,
  offsetY,
  isSource,
  isTarget,
  onPress,
}: MapTableProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const shapeStyles = useTableShapeStyles();
  const { formatMoney } = useFormatters();
  const { status, elapsedMinutes, flag, accessibilityLabel } = useTableSummary(table);
  const color = TEXT_COLORS_BY_STATUS[status];
  const statusIcon = ICONS_BY_STATUS[status];
  const isRound = table.shape === 'round';
  const total = formatMoney(table.tab?.totals.totalCents ?? 0);
  const frameStyle = {
    left: table.x * scale + offsetX,
    top: table.y * scale + offsetY,
    width: table.w * scale,
    height: table.h * scale,
    borderRadius: isRound ? radius.pill : radius.card,
  };

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      unavailableReason={isSource && t('transfers.sourceUnavailable', { table: table.label })}
      onPress={() => onPress(table)}
      style={[styles.table, shapeStyles.table, shapeStyles[status], frameStyle]}
    >
      {isTarget && (
        <View style={[styles.targetRing, { borderRadius: frameStyle.borderRadius + RING_WIDTH }]} />
      )}
      {status === 'openCall' && <CallRing borderRadius={frameStyle.borderRadius + RING_WIDTH} />}
      <TableLabel label={table.label} color={color} />
      {table.tab && (
        <>
          <Text
            preset={total.length > MAX_LARGE_TOTAL_LENGTH ? 'badge' : 'label'}
            color={color}
            isTabular
            {...FITTED_TEXT_PROPS}
          >
            {total}
          </Text>
          <Row style={styles.details}>
            <Icon name="people" size={12} color={color} />
            <Text preset="badge" color={color} style={styles.detailText} {...FITTED_TEXT_PROPS}>
              {joinDetails([
                String(table.tab.guests),
                t('common.minutesShort', { minutes: elapsedMinutes }),
              ])}
            </Text>
          </Row>
        </>
      )}
      {statusIcon && (
        <View style={[styles.statusIcon, isRound && styles.roundStatusIcon]}>
          <Icon name={statusIcon} size={14} />
        </View>
      )}
      {flag && (
        <View style={styles.flag}>
          <Badge {...flag} />
        </View>
      )}
    </Touchable>
  );
});

function CallRing({ borderRadius }: { borderRadius: number }): ReactElement {
  const styles = useStyles();
  const pulse = usePulse();
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 0.5 - 0.45 * pulse.get() }));
  return <Animated.View style={[styles.ring, { borderRadius }, pulseStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  table: { position: 'absolute' },
  details: { gap: 3, maxWidth: '100%' },
  detailText: { flexShrink: 1, letterSpacing: -0.2 },
  ring: {
    position: 'absolute',
    inset: -RING_WIDTH,
    borderWidth: RING_WIDTH + 1,
    borderColor: colors.openCall,
    pointerEvents: 'none',
  },
  targetRing: {
    position: 'absolute',
    inset: -RING_WIDTH,
    borderWidth: 3,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  statusIcon: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  roundStatusIcon: { top: 0, right: 0 },
  flag: {
    position: 'absolute',
    bottom: -spacing.md,
    left: -spacing.md,
    right: -spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
}));
