import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EntryOfKind } from '../../domain/outbox';
import { sumQuantities } from '../../domain/totals';
import { listRejectionNotices, listRoundLines } from '../../domain/unassignedOrders';
import { useOpenTab } from '../../hooks/floor';
import { useFormatters } from '../../hooks/formatters';
import { useOrders, useUnassignedOrders } from '../../hooks/outbox';
import { useMemberServices } from '../../hooks/services';
import { removeEntry } from '../../stores/ordersStore';
import { MapBanner } from '../tables/MapBanners';
import { RejectedAllergyBanner } from './RejectedAllergyBanner';

/** One banner for each write that the server rejected and the waiter has not resolved. */
export function RejectionBanners(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const orders = useUnassignedOrders();
  const notices = useOrders(({ outbox }) => listRejectionNotices(outbox));
  return (
    <>
      {orders.map((order) => (
        <MapBanner
          key={order.tab.id}
          tone="warning"
          icon="alert-circle"
          title={t('sync.unassigned.title', {
            count: sumQuantities([...listRoundLines(order), ...order.draftLines]),
          })}
          message={t('sync.unassigned.message', { table: order.tab.tableLabel })}
          action={{
            label: t('sync.unassigned.review'),
            onPress: () => navigation.navigate('AssignOrder', { tabId: order.tab.id }),
          }}
        />
      ))}
      {notices.map((entry) =>
        entry.kind === 'updateTab' ? (
          <RejectedAllergyBanner key={entry.id} entry={entry} />
        ) : (
          <RejectionNoticeBanner key={entry.id} entry={entry} />
        ),
      )}
    </>
  );
}

function RejectionNoticeBanner({
  entry,
}: {
  entry: EntryOfKind<'cancelLine' | 'printCheck'>;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { ordersStore } = useMemberServices();
  const currentTab = useOpenTab(entry.tab.id);

  function getMessage(): string {
    if (entry.kind === 'cancelLine')
      return t('sync.rejected.cancelledItem', { qty: entry.qty, name: entry.itemName });
    const printedTotal = formatMoney(entry.expectedTab.totalCents);
    if (!currentTab) return t('sync.rejected.checkWithoutTab', { printedTotal });
    return t('sync.rejected.checkTotals', {
      printedTotal,
      currentTotal: formatMoney(currentTab.totals.totalCents),
    });
  }

  return (
    <MapBanner
      tone="warning"
      icon="alert-circle"
      title={t(`sync.rejected.${entry.kind}`, { table: entry.tab.tableLabel })}
      message={getMessage()}
      action={{
        label: t('common.acknowledge'),
        onPress: () => ordersStore.setState((state) => removeEntry(state, entry)),
      }}
    />
  );
}
