import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createThemedStyles } from '../../styles/theme';
import { Fill } from '../ui/Row';
import { MenuList } from './MenuList';
import { MenuSearchResults, type MenuSearchResultsProps } from './MenuSearchResults';

/** The search results cover the menu, which stays mounted and keeps its scroll position. */
export function MenuContent({ searchStore, ...menuProps }: MenuSearchResultsProps): ReactElement {
  const styles = useStyles();
  const isSearchOpen = useStore(searchStore, (state) => state.query !== null);
  return (
    <>
      <Fill aria-hidden={isSearchOpen}>
        <MenuList {...menuProps} />
      </Fill>
      {isSearchOpen && (
        <View style={styles.results}>
          <MenuSearchResults {...menuProps} searchStore={searchStore} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  results: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
