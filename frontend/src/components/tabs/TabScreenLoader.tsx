import type { ReactElement } from 'react';
import type { Menu, Tab } from '../../api/types';
import { useMenuQuery } from '../../hooks/menu';
import { useRouteTab } from '../../hooks/routeTab';
import { AppScreen } from '../shell/AppScreen';
import { QueryContent } from '../ui/QueryContent';
import { Skeleton } from '../ui/Skeleton';

export interface TabScreenData {
  tab: Tab;
  menu: Menu;
}

interface TabScreenLoaderProps {
  tabId: string;
  children(data: TabScreenData): ReactElement;
}

/** Renders a screen about an open tab once the tab and the menu have loaded. */
export function TabScreenLoader({ tabId, children }: TabScreenLoaderProps): ReactElement {
  const tab = useRouteTab(tabId);
  const menuQuery = useMenuQuery();
  if (tab && menuQuery.data) return children({ tab, menu: menuQuery.data });
  return (
    <AppScreen title={tab?.tableLabel ?? ''}>
      <QueryContent query={menuQuery}>{() => <Skeleton />}</QueryContent>
    </AppScreen>
  );
}
