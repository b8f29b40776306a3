import type { Menu, MenuCategory, MenuItem } from '../api/types';
import { searchMenu } from './menu';

/** One row of the menu editor. A category without items has one `placeholder` row. */
export type MenuEditorRow = { key: string } & (
  | { kind: 'heading'; category: MenuCategory; categoryIndex: number }
  | { kind: 'item'; item: MenuItem; isFirst: boolean; isLast: boolean }
  | { kind: 'placeholder'; category: MenuCategory }
);

export function buildMenuEditorRows(menu: Menu, query: string): MenuEditorRow[] {
  return searchMenu(menu, query).flatMap((category, categoryIndex): MenuEditorRow[] => {
    const { id, items } = category;
    const heading: MenuEditorRow = { kind: 'heading', key: id, category, categoryIndex };
    if (items.length === 0) {
      return query ? [] : [heading, { kind: 'placeholder', key: `${id}.placeholder`, category }];
    }
    const itemRows = items.map((item, itemIndex): MenuEditorRow => ({
      kind: 'item',
      key: item.id,
      item,
      isFirst: itemIndex === 0,
      isLast: itemIndex === items.length - 1,
    }));
    return [heading, ...itemRows];
  });
}
