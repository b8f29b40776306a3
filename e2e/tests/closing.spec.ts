import type { Tab } from '../../frontend/src/api/types';
import { getData } from '../support/ApiSession';
import { expect, test } from '../support/fixtures';
import { closeTab, fetchTabById } from '../support/tabWrites';

test.describe('closing a tab', { tag: '@acceptance' }, () => {
  let tab: Tab;

  test.beforeEach(async ({ waiterPhone, waiterApi }) => {
    tab = await waiterApi.fetchTab('T4');
    await waiterPhone.tapTile('T4');
    await waiterPhone.tapControl('Close tab');
    await waiterPhone.tapControl('Close T4 · $126.50');
  });

  test('frees its table', async ({ waiterPhone }) => {
    await expect(waiterPhone.getControl('T4, free')).toBeVisible();
  });

  test('stores it as closed with its total', async ({ waiterApi }) => {
    await expect
      .poll(() => fetchTabById(waiterApi, tab.id))
      .toMatchObject({ status: 'closed', totalCents: 12650 });
  });

  test('attends its open call', async ({ waiterApi }) => {
    await expect
      .poll(async () => (await getData(waiterApi.client.GET('/calls/attended'))).calls[0])
      .toMatchObject({ tableLabel: 'T4', attendedByName: 'Leo' });
  });
});

test.describe("closing a tab after a colleague's round arrived", () => {
  test.beforeEach(async ({ waiterPhone, managerApi }) => {
    await waiterPhone.tapTile('T1');
    await waiterPhone.tapControl('Close tab');
    await managerApi.sendRound('T1', 'Soup');
    await waiterPhone.tapControl('Close T1 · $68.20');
  });

  test('shows "Table changed, refreshed"', async ({ waiterPhone }) => {
    await expect(waiterPhone.getText('Table changed, refreshed')).toBeVisible();
  });

  test('leaves the tab open with the new total', async ({ waiterPhone }) => {
    await waiterPhone.page.getByRole('dialog').waitFor({ state: 'hidden' });

    await expect(waiterPhone.getTabTotal('$79.20')).toBeVisible();
  });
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

  test('a toast reports it', async ({ waiterPhone }) => {
    await expect(waiterPhone.getText('T7 was closed')).toBeVisible();
  });

  test('a banner keeps the draft', async ({ waiterPhone }) => {
    await waiterPhone.tapControl('1 more alert');

    await expect(waiterPhone.getText('1 item needs a table')).toBeVisible();
  });
});
