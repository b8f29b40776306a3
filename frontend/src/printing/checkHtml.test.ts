import { summarizeLines } from '../../test/checks';
import { buildLine, buildRestaurant } from '../../test/factories';
import { buildCheckHtml } from './checkHtml';

const MARKUP = '<img>';

it('has a table row for each row of the summary', () => {
  const summary = summarizeLines([buildLine()]);

  expect(buildCheckHtml(summary).match(/<tr /g)).toHaveLength(summary.sections.flat().length);
});

it('escapes the text that users entered', () => {
  const line = buildLine({
    nameSnapshot: MARKUP,
    options: [{ id: 'cup', name: MARKUP, priceCents: 0 }],
  });
  const restaurant = buildRestaurant({ name: MARKUP });

  const html = buildCheckHtml(summarizeLines([line], { restaurant, tableLabel: MARKUP }));

  expect(html).not.toContain(MARKUP);
});
