import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Menu } from '../../api/types';
import { useExportMenu } from '../../hooks/menuFiles';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SheetContent } from '../ui/SheetContent';
import { Spinner } from '../ui/Spinner';

interface MenuActionsSheetProps {
  menu: Menu;
  onClose(): void;
}

export function MenuActionsSheet({ menu, onClose }: MenuActionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exportMenu = useExportMenu();

  function openOptionGroups(): void {
    onClose();
    navigation.navigate('OptionGroups');
  }

  function openCategoryOrder(): void {
    onClose();
    navigation.navigate('MenuOrder', {});
  }

  // The sheet closes afterwards, because iOS cannot present the share sheet during a dismissal.
  function shareMenu(): void {
    if (!exportMenu.isPending) exportMenu.mutate(undefined, { onSuccess: onClose });
  }

  return (
    <SheetContent title={t('menu.actions')}>
      <ListCard>
        <ListRow
          icon="options-outline"
          title={t('menu.group.listTitle')}
          subtitle={t('menu.group.examples')}
          onPress={openOptionGroups}
        />
        {menu.categories.length > 1 && (
          <ListRow
            icon="swap-vertical"
            title={t('menu.order.categories')}
            subtitle={t('menu.order.categoriesHint')}
            onPress={openCategoryOrder}
          />
        )}
        <ListRow
          icon="share-outline"
          title={t('menu.export.title')}
          subtitle={t('menu.export.hint')}
          trailing={exportMenu.isPending && <Spinner />}
          onPress={shareMenu}
        />
      </ListCard>
    </SheetContent>
  );
}
