import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tab, Table } from '../../api/types';
import { joinDetails } from '../../domain/formatters';
import { useFormatters } from '../../hooks/formatters';
import { useTabWrite } from '../../hooks/tabWrites';
import { transferTab } from '../../sync/tabWrites';
import { TabSummaryRow } from '../tabs/TabSummaryRow';
import { ListCard } from '../ui/Card';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';

interface MoveTabSheetProps {
  tab: Tab;
  targetTable: Table;
  onClose(): void;
}

export function MoveTabSheet({ tab, targetTable, onClose }: MoveTabSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const labels = { source: tab.tableLabel, target: targetTable.label };
  const { isSubmitting, error, submitWrite } = useTabWrite({
    tabId: tab.id,
    input: { tab, targetTable },
    sendWrite: transferTab,
    successMessage: t('transfers.move.done', labels),
    onFinish: onClose,
  });
  return (
    <ConfirmationSheet
      title={t('transfers.move.title', labels)}
      message={t('transfers.move.message', labels)}
      confirmLabel={joinDetails([
        t('transfers.move.confirm', labels),
        formatMoney(tab.totals.totalCents),
      ])}
      isSubmitting={isSubmitting}
      error={error}
      onConfirm={submitWrite}
      onCancel={onClose}
    >
      <ListCard>
        <TabSummaryRow tab={tab} />
      </ListCard>
    </ConfirmationSheet>
  );
}
