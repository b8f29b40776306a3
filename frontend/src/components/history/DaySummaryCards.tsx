import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DaySummary } from '../../api/types';
import { useFormatters } from '../../hooks/formatters';
import { useHasLargeText } from '../../styles/fontScale';
import { spacing } from '../../styles/theme';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { HourChart } from './HourChart';

export function DaySummaryCards({ summary }: { summary: DaySummary }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.cards}>
      <Card>
        <View accessible>
          <Text preset="caption" color="textMuted">
            {summary.feeCents > 0
              ? t('history.summary.totalCaption', { fee: formatMoney(summary.feeCents) })
              : t('history.views.tabs')}
          </Text>
          <Text preset="amount" isTabular style={styles.total}>
            {formatMoney(summary.totalCents)}
          </Text>
        </View>
        <HourChart hours={summary.hours} />
      </Card>
      <Row isWrapping={hasLargeText}>
        <Statistic label={t('history.summary.tabs')} value={String(summary.tabCount)} />
        <Statistic label={t('common.guests')} value={String(summary.guestCount)} />
        <Statistic
          label={t('history.summary.cancelled')}
          value={formatMoney(summary.cancelledCents)}
          isShrinkable
        />
      </Row>
    </View>
  );
}

interface StatisticProps {
  label: string;
  value: string;
  isShrinkable?: boolean;
}

function Statistic({ label, value, isShrinkable }: StatisticProps): ReactElement {
  return (
    <Card
      accessible
      accessibilityLabel={`${label} ${value}`}
      style={[styles.statistic, isShrinkable && styles.shrinkable]}
    >
      <Text preset="caption" color="textMuted">
        {label}
      </Text>
      <Text preset="amount" isTabular numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  total: { fontSize: 32, lineHeight: 38 },
  statistic: { flexGrow: 1, minWidth: 80, gap: 0, paddingVertical: spacing.md },
  shrinkable: { flexShrink: 1 },
});
