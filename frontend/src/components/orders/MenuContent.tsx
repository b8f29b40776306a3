import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useMeasuredSize } from '../../hooks/layout';
import { createThemedStyles } from '../../styles/theme';
import { Fill } from '../ui/Row';
import { MenuList } from './MenuList';
import { MenuSearchResults, type MenuSearchResultsProps } from './MenuSearchResults';

type MenuContentProps = Omit<MenuSearchResultsProps, 'viewportHeight'>;

/** The search results cover the menu, which stays mounted and keeps its scroll position. */
export function MenuContent({ searchStore, ...menuProps }: MenuContentProps): ReactElement {
  const styles = useStyles();
  const isSearchOpen = useStore(searchStore, (state) => state.query !== null);
  const { size, onLayout } = useMeasuredSize();
  return (
    <>
      <Fill testID="menu-viewport" aria-hidden={isSearchOpen} onLayout={onLayout}>
        <MenuList {...menuProps} />
      </Fill>
      {isSearchOpen && (
        <View style={styles.results}>
          <MenuSearchResults
            {...menuProps}
            searchStore={searchStore}
            viewportHeight={size.height}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  results: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
