import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Line } from '../../api/types';
import { ItemSheet } from '../../components/orders/ItemSheet';
import { AppScreen } from '../../components/shell/AppScreen';
import { CancelLineSheet } from '../../components/tabs/CancelLineSheet';
import { DraftCard } from '../../components/tabs/DraftCard';
import { NewTabContent } from '../../components/tabs/NewTabContent';
import { PartySheet } from '../../components/tabs/PartySheet';
import { RoundList } from '../../components/tabs/RoundList';
import { TabFooter } from '../../components/tabs/TabFooter';
import { TabScreenLoader, type TabScreenData } from '../../components/tabs/TabScreenLoader';
import { UnavailableLinesSheet } from '../../components/tabs/UnavailableLinesSheet';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { IconButton } from '../../components/ui/IconButton';
import { NoticeBar } from '../../components/ui/NoticeBar';
import type { DraftLine } from '../../domain/drafts';
import { joinDetails } from '../../domain/formatters';
import type { TabRow } from '../../domain/tabRows';
import { useElapsedMinutes } from '../../hooks/clock';
import { useDraftActions } from '../../hooks/drafts';
import { useTabActions } from '../../hooks/tabActions';
import type { MemberScreenProps } from '../../navigation/routes';

type Sheet =
  | { kind: 'draftLine'; line: DraftLine }
  | { kind: 'sentLine'; line: Line }
  | { kind: 'party' }
  | { kind: 'unavailableLines' };

export function TabDetailScreen({ route }: MemberScreenProps<'TabDetail'>): ReactElement {
  return (
    <TabScreenLoader tabId={route.params.tabId}>
      {(data) => <TabDetail key={data.tab.id} {...data} />}
    </TabScreenLoader>
  );
}

function TabDetail({ tab, menu }: TabScreenData): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tabActions = useTabActions(tab, menu);
  const draftActions = useDraftActions(tab.id);
  const minutes = useElapsedMinutes(tab.openedAt);
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const editParty = (): void => setSheet({ kind: 'party' });
  const editDraftLine = useCallback((line: DraftLine) => setSheet({ kind: 'draftLine', line }), []);

  const list = useRef<FlashListRef<TabRow>>(null);
  const scrollToDraft = useCallback(
    () => list.current?.scrollToOffset({ offset: 0, animated: true }),
    [],
  );
  useFocusEffect(scrollToDraft);

  function repeatLines(lines: Line[]): void {
    closeSheet();
    draftActions.repeatLines(lines, menu);
    scrollToDraft();
  }

  function sendRound(): void {
    closeSheet();
    tabActions.sendRound();
  }

  function requestSend(): void {
    if (tabActions.hasUnavailableLines()) setSheet({ kind: 'unavailableLines' });
    else sendRound();
  }

  function renderSheet(): ReactElement | undefined {
    switch (sheet?.kind) {
      case 'draftLine':
        return (
          <ItemSheet
            key={sheet.line.id}
            tab={tab}
            menu={menu}
            initialLine={sheet.line}
            onClose={closeSheet}
          />
        );
      case 'sentLine':
        return (
          <CancelLineSheet
            key={sheet.line.id}
            line={sheet.line}
            onCancelLine={(cancellation) => {
              closeSheet();
              tabActions.cancelSentLine(sheet.line, cancellation);
            }}
            onRepeat={() => repeatLines([sheet.line])}
            onClose={closeSheet}
          />
        );
      case 'party':
        return <PartySheet tab={tab} onClose={closeSheet} />;
      case 'unavailableLines':
        return (
          <UnavailableLinesSheet
            tabId={tab.id}
            menu={menu}
            onSend={sendRound}
            onClose={closeSheet}
          />
        );
    }
  }

  return (
    <AppScreen
      title={joinDetails([tab.tableLabel, tab.customerName])}
      subtitle={joinDetails([
        t('common.guestCount', { count: tab.guests }),
        minutes === 0 ? t('orders.justOpened') : t('common.minutesShort', { minutes }),
        minutes > 0 && t('orders.openedBy', { name: tab.openedByName }),
      ])}
      actions={
        <IconButton
          icon="people-outline"
          accessibilityLabel={t('orders.party.edit')}
          onPress={editParty}
        />
      }
      footer={
        <TabFooter
          tab={tab}
          menu={menu}
          onAddItems={() => navigation.navigate('MenuPicker', { tabId: tab.id })}
          onSend={requestSend}
        />
      }
    >
      {tab.allergyNote && (
        <NoticeBar
          tone="danger"
          icon="warning"
          message={t('orders.party.allergy', { note: tab.allergyNote })}
          onPress={editParty}
        />
      )}
      {tab.lines.length === 0 ? (
        <NewTabContent tabId={tab.id} menu={menu} onEditLine={editDraftLine} />
      ) : (
        <RoundList
          ref={list}
          tab={tab}
          header={<DraftCard tabId={tab.id} menu={menu} onEditLine={editDraftLine} />}
          onPressLine={(line) => setSheet({ kind: 'sentLine', line })}
          onRepeat={repeatLines}
        />
      )}
      <BottomSheet onClose={closeSheet}>{renderSheet()}</BottomSheet>
    </AppScreen>
  );
}
