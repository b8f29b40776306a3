import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/fakes/FakeServer';
import { pressControl, renderScreen } from '../../../test/renderApp';
import { MAX_UPLOAD_BYTES, type ImportRow } from '../../domain/menuImport';

const SOUP_VALUES = { priceCents: 1000, active: true, printToKitchen: true };
const ADDED_ROW: ImportRow = {
  sheetName: null,
  rowNumber: 2,
  categoryName: 'Starters',
  name: 'Soup',
  action: 'add',
  values: SOUP_VALUES,
  previousValues: null,
  problem: null,
};
const SKIPPED_ROW: ImportRow = {
  ...ADDED_ROW,
  rowNumber: 3,
  name: 'Caviar',
  action: 'skip',
  values: null,
  problem: { code: 'ambiguous_price', value: '1.234' },
};

/** Returns the list that collects the query string of each upload. */
async function previewFile(
  response: { rows: ImportRow[] } | Response,
  byteCount = 1,
): Promise<string[]> {
  const { network, fileTransfer } = await renderScreen('MenuImport', undefined);
  const queryStrings: string[] = [];
  network.setHandler('POST /menu/imports', (_body, url) => {
    queryStrings.push(url.search);
    return response;
  });
  fileTransfer.pickFile.mockResolvedValue({
    name: 'menu.csv',
    content: new Blob(['x'.repeat(byteCount)]),
  });
  await pressControl('Choose a file');
  return queryStrings;
}

it('applies the file only after its preview is confirmed', async () => {
  const queryStrings = await previewFile({ rows: [ADDED_ROW, SKIPPED_ROW] });

  await pressControl('Import 1 item');

  expect(queryStrings).toEqual(['?dryRun=true', '?dryRun=false']);
});

describe('a skipped row', () => {
  beforeEach(() => previewFile({ rows: [SKIPPED_ROW] }));

  it('shows its position in the file', () => {
    expect(screen.getByText('Row 3 · Starters')).toBeOnTheScreen();
  });

  it('names its invalid value', () => {
    expect(screen.getByText(/^“1.234” could mean thousands or decimals/)).toBeOnTheScreen();
  });
});

it('shows what an update changes', async () => {
  const values = { ...SOUP_VALUES, priceCents: 1100, active: false };

  await previewFile({
    rows: [{ ...ADDED_ROW, action: 'update', values, previousValues: SOUP_VALUES }],
  });

  expect(screen.getByText('$10.00 → $11.00 · hidden from waiters')).toBeOnTheScreen();
});

it('filters the rows by action', async () => {
  await previewFile({ rows: [ADDED_ROW, SKIPPED_ROW] });

  await pressControl('New, 1');

  expect(screen.queryByText('Caviar')).not.toBeOnTheScreen();
});

it('explains why the server rejected the file', async () => {
  await previewFile(createErrorResponse(422, 'missing_columns'));

  expect(screen.getByText(/needs the headings Category, Name and Price/)).toBeOnTheScreen();
});

it('explains that an oversized file is too large', async () => {
  await previewFile({ rows: [] }, MAX_UPLOAD_BYTES + 1);

  expect(screen.getByText(/^This file is too large/)).toBeOnTheScreen();
});

it('does not upload an oversized file', async () => {
  const queryStrings = await previewFile({ rows: [] }, MAX_UPLOAD_BYTES + 1);

  expect(queryStrings).toEqual([]);
});

it('keeps the guide when the picker is cancelled', async () => {
  await renderScreen('MenuImport', undefined);

  await pressControl('Choose a file');

  expect(screen.getByText('Three columns are enough')).toBeOnTheScreen();
});
