import { writeFile } from 'node:fs/promises';
import type { MemberRole } from '../../frontend/src/api/types';
import { getData, type ApiSession } from '../support/ApiSession';
import type { Phone } from '../support/Phone';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { openMenuEditor, previewMenuFile } from '../support/menu';
import { createRestaurant } from '../support/restaurants';
import { captureScreen, PHONES } from '../support/screenshots';

const LONGEST_ITEM_NAME = 'Slow-roasted shoulder of lamb with rosemary and pearl barley';
const LONGEST_CATEGORY_NAME = 'Sharing plates from the wood-fired oven and the robata grill';
const LONGEST_GROUP_NAME = 'Sauces and flavoured butters for everything from the griddle';
const LONGEST_CHOICE_NAME = 'Green peppercorn and cognac sauce, served in a jug alongside';

/** Starts on the menu editor. */
async function openOptionGroups(phone: Phone): Promise<void> {
  await phone.tapControl('Menu tools');
  await phone.tapTile('Option groups');
}

test('menu editor', async ({ managerPhone: phone }) => {
  await openMenuEditor(phone);
  await phone.tapControl('Add category');
  await captureScreen(phone.page, 'menu-category-new');
  await phone.tapControl('Dismiss');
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
  await captureScreen(phone.page, 'menu');
  await phone.tapTile('Soup');
  await captureScreen(phone.page, 'menu-item');
  await phone.tapControl('Delete');
  await captureScreen(phone.page, 'menu-item-delete');
  await phone.tapControl('Cancel');
  await phone.getField('Name').fill(LONGEST_ITEM_NAME);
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
  await phone.tapControl('Edit Starters');
  await phone.tapControl('Reorder items');
  await captureScreen(phone.page, 'menu-order-items');
});

test('item that another manager deletes', async ({ managerPhone: phone, managerApi }) => {
  await openMenuEditor(phone);
  await phone.tapTile('Soup');
  await phone.getField('Price').fill('11');
  const params = { path: { item_id: (await managerApi.fetchMenuItem('Soup')).id } };
  await managerApi.client.DELETE('/menu/items/{item_id}', { params });
  await phone.tapControl('Save');
  await phone.getText('This no longer exists.').waitFor();
  await captureScreen(phone.page, 'menu-item-deleted');
  await phone.page.route(`${API_URL}/menu/items/*`, () => undefined);
  await phone.tapControl('Save');
  await captureScreen(phone.page, 'menu-item-submitting');
});

test('menu with the longest names', async ({ launchPhone }) => {
  const session = await createRestaurant('Test Bistro', []);
  const { client } = session;
  await getData(client.POST('/menu/categories', { body: { name: 'Specials' } }));
  const category = await getData(
    client.POST('/menu/categories', { body: { name: LONGEST_CATEGORY_NAME } }),
  );
  const choices = [{ name: LONGEST_CHOICE_NAME, priceCents: 1_234_567 }];
  const group = await getData(
    client.POST('/menu/option-groups', { body: { name: LONGEST_GROUP_NAME, choices } }),
  );
  const item = {
    categoryId: category.id,
    name: LONGEST_ITEM_NAME,
    priceCents: 2700,
    optionGroupIds: [group.id],
  };
  await getData(client.POST('/menu/items', { body: item }));
  const phone = await launchPhone({ session });
  await openMenuEditor(phone);
  await captureScreen(phone.page, 'menu-long');
  await phone.tapTile(LONGEST_ITEM_NAME);
  await captureScreen(phone.page, 'menu-item-long');
  await phone.tapControl('Delete');
  await captureScreen(phone.page, 'menu-item-delete-long');
  await phone.tapControl('Cancel');
  await phone.tapControl('Back');
  await openOptionGroups(phone);
  await captureScreen(phone.page, 'menu-groups-long');
  await phone.tapTile(LONGEST_GROUP_NAME);
  await captureScreen(phone.page, 'menu-group-long');
});

test('toast above a full-height sheet', async ({ launchPhone, managerApi }) => {
  const params = { path: { item_id: (await managerApi.fetchMenuItem('Steak frites')).id } };
  const body = { name: LONGEST_ITEM_NAME, soldOut: true };
  await getData(managerApi.client.PATCH('/menu/items/{item_id}', { params, body }));
  const phone = await launchPhone({ session: managerApi });
  await phone.tapTile('T1');
  await phone.tapControl('Add items');
  await phone.searchMenu('lamb');
  await phone.tapTile(LONGEST_ITEM_NAME);
  const addButton = phone.getControl(/^Add · /);
  // Waits for the sheet's TapGuard, which a forced click does not.
  await addButton.hover();
  // A toast can expire before all devices are captured.
  for (const device of PHONES) {
    await addButton.click({ force: true });
    await captureScreen(phone.page, 'menu-item-sold-out-toast', [device]);
  }
});

test('option groups', async ({ managerPhone: phone }) => {
  await openMenuEditor(phone);
  await openOptionGroups(phone);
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
  await openOptionGroups(phone);
  await captureScreen(phone.page, 'menu-groups-empty');
  await phone.tapControl('New option group');
  await phone.tapControl('Save');
  await captureScreen(phone.page, 'menu-group-invalid');
});

test('import preview', async ({ managerPhone: phone }, testInfo) => {
  const filePath = testInfo.outputPath('Winter menu.csv');
  const lines = [
    'Category,Name,Price,Active',
    'Starters,Soup,11,no',
    'Starters,Burrata,18',
    `Mains,${LONGEST_ITEM_NAME},27`,
    'Mains,Lobster,market price',
    'Wine,Magnum,1.250',
  ];
  await writeFile(filePath, lines.join('\n'));
  await openMenuEditor(phone);
  await previewMenuFile(phone, filePath);
  await captureScreen(phone.page, 'menu-import-preview');
  await phone.tapControl('Back');
  await writeFile(filePath, 'Category,Name,Price\nStarters,Burrata,18');
  await previewMenuFile(phone, filePath);
  await captureScreen(phone.page, 'menu-import-unchanged');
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
  await phone.page.route(`${API_URL}/menu`, (route) => route.fulfill({ status: 500 }));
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
  async function changeRole(session: ApiSession, role: MemberRole): Promise<void> {
    const { member } = await getData(session.client.GET('/me'));
    if (!member) throw new Error('session has no member');
    const params = { path: { member_id: member.id } };
    await getData(managerApi.client.PATCH('/members/{member_id}', { params, body: { role } }));
  }

  await openMenuEditor(phone);
  await changeRole(waiterApi, 'manager');
  await changeRole(managerApi, 'waiter');
  await phone.getText('You are now a waiter').waitFor();
  await captureScreen(phone.page, 'more-demoted');
});
