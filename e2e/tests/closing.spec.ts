import { getData } from '../support/ApiSession';
import { expect, test } from '../support/fixtures';
import { closeTab, fetchTabById } from '../support/tabWrites';

test('closing a tab frees its table, stores its total and attends its call', async ({
  waiterPhone,
  waiterApi,
}) => {
  const tab = await waiterApi.fetchTab('T4');

  await waiterPhone.tapTile('T4');
  await waiterPhone.tapControl('Close tab');
  await waiterPhone.tapControl('Close T4 · $126.50');

  await expect(waiterPhone.getControl('T4, free')).toBeVisible();
  expect(await fetchTabById(waiterApi, tab.id)).toMatchObject({
    status: 'closed',
    totalCents: 12650,
  });
  const { calls } = await getData(waiterApi.client.GET('/calls/attended'));
  expect(calls[0]).toMatchObject({ tableLabel: 'T4', attendedByName: 'Leo' });
});

test('closing loses with "Table changed, refreshed" when a round arrived first', async ({
  waiterPhone,
  managerApi,
}) => {
  await waiterPhone.tapTile('T1');
  await waiterPhone.tapControl('Close tab');
  await managerApi.sendRound('T1', 'Soup');

  await waiterPhone.tapControl('Close T1 · $68.20');

  await expect(waiterPhone.getText('Table changed, refreshed')).toBeVisible();
  await expect(waiterPhone.getTabTotal('$79.20')).toBeVisible();
});

test('a draft that is sent before closing counts in the stored total', async ({
  waiterPhone,
  waiterApi,
}) => {
  const tab = await waiterApi.fetchTab('T7');
  await waiterPhone.tapTile('T7');
  await waiterPhone.tapTile('Lemonade');

  await waiterPhone.tapControl('Close tab');
  await waiterPhone.tapControl('Send and continue');
  await waiterPhone.tapControl('Close T7 · $5.50');

  await expect.poll(() => fetchTabById(waiterApi, tab.id)).toMatchObject({ totalCents: 550 });
});

test.describe('when a colleague closes the tab on screen', () => {
  test.beforeEach(async ({ waiterPhone, managerApi }) => {
    await waiterPhone.tapTile('T7');
    await waiterPhone.tapTile('Lemonade');
    await closeTab(managerApi, 'T7');
  });

  test('a toast says so', async ({ waiterPhone }) => {
    await expect(waiterPhone.getText('T7 was closed')).toBeVisible();
  });

  test('a banner keeps the draft', async ({ waiterPhone }) => {
    await waiterPhone.tapControl('1 more alert');

    await expect(waiterPhone.getText('1 item needs a table')).toBeVisible();
  });
});
