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
import { Fill, Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { keepDetailsUnbroken } from '../ui/lineBreaks';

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
  const printBadge = <RoundPrintBadge tabId={tabId} round={round} lines={lines} />;
  const repeatButton = onRepeat && sentLines.length > 0 && (
    <Button
      label={t('orders.repeat.action')}
      accessibilityLabel={t('orders.repeat.round', { round: round.number })}
      variant="secondary"
      shape="small"
      onPress={() => onRepeat(sentLines)}
    />
  );
  // The title's row has the width for one badge at the regular font scale.
  const areBadgesBelow = hasLargeText || isSyncDelayed;
  return (
    <View style={styles.header}>
      <Row>
        <Fill style={areBadgesBelow && styles.inlineTitle}>
          <Text preset="label" role="heading">
            {t('orders.round.title', { round: round.number })}
          </Text>
          <Text preset="caption" color="textMuted" style={styles.details}>
            {keepDetailsUnbroken(joinDetails([formatTime(round.sentAt), source]))}
          </Text>
        </Fill>
        {!areBadgesBelow && printBadge}
        {!hasLargeText && repeatButton}
      </Row>
      {areBadgesBelow && (
        <Row>
          <Row isWrapping style={styles.badges}>
            {printBadge}
            {isSyncDelayed && (
              <Badge label={t('sync.pending')} tone="warning" icon="cloud-upload-outline" />
            )}
          </Row>
          {hasLargeText && repeatButton}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: 14, paddingTop: 10 },
  inlineTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  details: { flexShrink: 1 },
  badges: { flex: 1, rowGap: spacing.xs },
});
