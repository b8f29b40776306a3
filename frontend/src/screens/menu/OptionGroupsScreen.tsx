import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Menu, OptionGroup } from '../../api/types';
import { MenuScreenLoader } from '../../components/menu/MenuScreenLoader';
import { AppScreen } from '../../components/shell/AppScreen';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { joinDetails, joinLabelParts } from '../../domain/formatters';
import { countItemsWithGroup } from '../../domain/menu';
import type { MemberScreenProps } from '../../navigation/routes';

export function OptionGroupsScreen({
  navigation,
}: MemberScreenProps<'OptionGroups'>): ReactElement {
  const { t } = useTranslation();
  const openEditor = (groupId?: string): void =>
    navigation.navigate('OptionGroupEditor', { groupId });

  function renderGroup(menu: Menu, group: OptionGroup): ReactElement {
    const choiceNames = group.choices.map((choice) => choice.name).join(', ');
    const details = joinDetails([
      group.isRequired && t('menu.group.required'),
      t('menu.group.usage', { count: countItemsWithGroup(menu, group.id) }),
    ]);
    return (
      <ListRow
        key={group.id}
        icon={group.allowsMultiple ? 'checkbox-outline' : 'radio-button-on'}
        title={group.name}
        subtitle={`${choiceNames}\n${details}`}
        accessibilityLabel={joinLabelParts([group.name, choiceNames, details])}
        onPress={() => openEditor(group.id)}
      />
    );
  }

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
          <ListCard>{menu.optionGroups.map((group) => renderGroup(menu, group))}</ListCard>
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
