import type { Menu, MenuItem } from '../api/types';
import { splitIntoChunks } from './chunks';
import { listPopularItems } from './menu';

export const POPULAR_SECTION_ID = 'popular';

export interface MenuSection {
  id: string;
  name: string;
  /** Null for the popular items. */
  categoryIndex: number | null;
}

/** One row of the Menu Picker: a section's heading, or a row of its tiles. */
export type MenuRow = { key: string; section: MenuSection } & (
  { kind: 'heading' } | { kind: 'tiles'; items: MenuItem[] }
);

export function buildMenuRows(menu: Menu, columnCount: number, popularTitle: string): MenuRow[] {
  function buildSectionRows(section: MenuSection, items: MenuItem[]): MenuRow[] {
    if (items.length === 0) return [];
    const tileRows = splitIntoChunks(items, columnCount).map((rowItems, rowIndex): MenuRow => ({
      kind: 'tiles',
      key: `${section.id}.${rowIndex}`,
      section,
      items: rowItems,
    }));
    return [{ kind: 'heading', key: section.id, section }, ...tileRows];
  }

  const categoryRows = menu.categories.flatMap(({ id, name, items }, categoryIndex) =>
    buildSectionRows(
      { id, name, categoryIndex },
      items.filter((item) => item.active),
    ),
  );
  const popularSection = { id: POPULAR_SECTION_ID, name: popularTitle, categoryIndex: null };
  return [...buildSectionRows(popularSection, listPopularItems(menu)), ...categoryRows];
}
