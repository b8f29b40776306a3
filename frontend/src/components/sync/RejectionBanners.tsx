import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EntryOfKind } from '../../domain/outbox';
import { sumQuantities } from '../../domain/totals';
import {
  listRoundLines,
  type RejectionNotice,
  type UnassignedOrder,
} from '../../domain/unassignedOrders';
import { useOpenTab } from '../../hooks/floor';
import { useFormatters } from '../../hooks/formatters';
import { useMemberServices } from '../../hooks/services';
import { removeEntry } from '../../stores/ordersStore';
import { Banner } from '../ui/Banner';
import { RejectedAllergyBanner } from './RejectedAllergyBanner';

/** Leads to the items of a tab that was closed or taken before they reached the server. */
export function UnassignedOrderBanner({ order }: { order: UnassignedOrder }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone="warning"
      icon="alert-circle"
      hasFixedHeight
      title={t('sync.unassigned.title', {
        count: sumQuantities([...listRoundLines(order), ...order.draftLines]),
      })}
      message={t('sync.unassigned.message', { table: order.tab.tableLabel })}
      action={{
        label: t('sync.unassigned.review'),
        onPress: () => navigation.navigate('AssignOrder', { tabId: order.tab.id }),
      }}
    />
  );
}

/** Shows a write that the server rejected and the waiter has not resolved. */
export function RejectionBanner({ entry }: { entry: RejectionNotice }): ReactElement {
  return entry.kind === 'updateTab' ? (
    <RejectedAllergyBanner entry={entry} />
  ) : (
    <RejectionNoticeBanner entry={entry} />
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
    <Banner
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
