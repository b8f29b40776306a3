import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import type { MenuSearchStore } from '../../stores/menuSearchStore';
import { SearchField } from '../ui/SearchField';

export function MenuSearchField({ searchStore }: { searchStore: MenuSearchStore }): ReactElement {
  const { t } = useTranslation();
  const { query } = useStore(searchStore);

  function closeSearch(): void {
    Keyboard.dismiss();
    searchStore.setState({ query: null });
  }

  return (
    <SearchField
      label={t('orders.picker.search')}
      value={query ?? ''}
      onChange={(text) => searchStore.setState({ query: text })}
      onFocus={() => searchStore.setState({ query: query ?? '' })}
      onClose={query === null ? undefined : closeSearch}
    />
  );
}
