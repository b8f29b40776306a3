import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Menu, MenuItem } from '../../api/types';
import { joinDetails } from '../../domain/formatters';
import { listOptionGroups } from '../../domain/menu';
import { useFormatters } from '../../hooks/formatters';
import { useUpdateItem } from '../../hooks/menuEditing';
import { showErrorToast } from '../../stores/toastStore';
import { ListRow } from '../ui/ListRow';
import { Switch } from '../ui/Switch';

export function EditableItemRow({ menu, item }: { menu: Menu; item: MenuItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const updateItem = useUpdateItem();
  // FlashList recycles this component, so the pending update may be another item's.
  const isUpdating = updateItem.isPending && updateItem.variables.id === item.id;
  const isActive = isUpdating ? Boolean(updateItem.variables.active) : item.active;
  const groupNames = listOptionGroups(menu, item).map((group) => group.name);

  return (
    <ListRow
      title={item.name}
      titleColor={isActive ? 'text' : 'textMuted'}
      subtitle={joinDetails([
        formatMoney(item.priceCents),
        !isActive && t('menu.status.hidden'),
        item.soldOut && t('menu.status.soldOut'),
        !item.printToKitchen && t('menu.status.notPrinted'),
        groupNames.join(', '),
      ])}
      control={
        <Switch
          key={item.id}
          accessibilityLabel={t('menu.item.showNamed', { name: item.name })}
          isOn={isActive}
          onChange={(active) =>
            updateItem.mutateAsync({ id: item.id, active }).catch(showErrorToast)
          }
        />
      }
      onPress={() => navigation.navigate('MenuItemEditor', { itemId: item.id })}
    />
  );
}
