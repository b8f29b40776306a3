import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { Menu, MenuItem } from '../../api/types';
import { listBestMatches } from '../../domain/menu';
import type { TileActions } from '../../hooks/menuTiles';
import type { MenuSearchStore } from '../../stores/menuSearchStore';
import { spacing } from '../../styles/theme';
import { Button } from '../ui/Button';
import { EmptyMenu } from './EmptyMenu';
import { MenuSearchRow } from './MenuSearchRow';

const FIXED_SCROLL_POSITION = { disabled: true };

export interface MenuSearchResultsProps {
  tabId: string;
  menu: Menu;
  searchStore: MenuSearchStore;
  actions: TileActions;
  onAddCustomItem(): void;
}

export function MenuSearchResults({
  tabId,
  menu,
  searchStore,
  actions,
  onAddCustomItem,
}: MenuSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const query = useStore(searchStore, (state) => state.query?.trim() ?? '');
  const items = useMemo(() => listBestMatches(menu, query), [menu, query]);
  const list = useRef<FlashListRef<MenuItem>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<MenuItem>) => (
      <MenuSearchRow tabId={tabId} menu={menu} item={item} actions={actions} />
    ),
    [actions, menu, tabId],
  );
  const footer = useMemo(
    () => (
      <Button
        label={t('orders.custom.add')}
        variant="secondary"
        onPress={onAddCustomItem}
        style={styles.customItemButton}
      />
    ),
    [onAddCustomItem, t],
  );

  if (items.length === 0) return <EmptyMenu query={query} onAddCustomItem={onAddCustomItem} />;
  return (
    <FlashList
      ref={list}
      data={items}
      drawDistance={0}
      renderItem={renderItem}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({ customItemButton: { margin: spacing.lg } });
