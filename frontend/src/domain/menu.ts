import type { Menu, MenuCategory, MenuItem, OptionGroup } from '../api/types';
import { createSearchMatcher, normalizeSearchText } from './search';

const POPULAR_ITEM_COUNT = 6;

interface MenuEntry {
  item: MenuItem;
  categoryIndex: number;
  searchText: string;
}

const entriesByMenu = new WeakMap<Menu, Map<string, MenuEntry>>();

export function findMenuItem(menu: Menu, itemId: string | null): MenuItem | undefined {
  return findMenuEntry(menu, itemId)?.item;
}

/** A custom or deleted item sorts after every category. */
export function getCategoryIndex(menu: Menu, itemId: string | null): number {
  return findMenuEntry(menu, itemId)?.categoryIndex ?? menu.categories.length;
}

export function findCategory(menu: Menu, itemId: string): MenuCategory | undefined {
  return menu.categories[getCategoryIndex(menu, itemId)];
}

export function listMenuItems(menu: Menu): MenuItem[] {
  return menu.categories.flatMap((category) => category.items);
}

export function countItemsWithGroup(menu: Menu, groupId: string): number {
  return listMenuItems(menu).filter((item) => item.optionGroupIds.includes(groupId)).length;
}

export function listOptionGroups(menu: Menu, item: MenuItem): OptionGroup[] {
  return item.optionGroupIds.flatMap(
    (id) => menu.optionGroups.find((group) => group.id === id) ?? [],
  );
}

export function hasRequiredOptions(menu: Menu, item: MenuItem): boolean {
  return listOptionGroups(menu, item).some((group) => group.isRequired);
}

/** Returns the most ordered active items, filled up with the first ones of the menu. */
export function listPopularItems(menu: Menu): MenuItem[] {
  return listBestMatches(menu, '').slice(0, POPULAR_ITEM_COUNT);
}

/**
 * Returns the active items that match `query`: names that start with it, then names with a word that
 * starts with it, then the rest. Each group has its popular items first, then follows the menu.
 */
export function listBestMatches(menu: Menu, query: string): MenuItem[] {
  const isMatch = createSearchMatcher(query);
  const prefix = normalizeSearchText(query);
  const wordPrefix = ` ${prefix}`;
  const nameMatches: MenuItem[] = [];
  const wordMatches: MenuItem[] = [];
  const otherMatches: MenuItem[] = [];
  for (const { item, searchText } of getMenuEntries(menu).values()) {
    if (!item.active || !isMatch(searchText)) continue;
    if (searchText.startsWith(prefix)) nameMatches.push(item);
    else if (searchText.includes(wordPrefix)) wordMatches.push(item);
    else otherMatches.push(item);
  }
  return [...nameMatches, ...wordMatches, ...otherMatches];
}

/** Returns every category, with only the items whose name matches `query`. */
export function searchMenu(menu: Menu, query: string): MenuCategory[] {
  const isMatch = createSearchMatcher(query);
  return menu.categories.map((category) => ({
    ...category,
    items: category.items.filter((item) => isMatch(findMenuEntry(menu, item.id)?.searchText ?? '')),
  }));
}

function findMenuEntry(menu: Menu, itemId: string | null): MenuEntry | undefined {
  return itemId === null ? undefined : getMenuEntries(menu).get(itemId);
}

/** Builds the index by item ID once for each version of the menu, with the popular items first. */
function getMenuEntries(menu: Menu): Map<string, MenuEntry> {
  const cachedEntries = entriesByMenu.get(menu);
  if (cachedEntries) return cachedEntries;

  const entries = menu.categories.flatMap((category, categoryIndex) =>
    category.items.map((item) => ({
      item,
      categoryIndex,
      searchText: normalizeSearchText(item.name),
    })),
  );
  const popularEntries = menu.popularItemIds.flatMap(
    (itemId) => entries.find(({ item }) => item.id === itemId) ?? [],
  );
  const entriesById = new Map(
    [...popularEntries, ...entries].map((entry) => [entry.item.id, entry]),
  );
  entriesByMenu.set(menu, entriesById);
  return entriesById;
}
