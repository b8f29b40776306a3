import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EditorCanvas } from '../../components/layoutEditor/EditorCanvas';
import { EditorFooter } from '../../components/layoutEditor/EditorFooter';
import {
  EditorSheetContent,
  type EditorSheet,
} from '../../components/layoutEditor/EditorSheetContent';
import { AppScreen } from '../../components/shell/AppScreen';
import { EmptyZone } from '../../components/tables/EmptyZone';
import { ZoneChips } from '../../components/tables/ZoneChips';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { QueryContent } from '../../components/ui/QueryContent';
import { Fill } from '../../components/ui/Row';
import { useIsOfflineNoticeDue } from '../../hooks/connection';
import { useFloorQuery, useZoneTables } from '../../hooks/floor';
import { useSelectedZone } from '../../hooks/zones';
import type { MemberScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/theme';

export function EditLayoutScreen({
  navigation,
  route: { params },
}: MemberScreenProps<'EditLayout'>): ReactElement {
  const { t } = useTranslation();
  const floorQuery = useFloorQuery();
  const isOffline = useIsOfflineNoticeDue();
  const [zoneId, selectZone] = useSelectedZone(params?.zoneId);
  const tables = useZoneTables(zoneId);
  const [selectedTableId, setSelectedTableId] = useState(params?.addedTableId);
  const [addedTableId, setAddedTableId] = useState(params?.addedTableId);
  const [sheet, setSheet] = useState<EditorSheet | null>(
    params?.isAddingSeveral ? { kind: 'addTables' } : null,
  );
  const selectedTable = tables.find((table) => table.id === selectedTableId);

  function showResult(resultZoneId: string | undefined, tableId?: string): void {
    setSheet(null);
    selectZone(resultZoneId);
    setSelectedTableId(tableId);
    setAddedTableId(tableId);
  }

  function renderZone(): ReactElement {
    return (
      <Fill style={styles.zone}>
        <ZoneChips
          selectedZoneId={zoneId}
          onSelect={selectZone}
          onEditSelected={(zone) => setSheet({ kind: 'saveZone', zone })}
          action={
            <IconButton
              icon="add"
              variant="neutral"
              accessibilityLabel={t('tables.zone.add')}
              onPress={() => setSheet({ kind: 'saveZone' })}
            />
          }
        />
        {tables.length === 0 ? (
          <EmptyZone message={t('tables.empty.managerMessage')} />
        ) : (
          <EditorCanvas
            key={zoneId}
            tables={tables}
            selectedTableId={selectedTableId}
            revealedTableId={addedTableId}
            onSelect={setSelectedTableId}
          />
        )}
      </Fill>
    );
  }

  return (
    <AppScreen
      title={t('tables.editor.title')}
      subtitle={t(isOffline ? 'tables.editor.offline' : 'tables.editor.subtitle')}
      actions={
        <Button
          label={t('common.done')}
          variant="accent"
          shape="compact"
          onPress={navigation.goBack}
        />
      }
      footer={
        floorQuery.data && (
          <EditorFooter
            zoneId={zoneId}
            selectedTable={selectedTable}
            onTableAdded={(tableId) => showResult(zoneId, tableId)}
            onOpenSheet={setSheet}
          />
        )
      }
      hasOwnOfflineNotice
      hasOwnBackAction
    >
      <QueryContent query={floorQuery} skeletonColumnCount={3}>
        {renderZone}
      </QueryContent>
      <BottomSheet onClose={() => setSheet(null)}>
        {sheet && (
          <EditorSheetContent
            sheet={sheet}
            zoneId={zoneId}
            onChangeSheet={setSheet}
            onShowResult={showResult}
          />
        )}
      </BottomSheet>
    </AppScreen>
  );
}

const styles = StyleSheet.create({ zone: { paddingBottom: spacing.md } });
