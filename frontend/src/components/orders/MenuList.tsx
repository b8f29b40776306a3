import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
  type ViewToken,
} from '@shopify/flash-list';
import { memo, useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Menu } from '../../api/types';
import { buildMenuRows, POPULAR_SECTION_ID, type MenuRow } from '../../domain/menuRows';
import { useTileColumnCount, type TileActions } from '../../hooks/menuTiles';
import { CategoryChips } from './CategoryChips';
import { EmptyMenu } from './EmptyMenu';
import { MenuSectionHeading } from './MenuSectionHeading';
import { MenuTileRow } from './MenuTileRow';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 50 };
const FIXED_SCROLL_POSITION = { disabled: true };

interface MenuListProps {
  tabId: string;
  menu: Menu;
  actions: TileActions;
  onAddCustomItem(): void;
}

function getRowKey(row: MenuRow): string {
  return row.key;
}

function getRowKind(row: MenuRow): MenuRow['kind'] {
  return row.kind;
}

export const MenuList = memo(function MenuList({
  tabId,
  menu,
  actions,
  onAddCustomItem,
}: MenuListProps): ReactElement {
  const { t } = useTranslation();
  const popularTitle = t('orders.picker.popular');
  const columnCount = useTileColumnCount();
  const rows = useMemo(
    () => buildMenuRows(menu, columnCount, popularTitle),
    [columnCount, menu, popularTitle],
  );
  const sections = useMemo(
    () => rows.filter((row) => row.kind === 'heading').map((row) => row.section),
    [rows],
  );

  const list = useRef<FlashListRef<MenuRow>>(null);
  const [visibleSectionId, setVisibleSectionId] = useState(POPULAR_SECTION_ID);
  // The last sections cannot scroll to the top, so a tapped one stays selected until the next drag.
  const tappedSectionId = useRef<string | null>(null);

  const scrollToSection = useCallback(
    (sectionId: string) => {
      tappedSectionId.current = sectionId;
      setVisibleSectionId(sectionId);
      const index = rows.findIndex((row) => row.section.id === sectionId);
      void list.current?.scrollToIndex({ index, animated: false });
    },
    [rows],
  );

  const trackVisibleSection = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<MenuRow>[] }) => {
      const sectionIds = viewableItems.map(({ item }) => item?.section.id);
      const sectionId = sectionIds.find((id) => id === tappedSectionId.current) ?? sectionIds[0];
      if (sectionId) setVisibleSectionId(sectionId);
    },
    [],
  );

  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<MenuRow>) =>
      row.kind === 'heading' ? (
        <MenuSectionHeading {...row.section} />
      ) : (
        <MenuTileRow
          tabId={tabId}
          menu={menu}
          items={row.items}
          columnCount={columnCount}
          actions={actions}
        />
      ),
    [actions, columnCount, menu, tabId],
  );

  if (rows.length === 0) return <EmptyMenu query="" onAddCustomItem={onAddCustomItem} />;
  return (
    <>
      <CategoryChips
        sections={sections}
        selectedSectionId={visibleSectionId}
        onSelect={scrollToSection}
        onAddCustomItem={onAddCustomItem}
      />
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        getItemType={getRowKind}
        onViewableItemsChanged={trackVisibleSection}
        onScrollBeginDrag={() => (tappedSectionId.current = null)}
        viewabilityConfig={VIEWABILITY_CONFIG}
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      />
    </>
  );
});
