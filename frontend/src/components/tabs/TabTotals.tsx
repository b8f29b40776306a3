import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Totals } from '../../api/types';
import { useFormatters } from '../../hooks/formatters';
import { Fill, Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface TabTotalsProps {
  totals: Totals;
  serviceFeePct: number;
}

export function TabTotals({ totals, serviceFeePct }: TabTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const total = formatMoney(totals.totalCents);
  const feeLabel = t('common.serviceFee', { percent: formatPercent(serviceFeePct) });
  return (
    <Row>
      <Fill>
        <Text
          preset="caption"
          color="textMuted"
          isTabular
        >{`${t('common.subtotal')} ${formatMoney(totals.subtotalCents)}`}</Text>
        <Text preset="caption" color="textMuted" isTabular>
          {serviceFeePct > 0
            ? `${feeLabel} ${formatMoney(totals.feeCents)}`
            : t('common.noServiceFee')}
        </Text>
      </Fill>
      <Row accessible role="summary" accessibilityLabel={`${t('common.total')} ${total}`}>
        <Text preset="caption" color="textMuted">
          {t('common.total')}
        </Text>
        <Text preset="amount" isTabular>
          {total}
        </Text>
      </Row>
    </Row>
  );
}
