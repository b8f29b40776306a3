import { useTranslation } from 'react-i18next';
import type { Table } from '../api/types';
import type { Tone } from '../components/ui/Badge';
import { joinLabelParts } from '../domain/formatters';
import { getDisplayStatus, type DisplayStatus } from '../domain/tables';
import { useElapsedMinutes } from './clock';
import { useHasDraft } from './drafts';
import { useFormatters } from './formatters';
import { useIsSyncDelayed } from './outbox';
import { useTabPrintFailures } from './tickets';

interface TableSummary {
  status: DisplayStatus;
  elapsedMinutes: number;
  /** The most urgent unfinished work on the table. */
  flag: { label: string; tone: Tone } | null;
  /** As in "T4, calling, 4 guests, $126.50, 38 minutes". */
  accessibilityLabel: string;
}

export function useTableSummary(table: Table): TableSummary {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { tab } = table;
  const status = getDisplayStatus(table);
  const elapsedMinutes = useElapsedMinutes(tab?.openedAt);
  const flag = useTableFlag(table);

  const labelParts = [
    table.label,
    t(`tables.status.${status}`),
    tab && t('common.guestCount', { count: tab.guests }),
    tab && formatMoney(tab.totals.totalCents),
    tab && t('common.minuteCount', { count: elapsedMinutes }),
    flag?.label,
  ];
  return {
    status,
    elapsedMinutes,
    flag,
    accessibilityLabel: joinLabelParts(labelParts),
  };
}

function useTableFlag(table: Table): TableSummary['flag'] {
  const { t } = useTranslation();
  const hasDraft = useHasDraft(table.currentTabId);
  const isSyncDelayed = useIsSyncDelayed((entry) => entry.tab.id === table.currentTabId);
  const printFailures = useTabPrintFailures(table.tab);
  if (printFailures.length > 0) return { label: t('tickets.status.failed'), tone: 'danger' };
  if (hasDraft) return { label: t('tables.notSent'), tone: 'warning' };
  if (isSyncDelayed) return { label: t('sync.pending'), tone: 'warning' };
  return null;
}
