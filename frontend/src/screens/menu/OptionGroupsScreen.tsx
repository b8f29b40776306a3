import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Menu } from '../../api/types';
import { MenuScreenLoader } from '../../components/menu/MenuScreenLoader';
import { AppScreen } from '../../components/shell/AppScreen';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { joinDetails } from '../../domain/formatters';
import { countItemsWithGroup } from '../../domain/menu';
import type { MemberScreenProps } from '../../navigation/routes';

export function OptionGroupsScreen({
  navigation,
}: MemberScreenProps<'OptionGroups'>): ReactElement {
  const { t } = useTranslation();
  const openEditor = (groupId?: string): void =>
    navigation.navigate('OptionGroupEditor', { groupId });

  function renderGroups(menu: Menu): ReactElement {
    const hasGroups = menu.optionGroups.length > 0;
    return (
      <AppScreen
        title={t('menu.group.listTitle')}
        subtitle={t('menu.group.listSubtitle')}
        footer={<Button label={t('menu.group.new')} icon="add" onPress={() => openEditor()} />}
        isScrollable={hasGroups}
      >
        {hasGroups ? (
          <ListCard>
            {menu.optionGroups.map(({ id, name, isRequired, allowsMultiple, choices }) => (
              <ListRow
                key={id}
                icon={allowsMultiple ? 'checkbox-outline' : 'radio-button-on'}
                title={name}
                subtitle={joinDetails([
                  isRequired && t('menu.group.required'),
                  choices.map((choice) => choice.name).join(', '),
                ])}
                trailing={
                  <Badge label={t('common.itemCount', { count: countItemsWithGroup(menu, id) })} />
                }
                onPress={() => openEditor(id)}
              />
            ))}
          </ListCard>
        ) : (
          <EmptyState
            icon="options-outline"
            title={t('menu.group.emptyTitle')}
            message={t('menu.group.emptyMessage')}
          />
        )}
      </AppScreen>
    );
  }

  return <MenuScreenLoader>{renderGroups}</MenuScreenLoader>;
}
