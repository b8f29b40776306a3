import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Totals } from '../../api/types';
import { useFormatters } from '../../hooks/formatters';
import { FITTED_TEXT_PROPS, useHasLargeText } from '../../styles/fontScale';
import { Fill, Row } from '../ui/Row';
import { Text } from '../ui/Text';

const MAX_INLINE_TOTAL_LENGTH = 10;

interface TabTotalsProps {
  totals: Totals;
  serviceFeePct: number;
}

export function TabTotals({ totals, serviceFeePct }: TabTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const total = formatMoney(totals.totalCents);
  const feeLabel = t('common.serviceFee', { percent: formatPercent(serviceFeePct) });
  const isLabelAbove = useHasLargeText();
  // A long total takes the label's width. A second line would shift the menu tiles above.
  const hasLabel = isLabelAbove || total.length <= MAX_INLINE_TOTAL_LENGTH;
  return (
    <Row>
      <Fill>
        <Caption text={`${t('common.subtotal')} ${formatMoney(totals.subtotalCents)}`} />
        <Caption
          text={
            serviceFeePct > 0
              ? `${feeLabel} ${formatMoney(totals.feeCents)}`
              : t('common.noServiceFee')
          }
        />
      </Fill>
      <Row
        accessible
        role="summary"
        accessibilityLabel={`${t('common.total')} ${total}`}
        style={isLabelAbove && styles.stackedTotal}
      >
        {hasLabel && <Caption text={t('common.total')} />}
        <Text preset="amount" isTabular {...FITTED_TEXT_PROPS}>
          {total}
        </Text>
      </Row>
    </Row>
  );
}

function Caption({ text }: { text: string }): ReactElement {
  return (
    <Text preset="caption" color="textMuted" isTabular numberOfLines={1} adjustsFontSizeToFit>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  stackedTotal: { flexDirection: 'column', alignItems: 'flex-end', gap: 0 },
});
