import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas, Tab } from '../../api/types';
import { useFormatters } from '../../hooks/formatters';
import { spacing } from '../../styles/theme';
import { Icon } from '../ui/Icon';
import { Fill, Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** One line for each transfer of `tab`, newest first. */
export function TransferLog({ tab }: { tab: Tab }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  if (tab.transfers.length === 0) return null;

  function describeTransfer(transfer: Schemas['TransferResponse']): string {
    const origin = { name: transfer.byName, time: formatTime(transfer.at) };
    return transfer.toTabId === tab.id
      ? t(`transfers.log.${transfer.kind}`, { ...origin, table: transfer.fromTableLabel })
      : t('transfers.log.outgoing', { ...origin, table: transfer.toTableLabel });
  }

  return (
    <View style={styles.log}>
      {[...tab.transfers].reverse().map((transfer) => (
        <Row key={transfer.id}>
          <Icon name="swap-horizontal" size={16} color="textMuted" />
          <Fill>
            <Text preset="caption" color="textMuted">
              {describeTransfer(transfer)}
            </Text>
          </Fill>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  log: { gap: spacing.xs, marginBottom: spacing.md, paddingHorizontal: spacing.xs },
});
