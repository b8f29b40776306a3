import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import type { Line, Tab } from '../../api/types';
import { CheckStatusCard } from '../../components/checks/CheckStatusCard';
import { AppScreen } from '../../components/shell/AppScreen';
import { DraftCard } from '../../components/tabs/DraftCard';
import { NewTabContent } from '../../components/tabs/NewTabContent';
import { RoundList } from '../../components/tabs/RoundList';
import { TabDetailSheet } from '../../components/tabs/TabDetailSheet';
import { TabFooter } from '../../components/tabs/TabFooter';
import { TabScreenLoader, type TabScreenData } from '../../components/tabs/TabScreenLoader';
import { TabPrintFailureBanner } from '../../components/tickets/TabPrintFailureBanner';
import { TransferLog } from '../../components/transfers/TransferLog';
import { IconButton } from '../../components/ui/IconButton';
import { NoticeBar } from '../../components/ui/NoticeBar';
import type { DraftLine } from '../../domain/drafts';
import { joinDetails } from '../../domain/formatters';
import type { TabRow } from '../../domain/tabRows';
import { useElapsedMinutes } from '../../hooks/clock';
import { useDraftActions } from '../../hooks/drafts';
import { useFloor } from '../../hooks/floor';
import { useTabSheets } from '../../hooks/tabSheets';
import type { MemberScreenProps } from '../../navigation/routes';
import { useHasLargeText } from '../../styles/fontScale';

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
  const draftActions = useDraftActions(tab.id);
  const subtitle = useTabSubtitle(tab);
  const sheets = useTabSheets(tab, menu);
  const { openSheet, closeSheet } = sheets;
  const editParty = (): void => openSheet({ kind: 'party' });
  const editDraftLine = useCallback(
    (line: DraftLine) => openSheet({ kind: 'draftLine', line }),
    [openSheet],
  );
  const openSentLine = useCallback(
    (line: Line) => openSheet({ kind: 'sentLine', line }),
    [openSheet],
  );

  const animated = !useReducedMotion();
  const list = useRef<FlashListRef<TabRow>>(null);
  const scrollToDraft = useCallback(
    () => list.current?.scrollToOffset({ offset: 0, animated }),
    [animated],
  );
  useFocusEffect(scrollToDraft);

  const repeatLines = useCallback(
    (lines: Line[]) => {
      closeSheet();
      draftActions.repeatLines(lines, menu);
      scrollToDraft();
    },
    [closeSheet, draftActions, menu, scrollToDraft],
  );

  return (
    <AppScreen
      title={joinDetails([tab.tableLabel, tab.customerName])}
      subtitle={subtitle}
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
          onSend={() => sheets.requestSend()}
          onRequestOperation={sheets.requestOperation}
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
        <NewTabContent
          tabId={tab.id}
          menu={menu}
          header={<TransferLog tab={tab} />}
          onEditLine={editDraftLine}
        />
      ) : (
        <RoundList
          ref={list}
          tab={tab}
          header={
            <>
              <TabPrintFailureBanner tab={tab} />
              <CheckStatusCard tab={tab} />
              <TransferLog tab={tab} />
              <DraftCard tabId={tab.id} menu={menu} onEditLine={editDraftLine} />
            </>
          }
          onPressLine={openSentLine}
          onRepeat={repeatLines}
        />
      )}
      <TabDetailSheet tab={tab} menu={menu} sheets={sheets} onRepeat={repeatLines} />
    </AppScreen>
  );
}

/** The call pill and enlarged text each shorten the subtitle, so that it fits on one line. */
function useTabSubtitle(tab: Tab): string {
  const { t } = useTranslation();
  const minutes = useElapsedMinutes(tab.openedAt);
  const hasCallPill = useFloor(({ tables }) => tables.some((table) => table.openCall));
  const hasLargeText = useHasLargeText();
  const guestCount = t('common.guestCount', { count: tab.guests });
  const elapsedTime = t('common.minutesShort', { minutes });
  if (hasCallPill || hasLargeText) return joinDetails([guestCount, elapsedTime]);
  if (minutes === 0) return joinDetails([guestCount, t('orders.justOpened')]);
  return joinDetails([guestCount, elapsedTime, t('orders.openedBy', { name: tab.openedByName })]);
}
