import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
  type ViewToken,
} from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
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
  query: string;
  actions: TileActions;
  onClearQuery(): void;
  onAddCustomItem(): void;
}

export const MenuList = memo(function MenuList({
  tabId,
  menu,
  query,
  actions,
  onClearQuery,
  onAddCustomItem,
}: MenuListProps): ReactElement {
  const { t } = useTranslation();
  const popularTitle = t('orders.picker.popular');
  const columnCount = useTileColumnCount();
  const allRows = useMemo(
    () => buildMenuRows(menu, { query: '', columnCount, popularTitle }),
    [columnCount, menu, popularTitle],
  );
  const rows = useMemo(
    () => (query ? buildMenuRows(menu, { query, columnCount, popularTitle }) : allRows),
    [allRows, columnCount, menu, popularTitle, query],
  );
  const sections = useMemo(
    () => allRows.filter((row) => row.kind === 'heading').map((row) => row.section),
    [allRows],
  );

  const list = useRef<FlashListRef<MenuRow>>(null);
  const [visibleSectionId, setVisibleSectionId] = useState(POPULAR_SECTION_ID);
  const [scrollRequest, setScrollRequest] = useState({ rowIndex: 0 });
  useEffect(() => {
    if (query || scrollRequest.rowIndex === 0)
      list.current?.scrollToOffset({ offset: 0, animated: false });
    else void list.current?.scrollToIndex({ index: scrollRequest.rowIndex, animated: false });
  }, [query, scrollRequest]);

  const scrollToSection = useCallback(
    (sectionId: string) => {
      onClearQuery();
      setVisibleSectionId(sectionId);
      setScrollRequest({ rowIndex: allRows.findIndex((row) => row.section.id === sectionId) });
    },
    [allRows, onClearQuery],
  );

  const trackVisibleSection = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<MenuRow>[] }) => {
      const sectionId = viewableItems[0]?.item?.section.id;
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

  if (rows.length === 0) return <EmptyMenu query={query} onAddCustomItem={onAddCustomItem} />;
  return (
    <>
      <CategoryChips
        sections={sections}
        selectedSectionId={query ? null : visibleSectionId}
        onSelect={scrollToSection}
        onAddCustomItem={onAddCustomItem}
      />
      <FlashList
        ref={list}
        data={rows}
        drawDistance={query ? 0 : undefined}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        onViewableItemsChanged={trackVisibleSection}
        viewabilityConfig={VIEWABILITY_CONFIG}
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      />
    </>
  );
});
