import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomItemSheet } from '../../components/orders/CustomItemSheet';
import { ItemSheet } from '../../components/orders/ItemSheet';
import { MenuContent } from '../../components/orders/MenuContent';
import { MenuSearchField } from '../../components/orders/MenuSearchField';
import { OrderBar } from '../../components/orders/OrderBar';
import { SeatChips } from '../../components/orders/SeatChips';
import { AppScreen } from '../../components/shell/AppScreen';
import { TabScreenLoader, type TabScreenData } from '../../components/tabs/TabScreenLoader';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { SheetContent } from '../../components/ui/SheetContent';
import type { DraftLine } from '../../domain/drafts';
import { joinDetails } from '../../domain/formatters';
import { useIsOfflineNoticeDue } from '../../hooks/connection';
import { useTileActions } from '../../hooks/menuTiles';
import type { MemberScreenProps } from '../../navigation/routes';
import { createMenuSearchStore } from '../../stores/menuSearchStore';

type Sheet = { kind: 'item'; line: DraftLine } | { kind: 'customItem' } | { kind: 'seat' };

export function MenuPickerScreen({ route }: MemberScreenProps<'MenuPicker'>): ReactElement {
  return (
    <TabScreenLoader tabId={route.params.tabId}>
      {(data) => <MenuPicker {...data} />}
    </TabScreenLoader>
  );
}

// This component subscribes to neither the draft nor the query: adding an item renders only its tile
// and the bar, and typing renders only the search field and its results.
function MenuPicker({ tab, menu }: TabScreenData): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOfflineNoticeDue();
  const [searchStore] = useState(createMenuSearchStore);
  const [seat, setSeat] = useState<number | null>(null);
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const editLine = useCallback((line: DraftLine) => setSheet({ kind: 'item', line }), []);
  const addCustomItem = useCallback(() => setSheet({ kind: 'customItem' }), []);
  const tileActions = useTileActions(tab.id, menu, seat, editLine);

  function selectSeat(newSeat: number | null): void {
    setSeat(newSeat);
    closeSheet();
  }

  function renderSheet(): ReactElement | undefined {
    switch (sheet?.kind) {
      case 'item':
        return (
          <ItemSheet
            key={sheet.line.id}
            tab={tab}
            menu={menu}
            initialLine={sheet.line}
            onClose={closeSheet}
          />
        );
      case 'customItem':
        return (
          <CustomItemSheet
            tabId={tab.id}
            seat={seat}
            initialName={searchStore.getState().query ?? ''}
            onClose={closeSheet}
          />
        );
      case 'seat':
        return (
          <SheetContent title={t('orders.seat.question')} subtitle={t('orders.seat.hint')}>
            <SeatChips guests={tab.guests} selectedSeat={seat} onSelect={selectSeat} />
          </SheetContent>
        );
    }
  }

  const seatButton = (
    <Button
      label={seat === null ? t('orders.seat.any') : t('orders.seat.number', { seat })}
      icon="person-outline"
      variant={seat === null ? 'onHeader' : 'accent'}
      shape="compact"
      onPress={() => setSheet({ kind: 'seat' })}
    />
  );

  return (
    <AppScreen
      title={t('orders.picker.title', { table: tab.tableLabel })}
      subtitle={joinDetails([
        t('common.guestCount', { count: tab.guests }),
        isOffline
          ? t('sync.offlineShort')
          : t('orders.picker.round', { round: tab.rounds.length + 1 }),
      ])}
      actions={seatButton}
      headerContent={<MenuSearchField searchStore={searchStore} />}
      hasOwnOfflineNotice
      footer={
        <OrderBar tabId={tab.id} menu={menu} onEditLine={editLine} onReview={navigation.goBack} />
      }
    >
      <MenuContent
        tabId={tab.id}
        menu={menu}
        searchStore={searchStore}
        actions={tileActions}
        onAddCustomItem={addCustomItem}
      />
      <BottomSheet onClose={closeSheet}>{renderSheet()}</BottomSheet>
    </AppScreen>
  );
}
