import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Menu } from '../../api/types';
import { useMenuQuery } from '../../hooks/menu';
import { AppScreen } from '../shell/AppScreen';
import { QueryContent } from '../ui/QueryContent';

interface MenuScreenLoaderProps {
  /** Renders the screen once the menu has loaded. */
  children(menu: Menu): ReactElement;
}

export function MenuScreenLoader({ children }: MenuScreenLoaderProps): ReactElement {
  const { t } = useTranslation();
  const menuQuery = useMenuQuery();
  if (menuQuery.data) return children(menuQuery.data);
  return (
    <AppScreen title={t('menu.title')}>
      <QueryContent query={menuQuery}>{() => null}</QueryContent>
    </AppScreen>
  );
}
