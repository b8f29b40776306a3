import { expect, test } from '../support/fixtures';

const OCCUPIED_BLUE = 'rgb(42, 85, 214)';

test('a table opened with 3 guests has a total of 0.00 and turns blue', async ({ waiterPhone }) => {
  await waiterPhone.openTable('T2', 3);

  await expect(waiterPhone.getTabTotal('$0.00')).toBeVisible();
  await waiterPhone.tapControl('Back');
  await expect(waiterPhone.getTile('T2')).toHaveCSS('background-color', OCCUPIED_BLUE);
});

test('a subtotal of 20.00 with a fee of 10% totals 22.00, or 7.33 for each of 3 guests', async ({
  waiterPhone,
  waiterApi,
}) => {
  await waiterApi.openTable('T2', 3);
  await waiterApi.sendRound('T2', 'Soup', 2);

  await waiterPhone.tapTile('T2, occupied');

  await expect(waiterPhone.getText('Service fee 10% $2.00')).toBeVisible();
  await expect(waiterPhone.getTabTotal('$22.00')).toBeVisible();
  expect((await waiterApi.fetchTab('T2')).totals.perGuestCents).toBe(733);
});

test('a second phone sees a round and its total without a refetch', async ({
  waiterPhone,
  managerPhone,
}) => {
  await managerPhone.tapTile('T7');
  await waiterPhone.tapTile('T7');
  await managerPhone.page.route('**/tables', (route) => route.abort());

  await waiterPhone.tapTile('Soup');
  await waiterPhone.tapControl('Send to kitchen');

  await expect(managerPhone.getControl(/^1× Soup/)).toBeVisible();
  await expect(managerPhone.getTabTotal('$11.00')).toBeVisible();
});

test('the loser of a race for a table sees "Table changed, refreshed"', async ({
  waiterPhone,
  managerApi,
}) => {
  await waiterPhone.tapTile('T2');
  await managerApi.openTable('T2');

  await waiterPhone.tapControl('3 guests');

  await expect(waiterPhone.getText('Table changed, refreshed')).toBeVisible();
});

test('a cancelled line shows who cancelled it and why', async ({ waiterPhone }) => {
  await waiterPhone.tapTile('T1');
  await waiterPhone.tapControl(/^1× Burrata/);

  await waiterPhone.getField('Another reason').fill('Dropped the plate');
  await waiterPhone.tapControl('Cancel 1× Burrata');

  await expect(waiterPhone.getText('Dropped the plate · Leo')).toBeVisible();
});

test('edited guests, name and allergy note reach the server', async ({
  waiterPhone,
  waiterApi,
}) => {
  await waiterPhone.tapTile('T1');
  await waiterPhone.tapControl('Guests and allergies');

  await waiterPhone.tapControl('Increase Guests');
  await waiterPhone.getField('Customer name').fill('Duval');
  await waiterPhone.getField('Allergies').fill('gluten');
  await waiterPhone.tapControl('Save');

  await expect
    .poll(() => waiterApi.fetchTab('T1'))
    .toMatchObject({ guests: 4, customerName: 'Duval', allergyNote: 'gluten' });
});

test('"My tables" lists only the tables that the waiter serves', async ({ waiterPhone }) => {
  await waiterPhone.tapControl('Show as a list');

  await waiterPhone.tapControl('My tables');

  await expect(waiterPhone.getControl(/^[TPB]\d+, /)).toHaveCount(2);
  await expect(waiterPhone.getControl(/^T[35], /)).toHaveCount(2);
});
