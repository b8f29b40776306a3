import { expect, test } from '../support/fixtures';

test('opening a table for 3 and sending 2 + 1 popular items takes 6 taps', async ({
  waiterPhone,
  waiterApi,
}) => {
  await waiterPhone.openTable('T2', 3);
  await waiterPhone.tapTile('Soup');
  await waiterPhone.tapTile('Soup');
  await waiterPhone.tapTile('Lemonade');
  await waiterPhone.tapControl('Send to kitchen');

  await expect.poll(() => waiterApi.fetchSentLines('T2')).toEqual(['2× Soup', '1× Lemonade']);
  expect(waiterPhone.tapCount).toBe(6);
});

test('the same order through the Menu Picker takes 8 taps', async ({ waiterPhone, waiterApi }) => {
  await waiterPhone.openTable('T2', 3);
  await waiterPhone.tapControl('Add items');
  await waiterPhone.tapTile('Soup');
  await waiterPhone.tapTile('Soup');
  await waiterPhone.tapTile('Burrata');
  await waiterPhone.tapControl(/^Review round/);
  await waiterPhone.tapControl('Send to kitchen');

  await expect.poll(() => waiterApi.fetchSentLines('T2')).toEqual(['2× Soup', '1× Burrata']);
  expect(waiterPhone.tapCount).toBe(8);
});

test('repeating a round takes 3 taps', async ({ waiterPhone, waiterApi }) => {
  const earlierLines = await waiterApi.fetchSentLines('T1');

  await waiterPhone.tapTile('T1');
  await waiterPhone.tapControl('Repeat round 1');
  await waiterPhone.tapControl('Send to kitchen');

  await expect
    .poll(() => waiterApi.fetchSentLines('T1'))
    .toEqual([...earlierLines, '3× House red']);
  expect(waiterPhone.tapCount).toBe(3);
});

test('cancelling a line with a reason takes 4 taps', async ({ waiterPhone, waiterApi }) => {
  await waiterPhone.tapTile('T1');
  await waiterPhone.tapControl(/^2× Soup/);
  await waiterPhone.tapControl('Entered by mistake');
  await waiterPhone.tapControl('Cancel 1× Soup');

  await expect
    .poll(() => waiterApi.fetchSentLines('T1'))
    .toEqual(['3× House red', '1× Soup', '1× Burrata']);
  expect(waiterPhone.tapCount).toBe(4);
});

test('moving a tab to a free table takes 4 taps', async ({ waiterPhone }) => {
  await waiterPhone.tapTile('T1');
  await waiterPhone.tapControl('Transfer');
  await waiterPhone.tapTile('T2');
  await waiterPhone.tapControl(/^Move T1 to T2/);

  await expect(waiterPhone.getControl('T1, free')).toBeVisible();
  expect(waiterPhone.tapCount).toBe(4);
});

test('closing a tab takes 3 taps', async ({ waiterPhone }) => {
  await waiterPhone.tapTile('T1');
  await waiterPhone.tapControl('Close tab');
  await waiterPhone.tapControl(/^Close T1/);

  await expect(waiterPhone.getControl('T1, free')).toBeVisible();
  expect(waiterPhone.tapCount).toBe(3);
});
