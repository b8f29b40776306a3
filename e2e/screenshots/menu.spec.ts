import { writeFile } from 'node:fs/promises';
import { getData } from '../support/ApiSession';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { openMenuEditor, previewMenuFile } from '../support/menu';
import { createRestaurant } from '../support/restaurants';
import { captureScreen } from '../support/screenshots';

const LONGEST_NAME = 'Slow-roasted shoulder of lamb with rosemary and white beans!';

test('menu editor', async ({ managerPhone: phone }) => {
  await openMenuEditor(phone);
  await captureScreen(phone.page, 'menu');
  await phone.tapControl('Edit Starters');
  await captureScreen(phone.page, 'menu-category');
  await phone.tapControl('Delete');
  await captureScreen(phone.page, 'menu-category-delete');
  await phone.tapControl('Cancel');
  await phone.searchMenu('Corkage');
  await captureScreen(phone.page, 'menu-no-results');
  await phone.tapControl('Menu tools');
  await captureScreen(phone.page, 'menu-tools');
  await phone.tapTile('Reorder categories');
  await captureScreen(phone.page, 'menu-order');
});

test('item editor', async ({ managerPhone: phone }) => {
  await openMenuEditor(phone);
  await phone.tapTile('Soup');
  await captureScreen(phone.page, 'menu-item');
  await phone.tapControl('Delete');
  await captureScreen(phone.page, 'menu-item-delete');
  await phone.tapControl('Cancel');
  await phone.getField('Name').fill(LONGEST_NAME);
  await phone.getField('Price').fill('12345.67');
  await phone.tapControl('Back');
  await captureScreen(phone.page, 'menu-item-discard');
  await phone.tapControl('Keep editing');
  await phone.disconnectServer();
  await phone.tapControl('Save');
  await phone
    .getText(/^Offline/)
    .last()
    .waitFor();
  await captureScreen(phone.page, 'menu-item-offline');
  await phone.reconnectServer();
  await phone.tapControl('Save');
  await captureScreen(phone.page, 'menu-longest-name');
});

test('option groups', async ({ managerPhone: phone }) => {
  await openMenuEditor(phone);
  await phone.tapControl('Menu tools');
  await phone.tapTile('Option groups');
  await captureScreen(phone.page, 'menu-groups');
  await phone.tapTile('Extras');
  await captureScreen(phone.page, 'menu-group');
  await phone.tapControl('Delete');
  await captureScreen(phone.page, 'menu-group-delete');
});

test('empty menu', async ({ launchPhone }) => {
  const phone = await launchPhone({ session: await createRestaurant('Test Bistro', []) });
  await openMenuEditor(phone);
  await captureScreen(phone.page, 'menu-empty');
  await phone.tapControl('Add item');
  await phone.tapControl('Save');
  await captureScreen(phone.page, 'menu-first-item');
  await phone.tapControl('Back');
  await phone.tapControl('Import a spreadsheet');
  await captureScreen(phone.page, 'menu-import');
  await phone.tapControl('Back');
  await phone.tapControl('Menu tools');
  await phone.tapTile('Option groups');
  await captureScreen(phone.page, 'menu-groups-empty');
});

test('import preview', async ({ managerPhone: phone }, testInfo) => {
  const filePath = testInfo.outputPath('Winter menu.csv');
  const lines = [
    'Category,Name,Price,Active',
    'Starters,Soup,11,no',
    'Starters,Burrata,18',
    `Mains,${LONGEST_NAME},27`,
    'Mains,Lobster,market price',
    'Wine,Magnum,1.250',
  ];
  await writeFile(filePath, lines.join('\n'));
  await openMenuEditor(phone);
  await previewMenuFile(phone, filePath);
  await captureScreen(phone.page, 'menu-import-preview');
  await phone.tapControl('Back');
  await writeFile(filePath, 'Soup,11');
  await previewMenuFile(phone, filePath);
  await captureScreen(phone.page, 'menu-import-error');
  await phone.tapControl('Back');
  await phone.page.route(`${API_URL}/menu/imports*`, () => undefined);
  await previewMenuFile(phone, filePath);
  await captureScreen(phone.page, 'menu-import-loading');
});

test('menu that does not load', async ({ managerPhone: phone }) => {
  await phone.waitForCache();
  await phone.page.route(`${API_URL}/menu`, (route) => route.abort());
  await phone.page.addInitScript(() => localStorage.removeItem('query.v1.menu'));
  await phone.restartApp();
  await phone.tapControl('More');
  await phone.tapControl('Menu');
  await captureScreen(phone.page, 'menu-error');
  await phone.page.route(`${API_URL}/menu`, () => undefined);
  await phone.tapControl('Try again');
  await captureScreen(phone.page, 'menu-loading');
});

test('demoted manager', async ({ managerPhone: phone, managerApi, waiterApi }) => {
  await openMenuEditor(phone);
  for (const [session, role] of [
    [waiterApi, 'manager'],
    [managerApi, 'waiter'],
  ] as const) {
    const { member } = await getData(session.client.GET('/me'));
    const params = { path: { member_id: member?.id ?? '' } };
    await getData(managerApi.client.PATCH('/members/{member_id}', { params, body: { role } }));
  }
  await phone.getText('You are now a waiter').waitFor();
  await captureScreen(phone.page, 'more-demoted');
});
