import { buildMenu, buildMenuItem } from '../../test/factories';
import { listPopularItems, searchMenu } from './menu';

const ITEMS = ['Crème brûlée', 'Bœuf bourguignon', 'Soup'].map((name) =>
  buildMenuItem({ id: name, name }),
);

it.each([
  ['brul', ['Crème brûlée']],
  ['BRÛLÉE creme', ['Crème brûlée']],
  ['boeuf', ['Bœuf bourguignon']],
  ['soup brul', []],
  ['(', []],
])('searching for "%s" finds %j', (query, expectedNames) => {
  const [category] = searchMenu(buildMenu(ITEMS), query);

  expect(category?.items.map((item) => item.name)).toEqual(expectedNames);
});

it('fills the popular items up with the first ones of the menu', () => {
  const items = listPopularItems(buildMenu(ITEMS, { popularItemIds: ['Soup'] }));

  expect(items.map((item) => item.name)).toEqual(['Soup', 'Crème brûlée', 'Bœuf bourguignon']);
});

it('leaves inactive and deleted items out of the popular ones', () => {
  const menu = buildMenu([buildMenuItem({ active: false })], {
    popularItemIds: ['deleted', 'soup'],
  });

  expect(listPopularItems(menu)).toEqual([]);
});
