import { findLabelPrefix, generateLabels } from './tableLabels';

it.each([
  { labels: ['T1', 'P1', 'Window'], expected: 'P' },
  { labels: ['Bar 1'], expected: 'Bar ' },
  { labels: ['101'], expected: '' },
  { labels: ['Window'], expected: undefined },
  { labels: ['Courtyard9'], expected: undefined },
])('finds the prefix $expected in $labels', ({ labels, expected }) => {
  expect(findLabelPrefix(labels)).toBe(expected);
});

it('starts an unused prefix at 1', () => {
  expect(generateLabels(['T1', 'T2'], 'P', 2)).toEqual(['P1', 'P2']);
});

it('fills a gap in the numbering first', () => {
  expect(generateLabels(['T1', 'T3'], 'T', 2)).toEqual(['T2', 'T4']);
});

it('continues a numbering that starts above 1', () => {
  expect(generateLabels(['101', '102'], '', 1)).toEqual(['103']);
});

it('skips a used label regardless of case', () => {
  expect(generateLabels(['t1'], 'T', 1)).toEqual(['T2']);
});
