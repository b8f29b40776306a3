import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tab } from '../../api/types';
import { joinDetails } from '../../domain/formatters';
import { listSentLines, sumQuantities } from '../../domain/totals';
import { useFormatters } from '../../hooks/formatters';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export function TabSummaryRow({ tab }: { tab: Tab }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <ListRow
      title={joinDetails([tab.tableLabel, tab.customerName])}
      subtitle={joinDetails([
        t('common.guestCount', { count: tab.guests }),
        t('common.itemCount', { count: sumQuantities(listSentLines(tab.lines)) }),
      ])}
      trailing={
        <Text preset="heading" isTabular>
          {formatMoney(tab.totals.totalCents)}
        </Text>
      }
    />
  );
}
