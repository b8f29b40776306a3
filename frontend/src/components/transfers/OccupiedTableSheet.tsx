import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Line, Tab, Table } from '../../api/types';
import { joinDetails } from '../../domain/formatters';
import { listSentLines, sumQuantities } from '../../domain/totals';
import {
  calculateTransferTotals,
  getSelectedQty,
  setSelectedQty,
  type LineSelection,
} from '../../domain/transfers';
import { useFormatters } from '../../hooks/formatters';
import { useTabWrite } from '../../hooks/tabWrites';
import { transferTab } from '../../sync/tabWrites';
import { TabSummaryRow } from '../tabs/TabSummaryRow';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { RequestErrorText } from '../ui/ErrorText';
import { Row } from '../ui/Row';
import { SheetContent } from '../ui/SheetContent';
import { Text } from '../ui/Text';
import { LineSelectionRow } from './LineSelectionRow';

interface OccupiedTableSheetProps {
  tab: Tab;
  targetTable: Table;
  targetTab: Tab;
  onClose(): void;
}

/** Merges `tab` into `targetTab`, or moves selected lines to it. */
export function OccupiedTableSheet({
  tab,
  targetTable,
  targetTab,
  onClose,
}: OccupiedTableSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [isMerge, setIsMerge] = useState(true);
  const [selections, setSelections] = useState<LineSelection[]>([]);
  const sentLines = listSentLines(tab.lines);
  const totals = calculateTransferTotals(tab, targetTab, isMerge ? sentLines : selections);
  const isSelectionMissing = !isMerge && selections.length === 0;
  const textValues = {
    source: tab.tableLabel,
    target: targetTable.label,
    count: sumQuantities(selections),
  };
  const { isSubmitting, error, submitWrite } = useTabWrite({
    tabId: tab.id,
    input: { tab, targetTable, lines: isMerge ? undefined : selections },
    sendWrite: transferTab,
    successMessage: t(isMerge ? 'transfers.merge.done' : 'transfers.lines.done', textValues),
    onFinish: onClose,
  });

  function getConfirmLabel(): string {
    if (isSelectionMissing) return t('transfers.lines.prompt', textValues);
    if (!isMerge) return t('transfers.lines.confirm', textValues);
    return joinDetails([t('transfers.merge.confirm', textValues), formatMoney(totals.targetCents)]);
  }

  function renderLine(line: Line): ReactElement {
    return (
      <LineSelectionRow
        key={line.id}
        line={line}
        selectedQty={getSelectedQty(selections, line.id)}
        onChange={(qty) => setSelections((current) => setSelectedQty(current, line.id, qty))}
      />
    );
  }

  const footer = (
    <>
      <Row isSpread isWrapping aria-live="polite">
        <TotalAfterTransfer tableLabel={tab.tableLabel} totalCents={totals.sourceCents} />
        <TotalAfterTransfer tableLabel={targetTable.label} totalCents={totals.targetCents} />
      </Row>
      <RequestErrorText error={error} />
      <Button
        label={getConfirmLabel()}
        isLoading={isSubmitting}
        unavailableReason={isSelectionMissing && t('transfers.lines.required')}
        onPress={submitWrite}
      />
    </>
  );
  return (
    <SheetContent
      title={t('transfers.occupied', { table: targetTable.label })}
      subtitle={joinDetails([
        t('common.guestCount', { count: targetTab.guests }),
        formatMoney(targetTab.totals.totalCents),
      ])}
      footer={footer}
    >
      {sentLines.length > 0 && (
        <Row isWrapping role="radiogroup">
          <Chip
            label={t('transfers.merge.option')}
            isSelected={isMerge}
            onPress={() => setIsMerge(true)}
          />
          <Chip
            label={t('transfers.lines.option')}
            isSelected={!isMerge}
            onPress={() => setIsMerge(false)}
          />
        </Row>
      )}
      {isMerge ? (
        <ListCard>
          <TabSummaryRow tab={tab} />
          <TabSummaryRow tab={targetTab} />
        </ListCard>
      ) : (
        <ListCard>{sentLines.map(renderLine)}</ListCard>
      )}
    </SheetContent>
  );
}

function TotalAfterTransfer({
  tableLabel,
  totalCents,
}: {
  tableLabel: string;
  totalCents: number | null;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Text preset="caption" color="textMuted" isTabular>
      {totalCents === null
        ? t('transfers.freeAfter', { table: tableLabel })
        : t('transfers.totalAfter', { table: tableLabel, total: formatMoney(totalCents) })}
    </Text>
  );
}
