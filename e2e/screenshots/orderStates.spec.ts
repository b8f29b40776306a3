import { randomUUID } from 'node:crypto';
import { ApiSession, getData } from '../support/ApiSession';
import type { Phone } from '../support/Phone';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { pairPrinter } from '../support/printer';
import { createRestaurant, LONGEST_RESTAURANT_NAME } from '../support/restaurants';
import { captureScreen, LONGEST_NOTE } from '../support/screenshots';
import { createEmailAddress, signIn } from '../support/signIn';
import { closeTab } from '../support/tabWrites';

const LOAD_ERROR_TIMEOUT_MS = 60_000;
const LONGEST_SUBTOTAL_CENTS = 1_122_334;
const LONGEST_LABEL = 'MEZZANINE8';
const LONGEST_ITEM_NAME = 'Slow-roasted lamb shoulder with rosemary and pommes Dauphine';
const LONGEST_CATEGORY_NAME = 'Sharing plates from the wood-fired oven and the robata grill';
const LONGEST_CHOICE_NAME = 'Green peppercorn and cognac sauce, served in a jug alongside';
const LONGEST_CUSTOMER_NAME = 'Alexandrine de Montmorency-Fotheringhame';

/** Gives T1 and a new menu item the longest texts, and T1's tab a total of 12,345.67. */
async function createLongestTexts(api: ApiSession): Promise<void> {
  const { client } = api;
  const tab = await api.fetchTab('T1');
  const table = await api.fetchTable('T1');
  const { restaurant } = await getData(client.GET('/me'));
  if (!restaurant) throw new Error('the session has no restaurant');
  await getData(
    client.PATCH('/restaurants/{restaurant_id}', {
      params: { path: { restaurant_id: restaurant.id } },
      body: { name: LONGEST_RESTAURANT_NAME },
    }),
  );
  await getData(
    client.PATCH('/tables/{table_id}', {
      params: { path: { table_id: table.id } },
      body: { label: LONGEST_LABEL },
    }),
  );
  const category = await getData(
    client.POST('/menu/categories', { body: { name: LONGEST_CATEGORY_NAME } }),
  );
  const choices = [{ name: LONGEST_CHOICE_NAME, priceCents: 1250 }];
  const group = await getData(
    client.POST('/menu/option-groups', { body: { name: LONGEST_CATEGORY_NAME, choices } }),
  );
  const item = await getData(
    client.POST('/menu/items', {
      body: {
        categoryId: category.id,
        name: LONGEST_ITEM_NAME,
        priceCents: LONGEST_SUBTOTAL_CENTS - tab.totals.subtotalCents,
        optionGroupIds: [group.id],
      },
    }),
  );
  const params = { path: { tab_id: tab.id } };
  const party = { guests: 30, customerName: LONGEST_CUSTOMER_NAME, allergyNote: LONGEST_NOTE };
  await getData(client.PATCH('/tabs/{tab_id}', { params, body: party }));
  const lines = [{ id: randomUUID(), menuItemId: item.id, qty: 1, note: LONGEST_NOTE }];
  await getData(
    client.POST('/tabs/{tab_id}/rounds', { params, body: { id: randomUUID(), lines } }),
  );
}

/** Aborts the retries of the pending request to `path`, and waits until that request times out. */
async function waitForLoadError(phone: Phone, path: string): Promise<void> {
  await phone.page.route(`${API_URL}${path}`, (route) => route.abort());
  await phone.getControl('Try again').waitFor({ timeout: LOAD_ERROR_TIMEOUT_MS });
}

test('ordering with the longest text', async ({ launchPhone, managerApi }) => {
  await createLongestTexts(managerApi);
  const phone = await launchPhone({ session: managerApi });
  // Without a printer, the new round would fail to print during the captures.
  await pairPrinter(phone);
  await phone.getTile(LONGEST_LABEL).waitFor();
  await captureScreen(phone.page, 'longest-map');
  await phone.tapControl('Show as a list');
  await captureScreen(phone.page, 'longest-table-list');
  await phone.tapTile(LONGEST_LABEL);
  await captureScreen(phone.page, 'longest-tab');
  await phone.tapControl('Add items');
  await phone.tapControl(LONGEST_CATEGORY_NAME);
  await phone.longPressTile(LONGEST_ITEM_NAME);
  await phone.tapControl(new RegExp(`^${LONGEST_CHOICE_NAME}`));
  await phone.getField('Note for the kitchen').fill(LONGEST_NOTE);
  await captureScreen(phone.page, 'longest-item-sheet');
  await phone.tapControl('Dismiss');
  await captureScreen(phone.page, 'sheet-discard');
  await phone.tapControl('Keep editing');
  await phone.tapControl(/^Add · /);
  await captureScreen(phone.page, 'longest-picker');
  await phone.tapControl(/^Review round/);
  await captureScreen(phone.page, 'longest-tab-draft');
});

test('settling a tab with the longest text', async ({ launchPhone, managerApi }) => {
  await createLongestTexts(managerApi);
  const phone = await launchPhone({ session: managerApi });
  await phone.tapTile(LONGEST_LABEL);
  await phone.tapControl(/^Ticket of round 3: /);
  await captureScreen(phone.page, 'longest-ticket');
  await phone.tapControl('Told the kitchen');
  await phone.tapControl('Back');
  await phone.tapControl('Close tab');
  await captureScreen(phone.page, 'longest-close');
  await phone.tapControl('Cancel');
  await phone.tapControl(new RegExp(`^1× ${LONGEST_ITEM_NAME}`));
  await phone.getField('Another reason').fill(LONGEST_NOTE);
  await captureScreen(phone.page, 'longest-cancel-line');
  await phone.tapControl('Cancel 1 item');
  await captureScreen(phone.page, 'longest-tab-cancelled-line');
});

test('the first load of the map', async ({ launchPhone, emailDomain }) => {
  const phone = await launchPhone();
  await phone.page.route(`${API_URL}/tables`, () => undefined);
  await signIn(phone, `leo@${emailDomain}`);
  await phone.getControl('Tables').waitFor();
  await captureScreen(phone.page, 'map-loading');
  await waitForLoadError(phone, '/tables');
  await captureScreen(phone.page, 'map-error');
});

test('the first load of a tab', async ({ launchPhone, emailDomain }) => {
  const phone = await launchPhone();
  await phone.page.route(`${API_URL}/menu`, () => undefined);
  await signIn(phone, `leo@${emailDomain}`);
  await phone.tapTile('T1');
  await captureScreen(phone.page, 'tab-loading');
  await waitForLoadError(phone, '/menu');
  await captureScreen(phone.page, 'tab-error');
});

test("the first load of a closed tab's ticket", async ({ managerPhone: phone, managerApi }) => {
  await closeTab(managerApi, 'T1');
  await phone.page.route(`${API_URL}/tickets/*`, () => undefined);
  await phone.tapControl('History');
  await phone
    .getControl(/^T1 · /)
    .first()
    .click();
  await phone.tapControl('Ticket of round 2: Printed');
  await captureScreen(phone.page, 'ticket-loading');
  await waitForLoadError(phone, '/tickets/*');
  await captureScreen(phone.page, 'ticket-error');
});

test('ordering without a menu', async ({ launchPhone }) => {
  const managerApi = await createRestaurant('Test Bistro', ['T1']);
  const email = createEmailAddress();
  await getData(managerApi.client.POST('/members', { body: { email, role: 'waiter' } }));
  const sessionsByRole = { manager: managerApi, waiter: await ApiSession.signIn(email) };
  for (const [role, session] of Object.entries(sessionsByRole)) {
    const phone = await launchPhone({ session });
    await phone.tapTile('T1');
    await captureScreen(phone.page, `tab-no-menu-${role}`);
    await phone.tapControl('Add items');
    await captureScreen(phone.page, `picker-no-menu-${role}`);
  }
});
