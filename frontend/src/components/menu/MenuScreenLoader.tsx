import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Menu } from '../../api/types';
import { useMenuQuery } from '../../hooks/menu';
import { useIsManager } from '../../hooks/services';
import { AppScreen } from '../shell/AppScreen';
import { EmptyState } from '../ui/EmptyState';
import { QueryContent } from '../ui/QueryContent';

interface MenuScreenLoaderProps {
  /** Renders the screen for a manager, once the menu has loaded. */
  children(menu: Menu): ReactElement;
}

export function MenuScreenLoader({ children }: MenuScreenLoaderProps): ReactElement {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const menuQuery = useMenuQuery();
  if (isManager && menuQuery.data) return children(menuQuery.data);
  return (
    <AppScreen title={t('menu.title')}>
      {isManager ? (
        <QueryContent query={menuQuery}>{() => null}</QueryContent>
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title={t('menu.forbiddenTitle')}
          message={t('menu.forbiddenMessage')}
        />
      )}
    </AppScreen>
  );
}
