import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type NativeScrollEvent } from 'react-native';
import { useStore } from 'zustand';
import type { Menu } from '../../api/types';
import { listBestMatches } from '../../domain/menu';
import type { TileActions } from '../../hooks/menuTiles';
import type { MenuSearchStore } from '../../stores/menuSearchStore';
import { size, spacing } from '../../styles/theme';
import { Button } from '../ui/Button';
import { EmptyMenu } from './EmptyMenu';
import { MenuSearchRow } from './MenuSearchRow';

export interface MenuSearchResultsProps {
  tabId: string;
  menu: Menu;
  searchStore: MenuSearchStore;
  actions: TileActions;
  viewportHeight: number;
  onAddCustomItem(): void;
}

/**
 * Renders the rows that fill the viewport, and more as they scroll. FlashList would measure its rows
 * again for each typed character.
 */
export function MenuSearchResults({
  tabId,
  menu,
  searchStore,
  actions,
  viewportHeight,
  onAddCustomItem,
}: MenuSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const query = useStore(searchStore, (state) => state.query?.trim() ?? '');
  const items = useMemo(() => listBestMatches(menu, query), [menu, query]);
  const [paging, setPaging] = useState({ query, pageCount: 1 });
  if (paging.query !== query) setPaging({ query, pageCount: 1 });
  // A page is higher than the viewport, so that the first one can scroll.
  const rowCount = paging.pageCount * (Math.floor(viewportHeight / size.listRowHeight) + 1);
  const hasMoreRows = rowCount < items.length;

  const scrollView = useRef<ScrollView>(null);
  useEffect(() => scrollView.current?.scrollTo({ y: 0, animated: false }), [query]);

  function addPageNearEnd({ contentOffset, contentSize }: NativeScrollEvent): void {
    const isNearEnd = contentSize.height - contentOffset.y < 2 * viewportHeight;
    if (hasMoreRows && isNearEnd && contentOffset.y > 0)
      setPaging({ query, pageCount: paging.pageCount + 1 });
  }

  if (items.length === 0) return <EmptyMenu query={query} onAddCustomItem={onAddCustomItem} />;
  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => addPageNearEnd(nativeEvent)}
    >
      {/* With the index as key, a new query updates the mounted rows instead of replacing them. */}
      {items.slice(0, rowCount).map((item, index) => (
        <MenuSearchRow key={index} tabId={tabId} menu={menu} item={item} actions={actions} />
      ))}
      {!hasMoreRows && (
        <Button
          label={t('orders.custom.add')}
          variant="secondary"
          onPress={onAddCustomItem}
          style={styles.customItemButton}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ customItemButton: { margin: spacing.lg } });
