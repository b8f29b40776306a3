import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  countChangedRows,
  groupImportRows,
  type ImportAction,
  type ImportRow,
} from '../../domain/menuImport';
import { spacing } from '../../styles/theme';
import { CardSegment } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { NoticeBar } from '../ui/NoticeBar';
import { Row } from '../ui/Row';
import { ImportPreviewRow } from './ImportPreviewRow';
import { LIST_CONTENT_STYLE } from './listStyle';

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
          <Row isWrapping style={styles.filters}>
            {groups.map(({ action, rows: groupRows }) => (
              <Chip
                key={action}
                role="checkbox"
                label={t(`menu.import.count.${action}`, { count: groupRows.length })}
                isSelected={action === filter}
                onPress={() => setFilter(action === filter ? null : action)}
              />
            ))}
          </Row>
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

const styles = StyleSheet.create({ filters: { paddingBottom: spacing.md } });
