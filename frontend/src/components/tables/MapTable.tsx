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
import { FITTED_TEXT_PROPS } from '../../styles/fontScale';
import { createThemedStyles, radius, spacing, useColors } from '../../styles/theme';
import { COLORS_BY_TONE, type Tone } from '../ui/Badge';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TableLabel, useTableShapeStyles } from './TableShape';
import { TEXT_COLORS_BY_STATUS } from './statusColors';

const ICONS_BY_STATUS: Partial<Record<DisplayStatus, IconName>> = {
  checkPrinted: 'receipt-outline',
  openCall: 'notifications',
};
// The width of a digit in the preset `label`, with its share of the padding.
const TOTAL_CHARACTER_WIDTH_POINTS = 11;
const MIN_SPACIOUS_SIDE_POINTS = 140;
const RING_WIDTH_POINTS = 8;
const STATUS_ICON_SIZE_POINTS = 26;
// Keeps the icon clear of a long label.
const STATUS_ICON_OFFSET_POINTS = 8;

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
  const isSpacious = Math.min(frameStyle.width, frameStyle.height) >= MIN_SPACIOUS_SIDE_POINTS;
  const isTotalLong = total.length * TOTAL_CHARACTER_WIDTH_POINTS > frameStyle.width;
  const compactTotalPreset = isTotalLong ? 'badge' : 'label';

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      unavailableReason={isSource && t('transfers.sourceUnavailable', { table: table.label })}
      onPress={() => onPress(table)}
      style={[
        styles.table,
        shapeStyles.table,
        shapeStyles[status],
        isRound && table.tab && styles.roundOpenTable,
        frameStyle,
      ]}
    >
      {isTarget && (
        <View
          style={[styles.targetRing, { borderRadius: frameStyle.borderRadius + RING_WIDTH_POINTS }]}
        />
      )}
      {status === 'openCall' && (
        <CallRing borderRadius={frameStyle.borderRadius + RING_WIDTH_POINTS} />
      )}
      <TableLabel
        label={table.label}
        color={color}
        tableWidth={frameStyle.width}
        isSpacious={isSpacious}
      />
      {table.tab && (
        <>
          <Text
            preset={isSpacious ? 'heading' : compactTotalPreset}
            color={color}
            isTabular
            {...FITTED_TEXT_PROPS}
          >
            {total}
          </Text>
          <Row style={styles.details}>
            <Icon name="people" size={12} color={color} />
            <Text
              preset={isSpacious ? 'label' : 'badge'}
              color={color}
              style={styles.detailText}
              {...FITTED_TEXT_PROPS}
            >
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
      {flag && <TableFlag {...flag} />}
    </Touchable>
  );
});

function CallRing({ borderRadius }: { borderRadius: number }): ReactElement {
  const styles = useStyles();
  const pulse = usePulse();
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 0.5 - 0.45 * pulse.get() }));
  return <Animated.View style={[styles.ring, { borderRadius }, pulseStyle]} />;
}

/** Shorter than a Badge, to fit between the table's last line and the call ring of a table below. */
function TableFlag({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { background, content } = COLORS_BY_TONE[tone];
  return (
    <View style={styles.flagContainer}>
      <View style={[styles.flag, { backgroundColor: colors[background] }]}>
        <Text preset="badge" color={content} {...FITTED_TEXT_PROPS}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { position: 'absolute' },
  // A circle is narrower above and below its center, and the last line is the widest.
  roundOpenTable: { paddingHorizontal: 9, paddingBottom: spacing.xs },
  details: { gap: 3, maxWidth: '100%' },
  detailText: { flexShrink: 1, letterSpacing: -0.2 },
  ring: {
    position: 'absolute',
    inset: -RING_WIDTH_POINTS,
    borderWidth: RING_WIDTH_POINTS + 1,
    borderColor: colors.openCall,
    pointerEvents: 'none',
  },
  targetRing: {
    position: 'absolute',
    inset: -RING_WIDTH_POINTS,
    borderWidth: 3,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  statusIcon: {
    position: 'absolute',
    top: -STATUS_ICON_OFFSET_POINTS,
    right: -STATUS_ICON_OFFSET_POINTS,
    width: STATUS_ICON_SIZE_POINTS,
    height: STATUS_ICON_SIZE_POINTS,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The percentages locate the circle's edge at any table size.
  roundStatusIcon: {
    top: '14%',
    right: '14%',
    margin: -STATUS_ICON_SIZE_POINTS / 2 - STATUS_ICON_OFFSET_POINTS,
  },
  flagContainer: {
    position: 'absolute',
    bottom: -6,
    left: -spacing.md,
    right: -spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  flag: {
    maxWidth: '100%',
    minHeight: 18,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
}));
