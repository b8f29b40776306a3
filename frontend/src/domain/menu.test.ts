import { buildMenu, buildMenuItem } from '../../test/factories';
import { listBestMatches, listPopularItems, searchMenu } from './menu';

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

describe('listBestMatches', () => {
  const items = ['Pasta', 'Lemon tart', 'Tapenade', 'Tartare'].map((name) =>
    buildMenuItem({ id: name, name }),
  );

  it('ranks a name prefix, then a word prefix, then other matches', () => {
    const matches = listBestMatches(buildMenu(items), 'TA');

    expect(matches.map((item) => item.name)).toEqual([
      'Tapenade',
      'Tartare',
      'Lemon tart',
      'Pasta',
    ]);
  });

  it('ranks a popular item first among equal matches', () => {
    const [firstMatch] = listBestMatches(
      buildMenu(items, { popularItemIds: ['Pasta', 'Tartare'] }),
      'ta',
    );

    expect(firstMatch?.name).toBe('Tartare');
  });

  it('omits an inactive item', () => {
    expect(listBestMatches(buildMenu([buildMenuItem({ active: false })]), 'soup')).toEqual([]);
  });
});

it('pads the popular items with the first items of the menu', () => {
  const items = listPopularItems(buildMenu(ITEMS, { popularItemIds: ['Soup'] }));

  expect(items.map((item) => item.name)).toEqual(['Soup', 'Crème brûlée', 'Bœuf bourguignon']);
});

it.each([
  ['an inactive', [buildMenuItem({ active: false })]],
  ['a deleted', []],
])('omits %s item from the popular items', (_state, items) => {
  expect(listPopularItems(buildMenu(items, { popularItemIds: ['soup'] }))).toEqual([]);
});
