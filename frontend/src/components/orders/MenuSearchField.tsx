import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { useStore } from 'zustand';
import type { MenuSearchStore } from '../../stores/menuSearchStore';
import { SearchField } from '../ui/SearchField';

export function MenuSearchField({ searchStore }: { searchStore: MenuSearchStore }): ReactElement {
  const { t } = useTranslation();
  const { query } = useStore(searchStore);
  const isOpen = query !== null;

  const closeSearch = useCallback(() => {
    Keyboard.dismiss();
    searchStore.setState({ query: null });
  }, [searchStore]);

  // The results cover the menu, so Android's back button closes them before it leaves the screen.
  useFocusEffect(
    useCallback(() => {
      if (!isOpen) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        closeSearch();
        return true;
      });
      return () => subscription.remove();
    }, [closeSearch, isOpen]),
  );

  return (
    <SearchField
      label={t('orders.picker.search')}
      value={query ?? ''}
      onChange={(text) => searchStore.setState({ query: text })}
      onFocus={() => searchStore.setState({ query: query ?? '' })}
      onClose={isOpen ? closeSearch : undefined}
    />
  );
}
