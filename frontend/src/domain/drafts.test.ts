import { buildDraft, buildDraftLine, buildLine } from '../../test/factories';
import {
  calculateDraftSubtotal,
  copySentLine,
  getUnitPrice,
  subtractDraftLine,
  upsertDraftLine,
} from './drafts';

const BOWL = { id: 'bowl', name: 'Bowl', priceCents: 200 };

it('combines identical lines', () => {
  const draft = upsertDraftLine(buildDraft([buildDraftLine()]), buildDraftLine({ qty: 2 }));

  expect(draft.lines).toMatchObject([{ qty: 3 }]);
});

it.each([{ note: 'Hot' }, { seat: 2 }, { options: [BOWL] }, { menuItemId: 'salad' }])(
  'adds a new line for %j',
  (difference) => {
    const draft = upsertDraftLine(buildDraft([buildDraftLine()]), buildDraftLine(difference));

    expect(draft.lines).toHaveLength(2);
  },
);

it('does not combine custom items with different prices', () => {
  const [first, second] = [
    buildDraftLine({ menuItemId: null }),
    buildDraftLine({ menuItemId: null, basePriceCents: 1 }),
  ];

  expect(upsertDraftLine(buildDraft([first]), second).lines).toHaveLength(2);
});

it('starts a new line past a quantity of 99', () => {
  const draft = upsertDraftLine(buildDraft([buildDraftLine({ qty: 99 })]), buildDraftLine());

  expect(draft.lines).toMatchObject([{ qty: 99 }, { qty: 1 }]);
});

it('combines a line that an edit makes identical to another', () => {
  const editedLine = buildDraftLine({ note: 'Hot' });

  const draft = upsertDraftLine(buildDraft([buildDraftLine(), editedLine]), {
    ...editedLine,
    note: '',
  });

  expect(draft.lines).toMatchObject([{ qty: 2, note: '' }]);
});

it('subtracts only the quantity that was added to a combined line', () => {
  const addedLine = buildDraftLine({ qty: 2 });
  const draft = upsertDraftLine(buildDraft([buildDraftLine()]), addedLine);

  expect(subtractDraftLine(draft, addedLine).lines).toMatchObject([{ qty: 1 }]);
});

it('includes the options in the subtotal', () => {
  expect(calculateDraftSubtotal([buildDraftLine({ qty: 2, options: [BOWL] })])).toBe(2400);
});

it("counts a copied line's options once", () => {
  const copy = copySentLine('copy', buildLine({ priceCentsSnapshot: 1200, options: [BOWL] }));

  expect(getUnitPrice(copy)).toBe(1200);
});
