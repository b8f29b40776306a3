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

  it('puts the start of a name before the start of a word, and that before other matches', () => {
    const matches = listBestMatches(buildMenu(items), 'TA');

    expect(matches.map((item) => item.name)).toEqual([
      'Tapenade',
      'Tartare',
      'Lemon tart',
      'Pasta',
    ]);
  });

  it('puts a popular item first among equal matches', () => {
    const [firstMatch] = listBestMatches(
      buildMenu(items, { popularItemIds: ['Pasta', 'Tartare'] }),
      'ta',
    );

    expect(firstMatch?.name).toBe('Tartare');
  });

  it('leaves an inactive item out', () => {
    expect(listBestMatches(buildMenu([buildMenuItem({ active: false })]), 'soup')).toEqual([]);
  });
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
