import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Line, Round } from '../../api/types';
import { joinDetails } from '../../domain/formatters';
import { listSentLines } from '../../domain/totals';
import { useFormatters } from '../../hooks/formatters';
import { useIsSyncDelayed } from '../../hooks/outbox';
import { useHasLargeText } from '../../styles/fontScale';
import { spacing } from '../../styles/theme';
import { RoundPrintBadge } from '../tickets/RoundPrintBadge';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface RoundHeaderProps {
  tabId: string;
  round: Round;
  lines: Line[];
  onRepeat?(lines: Line[]): void;
}

export function RoundHeader({ tabId, round, lines, onRepeat }: RoundHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isSyncDelayed = useIsSyncDelayed((entry) => entry.id === round.id);
  const hasLargeText = useHasLargeText();
  const sentLines = listSentLines(lines);
  const source = round.originLabel
    ? t('orders.round.origin', { table: round.originLabel })
    : round.sentByName;
  return (
    <View style={styles.header}>
      <Row gap={hasLargeText ? 'xs' : 'sm'} isWrapping={hasLargeText}>
        <View style={[styles.title, hasLargeText && styles.fullWidthTitle]}>
          <Text preset="label" role="heading">
            {t('orders.round.title', { round: round.number })}
          </Text>
          <Text preset="caption" color="textMuted" style={styles.details}>
            {joinDetails([formatTime(round.sentAt), source])}
          </Text>
        </View>
        <Row isSpread style={hasLargeText && styles.fullWidthActions}>
          <RoundPrintBadge tabId={tabId} round={round} lines={lines} />
          {onRepeat && sentLines.length > 0 && (
            <Button
              label={t('orders.repeat.action')}
              accessibilityLabel={t('orders.repeat.round', { round: round.number })}
              variant="secondary"
              shape="small"
              onPress={() => onRepeat(sentLines)}
            />
          )}
        </Row>
      </Row>
      {isSyncDelayed && (
        <Row>
          <Badge label={t('sync.pending')} tone="warning" icon="cloud-upload-outline" />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: 14, paddingTop: spacing.sm },
  // As high as two lines, so that a wider print status does not shift the rows below.
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: 38,
  },
  fullWidthTitle: { flexBasis: '100%', minHeight: 0 },
  fullWidthActions: { flexGrow: 1 },
  details: { flexShrink: 1 },
});
