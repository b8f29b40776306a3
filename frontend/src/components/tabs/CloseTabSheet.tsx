import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tab } from '../../api/types';
import { joinDetails } from '../../domain/formatters';
import { listSentLines } from '../../domain/totals';
import { useFormatters } from '../../hooks/formatters';
import { useTabPrintStatus } from '../../hooks/tabPrintStatus';
import { useTabWrite } from '../../hooks/tabWrites';
import { closeTab } from '../../sync/tabWrites';
import { Banner } from '../ui/Banner';
import { ListCard } from '../ui/Card';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { TabSummaryRow } from './TabSummaryRow';

interface CloseTabSheetProps {
  currentTab: Tab;
  onClose(): void;
}

export function CloseTabSheet({ currentTab, onClose }: CloseTabSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  // The initial value only: a round that arrives now must cause a conflict, not close unpaid.
  const [tab] = useState(currentTab);
  const { isCheckPrinted, unprintedTicketCount } = useTabPrintStatus(currentTab);
  const hasOrder = listSentLines(tab.lines).length > 0;
  const table = tab.tableLabel;
  const amount = hasOrder ? formatMoney(tab.totals.totalCents) : t('check.close.noOrder');
  const { isSubmitting, error, submitWrite } = useTabWrite({
    tabId: tab.id,
    input: tab,
    sendWrite: closeTab,
    successMessage: joinDetails([t('check.close.done', { table }), amount]),
    onFinish: onClose,
  });
  return (
    <ConfirmationSheet
      title={t('check.close.title', { table })}
      message={t('check.close.message')}
      confirmLabel={joinDetails([t('check.close.confirm', { table }), amount])}
      isSubmitting={isSubmitting}
      error={error}
      onConfirm={submitWrite}
      onCancel={onClose}
    >
      <ListCard>
        <TabSummaryRow tab={tab} />
      </ListCard>
      {unprintedTicketCount > 0 && (
        <Banner
          tone="danger"
          icon="print-outline"
          title={t('check.close.ticketsUnprinted', { count: unprintedTicketCount })}
        />
      )}
      {hasOrder && !isCheckPrinted && (
        <Banner tone="warning" icon="receipt-outline" title={t('check.close.checkUnprinted')} />
      )}
    </ConfirmationSheet>
  );
}
