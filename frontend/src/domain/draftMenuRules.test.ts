import { buildDraftLine, buildMenu, buildMenuItem, buildOptionGroup } from '../../test/factories';
import {
  findLineProblem,
  prepareRoundLines,
  repriceDraftLine,
  toggleChoice,
} from './draftMenuRules';

const CUP = { id: 'cup', name: 'Cup', priceCents: 0 };

it.each([
  [null, [buildMenuItem()]],
  ['soldOut', [buildMenuItem({ soldOut: true })]],
  ['offMenu', [buildMenuItem({ active: false })]],
  ['offMenu', []],
  ['optionsChanged', [buildMenuItem({ optionGroupIds: ['size'] })]],
])('finds the problem %s', (expectedProblem, items) => {
  const menu = buildMenu(items, { optionGroups: [buildOptionGroup()] });

  expect(findLineProblem(menu, buildDraftLine())).toBe(expectedProblem);
});

it('flags a line whose choice was removed from the menu', () => {
  expect(findLineProblem(buildMenu(), buildDraftLine({ options: [CUP] }))).toBe('optionsChanged');
});

it('reprices an item', () => {
  const menu = buildMenu([buildMenuItem({ priceCents: 1100 })]);

  expect(repriceDraftLine(menu, buildDraftLine()).basePriceCents).toBe(1100);
});

it("reprices an item's options", () => {
  const menu = buildMenu([buildMenuItem()], { optionGroups: [buildOptionGroup()] });

  const line = repriceDraftLine(menu, buildDraftLine({ options: [{ ...CUP, priceCents: 50 }] }));

  expect(line.options).toEqual([CUP]);
});

it('sorts custom items after the menu categories', () => {
  const lines = prepareRoundLines(buildMenu(), [
    buildDraftLine({ menuItemId: null }),
    buildDraftLine(),
  ]);

  expect(lines.map((line) => line.menuItemId)).toEqual(['soup', null]);
});

it.each([
  ['replaces the choice of a single-choice group', {}, 'bowl', ['bowl']],
  ['keeps the choice of a required single-choice group', {}, 'cup', ['cup']],
  ['clears the choice of an optional group', { isRequired: false }, 'cup', []],
  [
    'adds to the choices of a multiple-choice group',
    { allowsMultiple: true },
    'bowl',
    ['cup', 'bowl'],
  ],
])('a tap %s', (_behavior, groupSettings, choiceId, expectedIds) => {
  const options = toggleChoice([buildOptionGroup(groupSettings)], [CUP], choiceId);

  expect(options.map((option) => option.id)).toEqual(expectedIds);
});
