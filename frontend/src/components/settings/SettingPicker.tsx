import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canFormatWith } from '../../domain/formatters';
import { searchSettingOptions, type SettingOption } from '../../domain/settingOptions';
import { useUpdateRestaurant } from '../../hooks/restaurants';
import { useMembership } from '../../hooks/services';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { AppScreen } from '../shell/AppScreen';
import { CardSegment } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { QueryContent } from '../ui/QueryContent';
import { RadioRow } from '../ui/RadioRow';
import { SearchField } from '../ui/SearchField';
import { LIST_CONTENT_STYLE } from '../ui/listStyle';

interface SettingPickerProps<Item> {
  settingName: 'currency' | 'timeZone';
  itemsQuery: UseQueryResult<Item[]>;
  getOption(item: Item): SettingOption;
}

/** A searchable screen of options. A tap saves the restaurant setting and goes back. */
export function SettingPicker<Item>({
  settingName,
  itemsQuery,
  getOption,
}: SettingPickerProps<Item>): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { restaurant } = useMembership();
  const updateRestaurant = useUpdateRestaurant();
  const [searchQuery, setSearchQuery] = useState('');
  const pendingValue = updateRestaurant.isPending && updateRestaurant.variables[settingName];

  function saveValue(value: string): void {
    if (updateRestaurant.isPending) return;
    const changes = { [settingName]: value };
    if (!canFormatWith({ ...restaurant, ...changes }, i18n.language)) {
      showToast(t('settings.picker.unsupported'), 'error');
      return;
    }
    updateRestaurant.mutate(changes, {
      onSuccess: () => navigation.goBack(),
      onError: showErrorToast,
    });
  }

  function renderOptions(items: Item[]): ReactElement {
    const options = searchSettingOptions(
      items.map(getOption),
      searchQuery,
      restaurant[settingName],
    );
    if (options.length === 0) {
      return (
        <EmptyState
          icon="search"
          title={t('common.noResults')}
          message={t(`settings.${settingName}.searchHint`)}
        />
      );
    }
    return (
      <FlashList
        // The key resets the scroll position for each search.
        key={searchQuery}
        data={options}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={LIST_CONTENT_STYLE}
        renderItem={({ item: { value, title, subtitle }, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === options.length - 1}>
            <RadioRow
              title={title}
              subtitle={subtitle}
              isSelected={value === restaurant[settingName]}
              isLoading={value === pendingValue}
              onPress={() => saveValue(value)}
            />
          </CardSegment>
        )}
      />
    );
  }

  return (
    <AppScreen
      title={t(`settings.${settingName}.title`)}
      subtitle={t(`settings.${settingName}.hint`)}
      headerContent={
        <SearchField
          label={t(`settings.${settingName}.search`)}
          value={searchQuery}
          onChange={setSearchQuery}
        />
      }
    >
      <QueryContent query={itemsQuery}>{renderOptions}</QueryContent>
    </AppScreen>
  );
}
