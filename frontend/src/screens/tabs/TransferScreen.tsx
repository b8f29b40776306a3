import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tab, Table } from '../../api/types';
import { AppScreen } from '../../components/shell/AppScreen';
import { MapLegend } from '../../components/tables/MapLegend';
import { TableMap } from '../../components/tables/TableMap';
import { ZoneChips } from '../../components/tables/ZoneChips';
import { TabScreenLoader } from '../../components/tabs/TabScreenLoader';
import { MoveTabSheet } from '../../components/transfers/MoveTabSheet';
import { OccupiedTableSheet } from '../../components/transfers/OccupiedTableSheet';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { findTable } from '../../domain/floor';
import { useIsOnline } from '../../hooks/connection';
import { useFloor } from '../../hooks/floor';
import { useSelectedZone } from '../../hooks/zones';
import type { MemberScreenProps } from '../../navigation/routes';
import { showToast } from '../../stores/toastStore';
import type { Transfer } from '../../sync/tabWrites';

export function TransferScreen({ route }: MemberScreenProps<'Transfer'>): ReactElement {
  return (
    <TabScreenLoader tabId={route.params.tabId}>
      {({ tab }) => <TargetPicker tab={tab} />}
    </TabScreenLoader>
  );
}

function TargetPicker({ tab }: { tab: Tab }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sourceZoneId = useFloor((floor) => findTable(floor, tab.tableId)?.zoneId);
  const [zoneId, selectZone] = useSelectedZone(sourceZoneId);
  // Both tables as they were at the tap, so that a move cannot become a merge before confirmation.
  const [transfer, setTransfer] = useState<Transfer | null>(null);
  const closeSheet = (): void => setTransfer(null);

  const selectTarget = useCallback(
    (targetTable: Table) => {
      if (isOnline) setTransfer({ tab, targetTable });
      else showToast(t('transfers.offline'), 'info');
    },
    [isOnline, t, tab],
  );

  function renderSheet(): ReactElement | null {
    if (!transfer) return null;
    const { id, tab: targetTab } = transfer.targetTable;
    if (!targetTab) return <MoveTabSheet key={id} {...transfer} onClose={closeSheet} />;
    return <OccupiedTableSheet key={id} {...transfer} targetTab={targetTab} onClose={closeSheet} />;
  }

  return (
    <AppScreen
      title={t('transfers.title', { table: tab.tableLabel })}
      subtitle={t('transfers.hint')}
    >
      <ZoneChips selectedZoneId={zoneId} onSelect={selectZone} />
      <TableMap
        key={zoneId}
        zoneId={zoneId}
        sourceTableId={tab.tableId}
        targetTableId={transfer?.targetTable.id}
        onPressTable={selectTarget}
      />
      <MapLegend zoneId={zoneId} />
      <BottomSheet onClose={closeSheet}>{renderSheet()}</BottomSheet>
    </AppScreen>
  );
}
