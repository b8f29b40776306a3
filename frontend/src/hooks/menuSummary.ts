import { useTranslation } from 'react-i18next';
import { listMenuItems } from '../domain/menu';
import { useMenuQuery } from './menu';

/** Returns a line such as "48 items in 6 categories", or undefined until the menu has loaded. */
export function useMenuSummary(): string | undefined {
  const { t } = useTranslation();
  const { data: menu } = useMenuQuery();
  if (!menu) return undefined;
  const itemCount = listMenuItems(menu).length;
  if (itemCount === 0) return t('menu.noItems');
  return t('menu.summary', {
    items: t('common.itemCount', { count: itemCount }),
    count: menu.categories.length,
  });
}
