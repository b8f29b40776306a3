import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tab } from '../../api/types';
import { AppScreen } from '../../components/shell/AppScreen';
import { RoundList } from '../../components/tabs/RoundList';
import { TabTotals } from '../../components/tabs/TabTotals';
import { TransferLog } from '../../components/transfers/TransferLog';
import { Button } from '../../components/ui/Button';
import { CardSegment } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { QueryContent } from '../../components/ui/QueryContent';
import { joinDetails } from '../../domain/formatters';
import { listSentLines } from '../../domain/totals';
import { useClosedTabQuery } from '../../hooks/closedTab';
import { useFormatters } from '../../hooks/formatters';
import type { MemberScreenProps } from '../../navigation/routes';

export function ClosedTabScreen({ route }: MemberScreenProps<'ClosedTab'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const tabQuery = useClosedTabQuery(route.params.tabId);
  const tab = tabQuery.data;
  return (
    <AppScreen
      title={tab ? joinDetails([tab.tableLabel, tab.customerName]) : t('history.closedTab.title')}
      subtitle={
        tab?.closedAt ? t('check.closedAt', { time: formatDateTime(tab.closedAt) }) : undefined
      }
      footer={tab && listSentLines(tab.lines).length > 0 && <ClosedTabFooter tab={tab} />}
    >
      <QueryContent query={tabQuery}>
        {(loadedTab) => <RoundList tab={loadedTab} header={<ClosedTabHeader tab={loadedTab} />} />}
      </QueryContent>
    </AppScreen>
  );
}

function ClosedTabHeader({ tab }: { tab: Tab }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return (
    <>
      <CardSegment isFirst isLast>
        <ListRow
          icon="people-outline"
          title={t('common.guestCount', { count: tab.guests })}
          subtitle={t('history.closedTab.openedBy', {
            name: tab.openedByName,
            time: formatTime(tab.openedAt),
          })}
        />
      </CardSegment>
      <TransferLog tab={tab} />
      {tab.lines.length === 0 && (
        <EmptyState
          icon="receipt-outline"
          title={t('history.noOrder.title')}
          message={t('history.noOrder.message')}
        />
      )}
    </>
  );
}

function ClosedTabFooter({ tab }: { tab: Tab }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <TabTotals totals={tab.totals} serviceFeePct={tab.serviceFeePct} />
      <Button
        label={t('history.closedTab.printCheck')}
        icon="receipt-outline"
        onPress={() => navigation.navigate('CheckPreview', { tabId: tab.id })}
      />
    </>
  );
}
