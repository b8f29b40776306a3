import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findPeakHour, groupHours, type HourTotal } from '../../domain/history';
import { useFormatters } from '../../hooks/formatters';
import { createThemedStyles, spacing, useColors } from '../../styles/theme';
import { Dot } from '../ui/Badge';
import { Fill, Row } from '../ui/Row';
import { Text } from '../ui/Text';

const MAX_BAR_HEIGHT_POINTS = 76;
const MIN_BAR_HEIGHT_POINTS = 4;

export function HourChart({ hours }: { hours: HourTotal[] }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { formatMoney, formatTime } = useFormatters();
  const peakHour = findPeakHour(hours);
  if (!peakHour) return null;

  const renderBar = (hour: HourTotal): ReactElement => (
    <View
      key={hour.startsAt}
      role="img"
      accessible
      accessibilityLabel={`${formatTime(hour.startsAt)}, ${formatMoney(hour.totalCents)}`}
      style={[
        styles.bar,
        hour.totalCents === 0 && styles.emptyBar,
        hour === peakHour && styles.peakBar,
        { height: (MAX_BAR_HEIGHT_POINTS * hour.totalCents) / peakHour.totalCents },
      ]}
    />
  );

  return (
    <View style={styles.column}>
      <Row gap="xs">
        {groupHours(hours).map((group) => (
          <Fill key={group.startsAt} style={styles.column}>
            <Row gap="xs" style={styles.bars}>
              {group.hours.map(renderBar)}
            </Row>
            <Text preset="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {formatTime(group.startsAt)}
            </Text>
          </Fill>
        ))}
      </Row>
      <Row>
        <Dot color={colors.accent} />
        <Fill>
          <Text preset="caption" color="textMuted" isTabular>
            {t('history.summary.peakHour', {
              time: formatTime(peakHour.startsAt),
              amount: formatMoney(peakHour.totalCents),
            })}
          </Text>
        </Fill>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { gap: spacing.xs },
  bars: { height: MAX_BAR_HEIGHT_POINTS, alignItems: 'flex-end' },
  bar: {
    flex: 1,
    minHeight: MIN_BAR_HEIGHT_POINTS,
    borderRadius: 6,
    backgroundColor: colors.primary,
  },
  emptyBar: { backgroundColor: colors.border },
  peakBar: { backgroundColor: colors.accent },
}));
