import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { playHaptic } from '../../adapters/haptics';
import type { Table } from '../../api/types';
import { AppScreen } from '../../components/shell/AppScreen';
import { EmptyMap } from '../../components/tables/EmptyMap';
import { MapBanners } from '../../components/tables/MapBanners';
import { MapLegend } from '../../components/tables/MapLegend';
import { OpenTableSheet } from '../../components/tables/OpenTableSheet';
import { TableList } from '../../components/tables/TableList';
import { TableMap } from '../../components/tables/TableMap';
import { ZoneChips } from '../../components/tables/ZoneChips';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { IconButton } from '../../components/ui/IconButton';
import { QueryContent } from '../../components/ui/QueryContent';
import { Fill } from '../../components/ui/Row';
import { findTable, summarizeFloor } from '../../domain/floor';
import { joinDetails } from '../../domain/formatters';
import { useIsOfflineNoticeDue } from '../../hooks/connection';
import { useDeviceSetting } from '../../hooks/deviceSettings';
import { useFloor, useFloorQuery } from '../../hooks/floor';
import { useIsManager, useMemberServices, useMembership } from '../../hooks/services';
import { useSelectedZone } from '../../hooks/zones';
import { showToast } from '../../stores/toastStore';
import { openTab, type Party } from '../../sync/orderActions';

export function TableMapScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useMemberServices();
  const { restaurant } = useMembership();
  const isManager = useIsManager();
  const floorQuery = useFloorQuery();
  const { tableCount, openTableCount, guestCount } = useFloor(summarizeFloor);
  const [tableView, setTableView] = useDeviceSetting('tableView');
  const [zoneId, selectZone] = useSelectedZone();
  const [tableToOpen, setTableToOpen] = useState<Table | null>(null);
  const [bannerOverlapHeight, setBannerOverlapHeight] = useState(0);
  const hasTables = tableCount > 0;
  const isMap = tableView === 'map';
  const isOffline = useIsOfflineNoticeDue();

  const selectTable = useCallback(
    (table: Table) => {
      if (table.tab) navigation.navigate('TabDetail', { tabId: table.tab.id });
      else setTableToOpen(table);
    },
    [navigation],
  );

  function openTable(tableId: string, party: Party): void {
    setTableToOpen(null);
    // Another phone may have opened or deleted the table while the sheet was showing.
    const table = findTable(services.floorStore.getState(), tableId);
    if (table?.status !== 'free') {
      showToast(t('errors.table_changed'), 'error');
      return;
    }
    playHaptic('tap');
    navigation.navigate('TabDetail', { tabId: openTab(services, table, party) });
  }

  function renderTables(): ReactElement {
    if (!hasTables) return <EmptyMap />;
    if (!isMap) return <TableList bottomInset={bannerOverlapHeight} onPressTable={selectTable} />;
    return (
      <>
        <ZoneChips selectedZoneId={zoneId} onSelect={selectZone} />
        <TableMap
          key={zoneId}
          zoneId={zoneId}
          bottomInset={bannerOverlapHeight}
          onPressTable={selectTable}
        />
      </>
    );
  }

  const occupancy = joinDetails([
    t('tables.occupancy', { openTableCount, count: tableCount }),
    // A more urgent banner can cover the offline one.
    isOffline ? t('sync.offlineShort') : t('common.guestCount', { count: guestCount }),
  ]);
  const emptySubtitle = floorQuery.data && isManager ? t('tables.empty.subtitle') : undefined;
  const actions = hasTables && (
    <>
      <IconButton
        icon={isMap ? 'list' : 'grid-outline'}
        accessibilityLabel={t(isMap ? 'tables.showList' : 'tables.showMap')}
        onPress={() => setTableView(isMap ? 'list' : 'map')}
      />
      {isManager && (
        <IconButton
          icon="pencil"
          accessibilityLabel={t('tables.editor.title')}
          onPress={() => navigation.navigate('EditLayout', { zoneId })}
        />
      )}
    </>
  );

  return (
    <AppScreen
      title={restaurant.name}
      subtitle={hasTables ? occupancy : emptySubtitle}
      actions={actions}
      hasOwnCallControl
      hasOwnOfflineNotice
    >
      <Fill>
        <QueryContent query={floorQuery} skeletonColumnCount={3}>
          {renderTables}
        </QueryContent>
      </Fill>
      {hasTables && <MapLegend zoneId={isMap ? zoneId : undefined} />}
      <MapBanners onOverlapChange={setBannerOverlapHeight} />
      <BottomSheet onClose={() => setTableToOpen(null)}>
        {tableToOpen && (
          <OpenTableSheet
            key={tableToOpen.id}
            table={tableToOpen}
            onOpen={(party) => openTable(tableToOpen.id, party)}
          />
        )}
      </BottomSheet>
    </AppScreen>
  );
}
