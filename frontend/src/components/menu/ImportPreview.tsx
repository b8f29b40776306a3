import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  countChangedRows,
  groupImportRows,
  type ImportAction,
  type ImportRow,
} from '../../domain/menuImport';
import { CardSegment } from '../ui/Card';
import { NoticeBar } from '../ui/NoticeBar';
import { LIST_CONTENT_STYLE } from '../ui/listStyle';
import { ImportFilters } from './ImportFilters';
import { ImportPreviewRow } from './ImportPreviewRow';

export function ImportPreview({ rows }: { rows: ImportRow[] }): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ImportAction | null>(null);
  const groups = useMemo(() => groupImportRows(rows), [rows]);
  const visibleRows = groups
    .filter(({ action }) => filter === null || action === filter)
    .flatMap((group) => group.rows);

  return (
    <>
      {countChangedRows(rows) === 0 && (
        <NoticeBar
          icon="information-circle-outline"
          tone="primary"
          message={t('menu.import.noChanges')}
        />
      )}
      <FlashList
        data={visibleRows}
        ListHeaderComponent={
          <ImportFilters groups={groups} selectedAction={filter} onChange={setFilter} />
        }
        renderItem={({ item: row, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === visibleRows.length - 1}>
            <ImportPreviewRow row={row} />
          </CardSegment>
        )}
        keyExtractor={(row) => `${row.sheetName}.${row.rowNumber}`}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </>
  );
}
