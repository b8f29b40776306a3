import { expect, test } from '../support/fixtures';

const OCCUPIED_BLUE = 'rgb(42, 85, 214)';

test.describe('opening a free table with 3 guests', { tag: '@acceptance' }, () => {
  test.beforeEach(({ waiterPhone }) => waiterPhone.openTable('T2', 3));

  test('shows a total of 0.00', async ({ waiterPhone }) => {
    await expect(waiterPhone.getTabTotal('$0.00')).toBeVisible();
  });

  test('turns the table blue', async ({ waiterPhone }) => {
    await waiterPhone.tapControl('Back');

    await expect(waiterPhone.getTile('T2')).toHaveCSS('background-color', OCCUPIED_BLUE);
  });
});

test.describe('a subtotal of 20.00 with a service fee of 10%', { tag: '@acceptance' }, () => {
  test.beforeEach(async ({ waiterApi }) => {
    await waiterApi.openTable('T2', 3);
    await waiterApi.sendRound('T2', 'Soup', 2);
  });

  test('has a fee of 2.00', async ({ waiterPhone }) => {
    await waiterPhone.tapTile('T2, occupied');

    await expect(waiterPhone.getText('Service fee 10% $2.00')).toBeVisible();
  });

  test('has a total of 22.00', async ({ waiterPhone }) => {
    await waiterPhone.tapTile('T2, occupied');

    await expect(waiterPhone.getTabTotal('$22.00')).toBeVisible();
  });

  test('costs each of 3 guests 7.33', async ({ waiterPhone }) => {
    await waiterPhone.tapTile('T2, occupied');
    await waiterPhone.tapControl('Print check');

    await expect(waiterPhone.getText('Per guest (3)')).toBeVisible();
    await expect(waiterPhone.getText('$7.33')).toBeVisible();
  });
});

test.describe('after a round, a second phone that cannot refetch', () => {
  test.beforeEach(async ({ waiterPhone, managerPhone }) => {
    await managerPhone.tapTile('T7');
    await waiterPhone.tapTile('T7');
    await managerPhone.page.route('**/tables', (route) => route.abort());
    await waiterPhone.tapTile('Soup');
    await waiterPhone.tapControl('Send to kitchen');
  });

  test('shows its line', async ({ managerPhone }) => {
    await expect(managerPhone.getControl(/^1× Soup/)).toBeVisible();
  });

  test('shows the new total', async ({ managerPhone }) => {
    await expect(managerPhone.getTabTotal('$11.00')).toBeVisible();
  });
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

test.describe('Guests and allergies', () => {
  test.beforeEach(async ({ waiterPhone }) => {
    await waiterPhone.tapTile('T1');
    await waiterPhone.tapControl('Guests and allergies');
  });

  test('saves the guest count', async ({ waiterPhone, waiterApi }) => {
    await waiterPhone.tapControl('Increase Guests');

    await waiterPhone.tapControl('Save');

    await expect.poll(() => waiterApi.fetchTab('T1')).toMatchObject({ guests: 4 });
  });

  test('saves the customer name', async ({ waiterPhone, waiterApi }) => {
    await waiterPhone.getField('Customer name').fill('Duval');

    await waiterPhone.tapControl('Save');

    await expect.poll(() => waiterApi.fetchTab('T1')).toMatchObject({ customerName: 'Duval' });
  });

  test('saves the allergy note', async ({ waiterPhone, waiterApi }) => {
    await waiterPhone.getField('Allergies').fill('gluten');

    await waiterPhone.tapControl('Save');

    await expect.poll(() => waiterApi.fetchTab('T1')).toMatchObject({ allergyNote: 'gluten' });
  });
});

test('"My tables" lists only the tables that the waiter serves', async ({ waiterPhone }) => {
  await waiterPhone.tapControl('Show as a list');

  await waiterPhone.tapControl('My tables');

  await expect(waiterPhone.getControl(/^[TPB]\d+, /)).toHaveCount(2);
  await expect(waiterPhone.getControl(/^T[35], /)).toHaveCount(2);
});
