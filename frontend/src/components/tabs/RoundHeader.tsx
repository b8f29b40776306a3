import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Line, Round } from '../../api/types';
import { joinDetails } from '../../domain/formatters';
import { listSentLines } from '../../domain/totals';
import { useFormatters } from '../../hooks/formatters';
import { useIsSyncDelayed } from '../../hooks/outbox';
import { spacing } from '../../styles/theme';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface RoundHeaderProps {
  round: Round;
  lines: Line[];
  onRepeat?(lines: Line[]): void;
}

export function RoundHeader({ round, lines, onRepeat }: RoundHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isSyncDelayed = useIsSyncDelayed((entry) => entry.id === round.id);
  const sentLines = listSentLines(lines);
  const source = round.originLabel
    ? t('orders.round.origin', { table: round.originLabel })
    : round.sentByName;
  return (
    <Row isWrapping style={styles.header}>
      <Row style={styles.title}>
        <Text preset="label" role="heading">
          {t('orders.round.title', { round: round.number })}
        </Text>
        <Text preset="caption" color="textMuted" numberOfLines={1} style={styles.details}>
          {joinDetails([formatTime(round.sentAt), source])}
        </Text>
      </Row>
      <Row style={styles.controls}>
        {isSyncDelayed && <Badge label={t('sync.pending')} tone="warning" />}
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
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 42,
    paddingHorizontal: 14,
    paddingTop: 10,
    rowGap: spacing.xs,
    alignContent: 'center',
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  details: { flex: 1 },
  controls: { gap: 6, marginLeft: 'auto' },
});
