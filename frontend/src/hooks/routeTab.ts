import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { Tab } from '../api/types';
import { i18n } from '../i18n';
import { showToast } from '../stores/toastStore';
import { fetchFinalTab } from '../sync/draftForwarding';
import { useOpenTab } from './floor';
import { useMemberServices } from './services';
import { useHasPendingTabWrite } from './tabWrites';

/**
 * Returns the open tab that a screen is about. If the tab is moved, merged, closed or rejected, it
 * shows a toast, redirects if needed, and returns the last known tab until the screen unmounts.
 */
export function useRouteTab(tabId: string): Tab | undefined {
  const openTab = useOpenTab(tabId);
  const [lastKnownTab, setLastKnownTab] = useState(openTab);
  if (openTab && openTab !== lastKnownTab) setLastKnownTab(openTab);

  // This phone's own transfer or close reports its outcome itself, and its event precedes its response.
  const hasPendingWrite = useHasPendingTabWrite(tabId);
  const isWatching = useIsFocused() && !hasPendingWrite;
  useMoveNotice(openTab, isWatching);
  useMissingTabRedirect(tabId, isWatching && !openTab);
  return lastKnownTab;
}

function useMoveNotice(tab: Tab | undefined, isWatching: boolean): void {
  const previousTab = useRef(tab);
  useEffect(() => {
    const hasMoved =
      tab && previousTab.current?.id === tab.id && previousTab.current.tableId !== tab.tableId;
    if (hasMoved && isWatching)
      showToast(i18n.t('sync.tabMoved', { table: tab.tableLabel }), 'info');
    previousTab.current = tab ?? previousTab.current;
  }, [isWatching, tab]);
}

function useMissingTabRedirect(tabId: string, isMissing: boolean): void {
  const navigation = useNavigation();
  const services = useMemberServices();
  const {
    data: finalTab,
    isError,
    isFetching,
  } = useQuery({
    queryKey: ['finalTab', tabId],
    queryFn: () => fetchFinalTab(services, tabId),
    enabled: isMissing,
  });

  useEffect(() => {
    if (!isMissing || isFetching) return;
    if (isError || !finalTab) {
      showToast(i18n.t('errors.table_changed'), 'error');
      navigation.dispatch(StackActions.popToTop());
    } else if (finalTab.status === 'closed') {
      showToast(i18n.t('sync.tabClosed', { table: finalTab.tableLabel }), 'info');
      navigation.dispatch(StackActions.popToTop());
    } else if (finalTab.id !== tabId) {
      showToast(i18n.t('sync.tabMerged', { table: finalTab.tableLabel }), 'info');
      navigation.dispatch(StackActions.popTo('TabDetail', { tabId: finalTab.id }));
    }
    // Otherwise the tab has moved, and the event of its new table is about to arrive.
  }, [finalTab, isError, isFetching, isMissing, navigation, tabId]);
}
