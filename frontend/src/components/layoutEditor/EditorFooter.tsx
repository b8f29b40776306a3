import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Table } from '../../api/types';
import { MAX_TABLE_COUNT } from '../../domain/limits';
import { useIsOnline } from '../../hooks/connection';
import { useFloor, useZoneTables } from '../../hooks/floor';
import { size } from '../../styles/theme';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { AddTableButton } from './AddTableButton';
import type { EditorSheet } from './EditorSheetContent';
import { TableActions } from './TableActions';

interface EditorFooterProps {
  zoneId: string | undefined;
  selectedTable: Table | undefined;
  onTableAdded(tableId: string | undefined): void;
  onOpenSheet(sheet: EditorSheet): void;
}

export function EditorFooter({
  zoneId,
  selectedTable,
  onTableAdded,
  onOpenSheet,
}: EditorFooterProps): ReactElement {
  const { t } = useTranslation();
  const offlineReason = !useIsOnline() && t('common.needsConnection');
  const isAtLimit = useFloor(({ tables }) => tables.length >= MAX_TABLE_COUNT);
  const hasTables = useZoneTables(zoneId).length > 0;
  const addUnavailableReason = offlineReason || (isAtLimit && t('errors.limit_exceeded'));
  return (
    <>
      {selectedTable && (
        <TableActions
          key={selectedTable.id}
          table={selectedTable}
          unavailableReason={offlineReason}
          onOpenSheet={onOpenSheet}
        />
      )}
      {!selectedTable && hasTables && (
        <View style={styles.hint}>
          <Text preset="caption" color="textMuted" isCentered>
            {t('tables.editor.hint')}
          </Text>
        </View>
      )}
      <Row>
        <Button
          label={t('tables.editor.addSeveral')}
          accessibilityLabel={t('tables.batch.title')}
          variant="secondary"
          unavailableReason={addUnavailableReason}
          onPress={() => onOpenSheet({ kind: 'addTables' })}
        />
        <AddTableButton
          zoneId={zoneId}
          isExpanded
          unavailableReason={addUnavailableReason}
          onAdded={onTableAdded}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // As high as TableActions, so that a selection does not resize the canvas.
  hint: { minHeight: size.buttonHeight, justifyContent: 'center' },
});
